import { type Language, type Receipt, RECEIPT_TITLE, receiptLines } from '@batente/domain';
import type { Letter } from '../letter.ts';

export function receiptLetter(to: string, language: Language, receipt: Receipt, publicUrl: string): Letter {
  return {
    to,
    language,
    subject: `${{ en: 'Punch receipt', pt: 'Comprovante de ponto' }[language]}: NSR ${receipt.nsr}`,
    heading: RECEIPT_TITLE,
    facts: receiptLines(receipt, language),
    action: {
      label: { en: 'Get it as a PDF', pt: 'Obter em PDF' }[language],
      url: `${publicUrl}/receipts/${receipt.id}`,
    },
  };
}

export function faceBlockLetter(
  to: string,
  language: Language,
  person: { id: string; displayName: string },
  publicUrl: string,
): Letter {
  const url = `${publicUrl}/employees/${person.id}`;
  const words = {
    en: {
      subject: `Face clock-in blocked for ${person.displayName}`,
      paragraphs: [
        'The face did not match three times in a row. The block lapses in 12 hours, or you can lift it now. QR clock-in stays open.',
      ],
      action: { label: 'Review the block', url },
    },
    pt: {
      subject: `Biometria facial bloqueada para ${person.displayName}`,
      paragraphs: [
        'O rosto não conferiu três vezes seguidas. O bloqueio termina em 12 horas, ou você pode liberar agora. O ponto por QR code continua valendo.',
      ],
      action: { label: 'Ver o bloqueio', url },
    },
  };
  return { to, language, ...words[language] };
}

const MAX_NAMES_LISTED = 20;

export function rejectedPunchesLetter(
  to: string,
  language: Language,
  names: string[],
  publicUrl: string,
): Letter {
  const url = `${publicUrl}/punches/rejected`;
  const list = names.slice(0, MAX_NAMES_LISTED).join('\n') + (names.length > MAX_NAMES_LISTED ? '\n…' : '');
  const words = {
    en: {
      subject: `Rejected punches from ${names.length === 1 ? names[0] : `${names.length} people`}`,
      paragraphs: [
        'These people’s punches were rejected when they arrived, and count only if you accept them:',
        list,
      ],
      action: { label: 'Review the punches', url },
    },
    pt: {
      subject: `Marcações recusadas de ${names.length === 1 ? names[0] : `${names.length} pessoas`}`,
      paragraphs: [
        'As marcações destas pessoas foram recusadas ao chegar e só valem se você as aceitar:',
        list,
      ],
      action: { label: 'Ver as marcações', url },
    },
  };
  return { to, language, ...words[language] };
}
