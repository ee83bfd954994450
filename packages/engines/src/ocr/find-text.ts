import { type Box, boxAround, findMarks, type Point } from './marks.ts';
import type { Picture, View } from './picture.ts';
import { quantile } from './quantile.ts';

const DEGREE = Math.PI / 180;
const SAMPLED_POINTS = 8000;
const BAND_HEIGHT = 3;
const [MIN_LETTERS, FEW_LETTERS] = [6, 60];
// Words that stand close together are found as one.
const MAX_WORD_LETTERS = 12;
const [DARK_INK, PALE_INK] = [185, 215];

// Tesseract reads best at the usual height. Tall letters must stay small enough not to be erased as rules.
const LETTER_HEIGHT = { least: 18, usual: 24, tallest: 42 };

// Bounds Tesseract's memory.
const MAX_SIDE = 2400;

const heightOf = ({ top, bottom }: Box): number => bottom - top;

/** How sharply the ink falls into bands that run at this angle, as lines of text make it do. */
function banding(points: Point[], angle: number, reach: number): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const bands = new Int32Array(Math.ceil((2 * reach) / BAND_HEIGHT));
  for (const { x, y } of points) {
    const band = Math.floor((y * cos - x * sin + reach) / BAND_HEIGHT);
    bands[band] = (bands[band] ?? 0) + 1;
  }
  return bands.reduce((sum, ink, band) => (band < 2 ? sum : sum + (ink - (bands[band - 2] ?? 0)) ** 2), 0);
}

/** The weave of a tablecloth may cover more of the photo than the print does, but it is seldom as dark. */
function darkestOf(ink: Point[], { width, shades }: Picture): Point[] {
  const shadeOf = ({ x, y }: Point): number => shades[y * width + x] ?? 0;
  return ink
    .filter((_point, index) => index % 2 === 0)
    .sort((a, b) => shadeOf(a) - shadeOf(b))
    .slice(0, SAMPLED_POINTS);
}

function angleOfLines(points: Point[], reach: number): number {
  const bestOf = (first: number, step: number, count: number): number =>
    Array.from({ length: count }, (_unset, index) => first + index * step)
      .map((angle) => ({ angle, score: banding(points, angle, reach) }))
      .reduce((best, next) => (next.score > best.score ? next : best)).angle;

  const rough = bestOf(-45 * DEGREE, DEGREE, 180);
  return bestOf(rough - 0.8 * DEGREE, 0.2 * DEGREE, 9);
}

/** Runs of like boxes, which the letters of a word make and stray specks do not. */
function runsOf(boxes: Box[]): Box[][] {
  const runs: Box[][] = [];
  let open: { run: Box[]; last: Box }[] = [];
  for (const box of boxes.sort((a, b) => a.left - b.left)) {
    open = open.filter(({ last }) => box.left - last.right < heightOf(last));
    const slack = heightOf(box) * 0.45;
    const word = open.find(
      ({ last }) => Math.abs(last.top - box.top) < slack && Math.abs(last.bottom - box.bottom) < slack,
    );
    if (word) {
      word.run.push(box);
      word.last = box;
    } else {
      const run = [box];
      runs.push(run);
      open.push({ run, last: box });
    }
  }
  return runs.filter((run) => run.length >= 4);
}

/** A word has clear paper above or below it. A run of grains on a stone or cloth table has only more grains. */
function standsOnPaper(run: Box[], { width, shades }: Picture, angle: number): boolean {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  function inkAt(depth: number): number {
    let ink = 0;
    for (const box of run) {
      const across = box.top + depth * heightOf(box);
      for (let along = box.left; along < box.right; along++) {
        const [x, y] = [Math.round(along * cos - across * sin), Math.round(along * sin + across * cos)];
        ink += 255 - (shades[y * width + x] ?? 0);
      }
    }
    return ink;
  }
  const [above, within, below] = [
    inkAt(-0.3) + inkAt(-0.6),
    inkAt(0.35) + inkAt(0.65),
    inkAt(1.3) + inkAt(1.6),
  ];
  return Math.min(above, below) < within / 4;
}

function wordsIn(flat: Picture, inkBelow: number): { angle: number; words: Box[][] } {
  const marks = findMarks(flat, inkBelow);
  const angle = angleOfLines(darkestOf(marks.flat(), flat), Math.hypot(flat.width, flat.height));
  const runs = runsOf(marks.map((mark) => boxAround(mark, angle)).filter((box) => heightOf(box) >= 5));
  return { angle, words: runs.filter((run) => standsOnPaper(run, flat, angle)) };
}

/** Views of a photo that are level and at the size that reads best, though perhaps upside down. */
interface FoundText {
  allText: View;
  longestWord: View;
}

/** `flat` is the whole photo, drawn at `scale`. Null if nothing on it looks like text. */
export function findText(flat: Picture, scale: number): FoundText | null {
  const dark = wordsIn(flat, DARK_INK);
  // Counting pale ink finds blurred small print, but also the pattern of the paper and of the table.
  const { angle, words } = dark.words.flat().length >= FEW_LETTERS ? dark : wordsIn(flat, PALE_INK);
  const letters = words.flat();
  if (letters.length < MIN_LETTERS) return null;

  const heights = letters.map((letter) => heightOf(letter) / scale);
  const [usual, tall] = [quantile(heights, 0.5), quantile(heights, 0.97)];
  const zoom = Math.max(
    LETTER_HEIGHT.least / usual,
    Math.min(LETTER_HEIGHT.usual / usual, LETTER_HEIGHT.tallest / tall),
  );

  function boxOf(some: Box[], margin: number): Box {
    const corners = some.flatMap(({ left, top, right, bottom }) => [
      { x: left / scale - margin, y: top / scale - margin },
      { x: right / scale + margin, y: bottom / scale + margin },
    ]);
    return boxAround(corners, 0);
  }
  const box = boxOf(letters, 6 * usual);
  const longSide = Math.max(box.right - box.left, heightOf(box));
  const allText = { ...box, angle, scale: Math.min(zoom, MAX_SIDE / longSide) };
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best));
  return { allText, longestWord: { ...allText, ...boxOf(longest.slice(0, MAX_WORD_LETTERS), usual / 2) } };
}
