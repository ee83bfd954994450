import type { OutgoingFile } from '../files.ts';
import { createWorkLimit } from '../work-limit.ts';
import { encodeSpreadsheet, type Spreadsheet } from './encode.ts';
import { runInOwnProcess } from './own-process.ts';

export type { Cell, Spreadsheet } from './encode.ts';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Encoding cannot be interrupted, and 10,000 rows of an XLSX would hold up every punch for over a second.
const MAX_CELLS_IN_THIS_PROCESS = { xlsx: 3000, csv: 30_000 };
const LIMITS = { heapMb: 1024, timeMs: 60_000, outputMb: 64 };

const encoding = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 12_000 });

export async function spreadsheetFile(sheet: Spreadsheet): Promise<OutgoingFile & { content: Buffer }> {
  const { name, format, headers, rows } = sheet;
  const content =
    rows.length * headers.length <= MAX_CELLS_IN_THIS_PROCESS[format]
      ? await encodeSpreadsheet(sheet)
      : await encoding(name, () => runInOwnProcess('encode-process.ts', JSON.stringify(sheet), LIMITS));
  return { name: `${name}.${format}`, contentType: CONTENT_TYPES[format], content };
}
