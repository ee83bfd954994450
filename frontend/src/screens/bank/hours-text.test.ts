import { expect, test } from 'vitest';
import { parseHours } from './hours-text';

test('hours are read as people type them', () => {
  expect(['8:30', ' 08:30h ', '8h30', '8H 30min', '8h', '8', '120:05'].map(parseHours)).toEqual([
    510, 510, 510, 510, 480, 480, 7205,
  ]);
});

test.each(['', '8,30', '8.5', '8:5', '8:60', '-2:00', '30min'])('"%s" is not guessed at', (text) => {
  expect(parseHours(text)).toBeNaN();
});
