import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { firstPeriod, withDeactivated } from '../employment/index.ts';
import type { ScheduleTerm } from '../schedules/contract.ts';
import { SINCE_ALWAYS } from '../time/dated.ts';
import { dateOfDay, DAY_MINUTES, dayOfDate, minuteOf, timeOfMinutes } from '../time/calendar.ts';
import type { Approval } from './approval.ts';
import { currentDay, noticesDue, periodTotals } from './attendance.ts';
import { computeDays, type DayFacts } from './compute-days.ts';
import { nextEvent } from './next-event.ts';
import { sharedCalendars } from './shared-calendars.ts';
import { createWorkCalendar, momentOnWorkDay, type WorkCalendar } from './work-calendar.ts';

const ZONE = 'America/Sao_Paulo';
const date = (day: number) => `2026-12-${String(day).padStart(2, '0')}`;
const at = (day: number, time: string) => minuteOf(`${date(day)}T${time}-03:00`);
const punchesOn = (day: number, ...times: string[]) =>
  times.map((time) => ({ id: `${day} ${time}`, minute: at(day, time) }));

const weekdays = (start: string, end: string, effectiveOn = SINCE_ALWAYS): ScheduleTerm => ({
  effectiveOn,
  hours: {
    days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end })),
    breakMin: 60,
    toleranceMin: 10,
    timezone: null,
  },
});
const office = createWorkCalendar([weekdays('08:00', '17:00')], ZONE);
const nights = createWorkCalendar([weekdays('22:00', '06:00')], ZONE);

const NOTHING: DayFacts = {
  calendar: office,
  employment: [firstPeriod('', { hiredOn: '2018-01-01' })],
  punches: [],
  approvals: [],
  importedTotals: [],
};

const daysOf = (facts: Partial<DayFacts>, first = 7, last = first, now = at(31, '12:00')) =>
  computeDays({ ...NOTHING, ...facts }, dayOfDate(date(first)), dayOfDate(date(last)), now);
const monday = (facts: Partial<DayFacts>, now?: number) => daysOf(facts, 7, 7, now)[0]!;

const approval = (changes: Partial<Approval>): Approval => ({
  date: date(7),
  endDate: date(7),
  reason: 'other',
  text: '',
  imported: false,
  addedMinute: null,
  disregardedPunchId: null,
  disregardedMinute: null,
  ...changes,
});

describe('a day', () => {
  test.each([
    ['08:10:59', 'ok', 0],
    ['08:11', 'late', 1],
    ['08:25', 'late', 15],
  ])('that begins at %s is %s by %i minutes', (time, status, lateMin) => {
    expect(monday({ punches: punchesOn(7, time) })).toMatchObject({ status, lateMin });
  });

  test.each([
    [['08:00', '14:00'], 360],
    [['08:00', '14:01'], 301],
    [['08:00', '08:02', '08:04', '12:00'], 240],
    [['08:00', '08:03'], 3],
  ])('punched at %j has %i worked minutes', (times, workedMin) => {
    expect(monday({ punches: punchesOn(7, ...times) })).toMatchObject({ workedMin, incomplete: false });
  });

  test('is absent only once both its date and its shift have ended', () => {
    expect([at(7, '23:59'), at(8, '00:00')].map((now) => monday({}, now).status)).toEqual([null, 'absent']);
    expect([at(8, '05:59'), at(8, '06:00')].map((now) => monday({ calendar: nights }, now).status)).toEqual([
      null,
      'absent',
    ]);
  });

  test('is no absence from a deactivation until the return', () => {
    const employment = withDeactivated(
      withDeactivated([firstPeriod('', { hiredOn: date(1) })], date(8), true),
      date(10),
      false,
    );
    expect(daysOf({ employment }, 7, 10).map(({ status }) => status)).toEqual([
      'absent',
      'off',
      'off',
      'absent',
    ]);
  });

  test("off keeps a night worker's extra night in one piece, and is never late", () => {
    const punches = [...punchesOn(12, '23:30'), ...punchesOn(13, '05:00')];
    expect(daysOf({ calendar: nights, punches }, 12, 13)).toMatchObject([
      { status: 'off', lateMin: 0, workedMin: 330 },
      { status: 'off', marks: [] },
    ]);
  });

  test('ends at midnight for someone with no schedule, and otherwise halfway between two shifts', () => {
    const startsOfTuesday = [createWorkCalendar([], ZONE), office, nights].map((calendar) =>
      calendar.startOf(dayOfDate(date(8))),
    );
    expect(startsOfTuesday).toEqual([at(8, '00:00'), at(8, '00:30'), at(8, '14:00')]);
  });

  test('keeps its entry when nights give way to an early shift after the weekend', () => {
    const calendar = createWorkCalendar(
      [weekdays('22:00', '06:00'), weekdays('06:00', '15:00', date(7))],
      ZONE,
    );
    expect(monday({ calendar, punches: punchesOn(7, '05:55', '15:00') })).toMatchObject({
      status: 'ok',
      incomplete: false,
    });
  });

  test('counts the hours really worked on a night when the clocks change', () => {
    const punches = ['2018-11-03T22:00-03:00', '2018-11-04T04:00-02:00'].map((moment) => ({
      minute: minuteOf(moment),
    }));
    const day = dayOfDate('2018-11-03');
    expect(computeDays({ ...NOTHING, calendar: nights, punches }, day, day, Infinity)).toMatchObject([
      { workedMin: 300 },
    ]);
  });

  test('shows imported totals only while it has no punches', () => {
    const importedTotals = [
      { date: date(7), firstEntry: '08:25', workedMin: 455, missingMin: 25, acjefColumns: '' },
      { date: date(8), firstEntry: null, workedMin: 0, missingMin: 480, acjefColumns: '' },
      { date: date(9), firstEntry: '00:00', workedMin: 0, missingMin: 480, acjefColumns: '' },
    ];
    expect(daysOf({ importedTotals }, 7, 9)).toMatchObject([
      { status: 'late', lateMin: 15, workedMin: 455 },
      { status: 'absent' },
      { status: 'absent', lateMin: 0 },
    ]);
    expect(monday({ importedTotals, punches: punchesOn(7, '08:00', '12:00') })).toMatchObject({
      status: 'ok',
      workedMin: 240,
      importedTotals: null,
    });
  });
});

describe('an approval', () => {
  test('of a range leaves its days off as they are', () => {
    const days = daysOf({ approvals: [approval({ date: date(11), endDate: date(14) })] }, 10, 15);
    expect(days.map(({ status }) => status)).toEqual([
      'absent',
      'justified',
      'off',
      'off',
      'justified',
      'absent',
    ]);
  });

  test.each([
    ['other', 15],
    ['medical', 0],
  ] as const)(
    'of a forgotten exit, for the reason "%s", leaves %i late minutes in the totals',
    (reason, lateMin) => {
      const days = daysOf({
        punches: punchesOn(7, '08:25', '12:00', '13:00'),
        approvals: [approval({ reason, addedMinute: at(7, '17:00') })],
      });
      expect(days[0]!.status).toBe('justified');
      expect(periodTotals(days)).toEqual({ workedMin: 455, lateMin, absences: 0, incomplete: 0 });
    },
  );

  test('of a forgotten entry is not doubled when the real punch turns up', () => {
    const approvals = [approval({ addedMinute: at(7, '08:00') })];
    for (const punches of [punchesOn(7, '17:00'), punchesOn(7, '08:01', '17:00')])
      expect(monday({ punches, approvals })).toMatchObject({ lateMin: 0, workedMin: 480, incomplete: false });
  });

  test('of an exit that a night schedule moves to the day before hides no absence', () => {
    const approvals = [approval({ date: date(8), endDate: date(8), addedMinute: at(8, '06:00') })];
    expect(daysOf({ calendar: nights, punches: punchesOn(7, '22:00'), approvals }, 7, 8)).toMatchObject([
      { status: 'justified', workedMin: 420 },
      { status: 'absent' },
    ]);
  });

  test('given twice for one punch disregards that punch alone, even where ids are not read', () => {
    const wrong = approval({ disregardedPunchId: 'a', disregardedMinute: at(7, '08:00') });
    const punches = punchesOn(7, '08:00', '08:00', '17:00').map(({ minute }) => ({ minute }));
    expect(monday({ punches, approvals: [wrong, wrong] }).marks.map(({ kind }) => kind)).toEqual([
      'disregarded',
      'entry',
      'exit',
    ]);
  });

  test("reads a night shift's forgotten 06:00 as the next morning", () => {
    const moments = ['22:00', '06:00'].map((time) => momentOnWorkDay(nights, dayOfDate(date(7)), time));
    expect(moments).toEqual([at(7, '22:00'), at(8, '06:00')]);
  });
});

test("a night worker's current day is last night's until its shift ends", () => {
  const dates = [at(8, '05:59'), at(8, '06:00')].map(
    (now) => currentDay(daysOf({ calendar: nights }, 7, 8, now), now)!.date,
  );
  expect(dates).toEqual([date(7), date(8)]);
});

test('lateness is noticed at once, and a missing punch after offline phones have had time to sync', () => {
  const due = (now: number) => noticesDue(monday({ punches: punchesOn(7, '08:25') }, now), now);
  expect([at(7, '08:30'), at(8, '09:59'), at(8, '10:00')].map(due)).toEqual([
    ['late'],
    ['late'],
    ['late', 'incomplete'],
  ]);
});

test.each([
  [[], '07:50', { kind: 'entry', minute: at(11, '08:00') }],
  [['08:00', '08:01'], '11:00', { kind: 'breakStart', minute: null }],
  [['08:00'], '16:30', { kind: 'exit', minute: at(11, '17:00') }],
  [['08:00', '12:10'], '12:30', { kind: 'breakEnd', minute: at(11, '13:10') }],
  [['08:00', '12:00', '13:00'], '15:00', { kind: 'exit', minute: at(11, '17:00') }],
  [['08:00', '12:00', '13:00', '17:00'], '17:05', { kind: 'entry', minute: at(14, '08:00') }],
])(
  'on a Friday punched at %j, after a Thursday with no exit, the next event at %s is right',
  (times, now, event) => {
    const minutes = [...punchesOn(10, '08:00'), ...punchesOn(11, ...times)].map(({ minute }) => minute);
    expect(nextEvent(office, minutes, at(11, now))).toEqual(event);
  },
);

describe('under any schedules, in weeks when the clocks change', () => {
  const FIRST = dayOfDate('2018-10-25');
  const LAST = FIRST + 20;
  const zone = fc.constantFrom(
    ZONE,
    'America/Manaus',
    'America/Rio_Branco',
    'America/Noronha',
    'America/New_York',
  );
  const time = fc.nat(DAY_MINUTES - 1).map(timeOfMinutes);
  const hours = fc.record({
    days: fc.uniqueArray(fc.record({ weekday: fc.nat(6), start: time, end: time }), {
      minLength: 1,
      selector: ({ weekday }) => weekday,
    }),
    breakMin: fc.nat(120),
    toleranceMin: fc.nat(30),
    timezone: fc.option(zone),
  });
  const terms = fc
    .tuple(fc.option(hours), fc.option(hours), fc.integer({ min: FIRST, max: LAST }))
    .map(([before, after, change]) => [
      { effectiveOn: SINCE_ALWAYS, hours: before },
      { effectiveOn: dateOfDay(change), hours: after },
    ]);
  const minutes = fc.array(fc.integer({ min: (FIRST + 2) * DAY_MINUTES, max: (LAST - 2) * DAY_MINUTES }), {
    maxLength: 80,
    size: 'max',
  });
  const compute = (history: ScheduleTerm[], punched: number[], first = FIRST, last = LAST) =>
    computeDays(
      {
        ...NOTHING,
        calendar: createWorkCalendar(history, ZONE),
        punches: punched.map((minute) => ({ minute })),
      },
      first,
      last,
      Infinity,
    );

  test('each punch falls on exactly one work date, whichever period is asked for', () => {
    fc.assert(
      fc.property(terms, minutes, (history, punched) => {
        const days = compute(history, punched);
        expect(days.flatMap(({ marks }) => marks.map(({ minute }) => minute))).toEqual(
          [...punched].sort((a, b) => a - b),
        );
        expect(days.flatMap(({ day }) => compute(history, punched, day, day))).toEqual(days);
        const { workDayOf } = createWorkCalendar(history, ZONE);
        expect(days.every(({ day, marks }) => marks.every(({ minute }) => workDayOf(minute) === day))).toBe(
          true,
        );
      }),
    );
  });

  test("sharing calendars gives each person their own history's days", () => {
    const people = fc.array(fc.tuple(terms, fc.subarray([dateOfDay(LAST)])), { maxLength: 4 });
    fc.assert(
      fc.property(people, fc.integer({ min: FIRST - 6, max: LAST + 20 }), (everyone, day) => {
        const calendarFor = sharedCalendars(ZONE, day, day);
        const outline = ({ planOn, startOf }: WorkCalendar) => [planOn(day), startOf(day), startOf(day + 1)];
        for (const [history, holidays] of everyone)
          expect(outline(calendarFor(history, holidays))).toEqual(
            outline(createWorkCalendar(history, ZONE, holidays)),
          );
      }),
    );
  });

  test('the order of arrival changes nothing', () => {
    const twoOrders = minutes.chain((punched) =>
      fc.tuple(fc.constant(punched), fc.shuffledSubarray(punched, { minLength: punched.length })),
    );
    fc.assert(
      fc.property(terms, twoOrders, (history, [punched, shuffled]) => {
        expect(compute(history, shuffled)).toEqual(compute(history, punched));
      }),
    );
  });
});
