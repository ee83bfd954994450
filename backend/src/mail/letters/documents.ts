import { formatDate } from '@batente/domain';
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

export function documentRejectedLetter(
  to: Reader,
  docType: string,
  comment: string,
  publicUrl: string,
): Letter {
  const words = {
    en: {
      subject: `Document rejected: ${docType}`,
      paragraphs: ['HR could not accept the file that you sent. Please send another.'],
      facts: [{ label: 'Reason', value: comment }],
    },
    pt: {
      subject: `Documento rejeitado: ${docType}`,
      paragraphs: ['O RH não pôde aceitar o arquivo que você enviou. Por favor, envie outro.'],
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
