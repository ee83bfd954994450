import {
  type AttendanceEntry,
  DAY_MINUTES,
  type DayExplanation,
  type DayRecord,
  figuresForSupervisor,
  type LeaveFigures,
  likelyRepeat,
  type MarkedPunch,
  type Span,
  type TimesheetDay,
  toWallMinute,
} from '@batente/domain';
import type { Actor } from '../../context.ts';
import type { Employee, PunchWith } from '../../repositories/timesheet-facts.ts';
import { seesAsSupervisor } from '../access.ts';
import { timeAt } from './time-at.ts';

export const SHOWN_PUNCH_FIELDS = ['id', 'nsr', 'at', 'syncedAt', 'method', 'siteId', 'flags'] as const;

const figuresFor = (viewer: Actor, person: Employee, day: TimesheetDay): LeaveFigures =>
  seesAsSupervisor(viewer, person.id) ? figuresForSupervisor(day) : day;

export function outlineOf(
  viewer: Actor,
  person: Employee,
  day: TimesheetDay,
): Omit<AttendanceEntry, 'times'> {
  const { date, status, lateMin, workedMin, incomplete, ended, employed, alerts, closed } = day;
  const { hours, excused, leave } = figuresFor(viewer, person, day);
  const { zone, shift, regime, timekeepingStartsOn } = day.plan;
  const { preassignedBreak } = day.basis;
  return {
    date,
    status,
    lateMin,
    workedMin,
    incomplete,
    ended,
    employed,
    timekeepingStartsOn,
    excused,
    hours,
    alerts,
    closed,
    personId: person.id,
    personName: person.displayName,
    deductedBreakMin: preassignedBreak ? preassignedBreak.end - preassignedBreak.start : 0,
    imported: day.importedTotals !== null,
    timezone: zone,
    shift: shift && {
      start: timeAt(zone, shift.start),
      end: timeAt(zone, shift.end),
      breakMin: shift.breakMin,
    },
    flexible: regime === 'flexible',
    hasSchedule: regime !== null,
    leave: leave.map(({ kind, fromTime, toTime }) => ({ kind, fromTime, toTime })),
  };
}

function explanationOf({ basis }: LeaveFigures, zone: string): DayExplanation {
  const stretchOf = ({ start, end }: Span): DayExplanation['night'][number] => ({
    start: timeAt(zone, start),
    end: timeAt(zone, end),
    minutes: end - start,
  });
  return {
    ...basis,
    preassignedBreak: basis.preassignedBreak && stretchOf(basis.preassignedBreak),
    overtime: basis.overtime.map(stretchOf),
    missing: basis.missing.map(stretchOf),
    excused: basis.excused.map(stretchOf),
    night: basis.night.map(stretchOf),
  };
}

export function describeDay(
  viewer: Actor,
  person: Employee,
  day: TimesheetDay<PunchWith<keyof MarkedPunch>>,
): Omit<DayRecord, 'justifications'> {
  const { zone, holiday } = day.plan;
  // Spreading an object of this size takes as long as computing the day.
  return Object.assign(outlineOf(viewer, person, day), {
    holiday,
    explanation: explanationOf(figuresFor(viewer, person, day), zone),
    likelyRepeatPunchId: likelyRepeat(day)?.id ?? null,
    latePunches: day.latePunches.map((punch) => ({ time: timeAt(zone, punch.minute), punch })),
    marks: day.marks.map(({ minute, kind, moved, punch }) => ({
      time: timeAt(zone, minute),
      dayOffset: Math.floor(toWallMinute(zone, minute) / DAY_MINUTES) - day.day,
      kind,
      moved,
      punch,
    })),
  });
}
