import {
  type ExportPeriod,
  type ImportState,
  type Page,
  type PageQuery,
  WORKING_IMPORT_STATES,
} from '@batente/domain';
import { and, eq, getTableColumns, inArray, lt, ne, notExists, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { keyset } from '../db/paging.ts';
import { importPieces, imports } from '../db/schema/imports.ts';
import type { Chain } from './ledger-audit.ts';

export type ImportRow = typeof imports.$inferSelect;

export async function insertImport(db: Database, values: typeof imports.$inferInsert): Promise<ImportRow> {
  return onlyRow(await db.insert(imports).values(values).returning());
}

export async function findImport(
  db: Database,
  companyId: string,
  id: string,
): Promise<ImportRow | undefined> {
  const [row] = await db
    .select()
    .from(imports)
    .where(and(eq(imports.companyId, companyId), eq(imports.id, id)));
  return row;
}

export async function pageOfImports(
  db: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<Omit<ImportRow, 'lists'>>> {
  const { lists, ...columns } = getTableColumns(imports);
  const paging = keyset([imports.createdAt, imports.id], 'desc', query);
  const rows = await db
    .select(columns)
    .from(imports)
    .where(and(eq(imports.companyId, companyId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(rows, (row) => [row.createdAt, row.id]);
}

/** The committed imports with records of an establishment in a period, oldest first. */
export function findImportsOf(
  db: Database,
  { companyId, establishmentId }: Chain,
  { from, to }: ExportPeriod,
): Promise<(Pick<ImportRow, 'id' | 'fileName' | 'pieceCount'> & { isKept: boolean })[]> {
  const { id, fileName, pieceCount } = imports;
  const concerns = sql`${establishmentId} = any(coalesce(establishment_ids, array[company_id]))
    and totals->>'from' <= ${to} and totals->>'to' >= ${from}`;
  return db
    .select({ id, fileName, pieceCount, isKept: sql<boolean>`establishment_ids is not null` })
    .from(imports)
    .where(and(eq(imports.companyId, companyId), eq(imports.state, 'committed'), concerns))
    .orderBy(imports.createdAt);
}

/** Those whose CNPJ a file's headers have, and those that its people belonged to on its dates. */
export async function findEstablishmentsOfFile(
  db: Database,
  companyId: string,
  file: { cnpjs: string[]; personIds: string[]; from: string | null; to: string | null },
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from establishments where company_id = ${companyId} and cnpj = any(${sql.param(file.cnpjs)}::text[])
    union
    select establishment_id from employment_terms
    where person_id = any(${idArray(file.personIds)}) and effective_on <= ${file.to} and until > ${file.from}`);
  return rows.map(({ id }) => id);
}

export function findWorkingImports(db: Database): Promise<ImportRow[]> {
  return db
    .select()
    .from(imports)
    .where(inArray(imports.state, WORKING_IMPORT_STATES))
    .orderBy(imports.createdAt);
}

/** Changes an import only while it is in one of some states. */
export async function moveImport(
  db: Database,
  id: string,
  from: readonly ImportState[],
  changes: Partial<ImportRow>,
): Promise<void> {
  await db
    .update(imports)
    .set(changes)
    .where(and(eq(imports.id, id), inArray(imports.state, from)));
}

/** Locks one of a number of slots, if one is free, until the transaction ends or its process dies. */
export async function tryLockSlot(db: Database, name: string, slots: number): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from generate_series(1, ${slots}::int) as slot
    where pg_try_advisory_xact_lock(hashtext(${name}), slot) limit 1`);
  return rows.length > 0;
}

export async function insertPiece(db: Database, values: typeof importPieces.$inferInsert): Promise<void> {
  await db.insert(importPieces).values(values);
}

export async function readPiece(db: Database, importId: string, position: number): Promise<Buffer> {
  const rows = await db
    .select({ content: importPieces.content })
    .from(importPieces)
    .where(and(eq(importPieces.importId, importId), eq(importPieces.position, position)));
  return onlyRow(rows).content;
}

export async function deletePieces(db: Database, importId: string): Promise<void> {
  await db.delete(importPieces).where(eq(importPieces.importId, importId));
}

/** Forgets previews that nobody committed, and the files of uploads and imports that failed. */
export async function deleteStalePreviews(db: Database, sentBefore: Date): Promise<void> {
  await db.delete(imports).where(and(eq(imports.state, 'preview'), lt(imports.createdAt, sentBefore)));
  const itsImport = db
    .select()
    .from(imports)
    .where(and(eq(imports.id, importPieces.importId), ne(imports.state, 'failed')));
  await db.delete(importPieces).where(and(lt(importPieces.createdAt, sentBefore), notExists(itsImport)));
}
