import {
  type CompanyZones,
  firstPeriod,
  type PlannedPeriod,
  type PlanTerms,
  planTermsOf,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import {
  type CompanyPlanFacts,
  findCompanyPlanFacts,
  findPersonPlanFacts,
} from '../../repositories/plan-facts.ts';

export type Employer = CompanyZones & { id: string };

/** Turns people's histories into terms that share the company's schedules and pay rules. */
export function termsResolver(
  company: Employer,
  { schedules, payRules }: CompanyPlanFacts,
): (history?: PlannedPeriod[]) => PlanTerms[] {
  const companyHistory = {
    ...company,
    schedules: new Map(schedules.map(({ id, versions }) => [id, versions])),
    payRules: new Map(payRules.map(({ id, versions }) => [id, versions])),
  };
  const neverHired = [firstPeriod(company.id)];
  return (history) => planTermsOf(history?.length ? history : neverHired, companyHistory);
}

export async function loadPlanTerms(
  db: Database,
  company: Employer,
  personIds: string[],
): Promise<(personId: string) => PlanTerms[]> {
  const resolve = termsResolver(company, await findCompanyPlanFacts(db, company.id));
  const facts = await findPersonPlanFacts(db, personIds);
  return (personId) => resolve(facts.get(personId)?.history);
}
