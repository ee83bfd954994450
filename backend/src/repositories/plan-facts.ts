import type { PlannedPeriod, HolidayRule, PayRules, ScheduleCycle, ShiftOverride } from '@batente/domain';
import { sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { askedDates, askedPeople, preparedOnce, rowsAsJson } from '../db/prepared.ts';

/** In date order. */
type Versions<Values> = { id: string; versions: (Values & { effectiveOn: string })[] };

export interface CompanyPlanFacts {
  schedules: Versions<ScheduleCycle>[];
  payRules: Versions<PayRules>[];
  holidays: HolidayRule[];
}

const companyFacts = preparedOnce((db) =>
  db
    .select({
      schedules: rowsAsJson<Versions<ScheduleCycle>>(sql`
        select id, array(
          select hours || jsonb_build_object('effectiveOn', effective_on) from schedule_versions
          where schedule_id = schedules.id order by effective_on
        ) as versions from schedules where company_id = company.id
          and (only_person is null or id in (select schedule_id from employment_terms where person_id = only_person))`),
      payRules: rowsAsJson<Versions<PayRules>>(sql`
        select id, array(
          select rules || jsonb_build_object('effectiveOn', effective_on) from pay_rule_versions
          where pay_rules_id = pay_rules.id order by effective_on
        ) as versions from pay_rules where company_id = company.id`),
      holidays: rowsAsJson<HolidayRule>(sql`
        select date, name, site_ids as "siteIds", every_site as "everySite" from holidays
        where company_id = company.id order by date, name`),
    })
    .from(
      sql`(select ${sql.placeholder('companyId')}::uuid as id, ${sql.placeholder('personId')}::uuid as only_person offset 0) as company`,
    )
    .prepare('company-plan-facts'),
);

/** With `personId`, it leaves out the schedules that this person never had, of which a chain has hundreds. */
export async function findCompanyPlanFacts(
  db: Database,
  companyId: string,
  personId: string | null = null,
): Promise<CompanyPlanFacts> {
  return onlyRow(await companyFacts(db).execute({ companyId, personId }));
}

export interface PersonPlanFacts {
  history: PlannedPeriod[];
  overrides: ShiftOverride[];
}

/** For a statement on `askedPeople` and `askedDates`. */
export const personPlanColumns = {
  history: rowsAsJson<PlannedPeriod>(sql`
    select effective_on as "effectiveOn", hired_on as "hiredOn", last_day as "lastDay", deactivated, kind,
      site_ids as "siteIds", schedule_id as "scheduleId", cycle_starts_on as "cycleStartsOn", pay_rules_id as "payRulesId",
      timekeeping_starts_on as "timekeepingStartsOn"
    from employment_terms where person_id = person.id order by effective_on`),
  overrides: rowsAsJson<ShiftOverride>(sql`
    select date, shift from shift_overrides where person_id = person.id and date between asked.first and asked.last`),
};

const personFacts = preparedOnce((db) =>
  db
    .select(personPlanColumns)
    .from(sql`${askedPeople}, ${askedDates}`)
    .orderBy(sql`position`)
    .prepare('person-plan-facts'),
);

/** Each person's whole history, and their overrides between the dates if any are given. */
export async function findPersonPlanFacts(
  db: Database,
  personIds: string[],
  dates?: { from: string; to: string },
): Promise<Map<string, PersonPlanFacts | undefined>> {
  const rows = await personFacts(db).execute({ personIds, from: dates?.from ?? null, to: dates?.to ?? null });
  return new Map(personIds.map((id, index) => [id, rows[index]]));
}
