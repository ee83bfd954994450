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

const workerField = (workerId: string): string => workerId.padStart(12, '0');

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
    workerField(facts.workerId),
    legalTimestamp(facts.zone, facts.storedAt),
    facts.collector === 'browser' ? '02' : '01',
    facts.offline ? '1' : '0',
  ].join('');
}

const SEALED_FIELDS = /^(\d{9})7(.{22})(\d\d)(\d{12})(.{22})(\d\d)\d\d([01])$/;

/**
 * Whether a stored punch still says what was sealed, given every CPF and PIS that its owner has had.
 * Times are compared as moments, so a later change to a zone's rules raises no alarm.
 */
export function agreesWithSealedText(
  punch: Pick<SealedFacts, 'nsr' | 'at' | 'storedAt' | 'offline'> & { sealedText: string },
  workerIds: string[],
): boolean {
  const [, nsr, at, atOffsetMinutes, worker, storedAt, storedOffsetMinutes, offline] =
    SEALED_FIELDS.exec(punch.sealedText) ?? [];
  return (
    Number(nsr) === punch.nsr &&
    minuteOf(`${at}:${atOffsetMinutes}`) === minuteOf(punch.at) &&
    minuteOf(`${storedAt}:${storedOffsetMinutes}`) === minuteOf(punch.storedAt) &&
    (offline === '1') === punch.offline &&
    workerIds.some((workerId) => workerField(workerId) === worker)
  );
}
