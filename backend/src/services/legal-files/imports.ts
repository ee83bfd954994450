import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  ApiError,
  type ImportJob,
  type ImportSummary,
  type ImportTotals,
  type Page,
  type PageQuery,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { ReceiveFile } from '../../files.ts';
import { logFailure } from '../../logging.ts';
import {
  findImport,
  type ImportRow,
  insertImport,
  moveImport,
  pageOfImports,
} from '../../repositories/imports.ts';
import { pageOfPeople } from '../../repositories/people-list.ts';
import { orNotFound, todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import { tryToWorkOn } from './import-work.ts';
import { storeImportFile } from './pieces.ts';

/** How long a request waits for its work before it answers with a working state. The apps give up at 20 s. */
const MAX_WAIT_MS = 12_000;
const MIN_WAIT_MS = 4000;
const WAIT_FOR_TURN_MS = 250;

const NOTHING_YET: ImportTotals = {
  ...{ kind: null, from: null, to: null },
  ...{ rows: 0, corrections: 0, days: 0, skipped: 0, peopleCount: 0, errorCount: 0, warningCount: 0 },
};

function toSummary({
  id,
  fileName,
  state,
  failure,
  totals,
  createdAt,
}: Omit<ImportRow, 'lists'>): ImportSummary {
  return { id, fileName, state, failure, ...totals, createdAt: createdAt.toISOString() };
}

export async function readImport(context: Context, actor: Actor, id: string): Promise<ImportJob> {
  const row = orNotFound(await findImport(context.db, actor.companyId, id));
  return { ...toSummary(row), ...row.lists };
}

export async function listImports(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<ImportSummary>> {
  const { items, nextCursor } = await pageOfImports(context.db, actor.companyId, query);
  return { items: items.map(toSummary), nextCursor };
}

/** The work goes on after the answer if it must. */
async function runWithDeadline(context: Context, job: ImportRow, waitMs = MAX_WAIT_MS): Promise<void> {
  async function work(): Promise<void> {
    while (!(await tryToWorkOn(context, job))) await sleep(WAIT_FOR_TURN_MS);
  }
  await Promise.race([
    work().catch((error: unknown) => logFailure(context.log, 'An import was interrupted', error)),
    sleep(waitMs, null, { ref: false }),
  ]);
}

export async function previewImport(
  context: Context,
  actor: Actor,
  receive: ReceiveFile,
): Promise<ImportJob> {
  const id = randomUUID();
  // Behind a proxy that buffers uploads, the app is already waiting while the file is stored.
  const answerBy = performance.now() + MAX_WAIT_MS;
  const upload = await storeImportFile(context, id, receive);
  const employees = await pageOfPeople(
    context.db,
    actor.scope,
    { role: 'employee', limit: 1 },
    todayAt(context, actor.company),
  );
  const job = await insertImport(context.db, {
    ...upload,
    id,
    companyId: actor.companyId,
    senderId: actor.id,
    movingIn: employees.items.length === 0,
    state: 'reading',
    totals: NOTHING_YET,
    lists: { people: [], errors: [], warnings: [] },
    createdAt: context.clock.now(),
  });
  await runWithDeadline(context, job, Math.max(answerBy - performance.now(), MIN_WAIT_MS));
  return readImport(context, actor, id);
}

/** The file is read again, so whatever was imported since its preview is skipped rather than doubled. */
export async function commitImport(context: Context, actor: Actor, id: string): Promise<ImportJob> {
  const job = orNotFound(await findImport(context.db, actor.companyId, id));
  if (job.state === 'reading' || job.state === 'preview') {
    await audited(context, actor, async ({ db }, record) => {
      await moveImport(db, id, ['reading', 'preview'], { state: 'committing' });
      const { from, to } = job.totals;
      record({ action: 'clock_file.imported', subject: job.fileName, after: { from, to } });
    });
  }
  if (job.state !== 'committed' && job.state !== 'failed') await runWithDeadline(context, job);
  const result = await readImport(context, actor, id);
  if (result.state === 'failed')
    throw new ApiError(result.failure === 'period_closed' ? result.failure : 'import_failed');
  return result;
}
