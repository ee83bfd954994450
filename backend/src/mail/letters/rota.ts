import { formatDate, type Language, type RotaShift } from '@batente/domain';
import type { Recipient } from '../../repositories/day-notices.ts';
import type { Letter } from '../letter.ts';

function aboutShifts(
  { email, language }: Recipient,
  publicUrl: string,
): Pick<Letter, 'to' | 'language' | 'action'> {
  const label = { en: 'See my shifts', pt: 'Ver minha escala' }[language];
  return { to: email, language, action: { label, url: `${publicUrl}/my-shifts` } };
}

function describe(shift: RotaShift | null, language: Language): string {
  if (!shift) return { en: 'day off', pt: 'folga' }[language];
  const { start, end, breakMin } = shift;
  const pause = { en: `, break of ${breakMin} min`, pt: `, intervalo de ${breakMin} min` }[language];
  return `${start}–${end}${breakMin > 0 ? pause : ''}`;
}

export function changedShiftsLetter(
  recipient: Recipient,
  days: { date: string; before: RotaShift | null; after: RotaShift | null }[],
  publicUrl: string,
): Letter {
  const { language } = recipient;
  const was = { en: 'was', pt: 'era' }[language];
  return {
    ...aboutShifts(recipient, publicUrl),
    subject: { en: 'Your shifts have changed', pt: 'Sua escala mudou' }[language],
    facts: days.map(({ date, before, after }) => ({
      label: formatDate(date),
      value: `${describe(after, language)} (${was} ${describe(before, language)})`,
    })),
  };
}

export function newHoursLetter(recipient: Recipient, date: string, publicUrl: string): Letter {
  const day = formatDate(date);
  const words = {
    en: { subject: `Your working hours change on ${day}`, paragraphs: ['The app shows your coming shifts.'] },
    pt: {
      subject: `Seu horário de trabalho muda em ${day}`,
      paragraphs: ['O aplicativo mostra os seus próximos dias.'],
    },
  };
  return { ...aboutShifts(recipient, publicUrl), ...words[recipient.language] };
}

export function overdueLetter({ email, language }: Recipient, publicUrl: string): Letter {
  const { subject, text, label } = {
    en: {
      subject: 'Reminder: you have not clocked in',
      text: 'Your shift has begun and no punch of yours has arrived. If you clocked in offline, open the app with a connection.',
      label: 'Open the time clock',
    },
    pt: {
      subject: 'Lembrete: você ainda não bateu o ponto',
      text: 'Sua jornada já começou e não recebemos nenhuma marcação sua. Se você bateu ponto sem internet, abra o aplicativo com conexão.',
      label: 'Abrir o ponto',
    },
  }[language];
  return { to: email, language, subject, paragraphs: [text], action: { label, url: `${publicUrl}/clock` } };
}
