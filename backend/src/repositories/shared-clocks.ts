import {
  and,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { badges } from '../db/schema/badges.ts';
import { companies } from '../db/schema/companies.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { faceTemplates } from '../db/schema/faces.ts';
import { people } from '../db/schema/people.ts';
import { companions } from '../db/schema/qr.ts';
import { termsInForceDuring } from './employment.ts';

type Dates = Record<'from' | 'to', string>;

/** Some of a company's people: those named, those allowed at a site on any of some dates, or both. */
export interface PeopleChoice {
  companyId: string;
  personIds?: string[];
  site?: { id: string } & Dates;
}

interface RosterRow {
  id: string;
  name: string;
  employeeNumber: string | null;
  cpf: string | null;
  badgeDigest: string | null;
  encryptedVector: string | null;
  engine: string | null;
}

/** Someone with no sites chosen is allowed all of them. */
function isAllowedAt(personId: SQLWrapper | string, siteId: SQLWrapper | string, dates: Dates): SQL {
  const { siteIds } = employmentTerms;
  return sql`exists (select from ${employmentTerms} where ${employmentTerms.personId} = ${personId}
    and ${termsInForceDuring(dates)} and (${siteIds} = '{}' or ${siteId} = any(${siteIds})))`;
}

function canClockInAmong({ companyId, personIds, site }: PeopleChoice): SQL | undefined {
  return and(
    eq(people.companyId, companyId),
    eq(people.active, true),
    ne(people.role, 'candidate'),
    or(isNotNull(people.pis), isNotNull(people.cpf)),
    personIds && isAmong(people.id, personIds),
    site && isAllowedAt(people.id, site.id, site),
  );
}

const theirBadge = and(eq(badges.personId, people.id), isNull(badges.revokedAt));
const theirSharedTemplate = and(
  eq(faceTemplates.personId, people.id),
  isNotNull(faceTemplates.sharedClockConsentAt),
);

/** Those of a choice who can clock in, by name. A template comes only with its owner's consent. */
export function findRoster(db: Database, choice: PeopleChoice): Promise<RosterRow[]> {
  return db
    .select({
      id: people.id,
      name: people.displayName,
      employeeNumber: people.employeeNumber,
      cpf: people.cpf,
      badgeDigest: badges.digest,
      encryptedVector: faceTemplates.encryptedVector,
      engine: faceTemplates.engine,
    })
    .from(people)
    .leftJoin(badges, theirBadge)
    .leftJoin(faceTemplates, theirSharedTemplate)
    .where(canClockInAmong(choice))
    .orderBy(people.sortName, people.id);
}

/** Changes whenever what a shared clock holds would, and reads no template. */
export async function findRosterVersion(db: Database, choice: PeopleChoice): Promise<string> {
  const entry = sql`(${people.id}, ${people.displayName}, ${people.employeeNumber}, ${people.cpf}, ${badges.digest}, ${faceTemplates.consentedAt})::text`;
  const rows = await db
    .select({ version: sql<string>`md5(coalesce(string_agg(${entry}, '' order by ${people.id}), ''))` })
    .from(people)
    .leftJoin(badges, theirBadge)
    .leftJoin(faceTemplates, theirSharedTemplate)
    .where(canClockInAmong(choice));
  return onlyRow(rows).version;
}

/** Those who have any mismatches or misses, or a block. */
export function findFaceCounts(
  db: Database,
  choice: PeopleChoice,
  now: Date,
): Promise<{ personId: string; faceMismatches: number; faceBlockedUntil: Date | null; misses: number }[]> {
  const { id: personId, faceMismatches, faceBlockedUntil } = people;
  return db
    .select({ personId, faceMismatches, faceBlockedUntil, misses: faceTemplates.misses })
    .from(people)
    .innerJoin(faceTemplates, theirSharedTemplate)
    .where(
      and(
        canClockInAmong(choice),
        or(gt(faceMismatches, 0), gt(faceBlockedUntil, now), gt(faceTemplates.misses, 0)),
      ),
    );
}

/** Those of these people who are or were the company's staff, with when they let shared clocks hold their template. */
export function findFaceConsents(
  db: Database,
  companyId: string,
  personIds: string[],
): Promise<{ personId: string; consentAt: Date | null }[]> {
  return db
    .select({ personId: people.id, consentAt: faceTemplates.sharedClockConsentAt })
    .from(people)
    .leftJoin(faceTemplates, theirSharedTemplate)
    .where(and(eq(people.companyId, companyId), ne(people.role, 'candidate'), isAmong(people.id, personIds)));
}

/** Answers false if the person has no template. */
export async function recordFaceConsent(db: Database, personId: string, now: Date): Promise<boolean> {
  const { rowCount } = await db
    .update(faceTemplates)
    .set({ sharedClockConsentAt: sql`coalesce(${faceTemplates.sharedClockConsentAt}, ${now})` })
    .where(eq(faceTemplates.personId, personId));
  return Boolean(rowCount);
}

export async function hasSharedClockFor(
  db: Database,
  companyId: string,
  personId: string,
  date: string,
): Promise<boolean> {
  const isInService = and(
    eq(companions.companyId, companyId),
    eq(companions.sharedClock, true),
    isNull(companions.revokedAt),
  );
  const isTheirs = isAllowedAt(personId, companions.siteId, { from: date, to: date });
  return (await db.$count(companions, and(isInService, isTheirs))) > 0;
}

/** Revoked or not. */
export async function findDevice(
  db: Database,
  id: string,
): Promise<(typeof companions.$inferSelect & { timezone: string }) | undefined> {
  const [device] = await db
    .select({ ...getTableColumns(companions), timezone: companies.timezone })
    .from(companions)
    .innerJoin(companies, eq(companies.id, companions.companyId))
    .where(eq(companions.id, id));
  return device;
}

/** Undefined unless the company has that device paired. */
export async function updateMode(
  db: Database,
  companyId: string,
  id: string,
  sharedClock: boolean,
): Promise<{ name: string } | undefined> {
  const [device] = await db
    .update(companions)
    .set({ sharedClock, ...(sharedClock && { everSharedClock: true }) })
    .where(and(eq(companions.companyId, companyId), eq(companions.id, id), isNull(companions.revokedAt)))
    .returning({ name: companions.name });
  return device;
}
