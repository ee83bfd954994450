import { fileURLToPath } from 'node:url';
import { serveWebApps } from './http/web-apps.ts';
import { createSmtpMailer } from './mail/smtp.ts';
import { buildServer } from './server.ts';
import { readSettings } from './settings.ts';

const builtApp = (name: string): string => fileURLToPath(new URL(`../../${name}/dist/web`, import.meta.url));

try {
  const settings = readSettings(process.env);
  const mailer = createSmtpMailer(settings);
  const { http } = await buildServer({ settings, mailer, clock: { now: () => new Date() } });
  await serveWebApps(http, { app: builtApp('frontend'), companion: builtApp('companion') });
  await http.listen({ host: settings.HOST, port: settings.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void http.close().finally(() => mailer.close()));
  }
} catch (error) {
  console.error(`Batente did not start.\n${error instanceof Error && error.message ? error.message : error}`);
  process.exit(1);
}
