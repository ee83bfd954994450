import { dayOfDate, minuteOf } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import type { ExportPeriod, ExportKind } from './contract.ts';
import { recorderNumberIn } from './entries.ts';
import type { Written } from './layout.ts';
import type { TREATED } from './layouts.ts';

/** Whose file it is, what it covers and when it was made. */
export interface Heading extends ExportPeriod {
  company: { legalName: string; cnpj: string; timezone: string };
  recorderNumber: string;
  now: Date;
}

/** What the operator has not supplied is empty. */
export interface Heading671 extends Heading {
  inpiNumber: string;
  /** `id` is a CNPJ or a CPF. */
  developer: { name: string; id: string; email: string };
  program: { name: string; version: string };
}

export const NO_CEI = '0'.repeat(12);

/** `1` for a CNPJ and `2` for a CPF. */
export const idKindOf = (id: string): string => (id.length === 11 ? '2' : '1');

/** Empty for the nines that stand for no registration. */
export const inpiNumberOf = (recorderNumber: string): string => recorderNumber.replace(/^0+|^9+$/, '');

export function employerColumns({
  legalName,
  cnpj,
}: Omit<Heading['company'], 'timezone'>): Record<'employerIdKind' | 'employerId' | 'employerName', string> {
  return { employerIdKind: idKindOf(cnpj), employerId: cnpj, employerName: legalName };
}

export function headerOf({ company, from, to, now }: Heading): Written<typeof TREATED.header> {
  return {
    lineNumber: 1,
    ...employerColumns(company),
    cei: NO_CEI,
    firstDay: dayOfDate(from),
    lastDay: dayOfDate(to),
    generatedAt: toWallMinute(company.timezone, minuteOf(now)),
  };
}

/** The AFD's name is prescribed. The others have none. */
export function legalFileName(kind: ExportKind, { company, recorderNumber, from, to }: Heading): string {
  return kind === 'afd'
    ? `AFD${recorderNumberIn(recorderNumber)}.txt`
    : `${kind.toUpperCase()}_${company.cnpj}_${from}_${to}.txt`;
}

export function afd671Name({ inpiNumber, company }: Heading671): string {
  return `AFD${inpiNumber}${company.cnpj}REP_P.txt`;
}
