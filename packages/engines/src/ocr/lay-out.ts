import { quantile } from './quantile.ts';

export interface Word {
  text: string;
  bbox: { x0: number; y0: number; x1: number; y1: number };
}

const heightOf = ({ bbox }: Word): number => bbox.y1 - bbox.y0;
const middleOf = ({ bbox }: Word): number => (bbox.y0 + bbox.y1) / 2;

const areStacked = (a: Word, b: Word): boolean =>
  Math.min(a.bbox.x1, b.bbox.x1) - Math.max(a.bbox.x0, b.bbox.x0) > heightOf(a);

/** Joins the words of a line that have no more than a space between them. */
function phrasesOf(line: Word[]): Word[] {
  const phrases: Word[] = [];
  for (const word of line) {
    const { text, bbox } = word;
    const last = phrases.at(-1);
    if (last && bbox.x0 - last.bbox.x1 < 1.3 * Math.max(heightOf(last), heightOf(word))) {
      last.text += ` ${text}`;
      last.bbox = {
        x0: last.bbox.x0,
        x1: bbox.x1,
        y0: Math.min(last.bbox.y0, bbox.y0),
        y1: Math.max(last.bbox.y1, bbox.y1),
      };
    } else phrases.push({ text, bbox });
  }
  return phrases;
}

function rowsOf(phrases: Word[]): Word[][] {
  const rows: Word[][] = [];
  for (const phrase of phrases.sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    const isLevelWith = (other: Word): boolean =>
      middleOf(phrase) - middleOf(other) < Math.max(heightOf(phrase), heightOf(other)) / 2 &&
      !areStacked(phrase, other);
    if (row?.every(isLevelWith)) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.map((row) => phrasesOf(row.sort((a, b) => a.bbox.x0 - b.bbox.x0)));
}

/**
 * Writes scattered lines of words as a typewriter would copy the page: what is level shares a line,
 * what starts below something starts in its column, and two or more spaces part unrelated words.
 */
export function layOut(lines: Word[][]): string {
  const rows = rowsOf(lines.flatMap(phrasesOf));
  const phrases = rows.flat();
  const leftEdge = Math.min(...phrases.map(({ bbox }) => bbox.x0));

  // Columns are as narrow as the small print, so that it does not push its neighbours out of theirs.
  const letterWidths = phrases
    .filter(({ text }) => text.length > 3)
    .map(({ text, bbox }) => (bbox.x1 - bbox.x0) / text.length);
  const columnWidth = Math.max(4, quantile(letterWidths, 1 / 8));

  const write = (line: string, { text, bbox }: Word): string =>
    (line && `${line}  `).padEnd(Math.round((bbox.x0 - leftEdge) / columnWidth)) + text;
  return rows.map((row) => row.reduce(write, '')).join('\n');
}
