import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cnpj, cpf, pis } from './index.ts';

function withCheckDigit(base: string, weights: number[]) {
  const remainder =
    [...base].reduce((sum, character, index) => sum + (character.charCodeAt(0) - 48) * weights[index], 0) %
    11;
  return base + (remainder < 2 ? 0 : 11 - remainder);
}

const CNPJ_WEIGHTS = [6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2];
const CPF_WEIGHTS = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2];

describe.each([
  { name: 'PIS', field: pis, base: /^\d{10}$/, weights: [[3, 2, 9, 8, 7, 6, 5, 4, 3, 2]] },
  { name: 'CPF', field: cpf, base: /^\d{9}$/, weights: [CPF_WEIGHTS.slice(1), CPF_WEIGHTS] },
  { name: 'CNPJ', field: cnpj, base: /^[0-9A-Z]{12}$/, weights: [CNPJ_WEIGHTS.slice(1), CNPJ_WEIGHTS] },
])('a $name', ({ field, base, weights }) => {
  const valid = fc
    .stringMatching(base)
    .filter((text) => new Set(text).size > 1)
    .map((text) => weights.reduce(withCheckDigit, text));

  test('reads the same however it is punctuated', () => {
    fc.assert(
      fc.property(
        valid,
        fc.infiniteStream(fc.constantFrom('', '', '.', '-', '/', ' ', '\u00a0', '–')),
        (number, marks) => {
          const typed = [...number.toLowerCase()].map((character) => character + marks.next().value).join('');
          expect(field.parse(typed)).toBe(number);
        },
      ),
    );
  });

  test('is refused with a wrong last digit, or one too many', () => {
    fc.assert(
      fc.property(valid, fc.integer({ min: 1, max: 9 }), (number, slip) => {
        expect(field.safeParse(number.slice(0, -1) + ((Number(number.at(-1)) + slip) % 10)).success).toBe(
          false,
        );
        expect(field.safeParse(number + slip).success).toBe(false);
      }),
    );
  });
});

test('a CNPJ may hold letters', () => {
  expect(cnpj.parse('12.ABC.345/01DE-35')).toBe('12ABC34501DE35');
  expect(cnpj.safeParse('12.ABC.345/01DE-36').error?.issues[0].message).toBe('invalid_cnpj');
});

test('one repeated digit is no identifier', () => {
  expect([
    cpf.safeParse('11111111111').success,
    pis.safeParse('00000000000').success,
    cnpj.safeParse('0'.repeat(14)).success,
  ]).toEqual([false, false, false]);
});
