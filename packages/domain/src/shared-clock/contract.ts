import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, instant, line } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import {
  attemptReport,
  devicePunch,
  faceGate,
  malformedPunch,
  MAX_PUNCHES_PER_SYNC,
  syncResults,
} from '../clock-in/contract.ts';

const MAX_BADGES_PER_PRINT = 20_000;

/** All that a shared clock knows of a person. */
const rosterEntry = z.object({
  id,
  firstName: z.string(),
  employeeNumber: z.string().nullable(),
  /** Both digests are SHA-256, in hex: of `cpfKey`, and of the badge's code. */
  cpfDigest: z.string().nullable(),
  badgeDigest: z.string().nullable(),
  /** A `packedVector`. Null unless its owner agreed that shared clocks may hold it. */
  face: z.object({ vector: z.string(), engine: z.string().nullable() }).nullable(),
});
export type RosterEntry = z.output<typeof rosterEntry>;

export const roster = z.object({ companionId: id, version: z.string(), people: z.array(rosterEntry) });
export type Roster = z.output<typeof roster>;

const checkIn = z.object({ waitingPunches: z.int32().min(0), rosterVersion: line(100).optional() });
export type CheckIn = z.output<typeof checkIn>;

const checkInAnswer = z.object({
  serverTime: z.string(),
  siteName: z.string(),
  timezone: z.string(),
  /** False once HR has turned the mode off. */
  sharedClock: z.boolean(),
  /** Absent while the device's version is the current one. */
  roster: roster.optional(),
  /** Of those who have any mismatches or misses, or a block. */
  gates: z.array(z.object({ personId: id, gate: faceGate, misses: z.number() })),
});
export type CheckInAnswer = z.output<typeof checkInAnswer>;

const ofPerson = { personId: id };
const sharedClockSync = z.object({
  sentAt: instant,
  punches: z
    .array(z.union([devicePunch.extend(ofPerson), malformedPunch.extend(ofPerson)]))
    .max(MAX_PUNCHES_PER_SYNC),
});
export type SharedClockSync = z.output<typeof sharedClockSync>;

/** The server keeps nothing of a punch that it answers with one of these, not even among the rejected ones. */
export const UNSTORED_REFUSALS: readonly string[] = ['too_many_punches', 'person_not_in_company'];

const badgeOrder = z.union([
  z.object({ personIds: z.array(id).min(1).max(MAX_BADGES_PER_PRINT) }),
  z.object({ siteId: id, onlyMissing: z.boolean().optional() }),
]);
export type BadgeOrder = z.output<typeof badgeOrder>;

const sharedClockStatus = z.object({
  /** One of the person's sites has a shared clock. */
  available: z.boolean(),
  badgeIssuedAt: z.string().nullable(),
  /** Their face was enrolled under a notice that did not mention shared clocks. */
  needsConsent: z.boolean(),
});
export type SharedClockStatus = z.output<typeof sharedClockStatus>;

export const sharedClockRoutes = defineRoutes({
  setCompanionMode: {
    method: 'PUT',
    path: '/companions/:id',
    access: 'company.manage',
    summary: 'Turn a device into a shared clock, or back',
    params: idParams,
    body: z.object({ sharedClock: z.boolean() }),
  },
  checkInSharedClock: {
    method: 'POST',
    path: '/shared-clock/check-in',
    access: 'companion',
    summary: "Report a shared clock's waiting punches, and fetch its site's people if they have changed",
    body: checkIn,
    response: checkInAnswer,
  },
  syncSharedClock: {
    method: 'POST',
    path: '/shared-clock/punches',
    access: 'companion',
    summary: "Store a shared clock's queue, oldest first. A revoked device's goes to HR to accept",
    body: sharedClockSync,
    response: syncResults,
  },
  reportSharedClockAttempts: {
    method: 'POST',
    path: '/shared-clock/people/:id/face-attempts',
    access: 'companion',
    summary: "Report the face checks of one of the site's people",
    params: idParams,
    body: attemptReport,
    response: faceGate,
  },
  printBadges: {
    method: 'POST',
    path: '/badges',
    access: 'people.manage',
    summary: "A PDF of some people's badges, or a site's. Whoever has none is issued one",
    body: badgeOrder,
    response: 'file',
  },
  revokeBadge: {
    method: 'DELETE',
    path: '/people/:id/badge',
    access: 'people.manage',
    summary: 'Revoke a badge. Punches that were made with it before now stay good',
    params: idParams,
  },
  getSharedClockStatus: {
    method: 'GET',
    path: '/people/:id/shared-clock',
    access: 'faces.manage',
    summary: 'Whether a person has a shared clock to use, a badge, and a template that it may hold',
    params: idParams,
    response: sharedClockStatus,
  },
  agreeToSharedClocks: {
    method: 'POST',
    path: '/me/face/shared-clock-consent',
    access: 'clock.use',
    summary: "Agree that the shared clocks of the caller's sites hold their face template",
  },
});

export const sharedClockErrors = defineErrors({
  badge_invalid: { en: 'This is not the person’s badge.', pt: 'Este crachá não é desta pessoa.' },
  badge_revoked: {
    en: 'The badge had been revoked when this punch was made.',
    pt: 'O crachá já estava revogado quando esta marcação foi feita.',
  },
  person_not_at_site: {
    en: 'The person was not allowed at this shared clock’s site.',
    pt: 'O local deste relógio compartilhado não estava entre os permitidos para a pessoa.',
  },
  person_not_in_company: {
    en: 'The person is not of the company that this shared clock is paired with.',
    pt: 'A pessoa não é da empresa com a qual este relógio compartilhado está pareado.',
  },
  shared_clock_off: {
    status: 403,
    en: 'The device is not a shared clock at present.',
    pt: 'O aparelho não está ativado como relógio compartilhado.',
  },
  no_badges_to_print: {
    status: 409,
    en: 'There are no badges to print. A badge is for an active employee with a PIS or a CPF.',
    pt: 'Não há crachás a imprimir. O crachá é para funcionários ativos, com PIS ou CPF.',
  },
});
