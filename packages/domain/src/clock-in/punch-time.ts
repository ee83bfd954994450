import { DAY_MS, MINUTE_MS } from '../time/calendar.ts';
import type { DevicePunch } from './contract.ts';

const MAX_ONLINE_WAIT_MS = 60_000;
const CLOCK_TOLERANCE_MS = 30_000;
const SUSPECT_CLOCK_MS = 120_000;
/** No network holds a request for longer: TCP gives up after about 15 minutes. */
const MAX_TRIP_MS = 20 * MINUTE_MS;
const LATE_SYNC_MS = 3 * DAY_MS;

/** The device's clock when it sent a punch, and the server's when the punch arrived. */
export interface Delivery {
  sentAt: number;
  receivedAt: number;
}

/** In milliseconds. It has no end while `until` is null. */
export interface TimeSpan {
  from: number;
  until: number | null;
}

interface PunchTime {
  at: number;
  /** What the device's clock read, when that is not `at`. */
  deviceAt: number | null;
  offline: boolean;
  isLate: boolean;
  isClockSuspect: boolean;
}

/** The part of a clock's error that is corrected: none while it is within the legal 30 seconds. */
export function clockCorrection(offsetMs: number): number {
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

/**
 * The server's clock minus the device's. What the server measures on arrival includes the request's trip, so it is
 * only an upper limit, and the device's own last comparison is used unless the clock has been changed since.
 */
function clockOffsetOf({ clockOffsetMs: known, clockSetBack }: DevicePunch, delivery: Delivery): number {
  const measured = delivery.receivedAt - delivery.sentAt;
  if (known === undefined || known > measured || measured - known > MAX_TRIP_MS) return measured;
  if (clockSetBack && known <= CLOCK_TOLERANCE_MS) return measured;
  // For example, 10 minutes fast yesterday and right today.
  const wasPutRight = known < 0 && measured >= -CLOCK_TOLERANCE_MS && measured - known > SUSPECT_CLOCK_MS;
  return wasPutRight ? 0 : known;
}

/** When a punch was made by the server's clock, even if it keeps the time of a wrong one. */
export function trueMomentOf(punch: DevicePunch, delivery: Delivery): number {
  return Date.parse(punch.at) + clockCorrection(clockOffsetOf(punch, delivery));
}

/** A small offset may be the clock's error or the request's trip, so the punch must be in the span either way. */
export function wasMadeDuring(spans: TimeSpan[], punch: DevicePunch, delivery: Delivery): boolean {
  if (spans.length === 0) return false;
  const moments = [trueMomentOf(punch, delivery), Date.parse(punch.at) + clockOffsetOf(punch, delivery)];
  return spans.some(({ from, until }) =>
    moments.every((moment) => moment >= from && moment < (until ?? Infinity)),
  );
}

/** `codeIssuedAt` is when the server made the QR code that was scanned, which no phone's clock can change. */
export function timeOfPunch(punch: DevicePunch, delivery: Delivery, codeIssuedAt?: number): PunchTime {
  const { sentAt, receivedAt } = delivery;
  const deviceTime = Date.parse(punch.at);
  const offline = punch.offline || sentAt - deviceTime > MAX_ONLINE_WAIT_MS;
  const at = offline ? deviceTime : trueMomentOf(punch, delivery);
  const differences = [
    receivedAt - sentAt,
    offline ? (punch.clockOffsetMs ?? 0) : at - deviceTime,
    at - (codeIssuedAt ?? at),
  ];
  return {
    at,
    deviceAt: at === deviceTime ? null : deviceTime,
    offline,
    isLate: receivedAt - at > LATE_SYNC_MS,
    isClockSuspect:
      differences.some((difference) => Math.abs(difference) > SUSPECT_CLOCK_MS) ||
      at > receivedAt + CLOCK_TOLERANCE_MS ||
      punch.clockSetBack === true,
  };
}
