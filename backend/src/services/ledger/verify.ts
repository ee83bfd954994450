import {
  agreesWithSealedText,
  type LedgerFault,
  type LedgerQuery,
  type LedgerVerification,
} from '@batente/domain';
import { lineOfEvent } from '@batente/domain/legal-files';
import type { Actor, Context } from '../../context.ts';
import { readCounter, readLinks, readSealUpTo, type StoredLink } from '../../repositories/ledger-audit.ts';
import { readEvents, type StoredEvent } from '../../repositories/ledger-events.ts';
import { loadSealedNumbers, type SealedNumbers } from '../../repositories/sealed-identities.ts';
import { orNotFound } from '../access.ts';
import { sealOf } from './chain.ts';

// A call stays far below the app's time limit, and a read is too short to delay a punch.
const NSRS_PER_CALL = 50_000;
const NSRS_PER_READ = 500;

function faultOfPunch(link: StoredLink, previousSeal: string, numbers?: SealedNumbers): LedgerFault | null {
  const { nsr, id: punchId, sealedText } = link;
  if (link.seal !== sealOf(sealedText, previousSeal)) return { kind: 'broken_seal', nsr, punchId };
  const workerId = numbers?.cpf ?? numbers?.pis ?? '';
  return agreesWithSealedText({ ...link, workerId }, sealedText) ? null : { kind: 'altered', nsr, punchId };
}

function faultOfEvent(event: StoredEvent, previousSeal: string): LedgerFault | null {
  try {
    if (event.seal === sealOf(lineOfEvent(event), previousSeal)) return null;
  } catch {
    // An event that cannot even be written as a record has been altered too.
  }
  return { kind: 'altered', nsr: event.nsr, punchId: null };
}

/** Walks an establishment's chain from the NSR after `after`. It keeps no state, so any process can answer the next call. */
export async function verifyLedger(
  { db, pool }: Context,
  { companyId }: Actor,
  { after, establishmentId = companyId }: LedgerQuery,
): Promise<LedgerVerification> {
  const chain = { companyId, establishmentId };
  const counter = orNotFound(await readCounter(pool, chain));
  const numbersOf = await loadSealedNumbers(db, establishmentId);
  let soundUpTo = Math.min(after, counter.nsr);
  let lastPunch = await readSealUpTo(pool, chain, soundUpTo);
  const goal = Math.min(soundUpTo + NSRS_PER_CALL, counter.nsr);
  const report = (fault: LedgerFault | null): LedgerVerification => ({
    finished: fault !== null || soundUpTo === counter.nsr,
    soundUpTo,
    lastNsr: counter.nsr,
    lastSeal: counter.seal,
    fault,
  });

  while (soundUpTo < goal) {
    const range = { firstNsr: soundUpTo + 1, lastNsr: Math.min(soundUpTo + NSRS_PER_READ, goal) };
    const records = await Promise.all([readLinks(pool, chain, range), readEvents(db, chain, range)]);
    for (const record of records.flat().sort((a, b) => a.nsr - b.nsr)) {
      if (record.nsr === soundUpTo)
        return report({ kind: 'not_issued', nsr: record.nsr, punchId: lastPunch.id });
      if (record.nsr > soundUpTo + 1) break;
      const isPunch = 'sealedText' in record;
      const fault = isPunch
        ? faultOfPunch(record, lastPunch.seal, numbersOf(record))
        : faultOfEvent(record, lastPunch.seal);
      if (fault) return report(fault);
      if (isPunch) lastPunch = record;
      soundUpTo = record.nsr;
    }
    if (soundUpTo < range.lastNsr) return report({ kind: 'missing', nsr: soundUpTo + 1, punchId: null });
  }

  if (goal < counter.nsr) return report(null);
  if (counter.stray) return report({ kind: 'not_issued', nsr: counter.stray.nsr, punchId: counter.stray.id });
  return report(
    lastPunch.seal === counter.seal ? null : { kind: 'wrong_end', nsr: soundUpTo, punchId: lastPunch.id },
  );
}
