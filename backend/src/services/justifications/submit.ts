import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  canClockIn,
  type Justification,
  type JustificationEffect,
  minuteOf,
  type NewJustification,
  type Overlap,
  requestedChanges,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import {
  findJustifications,
  insertJustification,
  type StoredJustification,
} from '../../repositories/justifications.ts';
import { lockPerson } from '../../repositories/people.ts';
import { isInTeam } from '../../repositories/supervisors.ts';
import { orNotFound, todayAt, visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';
import { readOneTimesheet } from '../timesheet/read.ts';
import { claimUploads } from '../uploads.ts';
import { changeOf, decideJustification, requireChangeableDays } from './decide.ts';
import { compareDays, findOverlaps } from './effect.ts';
import { readJustification } from './read.ts';

type Draft = Pick<
  StoredJustification,
  'companyId' | 'personId' | 'date' | 'endDate' | 'reason' | 'text' | 'attachments' | 'changes'
>;

async function draftOf(context: Context, actor: Actor, fields: NewJustification): Promise<Draft> {
  const { date, reason, text, attachments } = fields;
  const person = await visiblePerson(context, actor, fields.personId ?? actor.id);
  if (!canClockIn(person)) throw new ApiError('cannot_clock_in');
  const { calendar, days } = await readOneTimesheet(
    context,
    actor.company,
    person,
    { from: date, to: date },
    ['id'],
  );
  return {
    companyId: actor.companyId,
    personId: person.id,
    date,
    endDate: fields.endDate ?? date,
    reason,
    text,
    attachments,
    changes: requestedChanges(fields, orNotFound(days[0]), calendar, minuteOf(context.clock.now())),
  };
}

/** What HR writes for someone may speak of health under any reason. */
async function isSharedWithSupervisor(
  context: Context,
  actor: Actor,
  { personId, reason }: Draft,
): Promise<boolean> {
  if (personId !== actor.id || reason === 'medical') return false;
  return isInTeam(context.db, personId, todayAt(context, actor.company));
}

export async function previewJustification(
  context: Context,
  actor: Actor,
  fields: NewJustification,
): Promise<JustificationEffect> {
  const draft = await draftOf(context, actor, fields);
  return {
    days: await compareDays(context, actor, draft, ({ db, clock }) =>
      insertJustification(db, { ...draft, state: 'approved', createdAt: clock.now() }),
    ),
    overlaps: await findOverlaps(context, actor, draft),
  };
}

export async function submitJustification(
  context: Context,
  actor: Actor,
  fields: NewJustification,
): Promise<Justification & { overlaps: Overlap[] }> {
  if (fields.approve && actor.scope.reach !== 'company') throw new ApiError('forbidden');
  const draft = await draftOf(context, actor, fields);
  const { personId, date } = draft;
  const overlaps = await findOverlaps(context, actor, draft);
  const sharedWithSupervisor = await isSharedWithSupervisor(context, actor, draft);

  const saved = await audited(context, actor, async (context, record) => {
    const { db, clock } = context;
    await requireChangeableDays(context, actor, [draft]);
    // Asking for the same thing twice must not give HR two requests to decide.
    await lockPerson(db, personId);
    const pending = await findJustifications(
      db,
      { ...actor.scope, personIds: [personId] },
      { state: 'pending', from: date, to: date },
    );
    const same = pending.find((row) => isDeepStrictEqual(row, { ...row, ...draft }));
    if (!same) await claimUploads(context, actor, draft.attachments, { id: personId });
    const { id } =
      same ??
      (await insertJustification(db, {
        ...draft,
        sharedWithSupervisor,
        authorId: actor.id,
        createdAt: clock.now(),
      }));

    if (fields.approve) return decideJustification(context, actor, id, { state: 'approved', comment: '' });
    const sent = await readJustification(context, actor, id);
    if (!same && personId !== actor.id) record(changeOf('justification.sent', sent));
    return sent;
  });
  return { ...saved, overlaps };
}
