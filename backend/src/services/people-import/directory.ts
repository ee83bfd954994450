import {
  type EmploymentPeriod,
  establishmentName,
  foldForSearch,
  formatCnpj,
  formatCpf,
  formatPhone,
  formatPis,
  latestContractDate,
  type PeopleColumn,
  termsOn,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { findEstablishments } from '../../repositories/establishments.ts';
import { findSchedules } from '../../repositories/schedules.ts';
import { findSites } from '../../repositories/sites.ts';
import { findTeams } from '../../repositories/teams.ts';
import type { PersonRecord } from '../people/edit.ts';
import type { NamedColumn } from './table.ts';

/** A company's schedules, sites, teams and establishments, which a spreadsheet names. */
export interface Directory {
  idsNamed(field: NamedColumn, name: string): string[];
  nameOf(id: string | null | undefined): string | null;
}

export const EXPORTED_COLUMNS = [
  'name',
  'cpf',
  'pis',
  'employeeNumber',
  'jobTitle',
  'email',
  'phone',
  'hiredOn',
  'lastDay',
  'schedule',
  'cycleStartsOn',
  'sites',
  'team',
  'establishment',
] as const;
export type StoredValues = Record<(typeof EXPORTED_COLUMNS)[number], string | null>;

export async function loadDirectory(db: Database, companyId: string): Promise<Directory> {
  const names = new Map<string, string>();
  const ids = new Map<string, string[]>();
  const keyOf = (field: NamedColumn, name: string): string => `${field} ${foldForSearch(name)}`;
  const idsNamed = (field: NamedColumn, name: string): string[] => ids.get(keyOf(field, name)) ?? [];
  function add(field: NamedColumn, id: string, name: string, ...otherNames: string[]): void {
    names.set(id, name);
    for (const each of [name, ...otherNames]) ids.set(keyOf(field, each), [...idsNamed(field, each), id]);
  }

  for (const { id, name, archived } of await findSchedules(db, companyId)) {
    // Someone may still be on an archived schedule, but nobody is given one.
    if (archived) names.set(id, name);
    else add('schedule', id, name);
  }
  for (const { id, name } of await findSites(db, companyId)) add('sites', id, name);
  for (const { id, name } of await findTeams(db, companyId)) add('team', id, name);
  const establishments = await findEstablishments(db, companyId);
  for (const each of establishments)
    add('establishment', each.id, establishmentName(each, establishments), each.cnpj, formatCnpj(each.cnpj));

  return { idsNamed, nameOf: (id) => names.get(id ?? '') ?? null };
}

/** The first day of a rehiring that is still ahead. */
export function plannedRehiringOf(history: EmploymentPeriod[], today: string): string | undefined {
  const beginsOn = latestContractDate(history);
  return beginsOn > today ? beginsOn : undefined;
}

/** A person as a row: the latest contract, with today's terms or those that it will begin with. */
export function storedValues(person: PersonRecord, { nameOf }: Directory, today: string): StoredValues {
  const { name, cpf, pis, employeeNumber, jobTitle, email, phone, history } = person;
  const terms = history.length > 0 ? termsOn(history, plannedRehiringOf(history, today) ?? today) : undefined;
  return {
    ...{ name, cpf, pis, employeeNumber, jobTitle, email, phone },
    hiredOn: history.at(-1)?.hiredOn ?? null,
    lastDay: history.at(-1)?.lastDay ?? null,
    schedule: nameOf(terms?.scheduleId),
    cycleStartsOn: terms?.cycleStartsOn ?? null,
    sites: terms?.siteIds.flatMap((id) => nameOf(id) ?? []).join('; ') || null,
    team: nameOf(terms?.teamId),
    establishment: nameOf(terms?.establishmentId),
  };
}

const FORMATS: Partial<Record<PeopleColumn, (value: string) => string>> = {
  cpf: formatCpf,
  pis: formatPis,
  phone: formatPhone,
};

/** With its punctuation, which also keeps a spreadsheet from taking it for a number. */
export function formatValue(field: PeopleColumn, value: string | null | undefined): string | null {
  return value ? (FORMATS[field]?.(value) ?? value) : null;
}
