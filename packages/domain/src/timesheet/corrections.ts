import type { JustificationReason } from '../days/approval.ts';
import type { TimeOff } from './leave.ts';
import type { Instant } from './spans.ts';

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
    }
  | { type: 'disregard'; punchId: string; minute: Instant }
  | { type: 'move'; punchId: string; minute: Instant; date: string }
  | ({ type: 'excuse' } & TimeOff);

export type Correction = DayChange & CorrectionCause;
