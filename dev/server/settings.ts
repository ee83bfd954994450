import { readSettings, type Settings } from '../../backend/src/settings.ts';
import { FOUNDER_EMAIL } from '../standins/world.ts';

/** What the ordinance 671 record needs of an operator, all invented. */
export const OPERATOR_SETTINGS = {
  RECORDER_NUMBER: 'BR 51 2027 000000-1',
  DEVELOPER_NAME: 'Exemplo Software Ltda',
  DEVELOPER_ID: '11.222.333/0001-81',
  DEVELOPER_EMAIL: 'dev@batente.test',
};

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
