import { ApiError, type Justification } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { decisionLetter } from '../../mail/letters/days.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findRecipients } from '../../repositories/day-notices.ts';
import { recordDecision } from '../../repositories/justifications.ts';
import { requireInScope } from '../access.ts';
import { audited } from '../audit.ts';
import { readJustification } from './read.ts';

export async function decideJustification(
  context: Context,
  actor: Actor,
  id: string,
  decision: { state: 'approved' | 'rejected'; comment: string },
): Promise<Justification> {
  const { personId, date, endDate, state, canDecide } = await readJustification(context, actor, id);
  requireInScope(actor, personId);
  if (state === 'pending' && !canDecide) throw new ApiError('own_justification');

  await audited(context, actor, async (context, record) => {
    const decided = await recordDecision(context.db, id, {
      ...decision,
      reviewerId: actor.id,
      decidedAt: context.clock.now(),
    });
    if (!decided) throw new ApiError('justification_decided');
    record({ action: `justification.${decision.state}`, personId, subject: date, after: decision });
    const recipient = (await findRecipients(context.db, [personId])).get(personId);
    const outcome = { date, endDate, approved: decision.state === 'approved' };
    if (recipient)
      await queueLetters(context, [decisionLetter(recipient, outcome, context.settings.PUBLIC_URL)]);
  });
  return readJustification(context, actor, id);
}
