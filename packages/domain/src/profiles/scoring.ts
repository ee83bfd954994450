import { ANSWER_SCALE, STATEMENTS, type Trait, TRAITS } from './questionnaire.ts';

export type Traits = Record<Trait, number>;

/** In the order of the statements. A draft may be short or have gaps. */
export type Answers = readonly (number | null)[];

const SAME_VALUE_FROM = 36;
const DISAGREEMENT_POINTS = 2;
const DISAGREEING_TRAITS_FROM = 2;

/** The places, from 0, of the statements that have no answer. */
export function unansweredStatements(answers: Answers): number[] {
  return [...STATEMENTS.keys()].filter((place) => answers[place] == null);
}

export function answerCount(answers: Answers): { answered: number; total: number } {
  return { answered: answers.filter((answer) => answer !== null).length, total: STATEMENTS.length };
}

/** The means of a trait's direct statements and of its reversed ones, the latter counted as 6 − answer. */
function halvesOf(answers: Answers, trait: Trait): [number, number] {
  const meanOf = (reversed: boolean): number => {
    const given = STATEMENTS.flatMap((statement, index) =>
      statement.trait === trait && statement.reversed === reversed ? (answers[index] ?? []) : [],
    );
    return given.reduce((sum, answer) => sum + answer, 0) / given.length;
  };
  return [meanOf(false), 6 - meanOf(true)];
}

/** Each trait is `(mean − 1) × 25`, unrounded. Null while an answer is missing. */
export function scoreTraits(answers: Answers): Traits | null {
  if (unansweredStatements(answers).length > 0) return null;
  const scores = TRAITS.map((trait) => {
    const [direct, reversed] = halvesOf(answers, trait);
    return [trait, ((direct + reversed) / 2 - 1) * 25];
  });
  return Object.fromEntries(scores) as Traits;
}

/** Why a full set of answers may not have been read with care. */
export function carelessnessOf(answers: Answers): 'sameValue' | 'contradictory' | null {
  const timesGiven = (value: number): number => answers.filter((answer) => answer === value).length;
  if (ANSWER_SCALE.some((value) => timesGiven(value) >= SAME_VALUE_FROM)) return 'sameValue';

  const disagreeing = TRAITS.map((trait) => halvesOf(answers, trait)).filter(
    ([direct, reversed]) => Math.abs(direct - reversed) >= DISAGREEMENT_POINTS,
  );
  return disagreeing.length >= DISAGREEING_TRAITS_FROM ? 'contradictory' : null;
}
