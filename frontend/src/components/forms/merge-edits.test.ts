import { expect, test } from 'vitest';
import { mergeEdits } from './merge-edits';

const original = { revision: 'a', name: 'Admissão', items: ['RG'], note: null as string | null };
const theirs = { ...original, revision: 'b', items: ['RG', 'CPF'], note: 'Urgent' };

test('edits of different fields are both kept', () => {
  const both = { ...theirs, name: 'Contratação' };
  expect(mergeEdits(original, { ...original, name: 'Contratação', note: '' }, theirs)).toEqual({
    overlaps: false,
    preferringMine: both,
    preferringTheirs: both,
  });
});

test('only a field that both changed is left to choose', () => {
  expect(mergeEdits(original, { ...original, name: 'Contratação', items: ['CNH'] }, theirs)).toEqual({
    overlaps: true,
    preferringMine: { ...theirs, name: 'Contratação', items: ['CNH'] },
    preferringTheirs: { ...theirs, name: 'Contratação' },
  });
});
