import { dayOfDate, minuteOf } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import type { ExportPeriod, LegalFileKind } from './contract.ts';
import type { Written } from './layout.ts';
import type { TREATED } from './layouts.ts';

/** Whose file it is, what it covers and when it was made. */
export interface Heading extends ExportPeriod {
  company: { legalName: string; cnpj: string; timezone: string };
  recorderNumber: string;
  now: Date;
}

export function headerOf({ company, from, to, now }: Heading): Written<typeof TREATED.header> {
  return {
    lineNumber: 1,
    employerIdKind: '1',
    employerId: company.cnpj,
    cei: '0'.repeat(12),
    employerName: company.legalName,
    firstDay: dayOfDate(from),
    lastDay: dayOfDate(to),
    generatedAt: toWallMinute(company.timezone, minuteOf(now)),
  };
}

/** The AFD's name is prescribed. The others have none. */
export function legalFileName(kind: LegalFileKind, { company, recorderNumber, from, to }: Heading): string {
  return kind === 'afd'
    ? `AFD${recorderNumber}.txt`
    : `${kind.toUpperCase()}_${company.cnpj}_${from}_${to}.txt`;
}
