import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, daysOf, leave, punchesOn, week } from '../../../../test/support/computed-days.ts';
import { timeOfMinutes } from '../time/calendar.ts';
import { lengthOfSpans } from '../timesheet/spans.ts';
import { batchChanges } from './batch-changes.ts';

const approved = (changes) => changes.map((change) => ({ ...change, reason: 'other', text: '' }));

/** The corrections after one more fill of the 7th. */
function withFill(given, now: number, hours?: string) {
  const [fromTime, toTime] = hours?.split('–') ?? [];
  const changes = batchChanges({ action: 'fill', fromTime, toTime }, daysOf({ ...given, now })[0], now);
  return [...(given.corrections ?? []), ...approved(changes)];
}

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
      const [after] = daysOf({ ...given, corrections: approved(changes) });

      expect(after.workedMin).toBeGreaterThanOrEqual(before.workedMin);
      expect(after.hours.missing).toBeLessThanOrEqual(action === 'excuse' ? 0 : before.hours.missing);
      if (action === 'fill' && changes.length > 0) expect(after.incomplete).toBe(false);
      expect(batchChanges({ action }, after, now)).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['08:00 13:30 14:30', undefined, '08:00 13:30 14:30 17:00'],
  ['10:30 11:30 17:00', undefined, '08:00 10:30 11:30 17:00'],
  ['13:30 14:30 17:00', '07:00–13:15', '08:00 13:30 14:30 17:00'],
  ['08:00 13:30 14:30 17:00', '11:00–13:15', '08:00 13:30 14:30 17:00'],
  ['08:00 10:00 10:15 17:00', '11:00–13:15', '08:00 10:00 10:15 12:00 13:00 17:00'],
  ['08:00 15:00 15:15', undefined, '08:00 15:00 15:15 17:00'],
  ['08:00 11:20', undefined, '08:00 11:20 12:20 17:00'],
  ['08:00 13:30', '13:45–18:00', '08:00 13:30 14:30 17:00'],
  ['14:10 17:00', undefined, '08:00 13:10 14:10 17:00'],
  ['09:30 17:00', undefined, '09:30 17:00'],
  ['08:20', '07:00–09:00', '08:20'],
  ['08:40 12:00 13:00', '07:00–09:00', '08:40 12:00 13:00'],
])('a fill keeps to the person’s own times: %s, filled for %s, counts %s', (times, hours, counted) => {
  const punches = punchesOn(7, times);
  const [day] = daysOf({ punches, corrections: withFill({ punches }, at(8, '09:00'), hours) });
  expect(day.counted).toEqual(punchesOn(7, counted).map(({ minute }) => minute));
});

test.each([
  ['', '08:00–10:00', '10:00 17:00'],
  ['08:00 12:00 13:00', '15:00–17:00', '08:00 12:00 13:00 15:00'],
  ['08:00', '10:00–17:00', '08:00 10:00'],
  ['08:00', '13:00–17:00', '08:00 12:00'],
  ['12:00 13:00 17:00', '09:00–11:00', '08:00 09:00 11:00 12:00 13:00 17:00'],
])('hours of leave are not filled in as work: "%s", away %s, counts %s', (times, hours, counted) => {
  const given = { punches: punchesOn(7, times), leaves: [leave('unpaid', 7, 7, hours)] };
  const [day] = daysOf({ ...given, corrections: withFill(given, at(8, '09:00')) });
  expect(day.counted).toEqual(punchesOn(7, counted).map(({ minute }) => minute));
});

test.each([
  ['13:00 17:00 18:00 22:00', 480],
  ['05:00 09:00 10:00 13:30', 450],
  ['13:00 17:00', 480],
])('a flexible day at other hours gets no second shift: %s, filled, is %i minutes', (times, workedMin) => {
  const given = { punches: punchesOn(7, times), schedule: week(undefined, { regime: 'flexible' }) };
  expect(daysOf({ ...given, corrections: withFill(given, at(8, '09:00')) })).toMatchObject([{ workedMin }]);
});

test.each([
  ['09:00 14:00 19:00', '05:30–09:00', true, '09:00 13:00 14:00 19:00'],
  ['06:00 11:30 17:30', '14:30–16:30', false, '06:00 11:30 16:30 17:30'],
])(
  'a flexible day with leave gets the time that it lacks: %s, away %s',
  (times, hours, breakPreassigned, counted) => {
    const schedule = week(undefined, { regime: 'flexible', breakPreassigned });
    const given = { schedule, punches: punchesOn(7, times), leaves: [leave('medical_visit', 7, 7, hours)] };
    const [day] = daysOf({ ...given, corrections: withFill(given, at(8, '09:00')) });
    expect(day.counted).toEqual(punchesOn(7, counted).map(({ minute }) => minute));
  },
);

test('with hours of leave too, a fill never moves a flexible day further from its length', () => {
  const halfHours = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((count) => count * 30);
  const day = fc.record({
    breakPreassigned: fc.boolean(),
    minutes: fc
      .uniqueArray(halfHours(5, 22), { minLength: 2, maxLength: 4 })
      .filter(({ length }) => length !== 3),
    away: halfHours(5, 18),
    awayMin: halfHours(1, 5),
  });
  const offBy = ([{ basis }]) => lengthOfSpans(basis.missing) + lengthOfSpans(basis.overtime);
  fc.assert(
    fc.property(day, ({ breakPreassigned, minutes, away, awayMin }) => {
      const given = {
        schedule: week(undefined, { regime: 'flexible', breakPreassigned }),
        punches: minutes.map((minute) => ({ minute: at(7, '00:00') + minute })),
        leaves: [leave('medical_visit', 7, 7, `${timeOfMinutes(away)}–${timeOfMinutes(away + awayMin)}`)],
      };
      const before = daysOf(given);
      fc.pre(!before[0].alerts.includes('punch_during_leave'));
      const filled = daysOf({ ...given, corrections: withFill(given, at(8, '09:00')) });
      expect(offBy(filled)).toBeLessThanOrEqual(offBy(before));
      if (offBy(before) === 0) expect(filled[0].counted).toHaveLength(minutes.length);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['', '17:00', '08:00 12:00 13:00 17:00'],
  ['', '14:05 15:05 17:00', '08:00 14:05 15:05 17:00'],
  ['13:00', '16:58', '08:00 12:00 13:00 16:58'],
  ['13:00', '14:02 17:00', '08:00 13:00 14:02 17:00'],
  ['12:00 13:00', '15:00 17:00', '08:00 12:00 13:00 15:00 17:00'],
])(
  'a fill at 14:00 gets its break once the day shows it: "%s", then %s, counts %s',
  (times, later, counted) => {
    const schedule = week(undefined, { breakPreassigned: false });
    const corrections = withFill({ schedule, punches: punchesOn(7, times) }, at(7, '14:00'), '07:00–13:00');
    const [day] = daysOf({ schedule, corrections, punches: punchesOn(7, `${times} ${later}`) });
    expect(day.counted).toEqual(punchesOn(7, counted).map(({ minute }) => minute));
  },
);

test('a day is the same whether its punches reach the server before its fills or after', () => {
  const fills = fc.uniqueArray(
    fc.record({
      now: fc.integer({ min: at(7, '08:00'), max: at(8, '09:00') }),
      hours: fc.constantFrom(undefined, '07:00–10:00', '11:30–13:30', '15:00–23:00'),
    }),
    { minLength: 1, maxLength: 2, selector: ({ now }) => now },
  );
  const offline = fc.array(fc.boolean(), { minLength: 5, maxLength: 5 });

  fc.assert(
    fc.property(situation, fills, offline, ({ hours, breakPreassigned, offsets }, fills, offline) => {
      const schedule = week(hours, { breakPreassigned });
      const punches = offsets.map((offset) => ({ minute: at(7, hours.slice(0, 5)) + offset }));
      function countedWhenSynced(synced) {
        let corrections = [];
        for (const fill of fills.toSorted((a, b) => a.now - b.now)) {
          const given = { schedule, corrections, punches: synced.filter(({ minute }) => minute <= fill.now) };
          corrections = withFill(given, fill.now, fill.hours);
          // A fill that finds nothing to add is not saved.
          fc.pre(synced === punches || corrections.length > given.corrections.length);
        }
        return daysOf({ schedule, punches, corrections })[0].counted;
      }

      const online = punches.filter((_, index) => !offline[index]);
      expect(countedWhenSynced(online)).toEqual(countedWhenSynced(punches));
    }),
    { numRuns: 1000 },
  );
});
