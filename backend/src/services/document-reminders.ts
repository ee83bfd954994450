import { addDays, EXPIRY_WARNING_DAYS, type ReminderOutcome } from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import { documentsExpiringLetter, documentsOwedLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import { findOwingPeople } from '../repositories/checklist-grid.ts';
import { findCompaniesWithChecklists, updateAssignments } from '../repositories/checklists.ts';
import { claimReminders } from '../repositories/document-requests.ts';
import { todayAt } from './access.ts';
import { changingChecklist } from './checklists.ts';

/**
 * A reminder is recorded and queued in one transaction, so each expiry date is mailed once however many
 * servers run this.
 */
export async function remindOfExpiry(context: Context): Promise<void> {
  for (const company of await findCompaniesWithChecklists(context.db)) {
    const today = todayAt(context, company);
    await inTransaction(context, async (context) => {
      const addressees = await claimReminders(
        context.db,
        company.id,
        today,
        addDays(today, EXPIRY_WARNING_DAYS),
      );
      await queueLetters(
        context,
        addressees.map((to) => documentsExpiringLetter(to, company.legalName, context.settings.PUBLIC_URL)),
      );
    });
  }
}

export function remindOfChecklist(
  context: Context,
  actor: Actor,
  id: string,
  personIds?: string[],
): Promise<ReminderOutcome> {
  const today = todayAt(context, actor.company);
  return changingChecklist(context, actor, id, async (context, record, checklist) => {
    const owing = await findOwingPeople(context.db, checklist, today, personIds);
    const reachable = owing.filter((person) => person.reachable);
    const due = reachable.filter((person) => person.remindedOn !== today);

    await updateAssignments(
      context.db,
      id,
      due.map((person) => person.id),
      { remindedOn: today },
    );
    await queueLetters(
      context,
      due.map((to) => documentsOwedLetter(to, actor.company.legalName, context.settings.PUBLIC_URL)),
    );
    for (const person of due)
      record({ action: 'reminder.sent', personId: person.id, subject: checklist.name });
    return {
      reminded: due.length,
      alreadyRemindedToday: reachable.length - due.length,
      unreachable: owing.length - reachable.length,
    };
  });
}
