import {
  ApiError,
  canClockIn,
  dayOfDate,
  type DayQuery,
  type DayRecord,
  firstOfMonth,
  type MarkedPunch,
  MAX_TIMELINE_DAYS,
  type Page,
  type TimesheetDay,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findJustificationsOfDays } from '../../repositories/justifications.ts';
import { type Employee, findEmployees, type PunchWith } from '../../repositories/timesheet-facts.ts';
import { orNotFound, todayAt, visiblePerson } from '../access.ts';
import { describeJustifications } from '../justifications/read.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { type PersonDays, readTimesheet } from '../timesheet/read.ts';
import { describeDay, SHOWN_PUNCH_FIELDS } from './describe.ts';

/** A page holds whole people, and about this many days. */
const DAYS_PER_PAGE = 1000;

function periodOf(query: DayQuery, today: string): Period & { length: number } {
  const to = query.to ?? (query.from && query.from > today ? query.from : today);
  const from = query.from ?? firstOfMonth(to);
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

type ShownDays = PersonDays<Employee, TimesheetDay<PunchWith<keyof MarkedPunch>>>;

async function readShownDays(
  context: Context,
  { company }: Actor,
  people: Employee[],
  period: Period,
): Promise<Map<string, ShownDays>> {
  const read = new Map<string, ShownDays>();
  for await (const own of readTimesheet(context, { company, people }, period, SHOWN_PUNCH_FIELDS))
    read.set(own.person.id, own);
  return read;
}

export async function listDays(context: Context, actor: Actor, query: DayQuery): Promise<Page<DayRecord>> {
  const { length, ...period } = periodOf(query, todayAt(context, actor.company));
  const waiting = await peopleAskedFor(context, actor, query);
  const people = waiting.splice(0, Math.ceil(DAYS_PER_PAGE / length));
  const [read, rows] = await Promise.all([
    readShownDays(context, actor, people, period),
    findJustificationsOfDays(context.db, { ...actor.scope, personIds: people.map(({ id }) => id) }, period),
  ]);
  const justificationsOf = byPerson(
    await describeJustifications(context, actor, rows, (id) => orNotFound(read.get(id)).calendar),
  );

  const items = [...read.values()].flatMap(({ person, days }) =>
    days.map((day) => {
      const justifications = justificationsOf(person.id).filter(
        ({ date, endDate }) => date <= day.date && day.date <= endDate,
      );
      return Object.assign(describeDay(actor, person, day), { justifications });
    }),
  );
  return { items, nextCursor: waiting[0]?.id ?? null };
}
