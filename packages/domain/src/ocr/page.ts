import { foldAccents } from '../language.ts';

// More than a document's pages hold. It bounds the work on text that is no document at all.
const MAX_CHARACTERS = 40_000;

/** A stretch of a page's text. `start` and `end` count from the top of the page. */
export interface Span {
  text: string;
  start: number;
  end: number;
  line: number;
  column: number;
}

export interface Match extends Span {
  groups: string[];
}

/** A document's text in lower case and without accents. Two or more spaces part the cells of a line. */
export interface TextPage {
  text: string;
  lines: string[];
  find(pattern: string): Match[];
  /** What shares the span's cell, to its left and to its right. */
  cellAround(span: Span): { before: string; after: string };
}

export function textPage(rawText: string): TextPage {
  // A cut inside a line could make "12/03/20" of "12/03/2028".
  const end = rawText.length > MAX_CHARACTERS ? rawText.lastIndexOf('\n', MAX_CHARACTERS) + 1 : undefined;
  const text = foldAccents(rawText.slice(0, end))
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-');
  const lines = text.split('\n');
  return {
    text,
    lines,
    find(pattern) {
      let [line, counted] = [0, 0];
      return [...text.matchAll(new RegExp(pattern, 'gm'))].map((match) => {
        const [found, ...groups] = match;
        const start = match.index;
        line += text.slice(counted, start).split('\n').length - 1;
        counted = start;
        const column = start - text.lastIndexOf('\n', start) - 1;
        return { text: found, groups, start, end: start + found.length, line, column };
      });
    },
    cellAround({ line, column, text: { length } }) {
      const whole = lines[line] ?? '';
      return {
        before: whole.slice(0, column).split(/ {2,}/).pop() ?? '',
        after: whole.slice(column + length).split('  ', 1)[0] ?? '',
      };
    },
  };
}

export function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Of spans that overlap, keeps the one listed first. The result is in reading order. */
export function withoutOverlaps<T extends Span>(spans: T[]): T[] {
  const kept: T[] = [];
  for (const span of spans) if (!kept.some((other) => overlap(span, other))) kept.push(span);
  return kept.sort((a, b) => a.start - b.start);
}

function withOneSlip(word: string): string {
  const spellings = [...word].flatMap((_letter, index) => [
    `${word.slice(0, index)}\\S?${word.slice(index + 1)}`,
    `${word.slice(0, index)}${index > 0 ? '.' : '\\w'}${word.slice(index)}`,
  ]);
  return `(?:${word}\\w?|${spellings.join('|')})`;
}

/**
 * A pattern for whole words as OCR reads them. A space may be missing or a speck, and a word marked
 * `~validade` may have one letter wrong, missing or extra.
 */
export function words(pattern: string): string {
  const tolerant = pattern
    .replace(/ /g, '[ .:]?')
    .replace(/~([a-z]+)/g, (_marked, word: string) => withOneSlip(word));
  return `(?<![a-z])(?:${tolerant})(?![a-z])`;
}

/** The value that all agree on. Null if there is none, or more than one. */
export function unanimous(values: string[]): string | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
