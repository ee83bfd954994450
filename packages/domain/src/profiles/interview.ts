import type { Language } from '../language.ts';
import { mostMarkedTraits, readTraits } from './analysis.ts';
import { type Answers, carelessnessOf, type Traits } from './scoring.ts';
import { PROFILE_WORDS } from './words.ts';

/** Two questions for each of the most marked traits, which come first, and one for each of the others. */
export function interviewGuide(traits: Traits, language: Language): { topic: string; questions: string[] }[] {
  const readings = readTraits(traits, language);
  const marked = mostMarkedTraits(readings);
  return [...new Set([...marked, ...readings])].map((reading) => ({
    topic: `${reading.name} · ${reading.headline}`,
    questions: reading.questions.slice(marked.includes(reading) ? 0 : 1),
  }));
}

/** What HR is told about answers that look careless. */
export function carelessnessNote(
  answers: Answers,
  language: Language,
): { title: string; text: string } | null {
  const reason = carelessnessOf(answers);
  const words = PROFILE_WORDS[language].careless;
  return reason && { title: words.title, text: words[reason] };
}
