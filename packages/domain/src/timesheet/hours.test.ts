import { describe, expect, test } from 'vitest';
import {
  at,
  date,
  dayOn,
  daysOf,
  excuse,
  leave,
  punchesOn,
  week,
} from '../../../../test/support/computed-days.ts';
import { isOnTime } from './alerts.ts';

/** The figures that are not zero. Overtime is "50%" by day and "50%n" by night. */
function figuresOf({ hours: { overtime, expected, ...hours } }) {
  const rates = overtime.flatMap(({ percent, day, night }) => [
    [`${percent}%`, day],
    [`${percent}%n`, night],
  ]);
  return Object.fromEntries([...Object.entries(hours), ...rates].filter(([, minutes]) => minutes !== 0));
}

const strict = (hours?: string, changes = {}) =>
  week(hours, { toleranceMin: 0, breakPreassigned: false, ...changes });
const guard = (hours: string) => strict(hours, { regime: '12x36', worksHolidays: true });
const night = (nightClock: number, nightReduced: number) => ({ nightClock, nightReduced });
const BANK = { rules: { bankMonths: 6 } };
const [SATURDAY, CHRISTMAS] = [12, 25];

function check(_name: string, punches: string, figures: object, { day = 8, ...given } = {}) {
  expect(figuresOf(dayOn(day, punches, { schedule: strict(), ...given }))).toEqual(figures);
}
const checkEach = (cases) => test.for(cases)('%s', (row) => check(...row));

describe('under the law', () => {
  // prettier-ignore
  checkEach([
    ['5 + 5 is tolerated', '07:55 12:00 13:00 17:05', { normal: 480 }],
    ['past 5, all 6 count', '08:06 12:00 13:00 17:00', { normal: 474, missing: 6 }],
    ['4 + 4 + 3 is past 10', '08:04 12:00 13:04 16:57', { normal: 469, missing: 11 }],
    ['each side is judged alone', '08:04 12:00 13:00 18:00', { normal: 480, '50%': 60 }],
    ['nothing is netted without a bank', '08:25 12:00 13:00 18:00', { normal: 455, '50%': 60, missing: 25 }],
    ['overtime is split at 22:00', '08:00 12:00 13:00 23:00', { normal: 480, '50%': 300, '50%n': 69, ...night(60, 69) }],
    ['9 hours between shifts are 2 short', '', { normal: 480, restShort: 120 }, { punches: punchesOn(7, '08:00 12:00 13:00 23:00 32:00 36:00 37:00 41:00') }],
    ['a short break is overtime and a shortfall', '08:00 12:00 12:40 17:00', { normal: 480, '50%': 20, breakShort: 20 }],
    ['a moved break may be 4 short', '08:00 12:30 13:26 17:00', { normal: 480 }],
    ['a pre-assigned break is deducted', '08:00 17:00', { normal: 480 }, { schedule: strict(undefined, { breakPreassigned: true }) }],
    ['any other is not', '08:00 17:00', { normal: 480, '50%': 60, breakShort: 60 }],
    ['over 6 hours worked, 60 are due', '08:00 11:00 11:15 15:15', { normal: 360, '50%': 60, breakShort: 45 }, { schedule: strict('08:00–14:15/15') }],
    ['a rest day is paid double', '08:00 12:00', { '100%': 240 }, { day: SATURDAY }],
    ['an excuse covers only its hours', '10:00 12:00 13:00 17:00', { normal: 360, missing: 30, excused: 90 }, { corrections: [excuse(8, 8, '08:00–09:30')] }],
    ['an absence misses the planned hours', '', { missing: 480 }],
    ['7 hours of night are 8', '22:00 26:00 27:00 30:00', { normal: 480, ...night(420, 480) }, { schedule: strict('22:00–06:00/60') }],
    ['overtime after a night is night work', '22:00 26:00 27:00 31:00', { normal: 480, '50%n': 69, ...night(480, 549) }, { schedule: strict('22:00–06:00/60') }],
    ['reduced hours overfill the day', '18:00 21:00 22:00 27:00', { normal: 480, '50%n': 43, ...night(300, 343) }, { schedule: strict('18:00–03:00/60') }],
    ['an hour of night is not extended', '04:00 08:00 09:00 12:00', { normal: 429, ...night(60, 69) }, { schedule: strict('04:00–12:00/60') }],
    ['12x36 has no extension', '19:00 24:00 25:00 31:00', { normal: 711, ...night(360, 411) }, { schedule: guard('19:00–07:00/60') }],
    ['12x36 works holidays as any day', '07:00 12:00 13:00 19:00', { normal: 660 }, { schedule: guard('07:00–19:00/60'), day: CHRISTMAS }],
    ['only 2 hours are banked', '08:00 12:00 13:00 20:00', { normal: 480, '50%': 60, bankCredit: 120 }, BANK],
    ['the bank stops at a day of 10 hours', '08:00 12:00 13:00 19:24', { normal: 504, '50%': 24, bankCredit: 96 }, { ...BANK, schedule: strict('08:00–17:24/60') }],
    ['a bank takes both sides', '08:25 12:00 13:00 18:00', { normal: 455, bankCredit: 60, bankDebit: 25 }, BANK],
    ['holiday work is not banked', '08:00 12:00 13:00 17:00', { '100%': 480 }, { ...BANK, day: CHRISTMAS }],
  ]);
});

describe('breaks', () => {
  const everyDay = (shift: object) => ({ schedule: week(undefined, { cycle: Array(7).fill(shift) }) });
  const split = everyDay({ start: '10:00', end: '21:00', breakMin: 180, breakStart: '14:00' });
  // prettier-ignore
  checkEach([
    ['one is judged by its length, not its hour', '08:00 14:30 15:30 17:00', { normal: 480 }],
    ['two add up, but only the longer is the legal break', '08:00 10:00 10:15 12:00 12:45 17:00', { normal: 480, breakShort: 15 }],
    ['a long one is missing', '08:00 12:00 13:30 17:00', { normal: 450, missing: 30 }],
    ['a coffee before leaving at noon earns no overtime', '08:00 10:00 10:15 12:00', { normal: 225, missing: 255 }],
    ['a visit to the doctor is not the lunch break', '08:00 09:00 11:00 12:00 13:00 17:00', { normal: 360, excused: 120 }, { leaves: [leave('medical_visit', 8, 8, '09:00–11:00')] }],
    ['one may follow a note that covers mid-shift', '13:00 16:00', { normal: 180, excused: 300 }, { schedule: week('07:00–16:00/60'), corrections: [excuse(8, 8, '07:00–12:00')] }],
    ['or come before it', '09:00 12:00', { normal: 180, excused: 300 }, { schedule: week('09:00–18:00/60'), corrections: [excuse(8, 8, '13:00–18:00')] }],
    ['but not hours from mid-shift', '08:00 09:00', { normal: 60, missing: 60, excused: 360 }, { corrections: [excuse(8, 8, '10:00–17:00')] }],
    ['and not for someone who never came', '', { missing: 240, excused: 240 }, { corrections: [excuse(8, 8, '08:00–13:00')] }],
    ['a pre-assigned one takes no day under 6 hours', '08:00 14:01', { normal: 360, missing: 120 }, { schedule: week() }],
    ['a Saturday of 4 hours has none', '08:00 12:00', { normal: 240 }, everyDay({ start: '08:00', end: '12:00' })],
    ['a short shift keeps its own pre-assigned one', '08:00 14:00', { normal: 345 }, everyDay({ start: '08:00', end: '14:00', breakMin: 15 })],
    ['a split shift is tolerant at each of its four times', '10:00 14:04 16:57 21:00', { normal: 480 }, split],
    ['its break cannot be moved', '10:00 14:30 17:30 21:00', { normal: 450, '50%': 30, missing: 30 }, split],
  ]);
});

describe('other terms', () => {
  const flexible = { schedule: week(undefined, { regime: 'flexible' }) };
  const tier = { overtimeTier: { afterMin: 120, percent: 75 } };
  const AFTER_24_HOURS = [
    { date: date(7), shift: { start: '21:00', end: '21:00' } },
    { date: date(8), shift: null },
    { date: date(9), shift: { start: '06:00', end: '10:00' } },
  ];
  const lateNight = (nightExtension: string) => ({
    schedule: strict('23:00–06:00/0'),
    rules: { nightExtension, minBreakMin: 0 },
  });
  // prettier-ignore
  checkEach([
    ["an arrival within the schedule's tolerance is on time", '08:10 12:00 13:04 17:00', { normal: 480 }, { schedule: week() }],
    ['one past it counts in full', '08:11 12:00 13:00 17:00', { normal: 469, missing: 11 }, { schedule: week() }],
    ['the net rule offsets lateness', '08:25 12:00 13:00 18:00', { normal: 480, '50%': 35 }, { rules: { tolerance: 'net' } }],
    ['and tolerates a balance of 10', '08:25 12:00 13:00 17:15', { normal: 480 }, { rules: { tolerance: 'net' } }],
    ['a flexible day counts its length', '11:00 15:00 16:00 20:30', { normal: 480, '50%': 30 }, flexible],
    ['and an excuse only what it lacks', '18:00 20:00', { normal: 120, excused: 360 }, { ...flexible, corrections: [excuse(8)] }],
    ['even outside the usual hours', '10:00 13:00 14:00 16:00', { normal: 300, excused: 180 }, { ...flexible, leaves: [leave('medical_visit', 8, 8, '16:00–20:00')] }],
    ['but for no longer than it lasts', '09:00 12:00 13:00 15:00', { normal: 300, excused: 120, missing: 60 }, { ...flexible, leaves: [leave('medical_visit', 8, 8, '07:00–09:00')] }],
    ['the later overtime gets the further tier', '08:00 12:00 13:00 23:00', { normal: 480, '50%': 120, '75%': 180, '75%n': 69, ...night(60, 69) }, { rules: tier }],
    ['an agreement may halve the break', '08:00 12:00 12:30 16:30', { normal: 480 }, { schedule: strict('08:00–16:30/30'), rules: { minBreakMin: 30 } }],
    ['most of the night is extended', '23:00 30:00', { normal: 480, ...night(420, 480) }, lateNight('most')],
    ['unless all of it is asked for', '23:00 30:00', { normal: 471, ...night(360, 411) }, lateNight('whole')],
    ['a break of 2 hours does not end the extension', '22:00 28:00 30:05 32:00', { normal: 480, '50%n': 63, ...night(475, 543) }, { schedule: strict('22:00–08:00/125') }],
    ['a call-out at night does not make the office day night work', '00:30 04:30 08:00 12:00 13:00 17:00', { normal: 480, '50%n': 274, ...night(240, 274) }],
    ['the rest after a shift of 24 hours spans the date between', '', { normal: 240, restShort: 120 }, { day: 9, overrides: AFTER_24_HOURS, punches: punchesOn(7, '21:00 45:00 54:00 58:00') }],
    ['an absence is not taken from the bank', '', { missing: 480 }, BANK],
    ['unless it is granted', '', { bankDebit: 480 }, { ...BANK, leaves: [leave('bank_day_off', 8)] }],
    ['an apprentice has no bank', '08:00 12:00 13:00 18:00', { normal: 480, '50%': 60 }, { ...BANK, kind: 'apprentice' }],
    ['someone exempt has no hours', '08:00 23:00', {}, { kind: 'exempt' }],
    ['with no schedule the first 8 hours are normal', '09:00 13:00 14:00 19:00', { normal: 480, '50%': 60 }, { schedule: null }],
    ['a note for two hours excuses two', '10:00 12:00', { normal: 120, excused: 120, missing: 240 }, { corrections: [excuse(8, 8, '08:00–10:00')] }],
    ["a night's excused hours are the next morning's", '22:00 26:00 27:00 28:00', { normal: 343, excused: 120, ...night(300, 343) }, { schedule: strict('22:00–06:00/60'), corrections: [excuse(8, 8, '04:00–06:00')] }],
  ]);
});

test.each([
  ['vacation', { expected: 480, excused: 480, missing: 0 }],
  ['social_security', { expected: 0, excused: 0, missing: 0 }],
  ['suspension', { expected: 480, excused: 0, missing: 480 }],
])('a working day of %s is justified', (kind, hours) => {
  expect(dayOn(7, '', { leaves: [leave(kind, 5, 9)] })).toMatchObject({ status: 'justified', hours });
});

test.each([
  ['', '16:59', 0],
  ['', '17:00', 480],
  ['08:25', '16:00', 25],
  ['08:00 12:00', '12:59', 0],
  ['08:00 12:00', '13:30', 30],
  ['08:00 11:00', '11:45', 0],
  ['08:00 11:00', '12:15', 15],
  ['08:00 15:00', '15:45', 0],
  ['08:00 11:00 12:00', '23:00', 0],
])('punched at "%s", by %s the day lacks %i minutes and has no alert', (punches, time, missing) => {
  expect(dayOn(7, punches, { now: at(7, time) })).toMatchObject({
    hours: { missing, overtime: [] },
    alerts: [],
  });
});

describe('alerts', () => {
  test.each([
    ['left_early', 7, '08:00 12:00', {}],
    ['long_overtime', 7, '08:00 12:00 13:00 19:01', BANK],
    ['short_break', 7, '08:00 12:00 12:30 17:00', {}],
    ['rest_day_work', SATURDAY, '08:00 12:00', {}],
    ['trainee_overtime', 7, '08:00 12:00 13:00 17:30', { kind: 'intern' }],
    ['punch_during_leave', 7, '08:00 17:00', { leaves: [leave('vacation', 1, 20)] }],
  ])('%s keeps a day from reading on time', (alert, day, punches, given) => {
    const result = dayOn(day, punches, given);
    expect([result.alerts, isOnTime(result)]).toEqual([[alert], false]);
  });

  test('an exit a minute early is no alert, even when lateness makes that minute count', () => {
    expect(dayOn(7, '08:29 12:00 13:00 16:59')).toMatchObject({ hours: { missing: 30 }, alerts: [] });
  });

  test('a week with no day off ends in one, even if only that day is asked for', () => {
    const punches = [7, 8, 9, 10, 11, 12, 13].flatMap((day) => punchesOn(day, '08:00 17:00'));
    expect([12, 13].map((day) => daysOf({ punches }, day)[0].alerts)).toEqual([
      ['rest_day_work'],
      ['rest_day_work', 'seventh_day'],
    ]);
  });

  test('a whole day reads on time, and one with a long lunch does not', () => {
    expect(['08:00 17:00', '08:00 12:00 13:30 17:00'].map((times) => isOnTime(dayOn(7, times)))).toEqual([
      true,
      false,
    ]);
  });
});
