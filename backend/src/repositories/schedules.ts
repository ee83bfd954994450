import type { Dated, ScheduleCycle } from '@batente/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { schedules, scheduleVersions } from '../db/schema/schedules.ts';

export interface ScheduleHistory {
  id: string;
  name: string;
  archived: boolean;
  versions: Dated<ScheduleCycle>[];
}

/** By name, archived ones included. */
export function findSchedules(db: Database, companyId: string, id?: string): Promise<ScheduleHistory[]> {
  const { hours, effectiveOn, changed } = scheduleVersions;
  return db
    .select({
      id: schedules.id,
      name: schedules.name,
      archived: schedules.archived,
      versions: sql<Dated<ScheduleCycle>[]>`jsonb_agg(
        ${hours} || jsonb_build_object('effectiveOn', ${effectiveOn}, 'changed', ${changed}) order by ${effectiveOn})`,
    })
    .from(schedules)
    .innerJoin(scheduleVersions, eq(scheduleVersions.scheduleId, schedules.id))
    .where(and(eq(schedules.companyId, companyId), id ? eq(schedules.id, id) : undefined))
    .groupBy(schedules.id)
    .orderBy(schedules.name, schedules.id);
}

/** Adds the schedule, or replaces it and all its versions. */
export async function saveSchedule(
  db: Database,
  companyId: string,
  { id, versions, ...details }: ScheduleHistory,
): Promise<void> {
  await db
    .insert(schedules)
    .values({ id, companyId, ...details })
    .onConflictDoUpdate({ target: schedules.id, set: details });
  await db.delete(scheduleVersions).where(eq(scheduleVersions.scheduleId, id));
  await db
    .insert(scheduleVersions)
    .values(
      versions.map(({ effectiveOn, changed, ...hours }) => ({ scheduleId: id, effectiveOn, changed, hours })),
    );
}
