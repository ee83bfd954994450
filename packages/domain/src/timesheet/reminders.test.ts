import { expect, test } from 'vitest';
import { addDays, MINUTE_MS, minuteOf } from '../time/calendar.ts';
import { wallClock } from '../time/zones.ts';
import { plannedReminders } from './reminders.ts';

const zone = 'America/Sao_Paulo';
const at = (dayAndTime: string) => minuteOf(`2026-12-${dayAndTime.replace(' ', 'T')}-03:00`);

/** Eight-hour shifts from the 7th on. Gives each reminder as "07 07:50 startsSoon". */
function remindersOf({ start = '08:00', count = 1, flexible = false }, now: string, ...punches: string[]) {
  const days = Array.from({ length: count }, (_, index) => {
    const shiftStart = at(`07 ${start}`) + index * 1440;
    const shift = { start: shiftStart, end: shiftStart + 480, breakMin: 60, breakStart: null };
    return {
      date: addDays('2026-12-07', index),
      zone,
      startsAt: at('07 00:00') + index * 1440,
      shift,
      flexible,
      counted: [],
    };
  });
  const newPunches = punches.map((time) => ({ id: time, minute: at(time) }));
  return plannedReminders({ days, zone, newPunches }, at(now)).map(({ kind, at }) => {
    const { date, time } = wallClock(zone, at * MINUTE_MS);
    return `${date.slice(8)} ${time} ${kind}`;
  });
}

test('each punch cancels the reminders that asked for it, even before it has synced', () => {
  expect(remindersOf({}, '07 07:00')).toEqual([
    '07 07:50 startsSoon',
    '07 08:05 entryMissing',
    '07 16:00 ends',
  ]);
  expect(remindersOf({}, '07 07:45', '07 07:45')).toEqual(['07 16:00 ends', '07 16:15 exitMissing']);
  expect(remindersOf({}, '07 13:00', '07 07:45', '07 12:00', '07 13:00')).toHaveLength(2);
  expect(remindersOf({}, '07 15:58', '07 07:45', '07 12:00', '07 13:00', '07 15:58')).toEqual([]);
});

test("a night shift's exit leaves the reminders of the next night, which is on the same date", () => {
  expect(remindersOf({ start: '22:00', count: 2 }, '08 06:02', '07 22:00', '08 06:02')).toEqual([
    '08 21:50 startsSoon',
    '08 22:05 entryMissing',
    '09 06:00 ends',
  ]);
});

test('flexible hours have none, and a long plan stops at what a phone keeps', () => {
  expect(remindersOf({ flexible: true }, '07 07:00')).toEqual([]);
  const many = remindersOf({ count: 42 }, '07 08:00');
  expect([many.length, many[0]]).toEqual([60, '07 08:05 entryMissing']);
});
