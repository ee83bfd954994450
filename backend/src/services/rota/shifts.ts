import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  ApiError,
  type CycleShift,
  dayOfDate,
  formatDate,
  periodOfChanges,
  plainShift,
  type RotaCheck,
  type RotaShift,
  type ShiftChange,
} from '@batente/domain';
import { type Actor, type Context, withoutSaving } from '../../context.ts';
import { changedShiftsLetter } from '../../mail/letters/rota.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findRecipients } from '../../repositories/day-notices.ts';
import { lockPeople } from '../../repositories/people-bulk.ts';
import { findRotaPeople } from '../../repositories/rota.ts';
import { replaceShiftOverrides } from '../../repositories/shift-overrides.ts';
import { requireInScope, todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import { requireOpenDays } from '../closings/guard.ts';
import { type CalendarOf, calendarLoader } from '../timesheet/calendars.ts';
import { byPerson } from '../timesheet/groups.ts';
import { type ChangedDay, updateHolidayWaivers } from './holiday-waivers.ts';
import { loadPlans, shiftOfPlan } from './plans.ts';

/** With no `shift` at all, the date goes back to the person's schedule. */
type Change = Omit<ShiftChange, 'shift'> & { shift?: CycleShift | null };

const peopleIn = (changes: Change[]): string[] => [...new Set(changes.map(({ personId }) => personId))];

const shiftIn = (calendarOf: CalendarOf, { personId, date }: Change): RotaShift | null =>
  shiftOfPlan(calendarOf(personId)(dayOfDate(date)));

function isSameShift(asked: CycleShift | null, planned: RotaShift | null): boolean {
  return isDeepStrictEqual(
    asked && plainShift({ ...asked, breakMin: asked.breakMin ?? planned?.breakMin }),
    planned,
  );
}

async function requireChangeable(context: Context, actor: Actor, changes: Change[]): Promise<void> {
  const personIds = peopleIn(changes);
  const people = await lockPeople(context.db, actor.companyId, personIds);
  if (people.length < personIds.length) throw new ApiError('not_found');
  for (const id of personIds) requireInScope(actor, id);
  if (people.some(({ role }) => role === 'candidate')) throw new ApiError('not_hired');

  // A supervisor could otherwise plan away their own lateness or absence.
  const today = todayAt(context, actor.company);
  if (
    actor.scope.reach === 'team' &&
    changes.some(({ personId, date }) => personId === actor.id && date <= today)
  )
    throw new ApiError('own_past_shift');
  const dates = changes.map(({ personId, date }) => ({ personId, from: date, to: date }));
  await requireOpenDays(context.db, actor.companyId, dates);
}

/** Each person gets one mail. It names past days too, since a new plan for one changes what they are paid. */
async function tellOfChanges(context: Context, actor: Actor, days: ChangedDay[]): Promise<void> {
  const othersDays = days.filter(({ personId }) => personId !== actor.id);
  const daysOf = byPerson(othersDays.sort((a, b) => a.date.localeCompare(b.date)));
  const recipients = await findRecipients(context.db, peopleIn(othersDays));
  await queueLetters(
    context,
    [...recipients.values()].map((to) => changedShiftsLetter(to, daysOf(to.id), context.settings.PUBLIC_URL)),
  );
}

export function changeShifts(context: Context, actor: Actor, changes: Change[]): Promise<void> {
  return audited(context, actor, async (context, record) => {
    await requireChangeable(context, actor, changes);
    const personIds = peopleIn(changes);
    const period = periodOfChanges(changes);
    const load = calendarLoader(context.db, actor.company);
    const scheduled = await load(personIds);
    const before = await load(personIds, period);

    // A day that is given its schedule's own hours is not stored, so swapping back leaves no trace.
    const overrides = changes.flatMap(({ shift, ...day }) =>
      shift === undefined || isSameShift(shift, shiftIn(scheduled, day))
        ? []
        : { ...day, shift: shift && plainShift(shift) },
    );
    await replaceShiftOverrides(context.db, changes, overrides);

    const after = await load(personIds, period);
    const days = changes
      .map((change) => ({ ...change, before: shiftIn(before, change), after: shiftIn(after, change) }))
      .filter((day) => !isDeepStrictEqual(day.before, day.after));
    for (const day of days) {
      record({
        action: 'shift.changed',
        personId: day.personId,
        subject: formatDate(day.date),
        before: { shift: day.before },
        after: { shift: day.after },
      });
    }
    await updateHolidayWaivers(context.db, actor.companyId, days, after);
    await tellOfChanges(context, actor, days);
  });
}

export function checkShifts(context: Context, actor: Actor, changes: ShiftChange[]): Promise<RotaCheck> {
  const { company, scope } = actor;
  const personIds = peopleIn(changes);
  const { from, to } = periodOfChanges(changes);
  // A change can also shorten the next day's rest, or make a later day the seventh in a row.
  const period = { from, to: addDays(to, 6) };
  const today = todayAt(context, company);

  return withoutSaving(context, async (context) => {
    const before = await loadPlans(context.db, company, personIds, period);
    await changeShifts(context, actor, changes);
    const after = await loadPlans(context.db, company, personIds, period);
    const people = await findRotaPeople(context.db, { ...scope, personIds }, period, today);
    const warnings = people.flatMap(({ id, name }) => {
      const known = before(id).warnings;
      return after(id)
        .warnings.filter((warning) => !known.some((each) => isDeepStrictEqual(each, warning)))
        .map((warning) => ({ ...warning, personName: name }));
    });
    return { warnings, endedDays: new Set(changes.flatMap(({ date }) => (date < today ? date : []))).size };
  });
}
