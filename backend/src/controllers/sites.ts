import type { siteRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { addSite, archiveSite, changeSite, listSites, mapTiles } from '../services/sites.ts';

export const siteController: Controller<typeof siteRoutes> = {
  getMapTiles: ({ context }) => mapTiles(context),
  listSites: ({ context, actor }) => listSites(context, actor),
  createSite: ({ context, actor, body }) => addSite(context, actor, body),
  updateSite: ({ context, actor, params, body }) => changeSite(context, actor, params.id, body),
  deleteSite: ({ context, actor, params }) => archiveSite(context, actor, params.id),
};
