import type { ComputedDay } from './compute-days.ts';
import type { AttendanceCounts, AttendanceFigure } from './contracts/dashboard.ts';

type DayOutcome = Pick<ComputedDay, 'status' | 'lateMin' | 'workedMin' | 'incomplete' | 'ended' | 'excused'>;

/** The late minutes that no approval forgives. */
export const unexcusedLateMin = (day: DayOutcome): number => (day.excused ? 0 : day.lateMin);

export const endedIncomplete = (day: DayOutcome): boolean => day.incomplete && day.ended;

const isAbsence = (day: DayOutcome): boolean => day.status === 'absent';

/** Which days each of the dashboard's figures counts and lists. */
export const COUNTS_AS: Record<AttendanceFigure, (day: ComputedDay) => boolean> = {
  present: (day) => day.counted.length > 0 || day.workedMin > 0,
  late: (day) => unexcusedLateMin(day) > 0,
  notYetIn: (day) => day.status === null,
  absent: isAbsence,
  incomplete: endedIncomplete,
};

export function noAttendance(date: string): AttendanceCounts {
  return { date, present: 0, late: 0, notYetIn: 0, absent: 0, incomplete: 0 };
}

export function addToCounts(counts: AttendanceCounts, day: ComputedDay): void {
  if (COUNTS_AS.present(day)) counts.present++;
  if (COUNTS_AS.late(day)) counts.late++;
  if (COUNTS_AS.notYetIn(day)) counts.notYetIn++;
  if (COUNTS_AS.absent(day)) counts.absent++;
  if (COUNTS_AS.incomplete(day)) counts.incomplete++;
}

/** Of a person's days up to today, the one that they are on: last night's while its shift still runs. */
export function currentDay(days: ComputedDay[], now: number): ComputedDay | undefined {
  return days.find(({ plan }) => plan.shift && now < plan.shift.end) ?? days.at(-1);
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
export function noticesDue(day: ComputedDay, now: number): DayNotice[] {
  if (day.status === 'justified' || day.importedTotals) return [];
  const settled = now >= day.plan.endsAt + NOTICE_GRACE_MIN;
  const candidates: DayNotice[] = settled ? ['late', 'absent', 'incomplete'] : ['late'];
  return candidates.filter((notice) => COUNTS_AS[notice](day));
}
