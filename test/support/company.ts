import { randomUUID } from 'node:crypto';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { findAccountHolder, insertPerson } from '../../backend/src/repositories/people.ts';
import { actorWith } from '../../backend/src/services/access.ts';
import { EMPLOYEE_FACE, SITE_CENTRE } from '../../dev/standins/world.ts';
import { apiAt } from './client.ts';
import type { TestServer } from './server.ts';

export { facePunch } from './punches.ts';

export const uniqueEmail = (name = 'person') => `${name}.${randomUUID().slice(0, 8)}@batente.test`;

export const COMPANY = {
  legalName: 'Padaria São João Ltda',
  cnpj: '11222333000181',
  timezone: 'America/Sao_Paulo',
};

export const weekdays = (start = '08:00', end = '17:00') => ({
  name: `${start} to ${end}`,
  days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end })),
  breakMin: 60,
  toleranceMin: 10,
});

/** A person with an `api` of their own. Its token is made at each call, so it survives a change of the clock. */
export async function actingAs(server: TestServer, personId: string) {
  const holder = (await findAccountHolder(server.context.db, personId))!;
  const row = holder.company ? await actorWith(server.context, holder, 'company.read') : holder;
  const token = () => server.context.tokens.forPerson(row);
  return { ...row, email: row.email!, token, api: apiAt(server.url, token) };
}
export type Member = Awaited<ReturnType<typeof actingAs>>;

/** An address that may found a company. */
export function allowFounder(server: TestServer) {
  const email = uniqueEmail('hr');
  server.context.settings.HR_SIGNUP_EMAILS.push(email);
  return email;
}

/** A company that has only its HR manager. Everyone in it reads English. */
export async function createEmptyCompany(server: TestServer, details = {}) {
  const { id } = await insertPerson(server.context.db, {
    role: 'hr',
    name: 'Helena Prado',
    email: allowFounder(server),
    language: 'en',
  });
  const company = await (await actingAs(server, id)).api.createCompany({ body: { ...COMPANY, ...details } });
  const hr = await actingAs(server, id);

  async function addPerson(fields: object) {
    const person = await hr.api.createPerson({
      body: { role: 'employee', name: 'Ana Souza', email: uniqueEmail(), ...fields },
    });
    return actingAs(server, person.id);
  }
  return { company, hr, addPerson };
}

/** A company with a site of radius 100 and a Monday to Friday 08:00–17:00 schedule. */
export async function createCompany(server: TestServer, details = {}) {
  const { company, hr, addPerson } = await createEmptyCompany(server, details);
  const site = await hr.api.createSite({ body: { name: 'Matriz', ...SITE_CENTRE, radiusM: 100 } });
  const schedule = await hr.api.createSchedule({ body: weekdays() });

  async function addEmployee({ enrolled = true, ...fields }: Record<string, unknown> = {}) {
    const employee = await addPerson({
      pis: generatePis(),
      scheduleId: schedule.id,
      hiredOn: '2026-11-02',
      ...fields,
    });
    if (enrolled)
      await hr.api.enrollFace({
        params: { id: employee.id },
        body: { vector: EMPLOYEE_FACE, consent: true },
      });
    return employee;
  }
  const addCandidate = (fields = {}) => addPerson({ role: 'candidate', name: 'Caio Nogueira', ...fields });
  return { company, hr, site, schedule, addPerson, addEmployee, addCandidate };
}
export type TestCompany = Awaited<ReturnType<typeof createCompany>>;

/** Syncs from a phone whose clock is right, unless `sentAt` says otherwise. */
export async function sync(
  server: TestServer,
  member: Member,
  punches: { id: string }[],
  sentAt = server.clock.now(),
) {
  return (await member.api.syncPunches({ body: { sentAt: sentAt.toISOString(), punches } })).results;
}
