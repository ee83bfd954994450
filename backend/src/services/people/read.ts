import { type EmploymentPeriod, type Page, type PeopleQuery, type Person, termsOn } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { findEmploymentHistories, findEmploymentHistory } from '../../repositories/employment.ts';
import { pageOfPeople } from '../../repositories/people-list.ts';
import { findPerson, type PersonRow } from '../../repositories/people.ts';
import { orNotFound, todayAt, visiblePerson } from '../access.ts';
import { revisionOf } from '../revisions.ts';
import type { PersonRecord } from './edit.ts';

type Terms = Pick<Person, Extract<keyof EmploymentPeriod, keyof Person>>;

/** Today's terms, with the latest contract. */
function currentTerms(history: EmploymentPeriod[], today: string): Terms {
  const terms = history.length > 0 ? termsOn(history, today) : undefined;
  return {
    kind: terms?.kind ?? 'regular',
    establishmentId: terms?.establishmentId ?? null,
    teamId: terms?.teamId ?? null,
    siteIds: terms?.siteIds ?? [],
    scheduleId: terms?.scheduleId ?? null,
    cycleStartsOn: terms?.cycleStartsOn ?? null,
    payRulesId: terms?.payRulesId ?? null,
    hiredOn: history.at(-1)?.hiredOn ?? null,
    lastDay: history.at(-1)?.lastDay ?? null,
    timekeepingStartsOn: history.at(-1)?.timekeepingStartsOn ?? null,
  };
}

export function personRevision(person: PersonRecord, today: string): string {
  const { role, name, email, pis, cpf, employeeNumber, jobTitle, phone, history } = person;
  return revisionOf([
    role,
    name,
    email,
    pis,
    cpf,
    employeeNumber,
    jobTitle,
    phone,
    currentTerms(history, today),
  ]);
}

function toPerson(row: PersonRow, history: EmploymentPeriod[], today: string): Person {
  return {
    ...row,
    ...currentTerms(history, today),
    faceEnrolledAt: row.faceEnrolledAt?.toISOString() ?? null,
    faceBlockedUntil: row.faceBlockedUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    revision: personRevision({ ...row, history }, today),
  };
}

/** People as the API shows them. */
async function describePeople(context: Context, company: CompanyRow, rows: PersonRow[]): Promise<Person[]> {
  const today = todayAt(context, company);
  const personIds = rows.map(({ id }) => id);
  const histories = await findEmploymentHistories(context.db, company.id, { personIds, from: today });
  return rows.map((row) => toPerson(row, histories.get(row.id) ?? [], today));
}

/** A founder has no company yet, and so no terms. */
export async function describePerson(
  context: Context,
  company: CompanyRow | null,
  row: PersonRow,
): Promise<Person> {
  if (!company) return toPerson(row, [], '');
  return toPerson(
    row,
    await findEmploymentHistory(context.db, company.id, row.id),
    todayAt(context, company),
  );
}

export async function listPeople(context: Context, actor: Actor, query: PeopleQuery): Promise<Page<Person>> {
  const page = await pageOfPeople(context.db, actor.scope, query, todayAt(context, actor.company));
  return { ...page, items: await describePeople(context, actor.company, page.items) };
}

export async function readPerson(context: Context, actor: Actor, id: string): Promise<Person> {
  return describePerson(
    context,
    actor.company,
    orNotFound(await findPerson(context.db, actor.companyId, id)),
  );
}

export async function listTerms(context: Context, actor: Actor, id: string): Promise<Page<EmploymentPeriod>> {
  await visiblePerson(context, actor, id);
  return { items: await findEmploymentHistory(context.db, actor.companyId, id), nextCursor: null };
}
