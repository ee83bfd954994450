import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoDate } from '../api/fields.ts';
import { addDays } from '../time/calendar.ts';
import { suggestFields } from './suggest-fields.ts';

const TODAY = '2027-01-07';

const daysAway = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const local = (date, options, locale = 'pt-BR') =>
  new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
const month = (date, locale) => local(date, { month: 'short' }, locale).slice(0, 3).toUpperCase();

const spelling = fc.constantFrom(
  (date) => local(date),
  (date) => local(date).replace('0', 'O').replace('1', 'l'),
  (date) => local(date, { day: '2-digit', month: '2-digit', year: '2-digit' }).replaceAll('/', '.'),
  (date) => local(date, { dateStyle: 'long' }),
  (date) => `${date.slice(8)}/${month(date)}/${date.slice(0, 4)}`,
  (date) => `${date.slice(8)} ${month(date)}/${month(date, 'en')} ${date.slice(0, 4)}`,
);

const field = (name, labels, date) =>
  fc
    .tuple(fc.constantFrom(...labels), date, spelling)
    .map(([label, date, spell]) => ({ name, label, date, value: spell(date) }));

const someFields = fc
  .tuple(
    field(
      'born',
      ['Data de nascimento', 'NASCIMENTO', 'Nasc.', 'Nascimento / Date of birth'],
      daysAway(-25_000, -400),
    ),
    field('hired', ['Admissão', '1ª HABILITAÇÃO'], daysAway(-9000, 0)),
    field(
      'issuedOn',
      ['Data de emissão', 'EXPEDIÇÃO', 'Emitido em', 'Emissão / Issue date'],
      daysAway(-399, -20),
    ),
    field('expiresOn', ['Validade', 'VÁLIDO ATÉ', 'Data de vencimento'], daysAway(-19, 3650)),
  )
  .chain((fields) => fc.shuffledSubarray(fields, { minLength: 1 }));

const overValues = (fields, cell) =>
  ['label', 'value'].map((part) => fields.map((each) => cell(each[part])).join(' ')).join('\n');
const LAYOUTS = {
  beside: (fields) => fields.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  'beside, in a table': (fields) => fields.map(({ label, value }) => label.padEnd(30) + value).join('\n'),
  'on one line': (fields) => fields.map(({ label, value }) => `${label} ${value}`).join(' '),
  above: (fields) => fields.map(({ label, value }) => `${label}\n${value}`).join('\n'),
  'in columns': (fields) => overValues(fields, (text) => text.padEnd(30)),
  'in columns that were lost': (fields) => overValues(fields, String).replace(/ +/g, ' '),
};
const layout = fc.constantFrom(...Object.keys(LAYOUTS));

const dateOf = (fields, name) => fields.find((each) => each.name === name)?.date ?? null;

test('the dates are found in any spelling, order and layout', () => {
  fc.assert(
    fc.property(someFields, layout, (fields, name) => {
      expect(suggestFields(LAYOUTS[name](fields), TODAY)).toEqual({
        number: null,
        issuedOn: dateOf(fields, 'issuedOn'),
        expiresOn: dateOf(fields, 'expiresOn'),
      });
    }),
    { numRuns: 300 },
  );
});

test('a label or a date that cannot be read never lets another date take its place', () => {
  fc.assert(
    fc.property(
      someFields,
      layout,
      fc.nat(),
      fc.constantFrom('label', 'value'),
      fc.constantFrom('', '~=—'),
      (fields, name, which, part, smudge) => {
        const smudged = fields.map((each, index) =>
          index === which % fields.length ? { ...each, [part]: smudge } : each,
        );
        const suggested = suggestFields(LAYOUTS[name](smudged), TODAY);
        for (const key of ['issuedOn', 'expiresOn'])
          expect([null, dateOf(fields, key)]).toContain(suggested[key]);
      },
    ),
    { numRuns: 300 },
  );
});

test('any jumble gives fields that a form accepts', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.nat().map(String),
    fc.tuple(daysAway(-20_000, 20_000), spelling).map(([date, spell]) => spell(date)),
    fc.constantFrom('\n', '  ', 'Validade', 'Emissão', 'Nº', 'CPF', 'ATESTADO', '/'),
  );
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
      const { number, issuedOn, expiresOn } = suggestFields(pieces.join(' '), TODAY);
      expect(number ?? '0000').toMatch(/^[A-Z\d./-]{4,32}$/);
      expect(isoDate.parse(issuedOn ?? TODAY) <= TODAY).toBe(true);
      expect(isoDate.parse(expiresOn ?? TODAY) >= (issuedOn ?? '')).toBe(true);
    }),
  );
});
