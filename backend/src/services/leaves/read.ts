import {
  ApiError,
  kindForSupervisor,
  type Leave,
  type LeavePeriod,
  type LeaveQuery,
  type Page,
  sickDaysCountFrom,
  socialSecurityFrom,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findLeaves, type LeaveRow, pageOfLeaves } from '../../repositories/leaves.ts';
import { personScope } from '../../repositories/scope.ts';
import { narrowScope, orNotFound, seesAsSupervisor } from '../access.ts';
import { revisionOf } from '../revisions.ts';
import { describeUploads } from '../uploads.ts';

export function periodOfLeave(
  leave: Pick<LeavePeriod, 'kind' | 'from' | 'to'> & Partial<LeavePeriod>,
): LeavePeriod {
  const { kind, from, to, fromTime = null, toTime = null } = leave;
  return { kind, from, to, fromTime, toTime };
}

export const revisionOfLeave = (row: LeaveRow): string =>
  revisionOf({ ...periodOfLeave(row), note: row.note });

async function describeLeaves(context: Context, actor: Actor, rows: LeaveRow[]): Promise<Leave[]> {
  const [earliest] = rows.map(({ from }) => from).sort();
  if (!earliest) return [];
  const theirPeople = { ...actor.scope, personIds: rows.map(({ personId }) => personId) };
  const nearby = await findLeaves(context.db, theirPeople, {
    state: 'active',
    from: sickDaysCountFrom(earliest),
  });
  const files = await describeUploads(
    context,
    rows.flatMap((row) => row.attachments),
  );

  return rows.map((row) => {
    const { id, personId, personName } = row;
    const outline = { ...periodOfLeave(row), id, personId, personName, cancelled: row.cancelledAt !== null };
    if (seesAsSupervisor(actor, personId))
      return { ...outline, kind: kindForSupervisor(row.kind), note: '', files: [], socialSecurityFrom: null };
    return {
      ...outline,
      note: row.note,
      files: files.filter((file) => row.attachments.includes(file.id)),
      socialSecurityFrom: socialSecurityFrom(
        row,
        nearby.filter((other) => other.personId === personId),
      ),
      revision: revisionOfLeave(row),
    };
  });
}

export async function listLeaves(context: Context, actor: Actor, query: LeaveQuery): Promise<Page<Leave>> {
  // Filtering by a kind would tell a supervisor who has it.
  if (actor.scope.reach === 'team' && query.kind && !kindForSupervisor(query.kind))
    throw new ApiError('forbidden');
  const page = await pageOfLeaves(context.db, await narrowScope(context, actor, query.personId), query);
  return { ...page, items: await describeLeaves(context, actor, page.items) };
}

export async function readLeave(context: Context, actor: Actor, id: string): Promise<Leave> {
  const rows = await findLeaves(context.db, actor.scope, { ids: [id] });
  return orNotFound((await describeLeaves(context, actor, rows))[0]);
}

/** All of a person's leave, for their data download. */
export async function ownLeaves(context: Context, person: Actor): Promise<Leave[]> {
  return describeLeaves(
    context,
    person,
    await findLeaves(context.db, personScope(person.companyId, person.id), {}),
  );
}
