import type { ErrorCode } from '../catalogue.ts';
import { FLAGGED_MISSES } from '../face/challenge.ts';
import { MATCH_THRESHOLD } from '../face/match.ts';
import { canClockIn, type Person } from '../people/contract.ts';
import type { Site } from '../sites/contract.ts';
import { type Fix, placeAmong } from '../sites/geofence.ts';
import { type DevicePunch, PUNCH_FLAGS, type PunchFlag } from './contract.ts';
import { type Delivery, timeOfPunch, type TimeSpan, wasMadeDuring } from './punch-time.ts';

const IMPRECISE_ACCURACY_M = 100;

/** The punch's proof was good, but its owner, badge or device had lost the right to send it. */
const ACCEPTABLE_REFUSALS: string[] = [
  'person_inactive',
  'session_ended',
  'badge_revoked',
  'companion_revoked',
  'shared_clock_off',
  'person_not_at_site',
  'cannot_clock_in',
  'face_not_enrolled',
  'face_blocked',
] satisfies ErrorCode[];

/** What is known of a punch that was made on a shared clock. */
export interface SharedClockFacts {
  siteId: string;
  badgeRefusal: ErrorCode | null;
  /** Shared clocks were allowed the person's template. */
  holdsFace: boolean;
}

export interface PunchContext extends Delivery {
  person: Pick<Person, 'role' | 'active' | 'pis' | 'cpf'>;
  /** Set when the session or the device that sent the punch has ended. */
  senderRefusal?: ErrorCode;
  sharedClock?: SharedClockFacts;
  everEnrolled: boolean;
  /** From each erasure of the person's face template until their next enrolment. */
  erasures: TimeSpan[];
  blocks: TimeSpan[];
  /** As they were when the punch was made. */
  allowedSites: Site[];
}

/** Where a QR punch's code was shown and when the server made it, or where a shared clock stands. */
export interface Scan {
  site: Site;
  issuedAt?: number;
}

/** A punch with the time, place and flags that are frozen on it. */
export interface JudgedPunch extends Pick<
  DevicePunch,
  'id' | 'method' | 'lat' | 'lng' | 'accuracyM' | 'livenessPassed' | 'matchScore' | 'deviceId' | 'collector'
> {
  at: number;
  deviceAt: number | null;
  offline: boolean;
  site: Site | null;
  outsideSite: boolean;
  flags: PunchFlag[];
}

export function fixOf({ lat, lng, accuracyM }: Pick<DevicePunch, 'lat' | 'lng' | 'accuracyM'>): Fix | null {
  return lat === null || lng === null ? null : { lat, lng, accuracyM: accuracyM ?? 0 };
}

export function isImprecise(fix: Fix): boolean {
  return fix.accuracyM > IMPRECISE_ACCURACY_M;
}

/** Whether HR can still accept a punch that was refused with this error. */
export function mayBeAccepted(error: string): boolean {
  return ACCEPTABLE_REFUSALS.includes(error);
}

/** Why the server does not take a punch. Neither its place nor its hour is ever a reason. */
export function refusalOf(punch: DevicePunch, context: PunchContext): ErrorCode | null {
  const { sharedClock } = context;
  const byFace = punch.method === 'face';
  // A failed proof comes first, so that it never hides behind a reason that HR can overrule.
  if (!byFace && punch.method !== (sharedClock ? 'badge' : 'qr')) return 'method_not_allowed';
  if (sharedClock?.badgeRefusal === 'badge_invalid') return sharedClock.badgeRefusal;
  if (byFace && !punch.livenessPassed) return 'liveness_failed';
  if (byFace && (punch.matchScore ?? 0) < MATCH_THRESHOLD) return 'face_mismatch';

  if (!context.person.active) return 'person_inactive';
  if (sharedClock?.badgeRefusal) return sharedClock.badgeRefusal;
  if (context.senderRefusal) return context.senderRefusal;
  if (!canClockIn(context.person)) return 'cannot_clock_in';
  if (sharedClock && !context.allowedSites.some(({ id }) => id === sharedClock.siteId))
    return 'person_not_at_site';
  if (!byFace) return null;
  if (!context.everEnrolled || wasMadeDuring(context.erasures, punch, context)) return 'face_not_enrolled';
  return wasMadeDuring(context.blocks, punch, context) ? 'face_blocked' : null;
}

export function judgePunch(punch: DevicePunch, context: PunchContext, scan?: Scan): JudgedPunch {
  const { at, deviceAt, offline, isLate, isClockSuspect } = timeOfPunch(punch, context, scan?.issuedAt);
  const fix = fixOf(punch);
  const placement = fix && placeAmong(context.allowedSites, fix);
  const outsideSite = placement?.outside ?? false;
  const wasBlocked = wasMadeDuring(context.blocks, punch, context);

  const raised: Record<PunchFlag, boolean> = {
    offline,
    outside_site: outsideSite,
    no_location: !fix && !context.sharedClock,
    imprecise_location: fix !== null && isImprecise(fix),
    mock_location: punch.mockLocation === true,
    clock_suspect: isClockSuspect,
    face_blocked: wasBlocked,
    face_misses: (punch.faceCheck?.misses ?? 0) >= FLAGGED_MISSES,
    face_abrupt: punch.faceCheck?.abruptTurns === true,
    badge_only: punch.method === 'badge' && context.sharedClock?.holdsFace === true && !wasBlocked,
    site_not_allowed: scan !== undefined && !context.allowedSites.some(({ id }) => id === scan.site.id),
    late_sync: isLate,
    accepted_by_hr: false,
  };
  const { id, method, lat, lng, accuracyM, livenessPassed, matchScore, deviceId, collector } = punch;
  return {
    id,
    method,
    lat,
    lng,
    accuracyM,
    livenessPassed,
    matchScore,
    deviceId,
    collector,
    at,
    deviceAt,
    offline,
    site: scan?.site ?? placement?.site ?? null,
    outsideSite,
    flags: PUNCH_FLAGS.filter((flag) => raised[flag]),
  };
}
