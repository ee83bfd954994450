import type { Site, SiteFields } from './contract.ts';

/** A site with its past. Moments are in milliseconds. */
export interface SiteHistory extends Site {
  /** Null when it is not known. */
  createdAt: number | null;
  archived: boolean;
  /** Oldest first. Each held until the site was next changed or deleted. */
  formerVersions: (SiteFields & { until: number })[];
}

export function siteAsOf(site: SiteHistory, moment: number): Site {
  const { name, lat, lng, radiusM } = site.formerVersions.find(({ until }) => moment < until) ?? site;
  return { id: site.id, name, lat, lng, radiusM };
}

export function wasDeletedBy({ archived, formerVersions }: SiteHistory, moment: number): boolean {
  return archived && formerVersions.every(({ until }) => until <= moment);
}
