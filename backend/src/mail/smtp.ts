import { createTransport } from 'nodemailer';
import { isOnThisMachine, type Settings } from '../settings.ts';
import type { Mailer } from './mailer.ts';

const TIMEOUT_MS = 20_000;
// "Sign in first" and "relaying denied" also answer a recipient, but are the operator's to mend.
const ABOUT_THE_SENDER = /^530|^5\d\d[ -]5\.7\.|relay(ing)? (access )?(denied|not permitted)/i;

/** Whether an error of `send` turned away this one address, and for how long. */
export function recipientRefusal(error: unknown): 'for good' | 'for now' | null {
  const { command, response } = error as { command?: string; response?: string };
  if (command !== 'RCPT TO' || !response || ABOUT_THE_SENDER.test(response)) return null;
  return response.startsWith('5') ? 'for good' : 'for now';
}

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'SMTP_CONNECTIONS' | 'MAIL_FROM'>,
): Mailer & { verify(): Promise<unknown> } {
  // Nodemailer ignores other options beside an address, so these go into it unless the operator set them.
  const url = new URL(settings.SMTP_URL);
  const defaults = {
    pool: true,
    maxConnections: settings.SMTP_CONNECTIONS,
    // A password never crosses the network in the clear.
    requireTLS: url.password !== '' && !isOnThisMachine(url),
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
    verify: () => transport.verify(),
  };
}
