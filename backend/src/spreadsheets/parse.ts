import { analyse } from 'chardet';
import { parse as parseCsv } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';

export interface SheetRow {
  /** As a spreadsheet program shows it. */
  number: number;
  /** Trimmed. A date cell reads "2026-12-07". */
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
}

export class TooLarge extends Error {}

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
// Far over what a list of people may have. The server cannot be interrupted while it takes in the result.
const MAX_ROWS = 60_000;
const MAX_CELLS = 2_000_000;
// Longer than any field, so a cut cell is still refused as too long.
const MAX_CELL_LENGTH = 1000;
// What spreadsheet programs in Brazil write. Left free, a short list of names can pass for Romanian.
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];
const SEPARATORS = [';', '\t', ',', '|'];

function textOf(cell: unknown): string {
  const text = cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#VALUE!') : String(cell ?? '');
  return text.trim().slice(0, MAX_CELL_LENGTH);
}

const withoutBlankEnd = (cells: string[]): string[] => cells.slice(0, cells.findLastIndex(Boolean) + 1);

function sheetOf(name: string, data: unknown[][]): Sheet {
  const rows = data.map((cells, index) => ({ number: index + 1, cells: withoutBlankEnd(cells.map(textOf)) }));
  return { name, rows: rows.filter(({ cells }) => cells.length > 0) };
}

/** The one that most of the first lines have outside quotes and, between equals, the most frequent. */
function separatorOf(text: string): string {
  const lines = text
    .slice(0, 20_000)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/);
  const scores = SEPARATORS.map((separator) =>
    lines.reduce(
      (score, line) => score + (line.includes(separator) ? 100 + line.split(separator).length : 0),
      0,
    ),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function readCsv(bytes: Buffer): Sheet {
  const encoding = analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name;
  const text = iconv.decode(bytes, encoding ?? 'UTF-8');
  // eslint-disable-next-line no-control-regex
  if (/^(%PDF|\s*<)|[\u0001-\u0008]/.test(text.slice(0, 2000))) throw new Error('Not a table of text.');
  const records = parseCsv(text, {
    delimiter: separatorOf(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  return sheetOf('', records);
}

/** An archive may understate its sizes. Unpacking stops at the stated ones, and the reader gets only that much. */
function repacked(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new TooLarge();
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** The content decides the format, whatever the file's name says. */
async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.toString('latin1', 0, 4) !== 'PK\u0003\u0004') return [readCsv(bytes)];
  // Each file is read by a new process, and loading this library takes longer than reading most CSVs.
  const { default: readExcelFile } = await import('read-excel-file/node');
  return (await readExcelFile(repacked(bytes))).map(({ sheet, data }) => sheetOf(sheet, data));
}

export async function parseSpreadsheet(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readSheets(bytes);
  const rows = sheets.flatMap((sheet) => sheet.rows);
  const cellCount = rows.reduce((count, { cells }) => count + cells.length, 0);
  if (rows.length > MAX_ROWS || cellCount > MAX_CELLS) throw new TooLarge();
  return sheets;
}
