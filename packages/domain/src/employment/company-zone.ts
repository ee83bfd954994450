import { SINCE_ALWAYS } from '../time/dated.ts';

export interface CompanyZones {
  /** Today's zone. */
  timezone: string;
  /** Oldest first. Each held up to, and not including, its date. */
  formerZones: { timezone: string; until: string }[];
}

export function companyZoneOn(company: CompanyZones, date: string): string {
  return (company.formerZones.find(({ until }) => date < until) ?? company).timezone;
}

/** A person's zone is that of their schedule's version on the date, or else the company's. */
export function workZoneOn(
  company: CompanyZones,
  schedule: { timezone: string | null } | null | undefined,
  date: string,
): string {
  return schedule?.timezone ?? companyZoneOn(company, date);
}

/** The zone holds from a date, today or earlier, until the next change of zone. */
export function withCompanyZone(company: CompanyZones, effectiveOn: string, timezone: string): CompanyZones {
  const earlier = company.formerZones.filter(({ until }) => until <= effectiveOn);
  const [replaced, ...later] = company.formerZones.filter(({ until }) => until > effectiveOn);
  if (effectiveOn !== (earlier.at(-1)?.until ?? SINCE_ALWAYS))
    earlier.push({ timezone: companyZoneOn(company, effectiveOn), until: effectiveOn });

  const current = replaced ? company.timezone : timezone;
  const zones = replaced ? [...earlier, { timezone, until: replaced.until }, ...later] : earlier;
  return {
    timezone: current,
    formerZones: zones.filter((zone, index) => zone.timezone !== (zones[index + 1]?.timezone ?? current)),
  };
}
