import { fileURLToPath } from 'node:url';
import { closeGracefully } from './http/shutdown.ts';
import { serveWebApps } from './http/web-apps.ts';
import { reasonOf } from './logging.ts';
import { createSmtpMailer } from './mail/smtp.ts';
import { buildServer } from './server.ts';
import { failWithSetting, readSettings } from './settings.ts';

// Under the 30 seconds that most supervisors wait before they kill.
const SHUTDOWN_LIMIT_MS = 25_000;

const builtApp = (name: string): string => fileURLToPath(new URL(`../../${name}/dist/web`, import.meta.url));

try {
  const settings = readSettings(process.env);
  const mailer = createSmtpMailer(settings);
  const { http } = await buildServer({ settings, mailer, clock: { now: () => new Date() } });
  await serveWebApps(http, { app: builtApp('frontend'), companion: builtApp('companion') });

  // `on` and not `once`: npm and the terminal each forward a Ctrl+C, and the second would kill the process.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await http.listen({ host: settings.HOST, port: settings.PORT }).catch(failWithSetting('HOST or PORT'));
  // Punches are taken without mail, so this does not stop the start.
  mailer.verify().catch((error) => http.log.warn(`Mail waits until SMTP_URL works: ${reasonOf(error)}`));

  void stopSignal.then(async (signal) => {
    http.log.info(`Stopping on ${signal}`);
    setTimeout(() => {
      http.log.error('Stopped before all requests and jobs had finished');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    await closeGracefully(http);
    http.log.info('Stopped');
    process.exit(0);
  });
} catch (error) {
  console.error(`Batente did not start.\n${reasonOf(error)}`);
  process.exit(1);
}
