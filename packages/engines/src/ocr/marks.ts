import type { Picture } from './picture.ts';

const [MIN_PIXELS, MAX_PIXELS] = [12, 4000];
const MAX_SIDE = 160;

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The box around some points, along axes that are turned by `angle`. */
export function boxAround(points: Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    box.left = Math.min(box.left, along);
    box.right = Math.max(box.right, along + 1);
    box.top = Math.min(box.top, across);
    box.bottom = Math.max(box.bottom, across + 1);
  }
  return box;
}

function couldBeWriting(points: Point[]): boolean {
  const { left, top, right, bottom } = boxAround(points, 0);
  const longSide = Math.max(right - left, bottom - top);
  // Rules and wood grain are long for the little ink that they have.
  return longSide <= MAX_SIDE && points.length > longSide ** 2 / 12;
}

/** The blots of a flattened picture that have the size and shape of a letter, or of a few that ran together. */
export function findMarks({ width, shades }: Picture, inkBelow: number): Point[][] {
  const unvisited = shades.slice();
  const marks: Point[][] = [];
  let blot: number[] = [];

  function visit(pixel: number): void {
    if ((unvisited[pixel] ?? 255) >= inkBelow) return;
    unvisited[pixel] = 255;
    blot.push(pixel);
  }

  for (let seed = 0; seed < unvisited.length; seed++) {
    visit(seed);
    if (blot.length === 0) continue;
    for (const pixel of blot) {
      visit(pixel - 1);
      visit(pixel + 1);
      visit(pixel - width);
      visit(pixel + width);
    }
    if (blot.length >= MIN_PIXELS && blot.length <= MAX_PIXELS) {
      marks.push(blot.map((pixel) => ({ x: pixel % width, y: Math.floor(pixel / width) })));
    }
    blot = [];
  }
  return marks.filter(couldBeWriting);
}
