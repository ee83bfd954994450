import { isDeepStrictEqual } from 'node:util';
import { type Dated, type ScheduleCycle, termsOn, versionOn } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { newHoursLetter } from '../../mail/letters/rota.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findRecipients } from '../../repositories/day-notices.ts';
import { findIdsOnSchedule } from '../../repositories/employment.ts';
import { todayAt } from '../access.ts';
import type { PersonEdit } from '../people/save.ts';

/** People hear only of what changes for them from today on. */
function firstComingDate(context: Context, actor: Actor, effectiveOn?: string | null): string {
  const today = todayAt(context, actor.company);
  return effectiveOn && effectiveOn > today ? effectiveOn : today;
}

async function announce(context: Context, actor: Actor, personIds: string[], date: string): Promise<void> {
  const recipients = await findRecipients(
    context.db,
    personIds.filter((id) => id !== actor.id),
  );
  await queueLetters(
    context,
    [...recipients.values()].map((to) => newHoursLetter(to, date, context.settings.PUBLIC_URL)),
  );
}

/** Mails those who were moved from one schedule to another, or to another day of its cycle. */
export function announceNewSchedules(
  context: Context,
  actor: Actor,
  edits: PersonEdit[],
  effectiveOn?: string | null,
): Promise<void> {
  const date = firstComingDate(context, actor, effectiveOn);
  const moved = edits.filter(({ before, after }) => {
    if (!before?.history.length) return false;
    const [was, is] = [termsOn(before.history, date), termsOn(after.history, date)];
    return was.scheduleId && (was.scheduleId !== is.scheduleId || was.cycleStartsOn !== is.cycleStartsOn);
  });
  return announce(
    context,
    actor,
    moved.map(({ after }) => after.id),
    date,
  );
}

/** Mails everyone on a schedule whose shifts changed. */
export async function announceNewShifts(
  context: Context,
  actor: Actor,
  { id, effectiveOn }: { id: string; effectiveOn: string },
  before: Dated<ScheduleCycle>[],
  after: Dated<ScheduleCycle>[],
): Promise<void> {
  const date = firstComingDate(context, actor, effectiveOn);
  if (isDeepStrictEqual(versionOn(before, date).cycle, versionOn(after, date).cycle)) return;
  await announce(context, actor, await findIdsOnSchedule(context.db, actor.companyId, id, date), date);
}
