import type { ScheduleTerm, WorkingHours } from './contract.ts';

/** The hours that hold on a date, from a list in date order. */
export function hoursOn(terms: ScheduleTerm[], date: string): WorkingHours | null {
  return terms.findLast((term) => term.effectiveOn <= date)?.hours ?? null;
}
