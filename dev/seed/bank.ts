import { addDays, LEGAL_PAY_RULES } from '@batente/domain';
import type { Context } from '../../backend/src/context.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { addBankEntry } from '../../backend/src/services/bank/entries.ts';
import { addPayRules } from '../../backend/src/services/pay-rules.ts';
import { changeTerms } from '../../backend/src/services/people/people.ts';
import type { Demo } from './company.ts';

/** One for each of the first employees. */
const OPENING_BALANCES_MIN = [390, -45, 720, 0];

export async function seedHourBank(context: Context, { hr, employees }: Demo): Promise<void> {
  const date = addDays(todayAt(context, hr.company), -60);
  const { id: payRulesId } = await addPayRules(context, hr, {
    ...LEGAL_PAY_RULES,
    name: 'Banco de horas',
    bankMonths: 6,
  });
  const personIds = employees.slice(0, OPENING_BALANCES_MIN.length).map(({ id }) => id);
  await changeTerms(context, hr, { personIds, payRulesId, effectiveOn: date });
  for (const [index, personId] of personIds.entries()) {
    const minutes = OPENING_BALANCES_MIN[index] ?? 0;
    await addBankEntry(context, hr, personId, {
      date,
      kind: 'opening',
      minutes,
      reason: 'Saldo do sistema anterior',
    });
  }
}
