import { ApiError, wallClock } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findPerson, type PersonRow } from '../repositories/people.ts';

/** Queries are always limited to the caller's company, so another company's record is simply missing. */
export function found<T>(record: T | undefined | null): T {
  if (record == null) throw new ApiError('not_found');
  return record;
}

export function requireOwnerOrHr(actor: Actor, ownerId: string): void {
  if (actor.id !== ownerId && actor.role !== 'hr') throw new ApiError('forbidden');
}

/** A person whose records the caller may see: themselves or, for HR, anyone in the company. */
export async function visiblePerson(context: Context, actor: Actor, personId: string): Promise<PersonRow> {
  if (personId === actor.id) return actor;
  const person = found(await findPerson(context.db, actor.companyId, personId));
  requireOwnerOrHr(actor, person.id);
  return person;
}

/** The date in the company's zone, which is never the server's. */
export function todayAt(context: Context, company: { timezone: string }): string {
  return wallClock(company.timezone, context.clock.now()).date;
}
