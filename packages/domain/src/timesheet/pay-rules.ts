/** How much of 22:00–05:00 must be worked for the rest of the shift to count as night too. */
export const NIGHT_EXTENSIONS = ['most', 'any', 'whole', 'never'] as const;
export type NightExtension = (typeof NIGHT_EXTENSIONS)[number];

/** Article 58's 5 minutes a punch and 10 a day, or 10 minutes on the day's balance. */
export const TOLERANCE_RULES = ['per_punch', 'net'] as const;
export type ToleranceRule = (typeof TOLERANCE_RULES)[number];

/** The figures that a collective agreement can change. */
export interface PayRules {
  overtimePercent: number;
  /** For work on a rest day or a holiday. */
  restDayPercent: number;
  /** A higher rate for a working day's overtime past `afterMin`. */
  overtimeTier: { afterMin: number; percent: number } | null;
  nightExtension: NightExtension;
  /** The shortest lawful break in a day of over 6 hours. */
  minBreakMin: number;
  tolerance: ToleranceRule;
  /** How long a credit stays in the hour bank. Null is no bank. */
  bankMonths: number | null;
}

export const LEGAL_PAY_RULES: PayRules = {
  overtimePercent: 50,
  restDayPercent: 100,
  overtimeTier: null,
  nightExtension: 'most',
  minBreakMin: 60,
  tolerance: 'per_punch',
  bankMonths: null,
};
