import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import {
  boundedText,
  id,
  idParams,
  isoDate,
  page,
  pageQuery,
  paragraph,
  periodInOrder,
} from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { dayOfDate } from '../time/calendar.ts';
import { timesheetReport } from './report.ts';

const MAX_PRINTED_DAYS = 366;
const MAX_SELECTED_PEOPLE = 20_000;

const printedPeriod = z.object({ from: isoDate, to: isoDate, establishmentId: id.optional() }).check(
  periodInOrder,
  z.refine(({ from, to }) => dayOfDate(to) - dayOfDate(from) < MAX_PRINTED_DAYS, {
    error: 'too_many_days',
    path: ['to'],
  }),
);
export type PrintedPeriod = z.output<typeof printedPeriod>;

/** `paper` is a signature on the printed timesheet, which HR recorded. */
export const TIMESHEET_ANSWERS = ['disputed', 'agreed', 'paper'] as const;
export const ACKNOWLEDGEMENT_STATES = ['pending', ...TIMESHEET_ANSWERS] as const;
export type AcknowledgementState = (typeof ACKNOWLEDGEMENT_STATES)[number];

/** Where one person's timesheet of one closed period stands. */
const acknowledgement = z.object({
  closingId: id,
  from: z.string(),
  to: z.string(),
  personId: id,
  personName: z.string(),
  employeeNumber: z.string().nullable(),
  state: z.enum(ACKNOWLEDGEMENT_STATES),
  answeredAt: z.string().nullable(),
  comment: z.string(),
  /** False for someone who has no e-mail, turned notifications off or left. */
  getsMail: z.boolean(),
  mailedAt: z.string().nullable(),
});
export type Acknowledgement = z.output<typeof acknowledgement>;

const closedTimesheet = acknowledgement.extend({
  report: timesheetReport,
  /** The SHA-256 of its days and totals. An answer is for one hash. */
  hash: z.string(),
  /** The person answered an earlier version, and the period was reopened and changed. */
  changed: z.boolean(),
});
export type ClosedTimesheet = z.output<typeof closedTimesheet>;

const dispute = acknowledgement.pick({ personId: true, personName: true, comment: true });
export type Dispute = z.output<typeof dispute>;

const acknowledgementFilter = z.object({ closingId: id.optional(), personId: id.optional() });
export type AcknowledgementFilter = z.output<typeof acknowledgementFilter>;

const acknowledgementQuery = acknowledgementFilter.extend({
  ...pageQuery.shape,
  state: z.enum(ACKNOWLEDGEMENT_STATES).optional(),
  search: boundedText(200).optional(),
});
export type AcknowledgementQuery = z.output<typeof acknowledgementQuery>;

export const timesheetAnswer = z
  .object({
    hash: boundedText(64),
    answer: z.enum(['agreed', 'disputed']),
    comment: paragraph(2000).default(''),
  })
  .refine(({ answer, comment }) => answer === 'agreed' || comment !== '', {
    error: 'dispute_needs_comment',
    path: ['comment'],
  });
export type TimesheetAnswer = z.output<typeof timesheetAnswer>;

const personIds = z.array(id).min(1).max(MAX_SELECTED_PEOPLE);

export const timesheetReportRoutes = defineRoutes({
  printTimesheets: {
    method: 'GET',
    path: '/timesheets',
    access: 'closings.manage',
    summary: "Everyone's timesheets as one PDF, a page for each person and month",
    query: printedPeriod,
    response: 'file',
  },
  printTimesheet: {
    method: 'GET',
    path: '/timesheets/:personId',
    access: 'timesheets.read',
    summary:
      "A person's timesheet as a PDF, a page for each month. One that is not closed is marked as a draft",
    params: z.object({ personId: id }),
    query: printedPeriod,
    response: 'file',
  },
  downloadLeavingFile: {
    method: 'GET',
    path: '/people/:id/leaving-file',
    access: 'people.manage',
    summary: 'A ZIP of all the timesheets, punches and documents of someone whose last day has come',
    params: idParams,
    response: 'file',
  },
  listAcknowledgements: {
    method: 'GET',
    path: '/acknowledgements',
    access: 'timesheets.read',
    summary: "Closed timesheets and their answers: one closing's by name, or else the latest first",
    query: acknowledgementQuery,
    response: page(acknowledgement),
  },
  countAcknowledgements: {
    method: 'GET',
    path: '/acknowledgements/counts',
    access: 'timesheets.read',
    summary: 'How many closed timesheets are in each state',
    query: acknowledgementFilter,
    response: z.record(z.enum(ACKNOWLEDGEMENT_STATES), z.number()),
  },
  listDisputes: {
    method: 'GET',
    path: '/acknowledgements/disputes',
    access: 'closings.manage',
    summary: 'Those whose last answer about a period was a dispute, which HR needs after reopening it',
    query: z.object({ from: isoDate, to: isoDate }).check(periodInOrder),
    response: page(dispute),
  },
  getClosedTimesheet: {
    method: 'GET',
    path: '/closings/:id/timesheets/:personId',
    access: 'timesheets.read',
    summary: "What a person's PDF of a closed period shows, with its hash and their answer",
    params: idParams.extend({ personId: id }),
    response: closedTimesheet,
  },
  answerTimesheet: {
    method: 'POST',
    path: '/closings/:id/acknowledgement',
    access: 'timesheets.read',
    summary: "Agree with one's own timesheet, or dispute it with a comment",
    params: idParams,
    body: timesheetAnswer,
  },
  remindOfTimesheets: {
    method: 'POST',
    path: '/closings/:id/reminders',
    access: 'closings.manage',
    summary: 'Mail those who have not answered: all of them, or those among `personIds`',
    params: idParams,
    body: z.object({ personIds: personIds.optional() }),
    response: z.object({ mailed: z.number(), withoutMail: z.number() }),
  },
  recordPaperSignatures: {
    method: 'POST',
    path: '/closings/:id/paper-signatures',
    access: 'closings.manage',
    summary: 'Record that people signed on paper. Those who have answered are left as they are',
    params: idParams,
    body: z.object({ personIds }),
    response: z.object({ recorded: z.number() }),
  },
});

export const timesheetReportErrors = defineErrors({
  dispute_needs_comment: {
    en: 'Say what is wrong, and on which day.',
    pt: 'Diga o que está errado e em qual dia.',
  },
  timesheet_changed: {
    status: 409,
    en: 'This timesheet has changed. Read it again before you answer.',
    pt: 'Este espelho de ponto mudou. Leia de novo antes de responder.',
  },
  period_not_closed: {
    status: 409,
    en: 'This period was reopened, or is still being closed.',
    pt: 'Este período foi reaberto ou ainda está sendo fechado.',
  },
  has_not_left: {
    status: 409,
    en: 'This file can be made from the last day of work on.',
    pt: 'Este arquivo pode ser gerado a partir do último dia de trabalho.',
  },
});
