import { ApiError, type ErrorCode } from '../catalogue.ts';
import { addDays, type Instant } from '../time/calendar.ts';
import { addedTimes, type DayChange } from '../timesheet/corrections.ts';
import type { AttendanceDay } from '../timesheet/day.ts';
import { type DayPunch, REPEAT_WINDOW_MIN } from '../timesheet/marks.ts';
import { momentOnWorkDate, type ShiftCalendar } from '../timesheet/work-dates.ts';
import { excusesWholeDays } from './approval.ts';
import type { NewJustification } from './contracts/justifications.ts';

const refusal = (code: ErrorCode, field: string): ApiError => new ApiError(code, { [field]: code });

/** What a justification asks of a day, with its times as moments. Refuses what does not fit the day's punches. */
export function requestedChanges(
  request: NewJustification,
  day: AttendanceDay<Required<DayPunch>>,
  calendar: ShiftCalendar,
  now: Instant,
): DayChange[] {
  const { date, disregardedPunchId, movedPunchId, fromTime = null, toTime = null } = request;
  const changes: DayChange[] = [];
  let remaining = day.marks.filter(({ kind }) => kind !== 'disregarded');

  function takeOut(punchId: string, field: string): { punchId: string; minute: Instant } {
    const mark = remaining.find(({ punch }) => punch?.id === punchId);
    if (!mark) throw refusal('punch_outside_day', field);
    remaining = remaining.filter((other) => other !== mark);
    return { punchId, minute: mark.minute };
  }

  if (disregardedPunchId)
    changes.push({ type: 'disregard', ...takeOut(disregardedPunchId, 'disregardedPunchId') });
  if (movedPunchId) {
    // Moves that built on each other could take a punch any distance from its time.
    if (remaining.some(({ punch, moved }) => moved && punch?.id === movedPunchId))
      throw refusal('punch_already_moved', 'movedPunchId');
    const target = addDays(date, request.moveTo === 'next' ? 1 : -1);
    changes.push({ type: 'move', ...takeOut(movedPunchId, 'movedPunchId'), date: target });
  }

  const counted = remaining.filter(({ kind }) => kind !== 'repeat').map(({ minute }) => minute);
  const added: Instant[] = [];
  function add(time: string, field: string): void {
    const minute = momentOnWorkDate(calendar, { day: day.day, counted }, time);
    if (minute === null) throw refusal('time_outside_day', field);
    if (minute > now) throw refusal('time_in_future', field);
    const taken = [...counted, ...remaining.map((mark) => mark.minute)];
    if (taken.some((other) => Math.abs(other - minute) <= REPEAT_WINDOW_MIN))
      throw refusal('time_already_marked', field);
    counted.push(minute);
    counted.sort((a, b) => a - b);
    added.push(minute);
  }
  if (request.addedTime) add(request.addedTime, 'addedTime');
  request.addedTimes?.forEach((time, index) => add(time, `addedTimes.${index}`));
  changes.push(...addedTimes(date, added, day.marks));

  const to = request.endDate ?? date;
  if (fromTime || excusesWholeDays(request.reason, changes.length > 0 && to === date))
    changes.push({ type: 'excuse', from: date, to, fromTime, toTime });
  return changes;
}

export function changesOfType<Type extends DayChange['type']>(
  changes: readonly DayChange[],
  type: Type,
): Extract<DayChange, { type: Type }>[] {
  return changes.filter((change): change is Extract<DayChange, { type: Type }> => change.type === type);
}

/** The work dates that a justification changes: its own, and the one that it moves a punch to. */
export function datesChangedBy(justification: {
  date: string;
  endDate: string;
  changes: readonly DayChange[];
}): {
  from: string;
  to: string;
} {
  const { date, endDate } = justification;
  const target = changesOfType(justification.changes, 'move')[0]?.date ?? date;
  return { from: target < date ? target : date, to: target > endDate ? target : endDate };
}
