import type { ProfileContent } from './schemas.ts';
import { STATEMENTS } from './questionnaire.ts';
import { answerCount } from './scoring.ts';

export const PROFILE_STEPS = [
  'personal',
  'education',
  'experience',
  'skills',
  'questionnaire',
  'review',
] as const;
export type ProfileStep = (typeof PROFILE_STEPS)[number];

export const PROFILE_PARTS = [
  'name',
  'phone',
  'cpf',
  'place',
  'education',
  'experience',
  'skills',
  'languages',
  'answers',
  'submission',
] as const;
export type ProfilePart = (typeof PROFILE_PARTS)[number];

interface Rule {
  step: ProfileStep;
  /** They add up to 100. */
  points: number;
  /** Whether the part is there, or the share of it that is. */
  done(profile: ProfileContent): boolean | number;
}

const RULES: Record<ProfilePart, Rule> = {
  name: { step: 'personal', points: 5, done: ({ name }) => Boolean(name) },
  phone: { step: 'personal', points: 5, done: ({ phone }) => Boolean(phone) },
  // Only HR can give an employee a CPF, so its absence is not held against them.
  cpf: { step: 'personal', points: 5, done: ({ cpf, role }) => Boolean(cpf) || role !== 'candidate' },
  place: { step: 'personal', points: 5, done: ({ city, stateCode }) => Boolean(city && stateCode) },
  education: {
    step: 'education',
    points: 10,
    done: ({ educationLevel, education }) => Boolean(educationLevel ?? education),
  },
  experience: {
    step: 'experience',
    points: 10,
    done: ({ experience, firstJob }) => firstJob || experience.length > 0,
  },
  skills: { step: 'skills', points: 5, done: ({ skills }) => skills.length > 0 },
  languages: { step: 'skills', points: 5, done: ({ languages }) => languages.length > 0 },
  answers: {
    step: 'questionnaire',
    points: 40,
    done: ({ answers }) => answerCount(answers).answered / STATEMENTS.length,
  },
  submission: { step: 'review', points: 10, done: ({ completedAt }) => completedAt !== null },
};

export function profileCompletion(profile: ProfileContent): { completion: number; missing: ProfilePart[] } {
  const shares = PROFILE_PARTS.map((part) => ({ part, share: Number(RULES[part].done(profile)) }));
  return {
    completion: Math.round(shares.reduce((sum, { part, share }) => sum + RULES[part].points * share, 0)),
    missing: shares.filter(({ share }) => share < 1).map(({ part }) => part),
  };
}

/** Where a missing part is filled in. */
export const stepOfPart = (part: ProfilePart): ProfileStep => RULES[part].step;
