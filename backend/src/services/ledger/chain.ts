import { hash } from 'node:crypto';
import {
  type DevicePunch,
  hoursOn,
  judgePunch,
  type PunchContext,
  scheduleTerms,
  sealedText,
  type Site,
  wallClock,
} from '@batente/domain';
import type { BatchFacts, ChainEnd, NewPunch, Worker } from '../../repositories/ledger.ts';

/** A punch that no rule refuses. */
export interface Admitted {
  punch: DevicePunch;
  worker: Worker;
  circumstances: PunchContext;
  /** Where a QR punch's code was shown. */
  scannedSite?: Site;
}

export function sealOf(text: string, previousSeal: string): string {
  return hash('sha256', text + previousSeal);
}

/** Gives a punch the next NSR and seals it to the punch before. */
export function linkPunch(
  previous: ChainEnd,
  { punch, worker, circumstances, scannedSite }: Admitted,
  facts: BatchFacts,
): NewPunch {
  const { at, offline, site, outsideSite, flags } = judgePunch(punch, circumstances);
  const terms = scheduleTerms(worker.assignments, facts.versions);
  const zone = hoursOn(terms, wallClock(facts.companyZone, at).date)?.timezone ?? facts.companyZone;
  const nsr = previous.nsr + 1;
  const storedAt = circumstances.receivedAt;
  const workerId = worker.cpf ?? worker.pis ?? '';
  const text = sealedText({ nsr, at, storedAt, zone, workerId, collector: punch.collector, offline });
  const { id, method, lat, lng, accuracyM, livenessPassed, matchScore, deviceId } = punch;
  return {
    id,
    method,
    lat,
    lng,
    accuracyM,
    livenessPassed,
    matchScore,
    deviceId,
    nsr,
    offline,
    outsideSite,
    flags,
    personId: worker.id,
    at: new Date(at),
    timezone: zone,
    site: site ?? scannedSite ?? null,
    syncedAt: new Date(storedAt),
    sealedText: text,
    seal: sealOf(text, previous.seal),
    sendReceipt: worker.notifyEmail,
  };
}
