import type { Language } from '@batente/domain';
import QRCode from 'qrcode';
import { yieldToRequests } from '../event-loop.ts';
import { INKS, openSheet, type Sheet, styled } from './sheet.ts';

export interface Card {
  employer: string;
  name: string;
  /** Short lines below the name. */
  details: string[];
  /** What the QR code holds. */
  qr: string;
  /** For typing, printed along the foot of the card. */
  code?: string;
}

/** A bank card's size, in points, so that a card fits any badge holder. */
const CARD = { width: 242.6, height: 153 };
const [COLUMNS, ROWS] = [2, 5];
const PADDING = 12;
const QR_SIDE = 92;
const QR_TOP = 32;

/** Each row's runs of dark modules are one shape, which leaves no hairlines between them. */
function drawQrCode(sheet: Sheet, text: string, left: number, top: number): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' });
  sheet
    .save()
    .translate(left, top)
    .scale(QR_SIDE / modules.size);
  for (let row = 0; row < modules.size; row++) {
    const line = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const run of line.matchAll(/1+/g)) sheet.rect(run.index, row, run[0].length, 1);
  }
  sheet.fill('black').restore();
}

function drawCard(
  sheet: Sheet,
  { employer, name, details, qr, code }: Card,
  left: number,
  top: number,
): void {
  sheet.lineWidth(0.5).rect(left, top, CARD.width, CARD.height).dash(3, { space: 3 }).stroke(INKS.quiet);
  const x = left + PADDING;
  const across = { width: CARD.width - 2 * PADDING, ellipsis: true };
  const beside = { width: across.width - QR_SIDE - PADDING, ellipsis: true };

  styled(sheet, 'strong')
    .fillColor(INKS.primary)
    .text(employer, x, top + 8, { ...across, height: 14 });
  styled(sheet, 'strong')
    .fontSize(11)
    .text(name, x, top + QR_TOP - 3, { ...beside, height: 47 });
  const height = top + QR_TOP + QR_SIDE + 3 - sheet.y;
  styled(sheet, 'small').text(details.join('\n'), x, sheet.y + 2, { ...beside, height });
  if (code)
    styled(sheet, 'heading')
      .fillColor(INKS.text)
      .text(code, x, top + 129, { ...across, height: 19 });
  drawQrCode(sheet, qr, left + CARD.width - PADDING - QR_SIDE, top + QR_TOP);
}

/** A4 pages of cards to cut out, made one page at a time so that a large company's hold up no other request. */
export async function* cardsPdf(
  title: string,
  language: Language,
  cards: Card[],
): AsyncGenerator<Uint8Array> {
  const sheet = openSheet(title, language);
  const left = (sheet.page.width - COLUMNS * CARD.width) / 2;
  const top = (sheet.page.height - ROWS * CARD.height) / 2;
  for (const [index, card] of cards.entries()) {
    const place = index % (COLUMNS * ROWS);
    if (place === 0 && index > 0) {
      sheet.flushPages();
      sheet.addPage();
      for (let written; (written = sheet.read());) yield written as Buffer;
    }
    await yieldToRequests();
    drawCard(
      sheet,
      card,
      left + (place % COLUMNS) * CARD.width,
      top + Math.floor(place / COLUMNS) * CARD.height,
    );
  }
  sheet.end();
  yield* sheet as AsyncIterable<Buffer>;
}
