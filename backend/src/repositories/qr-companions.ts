import { and, eq, getTableColumns, gt, inArray, isNull, lte } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { companies } from '../db/schema/companies.ts';
import { companions, pairingOffers } from '../db/schema/qr.ts';
import { sites } from '../db/schema/sites.ts';

type OfferRow = typeof pairingOffers.$inferSelect;
type CompanionRow = typeof companions.$inferSelect;
type CompanionAtSite = CompanionRow & { siteName: string };

export interface CompanionPlace extends Pick<
  CompanionAtSite,
  'companyId' | 'siteId' | 'siteName' | 'sharedClock'
> {
  timezone: string;
}

const notRevoked = isNull(companions.revokedAt);

export async function insertOffer(db: Database, offer: Omit<OfferRow, 'id'>): Promise<OfferRow> {
  return onlyRow(await db.insert(pairingOffers).values(offer).returning());
}

export async function deleteExpiredOffers(db: Database, now: Date): Promise<void> {
  await db.delete(pairingOffers).where(lte(pairingOffers.expiresAt, now));
}

export async function deleteOffersOfSite(db: Database, siteId: string): Promise<void> {
  await db.delete(pairingOffers).where(eq(pairingOffers.siteId, siteId));
}

/** Of two devices that send one code together, only one gets the row. */
export async function takeOffer(db: Database, codeDigest: string, now: Date): Promise<OfferRow | undefined> {
  const [offer] = await db
    .delete(pairingOffers)
    .where(and(eq(pairingOffers.codeDigest, codeDigest), gt(pairingOffers.expiresAt, now)))
    .returning();
  return offer;
}

export async function insertCompanion(
  db: Database,
  companion: typeof companions.$inferInsert,
): Promise<void> {
  await db.insert(companions).values(companion);
}

export function findPairedCompanions(db: Database, companyId: string): Promise<CompanionRow[]> {
  return db
    .select()
    .from(companions)
    .where(and(eq(companions.companyId, companyId), notRevoked))
    .orderBy(companions.name, companions.id);
}

/** Revoked ones too. */
export function findCompanions(db: Database, companyId: string, ids: string[]): Promise<CompanionAtSite[]> {
  return db
    .select({ ...getTableColumns(companions), siteName: sites.name })
    .from(companions)
    .innerJoin(sites, eq(sites.id, companions.siteId))
    .where(and(eq(companions.companyId, companyId), inArray(companions.id, ids)));
}

/** Notes that a companion was seen and tells where it stands. Undefined once it is revoked. */
export async function touchCompanion(
  db: Database,
  id: string,
  now: Date,
  waitingPunches?: number,
): Promise<CompanionPlace | undefined> {
  const [place] = await db
    .update(companions)
    .set({ lastSeenAt: now, waitingPunches })
    .from(sites)
    .innerJoin(companies, eq(companies.id, sites.companyId))
    .where(and(eq(companions.id, id), eq(sites.id, companions.siteId), notRevoked))
    .returning({
      companyId: sites.companyId,
      siteId: sites.id,
      siteName: sites.name,
      timezone: companies.timezone,
      sharedClock: companions.sharedClock,
    });
  return place;
}

export async function wasSiteDeleted(db: Database, companionId: string): Promise<boolean> {
  const [site] = await db
    .select({ archived: sites.archived })
    .from(companions)
    .innerJoin(sites, eq(sites.id, companions.siteId))
    .where(eq(companions.id, companionId));
  return site?.archived ?? false;
}

/** Revokes one companion or all of a site's, and answers with those that were still paired. */
export function revokeCompanions(
  db: Database,
  companyId: string,
  which: { id: string } | { siteId: string },
  now: Date,
): Promise<{ name: string }[]> {
  const chosen = 'id' in which ? eq(companions.id, which.id) : eq(companions.siteId, which.siteId);
  return db
    .update(companions)
    .set({ revokedAt: now })
    .where(and(eq(companions.companyId, companyId), chosen, notRevoked))
    .returning({ name: companions.name });
}
