import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseWholeNumber } from './whole-number';

test.each([
  ['1.000', 1000],
  [' 1,000 ', 1000],
  ['36 500', 36_500],
  ['1.000,00', 1000],
  ['060', 60],
  ['−15', -15],
  ['1,5', 1.5],
  ['0.500', 0.5],
  ['1.000.5', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['', null],
])('%j is read as %d', (text, number) => {
  expect(parseWholeNumber(text)).toBe(number);
});

test('a whole number is read back however a locale writes it', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('pt-BR', 'en-US', 'fr-FR'), (number, locale) => {
      expect(parseWholeNumber(number.toLocaleString(locale))).toBe(number);
    }),
  );
});
