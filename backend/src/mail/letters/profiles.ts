import type { Language } from '@batente/domain';
import type { Letter } from '../letter.ts';
import { signInAction } from './accounts.ts';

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
