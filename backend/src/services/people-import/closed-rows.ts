import {
  addDays,
  canClockIn,
  formatDate,
  isEmployedOn,
  type PeopleRowError,
  termsOn,
  timekeepingStartAfter,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { type DateRange, hasLockedDate } from '../../repositories/closings.ts';
import type { PeopleRules } from '../people/edit.ts';
import type { ImportPlan, RowEdit } from './plan.ts';

interface PastChange {
  edit: RowEdit;
  ranges: DateRange[];
}

/** The dates up to `until` that a row adds to those on which someone keeps time, or takes from them. */
function changedEmployment({ before, after }: RowEdit, until: string): DateRange[] {
  // Someone new, or who had no PIS or CPF, is not in the periods that closed without them.
  if (!before || !canClockIn(before)) return [];
  const histories = [before.history, after.history];
  const edges = histories
    .flat()
    .flatMap(({ effectiveOn, hiredOn, timekeepingStartsOn, lastDay }) => [
      effectiveOn,
      hiredOn,
      timekeepingStartsOn,
      lastDay && addDays(lastDay, 1),
    ]);
  const starts = [...new Set(edges)].flatMap((date) => (date && date <= until ? date : [])).sort();
  return starts.flatMap((from, index) => {
    const [was, is] = histories
      .map((history) => termsOn(history, from))
      .map((terms) => isEmployedOn(terms, from) && !timekeepingStartAfter(terms, from));
    const next = starts[index + 1];
    return was === is ? [] : { personId: after.id, from, to: next ? addDays(next, -1) : until };
  });
}

/** Searches by halves, so that a large file with few such rows takes few queries. */
async function lockedAmong(db: Database, companyId: string, changes: PastChange[]): Promise<RowEdit[]> {
  const ranges = changes.flatMap((change) => change.ranges);
  if (!(await hasLockedDate(db, companyId, ranges))) return [];
  if (changes.length === 1) return changes.map(({ edit }) => edit);
  const half = Math.ceil(changes.length / 2);
  return [
    ...(await lockedAmong(db, companyId, changes.slice(0, half))),
    ...(await lockedAmong(db, companyId, changes.slice(half))),
  ];
}

function errorOf({ row, before, after }: RowEdit): PeopleRowError {
  const contract = after.history.at(-1);
  const field = contract?.hiredOn === before?.history.at(-1)?.hiredOn ? 'lastDay' : 'hiredOn';
  const date = contract?.[field];
  return { row, code: 'period_closed', name: after.name, field, value: date ? formatDate(date) : undefined };
}

/**
 * Turns the rows that would change a closed day into bad rows, since saving one would refuse the whole file. Only a
 * hiring date or a last day can do so: a row's other changes begin today, or on the first open day.
 */
export async function withoutClosedRows(
  db: Database,
  { companyId, closedThrough }: PeopleRules,
  plan: ImportPlan,
): Promise<ImportPlan> {
  if (!closedThrough) return plan;
  const changes = plan.edits
    .map((edit) => ({ edit, ranges: changedEmployment(edit, closedThrough) }))
    .filter(({ ranges }) => ranges.length > 0);
  const locked = new Set(await lockedAmong(db, companyId, changes));
  return {
    ...plan,
    edits: plan.edits.filter((edit) => !locked.has(edit)),
    errors: [...plan.errors, ...[...locked].map(errorOf)].sort((a, b) => a.row - b.row),
  };
}
