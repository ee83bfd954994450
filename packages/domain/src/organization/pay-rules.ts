import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, id, idParams, isoDate, line, page, versionDate } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { NIGHT_EXTENSIONS, type PayRules, TOLERANCE_RULES } from '../timesheet/pay-rules.ts';

const percent = z.int('invalid_percent').min(50).max(300);

const rules = z.object({
  overtimePercent: percent,
  restDayPercent: percent,
  overtimeTier: z.object({ afterMin: z.int('invalid_tier').min(1).max(600), percent }).nullable(),
  nightExtension: z.enum(NIGHT_EXTENSIONS),
  minBreakMin: z.int('invalid_least_break').min(30).max(120),
  tolerance: z.enum(TOLERANCE_RULES),
  bankMonths: z.int('invalid_bank_term').min(1).max(12).nullable(),
}) satisfies z.ZodType<PayRules>;

const namedPayRules = rules.extend({
  id,
  name: z.string(),
  effectiveOn: z.string(),
  versions: z.array(rules.extend({ effectiveOn: z.string(), changed: z.array(rules.keyof()) })),
  revision,
});
export type NamedPayRules = z.output<typeof namedPayRules>;

/** A figure that is left out is the law's in new rules, and keeps its value in a change. */
export const payRulesFields = rules
  .partial()
  .extend({ name: line(100), effectiveOn: clearable(versionDate), revision });
export type PayRulesFields = z.output<typeof payRulesFields>;

export const payRulesRoutes = defineRoutes({
  listPayRules: {
    method: 'GET',
    path: '/pay-rules',
    access: 'company.manage',
    summary:
      "Each set of pay rules with today's figures and its versions. The default is first, with the company's id",
    response: page(namedPayRules),
  },
  createPayRules: {
    method: 'POST',
    path: '/pay-rules',
    access: 'company.manage',
    status: 201,
    summary: "Add pay rules, as for a collective agreement. Figures that are left out are the law's",
    body: payRulesFields,
    response: namedPayRules,
  },
  updatePayRules: {
    method: 'PUT',
    path: '/pay-rules/:id',
    access: 'company.manage',
    summary: 'Change figures from `effectiveOn` (today by default), each until its own next change',
    params: idParams,
    body: payRulesFields,
    response: namedPayRules,
  },
  deletePayRules: {
    method: 'DELETE',
    path: '/pay-rules/:id',
    access: 'company.manage',
    summary: 'Archive pay rules. Whoever has them keeps them until given others',
    params: idParams,
  },
  deletePayRulesVersion: {
    method: 'DELETE',
    path: '/pay-rules/:id/versions/:date',
    access: 'company.manage',
    summary: 'Remove the version that starts on a date, so that the one before goes on',
    params: idParams.extend({ date: isoDate }),
  },
});

export const payRulesErrors = defineErrors({
  unknown_pay_rules: {
    field: 'payRulesId',
    en: 'These pay rules do not exist.',
    pt: 'Estas regras de cálculo não existem.',
  },
  default_pay_rules: {
    status: 409,
    en: "The company's default pay rules cannot be deleted.",
    pt: 'As regras de cálculo padrão da empresa não podem ser excluídas.',
  },
  invalid_percent: { en: 'The rate is 50% to 300%.', pt: 'O adicional vai de 50% a 300%.' },
  invalid_tier: {
    en: 'The higher rate starts after 1 to 600 minutes.',
    pt: 'A segunda faixa começa depois de 1 a 600 minutos.',
  },
  invalid_least_break: {
    en: 'The minimum break is 30 to 120 minutes.',
    pt: 'O intervalo mínimo é de 30 a 120 minutos.',
  },
  invalid_bank_term: {
    en: 'An hour bank is settled within 1 to 12 months.',
    pt: 'O banco de horas é compensado em 1 a 12 meses.',
  },
});
