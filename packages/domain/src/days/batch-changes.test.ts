import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, daysOf, week } from '../../../../test/support/computed-days.ts';
import { batchChanges } from './batch-changes.ts';

const situation = fc.record({
  action: fc.constantFrom('fill', 'excuse'),
  hours: fc.constantFrom('08:00–17:00/60', '22:00–06:00/60', '08:00–12:00'),
  breakPreassigned: fc.boolean(),
  offsets: fc.array(fc.integer({ min: -60, max: 540 }), { maxLength: 5 }),
});

test('a whole-day correction never costs anyone hours, and a second one changes nothing', () => {
  fc.assert(
    fc.property(situation, ({ action, hours, breakPreassigned, offsets }) => {
      const punches = offsets.map((offset) => ({ minute: at(7, hours.slice(0, 5)) + offset }));
      const given = { schedule: week(hours, { breakPreassigned }), punches };
      const now = at(31, '12:00');
      const [before] = daysOf(given);
      const changes = batchChanges({ action }, before, now);
      const [after] = daysOf({
        ...given,
        corrections: changes.map((change) => ({ ...change, reason: 'other', text: '' })),
      });

      expect(after.workedMin).toBeGreaterThanOrEqual(before.workedMin);
      expect(after.hours.missing).toBeLessThanOrEqual(action === 'excuse' ? 0 : before.hours.missing);
      if (action === 'fill' && changes.length > 0) expect(after.incomplete).toBe(false);
      expect(batchChanges({ action }, after, now)).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
