import { randomUUID } from 'node:crypto';
import { type Context, inTransaction } from '../../context.ts';
import { logFailure } from '../../logging.ts';
import { findRecordedEmployers } from '../../repositories/ledger-events.ts';
import { lockLedgerIn } from '../../repositories/ledger.ts';
import { findOutageMs, touchProcess } from '../../repositories/server-processes.ts';
import { appendEvents } from './events.ts';

const HEARTBEAT_MS = 20_000;
const MAX_SILENCE_MS = 3 * HEARTBEAT_MS;

async function recordOutage({ db, clock }: Context, outageMs: number): Promise<void> {
  const now = clock.now();
  for (const chain of await findRecordedEmployers(db)) {
    await lockLedgerIn(db, chain.companyId);
    await appendEvents(db, chain, new Date(now.getTime() - outageMs), [
      { type: 'service', available: false },
    ]);
    await appendEvents(db, chain, now, [{ type: 'service', available: true }]);
  }
}

/**
 * Notes now and then that this process is running. After a time when none was, or none could reach the database,
 * the first to notice records its start and end in every ordinance 671 record. Returns the function that stops it.
 */
export async function startHeartbeat(context: Context): Promise<() => Promise<void>> {
  const processId = randomUUID();
  const beat = (stopped: boolean): Promise<void> =>
    inTransaction(context, async (context) => {
      const outageMs = await findOutageMs(context.db, MAX_SILENCE_MS);
      if (outageMs !== null) await recordOutage(context, outageMs);
      await touchProcess(context.db, processId, stopped);
    }).catch((error: unknown) => logFailure(context.log, 'The heartbeat failed', error));

  let lastBeat = beat(false);
  await lastBeat;
  const timer = setInterval(() => (lastBeat = beat(false)), HEARTBEAT_MS).unref();
  return async () => {
    clearInterval(timer);
    await lastBeat;
    await beat(true);
  };
}
