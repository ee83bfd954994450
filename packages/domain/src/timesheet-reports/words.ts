import type { Language, Translated } from '../language.ts';
import { LEAVE_NAMES } from '../leaves/names.ts';
import { formatDate, timeOfMinutes } from '../time/calendar.ts';
import { reducedDuration, type ReportDay, type ReportMark, type ReportTotals } from './report.ts';

const en = {
  flexible: 'Flexible',
  remarks: {
    rest: 'Rest day',
    absent: 'Absent',
    incomplete: 'A punch is missing',
    excused: 'Excused',
    imported: 'Imported totals',
    lostRest: 'Weekly rest lost',
    beforeStart: 'Before the start',
  },
  start: (date: string): string =>
    `Start of time-keeping: ${formatDate(date)}. Earlier days count no absence or lateness.`,
  marksKey: 'i added · d disregarded · p pre-assigned break · + next day · − day before',
  totals: {
    expected: 'Expected',
    worked: 'Worked',
    duration: 'Worked, with night reduced',
    normal: 'Normal hours',
    overtime: 'Overtime',
    nightOvertime: 'Night overtime',
    night: 'Night hours, reduced',
    holiday: 'Holiday worked, paid double',
    missing: 'Missing',
    absences: 'Days absent',
    lostRest: 'Weekly rests lost',
    excused: 'Excused',
    breakShort: 'Break not taken',
    restShort: 'Rest between shifts not taken',
    bankOpening: 'Bank: previous balance',
    bankCredit: 'Bank: credits',
    bankDebit: 'Bank: debits',
    bankAdjusted: 'Bank: entered by HR',
    bankPaid: 'Bank: paid',
    bankDeducted: 'Bank: deducted',
    bankBalance: 'Bank: balance',
  },
};

const pt: typeof en = {
  flexible: 'Flexível',
  remarks: {
    rest: 'Folga',
    absent: 'Falta',
    incomplete: 'Marcação faltando',
    excused: 'Abono',
    imported: 'Totais importados',
    lostRest: 'DSR perdido',
    beforeStart: 'Antes do início',
  },
  start: (date) =>
    `Início do controle de ponto: ${formatDate(date)}. Antes disso não se apuram faltas nem atrasos.`,
  marksKey: 'i incluída · d desconsiderada · p intervalo pré-assinalado · + dia seguinte · − dia anterior',
  totals: {
    expected: 'Previstas',
    worked: 'Trabalhadas',
    duration: 'Trabalhadas, com hora reduzida',
    normal: 'Horas normais',
    overtime: 'Extras',
    nightOvertime: 'Extras noturnas',
    night: 'Noturnas, já reduzidas',
    holiday: 'Feriado trabalhado, em dobro',
    missing: 'Faltas e atrasos',
    absences: 'Dias de falta',
    lostRest: 'DSRs perdidos',
    excused: 'Abonadas',
    breakShort: 'Intrajornada suprimida',
    restShort: 'Interjornada suprimida',
    bankOpening: 'Banco: saldo anterior',
    bankCredit: 'Banco: créditos',
    bankDebit: 'Banco: débitos',
    bankAdjusted: 'Banco: lançamentos do RH',
    bankPaid: 'Banco: pagas',
    bankDeducted: 'Banco: descontadas',
    bankBalance: 'Banco: saldo',
  },
};

export const REPORT_WORDS: Translated<typeof en> = { en, pt };

/** "160:30", or "-02:00" for a debt. */
export const formatHours = (minutes: number): string =>
  (minutes < 0 ? '-' : '') + timeOfMinutes(Math.abs(minutes));

/** An hour bank's balance: "+08:30", "-00:25" or "00:00". */
export const formatBalance = (minutes: number): string => (minutes > 0 ? '+' : '') + formatHours(minutes);

// The letters are the ordinance's own, from "incluída", "desconsiderada" and "pré-assinalada".
const MARK_LETTERS = { punched: '', added: 'i', disregarded: 'd', preassigned: 'p' };

/** "08:00", or "06:00+i" for a time that was added on the next morning. */
export function markText({ time, dayOffset, kind }: ReportMark): string {
  return time + (dayOffset > 0 ? '+' : dayOffset < 0 ? '−' : '') + MARK_LETTERS[kind];
}

/** "08:00–17:00 (01:00)", with the break in brackets. */
export function shiftText({ shift }: ReportDay, language: Language): string {
  if (!shift) return '';
  const hours = shift.flexible ? REPORT_WORDS[language].flexible : `${shift.start}–${shift.end}`;
  return shift.breakMin > 0 ? `${hours} (${formatHours(shift.breakMin)})` : hours;
}

export function dayNotes({ holiday, leave, remarks }: ReportDay, language: Language): string[] {
  return [
    ...(holiday ? [holiday] : []),
    ...leave.map(
      ({ kind, fromTime, toTime }) =>
        LEAVE_NAMES[kind][language] + (fromTime ? ` ${fromTime}–${toTime}` : ''),
    ),
    ...remarks.map((remark) => REPORT_WORDS[language].remarks[remark]),
  ];
}

export interface TotalLine {
  label: string;
  value: string;
}

/** A month's totals in reading order. Of those that are zero, only the ones that everyone looks for stay. */
export function totalLines(totals: ReportTotals, language: Language): TotalLine[] {
  const words = REPORT_WORDS[language].totals;
  const { hours, bank } = totals;
  const always = (label: string, minutes: number): TotalLine[] => [{ label, value: formatHours(minutes) }];
  const ifAny = (label: string, minutes: number): TotalLine[] => (minutes ? always(label, minutes) : []);
  const count = (label: string, { length }: string[]): TotalLine[] =>
    length ? [{ label, value: String(length) }] : [];

  const overtime = hours.overtime.flatMap(({ percent, day, night }) => [
    ...ifAny(`${words.overtime} ${percent.toLocaleString(language)}%`, day),
    ...ifAny(`${words.nightOvertime} ${percent.toLocaleString(language)}%`, night),
  ]);
  const lines = [
    always(words.expected, hours.expected),
    always(words.worked, totals.workedMin),
    ifAny(words.duration, hours.nightReduced && reducedDuration(totals)),
    always(words.normal, hours.normal),
    overtime.length > 0 ? overtime : always(words.overtime, 0),
    ifAny(words.night, hours.nightReduced),
    ifAny(words.holiday, totals.holidayMin ?? 0),
    always(words.missing, hours.missing),
    count(words.absences, totals.absentDates),
    count(words.lostRest, totals.lostRestDates),
    ifAny(words.excused, hours.excused),
    ifAny(words.breakShort, hours.breakShort),
    ifAny(words.restShort, hours.restShort),
  ];
  if (bank) {
    const beforeAdjustments =
      bank.openingMin + hours.bankCredit - hours.bankDebit - bank.paidMin + bank.deductedMin;
    lines.push(
      [{ label: words.bankOpening, value: formatBalance(bank.openingMin) }],
      ifAny(words.bankCredit, hours.bankCredit),
      ifAny(words.bankDebit, hours.bankDebit),
      ifAny(words.bankAdjusted, bank.balanceMin - beforeAdjustments),
      ifAny(words.bankPaid, bank.paidMin),
      ifAny(words.bankDeducted, bank.deductedMin),
      [{ label: words.bankBalance, value: formatBalance(bank.balanceMin) }],
    );
  }
  return lines.flat();
}
