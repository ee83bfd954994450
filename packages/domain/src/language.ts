export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same thing in every language that the product speaks. */
export type Translated<T = string> = Record<Language, T>;

/** Lower case and without accents, so that "joao" finds "João". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
