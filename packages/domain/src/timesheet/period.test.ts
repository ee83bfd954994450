import { describe, expect, test } from 'vitest';
import {
  added,
  at,
  date,
  dayOn,
  daysOf,
  excuse,
  leave,
  punchesOn,
  terms,
  week,
  ZONE,
} from '../../../../test/support/computed-days.ts';
import { COUNTS_AS, currentDay, noticesDue } from '../days/attendance.ts';
import { TODAY_FIGURES } from '../days/contracts/dashboard.ts';
import { nextEvent } from './next-event.ts';
import { timesheetTotals } from './totals.ts';

const nights = week('22:00–06:00/60');
const statusesOf = (days) => days.map(({ status }) => status).join(' ');

describe('a status', () => {
  test.each([
    ['08:10', 'ok', 0],
    ['08:11', 'late', 1],
    ['08:25', 'late', 15],
  ])('of a day that begins at %s is %s by %i minutes', (time, status, lateMin) => {
    expect(dayOn(7, time)).toMatchObject({ status, lateMin });
  });

  test('on a flexible schedule is never late', () => {
    expect(dayOn(7, '11:00', { schedule: week(undefined, { regime: 'flexible' }) }).status).toBe('ok');
  });

  test('is absent only once both the date and its shift have ended', () => {
    expect(['23:59', '24:00'].map((time) => dayOn(7, '', { now: at(7, time) }).status)).toEqual([
      null,
      'absent',
    ]);
    expect(
      ['29:59', '30:00'].map((time) => dayOn(7, '', { schedule: nights, now: at(7, time) }).status),
    ).toEqual([null, 'absent']);
  });

  test('is off between two contracts', () => {
    const history = [
      terms(),
      terms({ effectiveOn: date(8), employed: false }),
      terms({ effectiveOn: date(10) }),
    ];
    const days = daysOf({ history }, 7, 10);
    expect(statusesOf(days)).toBe('absent off off absent');
    expect(timesheetTotals(days).hours).toMatchObject({ expected: 960, missing: 960 });
  });

  test('of an excused range leaves its days off as they are', () => {
    expect(statusesOf(daysOf({ corrections: [excuse(11, 14)] }, 10, 15))).toBe(
      'absent justified off off justified absent',
    );
  });

  test('comes from imported totals only while the day has no punches', () => {
    const totals = (day, firstEntry, workedMin, missingMin) => ({
      ...{ date: date(day), firstEntry, workedMin, missingMin, acjefColumns: '' },
      hours: { normal: workedMin, overtime: [], nightClock: 0, nightReduced: 0 },
    });
    const importedTotals = [totals(7, '08:25', 455, 25), totals(8, null, 0, 480), totals(9, '00:00', 0, 480)];
    expect(daysOf({ importedTotals }, 7, 9)).toMatchObject([
      { status: 'late', lateMin: 15, workedMin: 455, hours: { normal: 455, missing: 25 } },
      { status: 'absent' },
      { status: 'absent', lateMin: 0 },
    ]);
    expect(dayOn(7, '08:00 12:00', { importedTotals })).toMatchObject({
      workedMin: 240,
      importedTotals: null,
    });
  });
});

describe('a plan', () => {
  const guards = week('', {
    regime: '12x36',
    weekly: false,
    worksHolidays: true,
    cycle: [{ start: '07:00', end: '19:00', breakMin: 60 }, null],
  });

  test('of 12x36 follows each crew, holidays included', () => {
    const crew = (start: number) => ({ history: [terms({ schedule: guards, cycleStartsOn: date(start) })] });
    expect(statusesOf(daysOf(crew(7), 23, 26))).toBe('absent off absent off');
    expect(statusesOf(daysOf(crew(30), 23, 26))).toBe('off absent off absent');

    const punches = Array.from({ length: 15 }, (_, index) => punchesOn(1 + 2 * index, '07:00 19:00')).flat();
    expect(timesheetTotals(daysOf({ ...crew(1), punches }, 1, 30))).toMatchObject({
      absentDates: [],
      hours: { expected: 9900, normal: 9900, overtime: [], missing: 0 },
    });
  });

  test('gives way to an override, on a holiday too', () => {
    const overrides = [
      { date: date(24), shift: null },
      { date: date(25), shift: { start: '09:00', end: '13:00', breakMin: 0 } },
    ];
    expect(daysOf({ overrides, punches: punchesOn(25, '09:00 13:00') }, 23, 25)).toMatchObject([
      { status: 'absent' },
      { status: 'off' },
      { status: 'ok', plan: { holiday: 'Natal' }, hours: { normal: 240 } },
    ]);
  });
});

describe('totals', () => {
  test('keep the lateness that a forgotten exit does not pardon', () => {
    const given = { punches: punchesOn(7, '08:25 12:00 13:00'), corrections: [added(7, '17:00')] };
    expect(daysOf(given)[0].status).toBe('justified');
    expect(timesheetTotals(daysOf(given))).toMatchObject({
      workedMin: 455,
      lateMin: 15,
      incompleteDates: [],
    });
    for (const [hours, lateMin] of [
      ['08:00–08:30', 0],
      ['16:00–17:00', 15],
    ])
      expect(timesheetTotals(daysOf({ ...given, corrections: [excuse(7, 7, hours)] })).lateMin).toBe(lateMin);
  });

  test.each(['medical_visit', 'unpaid', 'bank_day_off'])(
    'have of some hours of %s only those that were to be worked',
    (kind) => {
      const leaves = [leave(kind, 7, 7, '07:00–09:00'), leave(kind, 7, 7, '11:00–14:00')];
      const days = daysOf({ punches: punchesOn(7, '09:00 11:00 14:00 17:00'), leaves });
      expect(timesheetTotals(days).leave).toEqual([{ kind, dates: [], minutes: 180 }]);
    },
  );

  test("lose one weekly rest for a week's whole absences, on its Sunday", () => {
    const punches = [9, 10, 11, 14, 15, 16, 17].flatMap((day) => punchesOn(day, '09:00 17:00'));
    const given = { punches, leaves: [leave('sick', 18, 20), leave('medical_visit', 9, 9, '08:00–09:00')] };
    expect(timesheetTotals(daysOf(given, 7, 20))).toMatchObject({
      absentDates: [date(7), date(8)],
      absentMin: 960,
      lostRestDates: [date(13)],
      leave: [
        { kind: 'medical_visit', dates: [], minutes: 60 },
        { kind: 'sick', dates: [date(18), date(19), date(20)], minutes: 0 },
      ],
    });
    expect(timesheetTotals(daysOf(given, 13)).lostRestDates).toEqual([date(13)]);
    expect(timesheetTotals(daysOf({ ...given, kind: 'intern' }, 13)).lostRestDates).toEqual([]);
  });

  test.each(['unpaid', 'social_security'])(
    'lose no weekly rest on a Sunday that %s leave does not pay',
    (kind) => {
      expect(timesheetTotals(daysOf({ leaves: [leave(kind, 8, 20)] }, 7, 13))).toMatchObject({
        absentDates: [date(7)],
        lostRestDates: [],
        leave: [{ dates: expect.arrayContaining([date(13)]) }],
      });
    },
  );

  test('deduct an afternoon, not the whole day, from someone absent after a morning of unpaid leave', () => {
    expect(timesheetTotals(daysOf({ leaves: [leave('unpaid', 7, 7, '08:00–12:00')] }))).toMatchObject({
      absentDates: [],
      hours: { missing: 240 },
      leave: [{ minutes: 240 }],
    });
  });
});

test.each([
  [week(), '', '07:00', 'notYetDue'],
  [week(), '', '08:30', 'notYetIn'],
  [week(), '', '19:30', 'missed'],
  [nights, '', '19:30', 'notYetDue'],
  [week(), '08:30 12:00', '12:30', 'onBreak present late'],
  [week(), '08:00 12:00', '15:00', 'left'],
  [week(), '08:00 17:00', '19:30', 'left'],
  [week(), '08:00', '19:30', 'atWork present'],
])('today counts a person where they are (%#)', (schedule, punches, time, figures) => {
  const now = at(7, time);
  const day = dayOn(7, punches, { schedule, now });
  expect(TODAY_FIGURES.filter((figure) => COUNTS_AS[figure](day, now)).join(' ')).toBe(figures);
});

test.each([
  ['', '05:59', 7],
  ['', '06:00', 8],
  ['22:00', '07:00', 7],
])('a night worker who punched at "%s" is at %s on the day of the %ith', (times, time, day) => {
  const now = at(8, time);
  expect(currentDay(daysOf({ schedule: nights, punches: punchesOn(7, times), now }, 7, 8), now).date).toBe(
    date(day),
  );
});

test('lateness is noticed at once, and a missing punch after offline phones have had time to sync', () => {
  const due = (now: number) => noticesDue(dayOn(7, '08:25', { now }), now);
  expect([at(7, '08:30'), at(8, '09:59'), at(8, '10:00')].map(due)).toEqual([
    ['late'],
    ['late'],
    ['late', 'incomplete'],
  ]);
});

test('someone who is exempt from time-keeping is not asked for a missing punch', () => {
  const now = at(9, '12:00');
  expect(noticesDue(dayOn(7, '08:25', { now, kind: 'exempt' }), now)).toEqual([]);
});

test.each([
  ['', '07:50', { kind: 'entry', minute: at(11, '08:00') }],
  ['08:00 08:01', '11:00', { kind: 'breakStart', minute: null }],
  ['08:00', '16:30', { kind: 'exit', minute: at(11, '17:00') }],
  ['08:00 12:10', '12:30', { kind: 'breakEnd', minute: at(11, '13:10') }],
  ['08:00 12:00 13:00', '15:00', { kind: 'exit', minute: at(11, '17:00') }],
  ['08:00 12:00 13:00', '26:00', { kind: 'exit', minute: at(11, '17:00') }],
  ['08:00 12:00 13:00 17:00', '17:05', { kind: 'entry', minute: at(14, '08:00') }],
])(
  'on a Friday punched at "%s", after a Thursday with no exit, the next event at %s is right',
  (times, now, event) => {
    const known = daysOf({ punches: punchesOn(10, '08:00') }, 9, 20);
    const days = known.map(({ plan, counted }) => ({ ...plan, counted, flexible: false }));
    expect(nextEvent({ days, zone: ZONE, newPunches: punchesOn(11, times) }, at(11, now))).toEqual(event);
  },
);
