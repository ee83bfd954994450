import type { Trait } from '../questionnaire.ts';

export type Band = 'low' | 'middle' | 'high';

/** Written without a subject or a gender, so that the person and HR read the same words. */
export interface Reading {
  /** The band in a few words. Neither end of a trait is the better one. */
  headline: string;
  /** Completes "Someone who…" in the summary, which leaves the middle band out. */
  clause?: string;
  atWork: string;
  strengths: string;
  watch: string;
  thrives: string;
  /** For HR's interview: one about the strength, and one about what to watch. */
  questions: [string, string];
}

export type Readings = Record<Trait, Record<Band, Reading>>;
