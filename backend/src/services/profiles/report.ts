import { foldForSearch, type Language, profileName } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { profilePdf } from '../../pdf/profile.ts';
import { todayAt } from '../access.ts';
import { readProfile } from './profiles.ts';

export async function profileReport(
  context: Context,
  actor: Actor,
  personId: string,
  language: Language = actor.language,
): Promise<OutgoingFile> {
  const profile = await readProfile(context, actor, personId);
  const nameWords = foldForSearch(profileName(profile)).match(/[a-z\d]+/g) ?? [];
  return {
    name: `${[{ en: 'profile', pt: 'perfil' }[language], ...nameWords].join('-')}.pdf`,
    contentType: 'application/pdf',
    content: await profilePdf(profile, {
      language,
      company: actor.company.legalName,
      today: todayAt(context, actor.company),
    }),
  };
}
