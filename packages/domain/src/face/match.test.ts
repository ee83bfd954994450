import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  FACE_VECTOR_LENGTH,
  judgeMatch,
  MATCH_THRESHOLD,
  matchScore,
  showOnePerson,
  templateFrom,
} from './match.ts';

/** A vector at this cosine from `at(1)`. */
const at = (cosine: number, length = 1.4) =>
  Array.from(
    { length: FACE_VECTOR_LENGTH },
    (_, index) => length * ([cosine, Math.sqrt(1 - cosine ** 2)][index] ?? 0),
  );

test('the threshold is a cosine of 0.952, whatever the lengths', () => {
  expect(matchScore(at(1), at(1, 1.6))).toBeCloseTo(1, 12);
  expect(matchScore(at(1, 1.26), at(0.9521, 1.63))).toBeGreaterThan(MATCH_THRESHOLD);
  expect(matchScore(at(1, 1.26), at(0.9519, 1.26))).toBeLessThan(MATCH_THRESHOLD);
});

test('a score is between 0 and 1 and the same either way round, whatever the numbers', () => {
  const vectors = fc.array(fc.float(), { minLength: FACE_VECTOR_LENGTH, maxLength: FACE_VECTOR_LENGTH });
  fc.assert(
    fc.property(vectors, vectors, (a, b) => {
      expect(matchScore(a, b)).toBe(matchScore(b, a));
      for (const score of [matchScore(a, b), matchScore(a, a)]) expect(score >= 0 && score <= 1).toBe(true);
    }),
  );
});

test('a broken vector matches nobody', () => {
  for (const broken of [at(NaN), at(1, 0), at(1).slice(0, -1), []]) expect(matchScore(at(1), broken)).toBe(0);
});

test('a punch’s score is the lower of the face before the prompt and the face after it', () => {
  expect(judgeMatch(at(1), [at(1), at(0.94), at(0.976)])).toEqual({
    score: expect.closeTo(0.9),
    matched: true,
  });
  expect(judgeMatch(at(1), [at(0.94), at(1), at(1)]).matched).toBe(false);
  expect(judgeMatch(at(1), [at(1), at(1), at(0.94)]).matched).toBe(false);
});

test('a template is the mean of photos of one face', () => {
  expect(templateFrom([at(1, 1.3), at(1, 1.4), at(1, 1.5)])).toEqual(
    at(1).map((value) => expect.closeTo(value, 9)),
  );
  expect(templateFrom([at(1), at(0.98), at(0.94)])).toBeNull();
  expect(templateFrom([])).toBeNull();
});

test('a prompt shows one person only if every frame has the face that began it', () => {
  expect(showOnePerson([at(1), at(0.99), at(0.93), at(0.99)])).toBe(true);
  expect(showOnePerson([at(1), at(0.99), at(0.91), at(0.99)])).toBe(false);
  expect(showOnePerson([at(1), null, at(1)])).toBe(false);
});
