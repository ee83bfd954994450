import { type EmploymentPeriod, isEmployedOn } from '@batente/domain';
import { and, arrayContains, eq, gt, lt, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { companies } from '../db/schema/companies.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';

/** Selects the one row of `employment_terms` that each person has on a date. */
export function termsInForceOn(date: string | SQLWrapper): SQL {
  return sql`${employmentTerms.effectiveOn} <= ${date} and ${employmentTerms.until} > ${date}`;
}

/** Selects the rows of `employment_terms` that cover any date of a period. */
export function termsInForceDuring({ from, to }: { from?: string; to?: string }): SQL | undefined {
  return and(
    from ? gt(employmentTerms.until, from) : undefined,
    to ? lte(employmentTerms.effectiveOn, to) : undefined,
  );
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
    teamIds && isAmong(terms.teamId, teamIds),
    siteId ? arrayContains(terms.siteIds, [siteId]) : undefined,
    scheduleId === undefined ? undefined : sql`${terms.scheduleId} is not distinct from ${scheduleId}`,
    establishmentId ? eq(terms.establishmentId, establishmentId) : undefined,
  );
  return (
    matches &&
    sql`exists (select from ${terms} where ${terms.personId} = ${personId} and ${termsInForceOn(date)} and ${matches})`
  );
}

/** For a query on `people`. Undefined when neither a team nor a site is given. */
export function inGroupOn(
  date: string,
  { teamId, siteId }: { teamId?: string; siteId?: string },
): SQL | undefined {
  return hasTermsOn(people.id, date, { teamIds: teamId ? [teamId] : undefined, siteId });
}

/** Who is employed on a schedule on a date. */
export async function findIdsOnSchedule(
  db: Database,
  companyId: string,
  scheduleId: string,
  date: string,
): Promise<string[]> {
  const rows = await db
    .select()
    .from(employmentTerms)
    .where(
      and(
        eq(employmentTerms.companyId, companyId),
        eq(employmentTerms.scheduleId, scheduleId),
        termsInForceOn(date),
      ),
    );
  return rows.filter((terms) => isEmployedOn(terms, date)).map(({ personId }) => personId);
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
        personIds && isAmong(employmentTerms.personId, personIds),
        termsInForceDuring({ from, to }),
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

/** Empty for a candidate. */
export async function findEmploymentHistory(
  db: Database,
  companyId: string,
  personId: string,
): Promise<EmploymentPeriod[]> {
  return (await findEmploymentHistories(db, companyId, { personIds: [personId] })).get(personId) ?? [];
}

/** Replaces the whole history of each of these people, in two statements however many they are. */
export async function replaceEmploymentHistories(
  db: Database,
  companyId: string,
  histories: Map<string, EmploymentPeriod[]>,
): Promise<void> {
  if (histories.size === 0) return;
  const rows = [...histories].flatMap(([personId, history]) =>
    history.map((period, index) => ({
      ...period,
      personId,
      until: history[index + 1]?.effectiveOn ?? 'infinity',
    })),
  );
  await db.delete(employmentTerms).where(isAmong(employmentTerms.personId, [...histories.keys()]));
  await db.execute(sql`
    insert into ${employmentTerms} (company_id, person_id, effective_on, until, changed, hired_on, last_day,
      deactivated, kind, establishment_id, team_id, site_ids, schedule_id, cycle_starts_on, pay_rules_id,
      timekeeping_starts_on)
    select ${companyId}, * from json_to_recordset(${JSON.stringify(rows)}) as period ("personId" uuid,
      "effectiveOn" date, until date, changed text[], "hiredOn" date, "lastDay" date, deactivated bool, kind text,
      "establishmentId" uuid, "teamId" uuid, "siteIds" uuid[], "scheduleId" uuid, "cycleStartsOn" date,
      "payRulesId" uuid, "timekeepingStartsOn" date)`);
}

/** Who, in any company, is still active although their last day was over at that moment. */
export function findActivePastLastDay(
  db: Database,
  moment: Date,
): Promise<{ companyId: string; personId: string; lastDay: string | null }[]> {
  const { companyId, personId, until, lastDay } = employmentTerms;
  return db
    .select({ companyId, personId, lastDay })
    .from(employmentTerms)
    .innerJoin(people, eq(people.id, personId))
    .innerJoin(companies, eq(companies.id, companyId))
    .where(
      and(
        eq(until, 'infinity'),
        lt(lastDay, sql`(${moment.toISOString()}::timestamptz at time zone ${companies.timezone})::date`),
        eq(people.active, true),
      ),
    );
}
