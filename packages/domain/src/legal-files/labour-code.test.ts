import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pairInTimeOrder } from '../days/pairing.ts';
import { minuteOf, minutesOfTime } from '../time/calendar.ts';
import { labourHours } from './labour-code.ts';

const MIDNIGHT = minuteOf('2026-12-07T00:00-03:00');
/** Hours from 24 on are of the next day. */
const minutesOf = (times: string) => times.match(/\S+/g)?.map((time) => MIDNIGHT + minutesOfTime(time)) ?? [];

function hoursOf(shiftTimes: string, breakMin: number, minutes: number[], now = Infinity) {
  const [start, end] = minutesOf(shiftTimes);
  const plan = { zone: 'America/Sao_Paulo', shift: start ? { start, end } : null, breakMin };
  const { ordinary, overtime, missingMin } = labourHours(
    { plan, ...pairInTimeOrder(minutes, breakMin) },
    now,
  );
  return [ordinary.dayMin, ordinary.nightMin, overtime.dayMin, overtime.nightMin, missingMin];
}

// The minutes are: ordinary by day and by night, overtime by day and by night, and missing.
test.each([
  ['a late entry is not offset by a late exit', '08:25 12:00 13:00 18:00', [455, 0, 60, 0, 25]],
  ['5 minutes on two punches are tolerated', '08:05 12:00 13:00 17:05', [480, 0, 0, 0, 0]],
  ['a break a little short is tolerated', '08:00 12:00 12:56 17:00', [480, 0, 0, 0, 0]],
  ['a break a little long is tolerated', '07:57 12:00 13:04 17:00', [480, 0, 0, 0, 0]],
  ['6 minutes on one punch count in full', '08:06 12:00 13:00 17:00', [474, 0, 0, 0, 6]],
  ['11 minutes in the day count in full', '08:04 12:00 13:03 17:04', [473, 0, 4, 0, 7]],
  ['a break is judged by its length, not its hour', '08:00 14:30 15:30 17:00', [480, 0, 0, 0, 0]],
  ['two breaks add up', '08:00 10:00 10:15 12:00 12:45 17:00', [480, 0, 0, 0, 0]],
  ['a short break is overtime, and does not offset lateness', '08:20 12:00 12:45 17:00', [460, 0, 15, 0, 20]],
  ['a long break is missing', '08:00 12:00 13:30 17:00', [450, 0, 0, 0, 30]],
  ['a break that was not punched is deducted', '08:03 17:00', [480, 0, 0, 0, 0]],
  ['half a day owes no break', '08:00 13:30', [330, 0, 0, 0, 150]],
  ['an entry with no exit counts nothing', '08:00 12:00 13:00', [240, 0, 0, 0, 240]],
  ['an absence misses the planned hours', '', [0, 0, 0, 0, 480]],
  ['overtime is split at 22:00', '08:00 12:00 13:00 23:00', [480, 0, 300, 69, 0]],
])('%s', (_name, punches, expected) => {
  expect(hoursOf('08:00 17:00', 60, minutesOf(punches))).toEqual(expected);
});

test('seven hours of night count as eight', () => {
  expect(hoursOf('22:00 29:00', 0, minutesOf('22:00 29:00'))).toEqual([0, 480, 0, 0, 0]);
  expect(hoursOf('22:00 30:00', 60, minutesOf('22:14 26:00 27:00 30:00'))).toEqual([60, 395, 0, 0, 14]);
});

test('all work on a day off is overtime', () => {
  expect(hoursOf('', 60, minutesOf('09:00 13:00'))).toEqual([0, 0, 240, 0, 0]);
});

test('hours that are still to come are not missing', () => {
  const [now] = minutesOf('12:30');
  expect(hoursOf('08:00 17:00', 60, minutesOf('08:00 12:00'), now)).toEqual([240, 0, 0, 0, 0]);
});

test('by day, the hours add up to the timeline’s within the tolerance, and to the plan exactly', () => {
  const [min, max] = minutesOf('05:00 22:00');
  fc.assert(
    fc.property(fc.array(fc.integer({ min, max })), fc.nat(120), (punches, breakMin) => {
      const minutes = punches.toSorted((a, b) => a - b);
      const [ordinary, , overtime, , missing] = hoursOf('08:00 17:00', breakMin, minutes);
      expect(
        Math.abs(ordinary + overtime - pairInTimeOrder(minutes, breakMin).workedMin),
      ).toBeLessThanOrEqual(10);
      expect(ordinary + missing).toBe(540 - breakMin);
    }),
    { numRuns: 2000 },
  );
});
