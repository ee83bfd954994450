import { type Approval, excusesTime, type JustificationReason } from '../days/approval.ts';
import type { TimeOff } from './leave.ts';
import type { Instant } from './spans.ts';

/** The words of the approved justification that a correction is part of. */
export interface CorrectionCause {
  reason: JustificationReason;
  text: string;
}

/** One change to a person's days. A justification may hold several. No correction changes a stored punch. */
export type Correction = CorrectionCause &
  (
    | {
        type: 'add';
        minute: Instant;
        /** Its work date. An imported time has none, and is placed like a punch. */
        date: string | null;
      }
    | { type: 'disregard'; punchId: string; minute: Instant }
    | { type: 'move'; punchId: string; minute: Instant; date: string }
    | ({ type: 'excuse' } & TimeOff)
  );

export function correctionsOf(approval: Approval): Correction[] {
  const { date, endDate, reason, text, imported, addedMinute, disregardedPunchId, disregardedMinute } =
    approval;
  const corrections: Correction[] = [];
  if (addedMinute !== null)
    corrections.push({ type: 'add', minute: addedMinute, date: imported ? null : date, reason, text });
  if (disregardedPunchId !== null && disregardedMinute !== null)
    corrections.push({
      type: 'disregard',
      punchId: disregardedPunchId,
      minute: disregardedMinute,
      reason,
      text,
    });
  if (excusesTime(approval))
    corrections.push({ type: 'excuse', from: date, to: endDate, fromTime: null, toTime: null, reason, text });
  return corrections;
}
