import {
  ApiError,
  canClockIn,
  dayOfDate,
  type DayQuery,
  type DayRecord,
  MAX_TIMELINE_DAYS,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findJustifications } from '../../repositories/justifications.ts';
import { type Employee, findEmployees } from '../../repositories/timesheet-facts.ts';
import { todayAt, visiblePerson } from '../access.ts';
import { describeJustifications } from '../justifications/read.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { readTimesheet } from '../timesheet/read.ts';
import { describeDay, SHOWN_PUNCH_FIELDS } from './describe.ts';

/** A page holds whole people, and about this many days. */
const DAYS_PER_PAGE = 1000;

function periodOf(query: DayQuery, today: string): Period & { length: number } {
  const to = query.to ?? (query.from && query.from > today ? query.from : today);
  const from = query.from ?? `${to.slice(0, 8)}01`;
  const length = dayOfDate(to) - dayOfDate(from) + 1;
  if (length > MAX_TIMELINE_DAYS) throw new ApiError('too_many_days');
  return { from, to, length };
}

/** The person who was asked for or, for HR who named nobody, everyone from the cursor on. */
async function peopleAskedFor(
  context: Context,
  actor: Actor,
  { personId, cursor }: DayQuery,
): Promise<Employee[]> {
  if (personId || actor.scope.reach !== 'company')
    return [await visiblePerson(context, actor, personId ?? actor.id)].filter(canClockIn);
  const everyone = await findEmployees(context.db, actor.scope);
  const start = cursor ? everyone.findIndex(({ id }) => id === cursor) : 0;
  if (start === -1) throw new ApiError('invalid_request', { cursor: 'invalid' });
  return everyone.slice(start);
}

async function describeDays(
  context: Context,
  actor: Actor,
  people: Employee[],
  period: Period,
): Promise<Omit<DayRecord, 'justifications'>[]> {
  const records = [];
  for await (const { person, days } of readTimesheet(
    context,
    { company: actor.company, people },
    period,
    SHOWN_PUNCH_FIELDS,
  ))
    records.push(...days.map((day) => describeDay(actor, person, day)));
  return records;
}

export async function listDays(context: Context, actor: Actor, query: DayQuery): Promise<Page<DayRecord>> {
  const { length, ...period } = periodOf(query, todayAt(context, actor.company));
  const waiting = await peopleAskedFor(context, actor, query);
  const people = waiting.splice(0, Math.ceil(DAYS_PER_PAGE / length));
  const [records, justificationsOf] = await Promise.all([
    describeDays(context, actor, people, period),
    findJustifications(context.db, { ...actor.scope, personIds: people.map(({ id }) => id) }, period)
      .then((rows) => describeJustifications(context, actor, rows))
      .then(byPerson),
  ]);
  const items = records.map((record) => ({
    ...record,
    justifications: justificationsOf(record.personId).filter(
      ({ date, endDate }) => date <= record.date && record.date <= endDate,
    ),
  }));
  return { items, nextCursor: waiting[0]?.id ?? null };
}
