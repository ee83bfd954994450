import { ApiError, isImportWorking, WORKING_IMPORT_STATES } from '@batente/domain';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { type Database, databaseOn, inClientTransaction } from '../../db/connection.ts';
import { logFailure } from '../../logging.ts';
import { shareDaysLock } from '../../repositories/closings.ts';
import { findStagedWithinClosings, analyzeTables, storeStaged } from '../../repositories/import-staging.ts';
import {
  findEstablishmentsOfFile,
  findImport,
  findWorkingImports,
  type ImportRow,
  moveImport,
  tryLockSlot,
} from '../../repositories/imports.ts';
import { insertNewcomers } from '../../repositories/legal-files.ts';
import { findAccountHolder } from '../../repositories/people.ts';
import { orNotFound } from '../access.ts';
import { requireOpenDays } from '../closings/guard.ts';
import { recordChanges } from '../ledger/events.ts';
import { stageImport } from './stage-import.ts';

/** Each holds a connection for long, and requests need the others. */
const LARGE_IMPORTS_AT_ONCE = 2;
const MAX_PIECES_OF_A_SMALL_FILE = 4;

const isLarge = (job: ImportRow): boolean => job.pieceCount > MAX_PIECES_OF_A_SMALL_FILE;

/** A company's imports take turns, so that each sees what the one before it added. */
async function tryToTakeTurn(db: Database, job: ImportRow): Promise<boolean> {
  if (!(await tryLockSlot(db, `imports of ${job.companyId}`, 1))) return false;
  return !isLarge(job) || tryLockSlot(db, 'large imports', LARGE_IMPORTS_AT_ONCE);
}

async function previewOrCommit(context: Context, client: pg.PoolClient, job: ImportRow): Promise<void> {
  const now = context.clock.now();
  const db = databaseOn(client);
  const sender = orNotFound(await findAccountHolder(db, job.senderId));
  const { totals, lists, newcomers, sources, personIds, cnpjs } = await stageImport(
    client,
    orNotFound(sender.company),
    job,
  );
  // The lock comes first, so that no closing can begin between finding the closings and checking against them.
  await shareDaysLock(db, job.companyId);
  await requireOpenDays(db, job.companyId, await findStagedWithinClosings(client, job.companyId));
  if (job.state === 'reading')
    return moveImport(db, job.id, ['reading'], { state: 'preview', totals, lists });

  await insertNewcomers(
    db,
    { companyId: job.companyId, language: sender.language, createdAt: now },
    newcomers,
  );
  await storeStaged(client, job.companyId, sources, now);
  if (isLarge(job)) await analyzeTables(client);
  const establishmentIds = await findEstablishmentsOfFile(db, job.companyId, { ...totals, cnpjs, personIds });
  await moveImport(db, job.id, ['committing'], { state: 'committed', totals, lists, establishmentIds });
  await recordChanges({ ...context, db }, job.companyId, sender.id, {
    personIds: newcomers.map(({ id }) => id),
  });
}

/**
 * Does what an import's state asks for, in one transaction, and says false if it must wait for its turn.
 * A process that dies meanwhile leaves the state as it was, for `resumeImports` to find.
 */
export async function tryToWorkOn(context: Context, job: ImportRow): Promise<boolean> {
  try {
    return await inClientTransaction(context.pool, async (client) => {
      if (!(await tryToTakeTurn(databaseOn(client), job))) return false;
      const current = await findImport(databaseOn(client), job.companyId, job.id);
      if (current && isImportWorking(current)) await previewOrCommit(context, client, current);
      return true;
    });
  } catch (error) {
    if (!(error instanceof ApiError)) logFailure(context.log, 'An import failed', error);
    const failure = error instanceof ApiError ? error.code : 'import_failed';
    await moveImport(context.db, job.id, WORKING_IMPORT_STATES, { state: 'failed', failure });
    return true;
  }
}

export async function resumeImports(context: Context): Promise<void> {
  for (const job of await findWorkingImports(context.db)) await tryToWorkOn(context, job);
}
