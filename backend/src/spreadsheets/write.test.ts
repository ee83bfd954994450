import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { spreadsheetFile } from './write.ts';

const sheet = {
  name: 'people',
  headers: ['Name', 'CPF', 'Hours', 'Hired'],
  rows: [
    ['=1+1', '00123456010', -7.5, { date: '2024-03-04' }],
    ['João; "Jota"\n<b>', null, 0, undefined],
  ],
};

test.each([
  ['pt', '\ufeffName;CPF;Hours;Hired\r\n\'=1+1;00123456010;-7,5;04/03/2024\r\n"João; ""Jota""\n<b>";;0;\r\n'],
  ['en', '\ufeffName,CPF,Hours,Hired\r\n\'=1+1,00123456010,-7.5,2024-03-04\r\n"João; ""Jota""\n<b>",,0,\r\n'],
] as const)('a CSV in %s has its separators, and no formula', async (language, text) => {
  const { name, content } = await spreadsheetFile({ ...sheet, language, format: 'csv' });
  expect([name, content.toString()]).toEqual(['people.csv', text]);
});

test('an XLSX keeps text as text, and has real numbers and dates', async () => {
  const { content } = await spreadsheetFile({ ...sheet, language: 'pt', format: 'xlsx' });
  expect(await readSheet(content)).toEqual([
    sheet.headers,
    ['=1+1', '00123456010', -7.5, new Date('2024-03-04')],
    ['João; "Jota"\n<b>', null, 0, null],
  ]);
  expect(strFromU8(unzipSync(content)['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
});

test('a large sheet, which another process writes, reads the same', async () => {
  const rows = Array(1000).fill(sheet.rows[0]);
  const read = await readSheet(
    (await spreadsheetFile({ ...sheet, rows, language: 'pt', format: 'xlsx' })).content,
  );
  expect([read.length, read.at(-1)]).toEqual([1001, ['=1+1', '00123456010', -7.5, new Date('2024-03-04')]]);
});
