import { type Context, inTransaction } from '../../context.ts';
import { mapYielding } from '../../event-loop.ts';
import { timesheetLetter } from '../../mail/letters/timesheets.ts';
import { queueLetters } from '../../mail/outbox.ts';
import {
  findTimesheetStatuses,
  insertIssued,
  markMailed,
  type TimesheetStatus,
} from '../../repositories/acknowledgements.ts';
import { type ClosingRecord, findClosings } from '../../repositories/closings.ts';
import { findCompany } from '../../repositories/companies.ts';
import { insertJobs } from '../../repositories/jobs.ts';
import { companyScope } from '../../repositories/scope.ts';
import { hashOf, type ReportScope, readReports } from './read.ts';

export interface Announcement {
  companyId: string;
  closingId: string;
}

/** Stores the hash of each of a closing's timesheets in the scope that has none yet. */
export async function issueTimesheets(
  context: Context,
  { company, scope }: ReportScope,
  { id, from, to }: ClosingRecord,
): Promise<void> {
  const statuses = await findTimesheetStatuses(context.db, scope, { closingId: id });
  const personIds = statuses.filter(({ hash }) => !hash).map(({ personId }) => personId);
  if (personIds.length === 0) return;
  const issued = [];
  for await (const report of readReports(context, { company, scope: { ...scope, personIds } }, { from, to }))
    issued.push({ personId: report.personId, hash: hashOf(report) });
  await insertIssued(context.db, id, issued);
}

/** Returns how many of them get mail. */
export async function mailTimesheets(
  context: Context,
  closing: ClosingRecord,
  statuses: TimesheetStatus[],
): Promise<number> {
  const readers = statuses.flatMap(({ personId, email, language, mailedAt, getsMail }) =>
    email && getsMail ? { personId, email, language, mailedAt } : [],
  );
  await queueLetters(
    context,
    await mapYielding(readers, (reader) => timesheetLetter(reader, closing, context.settings.PUBLIC_URL)),
  );
  await markMailed(
    context.db,
    closing.id,
    readers.map(({ personId }) => personId),
    context.clock.now(),
  );
  return readers.length;
}

/** Call it in the transaction that ends a closing. */
export async function queueAnnouncement({ db }: Context, announcement: Announcement): Promise<void> {
  await insertJobs(db, 'announceTimesheets', [{ payload: announcement, priority: 0 }]);
}

/** Tells everyone once, except those whose timesheet is the one that they answered before a reopening. */
export async function announceTimesheets(
  context: Context,
  { companyId, closingId }: Announcement,
): Promise<void> {
  const [closing] = await findClosings(context.db, companyId, closingId);
  if (closing?.state !== 'closed') return;
  const scope = companyScope(companyId);
  await issueTimesheets(context, { company: await findCompany(context.db, companyId), scope }, closing);
  await inTransaction(context, async (context) => {
    const pending = await findTimesheetStatuses(context.db, scope, { closingId, state: 'pending' });
    await mailTimesheets(
      context,
      closing,
      pending.filter(({ mailedAt }) => !mailedAt),
    );
  });
}
