import type { MapTiles, Page, Site, SiteFields } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { lockCompany } from '../repositories/companies.ts';
import { findSites, insertSite, updateSite } from '../repositories/sites.ts';
import { orNotFound } from './access.ts';
import { audited } from './audit.ts';
import { changeEveryonesTerms } from './people/contracts.ts';
import { endCompanionsOfSite } from './qr-companions.ts';
import { requireRevision, revisionOf } from './revisions.ts';

const withRevision = (site: Site): Site => ({ ...site, revision: revisionOf(site) });

export function mapTiles({ settings }: Context): MapTiles {
  return { url: settings.MAP_TILES_URL ?? null, credit: settings.MAP_TILES_CREDIT ?? null };
}

export async function listSites(context: Context, actor: Actor): Promise<Page<Site>> {
  return { items: (await findSites(context.db, actor.companyId)).map(withRevision), nextCursor: null };
}

export function addSite(context: Context, actor: Actor, fields: SiteFields): Promise<Site> {
  return audited(context, actor, async ({ db, clock }, record) => {
    const site = await insertSite(db, actor.companyId, fields, clock.now());
    record({ action: 'site.created', subject: site.name, after: site });
    return withRevision(site);
  });
}

export function changeSite(context: Context, actor: Actor, id: string, fields: SiteFields): Promise<Site> {
  return audited(context, actor, async ({ db, clock }, record) => {
    await lockCompany(db, actor.companyId);
    const before = orNotFound((await findSites(db, actor.companyId)).find((site) => site.id === id));
    requireRevision(revisionOf(before), fields.revision);
    const after = orNotFound(await updateSite(db, actor.companyId, id, fields, clock.now()));
    record({ action: 'site.changed', subject: after.name, before, after });
    return withRevision(after);
  });
}

export function archiveSite(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async (context, record) => {
    const site = orNotFound(
      await updateSite(context.db, actor.companyId, id, { archived: true }, context.clock.now()),
    );
    await changeEveryonesTerms(context, actor, record, ({ siteIds }) => ({
      siteIds: siteIds.filter((siteId) => siteId !== id),
    }));
    await endCompanionsOfSite(context, actor, id);
    record({ action: 'site.deleted', subject: site.name, before: site });
  });
}
