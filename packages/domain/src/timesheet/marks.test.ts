import { describe, expect, test } from 'vitest';
import {
  added,
  at,
  date,
  dayOn,
  daysOf,
  disregarded,
  factsOf,
  moved,
  punchesOn,
  terms,
  week,
} from '../../../../test/support/computed-days.ts';
import { dayOfDate, minuteOf } from '../time/calendar.ts';
import { likelyRepeat } from './marks.ts';
import { computeTimesheet } from './period.ts';
import { momentOnWorkDate } from './work-dates.ts';

const nights = week('22:00–06:00/60');

/** Each date's count of marks and worked minutes. */
function outline({ punches, ...given }) {
  const all = Object.entries(punches).flatMap(([day, times]) => punchesOn(Number(day), times));
  const days = daysOf({ punches: all, ...given }, 5, 15).filter(({ marks }) => marks.length > 0);
  return Object.fromEntries(
    days.map((day) => [Number(day.date.slice(8)), [day.counted.length, day.workedMin]]),
  );
}

describe('work dates', () => {
  const mondayNightTuesdayAfternoon = [
    null,
    { start: '18:00', end: '07:00' },
    { start: '14:00', end: '20:00' },
    null,
    null,
    null,
    null,
  ];
  // prettier-ignore
  test.each([
    ['an exit at 02:00 ends the day before', { punches: { 7: '08:00 12:00 13:00', 8: '02:00 08:40 12:00 13:00 17:00' } }, { 7: [4, 1020], 8: [4, 440] }],
    ['so does one that is added', { punches: { 7: '08:00 12:00 13:00', 8: '08:40 12:00 13:00 17:00' }, corrections: [added(7, '26:00')] }, { 7: [4, 1020], 8: [4, 440] }],
    ['a shift of 24 hours is one day', { schedule: week('07:00–07:00/60'), punches: { 7: '06:55', 8: '07:03' } }, { 7: [2, 1388] }],
    ["a night on a day off is its first date's", { punches: { 12: '22:00', 13: '06:00' } }, { 12: [2, 420] }],
    ["a night worker's Sunday is one day", { schedule: nights, punches: { 13: '08:00 12:00 13:00 17:00' } }, { 13: [4, 480] }],
    ['the last night before a change to mornings stays whole', { history: [terms({ schedule: nights }), terms({ schedule: week('06:00–15:00/60'), effectiveOn: date(8) })], punches: { 7: '22:00', 8: '06:04' } }, { 7: [2, 424] }],
    ['nights with no schedule are nights', { schedule: null, punches: { 7: '22:00', 8: '06:00 22:00', 9: '06:00' } }, { 7: [2, 480], 8: [2, 480] }],
    ["a forgotten exit is not closed by the next day's entry", { punches: { 7: '08:00 12:00 13:00', 8: '08:00' } }, { 7: [3, 240], 8: [1, 0] }],
    ['nor by an early one', { punches: { 7: '08:00 12:00 13:00', 8: '05:30' } }, { 7: [3, 240], 8: [1, 0] }],
    ["a Friday's forgotten entry leaves Saturday alone", { punches: { 11: '12:00 13:00 17:00', 12: '08:00 12:00' } }, { 11: [3, 60], 12: [2, 240] }],
    ['an entry before midnight is for the shift that follows', { schedule: week('00:00–08:00/60'), punches: { 6: '23:55', 7: '08:02' } }, { 7: [2, 427] }],
    ['a night and an afternoon are two days', { schedule: week(undefined, { cycle: mondayNightTuesdayAfternoon }), punches: { 7: '18:05', 8: '07:15 14:00 20:00' } }, { 7: [2, 730], 8: [2, 360] }],
    ['a punch can be moved back', { punches: { 7: '08:00 12:00 13:00', 8: '05:30 08:00 17:00' }, corrections: [moved(8, '05:30', 7)] }, { 7: [4, 1230], 8: [2, 480] }],
    ['or on', { punches: { 7: '08:00 12:00 13:00', 8: '03:00 12:00' }, corrections: [moved(8, '03:00', 8)] }, { 7: [3, 240], 8: [2, 480] }],
    ['an added entry takes the real exit with it', { schedule: null, punches: { 8: '06:00' }, corrections: [added(7, '22:00')] }, { 7: [2, 480] }],
  ])('%s', (_name, given, expected) => {
    expect(outline(given)).toEqual(expected);
  });

  test('the morning after a late exit is late by its own entry', () => {
    const punches = punchesOn(7, '08:00 12:00 13:00 26:00 32:40 36:00 37:00 41:00');
    expect(daysOf({ punches }, 8)).toMatchObject([{ status: 'late', lateMin: 30, alerts: ['short_rest'] }]);
  });

  test.each([
    [week(), '08:00 12:00 13:00', '02:00', '26:00'],
    [week(), '12:00 13:00 17:00', '02:00', '02:00'],
    [week(), '08:00 12:00 13:00', '07:00', '07:00'],
    [nights, '', '22:00', '22:00'],
    [nights, '', '06:00', '30:00'],
    [null, '22:00', '06:00', '30:00'],
    [null, '17:00', '06:00', '06:00'],
  ])('a forgotten time is read by the marks around it (%#)', (schedule, punches, time, meant) => {
    const soFar = { day: dayOfDate(date(7)), counted: punchesOn(7, punches).map(({ minute }) => minute) };
    expect(momentOnWorkDate(factsOf({ schedule }).calendar, soFar, time)).toBe(at(7, meant));
  });
});

describe('pairs', () => {
  test.each([
    ['08:00 14:00', 360],
    ['08:00 14:01', 360],
    ['08:00 15:01', 361],
    ['08:00 08:02 08:04 12:00', 240],
    ['08:00 08:03', 3],
  ])('%s is %i minutes', (times, workedMin) => {
    expect(dayOn(7, times)).toMatchObject({ workedMin, incomplete: false });
  });

  test('count the hours really worked on a night when the clocks change', () => {
    const punches = ['2018-11-03T22:00-03:00', '2018-11-04T04:00-02:00'].map((time) => ({
      minute: minuteOf(time),
    }));
    const day = dayOfDate('2018-11-03');
    expect(computeTimesheet(factsOf({ schedule: nights, punches }), day, day, Infinity)).toMatchObject([
      { workedMin: 300, hours: { nightClock: 300 } },
    ]);
  });

  test('a second entry 4 minutes after the first is pointed out, and can be disregarded', () => {
    const times = '07:00 07:04 12:00 13:00 17:00';
    expect(likelyRepeat(dayOn(7, times))?.id).toBe('7 07:04');
    expect(likelyRepeat(dayOn(7, '08:00 12:00 13:00'))).toBeNull();
    expect(dayOn(7, times, { corrections: [disregarded(7, '07:04')] })).toMatchObject({
      incomplete: false,
      workedMin: 540,
    });
  });

  test('an added entry is not doubled when the real punch turns up', () => {
    for (const times of ['17:00', '08:01 17:00'])
      expect(dayOn(7, times, { corrections: [added(7, '08:00')] })).toMatchObject({
        lateMin: 0,
        workedMin: 480,
      });
  });

  test('a punch disregarded twice takes no other with it, even where ids are not read', () => {
    const punches = punchesOn(7, '08:00 08:00 17:00').map(({ minute }) => ({ minute }));
    const [{ marks }] = daysOf({ punches, corrections: [disregarded(7, '08:00'), disregarded(7, '08:00')] });
    expect(marks.map(({ kind }) => kind)).toEqual(['disregarded', 'entry', 'exit']);
  });
});
