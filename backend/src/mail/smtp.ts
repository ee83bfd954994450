import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';
import type { Mailer } from './mailer.ts';

const TIMEOUT_MS = 20_000;

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer & { close(): void } {
  // Nodemailer ignores other options beside an address, so these go into it unless the operator set them.
  const url = new URL(settings.SMTP_URL);
  const defaults = {
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href, { from: settings.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
