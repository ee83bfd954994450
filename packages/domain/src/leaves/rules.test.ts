import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOfMinutes } from '../time/calendar.ts';
import { socialSecurityFrom, timesOffOverlap, usualLeaveDays } from './rules.ts';

const sick = (from, to) => ({ kind: 'sick', from, to, fromTime: null, toTime: null });

test('social security takes over on the 16th sick day, counting those of the last 60 days', () => {
  expect(socialSecurityFrom(sick('2026-12-01', '2026-12-15'), [])).toBeNull();
  expect(socialSecurityFrom(sick('2026-12-01', '2026-12-16'), [])).toBe('2026-12-16');
  const relapse = sick('2026-12-01', '2026-12-10');
  expect(socialSecurityFrom(relapse, [sick('2026-11-01', '2026-11-10')])).toBe('2026-12-06');
  expect(socialSecurityFrom(relapse, [sick('2026-09-01', '2026-09-10')])).toBeNull();
  expect(socialSecurityFrom({ ...sick('2026-12-01', '2026-12-30'), kind: 'vacation' }, [])).toBeNull();
});

test('paternity leave grows with the year of its first day', () => {
  const dates = ['2026-12-31', '2027-01-01', '2028-01-01'];
  expect(dates.map((date) => usualLeaveDays('paternity', date))).toEqual([5, 10, 15]);
});

test('hours of one day overlap exactly when they share an hour, past midnight too', () => {
  const hours = fc.record({ start: fc.nat(23), length: fc.integer({ min: 1, max: 23 }) });
  const timeOff = ({ start, length }) => ({
    ...sick('2026-12-07', '2026-12-07'),
    fromTime: timeOfMinutes(start * 60),
    toTime: timeOfMinutes(((start + length) % 24) * 60),
  });
  const each = ({ start, length }) => Array.from({ length }, (_, hour) => (start + hour) % 24);
  fc.assert(
    fc.property(hours, hours, (a, b) => {
      expect(timesOffOverlap(timeOff(a), timeOff(b))).toBe(each(a).some((hour) => each(b).includes(hour)));
    }),
  );
});
