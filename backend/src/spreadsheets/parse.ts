import type { ErrorCode } from '@batente/domain';
import { type Sheet, TooLarge, withinLimits } from './sheet.ts';

/** The content decides the format, whatever the file's name says. */
export const isXlsx = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\u0003\u0004';

/** Only the libraries of the file's format are loaded, since loading them takes longer than parsing most files. */
export async function parseSpreadsheet(bytes: Buffer): Promise<Sheet[] | ErrorCode> {
  const parse = isXlsx(bytes)
    ? (await import('./parse-xlsx.ts')).parseXlsxFile
    : (await import('./parse-csv.ts')).parseCsvFile;
  return parse(bytes)
    .then(withinLimits)
    .catch((error: unknown) =>
      error instanceof TooLarge ? 'spreadsheet_too_large' : 'spreadsheet_unreadable',
    );
}
