import type { JustificationReason } from '../days/approval.ts';
import type { Instant, Minutes } from '../time/calendar.ts';
import type { TimeOff } from './leave.ts';

/** The words of the approved justification that a correction is part of. */
export interface CorrectionCause {
  reason: JustificationReason;
  text: string;
}

/** One change to a person's days. A justification may hold several. None changes a stored punch. */
export type DayChange =
  | {
      type: 'add';
      minute: Instant;
      /** Its work date. An imported time has none, and is placed like a punch. */
      date: string | null;
      /** A punch of its date that is nearer than this takes its place, as when an offline device syncs at last. */
      replacedWithinMin?: Minutes;
    }
  | { type: 'disregard'; punchId: string; minute: Instant }
  | { type: 'move'; punchId: string; minute: Instant; date: string }
  | ({ type: 'excuse' } & TimeOff);

export type Correction = DayChange & CorrectionCause;

/** Only a punch that is nearer to the added time than to any of the day's `otherTimes` can replace it. */
export function addedTime(
  date: string,
  minute: Instant,
  otherTimes: readonly Instant[],
  maxDistanceMin: Minutes,
): DayChange {
  const halfways = otherTimes.map((other) => Math.ceil(Math.abs(other - minute) / 2));
  return { type: 'add', minute, date, replacedWithinMin: Math.min(maxDistanceMin, ...halfways) };
}
