export const JUSTIFICATION_REASONS = ['medical', 'personal', 'work_outside', 'other'] as const;
export type JustificationReason = (typeof JUSTIFICATION_REASONS)[number];

export const JUSTIFICATION_STATES = ['pending', 'approved', 'rejected'] as const;

/** An approved justification, as far as it changes days. */
export interface Approval {
  date: string;
  endDate: string;
  reason: JustificationReason;
  text: string;
  /** It came from an AFDT, whose words are its text. */
  imported: boolean;
  addedMinute: number | null;
  disregardedPunchId: string | null;
  disregardedMinute: number | null;
}

/**
 * Whether approval forgives lateness and missing hours. Mending one day's punches does not, or a forgotten exit
 * would pardon a late arrival. Illness and outside work always do.
 */
export function excusesTime(
  justification: Pick<Approval, 'date' | 'endDate' | 'reason' | 'addedMinute' | 'disregardedPunchId'>,
): boolean {
  const { date, endDate, reason, addedMinute, disregardedPunchId } = justification;
  const mendsPunches = addedMinute !== null || disregardedPunchId !== null;
  return !mendsPunches || endDate > date || reason === 'medical' || reason === 'work_outside';
}
