import type { Invitee, Language } from '@batente/domain';
import type { Letter } from '../letter.ts';
import { signInAction } from './accounts.ts';

interface Invitation {
  company: string;
  position: string | null;
  publicUrl: string;
}

export function candidateInvitationLetter(
  { email, name, language, hasProfile }: Invitee & { language: Language; hasProfile: boolean },
  { company, position, publicUrl }: Invitation,
): Letter {
  const { positionLabel, greeting, request, signingIn, subject } = {
    en: {
      subject: `${company} invited you to ${hasProfile ? 'an opening' : 'fill in your profile'}`,
      greeting: name ? `Hello, ${name}.` : 'Hello.',
      request: hasProfile
        ? 'We already have your profile. Please check that it is up to date.'
        : 'We would like to know you better. Tell us about your experience and how you like to work. It takes about ten minutes on a phone, and you can stop and go on later.',
      signingIn: 'There is no password: sign in with this address and we send you a code.',
      positionLabel: 'Position',
    },
    pt: {
      subject: `${company} convidou você para ${hasProfile ? 'uma vaga' : 'preencher seu perfil'}`,
      greeting: name ? `Olá, ${name}!` : 'Olá!',
      request: hasProfile
        ? 'Já temos o seu perfil. Por favor, confira se ele está atualizado.'
        : 'Queremos conhecer você melhor. Conte sobre sua experiência e seu jeito de trabalhar. Leva uns dez minutos pelo celular, e você pode parar e continuar depois.',
      signingIn: 'Não há senha: entre com este endereço e enviamos um código.',
      positionLabel: 'Vaga',
    },
  }[language];
  return {
    to: email,
    language,
    subject,
    paragraphs: [greeting, request, signingIn],
    facts: position ? [{ label: positionLabel, value: position }] : [],
    action: signInAction(publicUrl, email, language),
  };
}

export function stageLetter(
  { email, language }: { email: string; language: Language },
  { stage, title, company }: { stage: 'offer' | 'not_selected'; title: string; company: string },
  publicUrl: string,
): Letter {
  const words = {
    offer: {
      en: {
        subject: `${company} has an offer for you`,
        paragraphs: [
          `You were chosen for the opening “${title}”. We will be in touch about the terms and your first day.`,
        ],
      },
      pt: {
        subject: `${company} tem uma proposta para você`,
        paragraphs: [
          `Escolhemos você para a vaga “${title}”. Entraremos em contato para combinar as condições e o primeiro dia.`,
        ],
      },
    },
    not_selected: {
      en: {
        subject: `Your application to ${company}`,
        paragraphs: [
          `Thank you for your interest in the opening “${title}”. This time we will not go ahead with your application. We wish you every success.`,
        ],
      },
      pt: {
        subject: `Sua candidatura em ${company}`,
        paragraphs: [
          `Agradecemos seu interesse na vaga “${title}”. Desta vez, não seguiremos com a sua candidatura. Desejamos muito sucesso.`,
        ],
      },
    },
  };
  const action = stage === 'offer' ? signInAction(publicUrl, email, language) : undefined;
  return { to: email, language, action, ...words[stage][language] };
}
