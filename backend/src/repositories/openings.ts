import type { Stage } from '@batente/domain';
import { and, count, desc, eq, getTableColumns, ne, or, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { applications, openings } from '../db/schema/hiring.ts';
import { people } from '../db/schema/people.ts';

export type OpeningRow = typeof openings.$inferSelect;
type OpeningValues = typeof openings.$inferInsert;

const unlessArchived = (record: 'team' | 'site' | 'schedule' | 'checklist'): SQL<string | null> =>
  sql`${sql.raw(`(select id from ${record}s where id = openings.${record}_id and not archived)`)}`;

/** The open ones first, and then the newest. */
export function findOpenings(db: Database, companyId: string): Promise<OpeningRow[]> {
  return db
    .select({
      ...getTableColumns(openings),
      teamId: unlessArchived('team'),
      siteId: unlessArchived('site'),
      scheduleId: unlessArchived('schedule'),
      checklistId: unlessArchived('checklist'),
    })
    .from(openings)
    .where(eq(openings.companyId, companyId))
    .orderBy(openings.closed, desc(openings.createdAt), openings.title);
}

/** Those of the open openings, the one last applied for first. */
export async function findTitles(db: Database, companyId: string): Promise<string[]> {
  const rows = await db
    .select({ title: openings.title })
    .from(openings)
    .leftJoin(applications, eq(applications.openingId, openings.id))
    .where(and(eq(openings.companyId, companyId), eq(openings.closed, false)))
    .groupBy(openings.id)
    .orderBy(desc(sql`coalesce(max(${applications.createdAt}), ${openings.createdAt})`));
  return rows.map(({ title }) => title);
}

/** Archived candidates are left out. */
export function countApplications(
  db: Database,
  companyId: string,
): Promise<{ openingId: string; stage: Stage; size: number }[]> {
  const { openingId, stage } = applications;
  return db
    .select({ openingId, stage, size: count() })
    .from(applications)
    .innerJoin(people, eq(people.id, applications.personId))
    .where(and(eq(people.companyId, companyId), or(eq(people.active, true), ne(people.role, 'candidate'))))
    .groupBy(openingId, stage);
}

export async function hasApplications(db: Database, openingId: string): Promise<boolean> {
  return (await db.$count(applications, eq(applications.openingId, openingId))) > 0;
}

export async function insertOpening(db: Database, values: OpeningValues): Promise<OpeningRow> {
  return onlyRow(await db.insert(openings).values(values).returning());
}

export async function updateOpening(
  db: Database,
  id: string,
  changes: Partial<OpeningValues>,
): Promise<void> {
  await db.update(openings).set(changes).where(eq(openings.id, id));
}

export async function deleteOpening(db: Database, id: string): Promise<void> {
  await db.delete(openings).where(eq(openings.id, id));
}
