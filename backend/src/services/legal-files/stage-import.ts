import { dateOfDay, type ImportLists, type ImportTotals, MAX_IMPORT_LIST } from '@batente/domain';
import { LegalFileReader } from '@batente/domain/legal-files';
import type pg from 'pg';
import { databaseOn } from '../../db/connection.ts';
import { mapYielding } from '../../event-loop.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { findEstablishments } from '../../repositories/establishments.ts';
import {
  removeDuplicates,
  removePunchesOfFormerHolders,
  removeRecordsOf,
} from '../../repositories/import-removals.ts';
import { countStaged, createStaging, stage, type StagedRecord } from '../../repositories/import-staging.ts';
import type { ImportRow } from '../../repositories/imports.ts';
import { findNumberedPeople, type Newcomer } from '../../repositories/legal-files.ts';
import { findFormerNumbers } from '../../repositories/sealed-identities.ts';
import { loadCalendars } from '../timesheet/calendars.ts';
import { RecordCollector } from './record-collector.ts';
import { textOfPiece } from './pieces.ts';
import { ImportPeople } from './import-people.ts';

interface StagedImport {
  totals: ImportTotals;
  lists: ImportLists;
  newcomers: Newcomer[];
  sources: RecordCollector['sources'];
  /** Everyone for whom it adds something. */
  personIds: string[];
  cnpjs: string[];
}

/** Reading a whole piece in one go would keep punches waiting. */
const TEXT_SLICES = /.{1,16000}/gs;

const sumOf = (counted: { count: number }[]): number => counted.reduce((sum, { count }) => sum + count, 0);
const dateOrNull = (day: number): string | null => (Number.isFinite(day) ? dateOfDay(day) : null);
const alphabet = new Intl.Collator('pt');

/** Reads a file against the company as it is now, and leaves staged exactly what importing it would add. */
export async function stageImport(
  client: pg.PoolClient,
  company: CompanyRow,
  job: ImportRow,
): Promise<StagedImport> {
  const db = databaseOn(client);
  const people = await findNumberedPeople(db, company.id);
  const calendarOf = await loadCalendars(
    db,
    company,
    people.map(({ id }) => id),
  );
  const importPeople = new ImportPeople(people, calendarOf, job.movingIn);
  const collector = new RecordCollector(
    importPeople,
    (await findEstablishments(db, company.id)).map(({ cnpj }) => cnpj),
  );
  const { errors, warnings, sources } = collector;
  const reader = new LegalFileReader(collector);

  await createStaging(client);
  for (let position = 0; position < job.pieceCount; position++) {
    const text = await textOfPiece(db, job.id, position);
    await mapYielding(text.match(TEXT_SLICES) ?? [], (slice) => reader.push(slice));
    if (position === job.pieceCount - 1) reader.end();
    await stage(client, collector.takeRecords());
  }

  const formerHolders = importPeople.formerHolders(await findFormerNumbers(db, company.id));
  const renumbered = await removePunchesOfFormerHolders(client, formerHolders);
  errors.addRemoved(await removeRecordsOf(client, importPeople.unmatchedIds()), 'unknown_pis');
  const duplicates = await removeDuplicates(client, company.id, collector);
  for (const removal of duplicates) warnings.addRemoved(removal, 'different_duplicate');

  const staged = await countStaged(client);
  const countOf = (type: StagedRecord['type']): number =>
    sumOf(staged.filter((group) => group.type === type));
  const withRecords = new Set(staged.map((group) => group.personId));
  const newcomers = importPeople
    .newcomers()
    .filter(({ id }) => withRecords.has(id))
    .sort((a, b) => alphabet.compare(a.name, b.name));

  return {
    newcomers,
    sources,
    personIds: [...withRecords],
    cnpjs: [...collector.employerIds],
    totals: {
      kind: reader.kind,
      from: dateOrNull(collector.firstDay),
      to: dateOrNull(collector.lastDay),
      rows: countOf('punch'),
      corrections: countOf('added') + countOf('disregarded'),
      days: countOf('totals'),
      skipped: sumOf([renumbered, ...duplicates]),
      peopleCount: newcomers.length,
      errorCount: errors.count,
      warningCount: warnings.count,
    },
    lists: {
      people: newcomers.slice(0, MAX_IMPORT_LIST).map(({ name, pis, cpf }) => ({ name, pis, cpf })),
      errors: errors.first(),
      warnings: warnings.first(),
    },
  };
}
