import { expect, test } from 'vitest';
import { LANGUAGES } from '../language.ts';
import { checklistFields } from './checklist-contract.ts';
import { hiringChecklist, isRespelling, matchChecklistItems } from './checklists.ts';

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

test.each([
  ['Atestdo de saude', 'Atestado de saúde', true],
  ['Comprovatne', 'Comprovante', true],
  ['CNH', 'CNH (frente e verso)', true],
  ['CNH', 'CNS', false],
  ['Exame admissional', 'Exame demissional', false],
  ['CNH categoria B', 'CNH categoria D', false],
  ['RG', 'Declaração de cargo', false],
  ['Treinamento NR-12', 'Treinamento NR-35', false],
  ['Comprovante de residência', 'Comprovante de escolaridade', false],
])('from "%s" to "%s" is a respelling: %s', (oldName, newName, expected) => {
  expect([isRespelling(oldName, newName), isRespelling(newName, oldName)]).toEqual([expected, expected]);
});
