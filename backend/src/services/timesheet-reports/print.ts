import { Readable } from 'node:stream';
import {
  addDays,
  dayOfDate,
  periodAround,
  type PrintedPeriod,
  type TimesheetReport,
  wallClock,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { fileNameOf, type OutgoingFile } from '../../files.ts';
import { type PrintedTimesheet, printTimesheets } from '../../pdf/timesheet.ts';
import { findTimesheetStatuses } from '../../repositories/acknowledgements.ts';
import { findClosedPeriods } from '../../repositories/closings.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { todayAt, visiblePerson } from '../access.ts';
import type { Period } from '../timesheet/groups.ts';
import { hashOf, type ReportScope, readReports } from './read.ts';

const MAX_PAGE_DAYS = 31;

/** Cuts a long period where it was closed, and elsewhere at the company's cut-off day. */
async function monthsOf({ db }: Context, company: CompanyRow, period: Period): Promise<Period[]> {
  if (dayOfDate(period.to) - dayOfDate(period.from) < MAX_PAGE_DAYS) return [period];
  const closed = await findClosedPeriods(db, company.id, period);
  const months = [];
  for (let from = period.from; from <= period.to;) {
    const [to = period.to] = [periodAround(from, company.cutOffDay, closed).to, period.to].sort();
    months.push({ from, to });
    from = addDays(to, 1);
  }
  return months;
}

const isBlank = ({ days }: TimesheetReport): boolean =>
  days.every(({ shift, marks, leave, workedMin }) => !shift && marks.length + leave.length + workedMin === 0);

async function* readPrinted(
  context: Context,
  reportScope: ReportScope,
  period: PrintedPeriod,
): AsyncIterable<PrintedTimesheet> {
  const { company, scope } = reportScope;
  for (const month of await monthsOf(context, company, period)) {
    const statuses = new Map(
      (await findTimesheetStatuses(context.db, scope, { period: month })).map((each) => [
        each.personId,
        each,
      ]),
    );
    for await (const report of readReports(context, reportScope, { ...period, ...month })) {
      if (isBlank(report)) continue;
      const { hash, state, answeredAt } = statuses.get(report.personId) ?? {};
      const answer =
        answeredAt && state && state !== 'pending'
          ? { state, date: wallClock(company.timezone, answeredAt).date }
          : null;
      // HR may print before the closing's job has stored the hashes.
      yield { ...report, hash: state ? (hash ?? hashOf(report)) : null, answer };
    }
  }
}

/** The timesheets of everyone in the actor's scope, month by month and then by name. */
export function timesheetsPdf(
  context: Context,
  actor: Actor,
  period: PrintedPeriod,
): OutgoingFile & { content: Readable } {
  const { language, company } = actor;
  const pages = printTimesheets(readPrinted(context, actor, period), {
    language,
    today: todayAt(context, company),
  });
  return {
    name: `${fileNameOf({ en: 'timesheets', pt: 'espelhos de ponto' }[language], period.from, period.to)}.pdf`,
    contentType: 'application/pdf',
    content: Readable.from(pages, { objectMode: false }),
  };
}

export async function timesheetPdf(
  context: Context,
  actor: Actor,
  personId: string,
  { from, to }: Period,
): Promise<OutgoingFile> {
  const { name } = await visiblePerson(context, actor, personId);
  return {
    ...timesheetsPdf(context, { ...actor, scope: { ...actor.scope, personIds: [personId] } }, { from, to }),
    name: `${fileNameOf({ en: 'timesheet', pt: 'espelho de ponto' }[actor.language], name, from, to)}.pdf`,
  };
}
