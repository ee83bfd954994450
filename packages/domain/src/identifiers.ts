import { formatCnpj as formatAnyCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidPis } from '@brazilian-utils/brazilian-utils/is-valid-pis';
import type { z } from 'zod';
import { boundedText } from './api/fields.ts';

export { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
export { formatPis } from '@brazilian-utils/brazilian-utils/format-pis';

// Version 2 also accepts the CNPJs with letters that are issued since July 2026.
const WITH_LETTERS = { version: 2 } as const;

function identifier(shape: RegExp, hasCheckDigits: (value: string) => boolean, error: string): z.ZodString {
  return boundedText(60)
    .overwrite((text) => text.replace(/[\s./\-\u2010-\u2015]/g, '').toUpperCase())
    .min(1)
    .refine((value) => shape.test(value) && hasCheckDigits(value), error);
}

export const cnpj = identifier(
  /^[0-9A-Z]{12}\d\d$/,
  (value) => isValidCnpj(value, WITH_LETTERS),
  'invalid_cnpj',
);
export const cpf = identifier(/^\d{11}$/, isValidCpf, 'invalid_cpf');
export const pis = identifier(/^\d{11}$/, isValidPis, 'invalid_pis');

export function formatCnpj(value: string): string {
  return formatAnyCnpj(value, WITH_LETTERS);
}
