import { z } from 'zod';
import { id, page, pageQuery } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { PUNCH_METHODS } from '../clock-in/contract.ts';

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
  receivedAt: z.string(),
});
export type RejectedPunch = z.output<typeof rejectedPunch>;

const ledgerFault = z.object({
  kind: z.enum([
    /** No punch has this NSR. */
    'missing',
    /** Its seal is not that of its sealed text and the seal before. */
    'broken_seal',
    /** Its time, worker or offline mark differs from its sealed text. */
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

export const reviewRoutes = defineRoutes({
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
    query: pageQuery,
    response: page(rejectedPunch),
  },
  verifyLedger: {
    method: 'GET',
    path: '/ledger/verification',
    access: 'punches.review',
    summary: "Check the company's NSRs and seals, 50,000 punches a call, and name the first bad one",
    query: z.object({ after: z.coerce.number<number>().int().min(0).default(0) }),
    response: ledgerVerification,
  },
});
