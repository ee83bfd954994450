import { DAY_MS, MAX_PUNCHES_PER_DAY } from '@batente/domain';
import type { PunchOwner } from '../../repositories/ledger-facts.ts';
import type { Intake } from '../../repositories/ledger.ts';

interface IntakeCounter {
  /** Counts new punches and returns how many came before them, or null if they would pass the limit. */
  admit(owner: PunchOwner, count: number, now: number): number | null;
  changes(): Intake[];
}

/** Limits the new punches of each person in the 24 hours from their first, so that nobody can flood the ledger. */
export function createIntakeCounter(): IntakeCounter {
  const changed = new Map<string, Intake>();
  return {
    admit({ id: personId, intake }, added, now) {
      const last = changed.get(personId) ?? intake;
      const { since, count } = last && Math.abs(now - last.since) < DAY_MS ? last : { since: now, count: 0 };
      if (count + added > MAX_PUNCHES_PER_DAY) return null;
      if (added > 0) changed.set(personId, { personId, since, count: count + added });
      return count;
    },
    changes: () => [...changed.values()],
  };
}
