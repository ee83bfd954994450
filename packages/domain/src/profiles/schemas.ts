import { z } from 'zod';
import { boundedText, id, pageQuery, paragraph } from '../api/fields.ts';
import { ROLES } from '../api/permissions.ts';
import { application, openingTitle, STAGES } from '../hiring/schemas.ts';
import { MAX_ADDRESS_LIST_LENGTH, SKIP_REASONS } from './address-list.ts';
import { PROFILE_PARTS } from './completion.ts';
import { profileEdit } from './edits.ts';
import {
  EDUCATION_LEVELS,
  jobEntry,
  LANGUAGE_LEVELS,
  PROFILE_LIST_LIMITS,
  profileFields,
  skillName,
  spokenLanguage,
  statementAnswer,
  uncheckedJob,
} from './fields.ts';
import { STATEMENTS, TRAITS } from './questionnaire.ts';

export const CANDIDATE_STATES = ['invited', 'started', 'complete', 'hired', 'archived'] as const;
export type CandidateState = (typeof CANDIDATE_STATES)[number];

const text = z.string().nullable();

const profileContent = z.object({
  personId: id,
  role: z.enum(ROLES),
  /** Null for staff who never were candidates. */
  state: z.enum(CANDIDATE_STATES).nullable(),
  formerEmployee: z.boolean(),
  /** Those still open come first, and then the newest. */
  applications: z.array(application),
  /** The title of the first of them. */
  position: text,
  createdAt: z.string(),
  /** When they were last invited to an opening, or applied for one. */
  appliedAt: z.string(),
  noticeAccepted: z.boolean(),
  /** Null until someone who was invited by their address alone gives it. */
  name: text,
  socialName: text,
  email: text,
  phone: text,
  cpf: text,
  city: text,
  stateCode: text,
  educationLevel: z.enum(EDUCATION_LEVELS).nullable(),
  education: text,
  firstJob: z.boolean(),
  experience: z.array(uncheckedJob),
  skills: z.array(z.string()),
  languages: z.array(z.object({ name: z.string(), level: z.enum(LANGUAGE_LEVELS) })),
  answers: z.array(z.number().nullable()),
  traits: z.record(z.enum(TRAITS), z.number()).nullable(),
  questionnaireVersion: z.number().nullable(),
  completedAt: text,
});
export type ProfileContent = z.output<typeof profileContent>;

export const profile = profileContent.extend({
  completion: z.number(),
  missing: z.array(z.enum(PROFILE_PARTS)),
});
export type Profile = z.output<typeof profile>;

export const candidateSummary = profile.pick({
  personId: true,
  state: true,
  formerEmployee: true,
  applications: true,
  position: true,
  appliedAt: true,
  createdAt: true,
  name: true,
  socialName: true,
  email: true,
  completion: true,
  traits: true,
  completedAt: true,
});
export type CandidateSummary = z.output<typeof candidateSummary>;

/** A list that is given replaces the stored one. `edits` change single entries instead. */
export const profileChanges = profileFields.extend({
  experience: z.array(jobEntry).max(PROFILE_LIST_LIMITS.experience).optional(),
  skills: z.array(skillName).max(PROFILE_LIST_LIMITS.skills).optional(),
  languages: z.array(spokenLanguage).max(PROFILE_LIST_LIMITS.languages).optional(),
  answers: z.array(statementAnswer.nullable()).max(STATEMENTS.length).optional(),
  edits: z.array(profileEdit).max(300).optional(),
});
export type ProfileChanges = z.output<typeof profileChanges>;

export const candidatesQuery = pageQuery.extend({
  search: paragraph(120).optional(),
  openingId: id.optional(),
  /** An opening's title. */
  position: paragraph(100).optional(),
  stage: z.enum(STAGES).optional(),
  state: z.enum(CANDIDATE_STATES).optional(),
  /** Never by a score. */
  sort: z.enum(['date', 'name']).optional(),
  direction: z.enum(['asc', 'desc']).optional(),
});
export type CandidatesQuery = z.output<typeof candidatesQuery>;

export const candidateInvitations = z.object({
  /** The title of an open opening, or of one to be added. */
  position: openingTitle,
  /** One address or a pasted list, with or without names. */
  addresses: boundedText(MAX_ADDRESS_LIST_LENGTH).trim().min(1),
});
export type CandidateInvitations = z.output<typeof candidateInvitations>;

export const invitationOutcome = z.object({
  invited: z.array(z.object({ personId: id, email: z.string(), name: text })),
  skipped: z.array(z.object({ text: z.string(), reason: z.enum(SKIP_REASONS) })),
});
export type InvitationOutcome = z.output<typeof invitationOutcome>;

export const newProfileNote = z.object({ text: paragraph(4000).min(1) });

export const profileNote = z.object({
  id,
  authorId: id,
  authorName: z.string(),
  text: z.string(),
  createdAt: z.string(),
});
export type ProfileNote = z.output<typeof profileNote>;
