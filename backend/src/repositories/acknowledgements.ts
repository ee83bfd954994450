import type {
  Acknowledgement,
  AcknowledgementQuery,
  AcknowledgementState,
  Dispute,
  Page,
} from '@batente/domain';
import { and, count, desc, eq, gte, lte, ne, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { issuedTimesheets, timesheetAnswers } from '../db/schema/acknowledgements.ts';
import { closedTimesheets, closings } from '../db/schema/closings.ts';
import { people } from '../db/schema/people.ts';
import { getsMail, type PersonRow } from './people.ts';
import { inScope, type Scope } from './scope.ts';

const subquery = new QueryBuilder({ casing: 'snake_case' });

const latestAnswer = subquery
  .select()
  .from(timesheetAnswers)
  .where(
    and(
      eq(timesheetAnswers.personId, issuedTimesheets.personId),
      eq(timesheetAnswers.hash, issuedTimesheets.hash),
    ),
  )
  .orderBy(desc(timesheetAnswers.id))
  .limit(1)
  .as('latest_answer');

/** False for someone exempt from time-keeping, or whose only punch in the period ended a night of the one before. */
const hasContent = sql`(${closedTimesheets.punches} -> 'total' <> '0'
  or ${closedTimesheets.totals} @@ '$.hours.expected > 0 || $.workedMin > 0 || $.leave.size() > 0')`;

/** Every timesheet of a closed period, unless it is blank. Its hash is null for the moment between the closing and its issue. */
const sheets = subquery
  .select({
    companyId: closings.companyId,
    closingId: closedTimesheets.closingId,
    personId: closedTimesheets.personId,
    from: closings.from,
    to: closings.to,
    hash: issuedTimesheets.hash,
    mailedAt: issuedTimesheets.mailedAt,
    state: sql<AcknowledgementState>`coalesce(${latestAnswer.answer}, 'pending')`.as('answer_state'),
    comment: latestAnswer.comment,
    answeredAt: latestAnswer.at,
  })
  .from(closings)
  .innerJoin(closedTimesheets, eq(closedTimesheets.closingId, closings.id))
  .leftJoin(
    issuedTimesheets,
    and(
      eq(issuedTimesheets.closingId, closings.id),
      eq(issuedTimesheets.personId, closedTimesheets.personId),
    ),
  )
  .leftJoinLateral(latestAnswer, sql`true`)
  .where(and(eq(closings.state, 'closed'), hasContent))
  .as('sheets');

interface Filter {
  closingId?: string;
  state?: AcknowledgementState;
  period?: { from: string; to: string };
}

function matching(scope: Scope, { closingId, state, period }: Filter): SQL | undefined {
  return and(
    inScope(scope, sheets.companyId, sheets.personId),
    closingId ? eq(sheets.closingId, closingId) : undefined,
    state && eq(sheets.state, state),
    period && and(eq(sheets.from, period.from), eq(sheets.to, period.to)),
  );
}

export async function pageOfAcknowledgements(
  db: Database,
  scope: Scope,
  query: AcknowledgementQuery,
): Promise<Page<Acknowledgement & { hash: string | null }>> {
  const byName = Boolean(query.closingId);
  const paging = keyset([byName ? people.sortName : sheets.to, people.id], byName ? 'asc' : 'desc', query);
  const { closingId, personId, from, to, hash, mailedAt, state, comment, answeredAt } = sheets;
  const { displayName: personName, employeeNumber, sortName } = people;
  const rows = await db
    .select({
      closingId,
      personId,
      from,
      to,
      hash,
      mailedAt,
      state,
      comment,
      answeredAt,
      personName,
      employeeNumber,
      sortName,
      getsMail,
    })
    .from(sheets)
    .innerJoin(people, eq(people.id, personId))
    .where(and(matching(scope, query), matchesSearch(people.searchText, query.search), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const items = rows.map((row) => ({
    ...row,
    comment: row.comment ?? '',
    mailedAt: row.mailedAt?.toISOString() ?? null,
    answeredAt: row.answeredAt?.toISOString() ?? null,
  }));
  return paging.toPage(items, (item) => [byName ? item.sortName : item.to, item.personId]);
}

export function countByState(
  db: Database,
  scope: Scope,
  filter: Filter,
): Promise<{ state: AcknowledgementState; count: number }[]> {
  return db
    .select({ state: sheets.state, count: count() })
    .from(sheets)
    .where(matching(scope, filter))
    .groupBy(sheets.state);
}

export interface TimesheetStatus extends Pick<PersonRow, 'email' | 'language'> {
  personId: string;
  hash: string | null;
  state: AcknowledgementState;
  answeredAt: Date | null;
  mailedAt: Date | null;
  getsMail: boolean;
}

export function findTimesheetStatuses(
  db: Database,
  scope: Scope,
  filter: Filter,
): Promise<TimesheetStatus[]> {
  const { personId, hash, state, answeredAt, mailedAt } = sheets;
  return db
    .select({
      personId,
      hash,
      state,
      answeredAt,
      mailedAt,
      getsMail,
      email: people.email,
      language: people.language,
    })
    .from(sheets)
    .innerJoin(people, eq(people.id, personId))
    .where(matching(scope, filter));
}

export async function insertIssued(
  db: Database,
  closingId: string,
  issued: { personId: string; hash: string }[],
): Promise<void> {
  await db.execute(sql`
    insert into ${issuedTimesheets} (closing_id, person_id, hash)
    select ${closingId}, * from json_to_recordset(${JSON.stringify(issued)}) as issued ("personId" uuid, hash text)
    on conflict do nothing`);
}

const issuedTo = (closingId: string, personIds: string[]): SQL =>
  sql`${issuedTimesheets.closingId} = ${closingId} and ${issuedTimesheets.personId} = any(${idArray(personIds)})`;

export async function markMailed(
  db: Database,
  closingId: string,
  personIds: string[],
  mailedAt: Date,
): Promise<void> {
  await db.update(issuedTimesheets).set({ mailedAt }).where(issuedTo(closingId, personIds));
}

/** One answer for each of these people, to the version that the closing issued to them. */
export async function insertAnswers(
  db: Database,
  closingId: string,
  personIds: string[],
  {
    answer,
    comment,
    authorId,
    at,
  }: Pick<typeof timesheetAnswers.$inferSelect, 'answer' | 'comment' | 'authorId' | 'at'>,
): Promise<void> {
  await db.execute(sql`
    insert into ${timesheetAnswers} (closing_id, person_id, hash, answer, comment, author_id, at)
    select closing_id, person_id, hash, ${answer}, ${comment}, ${authorId}, ${at}
    from ${issuedTimesheets} where ${issuedTo(closingId, personIds)}`);
}

/** Whether the person has answered a different timesheet that had any of these dates. */
export async function hasAnsweredOther(
  db: Database,
  { personId, hash, from, to }: Record<'personId' | 'hash' | 'from' | 'to', string>,
): Promise<boolean> {
  const rows = await db
    .select({ id: timesheetAnswers.id })
    .from(timesheetAnswers)
    .innerJoin(closings, eq(closings.id, timesheetAnswers.closingId))
    .where(
      and(
        eq(timesheetAnswers.personId, personId),
        ne(timesheetAnswers.hash, hash),
        lte(closings.from, to),
        gte(closings.to, from),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** By name, from reopened closings too. */
export function findDisputes(
  db: Database,
  scope: Scope,
  { from, to }: Record<'from' | 'to', string>,
): Promise<Dispute[]> {
  const { id, personId, answer, comment } = timesheetAnswers;
  const last = db
    .selectDistinctOn([personId], { personId, answer, comment })
    .from(timesheetAnswers)
    .innerJoin(closings, eq(closings.id, timesheetAnswers.closingId))
    .where(and(inScope(scope, closings.companyId, personId), lte(closings.from, to), gte(closings.to, from)))
    .orderBy(personId, desc(id))
    .as('last_answer');
  return db
    .select({ personId: people.id, personName: people.displayName, comment: last.comment })
    .from(last)
    .innerJoin(people, eq(people.id, last.personId))
    .where(eq(last.answer, 'disputed'))
    .orderBy(people.sortName);
}
