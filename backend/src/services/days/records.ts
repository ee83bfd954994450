import {
  ApiError,
  canClockIn,
  type ComputedDay,
  dayOfDate,
  type DayQuery,
  type DayRecord,
  holidaysOf,
  MAX_TIMELINE_DAYS,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findDetailedPunches, findWorkers, type Worker } from '../../repositories/day-facts.ts';
import { findJustifications } from '../../repositories/justifications.ts';
import { todayAt, visiblePerson } from '../access.ts';
import { loadHolidays } from '../holidays.ts';
import { describeJustifications } from '../justifications/read.ts';
import { loadDays } from './load.ts';
import { timeAt } from './time-at.ts';

/** A page holds whole people, and about this many days. */
const DAYS_PER_PAGE = 1000;

export function outlineOf(
  person: Worker,
  day: ComputedDay,
): Omit<DayRecord, 'holiday' | 'marks' | 'justifications'> {
  const { zone, shift } = day.plan;
  return {
    ...day,
    personId: person.id,
    personName: person.name,
    imported: day.importedTotals !== null,
    timezone: zone,
    shift: shift && { start: timeAt(zone, shift.start), end: timeAt(zone, shift.end) },
  };
}

function periodOf(query: DayQuery, today: string): { from: string; to: string; length: number } {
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
): Promise<Worker[]> {
  if (personId || actor.role !== 'hr')
    return [await visiblePerson(context, actor, personId ?? actor.id)].filter(canClockIn);
  const workers = await findWorkers(context.db, actor.companyId);
  const start = cursor ? workers.findIndex(({ id }) => id === cursor) : 0;
  if (start === -1) throw new ApiError('invalid_request', { cursor: 'invalid' });
  return workers.slice(start);
}

export async function listDays(context: Context, actor: Actor, query: DayQuery): Promise<Page<DayRecord>> {
  const { companyId, company } = actor;
  const { from, to, length } = periodOf(query, todayAt(context, company));
  const waiting = await peopleAskedFor(context, actor, query);
  const people = waiting.splice(0, Math.ceil(DAYS_PER_PAGE / length));
  const [holidays, justifications] = await Promise.all([
    loadHolidays(context.db, companyId, from, to),
    findJustifications(context.db, { companyId, personIds: people.map(({ id }) => id), from, to }).then(
      (rows) => describeJustifications(context, actor, rows),
    ),
  ]);

  const items: DayRecord[] = [];
  for await (const { person, employment, days } of loadDays(
    context,
    company,
    { from, to, people },
    findDetailedPunches,
  )) {
    const ownHolidays = holidaysOf(holidays, employment);
    const own = justifications.filter(({ personId }) => personId === person.id);
    for (const day of days) {
      items.push({
        ...outlineOf(person, day),
        holiday: ownHolidays.find(({ date }) => date === day.date)?.name ?? null,
        marks: day.marks.map(({ minute, kind, punch }) => ({
          time: timeAt(day.plan.zone, minute),
          kind,
          punch,
        })),
        justifications: own.filter(({ date, endDate }) => date <= day.date && day.date <= endDate),
      });
    }
  }
  return { items, nextCursor: waiting[0]?.id ?? null };
}
