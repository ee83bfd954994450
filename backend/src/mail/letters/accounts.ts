import type { Language } from '@batente/domain';
import type { Letter } from '../letter.ts';

export function signInCodeLetter(to: string, language: Language, code: string): Letter {
  const words = {
    en: {
      subject: `${code} is your Batente code`,
      heading: 'Your sign-in code',
      paragraphs: ['It works once and lasts 10 minutes. If you did not ask for it, ignore this e-mail.'],
    },
    pt: {
      subject: `${code} é o seu código do Batente`,
      heading: 'Seu código de acesso',
      paragraphs: ['Ele vale uma vez, por 10 minutos. Se você não pediu este código, ignore este e-mail.'],
    },
  };
  return { to, language, highlight: code, ...words[language] };
}

/** The button that opens Sign-in with the address filled in. */
export function signInAction(
  publicUrl: string,
  address: string,
  language: Language,
): NonNullable<Letter['action']> {
  return {
    label: { en: 'Open Batente', pt: 'Abrir o Batente' }[language],
    url: `${publicUrl}/sign-in?${new URLSearchParams({ email: address })}`,
  };
}

export function invitationLetter(to: string, language: Language, company: string, publicUrl: string): Letter {
  const words = {
    en: {
      subject: `${company} invited you to Batente`,
      paragraphs: ['Sign in with this e-mail address. There is no password: we send you a code each time.'],
    },
    pt: {
      subject: `${company} convidou você para o Batente`,
      paragraphs: ['Entre com este endereço de e-mail. Não há senha: enviamos um código a cada acesso.'],
    },
  };
  return { to, language, action: signInAction(publicUrl, to, language), ...words[language] };
}

export function newAddressCodeLetter(to: string, language: Language, code: string): Letter {
  const words = {
    en: {
      subject: `${code} confirms your new e-mail in Batente`,
      heading: 'Confirm your new e-mail',
      paragraphs: [
        'Type this code in the form within 15 minutes. If you did not ask for it, ignore this e-mail.',
      ],
    },
    pt: {
      subject: `${code} confirma o seu novo e-mail no Batente`,
      heading: 'Confirme o seu novo e-mail',
      paragraphs: [
        'Digite este código no formulário em até 15 minutos. Se você não o pediu, ignore este e-mail.',
      ],
    },
  };
  return { to, language, highlight: code, ...words[language] };
}
