import { hash } from 'node:crypto';
import {
  type DevicePunch,
  hoursOn,
  judgePunch,
  type PunchContext,
  scheduleTerms,
  sealedText,
  wallClock,
} from '@batente/domain';
import type { BatchFacts, ChainEnd, NewPunch, Worker } from '../../repositories/ledger.ts';

/** A punch that no rule refuses. */
export interface Admitted {
  punch: DevicePunch;
  worker: Worker;
  circumstances: PunchContext;
  /** Where and when a QR punch's code was shown. */
  scan?: { siteId: string; issuedAt: number };
}

export function sealOf(text: string, previousSeal: string): string {
  return hash('sha256', text + previousSeal);
}

/** Gives a punch the next NSR and seals it to the punch before. */
export function linkPunch(
  previous: ChainEnd,
  { punch, worker, circumstances, scan }: Admitted,
  facts: BatchFacts,
): NewPunch {
  const { at, offline, site, outsideSite, flags } = judgePunch(punch, circumstances, scan?.issuedAt);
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
    workerId,
    personId: worker.id,
    at: new Date(at),
    timezone: zone,
    site: site ?? facts.sites.find(({ id }) => id === scan?.siteId) ?? null,
    syncedAt: new Date(storedAt),
    sealedText: text,
    seal: sealOf(text, previous.seal),
    sendReceipt: worker.notifyEmail,
  };
}
