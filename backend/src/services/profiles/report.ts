import { type Language, profileName } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { fileNameOf, type OutgoingFile } from '../../files.ts';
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
  return {
    name: `${fileNameOf({ en: 'profile', pt: 'perfil' }[language], profileName(profile))}.pdf`,
    contentType: 'application/pdf',
    content: await profilePdf(profile, {
      language,
      company: actor.company.legalName,
      today: todayAt(context, actor.company),
    }),
  };
}
