import {
  ApiError,
  defaultTimekeepingStart,
  foldForSearch,
  latestTerms,
  maySignIn,
  type PeopleRowChanges,
  type PeopleRowError,
  peopleColumn,
  type PersonChanges,
  withHiringDate,
  withLastDay,
} from '@batente/domain';
import { mapYielding, yieldToRequests } from '../../event-loop.ts';
import {
  draftPerson,
  editPerson,
  firstOpenDate,
  type PeopleRules,
  type PersonRecord,
  withHistory,
} from '../people/edit.ts';
import { type PersonEdit, staysInHr } from '../people/save.ts';
import { createRowReader, RowProblem, type RowValues } from './cells.ts';
import {
  type Directory,
  EXPORTED_COLUMNS,
  formatValue,
  plannedRehiringOf,
  type StoredValues,
  storedValues,
} from './directory.ts';
import { createMatcher, withoutLeadingZeros } from './match.ts';
import type { Mapping, NamedColumn, PeopleTable } from './table.ts';

export interface CompanyPeople {
  rules: PeopleRules;
  directory: Directory;
  /** Its active HR managers, and all who share a number or an e-mail with a row. */
  people: PersonRecord[];
  /** For those whom the file adds, rehires or gives a first schedule. */
  timekeepingStartsOn: string;
}

export interface RowEdit extends PersonEdit {
  row: number;
}

export interface ImportPlan {
  edits: RowEdit[];
  errors: PeopleRowError[];
  unchanged: number;
}

interface ParsedRow {
  row: number;
  cells: string[];
  values: RowValues | RowProblem;
}

const HAS_LEFT = /^(inativ|demitid|desligad|rescindid|inactive|terminated|dismissed|(nao|no|n|false|falso)$)/;

function idNamed({ idsNamed }: Directory, field: NamedColumn, name: string): string {
  const [id, another] = idsNamed(field, name);
  if (!id) throw new RowProblem(field === 'sites' ? 'unknown_site' : `unknown_${field}`, field);
  if (another) throw new RowProblem('cell_name_ambiguous', field);
  return id;
}

/** Sites are listed with semicolons or commas, but a site's own name may have a comma too. */
function siteIdsIn(directory: Directory, list: string): string[] {
  const split = (text: string, separator: RegExp): string[] =>
    directory.idsNamed('sites', text).length > 0 ? [text] : text.split(separator).filter(Boolean);
  return split(list, / ?[;|] ?/)
    .flatMap((part) => split(part, / ?, ?/))
    .map((name) => idNamed(directory, 'sites', name));
}

/** Leaves out what the row only repeats, so that an exported file changes nothing even where two schedules share a name. */
function newValues(values: RowValues, stored: StoredValues): RowValues {
  const isNew = (field: keyof StoredValues): boolean =>
    values[field] !== stored[field] && values[field] !== withoutLeadingZeros(stored[field] ?? '');
  // A new schedule would otherwise start its cycle today.
  const fields = EXPORTED_COLUMNS.filter(
    (field) => isNew(field) || (field === 'cycleStartsOn' && isNew('schedule')),
  );
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** When a row's terms and its time-keeping start. The terms of someone who is rehired start with the new contract. */
function startDatesOf(
  { rules, timekeepingStartsOn: firstDate }: CompanyPeople,
  before: PersonRecord | null,
  changes: PersonChanges,
): Pick<PersonChanges, 'effectiveOn' | 'timekeepingStartsOn'> {
  if (!before) return { timekeepingStartsOn: firstDate };
  const { today, closedThrough } = rules;
  const history = changes.hiredOn ? withHiringDate(before.history, changes.hiredOn) : before.history;
  const effectiveOn = plannedRehiringOf(history, today);
  if (changes.hiredOn && !before.active && maySignIn(history, today))
    return { effectiveOn: effectiveOn ?? firstOpenDate(rules, history), timekeepingStartsOn: firstDate };
  const facts = { ...before, ...latestTerms(before.history) };
  return {
    effectiveOn,
    timekeepingStartsOn: defaultTimekeepingStart(facts, changes, { firstDate, closedThrough }),
  };
}

function personAfter(company: CompanyPeople, before: PersonRecord | null, values: RowValues): PersonRecord {
  const { rules, directory } = company;
  const { name, cpf, pis, employeeNumber, jobTitle, email, phone, hiredOn, lastDay } = values;
  const idOf = (field: NamedColumn): string | undefined =>
    values[field] && idNamed(directory, field, values[field]);
  const fields: PersonChanges = {
    ...{ name, cpf, pis, employeeNumber, jobTitle, email, phone, hiredOn },
    scheduleId: idOf('schedule'),
    cycleStartsOn: values.cycleStartsOn,
    teamId: idOf('team'),
    establishmentId: idOf('establishment'),
    siteIds: values.sites ? siteIdsIn(directory, values.sites) : undefined,
  };
  const changes = { ...fields, ...startDatesOf(company, before, fields) };

  let person: PersonRecord;
  if (before) person = editPerson(rules, before, changes);
  else if (name) person = draftPerson(rules, { ...changes, name, role: 'employee' });
  else throw new RowProblem('cell_missing', 'name');
  if (lastDay) person = withHistory(person, withLastDay(person.history, lastDay), rules.today);
  // Neither the file nor its preview shows roles, so a former HR manager must not get HR's access back through it.
  return before && !before.active && person.active ? editPerson(rules, person, { role: 'employee' }) : person;
}

function problemIn(error: unknown): RowProblem {
  if (error instanceof RowProblem) return error;
  if (!(error instanceof ApiError)) throw error;
  return new RowProblem(
    error.code,
    peopleColumn.options.find((field) => error.fields?.[field]),
  );
}

export function changesOf(
  { rules, directory }: CompanyPeople,
  { row, before, after }: RowEdit,
): PeopleRowChanges {
  const [was, is] = [before, after].map((person) => person && storedValues(person, directory, rules.today));
  const changes = EXPORTED_COLUMNS.filter((field) => (was?.[field] ?? null) !== is?.[field])
    // Everyone new is in the company's own establishment unless their row says otherwise.
    .filter(
      (field) => before || field !== 'establishment' || is?.[field] !== directory.nameOf(rules.companyId),
    )
    .map((field) => ({
      field,
      before: formatValue(field, was?.[field]),
      after: formatValue(field, is?.[field]),
    }));
  return { row, name: (before ?? after).name, changes };
}

export function parseRows(table: PeopleTable, mapping: Mapping, today: string): Promise<ParsedRow[]> {
  const readRow = createRowReader(table, mapping, today);
  return mapYielding(table.rows, ({ number: row, cells }) => {
    try {
      return { row, cells, values: readRow(cells) };
    } catch (error) {
      return { row, cells, values: problemIn(error) };
    }
  });
}

/** What a table would do to the company's people. The preview shows it and the commit saves it. */
export async function planImport(
  company: CompanyPeople,
  rows: ParsedRow[],
  mapping: Mapping,
): Promise<ImportPlan> {
  const { today } = company.rules;
  const matcher = createMatcher(company.people);
  const plan: ImportPlan = { edits: [], errors: [], unchanged: 0 };
  let managersLeft = company.people.filter(staysInHr).length;

  function planRow(row: number, values: RowValues): void {
    const before = matcher.find(values);
    const changed = before ? newValues(values, storedValues(before, company.directory, today)) : values;
    const after = personAfter(company, before, changed);
    if (HAS_LEFT.test(foldForSearch(values.status ?? '')) && after.active && !after.history.at(-1)?.lastDay)
      throw new RowProblem('row_needs_last_day', 'status');
    if (staysInHr(before) && !staysInHr(after)) {
      if (managersLeft === 1) throw new RowProblem('last_hr', 'lastDay');
      managersLeft--;
    }
    matcher.claim(after);
    if (before && changesOf(company, { row, before, after }).changes.length === 0) plan.unchanged++;
    else plan.edits.push({ row, before, after });
  }

  for (const { row, cells, values } of rows) {
    await yieldToRequests();
    try {
      if (values instanceof RowProblem) throw values;
      planRow(row, values);
    } catch (error) {
      const { code, field } = problemIn(error);
      const [name, value] = ['name' as const, field].map(
        (each) => (each && cells[mapping.indexOf(each)]?.slice(0, 120)) || undefined,
      );
      plan.errors.push({ row, code, name, field, value });
    }
  }
  return plan;
}
