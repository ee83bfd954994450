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
import { surveyPunches } from '../../repositories/ledger-records.ts';
import { streamCalendars } from '../timesheet/calendars.ts';
import { readAttendance, readTimesheet, wholeCompany } from '../timesheet/read.ts';
import { openAfd1510 } from './afd.ts';

const DAYS_PER_SUMMARY = 31;
const MAX_INCOMPLETE_DAYS_LISTED = 200;

type Writer = (context: Context, heading: Heading & { company: CompanyRow }) => AsyncIterable<Uint8Array>;

const WRITERS: Record<'afdt' | 'acjef', Writer> = {
  async *afdt(context, heading) {
    const everyone = await wholeCompany(context, heading.company);
    yield* writeAfdt(heading, readTimesheet(context, everyone, heading, ['recorder']));
  },
  async *acjef(context, heading) {
    const everyone = await wholeCompany(context, heading.company);
    const calendars = streamCalendars(
      context.db,
      heading.company,
      everyone.people.map(({ id }) => id),
      heading,
    );
    yield* writeAcjef(heading, calendars, readTimesheet(context, everyone, heading));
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
  for await (const { person, days } of readAttendance(
    context,
    await wholeCompany(context, company),
    period,
  )) {
    for (const day of days) {
      for (const mark of day.marks) if (mark.punch) summary.punches++;
      if (endedIncomplete(day) && summary.incompleteCount++ < MAX_INCOMPLETE_DAYS_LISTED)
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
