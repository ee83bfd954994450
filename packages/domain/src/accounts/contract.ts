import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { boundedText, clearable, email, id, isoDate, line } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { MAX_CUT_OFF_DAY } from '../closings/periods.ts';
import { cnpj } from '../identifiers.ts';
import { LANGUAGES } from '../language.ts';
import { person, personName } from '../people/contract.ts';
import { timezone } from '../time/zones.ts';

export const codeRequest = z.object({ email, language: z.enum(LANGUAGES).optional() });

export const codeAnswer = codeRequest.extend({
  code: boundedText(40)
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'code_shape'),
  companyId: id.optional(),
});

const session = z.object({
  token: z.string(),
  person: person.pick({ id: true, role: true, companyId: true }),
});
export type Session = z.output<typeof session>;

/** What a person's token says. The server trusts `sub` and `epoch`, and reads the rest from the database. */
export interface TokenClaims {
  sub: string;
  role: Session['person']['role'];
  companyId: string | null;
  /** Raised to sign a person out everywhere. */
  epoch: number;
  iat: number;
  exp: number;
}

const company = z.object({
  id,
  legalName: z.string(),
  cnpj: z.string(),
  timezone: z.string(),
  allowNoLocation: z.boolean(),
  /** The last day of each payroll period. Null is the month's last. */
  cutOffDay: z.number().nullable(),
});
export type Company = z.output<typeof company>;

const companyRecord = company.extend({
  nsrCounter: z.number(),
  /** Oldest first. Each held up to, and not including, its date. */
  formerZones: z.array(z.object({ timezone: z.string(), until: z.string() })),
  revision,
});
export type CompanyRecord = z.output<typeof companyRecord>;

const companyChoice = z.object({ companies: z.array(company.pick({ id: true, legalName: true })) });
export type CompanyChoice = z.output<typeof companyChoice>;

export const companyDetails = z.object({ legalName: line(150), cnpj, timezone });
export const newCompany = companyDetails.extend({ founderName: clearable(personName) });
export type NewCompany = z.output<typeof newCompany>;

export const companyChanges = companyDetails
  .extend({
    allowNoLocation: z.boolean(),
    cutOffDay: z.int().min(1).max(MAX_CUT_OFF_DAY).nullable(),
    /** From when a new `timezone` holds: today by default, and never later. */
    timezoneEffectiveOn: clearable(isoDate),
    revision,
  })
  .partial();
export type CompanyChanges = z.output<typeof companyChanges>;

const account = z.object({
  person,
  company: company.nullable(),
  /** A team names them as its supervisor. */
  supervises: z.boolean(),
  /** Who is in a supervisor's teams today. */
  supervisedIds: z.array(id).optional(),
  /** They have, or had, an hour bank. */
  hasBank: z.boolean(),
  serverTime: z.string(),
});
export type Account = z.output<typeof account>;

const preferences = person.pick({ notifyEmail: true, language: true }).partial();
export type Preferences = z.output<typeof preferences>;

export const accountRoutes = defineRoutes({
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 when the database does',
    response: z.object({ status: z.literal('ok') }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Mail a one-time code. The answer is the same for every address',
    body: codeRequest,
    response: z.object({ expiresInSeconds: z.number() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary:
      'Exchange a code for a token. Someone in several companies gets their list, and asks again with one',
    body: codeAnswer,
    response: z.union([session, companyChoice]),
  },
  renewToken: {
    method: 'POST',
    path: '/auth/renew',
    access: 'account',
    summary: 'Exchange a valid token for a fresh one',
    response: session,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    access: 'account',
    summary: 'The caller and their company',
    response: account,
  },
  updatePreferences: {
    method: 'PUT',
    path: '/me',
    access: 'account',
    summary: "Change the caller's e-mail notifications or language",
    body: preferences,
    response: account,
  },
  createCompany: {
    method: 'POST',
    path: '/company',
    access: 'account',
    status: 201,
    summary: "Found a company. The caller's token stays valid",
    body: newCompany,
    response: company,
  },
  getCompany: {
    method: 'GET',
    path: '/company',
    access: 'company.read',
    summary: "The caller's company, with the last NSR that it gave out",
    response: companyRecord,
  },
  updateCompany: {
    method: 'PUT',
    path: '/company',
    access: 'company.manage',
    summary: "Change the company's details or its no-location setting",
    body: companyChanges,
    response: company,
  },
});

export const accountErrors = defineErrors({
  code_shape: { en: 'The code has six digits.', pt: 'O código tem seis dígitos.' },
  code_wrong: {
    status: 401,
    field: 'code',
    en: 'Wrong or expired code. Check it, or ask for a new one.',
    pt: 'Código errado ou expirado. Confira ou peça um novo.',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes were asked for this address. Wait 15 minutes.',
    pt: 'Muitos códigos foram pedidos para este endereço. Aguarde 15 minutos.',
  },
  zone_change_ahead: {
    field: 'timezoneEffectiveOn',
    en: 'A new time zone starts today or earlier.',
    pt: 'O novo fuso horário começa hoje ou antes.',
  },
  too_many_wrong_codes: {
    status: 429,
    field: 'code',
    en: 'Too many wrong codes today. Try from another network, such as mobile data, or try again tomorrow.',
    pt: 'Muitos códigos errados hoje. Tente em outra rede, como os dados móveis, ou tente de novo amanhã.',
  },
  company_exists: { status: 409, en: 'You already have a company.', pt: 'Você já tem uma empresa.' },
  company_missing: { status: 403, en: 'Set up your company first.', pt: 'Cadastre sua empresa primeiro.' },
});
