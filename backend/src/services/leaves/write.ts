import {
  ApiError,
  datesAlteredByEdit,
  type Leave,
  type LeaveChanges,
  MAX_ATTACHMENTS,
  type NewLeave,
  type TimeOff,
  timesOffOverlap,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { findLeaves, insertLeaves, type LeaveRow, updateLeaves } from '../../repositories/leaves.ts';
import { countStaff } from '../../repositories/people-list.ts';
import { deleteUpload } from '../../repositories/uploads.ts';
import { orNotFound } from '../access.ts';
import { audited } from '../audit.ts';
import { requireOpenDays } from '../closings/guard.ts';
import { requireRevision } from '../revisions.ts';
import { claimUploads } from '../uploads.ts';
import { periodOfLeave, readLeave, revisionOfLeave } from './read.ts';

// Each change locks the company first, so that two at once cannot both find the same dates free.

/** Payroll would count a day that two leaves cover twice. The refusal has a field for each person who is away. */
async function requireNoOverlap(
  { db }: Context,
  actor: Actor,
  personIds: string[],
  wanted: TimeOff,
  exceptId?: string,
): Promise<void> {
  const { from, to } = wanted;
  const active = await findLeaves(db, { ...actor.scope, personIds }, { state: 'active', from, to });
  const overlapping = active.filter((leave) => leave.id !== exceptId && timesOffOverlap(leave, wanted));
  if (overlapping.length === 0) return;
  const paths = overlapping.slice(0, 20).map(({ personId }) => `personIds.${personIds.indexOf(personId)}`);
  const fields = exceptId ? ['from'] : ['from', ...paths];
  throw new ApiError('leave_overlaps', Object.fromEntries(fields.map((field) => [field, 'leave_overlaps'])));
}

async function lockLeave({ db }: Context, actor: Actor, id: string): Promise<LeaveRow> {
  await lockCompany(db, actor.companyId);
  return orNotFound((await findLeaves(db, actor.scope, { ids: [id] }))[0]);
}

export function addLeaves(
  context: Context,
  actor: Actor,
  { note, attachments, ...fields }: NewLeave,
): Promise<{ items: { id: string; personId: string }[] }> {
  const personIds = [...new Set(fields.personIds)];
  const period = periodOfLeave(fields);
  return audited(context, actor, async (context, record) => {
    const { db, clock } = context;
    await lockCompany(db, actor.companyId);
    if ((await countStaff(db, { ...actor.scope, personIds })) < personIds.length)
      throw new ApiError('not_found');
    await requireOpenDays(
      db,
      actor.companyId,
      personIds.map((personId) => ({ ...period, personId })),
    );
    await requireNoOverlap(context, actor, fields.personIds, period);
    await claimUploads(context, actor, attachments, { id: orNotFound(personIds[0]) });

    for (const personId of personIds) record({ action: 'leave.created', personId, after: period });
    const origin = { companyId: actor.companyId, authorId: actor.id, createdAt: clock.now() };
    return { items: await insertLeaves(db, personIds, { ...period, ...origin, note, attachments }) };
  });
}

export function changeLeave(
  context: Context,
  actor: Actor,
  id: string,
  changes: LeaveChanges,
): Promise<Leave> {
  const period = periodOfLeave(changes);
  return audited(context, actor, async (context, record) => {
    const before = await lockLeave(context, actor, id);
    const { personId } = before;
    if (before.cancelledAt) throw new ApiError('leave_cancelled');
    requireRevision(revisionOfLeave(before), changes.revision);
    const altered = datesAlteredByEdit(before, period).map((dates) => ({ ...dates, personId }));
    await requireOpenDays(context.db, actor.companyId, altered);
    await requireNoOverlap(context, actor, [personId], period, id);

    const attachments = [...new Set([...before.attachments, ...changes.attachments])];
    if (attachments.length > MAX_ATTACHMENTS) throw new ApiError('too_many_attachments');
    await claimUploads(context, actor, attachments.slice(before.attachments.length), { id: personId });
    await updateLeaves(context.db, [id], { ...period, note: changes.note, attachments });
    record({
      action: 'leave.changed',
      personId,
      subject: period.from,
      before: { ...periodOfLeave(before), note: before.note, attachments: before.attachments.length },
      after: { ...period, note: changes.note, attachments: attachments.length },
    });
    return readLeave(context, actor, id);
  });
}

/** The employee can open their leave's files, so a colleague's doctor's note must not stay among them. */
export function removeLeaveAttachment(
  context: Context,
  actor: Actor,
  { id, uploadId }: { id: string; uploadId: string },
): Promise<void> {
  return audited(context, actor, async (context, record) => {
    const leave = await lockLeave(context, actor, id);
    if (!leave.attachments.includes(uploadId)) throw new ApiError('not_found');
    const attachments = leave.attachments.filter((each) => each !== uploadId);
    await updateLeaves(context.db, [id], { attachments });
    await deleteUpload(context.db, uploadId);
    record({
      action: 'leave.changed',
      personId: leave.personId,
      subject: leave.from,
      before: { attachments: leave.attachments.length },
      after: { attachments: attachments.length },
    });
  });
}

export function cancelLeaves(context: Context, actor: Actor, ids: string[]): Promise<void> {
  return audited(context, actor, async ({ db, clock }, record) => {
    await lockCompany(db, actor.companyId);
    const found = await findLeaves(db, actor.scope, { ids });
    if (found.length < new Set(ids).size) throw new ApiError('not_found');
    const active = found.filter((leave) => !leave.cancelledAt);
    await requireOpenDays(db, actor.companyId, active);
    await updateLeaves(
      db,
      active.map(({ id }) => id),
      { cancelledAt: clock.now() },
    );
    for (const leave of active)
      record({ action: 'leave.cancelled', personId: leave.personId, before: periodOfLeave(leave) });
  });
}
