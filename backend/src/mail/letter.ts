import type { Language } from '@batente/domain';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer.ts';

/** What a mail says, as plain text. Only `layOut` writes markup, so users' text stays text. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** The subject, unless given. */
  heading?: string;
  paragraphs?: string[];
  /** Set large, like a sign-in code. */
  highlight?: string;
  facts?: { label: string; value: string }[];
  action?: { label: string; url: string };
}

const BLUE = '#0077b6';

function htmlOf({
  language,
  subject,
  heading = subject,
  paragraphs = [],
  highlight,
  facts = [],
  action,
}: Letter): string {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr><td style="padding:6px 16px 6px 0;color:#4a5a66;vertical-align:top">${escapeHtml(label)}</td>` +
      `<td style="min-width:96px;padding:6px 0;font-weight:700;vertical-align:top;word-break:break-word">${escapeHtml(value)}</td></tr>`,
  );
  const parts = [
    `<h1 style="margin:0 0 16px;font-size:20px;color:${BLUE}">${escapeHtml(heading)}</h1>`,
    highlight && `<p style="font-size:32px;font-weight:700;letter-spacing:6px">${escapeHtml(highlight)}</p>`,
    ...paragraphs.map((text) => `<p style="white-space:pre-line">${escapeHtml(text)}</p>`),
    rows.length > 0 && `<table style="border-collapse:collapse;font-size:15px">${rows.join('')}</table>`,
    action &&
      `<p style="margin:24px 0 8px"><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:12px 24px;` +
        `border-radius:12px;background:${BLUE};color:#fff;font-weight:700;text-decoration:none">${escapeHtml(action.label)}</a></p>`,
  ];
  return (
    `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
    `<body style="margin:0;padding:16px;background:#eef4f9;color:#17232b;font:16px/1.5 Nunito,Arial,sans-serif">` +
    `<div style="max-width:520px;margin:auto;border-radius:12px;overflow:hidden;background:#fff">` +
    `<div style="padding:16px 24px;background:${BLUE};color:#fff;font-size:20px;font-weight:700">Batente</div>` +
    `<div style="padding:24px">${parts.filter(Boolean).join('')}</div></div></body></html>`
  );
}

export function layOut(letter: Letter): Omit<Mail, 'id'> {
  const { to, subject, heading = subject, paragraphs = [], highlight, facts = [], action } = letter;
  const blocks = [
    heading,
    highlight,
    ...paragraphs,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
  ];
  return { to, subject, text: blocks.filter(Boolean).join('\n\n'), html: htmlOf(letter) };
}
