import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromWallMinute, minuteOf, startOfDate, timezone, toWallMinute, wallClock } from '../index.ts';

const zone = fc.constantFrom(
  'America/Sao_Paulo',
  'America/Manaus',
  'America/Noronha',
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Europe/Lisbon',
);
// Half of the moments lie around São Paulo's last two changes of the clocks.
const moment = fc.oneof(
  fc.integer({ min: Date.parse('2009-01-01'), max: Date.parse('2030-01-01') }),
  fc
    .tuple(fc.constantFrom('2018-11-04T03:00Z', '2019-02-17T02:00Z'), fc.integer({ min: -2e7, max: 2e7 }))
    .map(([change, distance]) => Date.parse(change) + distance),
);

test('the cached offsets agree with Intl', () => {
  fc.assert(
    fc.property(zone, moment, (timeZone, at) => {
      const { date, timeWithSeconds } = wallClock(timeZone, at);
      expect(`${date} ${timeWithSeconds}`).toBe(new Date(at).toLocaleString('sv-SE', { timeZone }));
    }),
    { numRuns: 500 },
  );
});

test('a wall-clock reading leads back to the first moment that shows it', () => {
  fc.assert(
    fc.property(zone, moment.map(minuteOf), (name, minute) => {
      const found = fromWallMinute(name, toWallMinute(name, minute));
      expect(toWallMinute(name, found)).toBe(toWallMinute(name, minute));
      expect(found).toBeLessThanOrEqual(minute);
    }),
    { numRuns: 500 },
  );
});

test('a date whose midnight was skipped starts at one', () => {
  expect(wallClock('America/Sao_Paulo', startOfDate('America/Sao_Paulo', '2018-11-04'))).toMatchObject({
    date: '2018-11-04',
    time: '01:00',
  });
});

test('a zone is a known name, in any case', () => {
  expect(timezone.parse(' america/manaus ')).toBe('America/Manaus');
  expect(['Brasilia', '-03:00'].map((name) => timezone.safeParse(name).success)).toEqual([false, false]);
});
