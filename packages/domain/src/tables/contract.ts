import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { boundedText, isoDate, line, spreadsheetFormat } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';

/** The most rows that a table selects or exports at once. */
export const MAX_TABLE_ROWS = 20_000;
const MAX_COLUMNS = 30;
// A spreadsheet's own limit.
const MAX_CELL_LENGTH = 32_767;

const cellValue = z.union([boundedText(MAX_CELL_LENGTH), z.number(), z.object({ date: isoDate })]).nullable();
export type CellValue = z.output<typeof cellValue>;

export const tableRoutes = defineRoutes({
  exportTable: {
    method: 'POST',
    path: '/spreadsheets',
    access: 'tables.export',
    summary: 'Write rows that the caller already has as an XLSX or CSV file. Nothing is stored',
    maxBodyBytes: 8 * 2 ** 20,
    body: z.object({
      name: line(200),
      format: spreadsheetFormat,
      headers: z.array(line(100)).min(1).max(MAX_COLUMNS),
      rows: z.array(z.array(cellValue).max(MAX_COLUMNS)).max(MAX_TABLE_ROWS),
    }),
    response: 'file',
  },
});

export const tableErrors = defineErrors({
  list_too_long: {
    en: `This list has over ${MAX_TABLE_ROWS.toLocaleString('en')} rows. Narrow it with the filters.`,
    pt: `Esta lista tem mais de ${MAX_TABLE_ROWS.toLocaleString('pt-BR')} linhas. Use os filtros para reduzi-la.`,
  },
});
