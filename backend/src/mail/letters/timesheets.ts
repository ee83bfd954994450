import { formatDateRange, type Language } from '@batente/domain';
import type { Letter } from '../letter.ts';

interface Reader {
  email: string;
  language: Language;
}
type Closing = Record<'id' | 'from' | 'to', string>;

function actionFor(
  language: Language,
  closing: Closing,
  personId: string,
  publicUrl: string,
): Letter['action'] {
  const label = { en: 'Open the timesheet', pt: 'Abrir o espelho de ponto' }[language];
  return { label, url: `${publicUrl}/timesheets/${closing.id}/${personId}` };
}

/** A reminder for someone who was mailed before. */
export function timesheetLetter(
  { email, language, personId, mailedAt }: Reader & { personId: string; mailedAt: Date | null },
  closing: Closing,
  publicUrl: string,
): Letter {
  const period = formatDateRange(closing.from, closing.to);
  const words = {
    en: {
      subject: `${mailedAt ? 'Reminder: check' : 'Check'} your timesheet for ${period}`,
      paragraphs: [
        'The period is closed. Read your days and hours, then agree with them or say what is wrong.',
      ],
    },
    pt: {
      subject: `${mailedAt ? 'Lembrete: confira' : 'Confira'} seu espelho de ponto de ${period}`,
      paragraphs: [
        'O período foi fechado. Confira seus dias e horas e diga se concorda ou o que está errado.',
      ],
    },
  };
  return {
    to: email,
    language,
    ...words[language],
    action: actionFor(language, closing, personId, publicUrl),
  };
}

/** The comment stays out of the mail, since it may speak of health. */
export function disputeLetter(
  { email, language }: Reader,
  person: { id: string; displayName: string },
  closing: Closing,
  publicUrl: string,
): Letter {
  const period = formatDateRange(closing.from, closing.to);
  const words = {
    en: {
      subject: `${person.displayName} disputed their timesheet for ${period}`,
      paragraphs: ['Read their comment in Batente. To correct a day, reopen the period.'],
    },
    pt: {
      subject: `${person.displayName} contestou o espelho de ponto de ${period}`,
      paragraphs: ['Leia o comentário no Batente. Para corrigir um dia, reabra o período.'],
    },
  };
  return {
    to: email,
    language,
    ...words[language],
    action: actionFor(language, closing, person.id, publicUrl),
  };
}
