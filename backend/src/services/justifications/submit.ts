import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  canClockIn,
  type Justification,
  MINUTE_MS,
  minuteOf,
  momentOnWorkDate,
  type NewJustification,
  REPEAT_WINDOW_MIN,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { findJustifications, insertJustification } from '../../repositories/justifications.ts';
import { lockPerson } from '../../repositories/people.ts';
import { orNotFound, visiblePerson } from '../access.ts';
import { readOneTimesheet } from '../timesheet/read.ts';
import { claimUploads } from '../uploads.ts';
import { readJustification } from './read.ts';

/** Checks the asked changes against the day's punches, and returns the moment of the time to add. */
async function checkCorrections(
  context: Context,
  actor: Actor,
  person: { id: string },
  { date, addedTime, disregardedPunchId }: NewJustification,
): Promise<Date | null> {
  const { calendar, days } = await readOneTimesheet(
    context,
    actor.company,
    person,
    { from: date, to: date },
    ['id'],
  );
  const day = orNotFound(days[0]);
  const standing = day.marks.filter((mark) => mark.kind !== 'disregarded');
  const wrong = standing.find(({ punch }) => punch && punch.id === disregardedPunchId);
  if (disregardedPunchId && !wrong) throw new ApiError('punch_outside_day');
  if (!addedTime) return null;

  const minute = momentOnWorkDate(calendar, day, addedTime);
  if (minute === null) throw new ApiError('time_outside_day');
  if (minute > minuteOf(context.clock.now())) throw new ApiError('time_in_future');
  if (standing.some((mark) => mark !== wrong && Math.abs(mark.minute - minute) <= REPEAT_WINDOW_MIN))
    throw new ApiError('time_already_marked');
  return new Date(minute * MINUTE_MS);
}

export async function submitJustification(
  context: Context,
  actor: Actor,
  fields: NewJustification,
): Promise<Justification> {
  const { companyId } = actor;
  const person = await visiblePerson(context, actor, fields.personId ?? actor.id);
  if (!canClockIn(person)) throw new ApiError('cannot_clock_in');
  const { date, reason, text, attachments } = fields;
  const content = {
    ...{ date, reason, text, attachments },
    endDate: fields.endDate ?? date,
    addedAt: await checkCorrections(context, actor, person, fields),
    disregardedPunchId: fields.disregardedPunchId ?? null,
  };

  const { id } = await inTransaction(context, async (context) => {
    // A form that is sent again because its answer was lost must not ask HR twice.
    await lockPerson(context.db, person.id);
    const pending = await findJustifications(context.db, {
      companyId,
      personIds: [person.id],
      state: 'pending',
      from: date,
      to: date,
    });
    const same = pending.find((row) => isDeepStrictEqual(row, { ...row, ...content }));
    if (same) return same;

    await claimUploads(context, actor, attachments, person);
    const origin = { companyId, personId: person.id, authorId: actor.id, createdAt: context.clock.now() };
    return insertJustification(context.db, { ...content, ...origin });
  });
  return readJustification(context, actor, id);
}
