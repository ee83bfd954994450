import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../language.ts';
import { readTraits, summarizeTraits } from './analysis.ts';
import { interviewGuide } from './interview.ts';
import { STATEMENTS, TRAITS } from './questionnaire.ts';
import { carelessnessOf, scoreTraits, unansweredStatements } from './scoring.ts';

const answering = (direct: number, reversed: number) =>
  STATEMENTS.map((each) => (each.reversed ? reversed : direct));
const allAt = (score: number) => Object.fromEntries(TRAITS.map((trait) => [trait, score]));
const anyAnswers = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 40, maxLength: 40 });
const middling = scoreTraits(answering(3, 3))!;

test('each trait has eight interleaved statements, four of them reversed', () => {
  expect(STATEMENTS.map(({ trait }) => trait)).toEqual(Array(8).fill(TRAITS).flat());
  for (const trait of TRAITS)
    expect(STATEMENTS.filter((each) => each.trait === trait && each.reversed)).toHaveLength(4);
  for (const language of LANGUAGES) expect(new Set(STATEMENTS.map((each) => each[language])).size).toBe(40);
});

test.each([
  [3, 3, 50],
  [4, 2, 75],
  [5, 1, 100],
  [1, 5, 0],
  [5, 5, 50],
])('direct statements at %i and reversed ones at %i give %i in both languages', (direct, reversed, score) => {
  const traits = scoreTraits(answering(direct, reversed))!;
  expect(traits).toEqual(allAt(score));
  for (const language of LANGUAGES)
    expect(readTraits(traits, language).map((each) => each.score)).toEqual(Array(5).fill(score));
});

test('one point on a statement moves its own trait by 3.125 in its direction, and no other', () => {
  fc.assert(
    fc.property(anyAnswers, fc.nat(39), fc.integer({ min: 1, max: 5 }), (answers, place, answer) => {
      const { trait, reversed } = STATEMENTS[place]!;
      const before = scoreTraits(answers)!;
      const shift = (answer - answers[place]!) * (reversed ? -3.125 : 3.125);
      expect(scoreTraits(answers.with(place, answer))).toEqual({ ...before, [trait]: before[trait] + shift });
    }),
  );
});

test('scores stay within 0 to 100, and opposite answers mirror them', () => {
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      const traits = scoreTraits(answers)!;
      const mirrored = scoreTraits(answers.map((answer) => 6 - answer))!;
      return TRAITS.every(
        (trait) => Math.min(traits[trait], mirrored[trait]) >= 0 && traits[trait] + mirrored[trait] === 100,
      );
    }),
  );
});

test('nothing is scored while an answer is missing', () => {
  const answers = [null, ...answering(4, 2).slice(1, 39)];
  expect(unansweredStatements(answers)).toEqual([0, 39]);
  expect(scoreTraits(answers)).toBeNull();
});

test.each([
  ['sameValue', answering(3, 3)],
  ['sameValue', answering(5, 5).with(0, 4).with(7, 2)],
  ['contradictory', answering(5, 4)],
  ['contradictory', answering(1, 2)],
  [null, answering(4, 2)],
  [null, answering(5, 2).with(2, 5).with(12, 5)],
])('carelessness is %s', (reason, answers) => {
  expect(carelessnessOf(answers)).toBe(reason);
});

test('the summary names the three most marked traits, the farthest from the middle first', () => {
  const traits = {
    openness: 62.5,
    conscientiousness: 75,
    extraversion: 12.5,
    agreeableness: 50,
    stability: 81.25,
  };
  expect(summarizeTraits(traits, 'en')).toBe(
    'The answers describe someone who works best in quiet surroundings, keeps calm under pressure and sees a plan through to the end.',
  );
  expect(summarizeTraits({ ...middling, openness: 37.5 }, 'pt')).toBe(
    'As respostas descrevem alguém que confia em métodos já testados.',
  );
  expect(summarizeTraits({ ...middling, openness: 59.375, stability: 40.625 }, 'en')).toMatch(
    /^No trait stands out/,
  );
});

test('the interview starts with the most marked trait and covers all five', () => {
  const guide = interviewGuide({ ...middling, agreeableness: 25 }, 'en');
  expect(guide[0]!.topic).toBe('Agreeableness · Direct and questioning');
  expect(guide.map(({ questions }) => questions.length)).toEqual([2, 1, 1, 1, 1]);
});
