import type { Picture } from './picture.ts';

// Together these steps span 56 pixels: longer than any stroke of a letter, and shorter than a side of a field's box.
const STEPS = [1, 2, 4, 8, 16, 24];

/** Gives each pixel the lighter of itself and the one `offset` further on. */
function lighten(shades: Uint8Array, offset: number): void {
  for (let pixel = 0; pixel < shades.length - offset; pixel++) {
    shades[pixel] = Math.max(shades[pixel] ?? 0, shades[pixel + offset] ?? 0);
  }
}

/** Gives each pixel the darker of itself and the one `offset` further back. */
function darken(shades: Uint8Array, offset: number): void {
  for (let pixel = shades.length - 1; pixel >= offset; pixel--) {
    shades[pixel] = Math.min(shades[pixel] ?? 0, shades[pixel - offset] ?? 0);
  }
}

/** Only the ink that runs on unbroken. `along` and `across` are the distances in `shades` between neighbouring pixels. */
function rulesIn(shades: Uint8Array, along: number, across: number): Uint8Array {
  // Thickened by a pixel each way, so that a rule that slopes a little still runs on.
  const rules = shades.slice(across);
  darken(rules, across);
  darken(rules, across);
  for (const step of STEPS) lighten(rules, step * along);
  for (const step of STEPS) darken(rules, step * along);
  return rules;
}

/** Tesseract skips text that is boxed in, or reads the box as a digit. The picture must be flat and level. */
export function eraseRules({ width, height, shades }: Picture): Picture {
  const [level, upright] = [rulesIn(shades, 1, width), rulesIn(shades, width, 1)];
  const erased = new Uint8Array(shades.length);
  for (let pixel = 0; pixel < shades.length; pixel++) {
    const rule = Math.min(level[pixel] ?? 255, upright[pixel] ?? 255);
    const shade = shades[pixel] ?? 0;
    // What is much darker than the rule is a letter that crosses it.
    erased[pixel] = Math.min(255, Math.max(shade, 255 - 2 * (rule - shade)));
  }
  return { width, height, shades: erased };
}
