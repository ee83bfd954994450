import type { AttendanceDay } from '../timesheet/day.ts';
import type { Instant } from '../timesheet/spans.ts';
import { endedIncomplete, unexcusedLateMin } from '../timesheet/totals.ts';
import type { AttendanceFigure } from './contracts/dashboard.ts';

type DayOutcome = Pick<
  AttendanceDay,
  'status' | 'lateMin' | 'workedMin' | 'incomplete' | 'ended' | 'excused'
>;

/** How far a pause may run past the planned break before the person is taken to have gone home. */
const OVERSTAYED_BREAK_MIN = 60;

const isAbsence = (day: DayOutcome): boolean => day.status === 'absent';

export const cameToWork = (day: AttendanceDay): boolean => day.counted.length > 0 || day.workedMin > 0;

function hasLeft(day: AttendanceDay, now: Instant): boolean {
  const { shift } = day.plan;
  const exit = day.counted.at(-1);
  if (!cameToWork(day) || day.incomplete) return false;
  return (
    !shift || exit === undefined || now >= Math.min(shift.end, exit + shift.breakMin + OVERSTAYED_BREAK_MIN)
  );
}

/** How far the shift of someone who has not come has got. */
function awaitedShift(
  { status, plan: { shift } }: AttendanceDay,
  now: Instant,
): 'ahead' | 'running' | 'over' | null {
  if (!shift || (status !== null && status !== 'absent')) return null;
  if (now < shift.start) return 'ahead';
  return now < shift.end ? 'running' : 'over';
}

/** Which days each of the dashboard's figures counts and lists. */
export const COUNTS_AS: Record<AttendanceFigure, (day: AttendanceDay, now: Instant) => boolean> = {
  present: (day, now) => cameToWork(day) && !hasLeft(day, now),
  late: (day) => unexcusedLateMin(day) > 0,
  notYetIn: (day, now) => awaitedShift(day, now) === 'running',
  notYetDue: (day, now) => awaitedShift(day, now) === 'ahead',
  left: hasLeft,
  missed: (day, now) => awaitedShift(day, now) === 'over',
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
  if (day.status === 'justified' || day.importedTotals) return [];
  const settled = now >= day.plan.endsAt + NOTICE_GRACE_MIN;
  const candidates: DayNotice[] = settled ? ['late', 'absent', 'incomplete'] : ['late'];
  return candidates.filter((notice) => COUNTS_AS[notice](day, now));
}
