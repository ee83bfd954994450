import { type AttendanceCounts, type DayNotice, formatDate, type Translated } from '@batente/domain';
import type { Recipient } from '../../repositories/day-notices.ts';
import type { Letter } from '../letter.ts';

type Words = Translated<{ subject: string; text: string }>;

export function aboutDay(
  { id, email, language }: Recipient,
  date: string,
  words: Words,
  publicUrl: string,
): Letter {
  const { subject, text } = words[language];
  const label = { en: 'Open the day', pt: 'Abrir o dia' }[language];
  return {
    to: email,
    language,
    subject,
    paragraphs: [text],
    action: { label, url: `${publicUrl}/timeline/${id}/${date}` },
  };
}

export function dayLetter(
  recipient: Recipient,
  { kind, date, lateMin }: { kind: DayNotice; date: string; lateMin: number },
  publicUrl: string,
): Letter {
  const day = formatDate(date);
  const words: Record<DayNotice, Words> = {
    late: {
      en: {
        subject: `Late arrival on ${day}`,
        text: `Your first punch came ${lateMin} min after the tolerance. If there was a reason, you can justify the day.`,
      },
      pt: {
        subject: `Atraso em ${day}`,
        text: `Sua primeira marcação foi ${lateMin} min depois da tolerância. Se houve um motivo, você pode justificar o dia.`,
      },
    },
    absent: {
      en: {
        subject: `Absence on ${day}`,
        text: 'No punch of yours has arrived for this working day. If you clocked in offline, open the app with a connection. Otherwise you can justify the day.',
      },
      pt: {
        subject: `Falta em ${day}`,
        text: 'Não recebemos nenhuma marcação sua neste dia de trabalho. Se você bateu ponto sem internet, abra o aplicativo com conexão. Se não, você pode justificar o dia.',
      },
    },
    incomplete: {
      en: {
        subject: `A punch is missing on ${day}`,
        text: 'The day’s punches do not pair up, so some hours are not counted. You can justify the day and add the forgotten time.',
      },
      pt: {
        subject: `Marcação faltando em ${day}`,
        text: 'As marcações do dia não formam pares, e parte das horas não foi contada. Você pode justificar o dia e incluir o horário esquecido.',
      },
    },
  };
  return aboutDay(recipient, date, words[kind], publicUrl);
}

const SUMMARY_LINES = [
  ['present', { en: 'Present', pt: 'Presentes' }],
  ['late', { en: 'Late', pt: 'Atrasos' }],
  ['absent', { en: 'Absent', pt: 'Faltas' }],
  ['incomplete', { en: 'Incomplete days', pt: 'Dias incompletos' }],
  ['pending', { en: 'Justifications waiting', pt: 'Justificativas pendentes' }],
] as const;

export function summaryLetter(
  { email, language }: Recipient,
  companyName: string,
  figures: AttendanceCounts & { pending: number },
  publicUrl: string,
): Letter {
  return {
    to: email,
    language,
    subject: `${{ en: 'Attendance summary', pt: 'Resumo do ponto' }[language]}: ${formatDate(figures.date)}`,
    paragraphs: [companyName],
    facts: SUMMARY_LINES.map(([figure, label]) => ({
      label: label[language],
      value: String(figures[figure]),
    })),
    action: {
      label: { en: 'Open the dashboard', pt: 'Abrir o painel' }[language],
      url: `${publicUrl}/dashboard`,
    },
  };
}
