import { addMonths, ApiError, type NewBankEntry } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { deleteBankEntry, findBankEntries, insertBankEntry } from '../../repositories/bank.ts';
import { lockPerson } from '../../repositories/people.ts';
import { orNotFound, visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';
import { requireOpenDays } from '../closings/guard.ts';
import { readBank } from './statements.ts';

/** An entry changes the balance of every later date. */
function requireOpenFrom(
  { db }: Context,
  { companyId }: Actor,
  personId: string,
  date: string,
): Promise<void> {
  return requireOpenDays(db, companyId, [{ personId, from: date, to: '9999-12-31' }]);
}

export async function addBankEntry(
  context: Context,
  actor: Actor,
  personId: string,
  fields: NewBankEntry,
): Promise<{ id: string }> {
  const { date, kind, minutes } = fields;
  await visiblePerson(context, actor, personId);
  return audited(context, actor, async (context, record) => {
    const { db } = context;
    await lockPerson(db, personId);
    await requireOpenFrom(context, actor, personId, date);
    const entered = await findBankEntries(db, [personId]);
    const opening = entered.find((entry) => entry.kind === 'opening');
    const { balanceMin, bankMonths, closedThrough } = await readBank(context, actor, personId, date);

    if (kind === 'opening' && (opening || closedThrough)) throw new ApiError('bank_already_opened');
    if (kind === 'opening' ? entered.some((entry) => entry.date < date) : opening && date < opening.date)
      throw new ApiError('before_opening_balance');
    // What is left can be settled even after the person has left or lost their bank.
    if (kind === 'payment' || kind === 'deduction') {
      const sign = kind === 'payment' ? 1 : -1;
      if (sign * minutes > 0 || sign * (balanceMin + minutes) < 0)
        throw new ApiError('more_than_bank_balance');
    } else if (bankMonths === null) throw new ApiError('no_bank');

    const expiresOn = minutes > 0 && bankMonths !== null ? addMonths(date, bankMonths) : null;
    record({
      action: 'bank_entry.created',
      personId,
      subject: date,
      after: { bankEntryKind: kind, minutes, comment: fields.reason },
    });
    return insertBankEntry(db, { ...fields, personId, expiresOn });
  });
}

export async function removeBankEntry(
  context: Context,
  actor: Actor,
  personId: string,
  id: string,
): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async (context, record) => {
    const { date, kind, minutes, reason } = orNotFound(await deleteBankEntry(context.db, personId, id));
    await requireOpenFrom(context, actor, personId, date);
    record({
      action: 'bank_entry.deleted',
      personId,
      subject: date,
      before: { bankEntryKind: kind, minutes, comment: reason },
    });
  });
}
