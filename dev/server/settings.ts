import { readSettings, type Settings } from '../../backend/src/settings.ts';
import { FOUNDER_EMAIL } from '../standins/world.ts';

export function devSettings(variables: Record<string, string | undefined>): Settings {
  return readSettings({
    // Never contacted: the dev entry hands in a mailbox.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Batente <batente@batente.test>',
    APP_SECRET: 'a secret for development only, never for production',
    HR_SIGNUP_EMAILS: FOUNDER_EMAIL,
    PUBLIC_URL: 'http://localhost:3000',
    LOG_LEVEL: 'error',
    ...variables,
  });
}
