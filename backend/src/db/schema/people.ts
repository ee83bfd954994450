import { APOSTROPHES, LANGUAGES, ROLES } from '@batente/domain';
import { type SQL, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

/** What `foldForSearch` does to the words that are searched for. */
const folded = (text: string): SQL =>
  sql.raw(
    String.raw`lower(regexp_replace(normalize(${text}, NFD), '[\u0300-\u036f${APOSTROPHES.replace("'", "''")}]', '', 'g'))`,
  );

export const people = pgTable(
  'people',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null until a founder sets up their company. */
    companyId: uuid().references(() => companies.id),
    role: text({ enum: ROLES }).notNull(),
    /** The legal name, for legal records. Everywhere else a person goes by `displayName`. */
    name: text().notNull(),
    socialName: text(),
    displayName: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(social_name, name)`),
    email: text(),
    pis: text(),
    cpf: text(),
    employeeNumber: text(),
    jobTitle: text(),
    phone: text(),
    active: boolean().notNull().default(true),
    /** An ex-employee with an open application, who signs in with a candidate's rights. */
    reapplying: boolean().notNull().default(false),
    /** All their applications ended without a hiring. It is stored so that one index counts the candidates. */
    turnedDown: boolean().notNull().default(false),
    lastAppliedAt: timestamp({ withTimezone: true, precision: 3 }),
    notifyEmail: boolean().notNull().default(true),
    language: text({ enum: LANGUAGES }).notNull().default('pt'),
    sessionEpoch: integer().notNull().default(0),
    faceEnrolledAt: timestamp({ withTimezone: true }),
    /** Outlives the template, so that punches queued before it was erased still sync. */
    everEnrolled: boolean().notNull().default(false),
    selfEnrollmentAllowed: boolean().notNull().default(false),
    faceMismatches: integer().notNull().default(0),
    faceBlockedUntil: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    sortName: text().notNull().generatedAlwaysAs(folded('coalesce(social_name, name)')),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`${folded("name || coalesce(' ' || social_name, '')")} || ' ' || coalesce(email, '') || ' ' || coalesce(pis, '') || ' ' || coalesce(cpf, '') || ' ' || lower(coalesce(employee_number, ''))`,
      ),
    /** What a search of candidates also finds. It is here and not in their profile, so that a search needs no join. */
    profileSearchText: text().notNull().default(''),
  },
  // A unique index that is named after an error code is answered with that error. These are partial so that
  // PostgreSQL does not count their columns as keys: a punch would have to wait for any edit that sets a key.
  (table) => [
    uniqueIndex('email_taken')
      .on(table.email, table.companyId)
      .where(sql`email is not null`),
    uniqueIndex('pis_taken')
      .on(table.companyId, table.pis)
      .where(sql`pis is not null`),
    uniqueIndex('cpf_taken')
      .on(table.companyId, table.cpf)
      .where(sql`cpf is not null`),
    uniqueIndex('employee_number_taken')
      .on(table.companyId, table.employeeNumber)
      .where(sql`employee_number is not null`),
    index('people_by_name').on(table.companyId, table.sortName, table.id),
    index('people_by_role_and_date').on(table.companyId, table.role, table.createdAt, table.id),
    index('people_by_application_date').on(
      table.companyId,
      sql`coalesce(last_applied_at, created_at)`,
      table.id,
    ),
    index('candidates_in_process')
      .on(table.companyId)
      .where(sql`(role = 'candidate' and active or reapplying) and not turned_down`),
  ],
);
