import { extname } from 'node:path';
import { ApiError, payrollPeriodOf, type Punch, termsOn, wallClock } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { fileNameOf, type OutgoingFile } from '../../files.ts';
import { findClosedPeriods } from '../../repositories/closings.ts';
import { findEmploymentHistory } from '../../repositories/employment.ts';
import { findFirstAndLastPunch } from '../../repositories/timesheet-reports.ts';
import { findClaimedUploads } from '../../repositories/uploads.ts';
import { type Cell, spreadsheetFile } from '../../spreadsheets/write.ts';
import { type ZipEntry, zipFile } from '../../zip.ts';
import { todayAt, visiblePerson } from '../access.ts';
import { allDocumentsOf } from '../documents.ts';
import { allPunchesOf } from '../punches.ts';
import type { Period } from '../timesheet/groups.ts';
import { timesheetPdf } from './print.ts';

const WORDS = {
  en: {
    title: 'records',
    timesheets: 'timesheets',
    punches: 'punches',
    documents: 'documents',
    attachments: 'attachments',
    rejected: 'rejected',
    headers: ['NSR', 'Date', 'Time', 'Time zone', 'Site', 'Seal'],
  },
  pt: {
    title: 'registros',
    timesheets: 'espelhos-de-ponto',
    punches: 'marcacoes',
    documents: 'documentos',
    attachments: 'anexos',
    rejected: 'rejeitado',
    headers: ['NSR', 'Data', 'Hora', 'Fuso horário', 'Local', 'Selo'],
  },
};

function punchRow({ nsr, at, timezone, site, seal }: Punch): Cell[] {
  const { date, timeWithSeconds } = wallClock(timezone, at);
  return [nsr, { date }, timeWithSeconds, timezone, site?.name, seal];
}

async function* entriesOf(
  context: Context,
  actor: Actor,
  personId: string,
  period: Period,
): AsyncIterable<ZipEntry> {
  const { language } = actor;
  const words = WORDS[language];
  yield { ...(await timesheetPdf(context, actor, personId, period)), name: `${words.timesheets}.pdf` };

  const rows = (await allPunchesOf(context, actor, personId)).reverse().map(punchRow);
  yield {
    ...(await spreadsheetFile({
      name: words.punches,
      format: 'csv',
      language,
      headers: words.headers,
      rows,
    })),
    compress: true,
  };

  const documentNames = new Map(
    (await allDocumentsOf(context, actor, personId)).flatMap(({ docType, files }) =>
      files.flatMap(({ upload, moreUploads, state }) =>
        [upload, ...moreUploads].map(
          ({ id }) => [id, fileNameOf(docType, state === 'rejected' ? words.rejected : '')] as const,
        ),
      ),
    ),
  );
  for (const [index, { id, name, mimeType, content }] of (
    await findClaimedUploads(context.db, personId)
  ).entries()) {
    const folder = documentNames.has(id) ? words.documents : words.attachments;
    const title = documentNames.get(id) ?? fileNameOf(name.slice(0, name.length - extname(name).length));
    yield { name: `${folder}/${index + 1}-${title}.${mimeType.split('/')[1]}`, content };
  }
}

/** All that the company holds of someone's working time and documents, over all their contracts. */
export async function leavingFile(context: Context, actor: Actor, personId: string): Promise<OutgoingFile> {
  const person = await visiblePerson(context, actor, personId);
  const today = todayAt(context, actor.company);
  const history = await findEmploymentHistory(context.db, actor.companyId, personId);
  if (history.length === 0) throw new ApiError('not_found');
  const lastDay = termsOn(history, today).lastDay ?? (person.active ? null : today);
  if (!lastDay || lastDay > today) throw new ApiError('has_not_left');

  const dateOf = (moment: Date): string => wallClock(actor.company.timezone, moment).date;
  const punchDates = (await findFirstAndLastPunch(context.db, personId)).map(dateOf);
  const earliest = (dates: string[]): string =>
    [...dates, ...punchDates].reduce((a, b) => (a < b ? a : b), lastDay);
  const latest = (dates: string[]): string => dates.reduce((a, b) => (a > b ? a : b));
  // The years before the company used Batente would read as absences.
  const firstRecordedMonth = payrollPeriodOf(earliest([dateOf(person.createdAt)]), actor.company.cutOffDay);
  const worked = {
    from: latest([firstRecordedMonth.from, earliest(history.flatMap(({ hiredOn }) => hiredOn ?? []))]),
    to: latest([lastDay, ...punchDates]),
  };
  // Only a whole closed period is the timesheet that the person answered, with its hash.
  const spans = [worked, ...(await findClosedPeriods(context.db, actor.companyId, worked))];
  const period = { from: earliest(spans.map(({ from }) => from)), to: latest(spans.map(({ to }) => to)) };
  return zipFile(
    `${fileNameOf(WORDS[actor.language].title, person.name)}.zip`,
    entriesOf(context, actor, personId, period),
  );
}
