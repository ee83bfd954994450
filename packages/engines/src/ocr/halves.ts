import type { Picture } from './picture.ts';

// Either half gets at least this share of the ink.
const MIN_SHARE = 0.35;
// A cut has this many clear rows on each side if it can, so that an accent stays with its letter.
const CLEARANCE = 4;
// A gap between two lines has less than this share of a line's ink.
const MAX_INK_IN_GAP = 0.25;

/** Darkness is cubed, so that print counts for much more than the paper's pattern. */
function inkByRow({ width, height, shades }: Picture): number[] {
  return Array.from({ length: height }, (_unset, row) => {
    let ink = 0;
    for (let pixel = row * width; pixel < (row + 1) * width; pixel += 2) {
      const darkness = 255 - (shades[pixel] ?? 255);
      ink += darkness * darkness * darkness;
    }
    return ink;
  });
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** The clearest row near the middle of a picture's text. Null if even that one runs through a line. */
function rowToCutAt(picture: Picture): number | null {
  const ink = inkByRow(picture);
  const total = sum(ink);
  const middleRows: { row: number; inkAround: number }[] = [];
  let inkAbove = 0;
  for (const [row, inkOfRow] of ink.entries()) {
    if (inkAbove > MIN_SHARE * total && inkAbove < (1 - MIN_SHARE) * total)
      middleRows.push({ row, inkAround: sum(ink.slice(Math.max(0, row - CLEARANCE), row + CLEARANCE)) });
    inkAbove += inkOfRow;
  }
  middleRows.sort((a, b) => a.inkAround - b.inkAround);
  const [clearest, darkest] = [middleRows[0], middleRows.at(-1)];
  return clearest && darkest && clearest.inkAround < MAX_INK_IN_GAP * darkest.inkAround ? clearest.row : null;
}

/** The upper and the lower part of a flat and level picture, with about as much text in each, or else all of it. */
export function halvesOf(picture: Picture): [upper: Picture, lower?: Picture] {
  const { width, height, shades } = picture;
  const cut = rowToCutAt(picture);
  if (cut === null) return [picture];
  return [
    { width, height: cut, shades: shades.subarray(0, cut * width) },
    { width, height: height - cut, shades: shades.subarray(cut * width) },
  ];
}
