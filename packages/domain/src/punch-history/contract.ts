import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, line, page, pageQuery } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { MAX_PUNCHES_PER_SYNC, PUNCH_FLAGS, PUNCH_METHODS, syncResults } from '../clock-in/contract.ts';
import { faceAlertRoutes } from '../face/alerts-contract.ts';

const blockedPerson = z.object({ id, name: z.string(), blockedUntil: z.string() });
export type BlockedPerson = z.output<typeof blockedPerson>;

const rejectedPunch = z.object({
  /** As the device sent it. */
  id: z.string(),
  personId: id,
  personName: z.string(),
  error: z.string(),
  /** Null, like the method, for a punch that could not be read. */
  at: z.string().nullable(),
  method: z.enum(PUNCH_METHODS).nullable(),
  /** The person's zone when the punch was made. */
  timezone: z.string(),
  receivedAt: z.string(),
  /** HR can accept one that is waiting or was dismissed, but not one whose face check or QR code failed. */
  state: z.enum(['waiting', 'dismissed', 'unacceptable']),
  siteName: z.string().nullable(),
  flags: z.array(z.enum(PUNCH_FLAGS)),
});
export type RejectedPunch = z.output<typeof rejectedPunch>;

const rejectedPunchQuery = pageQuery.extend({
  state: z.literal('waiting').optional(),
  personId: id.optional(),
});
export type RejectedPunchQuery = z.output<typeof rejectedPunchQuery>;

const rejectedPunchKey = z.object({ personId: id, id: line(100) });
export type RejectedPunchKey = z.output<typeof rejectedPunchKey>;

const rejectedPunchKeys = z.object({ punches: z.array(rejectedPunchKey).min(1).max(MAX_PUNCHES_PER_SYNC) });

const reviewCounts = z.object({
  blockedPeople: z.number(),
  lookalikes: z.number(),
  rejectedPunches: z.number(),
});
export type ReviewCounts = z.output<typeof reviewCounts>;

const ledgerQuery = z.object({
  after: z.coerce.number<number>().int().min(0).default(0),
  /** The company's own, unless given. */
  establishmentId: id.optional(),
});
export type LedgerQuery = z.output<typeof ledgerQuery>;

const ledgerFault = z.object({
  kind: z.enum([
    /** No punch has this NSR. */
    'missing',
    /** Its seal is not that of its sealed text and the seal before. */
    'broken_seal',
    /** Its time, zone, worker or offline mark differs from its sealed text. */
    'altered',
    /** The counter never gave out its NSR. */
    'not_issued',
    /** The last seal is not the one that the counter remembers. */
    'wrong_end',
  ]),
  nsr: z.number().nullable(),
  punchId: id.nullable(),
});
export type LedgerFault = z.output<typeof ledgerFault>;

const ledgerVerification = z.object({
  /** While false, ask again with `after` set to `soundUpTo`. */
  finished: z.boolean(),
  soundUpTo: z.number(),
  lastNsr: z.number(),
  lastSeal: z.string(),
  fault: ledgerFault.nullable(),
});
export type LedgerVerification = z.output<typeof ledgerVerification>;

export const punchHistoryRoutes = defineRoutes({
  ...faceAlertRoutes,
  listBlockedPeople: {
    method: 'GET',
    path: '/blocked-people',
    access: 'punches.review',
    summary: 'People whose face clock-in is blocked now, by name',
    query: pageQuery,
    response: page(blockedPerson),
  },
  listRejectedPunches: {
    method: 'GET',
    path: '/rejected-punches',
    access: 'punches.review',
    summary: 'Punches that the server refused and has not accepted since, latest first',
    query: rejectedPunchQuery,
    response: page(rejectedPunch),
  },
  acceptRejectedPunches: {
    method: 'POST',
    path: '/rejected-punches/accept',
    access: 'punches.review',
    summary: 'Give refused punches their NSRs, oldest first. One that has its NSR keeps it',
    body: rejectedPunchKeys,
    response: syncResults,
  },
  dismissRejectedPunches: {
    method: 'POST',
    path: '/rejected-punches/dismiss',
    access: 'punches.review',
    summary: 'Leave punches refused, so that they no longer wait for a decision',
    body: rejectedPunchKeys,
  },
  countPunchReviews: {
    method: 'GET',
    path: '/punch-reviews/count',
    access: 'punches.review',
    summary: 'How many people are blocked, and how many refused punches and look-alikes wait for a decision',
    response: reviewCounts,
  },
  verifyLedger: {
    method: 'GET',
    path: '/ledger/verification',
    access: 'punches.review',
    summary: "Check an establishment's NSRs and seals, 50,000 punches a call, and name the first bad one",
    query: ledgerQuery,
    response: ledgerVerification,
  },
});

export const punchHistoryErrors = defineErrors({
  punch_not_acceptable: {
    status: 409,
    en: 'A punch whose face check or QR code failed cannot be accepted. Add its time with a justification.',
    pt: 'Não é possível aceitar uma marcação com biometria facial ou QR code inválidos. Inclua o horário por uma justificativa.',
  },
  pis_or_cpf_needed_to_accept: {
    status: 409,
    en: 'Give the person a PIS or a CPF before accepting their punches.',
    pt: 'Cadastre o PIS ou o CPF da pessoa antes de aceitar as marcações dela.',
  },
});
