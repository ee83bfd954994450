import { expect, test } from 'vitest';
import { parseSpreadsheet } from '../../backend/src/spreadsheets/parse.ts';
import { createEmptyCompany } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr } = await createEmptyCompany(server);

const exportRows = (rows, format = 'xlsx') =>
  hr.api.exportTable({ body: { name: 'Horas', format, headers: ['Nome', 'Dia', 'Saldo'], rows } });

// The larger table is read and written in another process.
test.each([2, 2000])('a table of %i rows comes back whole', async (count) => {
  const rows = Array.from({ length: count }, (_, index) => ['=Conceição', { date: '2026-12-07' }, index]);
  const { name, bytes } = await exportRows(rows);
  const [sheet] = await parseSpreadsheet(Buffer.from(bytes));
  expect(name).toBe('Horas.xlsx');
  expect(sheet.rows.slice(1).map(({ cells }) => cells)).toEqual(
    rows.map((_, index) => ['=Conceição', '2026-12-07', String(index)]),
  );
});

test.each([1, 20_000])('%i rows of cells that are not text, numbers or dates are refused', async (count) => {
  await expect(exportRows(Array(count).fill(Array(30).fill(true)), 'csv')).rejects.toMatchObject({
    status: 400,
    fields: { body: 'invalid' },
  });
});

test('a request with no body is refused', async () => {
  await expect(hr.api.exportTable({})).rejects.toMatchObject({ status: 400 });
});
