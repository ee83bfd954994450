import { addDays, firstPeriod, foldForSearch, type Schedule, type Site } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import type { Actor, Context } from '../../backend/src/context.ts';
import { insertCompany } from '../../backend/src/repositories/companies.ts';
import { replaceEmploymentHistories } from '../../backend/src/repositories/employment.ts';
import { findAccountHolder, insertPerson } from '../../backend/src/repositories/people.ts';
import { actorWith, orNotFound } from '../../backend/src/services/access.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { enrollFace } from '../../backend/src/services/faces.ts';
import { addPerson } from '../../backend/src/services/people/people.ts';
import { addSchedule } from '../../backend/src/services/schedules.ts';
import { addSite } from '../../backend/src/services/sites.ts';
import { EMPLOYEE_FACE, SITE_CENTRE, STAND_IN_ENGINE } from '../standins/world.ts';

export interface Demo {
  hr: Actor;
  /** The first is the employee's test login. */
  employees: Actor[];
  sites: Site[];
  schedules: Schedule[];
}

const STAFF = [
  ['Ana Souza', 'office'],
  ['Bruno Lima', 'office'],
  ['Carla Mendes', 'office'],
  ['Diego Rocha', 'factory'],
  ['Elisa Tanaka', 'office'],
  ['Fábio Conceição', 'factory'],
  ['Gabriela Araújo', 'factory'],
  ['Henrique Batista', 'night'],
  ['Iara Guimarães', 'night'],
  ['João Pedro Teixeira', 'factory'],
  ['Larissa Figueiredo', 'office'],
  ['Marcos Vinícius Ribeiro', 'night'],
] as const;

export const emailOf = (name: string): string => `${foldForSearch(name).replaceAll(' ', '.')}@batente.test`;

export async function actorOf(context: Context, personId: string): Promise<Actor> {
  return actorWith(context, orNotFound(await findAccountHolder(context.db, personId)), 'company.read');
}

export async function seedCompany(context: Context): Promise<Demo> {
  const company = await insertCompany(context.db, {
    legalName: 'Pães Aurora Ltda',
    cnpj: '11222333000181',
    timezone: 'America/Sao_Paulo',
  });
  const today = todayAt(context, company);
  const name = 'Helena Prado';
  const manager = await insertPerson(context.db, {
    companyId: company.id,
    role: 'hr',
    name,
    email: emailOf(name),
  });
  const contract = firstPeriod(company.id, { hiredOn: addDays(today, -900) });
  await replaceEmploymentHistories(context.db, company.id, new Map([[manager.id, [contract]]]));
  const hr = await actorOf(context, manager.id);

  const office = await addSite(context, hr, { name: 'Matriz Paulista', ...SITE_CENTRE, radiusM: 100 });
  const factory = await addSite(context, hr, {
    name: 'Fábrica Mooca',
    lat: -23.5586,
    lng: -46.5992,
    radiusM: 200,
  });

  const weekdays = (scheduleName: string, start: string, end: string): Promise<Schedule> =>
    addSchedule(context, hr, {
      name: scheduleName,
      days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end })),
      breakMin: 60,
      toleranceMin: 10,
    });
  const schedules = {
    office: await weekdays('Comercial', '08:00', '17:00'),
    factory: await weekdays('Produção manhã', '06:00', '15:00'),
    night: await weekdays('Produção noturna', '22:00', '06:00'),
  };

  const employees: Actor[] = [];
  for (const [index, [employeeName, team]] of STAFF.entries()) {
    const { id } = await addPerson(context, hr, {
      role: 'employee',
      name: employeeName,
      email: emailOf(employeeName),
      pis: generatePis(),
      cpf: generateCpf(),
      scheduleId: schedules[team].id,
      siteIds: [team === 'office' ? office.id : factory.id],
      hiredOn: addDays(today, -700 + index * 55),
    });
    await enrollFace(context, hr, id, { vector: EMPLOYEE_FACE, consent: true, engine: STAND_IN_ENGINE });
    employees.push(await actorOf(context, id));
  }
  return { hr, employees, sites: [office, factory], schedules: Object.values(schedules) };
}
