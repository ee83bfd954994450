import type { Instant } from '../time/calendar.ts';
import type { AttendanceDay } from '../timesheet/day.ts';
import { spanOfTimeOff } from '../timesheet/leave.ts';
import { endedIncomplete, unexcusedLateMin } from '../timesheet/totals.ts';
import type { AttendanceFigure, TodayState } from './contracts/dashboard.ts';

type DayOutcome = Pick<
  AttendanceDay,
  'status' | 'lateMin' | 'workedMin' | 'incomplete' | 'ended' | 'excused'
>;

/** How far a pause may run past the planned break before the person is taken to have gone home. */
const OVERSTAYED_BREAK_MIN = 60;

/** Nobody starts a break this close to the end of their shift. */
const LAST_STRETCH_MIN = 60;

const isAbsence = (day: DayOutcome): boolean => day.status === 'absent';

export const cameToWork = (day: AttendanceDay): boolean => day.counted.length > 0 || day.workedMin > 0;

/** The moment itself or, if it falls in time off, the end of that. */
function afterTimeOff({ timeOff }: AttendanceDay, moment: Instant): Instant {
  return timeOff.find(({ start, end }) => start <= moment && moment < end)?.end ?? moment;
}

/** They are out, but have a break still to come back from. */
function isOnBreak({ counted, timeOff, plan: { shift } }: AttendanceDay, now: Instant): boolean {
  const exit = counted.at(-1);
  if (!shift || exit === undefined || now >= shift.end) return false;
  const outSince = Math.max(exit, ...timeOff.flatMap(({ start, end }) => (start <= now ? end : [])));
  if (outSince >= shift.end - LAST_STRETCH_MIN) return false;
  return now < Math.min(shift.end, outSince + shift.breakMin + OVERSTAYED_BREAK_MIN);
}

function isOnLeave({ leave, plan }: AttendanceDay, now: Instant): boolean {
  return leave.map((each) => spanOfTimeOff(each, plan)).some(({ start, end }) => start <= now && now < end);
}

/** Where a person stands on their current day. Null for someone who is neither expected nor in. */
export function todayStateOf(day: AttendanceDay, now: Instant): TodayState | null {
  const { shift, regime, toleranceMin } = day.plan;
  if (day.incomplete) return 'atWork';
  if (isOnLeave(day, now)) return 'onLeave';
  if (cameToWork(day)) return isOnBreak(day, now) ? 'onBreak' : 'left';
  if (!shift || day.status === 'off') return null;
  const dueAt = afterTimeOff(day, shift.start);
  if (dueAt >= shift.end || afterTimeOff(day, now) > now) return 'onLeave';
  if (regime === 'flexible' || now <= dueAt + toleranceMin) return 'notYetDue';
  return now < shift.end ? 'notYetIn' : 'missed';
}

const isIn =
  (...states: TodayState[]) =>
  (day: AttendanceDay, now: Instant): boolean =>
    states.some((state) => state === todayStateOf(day, now));

/** Which days each of the dashboard's figures counts and lists. */
export const COUNTS_AS: Record<AttendanceFigure, (day: AttendanceDay, now: Instant) => boolean> = {
  atWork: isIn('atWork'),
  onBreak: isIn('onBreak'),
  left: isIn('left'),
  notYetIn: isIn('notYetIn'),
  notYetDue: isIn('notYetDue'),
  missed: isIn('missed'),
  onLeave: isIn('onLeave'),
  present: isIn('atWork', 'onBreak'),
  late: (day) => unexcusedLateMin(day) > 0,
  absent: isAbsence,
  incomplete: endedIncomplete,
};

/** Of a person's days up to today, the one that they are on: last night's while its shift runs or they work on. */
export function currentDay<Day extends AttendanceDay>(days: Day[], now: Instant): Day | undefined {
  const today = days.at(-1);
  if (today && cameToWork(today)) return today;
  return (
    days.find(
      ({ plan, incomplete, ended }) => (incomplete && !ended) || (plan.shift && now < plan.shift.end),
    ) ?? today
  );
}

export function periodTotals(
  days: DayOutcome[],
): Record<'workedMin' | 'lateMin' | 'absences' | 'incomplete', number> {
  return {
    workedMin: days.reduce((total, day) => total + day.workedMin, 0),
    lateMin: days.reduce((total, day) => total + unexcusedLateMin(day), 0),
    absences: days.filter(isAbsence).length,
    incomplete: days.filter(endedIncomplete).length,
  };
}

export type DayNotice = 'late' | 'absent' | 'incomplete';

/** How long after a day's end its missing punches may still be on an offline phone. */
export const NOTICE_GRACE_MIN = 10 * 60;

/** What a person should have been told about a day by the minute `now`. */
export function noticesDue(day: AttendanceDay, now: Instant): DayNotice[] {
  if (day.status === 'justified' || day.importedTotals || day.plan.kind === 'exempt') return [];
  const settled = now >= day.plan.endsAt + NOTICE_GRACE_MIN;
  const candidates: DayNotice[] = settled ? ['late', 'absent', 'incomplete'] : ['late'];
  return candidates.filter((notice) => COUNTS_AS[notice](day, now));
}
