import { setTimeout as sleep } from 'node:timers/promises';
import { serveWebApps } from '../../backend/src/http/web-apps.ts';
import type { Mail } from '../../backend/src/mail/mailer.ts';
import { buildServer } from '../../backend/src/server.ts';
import { servePanelRoutes } from '../../dev/server/panel-routes.ts';
import { devSettings } from '../../dev/server/settings.ts';
import { createMailbox } from '../../dev/standins/mailbox.ts';
import { projectPath } from '../../scripts/expo.ts';
import { apiAt } from './client.ts';
import { createThrowawayDatabase } from './database.ts';

/** Each sender takes a connection, and all the servers of a run share PostgreSQL's 100. */
export const ONE_MAIL_SENDER = { SMTP_CONNECTIONS: '1' };

/** A clock that keeps running from wherever it is set. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (moment: string | number | Date) => void (offsetMs = new Date(moment).getTime() - Date.now()),
    advance: (ms: number) => void (offsetMs += ms),
    reset: () => void (offsetMs = 0),
  };
}

export async function eventually<T>(look: () => T | Promise<T>, what: string, timeoutMs = 30_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(20)) {
    const result = await look();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** Waits for the oldest matching mail and removes it from the list. */
export function takeMailFrom(sent: Mail[], to: string, subject: RegExp) {
  return eventually(() => {
    const index = sent.findIndex((mail) => mail.to === to && subject.test(mail.subject));
    return index === -1 ? undefined : sent.splice(index, 1)[0];
  }, `a mail to ${to} about ${subject}`);
}

interface ServerOptions {
  /** The project whose web export is served. */
  webApp?: string;
  devPanel?: boolean;
  variables?: Record<string, string>;
  /** The name of a database to start from. */
  template?: string;
  /** For servers that run side by side under screens, each of which would take ten of PostgreSQL's connections at once. */
  fewConnections?: boolean;
}

/** The real server in this process, on a throwaway database, with a mailbox and a clock that the test controls. */
export async function startTestServer({
  webApp,
  devPanel,
  variables,
  template,
  fewConnections,
}: ServerOptions = {}) {
  const database = await createThrowawayDatabase(template);
  const settings = devSettings({ DATABASE_URL: database.url, ...ONE_MAIL_SENDER, ...variables });
  const mailbox = createMailbox();
  const clock = createTestClock();
  const { http, context } = await buildServer({ settings, mailer: mailbox, clock });
  if (fewConnections) context.pool.options.max = 5;
  if (devPanel) servePanelRoutes({ http, context }, mailbox);
  if (webApp)
    await serveWebApps(http, {
      app: projectPath(webApp, 'dist/web'),
      companion: projectPath('companion/dist/web'),
    });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  settings.PUBLIC_URL = url;

  return {
    url,
    clock,
    mailbox,
    context,
    /** The API, signed out. */
    api: apiAt(url),
    takeMail: (to: string, subject: RegExp) => takeMailFrom(mailbox.sent, to, subject),
    /** Resolves once all queued mail has been handed to the mailbox. */
    mailSettled: () =>
      eventually(
        async () =>
          (await context.pool.query("select from graphile_worker.jobs where task_identifier like 'send%'"))
            .rowCount === 0,
        'the mail queue',
      ),
    async stop() {
      http.server.closeAllConnections();
      await http.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
