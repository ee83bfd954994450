import { type DocumentRequest, formatDate } from '@batente/domain';
import type { Addressee } from '../../repositories/document-requests.ts';
import type { Letter } from '../letter.ts';

type Reader = Pick<Addressee, 'email' | 'language'>;

function envelope(
  { email, language }: Reader,
  publicUrl: string,
): Pick<Letter, 'to' | 'language' | 'action'> {
  const label = { en: 'Open my documents', pt: 'Abrir meus documentos' }[language];
  return { to: email, language, action: { label, url: `${publicUrl}/my-documents` } };
}

export function documentsRequestedLetter(to: Addressee, company: string, publicUrl: string): Letter {
  const { optional, intro, subject } = {
    en: {
      subject: `${company} asks you for documents`,
      intro: 'Send a photo or a PDF of each:',
      optional: 'optional',
    },
    pt: {
      subject: `${company} pediu documentos a você`,
      intro: 'Envie uma foto ou um PDF de cada um:',
      optional: 'opcional',
    },
  }[to.language];
  const lines = to.documents.map(
    ({ docType, required }) => `• ${docType}${required ? '' : ` (${optional})`}`,
  );
  return { ...envelope(to, publicUrl), subject, paragraphs: [intro, lines.join('\n')] };
}

export function documentsOwedLetter(to: Addressee, company: string, publicUrl: string): Letter {
  const { subject, intro, expiredOn } = {
    en: {
      subject: `Reminder: ${company} is waiting for your documents`,
      intro: 'Please send a photo or a PDF of what is still missing:',
      expiredOn: 'was valid until',
    },
    pt: {
      subject: `Lembrete: ${company} aguarda seus documentos`,
      intro: 'Por favor, envie uma foto ou um PDF do que ainda falta:',
      expiredOn: 'era válido até',
    },
  }[to.language];
  const lines = to.documents.map(
    ({ docType, validThrough }) =>
      `• ${docType}${validThrough ? ` (${expiredOn} ${formatDate(validThrough)})` : ''}`,
  );
  return { ...envelope(to, publicUrl), subject, paragraphs: [intro, lines.join('\n')] };
}

export function documentRejectedLetter(
  to: Reader,
  { docType, archived }: Pick<DocumentRequest, 'docType' | 'archived'>,
  comment: string,
  publicUrl: string,
): Letter {
  const words = {
    en: {
      subject: `Document rejected: ${docType}`,
      paragraphs: [
        'HR could not accept the file that you sent.',
        archived
          ? 'This document is no longer asked for, so you have nothing to do.'
          : 'Please send another.',
      ],
      facts: [{ label: 'Reason', value: comment }],
    },
    pt: {
      subject: `Documento rejeitado: ${docType}`,
      paragraphs: [
        'O RH não pôde aceitar o arquivo que você enviou.',
        archived
          ? 'Este documento não é mais pedido, então você não precisa fazer nada.'
          : 'Por favor, envie outro.',
      ],
      facts: [{ label: 'Motivo', value: comment }],
    },
  };
  return { ...envelope(to, publicUrl), ...words[to.language] };
}

export function documentsExpiringLetter(to: Addressee, company: string, publicUrl: string): Letter {
  const several = to.documents.length > 1;
  const words = {
    en: {
      subject: several ? 'Some of your documents expire soon' : 'One of your documents expires soon',
      paragraphs: [`Send ${company} a renewed one by the date below.`],
    },
    pt: {
      subject: several ? 'Alguns documentos seus vencem em breve' : 'Um documento seu vence em breve',
      paragraphs: [`Envie a versão renovada para ${company} até a data abaixo.`],
    },
  };
  const facts = to.documents.map(({ docType, validThrough }) => ({
    label: docType,
    value: formatDate(validThrough ?? ''),
  }));
  return { ...envelope(to, publicUrl), ...words[to.language], facts };
}
