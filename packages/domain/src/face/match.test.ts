import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FACE_VECTOR_LENGTH, MATCH_THRESHOLD, matchScore, showOnePerson, templateFrom } from './match.ts';

const away = (distance: number) =>
  Array.from({ length: FACE_VECTOR_LENGTH }, (_, index) => 0.12 + (index === 0 ? distance : 0));

test('the threshold is a distance of 0.44', () => {
  expect(matchScore(away(0), away(0))).toBe(1);
  expect(matchScore(away(0), away(0.439))).toBeGreaterThan(MATCH_THRESHOLD);
  expect(matchScore(away(0), away(0.441))).toBeLessThan(MATCH_THRESHOLD);
});

test('a score is between 0 and 1 and the same either way round, whatever the numbers', () => {
  const vectors = fc.array(fc.float(), { minLength: FACE_VECTOR_LENGTH, maxLength: FACE_VECTOR_LENGTH });
  fc.assert(
    fc.property(
      vectors,
      vectors,
      (a, b) => matchScore(a, b) >= 0 && matchScore(a, b) <= 1 && matchScore(a, b) === matchScore(b, a),
    ),
  );
});

test('a broken vector matches nobody', () => {
  expect(matchScore(away(0), away(NaN))).toBe(0);
  expect(matchScore(away(0), away(0).slice(1))).toBe(0);
  expect(matchScore([], away(0))).toBe(0);
});

test('a template is the mean of photos of one face', () => {
  expect(templateFrom([away(0), away(0.1), away(0.2)])).toEqual(
    away(0.1).map((value) => expect.closeTo(value, 9)),
  );
  expect(templateFrom([away(0), away(0.3), away(0.6)])).toBeNull();
  expect(templateFrom([])).toBeNull();
});

test('a prompt shows one person only if every frame has the face that began it', () => {
  expect(showOnePerson([away(0), away(0.1), away(0.47), away(0.1)])).toBe(true);
  expect(showOnePerson([away(0), away(0.1), away(0.7), away(0.1)])).toBe(false);
  expect(showOnePerson([away(0), null, away(0)])).toBe(false);
});
