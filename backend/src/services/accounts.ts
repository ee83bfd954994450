import {
  type Account,
  ApiError,
  type Company,
  type CompanyChanges,
  type CompanyRecord,
  companyZoneOn,
  firstPeriod,
  type NewCompany,
  type Preferences,
  withCompanyZone,
} from '@batente/domain';
import { type AccountHolder, type Actor, type Context, inTransaction } from '../context.ts';
import { isBankHolder } from '../repositories/bank.ts';
import {
  type CompanyRow,
  findCompany,
  findLastNsr,
  insertCompany,
  lockCompany,
  updateCompany,
} from '../repositories/companies.ts';
import { replaceEmploymentHistories } from '../repositories/employment.ts';
import { lockPerson, updatePerson } from '../repositories/people.ts';
import { findSupervisedIds } from '../repositories/supervisors.ts';
import { todayAt } from './access.ts';
import { audited } from './audit.ts';
import { keepingClosedPlans } from './closings/guard.ts';
import { describePerson } from './people/read.ts';
import { requireRevision, revisionOf } from './revisions.ts';
import { mayCreateCompany } from './sign-in.ts';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await context.pool.query('select').catch(() => {
    throw new ApiError('unreachable');
  });
  return { status: 'ok' };
}

export async function accountOf(context: Context, holder: AccountHolder): Promise<Account> {
  const { company, supervises } = holder;
  return {
    person: await describePerson(context, company, holder),
    company,
    supervises,
    supervisedIds:
      company && supervises
        ? await findSupervisedIds(context.db, company.id, holder.id, todayAt(context, company))
        : undefined,
    hasBank: holder.role !== 'candidate' && (await isBankHolder(context.db, holder.id)),
    serverTime: context.clock.now().toISOString(),
  };
}

export async function changePreferences(
  context: Context,
  holder: AccountHolder,
  preferences: Preferences,
): Promise<Account> {
  await updatePerson(context.db, holder.id, preferences);
  return accountOf(context, { ...holder, ...preferences });
}

export function createCompany(
  context: Context,
  holder: AccountHolder,
  { founderName, ...details }: NewCompany,
): Promise<Company> {
  return inTransaction(context, async (context) => {
    const founder = await lockPerson(context.db, holder.id);
    if (founder.role === 'hr' && founder.companyId) throw new ApiError('company_exists');
    if (founder.companyId || !mayCreateCompany(context, founder.email)) throw new ApiError('forbidden');

    const company = await insertCompany(context.db, { ...details, createdAt: context.clock.now() });
    await updatePerson(context.db, founder.id, {
      companyId: company.id,
      name: founderName ?? founder.name,
    });
    const contract = firstPeriod(company.id, { hiredOn: todayAt(context, company) });
    await replaceEmploymentHistories(context.db, company.id, new Map([[founder.id, [contract]]]));
    return company;
  });
}

const companyRevision = ({ legalName, cnpj, timezone }: Company): string =>
  revisionOf([legalName, cnpj, timezone]);

export async function readCompany(context: Context, { company }: Actor): Promise<CompanyRecord> {
  return {
    ...company,
    nsrCounter: await findLastNsr(context.db, company.id),
    revision: companyRevision(company),
  };
}

export function changeCompany(
  context: Context,
  actor: Actor,
  { timezone, timezoneEffectiveOn, revision, ...changes }: CompanyChanges,
): Promise<Company> {
  return audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    const before = await findCompany(context.db, actor.companyId);
    requireRevision(companyRevision(before), revision);
    const today = todayAt(context, before);
    const effectiveOn = timezoneEffectiveOn ?? today;
    if (effectiveOn > today) throw new ApiError('zone_change_ahead');

    const zones = timezone ? withCompanyZone(before, effectiveOn, timezone) : {};
    const after = await keepingClosedPlans(context.db, actor.companyId, { since: effectiveOn }, () =>
      updateCompany(context.db, actor.companyId, { ...changes, ...zones }),
    );
    const describe = ({ formerZones, ...company }: CompanyRow): object => ({
      ...company,
      timezone: companyZoneOn({ ...company, formerZones }, effectiveOn),
    });
    record({
      action: 'company.changed',
      before: describe(before),
      after: { ...describe(after), effectiveOn: timezoneEffectiveOn },
    });
    return after;
  });
}
