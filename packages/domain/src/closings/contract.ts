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
import { dayOfDate, weekdayOf } from '../time/calendar.ts';
import { dayHours } from '../timesheet/contract.ts';
import { LEAVE_KINDS } from '../timesheet/leave.ts';

const MAX_CLOSING_DAYS = 366;

/** Its days are locked from the moment that it is `closing`. */
export const CLOSING_STATES = ['closing', 'closed', 'reopened'] as const;

const closing = z.object({
  id,
  from: z.string(),
  to: z.string(),
  /** Null for the whole company. A person closes with their establishment on the period's last date. */
  establishmentId: id.nullable(),
  state: z.enum(CLOSING_STATES),
  peopleCount: z.number(),
  storedCount: z.number(),
  /** How many open items HR closed over. */
  openItemCount: z.number(),
  authorName: z.string(),
  createdAt: z.string(),
  reopenedAt: z.string().nullable(),
  /** Why it was reopened. */
  comment: z.string(),
});
export type Closing = z.output<typeof closing>;

const bankTotals = z.object({
  openingMin: z.number(),
  balanceMin: z.number(),
  /** Credit for payroll to pay as overtime, and debt for it to deduct. */
  paidMin: z.number(),
  deductedMin: z.number(),
});
export type BankTotals = z.output<typeof bankTotals>;

/** All that payroll needs of one person's period. */
const payrollTotals = z.object({
  hours: dayHours,
  workedMin: z.number(),
  lateMin: z.number(),
  absentDates: z.array(z.string()),
  absentMin: z.number(),
  incompleteDates: z.array(z.string()),
  /** The Sundays whose rest pay is deducted, and those for which HR waived that. */
  lostRestDates: z.array(z.string()),
  waivedRestDates: z.array(z.string()),
  /** The holidays that were worked as planned and are paid double, and those for which another day off was given. */
  paidHolidayDates: z.array(z.string()),
  waivedHolidayDates: z.array(z.string()),
  /** The normal hours of the first kind, if there are any. */
  holidayMin: z.number().optional(),
  leave: z.array(z.object({ kind: z.enum(LEAVE_KINDS), dates: z.array(z.string()), minutes: z.number() })),
  /** Null for someone who never had a bank. */
  bank: bankTotals.nullable(),
});
export type PayrollTotals = z.output<typeof payrollTotals>;

/** A `late_punch` arrived after its day was closed. The others are of days that are open. */
export const OPEN_ITEM_KINDS = [
  'incomplete',
  'pending_justification',
  'rejected_punch',
  'no_schedule',
  'late_punch',
] as const;
export type OpenItemKind = (typeof OPEN_ITEM_KINDS)[number];

const openItem = z.object({ kind: z.enum(OPEN_ITEM_KINDS), date: z.string() });
export type OpenItem = z.output<typeof openItem>;

/** `absences` are the unjustified ones on open days. They need no confirmation. */
const openItemCounts = z.record(z.enum([...OPEN_ITEM_KINDS, 'absences']), z.number());
export type OpenItemCounts = z.output<typeof openItemCounts>;

const closingRow = z.object({
  personId: id,
  personName: z.string(),
  from: z.string(),
  to: z.string(),
  totals: payrollTotals,
  openItems: z.array(openItem),
  /** Some of its days are closed. */
  closed: z.boolean(),
});
export type ClosingRow = z.output<typeof closingRow>;

const periodFields = z.object({ from: isoDate, to: isoDate, establishmentId: id.nullish() });
const periodChecks = [
  periodInOrder,
  z.refine<{ from: string; to: string }>(
    ({ from, to }) => dayOfDate(to) - dayOfDate(from) < MAX_CLOSING_DAYS,
    {
      error: 'too_many_days',
      path: ['to'],
    },
  ),
];

export const closingPeriod = periodFields.check(...periodChecks);
export type ClosingPeriod = z.output<typeof closingPeriod>;

const newClosing = periodFields
  .extend({ acceptOpenItems: z.boolean().default(false) })
  .check(...periodChecks);
export type NewClosing = z.output<typeof newClosing>;

const closingRowQuery = periodFields
  .extend({ ...pageQuery.shape, personId: id.optional(), search: boundedText(200).optional() })
  .check(...periodChecks);
export type ClosingRowQuery = z.output<typeof closingRowQuery>;

export const reopeningFields = z.object({ comment: paragraph(1000).min(1, 'reopening_needs_comment') });

const sunday = isoDate.refine((date) => weekdayOf(dayOfDate(date)) === 0, 'invalid_date');

const waiver = z.object({ waived: z.boolean() });

export const closingRoutes = defineRoutes({
  listClosings: {
    method: 'GET',
    path: '/closings',
    access: 'closings.manage',
    summary: "All of the company's closings, latest period first",
    response: page(closing),
  },
  listClosingRows: {
    method: 'GET',
    path: '/closings/rows',
    access: 'closings.manage',
    summary:
      "Each person's totals for a period, open or closed. Those with open items come first, then the others, each by name",
    query: closingRowQuery,
    response: page(closingRow),
  },
  countOpenItems: {
    method: 'GET',
    path: '/closings/open-items',
    access: 'closings.manage',
    summary: 'How many things of each kind need attention in a period, and how many absences it has',
    query: closingPeriod,
    response: openItemCounts,
  },
  closePeriod: {
    method: 'POST',
    path: '/closings',
    access: 'closings.manage',
    status: 201,
    summary: "Lock a period that has ended and store its days. A large company's answer is still `closing`",
    body: newClosing,
    response: closing,
  },
  getClosing: {
    method: 'GET',
    path: '/closings/:id',
    access: 'closings.manage',
    summary: 'A closing, with its progress',
    params: idParams,
    response: closing,
  },
  reopenClosing: {
    method: 'POST',
    path: '/closings/:id/reopen',
    access: 'closings.manage',
    summary: 'Reopen the latest closing, with a comment that says why',
    params: idParams,
    body: reopeningFields,
    response: closing,
  },
  waiveLostRest: {
    method: 'PUT',
    path: '/people/:id/lost-rest/:date',
    access: 'closings.manage',
    summary: "Keep a Sunday's rest pay although its week had an absence, or take that back",
    params: idParams.extend({ date: sunday }),
    body: waiver,
  },
  waiveHolidayPay: {
    method: 'PUT',
    path: '/people/:id/holiday-pay/:date',
    access: 'closings.manage',
    summary: 'Leave out the double pay of a holiday for which another day off is given, or take that back',
    params: idParams.extend({ date: isoDate }),
    body: waiver,
  },
});

export const closingErrors = defineErrors({
  period_closed: {
    status: 409,
    en: 'This would change a day of a closed period. Choose a later date, or have the period reopened.',
    pt: 'Isso alteraria um dia de um período fechado. Use uma data posterior ou peça a reabertura do período.',
  },
  period_not_ended: {
    status: 409,
    en: 'This period has not ended. It can be closed once its last shift is over.',
    pt: 'Este período ainda não terminou. Ele pode ser fechado depois do fim da última jornada.',
  },
  closings_overlap: {
    status: 409,
    en: 'Some of these dates are already closed.',
    pt: 'Algumas destas datas já estão fechadas.',
  },
  closing_under_way: {
    status: 409,
    en: 'Another period is being closed. Wait for it to finish.',
    pt: 'Outro período está sendo fechado. Aguarde o término.',
  },
  closing_has_open_items: {
    status: 409,
    en: 'The period has items that need attention. Deal with them, or confirm that it is to be closed as it is.',
    pt: 'O período tem pendências. Resolva-as ou confirme o fechamento mesmo assim.',
  },
  reopening_needs_comment: { en: 'Say why the period is reopened.', pt: 'Informe o motivo da reabertura.' },
  closing_reopened: {
    status: 409,
    en: 'This period has already been reopened.',
    pt: 'Este período já foi reaberto.',
  },
  closing_not_latest: {
    status: 409,
    en: 'Only the latest closed period can be reopened. Reopen the later ones first.',
    pt: 'Só o último período fechado pode ser reaberto. Reabra antes os posteriores.',
  },
});
