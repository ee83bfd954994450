import type { Account, Site } from '@batente/domain';
import { dehydrate, QueryClient } from '@tanstack/react-query';

const PERSON_FIELDS = `id companyId role name email pis cpf scheduleId siteIds hiredOn active notifyEmail language
  faceEnrolledAt selfEnrollmentAllowed faceBlockedUntil createdAt`;
const COMPANY_FIELDS = 'id legalName cnpj timezone allowNoLocation';

const pick = (record: object, fields: string) =>
  Object.fromEntries(fields.split(/\s+/).map((name) => [name, record[name]]));

/** What version 1.0.0 kept on a device under "cached-reads". */
export function firstReleaseReads({ person, company, serverTime }: Account, sites: Site[]) {
  const queries = new QueryClient();
  queries.setQueryData(['getAccount'], {
    person: pick(person, PERSON_FIELDS),
    company: pick(company, COMPANY_FIELDS),
    serverTime,
  });
  queries.setQueryData(['getClockSetup'], {
    terms: [],
    holidays: [],
    sites,
    faceGate: { mismatches: 0, blockedUntil: null },
    recentPunches: [],
    corrections: [],
  });
  void queries.invalidateQueries();
  return JSON.stringify({ format: 1, personId: person.id, reads: dehydrate(queries).queries });
}
