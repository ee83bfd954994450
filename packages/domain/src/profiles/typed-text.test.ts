import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAddressList } from './address-list.ts';
import { readYearMonth } from './months.ts';
import { readPhone } from './phone.ts';

test.each([
  '11987654321',
  '(11) 98765-4321',
  '11 9 8765 4321',
  '+55 11 98765-4321',
  '\u202a+55 (011) 98765‑4321\u202c',
  '5511987654321',
  '0055 11 98765.4321',
  '011 98765-4321',
  '0xx11 98765-4321',
  '0 15 11 98765-4321',
])('the phone %s is read', (text) => expect(readPhone(text)).toBe('11987654321'));

test.each([
  ['(55) 99876-5432', '55998765432'],
  ['11 3456-7890', '1134567890'],
  ['+351 912 345 678', '+351912345678'],
  ['98765-4321', null],
  ['+55 98765-4321', null],
  ['(11) 98765-43210', null],
  ['(10) 98765-4321', null],
])('the phone %s gives %s', (text, phone) => expect(readPhone(text)).toBe(phone));

test.each([
  '03/2021',
  '3/2021',
  '032021',
  '03-2021',
  '2021-03',
  '2021-03-15',
  '15/03/2021',
  'mar/2021',
  'Março de 2021',
  'March 2021',
])('the month %s is read', (text) => expect(readYearMonth(text)).toBe('2021-03'));

test.each(['2021', '03/21', '13/2021', '00/2021', 'ontem'])('%s is no month', (text) =>
  expect(readYearMonth(text)).toBeNull(),
);

test.each([
  'Ana Souza <ana@x.com>, João D’Ávila <joao@y.com.br>',
  '"Ana Souza" <ANA@X.COM>; "João D’Ávila"<joao@y.com.br>;',
  'Ana Souza\tana@x.com\t(11) 98765-4321\r\nJoão D’Ávila\tjoao@y.com.br\t\r\n\t\t\r\n',
  'ana@x.com;Ana Souza\njoao@y.com.br;João D’Ávila',
  '\ufeff"Ana Souza","ana@x.com"\n"João D’Ávila","joao@y.com.br"',
  '1. Ana Souza - ana@x.com\n2. João D’Ávila: mailto:joao@y.com.br',
  'Para: Ana Souza <ana@x.com>\nCc: joao@y.com.br (João D’Ávila)',
  'Oi, seguem os e-mails: Ana Souza ana@x.com e João D’Ávila joao@y.com.br, obrigada!',
  'Ana Souza (ana@x.com) e João D’Ávila (joao@y.com.br).',
  '07/12/2026 10:15\tAna Souza\tSantos\tana@x.com\n07/12/2026 10:20\tJoão D’Ávila\tRecife\tjoao@y.com.br',
  'Ana\tSouza\tana@x.com\nJoão\tD’Ávila\tjoao@y.com.br',
  'ana@x.com,Ana,Souza,Santos\njoao@y.com.br,João,D’Ávila,Recife',
])('names and addresses are read from %j', (text) => {
  expect(readAddressList(text)).toEqual({
    invitees: [
      { name: 'Ana Souza', email: 'ana@x.com' },
      { name: 'João D’Ávila', email: 'joao@y.com.br' },
    ],
    skipped: [],
  });
});

test.each([
  ['Ana Paula;de Souza;ana@x.com', 'Ana Paula de Souza'],
  ['Nome;Sobrenome;Cidade;E-mail\nAna Paula;Souza;Santos;ana@x.com', 'Ana Paula Souza'],
  ['Nome;Cidade;E-mail\nAna;Santos;ana@x.com', 'Ana'],
])('the name in %j is %s', (text, name) => {
  expect(readAddressList(text).invitees).toEqual([{ name, email: 'ana@x.com' }]);
});

test('what is skipped is named with its reason', () => {
  const text = 'Nome;E-mail\n"Souza, Ana" <ana@x.com>, bia.gmail.com, caio@x, Ana@X.com\nDora Lima';
  expect(readAddressList(text)).toEqual({
    invitees: [{ name: 'Souza, Ana', email: 'ana@x.com' }],
    skipped: [
      { text: 'Nome;E-mail', reason: 'no_address' },
      { text: 'bia.gmail.com', reason: 'invalid_address' },
      { text: 'caio@x', reason: 'invalid_address' },
      { text: 'ana@x.com', reason: 'repeated' },
      { text: 'Dora Lima', reason: 'no_address' },
    ],
  });
});

test('no address is lost, whatever separates them', () => {
  const separators = fc.array(
    fc.constantFrom(',', ', ', ';', ' ', '\t', '\n', '\r\n', ' e ', ' | ', ' / ', '\u00a0'),
  );
  fc.assert(
    fc.property(separators, (between) => {
      const invitees = between.map((_each, index) => ({ email: `p.${index}+cv@x.com.br`, name: null }));
      const text = invitees.map(({ email }, index) => email + between[index]).join('');
      expect(readAddressList(text)).toEqual({ invitees, skipped: [] });
    }),
  );
});
