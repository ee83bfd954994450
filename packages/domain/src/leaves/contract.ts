import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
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
} from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { MAX_ATTACHMENTS } from '../days/contracts/justifications.ts';
import { hoursOfOneDay } from '../days/contracts/some-hours.ts';
import { MAX_TABLE_ROWS } from '../tables/contract.ts';
import { LEAVE_KINDS } from '../timesheet/leave.ts';
import { upload } from '../uploads/contract.ts';
import { daysInPeriod } from './rules.ts';

// Long enough for social security, and short enough to catch a mistyped year.
const MAX_LEAVE_YEARS = 5;

const leave = z.object({
  id,
  personId: id,
  personName: z.string(),
  /** Null for a supervisor, unless it is a vacation. They get no note or file either. */
  kind: z.enum(LEAVE_KINDS).nullable(),
  from: z.string(),
  to: z.string(),
  fromTime: z.string().nullable(),
  toTime: z.string().nullable(),
  note: z.string(),
  files: z.array(upload),
  /** The first day of sick leave past the 15 that the employer pays. */
  socialSecurityFrom: z.string().nullable(),
  cancelled: z.boolean(),
  revision,
});
export type Leave = z.output<typeof leave>;

const leaveFields = z.object({
  kind: z.enum(LEAVE_KINDS, 'unknown_leave_kind'),
  from: isoDate,
  to: isoDate,
  fromTime: clearable(clockTime),
  toTime: clearable(clockTime),
  note: paragraph(1000).default(''),
  /** Uploads to add to those that it has. */
  attachments: z.array(id).max(MAX_ATTACHMENTS, 'too_many_attachments').default([]),
});

const leaveChecks = [
  periodInOrder,
  hoursOfOneDay<{ from: string; to: string }>(({ from, to }) => from === to),
  z.refine<{ from: string; to: string }>((period) => !(daysInPeriod(period) > MAX_LEAVE_YEARS * 366), {
    error: 'leave_too_long',
    path: ['to'],
  }),
];

export const newLeave = leaveFields
  .extend({ personIds: z.array(id).min(1, 'nobody_chosen').max(MAX_TABLE_ROWS) })
  .check(...leaveChecks)
  .refine(({ personIds, attachments }) => personIds.length <= 1 || attachments.length === 0, {
    error: 'attachments_for_many',
    path: ['attachments'],
  });
export type NewLeave = z.output<typeof newLeave>;

export const leaveChanges = leaveFields.extend({ revision }).check(...leaveChecks);
export type LeaveChanges = z.output<typeof leaveChanges>;

const leaveQuery = pageQuery
  .extend({
    personId: id.optional(),
    kind: z.enum(LEAVE_KINDS).optional(),
    state: z.enum(['active', 'cancelled']).default('active'),
    from: isoDate.optional(),
    to: isoDate.optional(),
  })
  .check(periodInOrder);
export type LeaveQuery = z.output<typeof leaveQuery>;

export const leaveRoutes = defineRoutes({
  listLeaves: {
    method: 'GET',
    path: '/leaves',
    access: 'days.read',
    summary: 'Leave that touches some dates, by its first day',
    query: leaveQuery,
    response: page(leave),
  },
  getLeave: {
    method: 'GET',
    path: '/leaves/:id',
    access: 'leaves.manage',
    summary: "One person's leave",
    params: idParams,
    response: leave,
  },
  createLeaves: {
    method: 'POST',
    path: '/leaves',
    access: 'leaves.manage',
    status: 201,
    summary: 'Record the same leave for one person or many. If anyone is already away then, none is recorded',
    body: newLeave,
    response: z.object({ items: z.array(z.object({ id, personId: id })) }),
  },
  updateLeave: {
    method: 'PUT',
    path: '/leaves/:id',
    access: 'leaves.manage',
    summary: 'Shorten, lengthen or correct a leave',
    params: idParams,
    body: leaveChanges,
    response: leave,
  },
  removeLeaveAttachment: {
    method: 'DELETE',
    path: '/leaves/:id/attachments/:uploadId',
    access: 'leaves.manage',
    summary: 'Erase a file that was attached by mistake, also after the leave was cancelled',
    params: idParams.extend({ uploadId: id }),
  },
  cancelLeaves: {
    method: 'POST',
    path: '/leaves/cancellations',
    access: 'leaves.manage',
    summary: 'Cancel leave, which stays in the history',
    body: z.object({ ids: z.array(id).min(1).max(MAX_TABLE_ROWS) }),
  },
});

export const leaveErrors = defineErrors({
  unknown_leave_kind: { en: 'Choose a kind of leave.', pt: 'Escolha o tipo de afastamento.' },
  nobody_chosen: { en: 'Choose at least one person.', pt: 'Escolha pelo menos uma pessoa.' },
  leave_too_long: {
    en: `Leave lasts at most ${MAX_LEAVE_YEARS} years. Check the year.`,
    pt: `O afastamento dura no máximo ${MAX_LEAVE_YEARS} anos. Confira o ano.`,
  },
  attachments_for_many: {
    en: 'Only leave for one person takes attachments.',
    pt: 'Só o afastamento de uma pessoa aceita anexos.',
  },
  leave_overlaps: {
    status: 409,
    field: 'from',
    en: 'Other leave already covers some of these dates.',
    pt: 'Outro afastamento já cobre parte destas datas.',
  },
  leave_cancelled: { status: 409, en: 'This leave was cancelled.', pt: 'Este afastamento foi cancelado.' },
});
