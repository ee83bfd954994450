import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import { isOnThisMachine, type Settings } from '../settings.ts';
import type { Mailer } from './mailer.ts';

const CONNECT_TIMEOUT_MS = 20_000;
// A server may scan a mail before it acknowledges it, and giving up meanwhile sends a second copy.
// This stays under the two minutes after which the queue takes a job's process for dead.
const REPLY_TIMEOUT_MS = 100_000;

/** A greeting names a host, or an address in brackets. */
function greetingName(hostname: string): string {
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'SMTP_CONNECTIONS' | 'MAIL_FROM' | 'PUBLIC_URL'>,
): Mailer & { verify(): Promise<unknown> } {
  // Nodemailer ignores other options beside an address, so these go into it unless the operator set them.
  const url = new URL(settings.SMTP_URL);
  const ownName = greetingName(new URL(settings.PUBLIC_URL).hostname);
  const defaults = {
    name: ownName,
    pool: true,
    maxConnections: settings.SMTP_CONNECTIONS,
    // A password never crosses the network in the clear.
    requireTLS: url.password !== '' && !isOnThisMachine(url),
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href, { from: settings.MAIL_FROM });
  return {
    async send({ id, ...mail }) {
      await transport.sendMail({ ...mail, messageId: `<${id}@${ownName}>` });
    },
    verify: () => transport.verify(),
  };
}
