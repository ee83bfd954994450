import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { boundedText, id, isoDate, line, page, pageQuery } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { BANK_ENTRY_KINDS, MANUAL_BANK_KINDS } from '../timesheet/bank.ts';

const MAX_ENTRY_HOURS = 1000;

const statementEntry = z.object({
  /** Only what HR entered has one. */
  id: id.nullable(),
  date: z.string(),
  kind: z.enum(BANK_ENTRY_KINDS),
  /** Negative for a debit. */
  minutes: z.number(),
  expiresOn: z.string().nullable(),
  reason: z.string(),
  /** After this entry. */
  balanceMin: z.number(),
});
export type BankStatementEntry = z.output<typeof statementEntry>;

const bankSummary = z.object({
  personId: id,
  personName: z.string(),
  balanceMin: z.number(),
  /** Credit that will be paid unless it is spent first, soonest first. */
  expiring: z.array(z.object({ date: z.string(), minutes: z.number() })),
});
export type BankSummary = z.output<typeof bankSummary>;

const bankStatement = bankSummary.extend({
  on: z.string(),
  /** The term of a new credit; null while the person has no bank. */
  bankMonths: z.number().nullable(),
  /** Entries up to this date are in a closed period. */
  closedThrough: z.string().nullable(),
  /** Oldest first. */
  entries: z.array(statementEntry),
});
export type BankStatement = z.output<typeof bankStatement>;

export const newBankEntry = z
  .object({
    date: isoDate,
    kind: z.enum(MANUAL_BANK_KINDS),
    /** What it adds to the balance, so a `payment` is negative and a `deduction` positive. */
    minutes: z
      .int('invalid_bank_hours')
      .refine((minutes) => Math.abs(minutes) <= MAX_ENTRY_HOURS * 60, 'invalid_bank_hours'),
    reason: line(300),
  })
  .refine(({ kind, minutes }) => kind === 'opening' || minutes !== 0, {
    error: 'invalid_bank_hours',
    path: ['minutes'],
  });
export type NewBankEntry = z.output<typeof newBankEntry>;

const bankQuery = pageQuery.extend({ search: boundedText(200).optional() });
export type BankQuery = z.output<typeof bankQuery>;

const personParams = z.object({ personId: id });

export const bankRoutes = defineRoutes({
  listBanks: {
    method: 'GET',
    path: '/bank',
    access: 'closings.manage',
    summary: "Today's balance of each active person who has or had an hour bank, by name",
    query: bankQuery,
    response: page(bankSummary),
  },
  getBank: {
    method: 'GET',
    path: '/bank/:personId',
    access: 'timesheets.read',
    summary: "A person's hour bank at the end of a date, today by default",
    params: personParams,
    query: z.object({ on: isoDate.optional() }),
    response: bankStatement,
  },
  addBankEntry: {
    method: 'POST',
    path: '/bank/:personId/entries',
    access: 'closings.manage',
    status: 201,
    summary: 'Enter an opening balance, an adjustment, a payment of credit or a deduction of debt',
    params: personParams,
    body: newBankEntry,
    response: z.object({ id }),
  },
  deleteBankEntry: {
    method: 'DELETE',
    path: '/bank/:personId/entries/:id',
    access: 'closings.manage',
    summary: 'Delete an entry that HR made, while its period is open',
    params: personParams.extend({ id }),
  },
});

export const bankErrors = defineErrors({
  invalid_bank_hours: {
    en: `Give hours and minutes, such as 8:30, up to ${MAX_ENTRY_HOURS} hours.`,
    pt: `Informe horas e minutos, como 8:30, até ${MAX_ENTRY_HOURS} horas.`,
  },
  no_bank: {
    field: 'date',
    en: 'On this date the person has no hour bank. Their pay rules turn it on.',
    pt: 'Nesta data a pessoa não tem banco de horas. Ele é ativado nas regras de cálculo.',
  },
  bank_already_opened: {
    status: 409,
    field: 'kind',
    en: 'This bank already has an opening balance or a closed period. Use an adjustment.',
    pt: 'Este banco já tem saldo inicial ou período fechado. Use um ajuste.',
  },
  before_opening_balance: {
    field: 'date',
    en: 'The opening balance has to come before every other entry.',
    pt: 'O saldo inicial precisa vir antes de todos os outros lançamentos.',
  },
  more_than_bank_balance: {
    field: 'minutes',
    en: 'A payment cannot exceed the credit on its date, nor a deduction the debt.',
    pt: 'O pagamento não pode passar do crédito na data, nem o desconto passar do débito.',
  },
});
