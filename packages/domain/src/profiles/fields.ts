import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { z } from 'zod';
import { boundedText, clearable, line, paragraph, spelled } from '../api/fields.ts';
import { cpf } from '../identifiers.ts';
import { personName } from '../people/contract.ts';
import { readYearMonth } from './months.ts';
import { phone } from './phone.ts';

export const EDUCATION_LEVELS = [
  'primary',
  'secondary',
  'technical',
  'undergraduate',
  'graduate',
  'postgraduate',
] as const;
export const LANGUAGE_LEVELS = ['basic', 'intermediate', 'advanced', 'fluent'] as const;
export const BRAZILIAN_STATES: { code: string; name: string }[] = getStates();

export const PROFILE_LIST_LIMITS = { experience: 30, skills: 40, languages: 12 };

const yearMonth = clearable(spelled(readYearMonth, 'invalid_year_month'));

const MAX_JOB_LENGTH = 4000;
/** Another program may say more about a job. Its fields are kept for it, though no screen shows them. */
const otherJobField = z.union([boundedText(MAX_JOB_LENGTH), z.number(), z.boolean()]).nullish();

/** A job's shape without its rules: as it is read back, or while it is being typed. */
export const uncheckedJob = z
  .object({
    id: z.string(),
    role: z.string().nullable(),
    company: z.string().nullable(),
    start: z.string().nullable(),
    end: z.string().nullable(),
    current: z.boolean(),
    description: z.string().nullable(),
  })
  .partial()
  .catchall(otherJobField);

export const jobEntry = z
  .object({
    /** Given by the server when absent. */
    id: line(40).optional(),
    role: clearable(line(100)),
    company: clearable(line(100)),
    start: yearMonth,
    end: yearMonth,
    current: z.boolean().optional(),
    description: clearable(paragraph(1000)),
  })
  .catchall(otherJobField)
  .refine((job) => JSON.stringify(job).length <= MAX_JOB_LENGTH, 'too_long')
  .overwrite((job) => (job.current ? { ...job, end: null } : job))
  .refine(({ role, company }) => role || company, { error: 'required', path: ['role'] })
  .refine(({ start, end }) => !start || !end || start <= end, { error: 'invalid_period', path: ['end'] });
export type JobEntry = z.output<typeof jobEntry>;

export const skillName = line(60);

export const spokenLanguage = z.object({ name: line(40), level: z.enum(LANGUAGE_LEVELS) });
export type SpokenLanguage = z.output<typeof spokenLanguage>;

export const statementAnswer = z
  .int('answer_out_of_scale')
  .min(1, 'answer_out_of_scale')
  .max(5, 'answer_out_of_scale');

/** The parts of a profile that hold one value each. */
export const profileFields = z.object({
  noticeAccepted: z.boolean().optional(),
  name: personName.nullish(),
  socialName: clearable(personName),
  phone: clearable(phone),
  cpf: clearable(cpf),
  city: clearable(line(80)),
  stateCode: clearable(
    boundedText(20)
      .trim()
      .toUpperCase()
      .refine((typed) => BRAZILIAN_STATES.some(({ code }) => code === typed)),
  ),
  educationLevel: z.enum(EDUCATION_LEVELS).nullish(),
  education: clearable(paragraph(2000)),
  firstJob: z.boolean().optional(),
});
export type ProfileField = keyof typeof profileFields.shape;

/** The error code that the server would answer for a field's value, if any. */
export function profileFieldError(field: ProfileField, value: unknown): string | undefined {
  return profileFields.shape[field].safeParse(value).error?.issues[0]?.message;
}
