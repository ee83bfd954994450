import type { Site, SiteFields } from '@batente/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { sites } from '../db/schema/sites.ts';

const siteColumns = {
  id: sites.id,
  name: sites.name,
  lat: sites.lat,
  lng: sites.lng,
  radiusM: sites.radiusM,
};

const inUseBy = (companyId: string): SQL | undefined =>
  and(eq(sites.companyId, companyId), eq(sites.archived, false));

export function findSites(db: Database, companyId: string): Promise<Site[]> {
  return db.select(siteColumns).from(sites).where(inUseBy(companyId)).orderBy(sites.name);
}

/** The site cannot be archived until the transaction ends. */
export async function lockSite(db: Database, companyId: string, id: string): Promise<Site | undefined> {
  const [site] = await db
    .select(siteColumns)
    .from(sites)
    .where(and(inUseBy(companyId), eq(sites.id, id)))
    .for('share');
  return site;
}

export async function insertSite(
  db: Database,
  companyId: string,
  fields: SiteFields,
  createdAt: Date,
): Promise<Site> {
  return onlyRow(
    await db
      .insert(sites)
      .values({ ...fields, companyId, createdAt })
      .returning(siteColumns),
  );
}

export async function updateSite(
  db: Database,
  companyId: string,
  id: string,
  changes: SiteFields | { archived: true },
  now: Date,
): Promise<Site | undefined> {
  const formerVersions = sql`former_versions || jsonb_build_object(
    'name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m, 'until', ${now.getTime()}::int8)`;
  const [site] = await db
    .update(sites)
    .set({ ...changes, formerVersions })
    .where(and(inUseBy(companyId), eq(sites.id, id)))
    .returning(siteColumns);
  return site;
}
