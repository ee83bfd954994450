import { and, eq } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { holidays } from '../db/schema/days.ts';

type HolidayRow = typeof holidays.$inferSelect;

export function findHolidays(db: Database, companyId: string): Promise<HolidayRow[]> {
  return db
    .select()
    .from(holidays)
    .where(eq(holidays.companyId, companyId))
    .orderBy(holidays.date, holidays.name);
}

export async function insertHoliday(db: Database, values: typeof holidays.$inferInsert): Promise<HolidayRow> {
  return onlyRow(await db.insert(holidays).values(values).returning());
}

export async function deleteHoliday(
  db: Database,
  companyId: string,
  id: string,
): Promise<HolidayRow | undefined> {
  const [holiday] = await db
    .delete(holidays)
    .where(and(eq(holidays.companyId, companyId), eq(holidays.id, id)))
    .returning();
  return holiday;
}
