import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { holidays } from '../db/schema/days.ts';

type HolidayRow = typeof holidays.$inferSelect;

export function findHolidays(
  db: Database,
  companyId: string,
  from: string,
  to: string,
): Promise<HolidayRow[]> {
  return db
    .select()
    .from(holidays)
    .where(and(eq(holidays.companyId, companyId), between(holidays.date, from, to)))
    .orderBy(holidays.date, holidays.name);
}
