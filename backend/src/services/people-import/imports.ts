import {
  addDays,
  ApiError,
  DAY_MS,
  MAX_PEOPLE_FILE_BYTES,
  type PeopleImport,
  type PeopleImportChoices,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { type ReceiveFile, wholeFile } from '../../files.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { findIdsByIdentifiers } from '../../repositories/people-bulk.ts';
import * as imports from '../../repositories/people-imports.ts';
import { findActiveHr } from '../../repositories/people.ts';
import { readSpreadsheet } from '../../spreadsheets/read.ts';
import { createWorkLimit } from '../../work-limit.ts';
import { orNotFound, todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import type { PersonRecord } from '../people/edit.ts';
import { invitePeople, loadPeopleRules, lockPersonRecords, savePeople } from '../people/save.ts';
import { RowProblem, type RowValues } from './cells.ts';
import { withoutClosedRows } from './closed-rows.ts';
import { loadDirectory } from './directory.ts';
import {
  changesOf,
  type CompanyPeople,
  type ImportPlan,
  parseRows,
  planImport,
  type RowEdit,
} from './plan.ts';
import { findPeopleTable, guessMapping, type Mapping, type PeopleTable } from './table.ts';

const MAX_PEOPLE_LISTED = 1000;
const SAMPLES_PER_COLUMN = 2;
const NO_DETAILS = { columns: [], otherSheets: [], additions: [], updates: [] };

// A preview holds the whole file and the people in it.
const previewing = createWorkLimit({ total: 2, perCaller: 1, maxWaitMs: 8000 });

async function lockPeopleOf(context: Context, companyId: string, rows: RowValues[]): Promise<PersonRecord[]> {
  // Locked before the search, so that nobody gets one of the file's numbers after it.
  await lockCompany(context.db, companyId);
  const managers = await findActiveHr(context.db, companyId);
  const named = await findIdsByIdentifiers(context.db, companyId, rows);
  return lockPersonRecords(context, companyId, [...managers.map(({ id }) => id), ...named]);
}

async function loadPlan(
  context: Context,
  actor: Actor,
  table: PeopleTable,
  mapping: Mapping,
  chosenStart?: string | null,
): Promise<{ company: CompanyPeople; plan: ImportPlan }> {
  const today = todayAt(context, actor.company);
  const rows = await parseRows(table, mapping, today);
  const readable = rows.flatMap(({ values }) => (values instanceof RowProblem ? [] : values));
  const company = {
    people: await lockPeopleOf(context, actor.companyId, readable),
    rules: await loadPeopleRules(context, actor),
    directory: await loadDirectory(context.db, actor.companyId),
    // Nobody could clock in for the part of today that has passed.
    timekeepingStartsOn: chosenStart ?? addDays(today, 1),
  };
  const plan = await planImport(company, rows, mapping);
  return { company, plan: await withoutClosedRows(context.db, company.rules, plan) };
}

function withNewEmail({ edits }: ImportPlan): PersonRecord[] {
  return edits.flatMap(({ before, after }) =>
    after.active && after.email && after.email !== before?.email ? after : [],
  );
}

function outcomeOf({ timekeepingStartsOn }: CompanyPeople, plan: ImportPlan): imports.ImportOutcome {
  const { edits, errors, unchanged } = plan;
  const added = edits.filter(({ before }) => !before).length;
  const startsThen = (person: PersonRecord | null): boolean =>
    person?.history.at(-1)?.timekeepingStartsOn === timekeepingStartsOn;
  const startsAnyone = edits.some(({ before, after }) => startsThen(after) && !startsThen(before));
  return {
    added,
    updated: edits.length - added,
    unchanged,
    invitable: withNewEmail(plan).length,
    timekeepingStartsOn: startsAnyone ? timekeepingStartsOn : undefined,
    errors,
    idsWithoutEmail: [],
  };
}

function columnsOf(
  { titles, rows }: PeopleTable,
  { mapping }: imports.PeopleImportRow,
): PeopleImport['columns'] {
  return titles.map((title, column) => {
    const values = rows.slice(0, 50).flatMap(({ cells }) => cells[column]?.slice(0, 40) || []);
    return {
      title,
      field: mapping[column] ?? null,
      samples: [...new Set(values)].slice(0, SAMPLES_PER_COLUMN),
    };
  });
}

const tableOf = ({ vault }: Context, { encryptedTable }: imports.PeopleImportRow): PeopleTable =>
  vault.decrypt(orNotFound(encryptedTable)) as PeopleTable;

/** A preview is worked out at each reading, so a schedule that HR has just added mends the rows that name it. */
async function describeImport(
  context: Context,
  actor: Actor,
  stored: imports.PeopleImportRow,
): Promise<PeopleImport> {
  const { id, fileName, outcome } = stored;
  if (outcome) return { id, fileName, state: 'committed', ...outcome, ...NO_DETAILS };

  return previewing(actor.id, async () => {
    const table = tableOf(context, stored);
    const { company, plan } = await loadPlan(context, actor, table, stored.mapping);
    const list = (edits: RowEdit[]): PeopleImport['updates'] =>
      edits.slice(0, MAX_PEOPLE_LISTED).map((edit) => changesOf(company, edit));
    return {
      id,
      fileName,
      state: 'preview',
      ...outcomeOf(company, plan),
      columns: columnsOf(table, stored),
      otherSheets: table.otherSheets,
      additions: list(plan.edits.filter(({ before }) => !before)),
      updates: list(plan.edits.filter(({ before }) => before)),
    };
  });
}

export async function previewPeopleImport(
  context: Context,
  actor: Actor,
  receive: ReceiveFile,
): Promise<PeopleImport> {
  const { db, vault, clock } = context;
  const { name, chunks } = await receive(MAX_PEOPLE_FILE_BYTES);
  const table = findPeopleTable(await readSpreadsheet(actor.id, await wholeFile(chunks)));
  const { idsNamed } = await loadDirectory(db, actor.companyId);
  const stored = await imports.insertPeopleImport(db, {
    companyId: actor.companyId,
    fileName: name,
    encryptedTable: vault.encrypt(table),
    mapping: guessMapping(table, (field, name) => idsNamed(field, name).length > 0),
    createdAt: clock.now(),
  });
  return describeImport(context, actor, stored);
}

export async function readPeopleImport(context: Context, actor: Actor, id: string): Promise<PeopleImport> {
  return describeImport(
    context,
    actor,
    orNotFound(await imports.lockPeopleImport(context.db, actor.companyId, id)),
  );
}

export async function mapPeopleImport(
  context: Context,
  actor: Actor,
  id: string,
  mapping: imports.PeopleImportRow['mapping'],
): Promise<PeopleImport> {
  const stored = orNotFound(await imports.lockPeopleImport(context.db, actor.companyId, id));
  if (mapping.length !== stored.mapping.length) throw new ApiError('invalid_request', { fields: 'invalid' });
  await imports.updatePeopleImport(context.db, id, { mapping });
  return describeImport(context, actor, { ...stored, mapping });
}

export function commitPeopleImport(
  context: Context,
  actor: Actor,
  id: string,
  { invite, timekeepingStartsOn }: PeopleImportChoices,
): Promise<PeopleImport> {
  return audited(context, actor, async (context, record) => {
    const stored = orNotFound(await imports.lockPeopleImport(context.db, actor.companyId, id));
    if (stored.outcome) return describeImport(context, actor, stored);

    const table = tableOf(context, stored);
    const { company, plan } = await loadPlan(context, actor, table, stored.mapping, timekeepingStartsOn);
    await savePeople(context, actor.companyId, record, plan.edits);
    if (invite === 'true') await invitePeople(context, actor, withNewEmail(plan));

    const outcome = {
      ...outcomeOf(company, plan),
      errors: plan.errors.map(({ row, code, field }) => ({ row, code, field })),
      idsWithoutEmail: plan.edits.flatMap(({ before, after }) =>
        !before && after.active && !after.email ? after.id : [],
      ),
    };
    await imports.updatePeopleImport(context.db, id, { outcome, encryptedTable: null });
    record({ action: 'people_file.imported', subject: stored.fileName });
    return describeImport(context, actor, { ...stored, outcome });
  });
}

export function purgeOldPeopleImports({ db, clock }: Context): Promise<void> {
  return imports.deletePeopleImportsBefore(db, new Date(clock.now().getTime() - DAY_MS));
}
