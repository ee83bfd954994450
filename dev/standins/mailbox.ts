import type { Mail, Mailer } from '../../backend/src/mail/mailer.ts';

export interface Mailbox extends Mailer {
  sent: Mail[];
}

/** Keeps mail in memory instead of sending it. */
export function createMailbox(): Mailbox {
  const sent: Mail[] = [];
  return { sent, send: async (mail) => void sent.push(mail) };
}
