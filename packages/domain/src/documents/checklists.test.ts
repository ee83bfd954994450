import { expect, test } from 'vitest';
import { LANGUAGES } from '../language.ts';
import { checklistFields } from './checklist-contract.ts';
import { hiringChecklist, matchChecklistItems, requireRenameChoices } from './checklists.ts';

const stored = [
  { id: 'a', docType: 'RG' },
  { id: 'b', docType: 'Título de eleitor' },
];

test.each([
  ['by its id, whatever its name', [{ id: 'a', docType: 'Identidade' }], ['a']],
  ['by its type, whatever its case and accents', [{ docType: 'TITULO de eleitor' }], ['b']],
  ['by id before type', [{ docType: 'RG' }, { id: 'a', docType: 'CNH' }], [undefined, 'a']],
  [
    'once',
    [
      { id: 'a', docType: 'RG' },
      { id: 'a', docType: 'CNH' },
    ],
    ['a', undefined],
  ],
  ["never with another checklist's", [{ id: 'foreign', docType: 'CNH' }], [undefined]],
])('an edited item is matched %s', (_name, edited, ids) => {
  expect(matchChecklistItems(edited, stored).map(({ id }) => id)).toEqual(ids);
});

test.each(LANGUAGES)('the hiring checklist can be saved as it is in %s', (language) => {
  expect(checklistFields.parse(hiringChecklist(language))).toEqual(hiringChecklist(language));
});

test('only a renamed item that has files needs a choice', () => {
  const check = (item, hasFiles) => () =>
    requireRenameChoices([{ id: 'a', ...item }], [{ id: 'a', docType: 'CNH', hasFiles }]);
  const renamed = { docType: 'Comprovante de residência' };
  expect(check(renamed, true)).toThrow(
    expect.objectContaining({ fields: { 'items.0.docType': 'rename_choice_needed' } }),
  );
  expect(check(renamed, false)).not.toThrow();
  expect(check({ ...renamed, askAgain: false }, true)).not.toThrow();
  expect(check({ docType: 'cnh' }, true)).not.toThrow();
});
