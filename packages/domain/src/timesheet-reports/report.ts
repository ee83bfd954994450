import { z } from 'zod';
import { DAY_MINUTES, type Minutes, timeOfMinutes } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import { dayHours } from '../timesheet/contract.ts';
import type { TimesheetDay } from '../timesheet/day.ts';
import { LEAVE_KINDS } from '../timesheet/leave.ts';
import type { TimeMark } from '../timesheet/marks.ts';
import { endedIncomplete, isUnjustifiedAbsence } from '../timesheet/totals.ts';

const reportMark = z.object({
  time: z.string(),
  /** 1 for a time after the midnight that ends its work date, and -1 for one on the evening before. */
  dayOffset: z.number(),
  kind: z.enum(['punched', 'added', 'disregarded', 'preassigned']),
});
export type ReportMark = z.output<typeof reportMark>;

const reportDay = z.object({
  date: z.string(),
  shift: z
    .object({ start: z.string(), end: z.string(), breakMin: z.number(), flexible: z.boolean() })
    .nullable(),
  holiday: z.string().nullable(),
  marks: z.array(reportMark),
  leave: z.array(
    z.object({ kind: z.enum(LEAVE_KINDS), fromTime: z.string().nullable(), toTime: z.string().nullable() }),
  ),
  remarks: z.array(
    z.enum(['rest', 'absent', 'incomplete', 'excused', 'imported', 'lostRest', 'beforeStart']),
  ),
  workedMin: z.number(),
  hours: dayHours,
});
export type ReportDay = z.output<typeof reportDay>;

const reportTotals = z.object({
  workedMin: z.number(),
  hours: dayHours,
  absentDates: z.array(z.string()),
  lostRestDates: z.array(z.string()),
  holidayMin: z.number().optional(),
  bank: z
    .object({ openingMin: z.number(), paidMin: z.number(), deductedMin: z.number(), balanceMin: z.number() })
    .nullable(),
});
export type ReportTotals = z.output<typeof reportTotals>;

/**
 * One person's Espelho de Ponto, as both the PDF and the phone show it. It passes through many hands,
 * so it holds nothing that anyone wrote in a justification or a note.
 */
export const timesheetReport = z.object({
  personId: z.string(),
  from: z.string(),
  to: z.string(),
  /** Some of its days are not closed, and may still change. */
  draft: z.boolean(),
  employer: z.object({ legalName: z.string(), cnpj: z.string(), address: z.string() }),
  employee: z.object({
    name: z.string(),
    cpf: z.string().nullable(),
    pis: z.string().nullable(),
    employeeNumber: z.string().nullable(),
    jobTitle: z.string().nullable(),
    hiredOn: z.string().nullable(),
    lastDay: z.string().nullable(),
  }),
  /** Only if the period has days before it. */
  timekeepingStartsOn: z.string().optional(),
  days: z.array(reportDay),
  totals: reportTotals,
});
export type TimesheetReport = z.output<typeof timesheetReport>;

function kindOf({ kind, punch }: TimeMark): ReportMark['kind'] {
  if (kind === 'repeat' || kind === 'disregarded') return 'disregarded';
  return punch ? 'punched' : 'added';
}

function toReportDay(day: TimesheetDay, { lostRestDates }: ReportTotals): ReportDay {
  const { date, plan, leave, workedMin, hours } = day;
  const { zone, shift, holiday, regime } = plan;
  const timeOf = (minute: number): string => timeOfMinutes(toWallMinute(zone, minute) % DAY_MINUTES);
  const pause = day.basis.preassignedBreak;
  const marks = [
    ...day.marks.map((mark) => ({ minute: mark.minute, kind: kindOf(mark) })),
    ...(pause ? [pause.start, pause.end] : []).map((minute) => ({ minute, kind: 'preassigned' as const })),
  ];
  const remarks: Record<ReportDay['remarks'][number], boolean> = {
    rest: regime !== null && !shift && !holiday && leave.length === 0,
    absent: isUnjustifiedAbsence(day),
    incomplete: endedIncomplete(day),
    excused: hours.excused > 0 && leave.length === 0,
    imported: day.importedTotals !== null,
    lostRest: lostRestDates.includes(date),
    beforeStart: plan.timekeepingStartsOn !== undefined,
  };
  return {
    date,
    shift: shift && {
      start: timeOf(shift.start),
      end: timeOf(shift.end),
      breakMin: shift.breakMin,
      flexible: regime === 'flexible',
    },
    holiday,
    marks: marks
      .sort((a, b) => a.minute - b.minute)
      .map(({ minute, kind }) => ({
        time: timeOf(minute),
        dayOffset: Math.floor(toWallMinute(zone, minute) / DAY_MINUTES) - day.day,
        kind,
      })),
    leave: leave.map(({ kind, fromTime, toTime }) => ({ kind, fromTime, toTime })),
    remarks: reportDay.shape.remarks.element.options.filter((remark) => remarks[remark]),
    workedMin,
    hours,
  };
}

/** The days of a contract, and any others that were worked. */
export function reportDays(days: readonly TimesheetDay[], totals: ReportTotals): ReportDay[] {
  return days
    .filter((day) => day.employed || day.marks.length > 0 || day.importedTotals)
    .map((day) => toReportDay(day, totals));
}

/** The time worked, with each 52:30 of night counted as an hour. */
export function reducedDuration({ workedMin, hours }: Pick<ReportDay, 'workedMin' | 'hours'>): Minutes {
  return workedMin + hours.nightReduced - hours.nightClock;
}
