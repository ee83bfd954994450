import { hash } from 'node:crypto';
import {
  ApiError,
  type PrintedPeriod,
  reportDays,
  type TimesheetReport,
  timesheetReport,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { type ClosingRecord, findClosings } from '../../repositories/closings.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import type { Scope } from '../../repositories/scope.ts';
import { findReportHeadings } from '../../repositories/timesheet-reports.ts';
import { orNotFound } from '../access.ts';
import { readPayrollTotals } from '../closings/totals.ts';

/** Whose timesheets are read. An `Actor` can be passed as one. */
export interface ReportScope {
  company: CompanyRow;
  scope: Scope;
}

export async function requireClosed(
  { db }: Context,
  companyId: string,
  closingId: string,
): Promise<ClosingRecord> {
  const closing = orNotFound((await findClosings(db, companyId, closingId))[0]);
  if (closing.state !== 'closed') throw new ApiError('period_not_closed');
  return closing;
}

export async function* readReports(
  context: Context,
  { company, scope }: ReportScope,
  { from, to, establishmentId }: PrintedPeriod,
): AsyncGenerator<TimesheetReport, undefined> {
  const people = await findReportHeadings(context.db, scope, to, establishmentId);
  for await (const { person, days, totals } of readPayrollTotals(
    context,
    { company, people },
    { from, to },
  )) {
    const { id: personId, employee, employer } = person;
    yield {
      personId,
      from,
      to,
      draft: days.some((day) => !day.closed),
      employer,
      employee,
      timekeepingStartsOn: days.find(({ plan }) => plan.timekeepingStartsOn)?.plan.timekeepingStartsOn,
      days: reportDays(days, totals),
      totals,
    };
  }
}

// A corrected name or job title is no reason to ask again.
const acknowledgedPart = timesheetReport.pick({
  personId: true,
  from: true,
  to: true,
  days: true,
  totals: true,
});

/** Parsing puts the fields in one order, and drops those that a timesheet does not show. */
export const hashOf = (report: TimesheetReport): string =>
  hash('sha256', JSON.stringify(acknowledgedPart.parse(report)));
