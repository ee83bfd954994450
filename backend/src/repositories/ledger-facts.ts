import type { CompanyZones, EmploymentPeriod, SiteHistory, TimeSpan } from '@batente/domain';
import type pg from 'pg';
import { onlyRow } from '../db/connection.ts';
import type { ChainEnd, Intake } from './ledger.ts';
import type { PersonRow } from './people.ts';
import type { SealedIdentity } from './sealed-identities.ts';

export interface PunchOwner extends Pick<
  PersonRow,
  'id' | 'name' | 'role' | 'active' | 'reapplying' | 'pis' | 'cpf' | 'sessionEpoch' | 'everEnrolled'
> {
  wantsReceipts: boolean;
  blocks: TimeSpan[];
  erasures: TimeSpan[];
  terms: Pick<EmploymentPeriod, 'effectiveOn' | 'scheduleId' | 'establishmentId' | 'siteIds'>[];
  /** In NSR order within each establishment. */
  identities: Omit<SealedIdentity, 'personId' | 'fromNsr'>[];
  intake: Omit<Intake, 'personId'> | null;
}

export interface ChainOfEstablishment extends ChainEnd {
  id: string;
  legalName: string;
  cnpj: string;
  address: string;
}

/** All that is needed to judge and seal a batch of punches. Moments are in milliseconds. */
export interface BatchFacts {
  company: CompanyZones & { createdAt: number };
  sites: SiteHistory[];
  /** In date order. */
  scheduleZones: { scheduleId: string; effectiveOn: string; timezone: string | null }[];
  establishments: ChainOfEstablishment[];
  owners: PunchOwner[];
  storedPunches: { id: string; personId: string; nsr: number | null }[];
}

const ms = (column: string): string => `floor(extract(epoch from ${column}) * 1000)`;

const READ_BATCH_FACTS = `
  with terms as (select * from employment_terms where person_id = any($2))
  select
    json_build_object('timezone', timezone, 'formerZones', former_zones, 'createdAt', ${ms('created_at')}) as company,
    to_json(array(
      select json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m,
        'createdAt', ${ms('created_at')}, 'archived', archived, 'formerVersions', former_versions)
      from sites where company_id = $1
    )) as sites,
    to_json(array(
      select json_build_object('scheduleId', schedule_id, 'effectiveOn', effective_on, 'timezone', hours->>'timezone')
      from schedule_versions where schedule_id in (select schedule_id from terms) order by effective_on
    )) as "scheduleZones",
    to_json(array(
      select json_build_object('id', id, 'legalName', legal_name, 'cnpj', cnpj, 'address', address,
        'nsr', coalesce(last_nsr, 0), 'seal', coalesce(last_seal, ''))
      from establishments left join nsr_counters on establishment_id = id
      where id in (select establishment_id from terms)
    )) as establishments,
    to_json(array(
      select json_build_object(
        'id', id, 'name', name, 'role', role, 'active', active, 'reapplying', reapplying, 'pis', pis, 'cpf', cpf,
        'sessionEpoch', session_epoch, 'everEnrolled', ever_enrolled, 'wantsReceipts', notify_email and email is not null,
        'blocks', array(
          select json_build_object('from', ${ms('started_at')}, 'until', ${ms('ends_at')})
          from face_blocks where person_id = people.id),
        'erasures', array(
          select json_build_object('from', ${ms('erased_at')}, 'until', ${ms('enrolled_again_at')})
          from face_erasures where person_id = people.id),
        'terms', array(
          select json_build_object('effectiveOn', effective_on, 'scheduleId', schedule_id,
            'establishmentId', establishment_id, 'siteIds', site_ids)
          from employment_terms where person_id = people.id order by effective_on),
        'identities', array(
          select json_build_object('establishmentId', establishment_id, 'personName', person_name, 'pis', pis, 'cpf', cpf,
            'employerName', employer_name, 'cnpj', cnpj, 'address', address, 'recorderNumber', recorder_number)
          from sealed_identities where person_id = people.id order by establishment_id, from_nsr),
        'intake', (
          select json_build_object('since', ${ms('since')}, 'count', count) from punch_intakes where person_id = people.id))
      from people where id = any($2) and company_id = $1
    )) as owners,
    to_json(array(
      select json_build_object('id', id, 'personId', person_id, 'nsr', nsr) from punches where id = any($3)
    )) as "storedPunches"
  from companies where id = $1`;

/** One prepared statement, since this is on the path of the morning rush. The ledger must be locked first. */
export async function readBatchFacts(
  client: pg.PoolClient,
  companyId: string,
  personIds: string[],
  punchIds: string[],
): Promise<BatchFacts> {
  const values = [companyId, personIds, punchIds];
  return onlyRow(
    (await client.query<BatchFacts>({ name: 'read-batch-facts', text: READ_BATCH_FACTS, values })).rows,
  );
}
