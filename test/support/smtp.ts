import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../backend/src/mail/mailer.ts';

/** A real SMTP server on loopback, which can be taken down and brought back on the same port. */
export async function startSmtpServer() {
  const received: Mail[] = [];
  /** The SMTP status, or the whole reply, with which each of these recipients is turned away. */
  const refusals = new Map<string, number | string>();
  /** Runs once a mail is kept and before it is acknowledged. If it rejects, the mail is answered with an error. */
  const hooks: { beforeAcknowledging?(mail: Mail): Promise<void> } = {};
  const greetings = new Set<string>();
  const turnedAway: string[] = [];
  let keepsMail = true;

  async function listen(port: number) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, { hostNameAppearsAs }, answer) {
        greetings.add(hostNameAppearsAs);
        if (!refusals.has(address)) return answer();
        turnedAway.push(address);
        const reply = String(refusals.get(address));
        const words = reply.slice(4) || `No mail is taken for ${address}`;
        answer(Object.assign(new Error(words), { responseCode: parseInt(reply) }));
      },
      onData(stream, { envelope }, answer) {
        if (!keepsMail) return void stream.on('end', answer).resume();
        const to = envelope.rcptTo[0].address;
        buffer(stream)
          .then((raw) => PostalMime.parse(raw))
          .then(async ({ messageId: id = '', subject = '', text = '', html = '' }) => {
            received.push({ id, to, subject, text, html });
            await hooks.beforeAcknowledging?.(received.at(-1)!);
          })
          .then(answer, answer);
      },
    });
    // A sender that is killed resets its connections.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server;
  }

  let server = await listen(0);
  const { port } = server.server.address();
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    refusals,
    turnedAway,
    hooks,
    greetings,
    /** From now on mail is accepted and not read. */
    discardMail: () => void (keepsMail = false),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    restart: async () => void (server = await listen(port)),
  };
}
