import { formatDate, type ReminderRequest } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { overdueLetter } from '../../mail/letters/rota.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { claimNotices, findRecipients } from '../../repositories/day-notices.ts';
import { covers } from '../../repositories/scope.ts';
import { audited } from '../audit.ts';
import { findListedDays } from './attendance-lists.ts';

/** Whoever has punched meanwhile, takes no mail or was reminded already is passed over. */
export async function remindOverdue(
  context: Context,
  actor: Actor,
  { personIds, ...group }: ReminderRequest,
): Promise<{ sent: number }> {
  const named = personIds?.filter((id) => covers(actor.scope, id)) ?? actor.scope.personIds;
  const overdue = await findListedDays(
    context,
    { ...actor, scope: { ...actor.scope, personIds: named } },
    'notYetIn',
    group,
  );

  return audited(context, actor, async (context, record) => {
    const recipients = await findRecipients(
      context.db,
      overdue.map(({ person }) => person.id),
    );
    const due = overdue.flatMap(({ person: { id }, date }) => {
      const recipient = recipients.get(id);
      return recipient ? { personId: id, date, kind: 'reminder' as const, recipient } : [];
    });
    const claimed = await claimNotices(context.db, due);
    const letters = claimed.map(({ recipient }) => overdueLetter(recipient, context.settings.PUBLIC_URL));
    await queueLetters(context, letters);
    for (const { personId, date } of claimed)
      record({ action: 'reminder.sent', personId, subject: formatDate(date) });
    return { sent: claimed.length };
  });
}
