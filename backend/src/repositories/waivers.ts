import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { holidayWaivers, restWaivers } from '../db/schema/closings.ts';

const TABLES = { rest_waiver: restWaivers, holiday_waiver: holidayWaivers };
export type WaiverKind = keyof typeof TABLES;

export type Waiver = typeof restWaivers.$inferSelect;

export function findWaivers(
  db: Database,
  kind: WaiverKind,
  personIds: string[],
  { from, to }: { from: string; to: string },
): Promise<Waiver[]> {
  const table = TABLES[kind];
  return db
    .select()
    .from(table)
    .where(and(isAmong(table.personId, personIds), between(table.date, from, to)));
}

export async function setWaiver(
  db: Database,
  kind: WaiverKind,
  { personId, date }: Waiver,
  waived: boolean,
): Promise<void> {
  const table = TABLES[kind];
  if (waived) await db.insert(table).values({ personId, date }).onConflictDoNothing();
  else await db.delete(table).where(and(eq(table.personId, personId), eq(table.date, date)));
}
