import { ApiError, type Justification } from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { decisionLetter } from '../../mail/letters/days.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findRecipients } from '../../repositories/day-notices.ts';
import { recordDecision } from '../../repositories/justifications.ts';
import { readJustification } from './read.ts';

export async function decideJustification(
  context: Context,
  actor: Actor,
  id: string,
  decision: { state: 'approved' | 'rejected'; comment: string },
): Promise<Justification> {
  const { personId, date, endDate, state, canDecide } = await readJustification(context, actor, id);
  if (state === 'pending' && !canDecide) throw new ApiError('own_justification');

  await inTransaction(context, async (context) => {
    const decided = await recordDecision(context.db, id, {
      ...decision,
      reviewerId: actor.id,
      decidedAt: context.clock.now(),
    });
    if (!decided) throw new ApiError('justification_decided');
    const recipient = (await findRecipients(context.db, [personId])).get(personId);
    const outcome = { date, endDate, approved: decision.state === 'approved' };
    if (recipient)
      await queueLetters(context, [decisionLetter(recipient, outcome, context.settings.PUBLIC_URL)]);
  });
  return readJustification(context, actor, id);
}
