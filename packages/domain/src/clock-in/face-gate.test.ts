import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterAttempt, isBlocked, OPEN_GATE } from './face-gate.ts';

const START = Date.parse('2026-12-07T11:00:00Z');
const HOUR = 3_600_000;
const attempt = (matched: boolean, afterMs = 0) => ({ matched, at: new Date(START + afterMs).toISOString() });

test('face punches are blocked exactly when three mismatches came in a row', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 12 }), (outcomes) => {
      const gate = outcomes.map((matched, index) => attempt(matched, index)).reduce(afterAttempt, OPEN_GATE);
      expect(isBlocked(gate, START + HOUR)).toBe(outcomes.join().includes('false,false,false'));
    }),
  );
});

test('a block lapses after 12 hours, and the count starts afresh', () => {
  const gate = [false, false, false].map((matched) => attempt(matched)).reduce(afterAttempt, OPEN_GATE);
  expect([isBlocked(gate, START + 12 * HOUR - 1), isBlocked(gate, START + 12 * HOUR)]).toEqual([true, false]);
  expect(afterAttempt(gate, attempt(false, 13 * HOUR))).toEqual({ mismatches: 1, blockedUntil: null });
});
