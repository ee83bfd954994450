import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, instant, isoDate, line, page, pageQuery, periodInOrder } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { MAX_MISSES } from '../face/challenge.ts';
import { FACE_VECTOR_LENGTH } from '../face/match.ts';
import { latitude, longitude, site } from '../sites/contract.ts';
import { clockDay } from '../timesheet/contract.ts';

export const PUNCH_METHODS = ['face', 'qr', 'badge', 'import'] as const;

export const PUNCH_FLAGS = [
  'offline',
  'outside_site',
  'no_location',
  'imprecise_location',
  'mock_location',
  'clock_suspect',
  'face_blocked',
  'face_misses',
  'face_abrupt',
  'badge_only',
  'site_not_allowed',
  'late_sync',
  'accepted_by_hr',
] as const;
export type PunchFlag = (typeof PUNCH_FLAGS)[number];
/** `any_but_offline` leaves out the punches whose only flag is `offline`, which a weak signal makes by the hundred. */
export const FLAG_FILTERS = ['any', 'any_but_offline', ...PUNCH_FLAGS] as const;

export const MAX_PUNCHES_PER_SYNC = 500;
/** New punches of one person in 24 hours, refused ones included. */
export const MAX_PUNCHES_PER_DAY = 2000;

const faceMisses = z.int().min(0).max(MAX_MISSES);

/** A punch as the device recorded it. */
export const devicePunch = z.object({
  id,
  at: instant,
  method: z.enum(PUNCH_METHODS),
  lat: latitude.nullable().default(null),
  lng: longitude.nullable().default(null),
  accuracyM: z.number().min(0).nullable().default(null),
  livenessPassed: z.boolean().default(false),
  matchScore: z.number().min(0).max(1).nullable().default(null),
  /** How the liveness prompt went. */
  faceCheck: z.object({ misses: faceMisses, abruptTurns: z.boolean() }).optional(),
  offline: z.boolean().default(false),
  deviceId: line(100),
  /** The site's code that a phone scanned, or the badge that a shared clock was shown. */
  qrCode: line(300).nullish(),
  mockLocation: z.boolean().nullish(),
  /** The server's clock minus the device's, as last known when the punch was made. */
  clockOffsetMs: z.int().optional(),
  /** The device's clock read earlier than a time that the app had already seen. */
  clockSetBack: z.boolean().optional(),
  collector: z.enum(['phone', 'browser', 'shared_clock']).optional(),
});
export type DevicePunch = z.output<typeof devicePunch>;

// One malformed punch gets its own error, so that it cannot hold up the rest of a queue.
export const malformedPunch = z.object({ id: line(100) });

const syncRequest = z.object({
  sentAt: instant,
  punches: z.array(z.union([devicePunch, malformedPunch])).max(MAX_PUNCHES_PER_SYNC),
});
export type SyncRequest = z.output<typeof syncRequest>;

const syncResult = z.union([
  z.object({ id: z.string(), nsr: z.number() }),
  z.object({ id: z.string(), error: z.string() }),
]);
export type SyncResult = z.output<typeof syncResult>;

export const syncResults = z.object({ results: z.array(syncResult) });

const punch = z.object({
  id,
  companyId: id,
  personId: id,
  personName: z.string(),
  /** Whose sequence the NSR is in. Null for an imported punch. */
  establishmentId: id.nullable(),
  /** An imported punch keeps its own recorder's NSR, or has none. */
  nsr: z.number().nullable(),
  at: z.string(),
  /** What the device's clock read, when the server corrected it. */
  deviceAt: z.string().nullable(),
  /** The person's zone when the punch was made. */
  timezone: z.string(),
  method: z.enum(PUNCH_METHODS),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  siteId: id.nullable(),
  /** The site whose code was scanned, or else the one that the location was judged against, as it was then. */
  site: site.nullable(),
  outsideSite: z.boolean(),
  livenessPassed: z.boolean(),
  matchScore: z.number().nullable(),
  offline: z.boolean(),
  syncedAt: z.string().nullable(),
  deviceId: z.string(),
  flags: z.array(z.enum(PUNCH_FLAGS)),
  seal: z.string().nullable(),
});
export type Punch = z.output<typeof punch>;

/** Names and numbers are those of the moment that the punch was sealed. */
const receipt = punch.extend({
  employer: z.object({ legalName: z.string(), cnpj: z.string(), address: z.string() }),
  pis: z.string().nullable(),
  cpf: z.string().nullable(),
  recorderNumber: z.string(),
});
export type Receipt = z.output<typeof receipt>;

const punchQuery = pageQuery
  .extend({
    personId: id.optional(),
    from: isoDate.optional(),
    to: isoDate.optional(),
    flag: z.enum(FLAG_FILTERS).optional(),
  })
  .check(periodInOrder);
export type PunchQuery = z.output<typeof punchQuery>;

export const faceGate = z.object({ mismatches: z.number(), blockedUntil: z.string().nullable() });
export type FaceGate = z.output<typeof faceGate>;

export const faceAttempt = z.object({ id, at: instant, matched: z.boolean() });
export type FaceAttempt = z.output<typeof faceAttempt>;

export const attemptReport = z.object({
  sentAt: instant,
  attempts: z.array(faceAttempt).max(MAX_PUNCHES_PER_SYNC),
  /** The liveness prompt's misses since the last face punch, when the count has changed. */
  misses: faceMisses.optional(),
});
export type AttemptReport = z.output<typeof attemptReport>;

/** All that a device keeps in order to take punches with no network. */
const clockSetup = z.object({
  /** The last few days and the coming weeks. */
  days: z.array(clockDay),
  sites: z.array(site),
  faceGate,
  faceMisses,
  recentPunches: z.array(punch),
});
export type ClockSetup = z.output<typeof clockSetup>;

const faceVector = z.array(z.number().min(-100).max(100)).length(FACE_VECTOR_LENGTH);

const enrollment = z.object({
  vector: faceVector,
  consent: z.literal(true, 'consent_required'),
  /** The notice that the person accepted said that shared clocks hold the template. */
  sharedClockConsent: z.boolean().optional(),
  engine: line(100).optional(),
});
export type Enrollment = z.output<typeof enrollment>;

const faceTemplate = z.object({ vector: faceVector, engine: z.string().nullable(), enrolledAt: z.string() });
export type FaceTemplate = z.output<typeof faceTemplate>;

export const punchRoutes = defineRoutes({
  getClockSetup: {
    method: 'GET',
    path: '/me/clock',
    access: 'clock.use',
    summary: "The caller's schedule, sites, face-check state and latest punches",
    response: clockSetup,
  },
  syncPunches: {
    method: 'POST',
    path: '/punches/sync',
    access: 'token',
    summary: "Store the caller's queue, oldest first. A repeated id gets the same NSR",
    body: syncRequest,
    response: syncResults,
  },
  issueHandInToken: {
    method: 'POST',
    path: '/auth/hand-in-token',
    access: 'account',
    summary: 'A token that can only sync, with which a device hands in its queue after sign-out',
    response: z.object({ token: z.string() }),
  },
  listPunches: {
    method: 'GET',
    path: '/punches',
    access: 'days.read',
    summary: "Punches, latest first: the caller's own, or anyone's for HR",
    query: punchQuery,
    response: page(punch),
  },
  getReceipt: {
    method: 'GET',
    path: '/punches/:id',
    access: 'receipts.read',
    summary: 'One punch with all that its receipt shows',
    params: idParams,
    response: receipt,
  },
});

export const faceRoutes = defineRoutes({
  enrollFace: {
    method: 'PUT',
    path: '/people/:id/face',
    access: 'faces.manage',
    summary: 'Store a face template: HR for anyone, or a person once for themselves when HR allowed it',
    params: idParams,
    body: enrollment,
    response: faceTemplate.pick({ enrolledAt: true }),
  },
  getFaceTemplate: {
    method: 'GET',
    path: '/people/:id/face',
    access: 'faces.manage',
    summary: 'A face template, for its owner alone',
    params: idParams,
    response: faceTemplate,
  },
  eraseFace: {
    method: 'DELETE',
    path: '/people/:id/face',
    access: 'faces.manage',
    summary: 'Withdraw consent and erase the template',
    params: idParams,
  },
  reportFaceAttempts: {
    method: 'POST',
    path: '/me/face-attempts',
    access: 'clock.use',
    summary: 'Report face checks, so that the counts of mismatches and misses hold on every device',
    body: attemptReport,
    response: faceGate,
  },
  unblockFace: {
    method: 'POST',
    path: '/people/:id/face/unblock',
    access: 'punches.review',
    summary: 'Lift the block that three mismatches caused',
    params: idParams,
  },
});

export const clockInErrors = defineErrors({
  invalid_punch: { en: 'The punch holds data that is not valid.', pt: 'A marcação tem dados inválidos.' },
  id_conflict: {
    en: "This punch's id belongs to another punch.",
    pt: 'O identificador desta marcação pertence a outra.',
  },
  method_not_allowed: {
    en: 'This device cannot make punches by this method.',
    pt: 'Este aparelho não faz marcações por este método.',
  },
  cannot_clock_in: {
    status: 409,
    en: 'Clocking in needs an active employee with a PIS or a CPF.',
    pt: 'Só bate ponto um funcionário ativo, com PIS ou CPF.',
  },
  face_not_enrolled: {
    en: 'No face was enrolled when this punch was made.',
    pt: 'Não havia biometria facial cadastrada quando esta marcação foi feita.',
  },
  face_mismatch: { en: 'The face did not match.', pt: 'O rosto não confere.' },
  liveness_failed: { en: 'The liveness check did not pass.', pt: 'A prova de vida não foi concluída.' },
  face_blocked: {
    en: 'Face clock-in was blocked when this punch was made.',
    pt: 'A biometria facial estava bloqueada quando esta marcação foi feita.',
  },
  session_ended: {
    en: 'The session on the device was ended before this punch was sent.',
    pt: 'A sessão do aparelho foi encerrada antes do envio desta marcação.',
  },
  too_many_punches: {
    status: 429,
    en: 'Too many punches were sent in one day. The rest stay on the device and are sent later.',
    pt: 'Foram enviadas marcações demais em um dia. As restantes ficam no aparelho e serão enviadas depois.',
  },
  consent_required: {
    en: "Enrolling a face needs the person's consent.",
    pt: 'O cadastro da biometria facial exige o consentimento da pessoa.',
  },
  enrollment_not_allowed: {
    status: 403,
    en: 'Ask HR to allow an enrollment on your own device.',
    pt: 'Peça ao RH para liberar o cadastro no seu aparelho.',
  },
});
