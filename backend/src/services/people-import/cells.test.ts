import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSpreadsheet } from '../../spreadsheets/parse.ts';
import { createRowReader } from './cells.ts';
import { toIsoDate } from './dates.ts';
import { findPeopleTable, guessMapping } from './table.ts';

const TODAY = '2026-12-07';
const CPF = '11144477735';

/** Each row's values, or its error's code. */
async function read(content: string | Buffer) {
  const table = findPeopleTable(await parseSpreadsheet(Buffer.from(content)));
  const readRow = createRowReader(
    table,
    guessMapping(table, () => false),
    TODAY,
  );
  return Promise.all(
    table.rows.map(async ({ cells }) => readRow(cells)).map((row) => row.catch(({ code }) => code)),
  );
}

test.each([
  ['Windows-1252', Buffer.from(`Nome;CPF\r\nJoão Brandão;${CPF}`, 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeffNome\tCPF\r\nJoão Brandão\t${CPF}`, 'utf16le')],
  [
    'a title, a repeated header and a total',
    `Loja, matriz\n\nnome;cpf\nnome;cpf\n João  Brandão ;${CPF}\nTotal;1`,
  ],
  ['quotes and spaces', `"Employee name", "Nº do CPF *"\n"João Brandão", "111.444.777-35"`],
  [
    'titles about others',
    `Nome da Mãe;CPF (empresa);Nome do Funcionário;C.P.F.\nAna;52998224725;João Brandão;="${CPF}"`,
  ],
  ['the surname apart', `first_name,lastName,cpf\nJoão,Brandão,${CPF}.0`],
])('%s reads as a clean file does', async (_what, content) => {
  expect(await read(content)).toMatchObject([{ name: 'João Brandão', cpf: CPF }]);
});

test.each(['JoÃ£o', 'CONCEIÃ‡ÃƒO', 'JOSÃ‰', 'Jo\ufffdo', 'Jo?o', 'Jos?', 'JoÆo', 'Jos‚', 'Jo‹o'])(
  '"%s" is garbled',
  async (name) => {
    expect(await read(`nome;cpf\n${name};${CPF}`)).toEqual(['cell_garbled']);
  },
);

test.each(['JOÃO', 'IRMÃ DULCE', 'ÂNGELA', 'Mª José', 'Nguyễn Văn', 'Žofia', '李明', 'Total Silva'])(
  '"%s" is a name',
  async (name) => {
    expect(await read(`nome;cpf\n${name};${CPF}`)).toMatchObject([{ name }]);
  },
);

test.each(['utf8', 'latin1'])('a list with one accent reads in %s', async (encoding) => {
  for (const name of ['João de Souza da Costa dos Santos', 'Maria José'])
    expect(await read(Buffer.from(`cpf;nome\n${CPF};${name}`, encoding))).toMatchObject([{ name }]);
});

test('UTF-16 with no accent and no byte order mark reads', async () => {
  expect(await read(Buffer.from(`nome;cpf\nAna;${CPF}`, 'utf16le'))).toMatchObject([
    { name: 'Ana', cpf: CPF },
  ]);
});

test('a curly apostrophe survives Windows-1252', async () => {
  expect(await read(Buffer.from(`nome;cpf\nJoão D\x92Ávila;${CPF}`, 'latin1'))).toMatchObject([
    { name: 'João D’Ávila' },
  ]);
});

test('where most accents are garbled, none is believed', async () => {
  expect(await read(`nome;cpf\nJoÆo;${CPF}\nJos‚;${CPF}\nM\u00a0rcia;${CPF}\nAna;${CPF}`)).toMatchObject([
    ...Array(3).fill('cell_garbled'),
    { name: 'Ana' },
  ]);
});

test('month-first dates are refused rather than swapped, but one slip among day-first dates is only that', async () => {
  const withDates = (...dates: string[]) =>
    read(['cpf;admissão', ...dates.map((date) => `${CPF};${date}`)].join('\n'));
  expect(await withDates('3/4/2024', '11/13/2023')).toEqual(['cell_month_first', 'cell_month_first']);
  expect(await withDates('23/4/24', '11/13/2023')).toMatchObject([{ hiredOn: '2024-04-23' }, 'invalid_date']);
});

test('a date reads the same in each usual spelling', () => {
  const dates = fc
    .integer({ min: 20_000, max: 47_000 })
    .map((serial) => [serial, new Date(Date.UTC(1899, 11, 30 + serial))] as const);
  const formats = [
    ...(['short', 'medium', 'long'] as const).map(
      (dateStyle) => new Intl.DateTimeFormat('pt-BR', { dateStyle, timeZone: 'UTC' }),
    ),
    new Intl.DateTimeFormat('de', { dateStyle: 'short', timeZone: 'UTC' }),
    new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' }),
  ];
  fc.assert(
    fc.property(dates, ([serial, date]) => {
      const iso = date.toISOString().slice(0, 10);
      const spellings = [
        String(serial),
        date.toISOString(),
        iso.replaceAll('-', ''),
        iso.split('-').reverse().join(''),
        ...formats.map((each) => each.format(date)),
      ];
      for (const text of spellings) expect(toIsoDate(text, TODAY), text).toBe(iso);
    }),
  );
});
