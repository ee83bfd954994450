import { ApiError, datesChangedBy, type Justification } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { decisionLetter, type Outcome } from '../../mail/letters/decisions.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findRecipients } from '../../repositories/day-notices.ts';
import { changeJustificationState, type StoredJustification } from '../../repositories/justifications.ts';
import { audited, type Change } from '../audit.ts';
import { requireOpenDays } from '../closings/guard.ts';
import { readJustification } from './read.ts';

type Decided = Pick<StoredJustification, 'personId' | 'date' | 'endDate' | 'changes'>;

export function requireChangeableDays(
  { db }: Context,
  actor: Actor,
  justifications: Decided[],
): Promise<void> {
  const ranges = justifications.map((each) => ({ personId: each.personId, ...datesChangedBy(each) }));
  return requireOpenDays(db, actor.companyId, ranges);
}

export async function mailOutcome(
  context: Context,
  justifications: Decided[],
  outcome: Outcome,
): Promise<void> {
  const recipients = await findRecipients(
    context.db,
    justifications.map(({ personId }) => personId),
  );
  const letters = justifications.flatMap((each) => {
    const recipient = recipients.get(each.personId);
    return recipient ? decisionLetter(recipient, each, outcome, context.settings.PUBLIC_URL) : [];
  });
  await queueLetters(context, letters);
}

/** An entry for the audit log. It leaves out the text, which may be medical and never changes. */
export function changeOf(action: Change['action'], justification: Justification, comment?: string): Change {
  const {
    personId,
    date,
    endDate,
    reason,
    addedTimes,
    disregardedTime,
    movedTime,
    movedTo,
    fromTime,
    toTime,
  } = justification;
  return {
    action,
    personId,
    subject: endDate > date ? `${date}–${endDate}` : date,
    after: { reason, addedTimes, disregardedTime, movedTime, movedTo, fromTime, toTime, comment },
  };
}

export function decideJustification(
  context: Context,
  actor: Actor,
  id: string,
  decision: { state: 'approved' | 'rejected'; comment: string },
): Promise<Justification> {
  return audited(context, actor, async (context, record) => {
    const before = await readJustification(context, actor, id);
    if (before.state === 'pending' && !before.canDecide) throw new ApiError('own_justification');
    const decided = await changeJustificationState(context.db, { id }, ['pending'], {
      ...decision,
      reviewerId: actor.id,
      decidedAt: context.clock.now(),
    });
    if (decided.length === 0) throw new ApiError('justification_decided');
    if (decision.state === 'approved') await requireChangeableDays(context, actor, decided);

    record(changeOf(`justification.${decision.state}`, before, decision.comment));
    const wasMadeByHr = decision.state === 'approved' && before.authorName !== null;
    await mailOutcome(context, decided, wasMadeByHr ? 'corrected' : decision.state);
    return readJustification(context, actor, id);
  });
}

export function withdrawJustification(context: Context, actor: Actor, id: string): Promise<Justification> {
  return audited(context, actor, async (context, record) => {
    const before = await readJustification(context, actor, id);
    if (before.state === 'pending' && !before.canWithdraw) throw new ApiError('forbidden');
    const withdrawn = await changeJustificationState(context.db, { id }, ['pending'], {
      state: 'withdrawn',
      decidedAt: context.clock.now(),
    });
    if (withdrawn.length === 0) throw new ApiError('justification_decided');
    record(changeOf('justification.withdrawn', before));
    return readJustification(context, actor, id);
  });
}

/** Annuls one justification or all those of a batch, and tells their people. */
export async function annulDecisions(
  context: Context,
  actor: Actor,
  which: { id: string } | { batchId: string },
  comment: string,
): Promise<StoredJustification[]> {
  const annulled = await changeJustificationState(context.db, which, ['approved', 'rejected'], {
    state: 'annulled',
    annulledById: actor.id,
    annulledAt: context.clock.now(),
    annulmentComment: comment,
  });
  if (annulled.length === 0) throw new ApiError('justification_not_decided');
  await requireChangeableDays(context, actor, annulled);
  await mailOutcome(context, annulled, 'annulled');
  return annulled;
}

export function annulJustification(
  context: Context,
  actor: Actor,
  id: string,
  comment: string,
): Promise<Justification> {
  return audited(context, actor, async (context, record) => {
    const before = await readJustification(context, actor, id);
    if (before.state !== 'approved' && before.state !== 'rejected')
      throw new ApiError('justification_not_decided');
    if (!before.canAnnul)
      throw new ApiError(before.personId === actor.id ? 'own_justification' : 'forbidden');
    await annulDecisions(context, actor, { id }, comment);
    record(changeOf('justification.annulled', before, comment));
    return readJustification(context, actor, id);
  });
}
