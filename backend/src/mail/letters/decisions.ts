import { formatDateRange } from '@batente/domain';
import type { Recipient } from '../../repositories/day-notices.ts';
import type { Letter } from '../letter.ts';
import { aboutDay } from './days.ts';

const OUTCOMES = {
  approved: {
    en: { subject: 'Justification approved', text: 'Your justification was approved.' },
    pt: { subject: 'Justificativa aprovada', text: 'Sua justificativa foi aprovada.' },
  },
  rejected: {
    en: {
      subject: 'Justification rejected',
      text: 'Your justification was rejected. Open the day to read why.',
    },
    pt: {
      subject: 'Justificativa rejeitada',
      text: 'Sua justificativa foi rejeitada. Abra o dia para ler o motivo.',
    },
  },
  corrected: {
    en: { subject: 'Timesheet corrected', text: 'HR corrected your timesheet. Open the day to check it.' },
    pt: { subject: 'Ponto ajustado', text: 'O RH fez um ajuste no seu ponto. Abra o dia para conferir.' },
  },
  annulled: {
    en: {
      subject: 'Decision annulled',
      text: 'A decision about your timesheet was annulled. Open the day to read why.',
    },
    pt: {
      subject: 'Decisão anulada',
      text: 'Uma decisão sobre o seu ponto foi anulada. Abra o dia para ler o motivo.',
    },
  },
};
export type Outcome = keyof typeof OUTCOMES;

/** It takes no reason, text or comment, since any of them may be medical. */
export function decisionLetter(
  recipient: Recipient,
  { date, endDate }: { date: string; endDate: string },
  outcome: Outcome,
  publicUrl: string,
): Letter {
  const letter = aboutDay(recipient, date, OUTCOMES[outcome], publicUrl);
  return { ...letter, subject: `${letter.subject}: ${formatDateRange(date, endDate)}` };
}
