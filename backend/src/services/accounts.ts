import {
  type Account,
  ApiError,
  type Company,
  type CompanyChanges,
  type NewCompany,
  type Preferences,
} from '@batente/domain';
import { type AccountHolder, type Actor, type Context, inTransaction } from '../context.ts';
import { findLastNsr, insertCompany, updateCompany } from '../repositories/companies.ts';
import { lockPerson, updatePerson } from '../repositories/people.ts';
import { todayAt } from './access.ts';
import { toPerson } from './people.ts';
import { mayFoundCompany } from './sign-in.ts';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await context.pool.query('select').catch(() => {
    throw new ApiError('unreachable');
  });
  return { status: 'ok' };
}

export function accountOf(context: Context, holder: AccountHolder): Account {
  return {
    person: toPerson(holder),
    company: holder.company,
    supervises: holder.supervises,
    serverTime: context.clock.now().toISOString(),
  };
}

export async function changePreferences(
  context: Context,
  holder: AccountHolder,
  preferences: Preferences,
): Promise<Account> {
  return accountOf(context, { ...holder, ...(await updatePerson(context.db, holder.id, preferences)) });
}

export function foundCompany(
  context: Context,
  holder: AccountHolder,
  { founderName, ...details }: NewCompany,
): Promise<Company> {
  return inTransaction(context, async (context) => {
    const founder = await lockPerson(context.db, holder.id);
    if (founder.role === 'hr' && founder.companyId) throw new ApiError('company_exists');
    if (founder.companyId || !mayFoundCompany(context, founder.email)) throw new ApiError('forbidden');

    const company = await insertCompany(context.db, { ...details, createdAt: context.clock.now() });
    await updatePerson(context.db, founder.id, {
      companyId: company.id,
      name: founderName ?? founder.name,
      hiredOn: todayAt(context, company),
    });
    return company;
  });
}

export async function readCompany(
  context: Context,
  { company }: Actor,
): Promise<Company & { nsrCounter: number }> {
  return { ...company, nsrCounter: await findLastNsr(context.db, company.id) };
}

export function changeCompany(context: Context, actor: Actor, changes: CompanyChanges): Promise<Company> {
  return updateCompany(context.db, actor.companyId, changes);
}
