import {
  ApiError,
  type Delivery,
  type DevicePunch,
  type ErrorCode,
  judgePunch,
  LAST_SHIFT_MS,
  type PunchContext,
  refusalOf,
  type SharedClockFacts,
  siteAsOf,
  type SyncRequest,
  trueMomentOf,
} from '@batente/domain';
import type { BatchFacts, PunchOwner } from '../../repositories/ledger-facts.ts';
import type { Intake } from '../../repositories/ledger.ts';
import type { QrScan, QrVerdict } from '../qr-scans.ts';
import type { Admitted } from './chain.ts';
import { createIntakeCounter } from './intake.ts';
import { allowedSitesAt } from './terms-at.ts';

/**
 * A person's first 10 receipts of a day have priority 0, the next 10 have 1, and so on, so a flood delays
 * nobody else's.
 */
const PUNCHES_PER_PRIORITY = 10;

/** One person's punches from one call to sync. */
export interface Submission extends Delivery {
  personId: string;
  /** Absent when a shared device sends them. */
  session?: { epoch: number; expiresAt: number };
  /** Sends all of them to HR as rejected punches. */
  refusal?: ErrorCode;
  sharedClock?: SharedClockFacts;
  punches: SyncRequest['punches'];
}

export interface Verdict extends Admitted {
  refusal: ErrorCode | null;
}

export interface ValidatedBatch {
  /** Of each readable punch that is not stored yet, by `verdictKey`. Each call's are oldest first. */
  verdicts: Map<string, Verdict>;
  refusedCalls: Map<Submission, ApiError>;
  intakes: Intake[];
}

interface NewPunch {
  punch: DevicePunch;
  owner: PunchOwner;
  circumstances: PunchContext;
  receiptPriority: number;
}

export const verdictKey = (personId: string, punchId: string): string => personId + punchId;

/** A call that is refused whole leaves its punches pending on the device. */
function refusalOfCall({ session, punches, receivedAt }: Submission, owner: PunchOwner): ErrorCode | null {
  if (owner.role === 'candidate') return 'forbidden';
  if (!session) return null;
  if (session.epoch !== owner.sessionEpoch) return punches.length === 0 ? 'signed_out' : null;
  // An ex-employee's current session is a candidate's. Punches from their older ones were let through above.
  if (owner.reapplying) return 'forbidden';
  // Someone who is still active signs in again, and their punches then need no decision by HR.
  return owner.active && session.expiresAt <= receivedAt ? 'session_expired' : null;
}

function circumstancesOf(
  punch: DevicePunch,
  submission: Submission,
  owner: PunchOwner,
  facts: BatchFacts,
): PunchContext {
  const { session, refusal, sharedClock, sentAt, receivedAt } = submission;
  return {
    person: owner,
    senderRefusal: session && session.epoch !== owner.sessionEpoch ? 'session_ended' : refusal,
    sharedClock,
    everEnrolled: owner.everEnrolled,
    erasures: owner.erasures,
    blocks: owner.blocks,
    allowedSites: allowedSitesAt(
      owner,
      facts,
      trueMomentOf(punch, submission),
      sharedClock ? LAST_SHIFT_MS : 0,
    ),
    sentAt,
    receivedAt,
  };
}

function scanOf({ punch, owner, circumstances: { sentAt, receivedAt } }: NewPunch): QrScan {
  const scannedAt = Date.parse(punch.at) + (punch.clockOffsetMs ?? receivedAt - sentAt);
  return { punchId: punch.id, personId: owner.id, code: punch.qrCode ?? '', scannedAt };
}

function verdictOn(entry: NewPunch, facts: BatchFacts, qrVerdict?: QrVerdict): Verdict {
  const { punch, owner, circumstances, receiptPriority } = entry;
  const code = qrVerdict && 'siteId' in qrVerdict ? qrVerdict : undefined;
  const device = code ?? circumstances.sharedClock;
  const site = device && facts.sites.find(({ id }) => id === device.siteId);
  const issuedAt = code?.issuedAt;
  const scan = site && { site: siteAsOf(site, issuedAt ?? trueMomentOf(punch, circumstances)), issuedAt };
  return {
    owner,
    receiptPriority,
    storedAt: circumstances.receivedAt,
    punch: judgePunch(punch, circumstances, scan),
    refusal: qrVerdict && 'error' in qrVerdict ? qrVerdict.error : refusalOf(punch, circumstances),
  };
}

/** Decides about each call of a batch, and about each of its new punches. */
export async function validateBatch(
  submissions: Submission[],
  facts: BatchFacts,
  spendQrCodes: (scans: QrScan[]) => Promise<QrVerdict[]>,
): Promise<ValidatedBatch> {
  const owners = new Map(facts.owners.map((owner) => [owner.id, owner]));
  const storedIds = new Set(facts.storedPunches.map(({ id }) => id));
  const intake = createIntakeCounter();
  const newPunches = new Map<string, NewPunch>();

  function admitCall(submission: Submission): ErrorCode | null {
    const owner = owners.get(submission.personId);
    if (!owner) return 'signed_out';
    const refusal = refusalOfCall(submission, owner);
    if (refusal) return refusal;
    const unstored = submission.punches.filter(({ id }) => !storedIds.has(id));
    const earlierCount = intake.admit(owner, unstored.length, submission.receivedAt);
    if (earlierCount === null) return 'too_many_punches';

    const oldestFirst = unstored
      .filter((punch) => 'at' in punch)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    for (const [index, punch] of oldestFirst.entries()) {
      const key = verdictKey(owner.id, punch.id);
      if (newPunches.has(key)) continue;
      const circumstances = circumstancesOf(punch, submission, owner, facts);
      const receiptPriority = Math.floor((earlierCount + index) / PUNCHES_PER_PRIORITY);
      newPunches.set(key, { punch, owner, circumstances, receiptPriority });
    }
    return null;
  }

  const refusedCalls = new Map<Submission, ApiError>();
  for (const submission of submissions) {
    const refusal = admitCall(submission);
    if (refusal) refusedCalls.set(submission, new ApiError(refusal));
  }

  const scanned = [...newPunches.values()].filter(({ punch }) => punch.method === 'qr');
  const qrVerdicts = scanned.length > 0 ? await spendQrCodes(scanned.map(scanOf)) : [];
  const qrVerdictOf = new Map(scanned.map((entry, index) => [entry, qrVerdicts[index]]));
  const verdicts = new Map<string, Verdict>();
  for (const [key, entry] of newPunches) verdicts.set(key, verdictOn(entry, facts, qrVerdictOf.get(entry)));
  return { verdicts, refusedCalls, intakes: intake.changes() };
}
