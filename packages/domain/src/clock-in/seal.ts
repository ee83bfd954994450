import { spellMoment, zonedMinute } from '../legal-files/fields.ts';
import { minuteOf } from '../time/calendar.ts';
import type { DevicePunch } from './contract.ts';

export interface SealedFacts {
  nsr: number;
  at: number;
  storedAt: number;
  zone: string;
  /** The worker's CPF or, where there is none, their PIS. */
  workerId: string;
  collector?: DevicePunch['collector'];
  offline: boolean;
}

const workerField = (workerId: string): string => workerId.padStart(12, '0');

const COLLECTOR_CODES = { phone: '01', browser: '02', shared_clock: '04' };

const legalTimestamp = (zone: string, moment: number): string =>
  spellMoment(zonedMinute(zone, minuteOf(moment)));

/**
 * Positions 1 to 73 of ordinance 671's record 7.
 * A punch's seal is the SHA-256 of this text followed by the previous punch's seal.
 */
export function sealedText(facts: SealedFacts): string {
  return [
    String(facts.nsr).padStart(9, '0'),
    '7',
    legalTimestamp(facts.zone, facts.at),
    workerField(facts.workerId),
    legalTimestamp(facts.zone, facts.storedAt),
    COLLECTOR_CODES[facts.collector ?? 'phone'],
    facts.offline ? '1' : '0',
  ].join('');
}

/** The collector is kept nowhere but in the sealed text. */
const withoutCollector = (text: string): string => text.slice(0, 70) + text.slice(72);

/** Whether a stored punch would be sealed again to the same text. One with a zone that does not exist would not. */
export function agreesWithSealedText(punch: Omit<SealedFacts, 'collector'>, text: string): boolean {
  try {
    return withoutCollector(sealedText(punch)) === withoutCollector(text);
  } catch {
    return false;
  }
}
