import { toWallMinute } from '../time/zones.ts';
import type { WorkCalendar } from '../timesheet/calendars.ts';
import type { OvertimeAtRate } from '../timesheet/contract.ts';
import type { ImportedTotals, TimesheetDay } from '../timesheet/day.ts';
import { NIGHT_FACTOR } from '../timesheet/night.ts';
import { addOvertime } from '../timesheet/overtime.ts';
import type { Heading } from './heading.ts';
import type { Written } from './layout.ts';
import { ACJEF } from './layouts.ts';
import { collectSchedules, timesOf } from './schedule-codes.ts';
import { finishTreated, startTreated, type Workforce } from './write-treated.ts';

type ShiftRecord = Written<typeof ACJEF.shift>;

/** The file gives premiums in tenths of a percent. */
const TENTHS = 10;
const UNUSED_GROUP = { minutes: 0, premium: 0, mode: 'D' } as const;
const [BALANCE_OVER, BALANCE_UNDER] = [1, 2];

/** Day and night overtime never share a group. */
function groupsOf(overtime: OvertimeAtRate[]): { minutes: number; premium: number; mode: 'D' | 'N' }[] {
  return overtime
    .flatMap(({ percent, day, night }) => [
      { minutes: day, premium: percent * TENTHS, mode: 'D' as const },
      { minutes: night, premium: percent * TENTHS, mode: 'N' as const },
    ])
    .filter(({ minutes }) => minutes > 0);
}

function shiftRecord(
  lineNumber: number,
  worker: string,
  scheduleCode: number,
  day: TimesheetDay,
): ShiftRecord {
  const { hours, basis } = day;
  const [firstEntry] = day.counted;
  const [first = UNUSED_GROUP, second = UNUSED_GROUP, third = UNUSED_GROUP, fourth = UNUSED_GROUP] = groupsOf(
    hours.overtime,
  );
  const balance = hours.bankCredit - hours.bankDebit;
  return {
    lineNumber,
    worker,
    day: day.day,
    firstEntry: firstEntry === undefined ? null : toWallMinute(day.plan.zone, firstEntry),
    scheduleCode,
    dayMin: hours.normal - basis.normalNightMin,
    nightMin: basis.normalNightMin,
    overtime1: first.minutes,
    premium1: first.premium,
    mode1: first.mode,
    overtime2: second.minutes,
    premium2: second.premium,
    mode2: second.mode,
    overtime3: third.minutes,
    premium3: third.premium,
    mode3: third.mode,
    overtime4: fourth.minutes,
    premium4: fourth.premium,
    mode4: fourth.mode,
    missingMin: hours.missing,
    balanceSign: balance < 0 ? BALANCE_UNDER : BALANCE_OVER,
    balanceMin: Math.abs(balance),
  };
}

/** The hours in a shift record of another system's file. */
export function hoursInAcjef(columns: string): ImportedTotals['hours'] {
  const record = ACJEF.shift.read(columns);
  const overtime: OvertimeAtRate[] = [];
  for (const group of [1, 2, 3, 4] as const) {
    const minutes = record[`overtime${group}`] ?? 0;
    const night = record[`mode${group}`] === 'N' ? minutes : 0;
    addOvertime(overtime, {
      percent: (record[`premium${group}`] ?? 0) / TENTHS,
      day: minutes - night,
      night,
    });
  }
  const nightReduced = overtime.reduce((sum, { night }) => sum + night, record.nightMin ?? 0);
  const normal = (record.dayMin ?? 0) + (record.nightMin ?? 0);
  return { normal, overtime, nightReduced, nightClock: Math.round(nightReduced / NIGHT_FACTOR) };
}

/** Another system's figures go out as they came in, except for missed hours that were excused since. */
function withImportedFigures(record: ShiftRecord, { importedTotals }: TimesheetDay): ShiftRecord {
  if (!importedTotals) return record;
  const { lineNumber, worker, scheduleCode, missingMin, ...imported } = ACJEF.shift.read(
    importedTotals.acjefColumns,
  );
  return { ...record, ...Object.fromEntries(Object.entries(imported).filter(([, value]) => value !== null)) };
}

/** A record stands for a shift that was worked or missed. */
function hasRecord({ status, counted, hours }: TimesheetDay): boolean {
  return counted.length > 0 || hours.missing > 0 || (status !== null && status !== 'off');
}

/** The file lists its schedules before its days, so it takes everyone's `calendars` first. */
export async function* writeAcjef(
  heading: Heading,
  calendars: AsyncIterable<WorkCalendar>,
  workforce: Workforce<TimesheetDay>,
): AsyncGenerator<Uint8Array> {
  const sheet = startTreated(heading);
  const { schedules, codeOf } = await collectSchedules(calendars, heading, ({ zone }, shift) =>
    timesOf(zone, shift),
  );
  for (const [index, { start, end, pause }] of schedules.entries()) {
    const times = { start, end, breakStart: pause?.start ?? 0, breakEnd: pause?.end ?? 0 };
    sheet.add(ACJEF.schedule, { lineNumber: sheet.lineCount + 1, scheduleCode: index + 1, ...times });
  }
  yield* finishTreated(sheet, workforce, (worker, day) => {
    if (!hasRecord(day)) return;
    const record = shiftRecord(sheet.lineCount + 1, worker, codeOf(day.plan), day);
    sheet.add(ACJEF.shift, withImportedFigures(record, day));
  });
}
