import { type CompanyZones, firstPeriod, type PlanTerms, planTermsOf } from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { findEmploymentHistories } from '../../repositories/employment.ts';
import { findPayRules } from '../../repositories/pay-rules.ts';
import { findSchedules } from '../../repositories/schedules.ts';

/** Reads some people, or everyone. Given dates, it reads only what is right between them. */
export type PlanTermsLoader = (
  personIds?: string[],
  dates?: { from: string; to: string },
) => Promise<(personId: string) => PlanTerms[]>;

/** The company's schedules and pay rules are read once, so everyone's terms share the same objects. */
export async function planTermsLoader(
  db: Database,
  company: CompanyZones & { id: string },
): Promise<PlanTermsLoader> {
  const [schedules, payRules] = [await findSchedules(db, company.id), await findPayRules(db, company.id)];
  const companyHistory = {
    ...company,
    schedules: new Map(schedules.map(({ id, versions }) => [id, versions])),
    payRules: new Map(payRules.map(({ id, versions }) => [id, versions])),
  };
  const neverHired = [firstPeriod(company.id)];
  return async (personIds, dates) => {
    const histories = await findEmploymentHistories(db, company.id, { personIds, ...dates });
    return (personId) => planTermsOf(histories.get(personId) ?? neverHired, companyHistory);
  };
}
