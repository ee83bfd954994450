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

/** Browsers put 0 with the singular in Portuguese, and phones, which lack the rules, with the plural. */
function withPluralZero(texts: object): object {
  const entries = Object.entries(texts);
  const zeros = entries.flatMap(([key, text]) =>
    key.endsWith('_other') ? [[key.replace(/other$/, 'zero'), text]] : [],
  );
  const written = entries.map(([key, text]) => [key, typeof text === 'string' ? text : withPluralZero(text)]);
  return Object.fromEntries([...zeros, ...written]);
}

export async function createI18n(language: Language): Promise<I18n> {
  const resources = LANGUAGES.map((each) => [
    each,
    Object.fromEntries(
      Object.entries(namespaces).map(([name, texts]) => [name, withPluralZero(texts[each])]),
    ),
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
