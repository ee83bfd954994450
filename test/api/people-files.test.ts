import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { fileOf } from '../support/client.ts';
import { createEmptyCompany } from '../support/company.ts';
import { hasSamples, samplePath } from '../support/samples.ts';
import { MB, pdfBytes } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr } = await createEmptyCompany(server);
const preview = (content) => hr.api.previewPeopleImport({ body: fileOf('people', content) });
const CPF = '11144477735';

describe.skipIf(!hasSamples)('sample files', () => {
  const PEOPLE = [
    {
      name: 'Conceição Araújo',
      cpf: '00123456010',
      pis: '13001662998',
      employeeNumber: '101',
      hiredOn: '2024-03-04',
      lastDay: null,
    },
    {
      name: 'Iracema',
      cpf: '45501237881',
      pis: '13001821379',
      employeeNumber: '103',
      hiredOn: '2026-01-02',
      lastDay: null,
    },
    {
      name: "João D'Ávila",
      cpf: '98765012321',
      pis: '13001742185',
      employeeNumber: '102',
      hiredOn: '2023-11-13',
      lastDay: '2026-11-30',
    },
  ];
  const BAD_ROWS = ['3 cell_digits_lost', '4 invalid_date', '5 row_repeated', '6 unknown_schedule'];

  test.each([
    ['clean.csv', 3, 'cpf employeeNumber hiredOn', []],
    ['windows.csv', 3, 'cpf employeeNumber hiredOn', []],
    ['numbers.xlsx', 3, 'cpf employeeNumber hiredOn', []],
    ['wall-clock.csv', 3, 'pis employeeNumber', ['2 invalid_pis']],
    ['employer-cpf.csv', 3, 'pis employeeNumber hiredOn lastDay', []],
    ['errors.csv', 1, 'cpf hiredOn', BAD_ROWS],
  ])('%s adds %i people with %s', async (name, count, fields, errors) => {
    const { hr } = await createEmptyCompany(server);
    const job = await hr.api.previewPeopleImport({
      body: fileOf(name, readFileSync(samplePath('people', name))),
    });
    expect(job.errors.map(({ row, code }) => `${row} ${code}`)).toEqual(errors);
    await hr.api.commitPeopleImport({ params: { id: job.id }, query: {} });
    const expected = PEOPLE.slice(0, count).map((person) => ({
      ...{ name: person.name, cpf: null, pis: null },
      ...Object.fromEntries(fields.split(' ').map((field) => [field, person[field]])),
    }));
    expect((await hr.api.listPeople({ query: { role: 'employee' } })).items).toMatchObject(expected);
  });
});

test("a wall clock's passwords and fingerprints are neither shown nor stored", async () => {
  const job = await preview(`nome;cpf;Senha;digitais\nAna;${CPF};segredo;AAAA`);
  const { rows } = await server.context.pool.query(
    'select encrypted_table from people_imports where id = $1',
    [job.id],
  );
  expect(job.added).toBe(1);
  expect(JSON.stringify([job, server.context.vault.decrypt(rows[0].encrypted_table)])).not.toMatch(
    /segredo|AAAA/,
  );
});

test('other sheets that list people are named', async () => {
  const sheets = ['Matriz', 'Filial'].map((sheet) => ({
    sheet,
    data: [
      ['Nome', 'CPF'],
      ['Ana', CPF],
    ],
  }));
  expect(await preview(await writeExcelFile(sheets).toBuffer())).toMatchObject({
    added: 1,
    otherSheets: ['Filial'],
  });
});

async function workbookEndingWith(xml: string) {
  const parts = unzipSync(
    await writeExcelFile([
      ['Nome', 'CPF'],
      ['Ana', CPF],
    ]).toBuffer(),
  );
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync(
    { ...parts, [path]: strToU8(strFromU8(parts[path]).replace('</sheetData>', `${xml}</sheetData>`)) },
    { level: 1 },
  );
}

test.each([
  ['an empty file', () => '', 'spreadsheet_empty'],
  ['a header alone', () => 'nome;cpf\n', 'spreadsheet_empty'],
  ['a PDF', pdfBytes, 'spreadsheet_unreadable'],
  ['a quote that never closes', () => `nome;cpf\n"Ana;${CPF}\nBia;${CPF}`, 'spreadsheet_unreadable'],
  ['a ZIP of something else', () => zipSync({ 'a.txt': strToU8('a') }), 'spreadsheet_unreadable'],
  ['20,001 rows', () => `nome;cpf${'\nAna;1'.repeat(20_001)}`, 'spreadsheet_too_large'],
  [
    'a workbook that unpacks to 65 MB',
    () => workbookEndingWith(' '.repeat(65 * MB)),
    'spreadsheet_too_large',
  ],
  [
    'a cell in the far corner',
    () => workbookEndingWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'spreadsheet_too_large',
  ],
  [
    '3 million cells',
    () => `nome\n${'Ana\n'.repeat(40)}${`${';'.repeat(1000)}a\n`.repeat(3000)}`,
    'spreadsheet_too_large',
  ],
  ['over 10 MB', () => 'a'.repeat(10 * MB + 1), 'too_large'],
])('%s is refused with its cause', async (_what, content, code) => {
  await expect(preview(await content())).rejects.toMatchObject({ code });
});
