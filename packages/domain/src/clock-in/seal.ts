import { minuteOf, timeOfMinutes } from '../time/calendar.ts';
import { wallClock, zoneOffset } from '../time/zones.ts';
import type { DevicePunch } from './contract.ts';

export interface SealedFacts {
  nsr: number;
  at: number;
  storedAt: number;
  zone: string;
  /** The worker's CPF or, where there is none, their PIS. */
  workerId: string;
  collector: DevicePunch['collector'];
  offline: boolean;
}

function legalTimestamp(zone: string, moment: number): string {
  const { date, time } = wallClock(zone, moment);
  const offset = zoneOffset(zone, minuteOf(moment));
  return `${date}T${time}:00${offset < 0 ? '-' : '+'}${timeOfMinutes(Math.abs(offset)).replace(':', '')}`;
}

/**
 * Positions 1 to 73 of ordinance 671's record 7.
 * A punch's seal is the SHA-256 of this text followed by the previous punch's seal.
 */
export function sealedText(facts: SealedFacts): string {
  return [
    String(facts.nsr).padStart(9, '0'),
    '7',
    legalTimestamp(facts.zone, facts.at),
    facts.workerId.padStart(12, '0'),
    legalTimestamp(facts.zone, facts.storedAt),
    facts.collector === 'browser' ? '02' : '01',
    facts.offline ? '1' : '0',
  ].join('');
}
