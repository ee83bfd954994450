import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { typedCode } from '../api/typed-code.ts';
import { LANGUAGES } from '../language.ts';
import type { Person } from '../people/contract.ts';
import { accountRoutes } from './contract.ts';

const MAX_ACTIVATION_CARDS = 20_000;

// Twelve characters make 58 bits.
const activationCode = typedCode(3, 4, 'activation_code_length');
export const newActivationCode = activationCode.create;

/** Whoever has an e-mail signs in with it, so that HR never holds a way into their account. */
export function needsActivationCode({
  role,
  active,
  email,
}: Pick<Person, 'role' | 'active' | 'email'>): boolean {
  return role === 'employee' && active && !email;
}

/** What a code's QR holds: any phone's camera opens it as Sign-in, with the code filled in. */
export const activationUrl = (publicUrl: string, code: string): string =>
  `${publicUrl}/sign-in?activation=${code}`;
export const activationCodeIn = (url: string): string | undefined => /[?&]activation=([\w-]+)/.exec(url)?.[1];

export const activationRequest = z.object({
  code: activationCode.field,
  language: z.enum(LANGUAGES).optional(),
});
export type ActivationRequest = z.output<typeof activationRequest>;

const issuedCode = z.object({ code: z.string(), url: z.string(), expiresAt: z.string() });
export type IssuedActivationCode = z.output<typeof issuedCode>;

export const activationRoutes = defineRoutes({
  issueActivationCode: {
    method: 'POST',
    path: '/people/:id/activation-code',
    access: 'people.manage',
    summary:
      'The code with which an employee who has no e-mail signs in. An unused one with a day left is given again',
    params: idParams,
    response: issuedCode,
  },
  revokeActivationCode: {
    method: 'DELETE',
    path: '/people/:id/activation-code',
    access: 'people.manage',
    summary: 'Cancel an unused code, as when its card was lost',
    params: idParams,
  },
  printActivationCodes: {
    method: 'POST',
    path: '/people/activation-codes',
    access: 'people.manage',
    summary: 'A PDF of cards with the codes of those among these people who need one',
    body: z.object({ personIds: z.array(id).min(1).max(MAX_ACTIVATION_CARDS) }),
    response: 'file',
  },
  activate: {
    method: 'POST',
    path: '/auth/activate',
    access: 'public',
    summary: 'Exchange an activation code for a token',
    body: activationRequest,
    response: accountRoutes.renewToken.response,
  },
});

export const activationErrors = defineErrors({
  activation_code_length: {
    en: 'The code has 12 letters and digits.',
    pt: 'O código tem 12 letras e números.',
  },
  activation_code_wrong: {
    status: 401,
    field: 'code',
    en: 'This code is wrong, expired or already used. Check it, or ask HR for a new one.',
    pt: 'Código errado, vencido ou já usado. Confira ou peça um novo ao RH.',
  },
  activation_not_needed: {
    status: 409,
    en: 'Activation codes are only for active employees with no e-mail.',
    pt: 'O código de ativação é só para funcionários ativos e sem e-mail.',
  },
});
