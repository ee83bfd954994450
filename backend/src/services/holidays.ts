import type { Database } from '../db/connection.ts';

/** The dates from `from` to `to` that are holidays for someone who works at these sites. */
export async function holidayDates(
  db: Database,
  person: { companyId: string; siteIds: string[] },
  from: string,
  to: string,
): Promise<string[]> {
  void [db, person, from, to];
  return [];
}
