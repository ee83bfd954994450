import haversineDistance from 'haversine-distance';
import type { Site } from './contract.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Fix extends Coordinates {
  accuracyM: number;
}

export interface Placement {
  /** The nearest site that holds the fix or, when none does, the nearest of all. */
  site: Site;
  distanceM: number;
  outside: boolean;
}

/** A person with no sites chosen is allowed all of the company's. */
export function allowedSites<S extends Site>(companySites: S[], chosenIds: string[]): S[] {
  return chosenIds.length === 0 ? companySites : companySites.filter((site) => chosenIds.includes(site.id));
}

/** Null when there is no site to be inside or outside of. */
export function placeAmong(sites: Site[], fix: Fix): Placement | null {
  const placements = sites.map((site) => {
    const distanceM = haversineDistance([fix.lng, fix.lat], [site.lng, site.lat]);
    return { site, distanceM, outside: distanceM > site.radiusM + fix.accuracyM };
  });
  return (
    placements.sort((a, b) => Number(a.outside) - Number(b.outside) || a.distanceM - b.distanceM)[0] ?? null
  );
}
