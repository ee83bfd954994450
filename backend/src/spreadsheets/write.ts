import { deserialize } from 'node:v8';
import { ApiError, type Language } from '@batente/domain';
import type { OutgoingFile } from '../files.ts';
import { createWorkLimit } from '../work-limit.ts';
import { encodeSpreadsheet, type Spreadsheet } from './encode.ts';
import { runInOwnProcess } from './own-process.ts';
import { type EncodedTable, encodeTable } from './table.ts';

export type { Cell, Spreadsheet } from './encode.ts';

type SpreadsheetFile = OutgoingFile & { content: Buffer };

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Encoding cannot be interrupted, and 10,000 rows of an XLSX would hold up every punch for over a second.
const MAX_CELLS_IN_THIS_PROCESS = { xlsx: 3000, csv: 30_000 };
const MAX_JSON_BYTES_IN_THIS_PROCESS = 16 * 1024;
const LIMITS = { heapMb: 1024, outputMb: 64 };

const encoding = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 12_000 });

function fileOf({ name, format, content }: EncodedTable): SpreadsheetFile {
  return { name: `${name}.${format}`, contentType: CONTENT_TYPES[format], content };
}

export async function spreadsheetFile(sheet: Spreadsheet): Promise<SpreadsheetFile> {
  const { name, format, headers, rows } = sheet;
  const content =
    rows.length * headers.length <= MAX_CELLS_IN_THIS_PROCESS[format]
      ? await encodeSpreadsheet(sheet)
      : await encoding(name, () => runInOwnProcess(['encode-process.ts'], JSON.stringify(sheet), LIMITS));
  return fileOf({ name, format, content });
}

/** For a table that someone sent as JSON, which has been neither parsed nor checked. */
export async function tableFile(
  caller: { id: string; language: Language },
  json: Buffer,
): Promise<SpreadsheetFile> {
  const { id, language } = caller;
  const table: EncodedTable | null =
    json.length <= MAX_JSON_BYTES_IN_THIS_PROCESS
      ? await encodeTable(json, language)
      : deserialize(await encoding(id, () => runInOwnProcess(['table-process.ts', language], json, LIMITS)));
  if (!table) throw new ApiError('invalid_request', { body: 'invalid' });
  return fileOf(table);
}
