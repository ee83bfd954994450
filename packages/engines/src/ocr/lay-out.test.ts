import { expect, test } from 'vitest';
import { layOut } from './lay-out.ts';

const word = (text, x0, y0, letterWidth = 10) => ({
  text,
  bbox: { x0, y0, x1: x0 + text.length * letterWidth, y1: y0 + 2 * letterWidth },
});

test('values start below their labels, in whatever order and size they were read', () => {
  const lines = [
    [word('16/04/2033', 400, 133, 18)],
    [word('DATA', 100, 100), word('EMISSÃO', 150, 100)],
    [word('18/10/2024', 100, 130, 18)],
    [word('VALIDADE', 400, 104)],
  ];
  expect(layOut(lines).split('\n')).toEqual([
    'DATA EMISSÃO                  VALIDADE',
    '18/10/2024                    16/04/2033',
  ]);
});

test('a wide gap parts the words of one line, and a narrow one joins those of two', () => {
  const lines = [[word('Nome', 0, 0), word('Válido', 200, 0)], [word('até', 270, 2)]];
  expect(layOut(lines)).toBe('Nome                Válido até');
});

test('no words give no text', () => expect(layOut([])).toBe(''));
