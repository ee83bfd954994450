import type { TimesheetDay } from '../timesheet/day.ts';
import { LEAVE_EFFECTS, type LeaveKind, spanOfTimeOff, type TimeOff } from '../timesheet/leave.ts';
import { intersectSpans, lengthOfSpans, subtractSpans } from '../timesheet/spans.ts';

/** Supervisors learn that someone is away, but why only if it is a vacation. */
export const kindForSupervisor = (kind: LeaveKind | null): LeaveKind | null =>
  kind === 'vacation' ? kind : null;

/** The parts of a day that depend on the kind of its leave. */
export interface LeaveFigures extends Pick<TimesheetDay, 'hours' | 'basis' | 'excused'> {
  leave: readonly (TimeOff & { kind: LeaveKind | null })[];
}

/**
 * Hours would give a leave's kind away: only a suspension's are missing, and social security's are not expected.
 * So for a supervisor, the time that a leave of a hidden kind covers is in none of the day's figures.
 */
export function figuresForSupervisor(day: TimesheetDay): LeaveFigures {
  const hours = { ...day.hours };
  const basis = { ...day.basis };
  const hidden = day.leave.filter(({ kind }) => !kindForSupervisor(kind));
  for (const leave of hidden) {
    const covered = [spanOfTimeOff(leave, day.plan)];
    const unpaid = LEAVE_EFFECTS[leave.kind] === 'bank' ? 'bankDebit' : 'missing';
    for (const [figure, spans] of [
      ['excused', 'excused'],
      [unpaid, 'missing'],
    ] as const) {
      const minutes = Math.min(hours[figure], lengthOfSpans(intersectSpans(basis[spans], covered)));
      hours[figure] -= minutes;
      hours.expected -= minutes;
      basis[spans] = subtractSpans(basis[spans], covered);
    }
  }
  return {
    hours,
    basis,
    excused: day.excused || (day.status === 'justified' && hidden.some(({ fromTime }) => fromTime === null)),
    leave: day.leave.map((leave) => ({ ...leave, kind: kindForSupervisor(leave.kind) })),
  };
}
