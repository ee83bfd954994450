import {
  allowedSites,
  DAY_MS,
  type Site,
  siteAsOf,
  termsOn,
  wallClock,
  wasDeletedBy,
  workZoneOn,
} from '@batente/domain';
import type { BatchFacts, PunchOwner } from '../../repositories/ledger-facts.ts';

interface PunchTerms {
  zone: string;
  establishmentId: string;
  siteIds: string[];
}

/** Where a person was employed at a moment. The zone is their schedule's, else the company's. */
export function termsAt(
  owner: PunchOwner,
  { company, scheduleZones }: BatchFacts,
  moment: number,
): PunchTerms {
  const { date } = wallClock(company.timezone, moment);
  const { scheduleId, establishmentId, siteIds } = termsOn(owner.terms, date);
  const version = scheduleZones.findLast(
    (each) => each.scheduleId === scheduleId && each.effectiveOn <= date,
  );
  return { zone: workZoneOn(company, version, date), establishmentId, siteIds };
}

/** The sites that a person was allowed at a moment, or `graceMs` before it, as they were at that moment. */
export function allowedSitesAt(
  owner: PunchOwner,
  facts: BatchFacts,
  moment: number,
  graceMs: number,
): Site[] {
  // A time from before the company was set up is wrong, and cannot tell which sites had been added.
  const addedBy = moment < facts.company.createdAt ? Infinity : moment;
  const sites = facts.sites.filter((site) => (site.createdAt ?? 0) <= addedBy && !wasDeletedBy(site, moment));
  const allowed = [...new Set([moment, moment - graceMs])].flatMap((each) =>
    allowedSites(sites, termsAt(owner, facts, each).siteIds),
  );
  // Terms are dated by the day, so a site deleted at noon is already gone from them that morning. In its last 24 hours
  // it is therefore allowed for everyone.
  const justDeleted = sites.filter((site) => wasDeletedBy(site, moment + DAY_MS));
  return [...new Set([...allowed, ...justDeleted])].map((site) => siteAsOf(site, moment));
}
