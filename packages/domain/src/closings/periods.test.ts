import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar.ts';
import { MAX_CUT_OFF_DAY, payrollPeriodOf } from './periods.ts';

test.each([
  ['2026-12-20', 20, '2026-11-21', '2026-12-20'],
  ['2026-12-21', 20, '2026-12-21', '2027-01-20'],
  ['2028-02-29', null, '2028-02-01', '2028-02-29'],
  ['2027-03-01', 28, '2027-03-01', '2027-03-28'],
])('%s with the cut-off %s is in %s to %s', (date, cutOffDay, from, to) => {
  expect(payrollPeriodOf(date, cutOffDay)).toEqual({ from, to });
});

test('periods follow each other with no gap or overlap', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.option(fc.integer({ min: 1, max: MAX_CUT_OFF_DAY })), (days, cutOffDay) => {
      const date = addDays('2026-01-01', days);
      const { from, to } = payrollPeriodOf(date, cutOffDay);
      expect(from <= date && date <= to).toBe(true);
      expect(payrollPeriodOf(addDays(to, 1), cutOffDay).from).toBe(addDays(to, 1));
    }),
  );
});
