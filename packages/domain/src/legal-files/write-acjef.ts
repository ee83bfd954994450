import { createWorkCalendar, type DayPlan, type Span } from '../days/work-calendar.ts';
import type { ScheduleTerm } from '../schedules/contract.ts';
import { DAY_MINUTES, dayOfDate, minuteOf } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import type { Heading } from './heading.ts';
import { centredBreak, labourHours } from './labour-code.ts';
import type { Sheet, Written } from './layout.ts';
import { ACJEF } from './layouts.ts';
import { finishTreated, startTreated, type TreatedDay, type Workforce } from './write-treated.ts';

type ShiftRecord = Written<typeof ACJEF.shift>;

/** Article 59's least premium, 50%, in tenths of a percent. */
const OVERTIME_PREMIUM = 500;
const UNSCHEDULED = 0;

/** A shift's hours as minutes of its own date, which are the same from one week to the next. */
function wallHours(day: number, zone: string, { start, end }: Span): Span {
  const midnight = day * DAY_MINUTES;
  return { start: toWallMinute(zone, start) - midnight, end: toWallMinute(zone, end) - midnight };
}

const keyOf = ({ start, end }: Span, breakMin: number): number =>
  (end * DAY_MINUTES + start) * DAY_MINUTES + breakMin;

/** Gives a code and a record to each set of hours that anyone is to work in the period. */
function addSchedules(
  sheet: Sheet,
  { company, from, to }: Heading,
  allTerms: Iterable<ScheduleTerm[]>,
): (day: number, plan: DayPlan) => number {
  const codes = new Map<number, number>();
  const calendars = [...allTerms].map((terms) => createWorkCalendar(terms, company.timezone));
  for (let day = dayOfDate(from); day <= dayOfDate(to); day++) {
    for (const { zone, shift, breakMin } of calendars.map((calendar) => calendar.planOn(day))) {
      const hours = shift && wallHours(day, zone, shift);
      if (!hours || codes.has(keyOf(hours, breakMin))) continue;
      codes.set(keyOf(hours, breakMin), codes.size + 1);
      const pause = breakMin > 0 ? centredBreak(hours, breakMin) : { start: 0, end: 0 };
      sheet.add(ACJEF.schedule, {
        lineNumber: sheet.lineCount + 1,
        scheduleCode: codes.size,
        ...hours,
        breakStart: pause.start,
        breakEnd: pause.end,
      });
    }
  }
  return (day, { zone, shift, breakMin }) => {
    const code = shift ? codes.get(keyOf(wallHours(day, zone, shift), breakMin)) : UNSCHEDULED;
    if (code === undefined) throw new Error('A schedule changed while its ACJEF was being written.');
    return code;
  };
}

function shiftRecord(
  lineNumber: number,
  worker: string,
  scheduleCode: number,
  day: TreatedDay,
  now: number,
): ShiftRecord {
  // Someone who is still at work has missed nothing since their last entry.
  const openEntry = day.incomplete && !day.ended ? day.counted.at(-1) : undefined;
  const { ordinary, overtime, missingMin } = labourHours(day, openEntry ?? now);
  const [firstEntry] = day.counted;
  // Day and night overtime never share a group, and the groups are filled from the first.
  const onlyNight = overtime.dayMin === 0 && overtime.nightMin > 0;
  const [first, second] = onlyNight ? [overtime.nightMin, 0] : [overtime.dayMin, overtime.nightMin];
  return {
    lineNumber,
    worker,
    day: day.day,
    firstEntry: firstEntry === undefined ? null : toWallMinute(day.plan.zone, firstEntry),
    scheduleCode,
    dayMin: ordinary.dayMin,
    nightMin: ordinary.nightMin,
    overtime1: first,
    premium1: first && OVERTIME_PREMIUM,
    mode1: onlyNight ? 'N' : 'D',
    overtime2: second,
    premium2: second && OVERTIME_PREMIUM,
    mode2: second > 0 ? 'N' : 'D',
    overtime3: 0,
    premium3: 0,
    mode3: 'D',
    overtime4: 0,
    premium4: 0,
    mode4: 'D',
    missingMin: day.excused || !day.employed ? 0 : missingMin,
    balanceSign: 1,
    balanceMin: 0,
  };
}

/** Another system's figures go out as they came in, but for missed hours that were excused since. */
function withImportedFigures(record: ShiftRecord, { importedTotals, excused }: TreatedDay): ShiftRecord {
  if (!importedTotals) return record;
  const { lineNumber, worker, scheduleCode, ...imported } = ACJEF.shift.read(importedTotals.acjefColumns);
  if (excused) imported.missingMin = 0;
  return { ...record, ...Object.fromEntries(Object.entries(imported).filter(([, value]) => value !== null)) };
}

/** A record stands for a shift that was worked or missed. */
function hasRecord({ status, counted }: TreatedDay): boolean {
  return counted.length > 0 || (status !== null && status !== 'off');
}

export function writeAcjef(
  heading: Heading,
  allTerms: Iterable<ScheduleTerm[]>,
  workforce: Workforce,
): AsyncGenerator<Uint8Array> {
  const now = minuteOf(heading.now);
  const sheet = startTreated(heading);
  const codeOf = addSchedules(sheet, heading, allTerms);
  return finishTreated(sheet, workforce, (worker, day) => {
    if (!hasRecord(day)) return;
    const record = shiftRecord(sheet.lineCount + 1, worker, codeOf(day.day, day.plan), day, now);
    sheet.add(ACJEF.shift, withImportedFigures(record, day));
  });
}
