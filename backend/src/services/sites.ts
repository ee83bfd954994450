import type { MapTiles, Page, Site, SiteFields } from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import { findSites, insertSite, removeSiteFromPeople, updateSite } from '../repositories/sites.ts';
import { found, todayAt } from './access.ts';
import { endCompanionsOfSite } from './qr-companions.ts';

export function mapTiles({ settings }: Context): MapTiles {
  return { url: settings.MAP_TILES_URL ?? null, credit: settings.MAP_TILES_CREDIT ?? null };
}

export async function listSites(context: Context, actor: Actor): Promise<Page<Site>> {
  return { items: await findSites(context.db, actor.companyId), nextCursor: null };
}

export function addSite(context: Context, actor: Actor, fields: SiteFields): Promise<Site> {
  return insertSite(context.db, actor.companyId, fields);
}

export async function changeSite(
  context: Context,
  actor: Actor,
  id: string,
  fields: SiteFields,
): Promise<Site> {
  return found(await updateSite(context.db, actor.companyId, id, fields));
}

export function archiveSite(context: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    found(await updateSite(context.db, actor.companyId, id, { archived: true }));
    await removeSiteFromPeople(context.db, actor.companyId, id, todayAt(context, actor.company));
    await endCompanionsOfSite(context, actor, id);
  });
}
