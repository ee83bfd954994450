import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, daysOf, terms, week, ZONE } from '../../../../test/support/computed-days.ts';
import { dateOfDay, DAY_MINUTES, dayOfDate, timeOfMinutes } from '../time/calendar.ts';
import { sharedCalendars } from './calendars.ts';
import { minutesBetween, REGIMES } from './cycle.ts';
import { LEAVE_KINDS } from './leave.ts';
import { isHistoryEnough } from './marks.ts';
import { NIGHT_FACTOR } from './night.ts';
import { overtimeMinutes } from './overtime.ts';
import { NIGHT_EXTENSIONS, TOLERANCE_RULES } from './pay-rules.ts';
import { computeTimesheet, daysWithBreaks, WEEKLY_RULES_DAYS } from './period.ts';
import { lengthOfSpans } from './spans.ts';

// The clocks change in these weeks, in Brazil and in New York.
const FIRST = dayOfDate('2018-10-20');
const LAST = FIRST + 24;

const someDay = fc.integer({ min: FIRST, max: LAST });
const time = fc.nat(DAY_MINUTES - 1).map(timeOfMinutes);
const shift = fc
  .record({ start: time, end: time, breakMin: fc.option(fc.nat(120)) })
  .filter(({ start, end, breakMin }) => minutesBetween(start, end) > (breakMin ?? 0) + 60);
const schedule = fc
  .record({
    regime: fc.constantFrom(...REGIMES),
    cycle: fc.array(fc.option(shift), { minLength: 1, maxLength: 8 }),
    breakMin: fc.nat(120),
    breakPreassigned: fc.boolean(),
    worksHolidays: fc.boolean(),
    toleranceMin: fc.nat(30),
  })
  .map((changes) => week('', { ...changes, weekly: false }));
const payRules = fc.record({
  overtimePercent: fc.constant(50),
  restDayPercent: fc.constant(100),
  overtimeTier: fc.option(fc.record({ afterMin: fc.nat(240), percent: fc.constantFrom(50, 75) })),
  nightExtension: fc.constantFrom(...NIGHT_EXTENSIONS),
  minBreakMin: fc.constantFrom(30, 60),
  tolerance: fc.constantFrom(...TOLERANCE_RULES),
  bankMonths: fc.option(fc.constant(6), { freq: 2 }),
});
const someTerms = fc.record({
  schedule: fc.option(schedule),
  payRules,
  zone: fc.constantFrom(ZONE, 'America/Rio_Branco', 'America/Noronha', 'America/New_York'),
  cycleStartsOn: someDay.map(dateOfDay),
});
const history = fc
  .tuple(someTerms, someTerms, someDay)
  .map(([before, after, day]) => [terms(before), terms({ ...after, effectiveOn: dateOfDay(day) })]);

const minute = fc.integer({ min: (FIRST + 4) * DAY_MINUTES, max: (LAST - 4) * DAY_MINUTES });
const timeOff = fc.tuple(someDay, fc.nat(2), fc.option(fc.tuple(time, time))).map(([day, more, hours]) => ({
  from: dateOfDay(day),
  to: dateOfDay(day + more),
  fromTime: hours?.[0] ?? null,
  toTime: hours?.[1] ?? null,
}));
const CAUSE = { reason: 'other', text: '' };

const facts = fc
  .record({
    history,
    minutes: fc.array(fc.noBias(minute), { maxLength: 70, size: 'max' }),
    mends: fc.array(fc.tuple(fc.constantFrom('add', 'disregard', 'move'), fc.integer({ min: -1, max: 1 })), {
      maxLength: 4,
    }),
    excuses: fc.array(timeOff, { maxLength: 3 }),
    leaves: fc.array(fc.tuple(timeOff, fc.constantFrom(...LEAVE_KINDS)), { maxLength: 3 }),
  })
  .map(({ history, minutes, mends, excuses, leaves }) => ({
    calendar: sharedCalendars([])(history),
    punches: minutes.filter((_, index) => mends[index]?.[0] !== 'add').map((minute) => ({ minute })),
    corrections: [
      ...mends.slice(0, minutes.length).map(([type, shift], index) => {
        const date = dateOfDay(Math.floor(minutes[index] / DAY_MINUTES) + shift);
        return {
          type,
          minute: minutes[index],
          punchId: String(index),
          ...(type !== 'disregard' && { date }),
          ...CAUSE,
        };
      }),
      ...excuses.map((period) => ({ type: 'excuse', ...period, ...CAUSE })),
    ],
    leaves: leaves.map(([period, kind]) => ({ ...period, kind })),
    importedTotals: [],
  }));

const compute = (given, first = FIRST, last = LAST) => computeTimesheet(given, first, last, Infinity);
const inOrder = (minutes: number[]) => minutes.toSorted((a, b) => a - b);

test('a punch has exactly one work date', () => {
  fc.assert(
    fc.property(facts, (given) => {
      const placed = compute(given).flatMap(({ marks }) => marks.flatMap(({ punch }) => punch?.minute ?? []));
      expect(inOrder(placed)).toEqual(inOrder(given.punches.map(({ minute }) => minute)));
    }),
  );
});

test('days without their hours have the same marks and pre-assigned breaks', () => {
  const times = (days) => days.map(({ marks, basis }) => [marks, basis.preassignedBreak]);
  fc.assert(
    fc.property(facts, fc.constantFrom('regular', 'exempt'), (drawn, kind) => {
      const given = { ...drawn, calendar: (day) => ({ ...drawn.calendar(day), kind }) };
      expect(times(daysWithBreaks(given, FIRST, LAST, Infinity))).toEqual(times(compute(given)));
    }),
  );
});

test('the order of arrival changes no day', () => {
  const twoOrders = facts.chain((given) =>
    fc.tuple(fc.constant(given), fc.shuffledSubarray(given.punches, { minLength: given.punches.length })),
  );
  fc.assert(
    fc.property(twoOrders, ([given, punches]) => {
      expect(compute({ ...given, punches, corrections: given.corrections.toReversed() })).toEqual(
        compute(given),
      );
    }),
  );
});

test('a day is the same alone as in any period, from any history that is said to be enough', () => {
  let compared = 0;
  fc.assert(
    fc.property(
      facts,
      fc.integer({ min: FIRST + 12, max: LAST }),
      fc.integer({ min: 2, max: 4 }),
      (given, day, daysBack) => {
        const firstDay = day - WEEKLY_RULES_DAYS;
        const since = (firstDay - daysBack) * DAY_MINUTES;
        const punches = given.punches.filter(({ minute }) => minute >= since);
        if (!isHistoryEnough(given.calendar, punches, given.corrections, { since, firstDay })) return;
        compared++;
        const whole = compute(given);
        expect(compute({ ...given, punches }, day, day)).toEqual([whole[day - FIRST]]);
        expect(compute({ ...given, punches }, firstDay, firstDay)[0].marks).toEqual(
          whole[firstDay - FIRST].marks,
        );
      },
    ),
    { numRuns: 400 },
  );
  expect(compared).toBeGreaterThan(50);
});

test.each([
  ['08:00–17:00/60', '05:00'],
  ['22:00–06:00/60', '19:00'],
])('staying longer never counts less, on %s', (shift, earliest) => {
  const paidMin = ({ hours }) => hours.normal + overtimeMinutes(hours.overtime) + hours.bankCredit;
  const stretch = fc.integer({ min: 3, max: 250 });
  const gaps = fc.oneof(fc.tuple(stretch, stretch, stretch), fc.tuple(fc.integer({ min: 3, max: 750 })));
  const schedules = fc.record({
    breakPreassigned: fc.boolean(),
    regime: fc.constantFrom('fixed', 'flexible'),
  });
  fc.assert(
    fc.property(schedules, fc.nat(300), gaps, fc.nat(120), (changes, arrival, lengths, longer) => {
      const minutes = lengths.reduce((all, gap) => [...all, all.at(-1) + gap], [at(7, earliest) + arrival]);
      const [shorter, later] = [minutes, minutes.with(-1, minutes.at(-1) + longer)].map(
        (marks) =>
          daysOf({ schedule: week(shift, changes), punches: marks.map((minute) => ({ minute })) })[0],
      );
      expect(later.workedMin).toBeGreaterThanOrEqual(shorter.workedMin);
      // Tolerance can pay for minutes that were not worked, and stop paying once the person stays.
      const toleratedMin = later.basis.toleratedExtraMin + shorter.basis.toleratedShortMin;
      // At night those minutes are reduced too, and each column is rounded.
      const allowance =
        later.hours.nightClock > 0 ? Math.ceil(toleratedMin * NIGHT_FACTOR) + 1 : toleratedMin;
      expect(paidMin(later) + allowance).toBeGreaterThanOrEqual(paidMin(shorter));
      // Past the shift's end, a pre-assigned break can trade normal minutes for overtime.
      if (later.counted.at(-1) <= later.plan.shift.end)
        expect(later.hours.missing).toBeLessThanOrEqual(shorter.hours.missing);
    }),
    { numRuns: 1000 },
  );
});

test('every worked minute is counted once, and every planned one is worked, missing or covered', () => {
  fc.assert(
    fc.property(facts, (given) => {
      for (const { workedMin, plan, hours, basis } of compute(given)) {
        const paidMin = hours.normal + overtimeMinutes(hours.overtime) + hours.bankCredit;
        const onTheClock = workedMin + basis.toleratedShortMin - basis.toleratedExtraMin;
        // Night minutes are rounded once in each of two columns.
        expect(Math.abs(paidMin - (hours.nightReduced - hours.nightClock) - onTheClock)).toBeLessThanOrEqual(
          1,
        );
        const withinPlan = onTheClock - lengthOfSpans(basis.overtime);
        if (plan.shift)
          expect(withinPlan + hours.missing + hours.bankDebit + hours.excused).toBe(hours.expected);
      }
    }),
    { numRuns: 200 },
  );
});

test('sharing calendars gives each person the plans of their own history', () => {
  const holidays = [{ date: dateOfDay(FIRST + 3), name: 'Local', siteIds: ['a'], everySite: false }];
  const variations = fc.record({
    cycleStartsOn: someDay.map(dateOfDay),
    siteIds: fc.subarray(['a', 'b']),
    employed: fc.boolean(),
    kind: fc.constantFrom('regular', 'exempt'),
  });
  fc.assert(
    fc.property(history, fc.array(variations, { maxLength: 6 }), (common, people) => {
      const shared = sharedCalendars(holidays);
      const plansOf = (calendar) => Array.from({ length: 6 }, (_, index) => calendar(FIRST + index));
      for (const own of people) {
        const ownHistory = common.map((each) => ({ ...each, ...own }));
        expect(plansOf(shared(ownHistory))).toEqual(plansOf(sharedCalendars(holidays)(ownHistory)));
      }
    }),
  );
});
