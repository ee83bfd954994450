import type { Site } from '../sites/contract.ts';
import { type Fix, placeAmong } from '../sites/geofence.ts';
import { MATCH_THRESHOLD } from '../face/match.ts';
import { canClockIn, type Person } from '../people/contract.ts';
import type { ErrorCode } from '../catalogue.ts';
import { type DevicePunch, PUNCH_FLAGS, type PunchFlag } from './contract.ts';

const LONGEST_ONLINE_WAIT_MS = 60_000;
const CLOCK_TOLERANCE_MS = 30_000;
const SUSPECT_CLOCK_MS = 120_000;
const IMPRECISE_ACCURACY_M = 100;

/** A time during which face punches were blocked, in milliseconds. */
export interface FaceBlock {
  from: number;
  until: number;
}

export interface PunchContext {
  person: Pick<Person, 'role' | 'active' | 'pis' | 'cpf'>;
  everEnrolled: boolean;
  blocks: FaceBlock[];
  allowedSites: Site[];
  /** The device's clock when it sent the punch, and the server's when it arrived. */
  sentAt: number;
  receivedAt: number;
}

export interface Judgement {
  at: number;
  offline: boolean;
  site: Site | null;
  outsideSite: boolean;
  flags: PunchFlag[];
}

/** The part of a clock's error that is corrected: none while it is within the legal 30 seconds. */
export function clockCorrection(offsetMs: number): number {
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

export function fixOf({ lat, lng, accuracyM }: Pick<DevicePunch, 'lat' | 'lng' | 'accuracyM'>): Fix | null {
  return lat === null || lng === null ? null : { lat, lng, accuracyM: accuracyM ?? 0 };
}

/** A small difference may be the clock's error or the request's trip, so a block must hold either way. */
function madeDuringBlock(punch: DevicePunch, { blocks, sentAt, receivedAt }: PunchContext): boolean {
  const offset = receivedAt - sentAt;
  const moments = [offset, clockCorrection(offset)].map((shift) => Date.parse(punch.at) + shift);
  return blocks.some(({ from, until }) => moments.every((moment) => moment >= from && moment < until));
}

/** Why the server does not take a punch. Neither its place nor its hour is ever a reason. */
export function refusalOf(punch: DevicePunch, context: PunchContext): ErrorCode | null {
  if (!context.person.active) return 'person_inactive';
  if (!canClockIn(context.person)) return 'cannot_clock_in';
  if (punch.method === 'import') return 'method_not_allowed';
  if (punch.method === 'qr') return null;
  if (!context.everEnrolled) return 'face_not_enrolled';
  if (!punch.livenessPassed) return 'liveness_failed';
  if ((punch.matchScore ?? 0) < MATCH_THRESHOLD) return 'face_mismatch';
  return madeDuringBlock(punch, context) ? 'face_blocked' : null;
}

/**
 * The time, place and flags that are frozen on an accepted punch.
 * `codeIssuedAt` is when the server made the QR code that was scanned, which no phone's clock can change.
 */
export function judgePunch(punch: DevicePunch, context: PunchContext, codeIssuedAt?: number): Judgement {
  const deviceTime = Date.parse(punch.at);
  const clockOffset = context.receivedAt - context.sentAt;
  const offline = punch.offline || context.sentAt - deviceTime > LONGEST_ONLINE_WAIT_MS;
  const at = offline ? deviceTime : deviceTime + clockCorrection(clockOffset);

  const fix = fixOf(punch);
  const placement = fix && placeAmong(context.allowedSites, fix);
  const outsideSite = placement?.outside ?? false;

  const raised: Record<PunchFlag, boolean> = {
    offline,
    outside_site: outsideSite,
    no_location: !fix,
    imprecise_location: (fix?.accuracyM ?? 0) > IMPRECISE_ACCURACY_M,
    mock_location: punch.mockLocation === true,
    clock_suspect:
      Math.abs(clockOffset) > SUSPECT_CLOCK_MS ||
      (offline && Math.abs(punch.clockOffsetMs ?? 0) > SUSPECT_CLOCK_MS) ||
      at > context.receivedAt + CLOCK_TOLERANCE_MS ||
      Math.abs(at - (codeIssuedAt ?? at)) > SUSPECT_CLOCK_MS ||
      punch.clockSetBack === true,
    face_blocked: madeDuringBlock(punch, context),
  };
  return {
    at,
    offline,
    site: placement?.site ?? null,
    outsideSite,
    flags: PUNCH_FLAGS.filter((flag) => raised[flag]),
  };
}
