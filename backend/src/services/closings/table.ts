import { ApiError, type ClosingRow, type ClosingRowQuery, type Page } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { Employee } from '../../repositories/timesheet-facts.ts';
import { narrowScope } from '../access.ts';
import type { Period } from '../timesheet/groups.ts';
import type { TimesheetScope } from '../timesheet/read.ts';
import { findPeopleOfPeriod, loadOpenItems, type OpenItemFinder, readOpenItems } from './open-items.ts';
import { readPayrollTotals } from './totals.ts';

/**
 * Goes through the people twice: first for those with open items, then for the others. A position counts through both
 * passes, so a page reads only as far as it takes to fill it.
 */
async function* attentionFirst(
  context: Context,
  { company, people }: TimesheetScope<Employee>,
  period: Period,
  finder: OpenItemFinder,
  start: number,
): AsyncGenerator<{ person: Employee; next: number }> {
  let position = start;
  while (position < 2 * people.length) {
    const isFirstPass = position < people.length;
    for await (const { person, items } of readOpenItems(
      context,
      { company, people: people.slice(position % people.length) },
      period,
      finder,
    )) {
      position++;
      if (items.length > 0 === isFirstPass) yield { person, next: position };
    }
  }
}

export async function listClosingRows(
  context: Context,
  actor: Actor,
  query: ClosingRowQuery,
): Promise<Page<ClosingRow>> {
  const { company } = actor;
  const [, position, shown] = (/^(\d+):(\d+)$/.exec(query.cursor ?? '0:0') ?? []).map(Number);
  if (position === undefined || shown === undefined)
    throw new ApiError('invalid_request', { cursor: 'invalid' });
  const scope = await narrowScope(context, actor, query.personId);
  const everyone = await findPeopleOfPeriod(context, { company, scope }, query);
  const finder = await loadOpenItems(context, { company, people: everyone }, query);

  const people: Employee[] = [];
  let nextCursor: string | null = null;
  for await (const { person, next } of attentionFirst(
    context,
    { company, people: everyone },
    query,
    finder,
    position,
  )) {
    const shownNow = shown + people.push(person);
    if (shownNow >= everyone.length) break;
    if (people.length < query.limit) continue;
    nextCursor = `${next}:${shownNow}`;
    break;
  }

  const items: ClosingRow[] = [];
  for await (const { person, totals, days } of readPayrollTotals(context, { company, people }, query)) {
    items.push({
      personId: person.id,
      personName: person.displayName,
      from: query.from,
      to: query.to,
      totals,
      openItems: finder.itemsOf(person.id, days),
      closed: days.some((day) => day.closed),
    });
  }
  return { items, nextCursor, total: everyone.length };
}
