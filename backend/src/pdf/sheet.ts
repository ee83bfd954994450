import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { printableWith } from './printable.ts';

export type Sheet = PDFKit.PDFDocument;

const { resolve } = createRequire(import.meta.url);

// The fonts built into PDF readers lack letters such as the "ễ" of "Nguyễn".
export const FONTS = {
  regular: resolve('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
};

export const printable = printableWith(FONTS.regular);

export const INKS = {
  primary: '#0071AD',
  text: '#17232B',
  quiet: '#4A5A66',
  rule: '#D5E0E8',
  warning: '#7A4F00',
};

/** A4, in points. */
export const PAGE_WIDTH = 595.28;
export const MARGIN = 48;
export const COLUMN_WIDTH = PAGE_WIDTH - 2 * MARGIN;

interface TextStyle {
  font: string;
  size: number;
  ink: string;
}

const STYLES = {
  title: { font: FONTS.bold, size: 22, ink: INKS.primary },
  heading: { font: FONTS.bold, size: 13, ink: INKS.primary },
  strong: { font: FONTS.bold, size: 10, ink: INKS.text },
  warning: { font: FONTS.bold, size: 10, ink: INKS.warning },
  lead: { font: FONTS.regular, size: 12, ink: INKS.text },
  body: { font: FONTS.regular, size: 10, ink: INKS.text },
  quiet: { font: FONTS.regular, size: 10, ink: INKS.quiet },
  small: { font: FONTS.regular, size: 8.5, ink: INKS.quiet },
};
type Style = keyof typeof STYLES;

export function openSheet(title: string, lang: string): Sheet {
  return new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 },
    font: FONTS.regular,
    bufferPages: true,
    lang,
    info: { Title: title, Creator: 'Batente' },
  });
}

export function setTextStyle(sheet: Sheet, { font, size, ink }: TextStyle): Sheet {
  return sheet.font(font).fontSize(size).fillColor(ink);
}

export const styled = (sheet: Sheet, style: Style): Sheet => setTextStyle(sheet, STYLES[style]);

/** A paragraph across the column, if there is any text. */
export function write(sheet: Sheet, style: Style, text: string | null | undefined): void {
  if (!text) return;
  // PDFKit is very slow to break a word that is longer than a line.
  const breakable = printable(text).replace(/\S{70}(?=\S)/gu, '$& ');
  styled(sheet, style).text(breakable, MARGIN, sheet.y, { width: COLUMN_WIDTH });
}

/** Leaves a gap, or turns the page if the next `height` points would not fit on this one. */
export function makeRoom(sheet: Sheet, gap: number, height: number): void {
  if (sheet.y + gap + height > sheet.page.maxY()) sheet.addPage();
  else sheet.y += gap;
}

export function writeHeading(sheet: Sheet, text: string, keepWith = 48): void {
  makeRoom(sheet, 11, 26 + keepWith);
  write(sheet, 'heading', text);
  sheet.rect(MARGIN, sheet.y + 1, COLUMN_WIDTH, 0.75).fill(INKS.rule);
  sheet.y += 4;
}

/** Numbers the pages and returns the file. */
export function closeSheet(sheet: Sheet, footer: string): Promise<Buffer> {
  const { count } = sheet.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    sheet.switchToPage(index);
    const top = sheet.page.height - MARGIN;
    styled(sheet, 'small')
      .text(printable(footer), MARGIN, top, { width: COLUMN_WIDTH - 48, height: 14, ellipsis: true })
      .text(`${index + 1} / ${count}`, MARGIN, top, { width: COLUMN_WIDTH, height: 14, align: 'right' });
  }
  sheet.end();
  return buffer(sheet);
}
