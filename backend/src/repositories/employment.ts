import type { EmploymentPeriod } from '@batente/domain';
import { and, arrayContains, eq, gt, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { employmentTerms } from '../db/schema/employment.ts';

/** Selects the one row of `employment_terms` that each person has on a date. */
export function termsInForceOn(date: string | SQLWrapper): SQL {
  return sql`${employmentTerms.effectiveOn} <= ${date} and ${employmentTerms.until} > ${date}`;
}

export interface TermsFilter {
  teamIds?: string[];
  siteId?: string;
  /** Null finds those with no schedule. */
  scheduleId?: string | null;
  establishmentId?: string;
}

/** A condition for any query that has a person's id: on the date, their terms match. Undefined for an empty filter. */
export function hasTermsOn(
  personId: SQLWrapper,
  date: string | SQLWrapper,
  { teamIds, siteId, scheduleId, establishmentId }: TermsFilter,
): SQL | undefined {
  const terms = employmentTerms;
  const matches = and(
    teamIds && sql`${terms.teamId} = any(${sql.param(teamIds)}::uuid[])`,
    siteId ? arrayContains(terms.siteIds, [siteId]) : undefined,
    scheduleId === undefined ? undefined : sql`${terms.scheduleId} is not distinct from ${scheduleId}`,
    establishmentId ? eq(terms.establishmentId, establishmentId) : undefined,
  );
  return (
    matches &&
    sql`exists (select from ${terms} where ${terms.personId} = ${personId} and ${termsInForceOn(date)} and ${matches})`
  );
}

/** Each person's periods in date order: of everyone or of some people, and of all time or of some dates. */
export async function findEmploymentHistories(
  db: Database,
  companyId: string,
  { personIds, from, to }: { personIds?: string[]; from?: string; to?: string } = {},
): Promise<Map<string, EmploymentPeriod[]>> {
  const rows = await db
    .select()
    .from(employmentTerms)
    .where(
      and(
        eq(employmentTerms.companyId, companyId),
        personIds && sql`${employmentTerms.personId} = any(${sql.param(personIds)}::uuid[])`,
        from ? gt(employmentTerms.until, from) : undefined,
        to ? lte(employmentTerms.effectiveOn, to) : undefined,
      ),
    )
    .orderBy(employmentTerms.effectiveOn);
  const histories = new Map<string, EmploymentPeriod[]>();
  for (const { companyId: _company, until: _until, personId, ...period } of rows) {
    const history = histories.get(personId);
    if (history) history.push(period);
    else histories.set(personId, [period]);
  }
  return histories;
}
