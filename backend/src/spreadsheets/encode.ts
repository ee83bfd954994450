import type { Language, SpreadsheetFormat } from '@batente/domain';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell as ExcelCell } from 'write-excel-file/node';

/** A string is always text, never a formula. A date is written as `{ date: '2026-12-07' }`. */
export type Cell = string | number | { date: string } | null | undefined;

export interface Spreadsheet {
  /** The file's name, without its ending. */
  name: string;
  format: SpreadsheetFormat;
  language: Language;
  headers: string[];
  rows: Cell[][];
}

const ROWS_THAT_SET_WIDTHS = 200;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 45;

/** As Excel opens it with a double click: with a byte order mark and, in Brazil, semicolons and decimal commas. */
function csvOf({ language, headers, rows }: Spreadsheet): Buffer {
  const brazilian = language === 'pt';
  const text = stringify([headers, ...rows], {
    bom: true,
    delimiter: brazilian ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      number: (number) => (brazilian ? String(number).replace('.', ',') : String(number)),
      object: ({ date }) => (brazilian ? String(date).split('-').reverse().join('/') : String(date)),
    },
  });
  return Buffer.from(text);
}

function excelCell(cell: Cell): ExcelCell {
  if (cell == null || typeof cell === 'number') return cell;
  // The text format keeps a CPF's leading zeros when someone edits the cell.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  return { type: Date, value: new Date(cell.date), format: 'dd/mm/yyyy' };
}

function xlsxOf({ headers, rows }: Spreadsheet): Promise<Buffer> {
  const firstRows = [headers, ...rows.slice(0, ROWS_THAT_SET_WIDTHS)];
  const columns = headers.map((_, index) => {
    const lengths = firstRows.map((row) => (typeof row[index] === 'string' ? row[index].length + 2 : 0));
    return { width: Math.min(Math.max(MIN_COLUMN_WIDTH, ...lengths), MAX_COLUMN_WIDTH) };
  });
  const headerRow = headers.map((value): ExcelCell => ({ type: String, value, fontWeight: 'bold' }));
  const data = [headerRow, ...rows.map((row) => row.map(excelCell))];
  return writeExcelFile(data, { sheet: 'Batente', columns, stickyRowsCount: 1 }).toBuffer();
}

export async function encodeSpreadsheet(sheet: Spreadsheet): Promise<Buffer> {
  return sheet.format === 'csv' ? csvOf(sheet) : xlsxOf(sheet);
}
