import { expect, test } from 'vitest';
import { toScheduleCycle } from '../schedules/versions.ts';
import { dayOfDate } from '../time/calendar.ts';
import { scheduleWarnings } from './limits.ts';

const shift = (start: string, end: string, breakMin?: number) => ({ start, end, breakMin });
const on = (weekdays: number[], hours) => weekdays.map((weekday) => ({ weekday, ...hours }));
const OFFICE = on([1, 2, 3, 4, 5], shift('08:00', '17:00'));
const SIX_BY_ONE = [...OFFICE, ...on([6], shift('08:00', '12:00'))];
const FORTY_TWO = on([1, 2, 3, 4, 5], shift('08:00', '17:24'));

const warningsOf = (fields, from = '2027-01-04') =>
  scheduleWarnings(toScheduleCycle({ breakMin: 60, toleranceMin: 10, ...fields }), dayOfDate(from));

test('a week of 44 hours and one rest day is warned of only from the first whole week after 2026-12-16', () => {
  expect(warningsOf({ days: SIX_BY_ONE }, '2026-09-07')).toEqual([]);
  expect(warningsOf({ days: SIX_BY_ONE }, '2026-12-07')).toEqual([
    { code: 'week_too_long', date: '2026-12-21', planned: 44 * 60, limit: 42 * 60 },
    { code: 'too_few_rest_days', date: '2026-12-21', planned: 1, limit: 2 },
  ]);
});

test('42 hours are too many from 2027-12-16', () => {
  expect(warningsOf({ days: FORTY_TWO }).map(({ code }) => code)).toEqual(['day_needs_agreement']);
  expect(warningsOf({ days: FORTY_TWO }, '2027-12-06')[0]).toMatchObject({
    date: '2027-12-20',
    limit: 40 * 60,
  });
});

test.each([
  ['an office week', { days: OFFICE }, []],
  ['12x36', { regime: '12x36', cycle: [shift('19:00', '07:00'), null] }, []],
  [
    '12x36 with no break',
    { regime: '12x36', cycle: [shift('07:00', '19:00', 0), null] },
    ['break_too_short'],
  ],
  ['12 hours outside 12x36', { cycle: [shift('07:00', '19:00'), null] }, ['week_too_long', 'day_too_long']],
  ['five hours with no break', { days: on([1], shift('08:00', '13:00')) }, ['break_too_short']],
  [
    'closing, then opening',
    { days: [...on([1], shift('14:00', '23:00')), ...on([2], shift('06:00', '15:00'))] },
    ['rest_too_short'],
  ],
  [
    'seven on and seven off',
    { cycle: [null, null, ...Array(7).fill(shift('08:00', '12:00')), ...Array(5).fill(null)] },
    ['seventh_day'],
  ],
  ['every Sunday', { days: on([0], shift('08:00', '12:00')) }, ['no_sunday_off', 'sundays_in_commerce']],
])('%s', (_name, fields, codes) => {
  expect(warningsOf(fields).map(({ code }) => code)).toEqual(codes);
});
