import type { Language } from '@batente/domain';
import { getLocales } from 'expo-localization';

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'pt' ? 'pt' : 'en';
}
