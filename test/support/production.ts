import { randomBytes } from 'node:crypto';
import type { Session } from '@batente/domain';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import pg from 'pg';
import { createTokens } from '../../backend/src/security/tokens.ts';
import { createVault } from '../../backend/src/security/vault.ts';
import { freePort } from '../../dev/server/ports.ts';
import { EMPLOYEE_FACE, SITE_CENTRE } from '../../dev/standins/world.ts';
import { apiAt } from './client.ts';
import { COMPANY, uniqueEmail, weekdays } from './company.ts';
import { createThrowawayDatabase } from './database.ts';
import { type ServerProcess, spawnServer } from './server-process.ts';
import { takeMailFrom } from './server.ts';
import { startSmtpServer } from './smtp.ts';

const MAX_COMPANIES = 30;

/**
 * What an operator provides: an empty database, an SMTP server and the settings.
 * `spawn` starts one more server process on them.
 */
export async function createInstallation(variables: Record<string, string> = {}) {
  const [database, smtp, port] = await Promise.all([
    createThrowawayDatabase(),
    startSmtpServer(),
    freePort(),
  ]);
  const founders = Array.from({ length: MAX_COMPANIES }, () => uniqueEmail('hr'));
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Batente <ponto@batente.test>',
    APP_SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    HR_SIGNUP_EMAILS: founders.join(','),
    PORT: port,
    ...variables,
  };
  const url = `http://127.0.0.1:${port}`;
  const processes: ServerProcess[] = [];
  const pool = new pg.Pool({ connectionString: database.url }).on('error', () => {});
  const takeMail = (to: string, subject: RegExp) => takeMailFrom(smtp.received, to, subject);

  /** Signs in through the API with the code that the server mailed. */
  async function signIn(email: string) {
    await apiAt(url).requestCode({ body: { email, language: 'en' } });
    const code = (await takeMail(email, /^\d{6} /)).subject.slice(0, 6);
    const session = await apiAt(url).verifyCode({ body: { email, code, language: 'en' } });
    const { token, person } = session as Session;
    return { id: person.id, email, code, token, api: apiAt(url, () => token) };
  }

  /** A company with a site of radius 100 at `SITE_CENTRE` and a Monday to Friday schedule. */
  async function createCompany() {
    const hr = await signIn(founders.pop()!);
    const company = await hr.api.createCompany({ body: { ...COMPANY, founderName: 'Helena Prado' } });
    const site = await hr.api.createSite({ body: { name: 'Matriz', ...SITE_CENTRE, radiusM: 100 } });
    const schedule = await hr.api.createSchedule({ body: weekdays() });

    /** Not yet signed in. `face` is the template to enrol, or null for none. */
    async function addEmployee({ face = EMPLOYEE_FACE as number[] | null, ...fields } = {}) {
      const email = uniqueEmail();
      const details = { name: 'Ana Souza', email, pis: generatePis(), scheduleId: schedule.id, ...fields };
      const person = await hr.api.createPerson({ body: { role: 'employee', ...details } });
      if (face) await hr.api.enrollFace({ params: { id: person.id }, body: { vector: face, consent: true } });
      return { ...person, email: details.email };
    }
    return { company, hr, site, schedule, addEmployee };
  }

  return {
    /** Where a process listens unless it is given another PORT. */
    url,
    settings,
    smtp,
    pool,
    /** For a crowd, whom signing in by mail would take too long. */
    tokens: createTokens(createVault(settings.APP_SECRET), { now: () => new Date() }),
    /** Addresses that may found a company and have not yet. */
    founders,
    takeMail,
    signIn,
    createCompany,
    spawn(changes: Record<string, string | undefined> = {}) {
      processes.push(spawnServer({ ...settings, ...changes }));
      return processes.at(-1)!;
    },
    logs: () => processes.map((server) => server.logs()).join(''),
    async stop() {
      await Promise.all(processes.map((server) => server.stop('SIGKILL')));
      await Promise.all([smtp.stop(), pool.end()]);
      await database.drop();
    },
  };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;

/** The production entry in a process of its own, serving whatever `npm run build` last built. */
export async function startProduction(variables?: Record<string, string>) {
  const installation = await createInstallation(variables);
  try {
    await installation.spawn().ready();
  } catch (error) {
    await installation.stop();
    throw error;
  }
  return installation;
}
