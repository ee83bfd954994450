import { addDays, firstPeriod, foldForSearch, type Schedule, type Site } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import type { Actor, Context } from '../../backend/src/context.ts';
import { insertCompany } from '../../backend/src/repositories/companies.ts';
import { replaceEmploymentHistories } from '../../backend/src/repositories/employment.ts';
import { clearLookalike } from '../../backend/src/repositories/face-alerts.ts';
import { findAccountHolder, insertPerson } from '../../backend/src/repositories/people.ts';
import { actorWith, orNotFound, todayAt } from '../../backend/src/services/access.ts';
import { addEstablishment, changeEstablishment } from '../../backend/src/services/establishments.ts';
import { enrollFace } from '../../backend/src/services/faces.ts';
import { addPerson } from '../../backend/src/services/people/people.ts';
import { addSchedule } from '../../backend/src/services/schedules.ts';
import { addSite } from '../../backend/src/services/sites.ts';
import { addTeam, changeTeam } from '../../backend/src/services/teams.ts';
import { EMPLOYEE_FACE, SITE_CENTRE, STAND_IN_ENGINE } from '../standins/world.ts';
import { HISTORY_DAYS } from './history.ts';
import { SCHEDULES } from './schedules.ts';

export interface Demo {
  hr: Actor;
  /** The first is the employee's test login. */
  employees: Actor[];
  sites: Site[];
  schedules: Schedule[];
}

const STAFF = [
  ['Ana Souza', 'office', 'Analista financeira'],
  ['Bruno Lima', 'office', 'Comprador'],
  ['Carla Mendes', 'office', 'Assistente administrativa'],
  ['Diego Rocha', 'factory', 'Padeiro'],
  ['Elisa Tanaka', 'office', 'Nutricionista'],
  ['Fábio Conceição', 'factory', 'Confeiteiro'],
  ['Gabriela Araújo', 'factory', 'Auxiliar de produção'],
  ['Henrique Batista', 'night', 'Padeiro'],
  ['Iara Guimarães', 'night', 'Forneira'],
  ['João Pedro Teixeira', 'factory', 'Estoquista'],
  ['Larissa Figueiredo', 'office', 'Vendedora'],
  ['Marcos Vinícius Ribeiro', 'night', 'Auxiliar de produção'],
  ['Natália Barros', 'dayGuard', 'Porteira'],
  ['Otávio Nunes', 'dayGuard', 'Porteiro'],
  ['Paulo Sérgio Almeida', 'nightGuard', 'Vigia'],
  ['Quitéria Lopes', 'nightGuard', 'Vigia'],
  ['Renata Vasconcelos', 'shop', 'Supervisora de loja'],
  ['Samuel Dias', 'shop', 'Atendente'],
  ['Tatiane Moura', 'shop', 'Operadora de caixa'],
  ['Vitor Hugo Pereira', 'shop', 'Atendente'],
  ['Yasmin Cardoso', 'shop', 'Barista'],
] as const;
const SUPERVISOR = 'Renata Vasconcelos';

/** Neighbours in the list start their cycles a week apart, which also puts guards on alternate days. */
const CYCLE_STARTS = ['2024-01-01', '2024-01-08'];

export const emailOf = (name: string): string => `${foldForSearch(name).replaceAll(' ', '.')}@batente.test`;

export async function actorOf(context: Context, personId: string): Promise<Actor> {
  return actorWith(context, orNotFound(await findAccountHolder(context.db, personId)), 'company.read');
}

export async function seedCompany(context: Context): Promise<Demo> {
  const company = await insertCompany(context.db, {
    legalName: 'Pães Aurora Ltda',
    cnpj: '11222333000181',
    timezone: 'America/Sao_Paulo',
    cutOffDay: 20,
  });
  const today = todayAt(context, company);
  const name = 'Helena Prado';
  const manager = await insertPerson(context.db, {
    companyId: company.id,
    role: 'hr',
    name,
    email: emailOf(name),
  });
  const contract = firstPeriod(company.id, { hiredOn: addDays(today, -2900) });
  await replaceEmploymentHistories(context.db, company.id, new Map([[manager.id, [contract]]]));
  const hr = await actorOf(context, manager.id);

  const office = await addSite(context, hr, { name: 'Matriz Paulista', ...SITE_CENTRE, radiusM: 100 });
  const factory = await addSite(context, hr, {
    name: 'Fábrica Mooca',
    lat: -23.5586,
    lng: -46.5992,
    radiusM: 200,
  });

  const shop = await addSite(context, hr, {
    name: 'Loja Santos',
    lat: -23.9659,
    lng: -46.3329,
    radiusM: 100,
  });

  const { legalName, cnpj } = company;
  await changeEstablishment(context, hr, company.id, {
    legalName,
    cnpj,
    address: 'Avenida Paulista, 1000, São Paulo, SP',
  });
  const branch = await addEstablishment(context, hr, {
    legalName: `${legalName} - Filial Santos`,
    cnpj: '11222333000262',
    address: 'Avenida Ana Costa, 500, Santos, SP',
  });
  const shopTeam = await addTeam(context, hr, { name: 'Loja Santos', supervisorIds: [] });
  const guards = await addTeam(context, hr, { name: 'Portaria', supervisorIds: [] });
  const postings = {
    office: { siteIds: [office.id] },
    factory: { siteIds: [factory.id] },
    night: { siteIds: [factory.id] },
    dayGuard: { siteIds: [factory.id], teamId: guards.id },
    nightGuard: { siteIds: [factory.id], teamId: guards.id },
    shop: { siteIds: [shop.id], teamId: shopTeam.id, establishmentId: branch.id },
  };

  const schedules = new Map<string, Schedule>();
  for (const [post, fields] of Object.entries(SCHEDULES))
    schedules.set(post, await addSchedule(context, hr, fields));

  const employees: Actor[] = [];
  for (const [index, [employeeName, post, jobTitle]] of STAFF.entries()) {
    const schedule = orNotFound(schedules.get(post));
    const { id } = await addPerson(context, hr, {
      role: 'employee',
      name: employeeName,
      email: emailOf(employeeName),
      pis: generatePis(),
      cpf: generateCpf(),
      employeeNumber: String(101 + index),
      jobTitle,
      phone: `11900000${101 + index}`,
      ...postings[post],
      scheduleId: schedule.id,
      cycleStartsOn: schedule.cycle && CYCLE_STARTS[index % 2],
      hiredOn: addDays(today, -120 - ((index * 397 + 1500) % 2600)),
      timekeepingStartsOn: addDays(today, -HISTORY_DAYS),
    });
    if (employeeName === SUPERVISOR)
      await changeTeam(context, hr, shopTeam.id, { name: shopTeam.name, supervisorIds: [id] });
    await enrollFace(context, hr, id, {
      vector: EMPLOYEE_FACE,
      consent: true,
      sharedClockConsent: true,
      engine: STAND_IN_ENGINE,
    });
    // Everyone has the stand-in camera's one face, so that anyone can clock in.
    await clearLookalike(context.db, id);
    employees.push(await actorOf(context, id));
  }
  return { hr, employees, sites: [office, factory, shop], schedules: [...schedules.values()] };
}
