import { isUtf8 } from 'node:buffer';
import { analyse } from 'chardet';
import { parse as parseCsv } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { type Sheet, sheetOf } from './sheet.ts';

// What spreadsheet programs in Brazil write. Left free, a short list of names can pass for Romanian.
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];
const SEPARATORS = [';', '\t', ',', '|'];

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

export async function parseCsvFile(bytes: Buffer): Promise<Sheet[]> {
  // The guess goes by language, and would take Portuguese with up to three accents in UTF-8 for ISO-8859-1.
  // Only UTF-16 has zero bytes.
  const encoding =
    isUtf8(bytes) && !bytes.includes(0)
      ? 'UTF-8'
      : analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name;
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
  return [sheetOf('', records)];
}
