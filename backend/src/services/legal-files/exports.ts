import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  addDays,
  ApiError,
  endedIncomplete,
  type ExportPeriod,
  type ExportSummary,
  type ExportSummaryQuery,
  type LegalFileKind,
  type Page,
} from '@batente/domain';
import { type Heading, legalFileName, writeAcjef, writeAfdt } from '@batente/domain/legal-files';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { findPunchMinutes } from '../../repositories/day-facts.ts';
import { findNumberedPeople } from '../../repositories/legal-files.ts';
import { surveyPunches } from '../../repositories/ledger-records.ts';
import { loadDays, streamCompanyDays } from '../days/load.ts';
import { loadScheduleTerms } from '../schedules.ts';
import { openAfd1510 } from './afd.ts';

const DAYS_PER_SUMMARY = 31;
const MOST_INCOMPLETE_DAYS_LISTED = 200;

type Writer = (context: Context, heading: Heading & { company: CompanyRow }) => AsyncIterable<Uint8Array>;

const WRITERS: Record<'afdt' | 'acjef', Writer> = {
  afdt: (context, heading) => writeAfdt(heading, streamCompanyDays(context, heading.company, heading)),
  async *acjef(context, heading) {
    const [people, termsOf] = await Promise.all([
      findNumberedPeople(context.db, heading.company.id),
      loadScheduleTerms(context.db, heading.company.id),
    ]);
    const allTerms = new Set(people.map((person) => termsOf(person.id)));
    yield* writeAcjef(heading, allTerms, streamCompanyDays(context, heading.company, heading));
  },
};

/** A client that reads as fast as we write would otherwise leave other requests no turn. */
async function* takingTurns(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  for await (const piece of pieces) yield await setImmediate(piece);
}

export async function exportFile(
  context: Context,
  { company }: Actor,
  kind: LegalFileKind,
  period: ExportPeriod,
): Promise<OutgoingFile> {
  const recorderNumber = context.settings.RECORDER_NUMBER;
  const heading = { ...period, company, recorderNumber, now: context.clock.now() };
  const { name, pieces } =
    kind === 'afd'
      ? await openAfd1510(context.db, { companyId: company.id, establishmentId: company.id }, heading)
      : { name: legalFileName(kind, heading), pieces: WRITERS[kind](context, heading) };
  return {
    name,
    contentType: 'text/plain; charset=iso-8859-1',
    content: Readable.from(takingTurns(pieces), { objectMode: false }),
  };
}

async function summarizeDays(
  context: Context,
  company: CompanyRow,
  period: ExportPeriod,
): Promise<ExportSummary> {
  const summary: ExportSummary = { punches: 0, incompleteCount: 0, incompleteDays: [] };
  for await (const { person, days } of loadDays(context, company, period, findPunchMinutes)) {
    for (const day of days) {
      for (const mark of day.marks) if (mark.punch) summary.punches++;
      if (endedIncomplete(day) && summary.incompleteCount++ < MOST_INCOMPLETE_DAYS_LISTED)
        summary.incompleteDays.push({ personId: person.id, name: person.name, date: day.date });
    }
  }
  return summary;
}

/** A long period comes month by month, so that no answer takes long however large the company is. */
export async function summarizeExport(
  context: Context,
  { company }: Actor,
  { kind, from: first, to: last, cursor: from = first }: ExportSummaryQuery,
): Promise<Page<ExportSummary>> {
  if (from < first || from > last) throw new ApiError('invalid_request', { cursor: 'invalid' });
  const following = addDays(from, DAYS_PER_SUMMARY);
  const nextCursor = following <= last ? following : null;
  const period = { from, to: nextCursor ? addDays(nextCursor, -1) : last };
  if (kind !== 'afd') return { items: [await summarizeDays(context, company, period)], nextCursor };
  const { count } = await surveyPunches(
    context.db,
    { companyId: company.id, establishmentId: company.id },
    period,
  );
  return { items: [{ punches: count, incompleteCount: 0, incompleteDays: [] }], nextCursor };
}
