import fc from 'fast-check';
import { expect, test } from 'vitest';
import { halvesOf } from './halves.ts';

const WIDTH = 40;
const [LINE_HEIGHT, PITCH] = [24, 36];

function pageOf(lineLengths: number[], blankRows: number) {
  const height = lineLengths.length * PITCH + blankRows;
  const shades = new Uint8Array(WIDTH * height).fill(250);
  for (const [line, length] of lineLengths.entries())
    for (let row = line * PITCH; row < line * PITCH + LINE_HEIGHT; row++)
      shades.fill(0, row * WIDTH, row * WIDTH + length);
  return { width: WIDTH, height, shades };
}

test('a page is cut between two lines, in the middle of its text and not of its paper', () => {
  const lines = fc.array(fc.integer({ min: 20, max: WIDTH }), { minLength: 8, maxLength: 30 });
  fc.assert(
    fc.property(lines, fc.nat(900), (lineLengths, blankRows) => {
      const page = pageOf(lineLengths, blankRows);
      const [upper, lower] = halvesOf(page);
      expect(upper.height % PITCH).toBeGreaterThanOrEqual(LINE_HEIGHT);
      expect(upper.height + lower.height).toBe(page.height);
      expect([upper.shades.includes(0), lower.shades.includes(0)]).toEqual([true, true]);
    }),
  );
});

test.each([0, 1, 3])('a page of %i lines has no gap near its middle, and stays whole', (count) => {
  const page = pageOf(Array(count).fill(WIDTH), 100);
  expect(halvesOf(page)).toEqual([page]);
});
