import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar.ts';
import { gapBefore, MAX_CUT_OFF_DAY, payrollPeriodOf, periodAround } from './periods.ts';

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

test('after a change of cut-off, no date is offered twice or passed over in silence', () => {
  const november = { from: '2026-11-01', to: '2026-11-30' };
  expect(periodAround('2026-11-25', 20, [november])).toEqual(november);
  expect(periodAround('2026-12-20', 20, [november])).toEqual({ from: '2026-12-01', to: '2026-12-20' });
  expect(periodAround('2026-10-25', 20, [november])).toEqual({ from: '2026-10-21', to: '2026-10-31' });

  const december = { from: '2026-12-01', to: '2026-12-31' };
  expect([gapBefore(december, []), gapBefore(december, [november])]).toEqual([null, null]);
  expect(gapBefore(december, [{ from: '2026-10-21', to: '2026-11-20' }])).toEqual({
    from: '2026-11-21',
    to: '2026-11-30',
  });
});
