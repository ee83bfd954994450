import { formatCnpj, formatCpf, formatPis } from '../identifiers.ts';
import type { Language, Translated } from '../language.ts';
import { formatDate } from '../time/calendar.ts';
import { wallClock } from '../time/zones.ts';
import type { Punch, Receipt } from './contract.ts';

/** The ordinance fixes these words, so they are not translated. */
export const RECEIPT_TITLE = 'Comprovante de Registro de Ponto do Trabalhador';

export const METHOD_NAMES: Record<Punch['method'], Translated> = {
  face: { en: 'Face recognition', pt: 'Biometria facial' },
  qr: { en: 'QR code', pt: 'QR code' },
  badge: { en: 'Badge', pt: 'Crachá' },
  import: { en: 'Imported file', pt: 'Arquivo importado' },
};

export interface ReceiptLine {
  label: string;
  value: string;
}

/** What a receipt says, on screen and by mail alike. */
export function receiptLines(receipt: Receipt, language: Language): ReceiptLine[] {
  const { date, timeWithSeconds } = wallClock(receipt.timezone, receipt.at);
  const device = receipt.deviceAt ? wallClock(receipt.timezone, receipt.deviceAt) : null;
  const lines: [string | Translated, string | null | undefined][] = [
    ['NSR', receipt.nsr?.toString()],
    [{ en: 'Date', pt: 'Data' }, formatDate(date)],
    [{ en: 'Time', pt: 'Hora' }, timeWithSeconds],
    [
      { en: 'Device’s clock', pt: 'Relógio do aparelho' },
      device && `${formatDate(device.date)} ${device.timeWithSeconds}`,
    ],
    [{ en: 'Method', pt: 'Método' }, METHOD_NAMES[receipt.method][language]],
    [{ en: 'Worker', pt: 'Trabalhador' }, receipt.personName],
    ['PIS', receipt.pis && formatPis(receipt.pis)],
    ['CPF', receipt.cpf && formatCpf(receipt.cpf)],
    [{ en: 'Employer', pt: 'Empregador' }, receipt.employer.legalName],
    ['CNPJ', formatCnpj(receipt.employer.cnpj)],
    [{ en: 'Workplace', pt: 'Local de trabalho' }, receipt.site?.name ?? receipt.employer.legalName],
    [{ en: 'Address', pt: 'Endereço' }, receipt.employer.address],
    [{ en: 'Recorder', pt: 'Registrador' }, receipt.recorderNumber],
    ['SHA-256', receipt.seal],
  ];
  return lines.flatMap(([label, value]) =>
    value ? [{ label: typeof label === 'string' ? label : label[language], value }] : [],
  );
}
