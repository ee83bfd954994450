export const JUSTIFICATION_REASONS = ['medical', 'personal', 'work_outside', 'other'] as const;
export type JustificationReason = (typeof JUSTIFICATION_REASONS)[number];

export const JUSTIFICATION_STATES = ['pending', 'approved', 'rejected', 'withdrawn', 'annulled'] as const;

/**
 * Whether a justification that names no hours forgives its days whole. Mending one day's punches does not, or a
 * forgotten exit would pardon a late arrival. Illness and outside work always do.
 */
export function excusesWholeDays(reason: JustificationReason, mendsOneDay: boolean): boolean {
  return !mendsOneDay || reason === 'medical' || reason === 'work_outside';
}
