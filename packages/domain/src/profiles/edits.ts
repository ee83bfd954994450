import { z } from 'zod';
import { line } from '../api/fields.ts';
import { foldForSearch } from '../language.ts';
import {
  type JobEntry,
  jobEntry,
  skillName,
  type SpokenLanguage,
  spokenLanguage,
  statementAnswer,
} from './fields.ts';
import { STATEMENTS } from './questionnaire.ts';

/**
 * Sets or, with null, removes one entry of a list, and leaves alone what another device did to the others.
 * The key is a statement's place from 0, a job's id, or the name of a skill or language.
 */
export const profileEdit = z.discriminatedUnion('list', [
  z.object({
    list: z.literal('answers'),
    key: z
      .int()
      .min(0)
      .max(STATEMENTS.length - 1),
    value: statementAnswer,
  }),
  z.object({ list: z.literal('experience'), key: line(40), value: jobEntry.nullable() }),
  z.object({ list: z.literal('skills'), key: skillName, value: skillName.nullable() }),
  z.object({
    list: z.literal('languages'),
    key: spokenLanguage.shape.name,
    value: spokenLanguage.nullable(),
  }),
]);
export type ProfileEdit = z.output<typeof profileEdit>;

interface ProfileLists {
  answers: (number | null)[];
  experience: JobEntry[];
  skills: string[];
  languages: SpokenLanguage[];
}

function byKey<Entry>(entries: Entry[], keyOf: (entry: Entry) => string): Map<string, Entry | null> {
  return new Map(entries.map((entry) => [foldForSearch(keyOf(entry)), entry]));
}

function remaining<Entry>(entries: Map<unknown, Entry | null>): Entry[] {
  return [...entries.values()].filter((entry) => entry !== null);
}

/** Applying the same edits again changes nothing, so a device may resend them. */
export function applyProfileEdits(lists: ProfileLists, edits: ProfileEdit[]): ProfileLists {
  const answers = [...lists.answers];
  const experience = new Map<unknown, JobEntry | null>(lists.experience.map((job) => [job.id, job]));
  const skills = byKey(lists.skills, String);
  const languages = byKey(lists.languages, ({ name }) => name);

  for (const { list, key, value } of edits) {
    if (list === 'answers') answers[key] = value;
    else if (list === 'experience') experience.set(key, value && { ...value, id: key });
    else if (list === 'skills') skills.set(foldForSearch(key), value);
    else languages.set(foldForSearch(key), value);
  }
  return {
    answers: Array.from(answers, (answer) => answer ?? null),
    experience: remaining(experience),
    skills: remaining(skills),
    languages: remaining(languages),
  };
}
