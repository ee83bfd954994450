import type { Picture } from './picture.ts';

// The paper's shade is the median of samples this far apart, in a square that is a few letters wide.
const STEP = 4;
const REACH = 10;

// Keeps the grain of dark areas from counting as ink.
const GRAIN = 16;

function paperShades({ width, height, shades }: Picture): Picture {
  const [columns, rows] = [Math.ceil(width / STEP), Math.ceil(height / STEP)];
  const medians = new Uint8Array(columns * rows);

  for (let row = 0; row < rows; row++) {
    const [firstRow, lastRow] = [Math.max(0, row - REACH), Math.min(rows - 1, row + REACH)];
    const counts = new Int32Array(256);
    let [total, median, darker] = [0, 0, 0];

    const count = (column: number, change: number): void => {
      if (column < 0 || column >= columns) return;
      for (let sampleRow = firstRow; sampleRow <= lastRow; sampleRow++) {
        const shade = shades[(sampleRow * width + column) * STEP] ?? 0;
        counts[shade] = (counts[shade] ?? 0) + change;
        total += change;
        if (shade < median) darker += change;
      }
    };

    // As the square slides right, one column enters and one leaves, and the median moves only a little.
    for (let column = -REACH; column < columns; column++) {
      count(column + REACH, 1);
      count(column - REACH - 1, -1);
      while (darker * 2 > total) darker -= counts[--median] ?? 0;
      while ((darker + (counts[median] ?? 0)) * 2 <= total) darker += counts[median++] ?? 0;
      if (column >= 0) medians[row * columns + column] = median;
    }
  }
  return { width: columns, height: rows, shades: medians };
}

/** Turns the paper white, whatever its colour or shadow, and the ink dark, even where it is printed light on dark. */
export function flatten(picture: Picture): Picture {
  const { width, height } = picture;
  const paper = paperShades(picture);
  const shades = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const paperRow = Math.floor(y / STEP) * paper.width;
    for (let x = 0; x < width; x++) {
      const shade = (picture.shades[y * width + x] ?? 0) + GRAIN;
      const ground = (paper.shades[paperRow + Math.floor(x / STEP)] ?? 0) + GRAIN;
      shades[y * width + x] = (255 * Math.min(shade, ground)) / Math.max(shade, ground);
    }
  }
  return { width, height, shades };
}
