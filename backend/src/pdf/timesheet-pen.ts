import { FONTS, INKS, PAGE_WIDTH, printable, setTextStyle, type Sheet } from './sheet.ts';

export const LEFT = 32;
export const WIDTH = PAGE_WIDTH - 2 * LEFT;
export const LINE = 10;

const STYLES = {
  title: { font: FONTS.bold, size: 15, ink: INKS.primary },
  period: { font: FONTS.bold, size: 11, ink: INKS.text },
  draft: { font: FONTS.bold, size: 9, ink: INKS.warning },
  value: { font: FONTS.bold, size: 8.5, ink: INKS.text },
  cell: { font: FONTS.regular, size: 7.5, ink: INKS.text },
  strong: { font: FONTS.bold, size: 7.5, ink: INKS.text },
  quiet: { font: FONTS.regular, size: 7.5, ink: INKS.quiet },
  small: { font: FONTS.regular, size: 6.5, ink: INKS.quiet },
  hash: { font: 'Courier', size: 6.5, ink: INKS.quiet },
};
export type Style = keyof typeof STYLES;

/**
 * PDFKit keeps the layout of each word in an embedded font, unless features are given. Everyone's names and numbers
 * would take hundreds of megabytes.
 */
const UNCACHED = { features: [] };

/** Puts text at exact places, and never turns the page by itself. */
export interface Pen {
  sheet: Sheet;
  widthOf(style: Style, text: string): number;
  put(style: Style, text: string, x: number, y: number): void;
  /** The text ends at `right`. */
  putRight(style: Style, text: string, right: number, y: number): void;
  /** Returns the height that the text took. */
  putWrapped(style: Style, text: string, x: number, y: number, width: number): number;
  fill(ink: string, x: number, y: number, width: number, height: number): void;
}

export function createPen(sheet: Sheet): Pen {
  // Measuring sets no colour, which would be written to the file.
  const widthOf: Pen['widthOf'] = (style, text) =>
    sheet.font(STYLES[style].font, STYLES[style].size).widthOfString(text);
  const put: Pen['put'] = (style, text, x, y) => {
    if (text) setTextStyle(sheet, STYLES[style]).text(text, x, y, { lineBreak: false });
  };
  return {
    sheet,
    widthOf,
    put,
    putRight: (style, text, right, y) => text && put(style, text, right - widthOf(style, text), y),
    putWrapped: (style, text, x, y, width) =>
      setTextStyle(sheet, STYLES[style]).text(printable(text), x, y, { width, ...UNCACHED }).y - y,
    fill: (ink, x, y, width, height) => void sheet.rect(x, y, width, height).fill(ink),
  };
}
