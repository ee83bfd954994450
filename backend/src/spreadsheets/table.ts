import type { Language, SpreadsheetFormat } from '@batente/domain';
import { tableRoutes } from '@batente/domain/tables';
import { z } from 'zod';
import { encodeSpreadsheet } from './encode.ts';

export interface EncodedTable {
  name: string;
  format: SpreadsheetFormat;
  content: Buffer;
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return null;
  }
}

/** Writes the body of `POST /spreadsheets` as a file. Null when the body is not valid. */
export async function encodeTable(json: Buffer, language: Language): Promise<EncodedTable | null> {
  const { body } = tableRoutes.exportTable;
  const input = parseJson(json);
  // This stops at the first bad cell, while parsing would describe every one.
  if (!z.validate(body, input)) return null;
  const table = body.parse(input);
  return { name: table.name, format: table.format, content: await encodeSpreadsheet({ ...table, language }) };
}
