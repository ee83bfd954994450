import { addDays, EXPIRY_WARNING_DAYS } from '@batente/domain';
import { type Context, inTransaction } from '../context.ts';
import { documentsExpiringLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import { findCompaniesWithChecklists } from '../repositories/checklists.ts';
import { claimReminders } from '../repositories/document-requests.ts';
import { todayAt } from './access.ts';

/** The mark and the mail are written together, so each expiry date is mailed once however many servers run this. */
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
