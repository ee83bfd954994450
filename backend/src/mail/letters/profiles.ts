import type { Invitee, Language } from '@batente/domain';
import type { Letter } from '../letter.ts';
import { signInAction } from './accounts.ts';

interface Invitation {
  company: string;
  position: string | null;
  language: Language;
  publicUrl: string;
}

export function candidateInvitationLetter(
  { email, name }: Invitee,
  { company, position, language, publicUrl }: Invitation,
): Letter {
  const { positionLabel, greeting, paragraphs, subject } = {
    en: {
      subject: `${company} invited you to fill in your profile`,
      greeting: name ? `Hello, ${name}.` : 'Hello.',
      paragraphs: [
        'We would like to know you better. Tell us about your experience and how you like to work. It takes about ten minutes on a phone, and you can stop and go on later.',
        'There is no password: sign in with this address and we send you a code.',
      ],
      positionLabel: 'Position',
    },
    pt: {
      subject: `${company} convidou você para preencher seu perfil`,
      greeting: name ? `Olá, ${name}!` : 'Olá!',
      paragraphs: [
        'Queremos conhecer você melhor. Conte sobre sua experiência e seu jeito de trabalhar. Leva uns dez minutos pelo celular, e você pode parar e continuar depois.',
        'Não há senha: entre com este endereço e enviamos um código.',
      ],
      positionLabel: 'Vaga',
    },
  }[language];
  return {
    to: email,
    language,
    subject,
    paragraphs: [greeting, ...paragraphs],
    facts: position ? [{ label: positionLabel, value: position }] : [],
    action: signInAction(publicUrl, email, language),
  };
}

export function reopenedLetter(to: string, language: Language, company: string, publicUrl: string): Letter {
  const [subject, text] = (
    {
      en: [
        `${company} reopened your questionnaire`,
        'Your answers are still in My Profile. Change any that you like, then submit them again.',
      ],
      pt: [
        `${company} reabriu o seu questionário`,
        'Suas respostas continuam em Meu perfil. Altere as que quiser e envie de novo.',
      ],
    } as const
  )[language];
  return { to, language, subject, paragraphs: [text], action: signInAction(publicUrl, to, language) };
}
