import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { boundedText, id, idParams } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { isPayrollEvent } from './events.ts';

export const PAYROLL_FORMATS = ['xlsx', 'csv', 'dominio'] as const;
export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

/** An hour and a half as 1.5, or as 1:30. */
export const HOUR_FORMATS = ['decimal', 'clock'] as const;

/** An empty code is none. */
const code = boundedText(20)
  .trim()
  .regex(/^[\w./-]*$/, 'invalid_payroll_code');

/** How the company's accountant wants the file. */
export const payrollSettings = z.object({
  format: z.enum(PAYROLL_FORMATS).default('xlsx'),
  hourFormat: z.enum(HOUR_FORMATS).default('decimal'),
  eventCodes: z
    .array(z.object({ event: boundedText(60).refine(isPayrollEvent, 'invalid'), code }))
    .max(300)
    .default([]),
  /** For Domínio: its code for each establishment, and the width of an event's code, on which descriptions differ. */
  companyCodes: z
    .array(z.object({ establishmentId: id, code }))
    .max(1000)
    .default([]),
  eventDigits: z.literal([9, 4]).default(9),
  revision,
});
export type PayrollSettings = z.output<typeof payrollSettings>;

const payrollSummary = z.object({
  from: z.string(),
  to: z.string(),
  peopleCount: z.number(),
  /** Those that occur in the period, with their sums over everyone. */
  events: z.array(z.object({ event: z.string(), people: z.number(), minutes: z.number(), days: z.number() })),
  establishments: z.array(z.object({ id, legalName: z.string(), cnpj: z.string() })),
  /** People whose employee number is missing, or is not a number of their own. */
  unnumbered: z.object({ count: z.number(), firstNames: z.array(z.string()) }),
});
export type PayrollSummary = z.output<typeof payrollSummary>;

export const payrollRoutes = defineRoutes({
  getPayrollSettings: {
    method: 'GET',
    path: '/payroll-settings',
    access: 'closings.manage',
    summary: "The accountant's event codes, and how hours are written",
    response: payrollSettings,
  },
  savePayrollSettings: {
    method: 'PUT',
    path: '/payroll-settings',
    access: 'closings.manage',
    summary: 'Replace the payroll settings',
    body: payrollSettings,
    response: payrollSettings,
  },
  summarizePayroll: {
    method: 'GET',
    path: '/closings/:id/payroll-summary',
    access: 'closings.manage',
    summary: "The events that a closed period's payroll file holds",
    params: idParams,
    response: payrollSummary,
  },
  exportPayroll: {
    method: 'GET',
    path: '/closings/:id/payroll',
    access: 'closings.manage',
    summary: "A closed period's hours and days for payroll, by employee number and event",
    params: idParams,
    query: z.object({ format: z.enum(PAYROLL_FORMATS).default('csv') }),
    response: 'file',
  },
});

export const payrollErrors = defineErrors({
  invalid_payroll_code: {
    en: 'Use letters and digits, with no spaces.',
    pt: 'Use letras e números, sem espaços.',
  },
  dominio_code_missing: { en: 'Domínio needs this code.', pt: 'O Domínio precisa deste código.' },
  dominio_code_invalid: {
    en: 'Domínio takes only digits here, and no more than its field holds.',
    pt: 'O Domínio só aceita números aqui, até o tamanho do campo.',
  },
  dominio_code_mixed: {
    en: 'Hours and days cannot share a code.',
    pt: 'Horas e dias não podem ter o mesmo código.',
  },
  dominio_needs_codes: {
    status: 409,
    en: 'Domínio needs a numeric code for the company and for each event that changes pay.',
    pt: 'O Domínio precisa de um código numérico para a empresa e para cada evento que altera o pagamento.',
  },
  dominio_needs_numbers: {
    status: 409,
    en: 'Domínio needs each person to have an employee number of their own, in digits.',
    pt: 'O Domínio precisa que cada pessoa tenha uma matrícula própria, só com números.',
  },
});
