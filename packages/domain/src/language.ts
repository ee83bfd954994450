export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same thing in every language that the product speaks. */
export type Translated<T = string> = Record<Language, T>;

/** Lower case and without accents. */
export function foldAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Every sign that keyboards and phones put for an apostrophe. */
export const APOSTROPHES = "'’‘ʼ`´";
const ANY_APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');

/** So that "joao davila" and "joão d’avila" both find "João D'Ávila". */
export function foldForSearch(text: string): string {
  return foldAccents(text).replace(ANY_APOSTROPHE, '');
}
