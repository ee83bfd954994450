import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';

/** Each page's text, with single spaces. */
export const pagesOf = ({ bytes }: { bytes: Uint8Array }) =>
  String(execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, maxBuffer: 1e8 }))
    .replace(/ +/g, ' ')
    .split('\f')
    .slice(0, -1);

export const rowsOf = ({ bytes }: { bytes: Uint8Array }) =>
  parse<Record<string, string>>(Buffer.from(bytes), { bom: true, columns: true });
