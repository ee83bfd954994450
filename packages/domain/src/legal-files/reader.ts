import type { ErrorCode } from '../catalogue.ts';
import type { LegalFileKind } from './contract.ts';
import type { Listener } from './entries.ts';
import { headerIn, isGarbled, isNumbered, isTrailer, withoutPadding } from './records.ts';
import { Section } from './section.ts';

/** Longer than any record. A file with no line ends is cut here, so that it never fills the memory. */
const MAX_LINE_LENGTH = 1000;
const SIGNATURE_LENGTH = 100;

/** An editor's byte order mark, as Latin-1 shows it, and the end-of-file mark that DOS tools leave. */
// eslint-disable-next-line no-control-regex
const FILE_MARKS = /^(?:ï»¿|\x1a)+/;
const FILE_NAME = /^AFD.*\.txt$/i;

/** Reads an AFD of any layout, an AFDT or an ACJEF, or several joined end to end, from pieces of Latin-1 text. */
export class LegalFileReader {
  kind: LegalFileKind | null = null;
  soundRecords = 0;
  private section: Section | null = null;
  private lineNumber = 0;
  private unfinished = '';
  private afterTrailer = false;

  constructor(private readonly listener: Listener) {}

  push(piece: string): void {
    // A last CR waits, since its LF may open the next piece.
    const lines = (this.unfinished + piece).split(/\r\n|\n|\r(?!$)/);
    const rest = lines.pop() ?? '';
    this.unfinished = rest.length > MAX_LINE_LENGTH ? rest.slice(0, MAX_LINE_LENGTH) + rest.slice(-1) : rest;
    for (const line of lines) this.read(line);
  }

  end(): void {
    this.push('\n');
    this.closeSection();
  }

  private read(rawLine: string): void {
    const number = ++this.lineNumber;
    const padded = rawLine.slice(0, MAX_LINE_LENGTH).replace(FILE_MARKS, '');
    const line = withoutPadding(padded);
    if (line === '' || FILE_NAME.test(line)) return;
    const isSignature = this.afterTrailer && (padded.length === SIGNATURE_LENGTH || !isNumbered(line));
    this.afterTrailer = false;
    if (isSignature) return;
    if (isGarbled(line)) this.listener.warning(number, 'other_encoding');

    const header = headerIn(line);
    if (header) this.closeSection();
    this.section ??= new Section(this.listener, header, number);
    if (header) return;
    this.afterTrailer = isTrailer(line);
    if (this.afterTrailer) this.closeSection({ number, line });
    else this.section.add(number, line);
  }

  private closeSection(trailer?: { number: number; line: string }): void {
    const kind = this.section?.close(trailer) ?? null;
    this.kind ??= kind;
    this.soundRecords += this.section?.soundRecords ?? 0;
    this.section = null;
  }
}

/** Why a file is not worth reading, judged by how it opens. */
export function refusalOfOpening(opening: string): ErrorCode | null {
  if (withoutPadding(opening.replace(FILE_MARKS, '')) === '') return 'import_file_empty';
  if (opening.startsWith('%PDF')) return 'import_file_is_pdf';
  const ignore = (): void => undefined;
  const reader = new LegalFileReader({ source: ignore, entry: ignore, error: ignore, warning: ignore });
  reader.push(opening);
  reader.end();
  return reader.soundRecords > 0 ? null : 'import_file_unrecognized';
}
