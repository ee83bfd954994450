import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../backend/src/mail/mailer.ts';

/** A real SMTP server on loopback, which can be taken down and brought back on the same port. */
export async function startSmtpServer() {
  const received: Mail[] = [];
  /** The SMTP status with which each of these recipients is turned away. */
  const refusals = new Map<string, number>();
  const turnedAway: string[] = [];
  let keepsMail = true;

  async function listen(port: number) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, _session, answer) {
        const responseCode = refusals.get(address);
        if (!responseCode) return answer();
        turnedAway.push(address);
        answer(Object.assign(new Error(`No mail is taken for ${address}`), { responseCode }));
      },
      onData(stream, { envelope }, answer) {
        if (!keepsMail) return void stream.on('end', answer).resume();
        const to = envelope.rcptTo[0].address;
        buffer(stream)
          .then((raw) => PostalMime.parse(raw))
          .then(({ subject = '', text = '', html = '' }) => void received.push({ to, subject, text, html }))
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
    /** From now on mail is accepted and not read. */
    discardMail: () => void (keepsMail = false),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    restart: async () => void (server = await listen(port)),
  };
}
