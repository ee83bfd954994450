import { errors } from '@batente/domain';
import { expect, test } from 'vitest';
import { namespaces } from './namespaces';

/** Each text's key with the names of the values that it shows. */
function outline(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return outline(text, `${prefix}${key}.`);
    return text.trim() ? `${prefix}${key} ${[...new Set(text.match(/\{\{.+?\}\}/g))].sort()}` : [];
  });
}

test.each(Object.entries(namespaces))('%s has every text in both languages', (_name, { en, pt }) => {
  expect(outline(pt).sort()).toEqual(outline(en).sort());
});

test('every error has its words in both languages', () => {
  expect(Object.entries(errors).filter(([, { en, pt }]) => !en || !pt || en === pt)).toEqual([]);
});
