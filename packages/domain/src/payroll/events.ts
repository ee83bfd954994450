import type { PayrollTotals } from '../closings/contract.ts';
import type { Language, Translated } from '../language.ts';
import { LEAVE_NAMES } from '../leaves/names.ts';
import type { Minutes } from '../time/calendar.ts';
import { LEAVE_EFFECTS, type LeaveKind, suspendsContract } from '../timesheet/leave.ts';

const EVENT_NAMES = {
  normal: { en: 'Normal hours', pt: 'Horas normais' },
  overtime: { en: 'Overtime %', pt: 'Horas extras %' },
  night_overtime: { en: 'Night overtime % (already reduced)', pt: 'Horas extras noturnas % (já reduzidas)' },
  night: { en: 'Night premium (hours already reduced)', pt: 'Adicional noturno (horas já reduzidas)' },
  holiday: { en: 'Holiday worked, to pay double', pt: 'Feriado trabalhado, a pagar em dobro' },
  break_short: { en: 'Break not taken', pt: 'Intrajornada suprimida' },
  rest_short: { en: 'Rest between shifts not taken', pt: 'Interjornada suprimida' },
  bank_paid: { en: 'Bank hours to pay', pt: 'Banco de horas a pagar' },
  bank_deducted: { en: 'Bank hours to deduct', pt: 'Banco de horas a descontar' },
  missing: { en: 'Lateness and hours missed', pt: 'Atrasos e faltas parciais' },
  absence: { en: 'Absence', pt: 'Falta' },
  lost_rest: { en: 'Weekly rest lost', pt: 'DSR perdido' },
  leave: { en: 'Leave', pt: 'Afastamento' },
  leave_hours: { en: 'Hours of leave', pt: 'Horas de afastamento' },
} satisfies Record<string, Translated>;
type EventKind = keyof typeof EVENT_NAMES;

/** One thing for payroll to pay, deduct or know of. */
export interface PayrollEntry {
  /** A kind and, after a colon, its rate or kind of leave: "night", "overtime:50", "leave:vacation". */
  event: string;
  /** An entry is either hours or whole days. */
  minutes: Minutes;
  dates: string[];
}

export interface PayrollPerson {
  name: string;
  cpf: string | null;
  employeeNumber: string | null;
  establishment: { id: string; cnpj: string };
  entries: PayrollEntry[];
}

const partsOf = (event: string): [EventKind, string?] => event.split(':') as [EventKind, string?];

export function isPayrollEvent(event: string): boolean {
  const [kind, detail] = partsOf(event);
  if (kind === 'overtime' || kind === 'night_overtime') return Number(detail) > 0;
  if (kind === 'leave' || kind === 'leave_hours') return Object.hasOwn(LEAVE_EFFECTS, detail ?? '');
  return Object.hasOwn(EVENT_NAMES, event);
}

export function payrollEntries({
  hours,
  bank,
  leave,
  holidayMin,
  absentMin,
  absentDates,
  lostRestDates,
}: PayrollTotals): PayrollEntry[] {
  type Event = EventKind | `${EventKind}:${string}`;
  const inHours = (event: Event, minutes = 0): PayrollEntry => ({ event, minutes, dates: [] });
  const inDays = (event: Event, dates: string[]): PayrollEntry => ({ event, minutes: 0, dates });
  return [
    inHours('normal', hours.normal),
    ...hours.overtime.map(({ percent, day }) => inHours(`overtime:${percent}`, day)),
    ...hours.overtime.map(({ percent, night }) => inHours(`night_overtime:${percent}`, night)),
    inHours('night', hours.nightReduced),
    inHours('holiday', holidayMin),
    inHours('break_short', hours.breakShort),
    inHours('rest_short', hours.restShort),
    inHours('bank_paid', bank?.paidMin),
    inHours('bank_deducted', bank?.deductedMin),
    // A whole absence goes by its date, and must not be deducted again as hours.
    inHours('missing', hours.missing - absentMin),
    inDays('absence', absentDates),
    inDays('lost_rest', lostRestDates),
    ...leave.flatMap(({ kind, dates, minutes }) => [
      inDays(`leave:${kind}`, dates),
      inHours(`leave_hours:${kind}`, minutes),
    ]),
  ].filter(({ minutes, dates }) => minutes > 0 || dates.length > 0);
}

/** A monthly wage already covers normal hours, and payroll programs take days of leave through screens of their own. */
export function changesPay(event: string): boolean {
  const [kind, detail] = partsOf(event);
  if (kind === 'leave_hours') return suspendsContract(detail as LeaveKind);
  return kind !== 'normal' && kind !== 'leave';
}

export function compareEvents(a: string, b: string): number {
  const rank = (event: string): number => Object.keys(EVENT_NAMES).indexOf(partsOf(event)[0]);
  return rank(a) - rank(b) || a.localeCompare(b, 'en', { numeric: true });
}

export function payrollEventName(event: string, language: Language): string {
  const [kind, detail] = partsOf(event);
  const name = EVENT_NAMES[kind][language];
  if (detail === undefined) return name;
  if (kind !== 'leave' && kind !== 'leave_hours')
    return name.replace('%', `${Number(detail).toLocaleString(language)}%`);
  const counted = { en: ' (already among the absences)', pt: ' (já incluída nas faltas)' }[language];
  return `${name}: ${LEAVE_NAMES[detail as LeaveKind][language]}${LEAVE_EFFECTS[detail as LeaveKind] === 'deducted' ? counted : ''}`;
}
