import { Readable } from 'node:stream';
import {
  addDays,
  ApiError,
  endedIncomplete,
  type ExportKind,
  type ExportQuery,
  type ExportSummary,
  type ExportSummaryQuery,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { hasPunchesWithoutCpf, summarizeRecords } from '../../repositories/ledger-records.ts';
import { zipFile } from '../../zip.ts';
import { readAttendance } from '../timesheet/read.ts';
import { afd1510, afd671 } from './afd.ts';
import { type FileHeading, loadHeading } from './heading.ts';
import { signedEntries } from './signed.ts';
import { establishmentScope, treatedFile } from './treated.ts';

const DAYS_PER_SUMMARY = 31;
const MAX_INCOMPLETE_DAYS_LISTED = 200;

export async function exportFile(
  context: Context,
  actor: Actor,
  kind: ExportKind,
  query: ExportQuery & { layout?: string; signed?: boolean },
): Promise<OutgoingFile> {
  const heading = await loadHeading(context, actor, query);
  const afd = query.layout === '671' ? afd671 : afd1510;
  const file = kind === 'afd' ? afd(context.db, heading) : treatedFile(context, kind, heading);
  if (query.signed) return zipFile(file.name.replace(/txt$/, 'zip'), signedEntries(context, file));
  return {
    name: file.name,
    contentType: 'text/plain; charset=iso-8859-1',
    content: Readable.from(file.pieces, { objectMode: false }),
  };
}

async function summarizeDays(context: Context, heading: FileHeading): Promise<ExportSummary> {
  const summary: ExportSummary = { punches: 0, incompleteCount: 0, incompleteDays: [] };
  const scope = await establishmentScope(context, heading);
  for await (const { person, days } of scope.daysHere(readAttendance(context, scope, heading))) {
    for (const day of days) {
      for (const mark of day.marks) if (mark.punch) summary.punches++;
      if (endedIncomplete(day) && summary.incompleteCount++ < MAX_INCOMPLETE_DAYS_LISTED)
        summary.incompleteDays.push({ personId: person.id, name: person.displayName, date: day.date });
    }
  }
  return summary;
}

/** A long period comes month by month, so that no answer takes long however large the company is. */
export async function summarizeExport(
  context: Context,
  actor: Actor,
  { kind, establishmentId, from: first, to: last, cursor: from = first }: ExportSummaryQuery,
): Promise<Page<ExportSummary>> {
  if (from < first || from > last) throw new ApiError('invalid_request', { cursor: 'invalid' });
  const following = addDays(from, DAYS_PER_SUMMARY);
  const nextCursor = following <= last ? following : null;
  const heading = await loadHeading(context, actor, {
    establishmentId,
    from,
    to: nextCursor ? addDays(nextCursor, -1) : last,
  });
  if (kind !== 'afd') return { items: [await summarizeDays(context, heading)], nextCursor };
  const { punches, firstNsr } = await summarizeRecords(context.db, heading, heading);
  const lacksCpfs = await hasPunchesWithoutCpf(context.db, heading, heading, firstNsr);
  return { items: [{ punches, lacksCpfs, incompleteCount: 0, incompleteDays: [] }], nextCursor };
}
