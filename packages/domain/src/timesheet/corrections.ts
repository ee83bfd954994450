import type { JustificationReason } from '../days/approval.ts';
import type { Instant, Minutes } from '../time/calendar.ts';
import type { TimeOff } from './leave.ts';
import type { Span, Spans } from './spans.ts';

/** How far a punch may be from the time that was planned or remembered for it. */
export const SAME_TIME_WITHIN_MIN = 30;

/** The words of the approved justification that a correction is part of. */
export interface CorrectionCause {
  reason: JustificationReason;
  text: string;
}

/** HR's request to fill in a day's planned times, with what was known of the day then. */
export interface Fill {
  /** The hours that it is for. */
  window: Span;
  /** When it was saved. */
  now: Instant;
  timeOff: Spans;
  punchCount: number;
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
      fill?: Fill;
    }
  | { type: 'disregard'; punchId: string; minute: Instant }
  | { type: 'move'; punchId: string; minute: Instant; date: string }
  | ({ type: 'excuse' } & TimeOff);

export type AddedTime = Extract<DayChange, { type: 'add' }>;

export type Correction = DayChange & CorrectionCause;

/** Only a punch that is nearer to an added time than to any other time of the day can replace it. */
export function addedTimes(
  date: string,
  minutes: readonly Instant[],
  marks: readonly { minute: Instant }[],
  maxDistanceMin: Minutes = SAME_TIME_WITHIN_MIN,
): AddedTime[] {
  return minutes.map((minute) => {
    const others = [...marks.map((mark) => mark.minute), ...minutes.filter((other) => other !== minute)];
    const halfways = others.map((other) => Math.ceil(Math.abs(other - minute) / 2));
    return { type: 'add', minute, date, replacedWithinMin: Math.min(maxDistanceMin, ...halfways) };
  });
}
