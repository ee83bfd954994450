import type { Language } from '../language.ts';
import { type Trait, TRAITS } from './questionnaire.ts';
import { en } from './readings/en.ts';
import { pt } from './readings/pt.ts';
import type { Band, Reading } from './readings/reading.ts';
import type { Traits } from './scoring.ts';
import { PROFILE_WORDS } from './words.ts';

const READINGS = { en, pt };
const MIDDLE = 50;
const MIDDLE_REACH = 10;
const TRAITS_IN_SUMMARY = 3;

/** What follows a reading's opening paragraph, each under its own label. */
export const READING_PARTS = ['strengths', 'watch', 'thrives'] as const;

export interface TraitReading extends Reading {
  trait: Trait;
  name: string;
  score: number;
  band: Band;
}

const distanceFromMiddle = (score: number): number => Math.abs(score - MIDDLE);

function bandOf(score: number): Band {
  if (distanceFromMiddle(score) <= MIDDLE_REACH) return 'middle';
  return score < MIDDLE ? 'low' : 'high';
}

export function readTraits(traits: Traits, language: Language): TraitReading[] {
  return TRAITS.map((trait) => {
    const score = traits[trait];
    const band = bandOf(score);
    return {
      trait,
      score,
      band,
      name: PROFILE_WORDS[language].traits[trait],
      ...READINGS[language][trait][band],
    };
  });
}

/** Up to three traits outside the middle band, the farthest from it first. */
export function mostMarkedTraits(readings: TraitReading[]): TraitReading[] {
  return readings
    .filter(({ band }) => band !== 'middle')
    .sort((a, b) => distanceFromMiddle(b.score) - distanceFromMiddle(a.score))
    .slice(0, TRAITS_IN_SUMMARY);
}

export function summarizeTraits(traits: Traits, language: Language): string {
  const words = PROFILE_WORDS[language].summary;
  const clauses = mostMarkedTraits(readTraits(traits, language)).map(({ clause }) => clause);
  const last = clauses.pop();
  if (!last) return words.balanced;
  return `${words.opening} ${[clauses.join(', '), last].filter(Boolean).join(words.and)}.`;
}
