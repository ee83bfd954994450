import type { Sheet } from './sheet.ts';

/**
 * The content decides the format, whatever the file's name says.
 * Only that format's libraries are loaded, since loading them takes longer than parsing most files.
 */
export async function parserFor(bytes: Buffer): Promise<(bytes: Buffer) => Promise<Sheet[]>> {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\u0003\u0004';
  return isZip
    ? (await import('./parse-xlsx.ts')).parseXlsxFile
    : (await import('./parse-csv.ts')).parseCsvFile;
}
