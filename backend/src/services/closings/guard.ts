import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  ApiError,
  dateOfDay,
  type DatePlan,
  dayOfDate,
  type EmploymentPeriod,
  termsOn,
  type WorkCalendar,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { batchesOf, mapYielding } from '../../event-loop.ts';
import {
  type DateRange,
  findLockedDates,
  hasLockedDate,
  shareDaysLock,
} from '../../repositories/closings.ts';
import { findCompany } from '../../repositories/companies.ts';
import { findEmploymentHistories } from '../../repositories/employment.ts';
import { findPersonIds } from '../../repositories/people-bulk.ts';
import { type CalendarOf, loadCalendars } from '../timesheet/calendars.ts';

/** People are checked in batches, so that a refusal usually comes before everyone's plans are compared. */
const PEOPLE_PER_CHECK = 200;
/** A closing also locks the earlier days that it settled in an hour bank, up to the longest term of a bank. */
const BANK_DAYS = 366;

async function requireUnlocked(db: Database, companyId: string, ranges: DateRange[]): Promise<void> {
  if (ranges.length > 0 && (await hasLockedDate(db, companyId, ranges))) throw new ApiError('period_closed');
}

/**
 * Refuses a write to any closed date. Call it in the write's own transaction: a closing that begins later then waits
 * for the commit, and so takes the write in.
 */
export async function requireOpenDays(db: Database, companyId: string, ranges: DateRange[]): Promise<void> {
  await shareDaysLock(db, companyId);
  await requireUnlocked(db, companyId, ranges);
}

/** Many people share each plan, so each pair of plans is compared once. */
function planComparer(): (before: DatePlan, after: DatePlan) => boolean {
  const knownEqual = new WeakMap<DatePlan, DatePlan>();
  return (before, after) => {
    if (knownEqual.get(before) === after || !(before.employed || after.employed)) return true;
    if (!isDeepStrictEqual(before, after)) return false;
    knownEqual.set(before, after);
    return true;
  };
}

function establishmentMoves(
  personId: string,
  before: EmploymentPeriod[] = [],
  after: EmploymentPeriod[] = [],
): DateRange[] {
  const hiredOn = after[0]?.hiredOn;
  if (before.length === 0 || !hiredOn) return [];
  const dates = [
    ...new Set([hiredOn, ...[...before, ...after].map(({ effectiveOn }) => effectiveOn)]),
  ].sort();
  return dates
    .map((from, index) => ({ personId, from, to: addDays(dates[index + 1] ?? '9999-01-01', -1) }))
    .filter(
      ({ from }) =>
        from >= hiredOn && termsOn(before, from).establishmentId !== termsOn(after, from).establishmentId,
    );
}

/**
 * `requireOpenDays` for a write whose dates show only in the plans that result, such as a change of schedule, terms or
 * holidays. `personIds` and `since` say whom and from when it can concern.
 */
export async function keepingClosedPlans<T>(
  db: Database,
  companyId: string,
  { personIds, since }: { personIds?: string[]; since?: string },
  write: () => Promise<T>,
): Promise<T> {
  await shareDaysLock(db, companyId);
  const locked = await findLockedDates(db, companyId, since);
  if (!locked) return write();

  const ids = personIds ?? (await findPersonIds(db, companyId));
  const load = async (): Promise<[CalendarOf, Map<string, EmploymentPeriod[]> | undefined]> => [
    await loadCalendars(db, await findCompany(db, companyId), ids),
    personIds && (await findEmploymentHistories(db, companyId, { personIds })),
  ];
  const [calendarBefore, historiesBefore] = await load();
  const result = await write();
  const [calendarAfter, historiesAfter] = await load();

  const isSame = planComparer();
  const firstDay = Math.max(dayOfDate(locked.from) - BANK_DAYS, since ? dayOfDate(since) : -Infinity);
  const lastDay = dayOfDate(locked.to);
  function alteredPlans(personId: string, before: WorkCalendar, after: WorkCalendar): DateRange[] {
    const ranges: DateRange[] = [];
    for (let day = firstDay; day <= lastDay; day++) {
      const start = day;
      while (day <= lastDay && !isSame(before(day), after(day))) day++;
      if (day > start) ranges.push({ personId, from: dateOfDay(start), to: dateOfDay(day - 1) });
    }
    return ranges;
  }

  for (const batch of batchesOf(ids, PEOPLE_PER_CHECK)) {
    const altered = await mapYielding(batch, (id) => [
      ...alteredPlans(id, calendarBefore(id), calendarAfter(id)),
      ...establishmentMoves(id, historiesBefore?.get(id), historiesAfter?.get(id)),
    ]);
    await requireUnlocked(db, companyId, altered.flat());
  }
  return result;
}
