import type { Translated } from '@batente/domain';

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** One namespace in both languages. The compiler refuses a key that only one of them has. */
export function defineTexts<T extends object>(en: T, pt: NoInfer<SameKeys<T>>): Translated<SameKeys<T>> {
  return { en: en as SameKeys<T>, pt };
}
