import { EDUCATION_LEVELS, type JobEntry, type SpokenLanguage, type Traits } from '@batente/domain';
import { boolean, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { people } from './people.ts';

/** A person has no row until they save something or are hired through an application. */
export const profiles = pgTable('profiles', {
  personId: uuid()
    .primaryKey()
    .references(() => people.id, { onDelete: 'cascade' }),
  /** Whether the person came as a candidate, which outlives their hiring. */
  applied: boolean().notNull(),
  startedAt: timestamp({ withTimezone: true }),
  noticeAcceptedAt: timestamp({ withTimezone: true }),
  phone: text(),
  /**
   * What a candidate typed. It reaches `people` only when HR hires them: there it is unique, so a candidate
   * could find out whose CPF the company holds, or take it first.
   */
  cpf: text(),
  city: text(),
  stateCode: text(),
  educationLevel: text({ enum: EDUCATION_LEVELS }),
  education: text(),
  firstJob: boolean().notNull().default(false),
  experience: jsonb().$type<JobEntry[]>().notNull().default([]),
  skills: jsonb().$type<string[]>().notNull().default([]),
  languages: jsonb().$type<SpokenLanguage[]>().notNull().default([]),
  answers: jsonb().$type<(number | null)[]>().notNull().default([]),
  traits: jsonb().$type<Traits>(),
  questionnaireVersion: integer(),
  completedAt: timestamp({ withTimezone: true }),
});

export const profileNotes = pgTable(
  'profile_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => people.id),
    text: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('profile_notes_by_person').on(table.personId)],
);
