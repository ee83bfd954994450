export interface CompanyZones {
  /** Today's zone. */
  timezone: string;
  /** Oldest first. Each held up to, and not including, its date. */
  formerZones: { timezone: string; until: string }[];
}

export function companyZoneOn(company: CompanyZones, date: string): string {
  return (company.formerZones.find(({ until }) => date < until) ?? company).timezone;
}
