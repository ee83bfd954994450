import { ApiError, type Permission, reachOf, wallClock } from '@batente/domain';
import type { AccountHolder, Actor, Context } from '../context.ts';
import type { CompanyRow } from '../repositories/companies.ts';
import { findPerson, type PersonRow } from '../repositories/people.ts';
import { companyScope, covers, personScope, type Scope } from '../repositories/scope.ts';
import { findSupervisedIds } from '../repositories/supervisors.ts';

async function teamScope(
  context: Context,
  company: CompanyRow,
  supervisorId: string,
  permission: Permission,
): Promise<Scope> {
  const personIds = await findSupervisedIds(context.db, company.id, supervisorId, todayAt(context, company));
  // A supervisor who is not in the team keeps what any employee may do with their own records.
  if (reachOf(permission, 'employee') && !personIds.includes(supervisorId)) personIds.push(supervisorId);
  return { companyId: company.id, personIds, reach: 'team', supervisorId };
}

/** The caller with the scope that a permission gives them. Refuses one who does not have it. */
export async function actorWith(
  context: Context,
  holder: AccountHolder,
  permission: Permission,
): Promise<Actor> {
  const reach = reachOf(permission, holder.role, holder.supervises);
  if (!reach) throw new ApiError('forbidden');
  const { company } = holder;
  if (!company) throw new ApiError('company_missing');

  const member = { ...holder, companyId: company.id, company };
  if (reach === 'company') return { ...member, scope: companyScope(company.id) };
  if (reach === 'self') return { ...member, scope: personScope(company.id, holder.id) };
  return { ...member, scope: await teamScope(context, company, holder.id, permission) };
}

/** Queries are always limited to the caller's company, so another company's record is simply missing. */
export function orNotFound<T>(record: T | undefined | null): T {
  if (record == null) throw new ApiError('not_found');
  return record;
}

export function requireInScope(actor: Actor, personId: string): void {
  if (!covers(actor.scope, personId)) throw new ApiError('forbidden');
}

/** The caller reaches this person only by supervising them, and must learn nothing about their health. */
export function seesAsSupervisor(actor: Actor, personId: string): boolean {
  return actor.scope.reach === 'team' && personId !== actor.id;
}

/** A person whom the caller's scope covers. */
export async function visiblePerson(context: Context, actor: Actor, personId: string): Promise<PersonRow> {
  const person =
    personId === actor.id ? actor : orNotFound(await findPerson(context.db, actor.companyId, personId));
  requireInScope(actor, person.id);
  return person;
}

/** The caller's scope, narrowed to one person when the request names one. */
export async function narrowScope(context: Context, actor: Actor, personId?: string): Promise<Scope> {
  if (!personId) return actor.scope;
  await visiblePerson(context, actor, personId);
  return { ...actor.scope, personIds: [personId] };
}

/** The date in the company's zone, which is never the server's. */
export function todayAt(context: Pick<Context, 'clock'>, company: { timezone: string }): string {
  return wallClock(company.timezone, context.clock.now()).date;
}
