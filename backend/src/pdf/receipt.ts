import { type Language, type Receipt, RECEIPT_TITLE, receiptLines, type Translated } from '@batente/domain';
import type { Signer } from '../signing/certificate.ts';
import { reserveSignature } from '../signing/pades.ts';
import {
  closeSheet,
  COLUMN_WIDTH,
  makeRoom,
  MARGIN,
  openSheet,
  styled,
  write,
  writeHeading,
} from './sheet.ts';

const LABEL_WIDTH = 104;

const SIGNED_BY: Translated = { en: 'Digitally signed by', pt: 'Assinado digitalmente por' };
const UNSIGNED: Translated = {
  en: 'This receipt is unsigned: the server has no valid certificate.',
  pt: 'Este comprovante está sem assinatura digital: o servidor não tem um certificado válido.',
};

export async function receiptPdf(
  receipt: Receipt,
  language: Language,
  signer: Signer | null,
  now: Date,
): Promise<Buffer> {
  const sheet = openSheet(RECEIPT_TITLE, language);
  writeHeading(sheet, RECEIPT_TITLE);
  for (const { label, value } of receiptLines(receipt, language)) {
    const top = sheet.y + 6;
    styled(sheet, 'quiet').text(label, MARGIN, top, { width: LABEL_WIDTH });
    styled(sheet, 'strong').text(value, MARGIN + LABEL_WIDTH, top, { width: COLUMN_WIDTH - LABEL_WIDTH });
  }
  makeRoom(sheet, 18, 14);
  if (signer) write(sheet, 'quiet', `${SIGNED_BY[language]} ${signer.name}`);
  else write(sheet, 'warning', UNSIGNED[language]);

  const sign = signer && reserveSignature(sheet, signer, now);
  const file = await closeSheet(sheet, 'Batente');
  return sign ? sign(file) : file;
}
