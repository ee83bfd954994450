import { type Font, openSync } from 'fontkit';

export const UNPRINTABLE_MARK = '[…]';

/** Returns a function that replaces each run of what the font lacks, such as Chinese or emoji, which would print as boxes. */
export function printableWith(fontPath: string): (text: string) => string {
  const font = openSync(fontPath) as Font;
  const isMissing = (character: string): boolean => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  return (text) =>
    text
      .replace(/[^\S\n]/g, ' ')
      .replace(/\p{Cf}/gu, '')
      .replace(/[^\n -~]/gu, (character) => (isMissing(character) ? '\t' : character))
      .replace(/\t(?: ?\t)*/g, UNPRINTABLE_MARK);
}
