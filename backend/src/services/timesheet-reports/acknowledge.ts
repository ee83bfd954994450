import {
  type Acknowledgement,
  type AcknowledgementFilter,
  type AcknowledgementQuery,
  type AcknowledgementState,
  ApiError,
  type ClosedTimesheet,
  type Dispute,
  formatDateRange,
  type Page,
  type TimesheetAnswer,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { disputeLetter } from '../../mail/letters/timesheets.ts';
import { queueLetters } from '../../mail/outbox.ts';
import {
  countByState,
  findDisputes,
  findTimesheetStatuses,
  hasAnsweredOther,
  insertAnswers,
  pageOfAcknowledgements,
  type TimesheetStatus,
} from '../../repositories/acknowledgements.ts';
import type { ClosingRecord } from '../../repositories/closings.ts';
import { findActiveHr } from '../../repositories/people.ts';
import { narrowScope, orNotFound } from '../access.ts';
import { audited } from '../audit.ts';
import type { Period } from '../timesheet/groups.ts';
import { issueTimesheets, mailTimesheets } from './issue.ts';
import { hashOf, readReports, requireClosed } from './read.ts';

export async function listAcknowledgements(
  context: Context,
  actor: Actor,
  query: AcknowledgementQuery,
): Promise<Page<Acknowledgement>> {
  return pageOfAcknowledgements(context.db, await narrowScope(context, actor, query.personId), query);
}

export async function countAcknowledgements(
  context: Context,
  actor: Actor,
  filter: AcknowledgementFilter,
): Promise<Record<AcknowledgementState, number>> {
  const counts = { pending: 0, disputed: 0, agreed: 0, paper: 0 };
  const scope = await narrowScope(context, actor, filter.personId);
  for (const { state, count } of await countByState(context.db, scope, filter)) counts[state] = count;
  return counts;
}

export async function listDisputes({ db }: Context, actor: Actor, period: Period): Promise<Page<Dispute>> {
  return { items: await findDisputes(db, actor.scope, period), nextCursor: null };
}

export async function readClosedTimesheet(
  context: Context,
  actor: Actor,
  closingId: string,
  personId: string,
): Promise<ClosedTimesheet> {
  const scope = await narrowScope(context, actor, personId);
  const { from, to } = await requireClosed(context, actor.companyId, closingId);
  const status = orNotFound(
    (await pageOfAcknowledgements(context.db, scope, { closingId, limit: 1 })).items[0],
  );
  const report = orNotFound((await readReports(context, { ...actor, scope }, { from, to }).next()).value);
  const hash = status.hash ?? hashOf(report);
  return {
    ...status,
    report,
    hash,
    changed: await hasAnsweredOther(context.db, { personId, hash, from, to }),
  };
}

/** The timesheets of some people, or of all. They are issued now if the closing's own job has not got to them. */
async function loadIssued(
  context: Context,
  actor: Actor,
  closingId: string,
  personIds: string[] | null,
): Promise<{ closing: ClosingRecord; statuses: TimesheetStatus[] }> {
  const closing = await requireClosed(context, actor.companyId, closingId);
  const scope = { ...actor.scope, personIds };
  await issueTimesheets(context, { ...actor, scope }, closing);
  return { closing, statuses: await findTimesheetStatuses(context.db, scope, { closingId }) };
}

const isPending = ({ state }: TimesheetStatus): boolean => state === 'pending';

export async function answerTimesheet(
  context: Context,
  actor: Actor,
  closingId: string,
  { hash, answer, comment }: TimesheetAnswer,
): Promise<void> {
  const { closing, statuses } = await loadIssued(context, actor, closingId, [actor.id]);
  const status = orNotFound(statuses[0]);
  if (status.hash !== hash) throw new ApiError('timesheet_changed');

  await inTransaction(context, async (context) => {
    const { db, clock, settings } = context;
    await insertAnswers(db, closingId, [actor.id], { answer, comment, authorId: actor.id, at: clock.now() });
    if (answer !== 'disputed' || status.state === 'disputed') return;
    const letters = (await findActiveHr(db, actor.companyId)).flatMap(
      ({ id, email, language, notifyEmail }) =>
        email && notifyEmail && id !== actor.id
          ? disputeLetter({ email, language }, actor, closing, settings.PUBLIC_URL)
          : [],
    );
    await queueLetters(context, letters);
  });
}

export async function remindOfTimesheets(
  context: Context,
  actor: Actor,
  closingId: string,
  personIds: string[] | null,
): Promise<{ mailed: number; withoutMail: number }> {
  const { closing, statuses } = await loadIssued(context, actor, closingId, personIds);
  const pending = statuses.filter(isPending);
  return audited(context, actor, async (context, record) => {
    const mailed = await mailTimesheets(context, closing, pending);
    if (mailed > 0) record({ action: 'reminder.sent', subject: formatDateRange(closing.from, closing.to) });
    return { mailed, withoutMail: pending.length - mailed };
  });
}

export async function recordPaperSignatures(
  context: Context,
  actor: Actor,
  closingId: string,
  personIds: string[],
): Promise<{ recorded: number }> {
  const { closing, statuses } = await loadIssued(context, actor, closingId, personIds);
  // HR's word does not replace the person's own, least of all a dispute.
  const signers = statuses.filter(isPending).map(({ personId }) => personId);
  return audited(context, actor, async ({ db, clock }, record) => {
    await insertAnswers(db, closingId, signers, {
      answer: 'paper',
      comment: '',
      authorId: actor.id,
      at: clock.now(),
    });
    const subject = formatDateRange(closing.from, closing.to);
    for (const personId of signers) record({ action: 'paper_signature.created', personId, subject });
    return { recorded: signers.length };
  });
}
