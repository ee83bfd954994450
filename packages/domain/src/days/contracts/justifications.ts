import { z } from 'zod';
import { defineErrors } from '../../api/errors.ts';
import {
  clearable,
  clockTime,
  id,
  idParams,
  isoDate,
  page,
  pageQuery,
  paragraph,
  periodInOrder,
} from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { dayOfDate } from '../../time/calendar.ts';
import { LEAVE_KINDS } from '../../timesheet/leave.ts';
import { upload } from '../../uploads/contract.ts';
import { JUSTIFICATION_REASONS, JUSTIFICATION_STATES } from '../approval.ts';
import { hoursOfOneDay } from './some-hours.ts';

export const MAX_ATTACHMENTS = 3;
export const MAX_ADDED_TIMES = 8;
const MAX_JUSTIFIED_DAYS = 366;

export const justification = z.object({
  id,
  personId: id,
  personName: z.string(),
  /** Set when HR sent it on the person's behalf. */
  authorName: z.string().nullable(),
  date: z.string(),
  endDate: z.string(),
  reason: z.enum(JUSTIFICATION_REASONS),
  text: z.string(),
  /** Upload ids, which `files` describes. */
  attachments: z.array(id),
  files: z.array(upload),
  addedTimes: z.array(z.string()),
  /** The first of `addedTimes`. */
  addedTime: z.string().nullable(),
  disregardedPunchId: id.nullable(),
  disregardedTime: z.string().nullable(),
  movedTime: z.string().nullable(),
  /** The work date that the moved punch goes to. */
  movedTo: z.string().nullable(),
  /** Whether approval forgives lateness and missing hours, or only mends the punches. */
  excusesTime: z.boolean(),
  /** Set when it excuses only some hours. */
  fromTime: z.string().nullable(),
  toTime: z.string().nullable(),
  state: z.enum(JUSTIFICATION_STATES),
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string(),
  /** Whether the caller may approve or reject it now. */
  canDecide: z.boolean(),
  canWithdraw: z.boolean(),
  canAnnul: z.boolean(),
  annulment: z.object({ byName: z.string(), comment: z.string(), at: z.string() }).nullable(),
  /** The correction for many people that it is part of. */
  batchId: id.nullable(),
  imported: z.boolean(),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type Justification = z.output<typeof justification>;

export const newJustification = z
  .object({
    /** The caller, unless HR names someone else. */
    personId: id.optional(),
    date: isoDate,
    endDate: clearable(isoDate),
    reason: z.enum(JUSTIFICATION_REASONS, 'unknown_reason'),
    text: paragraph(2000).default(''),
    attachments: z.array(id).max(MAX_ATTACHMENTS, 'too_many_attachments').default([]),
    /** Forgotten times of the work day `date`. After a night shift, "06:00" is the next morning. */
    addedTimes: z.array(clockTime).max(MAX_ADDED_TIMES).optional(),
    /** The same, for one time. */
    addedTime: clearable(clockTime),
    disregardedPunchId: clearable(id),
    /** A punch of `date` that belongs to the work date before or after it. */
    movedPunchId: clearable(id),
    moveTo: z.enum(['previous', 'next']).optional(),
    /** Excuses only these hours. */
    fromTime: clearable(clockTime),
    toTime: clearable(clockTime),
    /** For HR, who then saves and approves in one step. */
    approve: z.boolean().optional(),
  })
  .check(
    hoursOfOneDay<{ date: string; endDate?: string | null }>(
      ({ date, endDate }) => !endDate || endDate === date,
    ),
  )
  .refine(({ movedPunchId, moveTo }) => !movedPunchId || moveTo, { error: 'required', path: ['moveTo'] })
  .refine(({ date, endDate }) => !endDate || date <= endDate, { error: 'invalid_period', path: ['endDate'] })
  .refine(({ date, endDate }) => !endDate || dayOfDate(endDate) - dayOfDate(date) < MAX_JUSTIFIED_DAYS, {
    error: 'justification_too_long',
    path: ['endDate'],
  })
  .refine(({ reason, text }) => reason !== 'other' || text !== '', {
    error: 'explanation_required',
    path: ['text'],
  });
export type NewJustification = z.output<typeof newJustification>;

/** Time off that already covers some of a justification's dates. */
export const overlap = z.object({
  source: z.enum(['leave', 'justification']),
  /** Null for a justification, and for a caller who may not know it. */
  kind: z.enum(LEAVE_KINDS).nullable(),
  from: z.string(),
  to: z.string(),
  fromTime: z.string().nullable(),
  toTime: z.string().nullable(),
});
export type Overlap = z.output<typeof overlap>;

const justificationQuery = pageQuery
  .extend({
    personId: id.optional(),
    state: z.enum(JUSTIFICATION_STATES).optional(),
    from: isoDate.optional(),
    to: isoDate.optional(),
  })
  .check(periodInOrder);
export type JustificationQuery = z.output<typeof justificationQuery>;

const comment = paragraph(1000);
export const approvalFields = z.object({ comment: comment.default('') });
export const rejectionFields = approvalFields.refine((fields) => fields.comment !== '', {
  error: 'rejection_needs_comment',
  path: ['comment'],
});

export const annulmentFields = approvalFields.refine((fields) => fields.comment !== '', {
  error: 'annulment_needs_comment',
  path: ['comment'],
});

export const justificationRoutes = defineRoutes({
  listJustifications: {
    method: 'GET',
    path: '/justifications',
    access: 'days.read',
    summary:
      "Justifications, latest first and pending ones oldest first: the caller's own, their team's, or anyone's for HR",
    query: justificationQuery,
    response: page(justification),
  },
  countPendingJustifications: {
    method: 'GET',
    path: '/justifications/pending-count',
    access: 'justifications.decide',
    summary: "How many justifications wait for the caller's decision",
    response: z.object({ count: z.number() }),
  },
  createJustification: {
    method: 'POST',
    path: '/justifications',
    access: 'justifications.submit',
    status: 201,
    summary: 'Justify a day or a range of dates. Sending a pending one again changes nothing',
    body: newJustification,
    response: justification.extend({ overlaps: z.array(overlap) }),
  },
  approveJustification: {
    method: 'POST',
    path: '/justifications/:id/approve',
    access: 'justifications.decide',
    summary: 'Approve a pending justification, which makes its working days justified',
    params: idParams,
    body: approvalFields,
    response: justification,
  },
  rejectJustification: {
    method: 'POST',
    path: '/justifications/:id/reject',
    access: 'justifications.decide',
    summary: 'Reject a pending justification, with a comment that says why',
    params: idParams,
    body: rejectionFields,
    response: justification,
  },
  withdrawJustification: {
    method: 'POST',
    path: '/justifications/:id/withdraw',
    access: 'justifications.submit',
    summary: 'Take back a pending justification that the caller sent, or that is about them',
    params: idParams,
    response: justification,
  },
  annulJustification: {
    method: 'POST',
    path: '/justifications/:id/annul',
    access: 'justifications.decide',
    summary: 'Undo a decision, with a comment that says why. It stays in the history',
    params: idParams,
    body: annulmentFields,
    response: justification,
  },
});

export const justificationErrors = defineErrors({
  unknown_reason: { en: 'Choose one of the reasons.', pt: 'Escolha um dos motivos.' },
  explanation_required: { en: 'Say what happened.', pt: 'Conte o que aconteceu.' },
  too_many_attachments: {
    en: `A justification takes at most ${MAX_ATTACHMENTS} attachments.`,
    pt: `A justificativa aceita no máximo ${MAX_ATTACHMENTS} anexos.`,
  },
  justification_too_long: {
    en: `A justification covers at most ${MAX_JUSTIFIED_DAYS} days.`,
    pt: `A justificativa cobre no máximo ${MAX_JUSTIFIED_DAYS} dias.`,
  },
  time_outside_day: {
    en: 'This time belongs to another work day.',
    pt: 'Este horário pertence a outro dia de trabalho.',
  },
  time_in_future: {
    en: 'This time has not come yet.',
    pt: 'Este horário ainda não chegou.',
  },
  time_already_marked: {
    en: 'The day already has a punch at about this time.',
    pt: 'O dia já tem uma marcação por volta deste horário.',
  },
  punch_outside_day: {
    en: 'This punch is not on this day, or is already disregarded.',
    pt: 'Esta marcação não é deste dia ou já foi desconsiderada.',
  },
  punch_already_moved: {
    en: 'A correction put this punch here. Annul that one instead.',
    pt: 'Um ajuste trouxe esta marcação para cá. Anule aquele ajuste.',
  },
  rejection_needs_comment: {
    en: 'Tell the employee why it is rejected.',
    pt: 'Explique ao funcionário o motivo da rejeição.',
  },
  annulment_needs_comment: { en: 'Say why it is annulled.', pt: 'Informe o motivo da anulação.' },
  justification_not_decided: {
    status: 409,
    en: 'This justification has no decision left to annul.',
    pt: 'Esta justificativa não tem decisão a anular.',
  },
  own_justification: {
    status: 403,
    en: 'Someone else has to decide your own justification.',
    pt: 'Outra pessoa precisa decidir a sua própria justificativa.',
  },
  justification_decided: {
    status: 409,
    en: 'This justification has already been decided or withdrawn.',
    pt: 'Esta justificativa já foi decidida ou retirada.',
  },
});
