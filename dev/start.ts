import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import { buildServer } from '../backend/src/server.ts';
import { runExpo } from '../scripts/expo.ts';
import { seedDemoCompany } from './seed/index.ts';
import { serveCompanionPage } from './server/companion-page.ts';
import { DATABASE_URL, ensureDevDatabase } from './server/database.ts';
import { DEV_APP, prepareDevApp } from './server/dev-app.ts';
import { servePanelRoutes } from './server/panel-routes.ts';
import { freePort } from './server/ports.ts';
import { devSettings, OPERATOR_SETTINGS } from './server/settings.ts';
import { createMailbox } from './standins/mailbox.ts';
import { TEST_LOGINS } from './standins/world.ts';

function stopWith(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startMetro(): Promise<string> {
  await prepareDevApp();
  const port = await freePort();
  const metro = runExpo(DEV_APP, ['start', '--localhost', '--port', port]);
  metro.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => metro.kill());
  const url = `http://localhost:${port}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) await sleep(250);
  return url;
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(0));

await ensureDevDatabase().catch((error: Error & { code?: string }) =>
  stopWith(
    `PostgreSQL is not available (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/batente_dev`,
  ),
);

const { HOST, PORT = '3000', MAP_TILES_URL, MAP_TILES_CREDIT } = process.env;
const settings = devSettings({
  DATABASE_URL,
  HOST,
  PORT,
  MAP_TILES_URL,
  MAP_TILES_CREDIT,
  PUBLIC_URL: `http://localhost:${PORT}`,
  ...OPERATOR_SETTINGS,
});
await freePort(settings.PORT).catch(() => stopWith(`Port ${PORT} is not free. Set PORT to another.`));

const mailbox = createMailbox();
const metroStarted = startMetro();
const server = await buildServer({ settings, mailer: mailbox, clock: { now: () => new Date() } });
await seedDemoCompany(server.context);
servePanelRoutes(server, mailbox);

// Metro's live reload runs code that the production content policy forbids.
server.http.addHook('preHandler', async (_request, reply) =>
  reply.raw.removeHeader('content-security-policy'),
);
// The apps and their API share one address, as they do in production.
const metroUrl = await metroStarted;
serveCompanionPage(server.http, metroUrl);
await server.http.register(proxy, { upstream: metroUrl, websocket: true });
await server.http.listen({ host: settings.HOST, port: settings.PORT });

console.log(`\nBatente is at ${settings.PUBLIC_URL} (the first page takes a moment to bundle).`);
console.log(`Its QR companion is at ${settings.PUBLIC_URL}/companion (HR pairs it under Sites).`);
console.log(
  'The dev panel at the foot of the page signs in with one tap and shows the mail that was sent.\n',
);
for (const { role, email } of TEST_LOGINS) console.log(`  ${role.padEnd(20)} ${email}`);
