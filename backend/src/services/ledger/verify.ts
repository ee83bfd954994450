import {
  agreesWithSealedText,
  type LedgerFault,
  type LedgerQuery,
  type LedgerVerification,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { readCounter, readLinks, type StoredLink } from '../../repositories/ledger-audit.ts';
import type { ChainEnd } from '../../repositories/ledger.ts';
import { loadSealedNumbers, type SealedNumbers } from '../../repositories/sealed-identities.ts';
import { orNotFound } from '../access.ts';
import { sealOf } from './chain.ts';

// A call stays far below the app's time limit, and a read is too short to delay a punch.
const PUNCHES_PER_CALL = 50_000;
const PUNCHES_PER_READ = 500;

function faultOf(
  link: StoredLink | undefined,
  previous: ChainEnd,
  numbers?: SealedNumbers,
): LedgerFault | null {
  const nsr = previous.nsr + 1;
  if (link?.nsr !== nsr) return { kind: 'missing', nsr, punchId: null };
  if (link.seal !== sealOf(link.sealedText, previous.seal))
    return { kind: 'broken_seal', nsr, punchId: link.id };
  return agreesWithSealedText({ ...link, workerId: numbers?.cpf ?? numbers?.pis ?? '' }, link.sealedText)
    ? null
    : { kind: 'altered', nsr, punchId: link.id };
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
  const start = Math.min(after, counter.nsr);
  const goal = Math.min(start + PUNCHES_PER_CALL, counter.nsr);

  let sound: ChainEnd & { id: string | null } = (
    await readLinks(pool, chain, Math.max(start, 1), start)
  )[0] ?? {
    id: null,
    nsr: start,
    seal: '',
  };
  const report = (fault: LedgerFault | null): LedgerVerification => ({
    finished: fault !== null || sound.nsr === counter.nsr,
    soundUpTo: sound.nsr,
    lastNsr: counter.nsr,
    lastSeal: counter.seal,
    fault,
  });

  while (sound.nsr < goal) {
    const readUpTo = Math.min(sound.nsr + PUNCHES_PER_READ, goal);
    for (const link of await readLinks(pool, chain, sound.nsr + 1, readUpTo)) {
      const fault = faultOf(link, sound, numbersOf(link));
      if (fault) return report(fault);
      sound = link;
    }
    if (sound.nsr < readUpTo) return report(faultOf(undefined, sound));
  }

  if (goal < counter.nsr) return report(null);
  if (counter.stray) return report({ kind: 'not_issued', nsr: counter.stray.nsr, punchId: counter.stray.id });
  return report(
    sound.seal === counter.seal ? null : { kind: 'wrong_end', nsr: sound.nsr, punchId: sound.id },
  );
}
