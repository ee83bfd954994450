import { announceLanguage } from '@batente/client';
import { type Language, LANGUAGES } from '@batente/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

export async function createI18n(language: Language): Promise<I18n> {
  const resources = LANGUAGES.map((each) => [
    each,
    Object.fromEntries(Object.entries(namespaces).map(([name, texts]) => [name, texts[each]])),
  ]);
  const i18n = createInstance();
  i18n.on('languageChanged', announceLanguage);
  await i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: Object.fromEntries(resources),
    // React never treats a string as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
