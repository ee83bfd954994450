import type { Schedule, ScheduleAssignment, ScheduleVersion } from '@batente/domain';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { scheduleAssignments, schedules, scheduleVersions } from '../db/schema/schedules.ts';

type ScheduleRow = typeof schedules.$inferSelect;

export async function findSchedules(db: Database, companyId: string): Promise<Schedule[]> {
  const rows = await db
    .selectDistinctOn([schedules.name, schedules.id], {
      id: schedules.id,
      name: schedules.name,
      effectiveOn: scheduleVersions.effectiveOn,
      hours: scheduleVersions.hours,
    })
    .from(schedules)
    .innerJoin(scheduleVersions, eq(scheduleVersions.scheduleId, schedules.id))
    .where(and(eq(schedules.companyId, companyId), eq(schedules.archived, false)))
    .orderBy(schedules.name, schedules.id, desc(scheduleVersions.effectiveOn));
  return rows.map(({ hours, ...schedule }) => ({ ...schedule, ...hours }));
}

export async function insertSchedule(db: Database, companyId: string, name: string): Promise<ScheduleRow> {
  return onlyRow(await db.insert(schedules).values({ companyId, name }).returning());
}

export async function updateSchedule(
  db: Database,
  companyId: string,
  id: string,
  changes: { name: string } | { archived: true },
): Promise<ScheduleRow | undefined> {
  const [schedule] = await db
    .update(schedules)
    .set(changes)
    .where(and(eq(schedules.companyId, companyId), eq(schedules.id, id), eq(schedules.archived, false)))
    .returning();
  return schedule;
}

/** The version holds from its date on, in place of any that were to start then or later. */
export async function putVersion(db: Database, scheduleId: string, version: ScheduleVersion): Promise<void> {
  await db
    .delete(scheduleVersions)
    .where(
      and(
        eq(scheduleVersions.scheduleId, scheduleId),
        gte(scheduleVersions.effectiveOn, version.effectiveOn),
      ),
    );
  await db.insert(scheduleVersions).values({ scheduleId, ...version });
}

/** The assignment holds from its date on, in place of any that were to start then or later. */
export async function putAssignment(
  db: Database,
  personId: string,
  assignment: ScheduleAssignment,
): Promise<void> {
  await db
    .delete(scheduleAssignments)
    .where(
      and(
        eq(scheduleAssignments.personId, personId),
        gte(scheduleAssignments.effectiveOn, assignment.effectiveOn),
      ),
    );
  await db.insert(scheduleAssignments).values({ personId, ...assignment });
}

/** In date order, archived schedules included. */
export function findVersions(
  db: Database,
  companyId: string,
): Promise<(ScheduleVersion & { scheduleId: string })[]> {
  return db
    .select({
      scheduleId: schedules.id,
      effectiveOn: scheduleVersions.effectiveOn,
      hours: scheduleVersions.hours,
    })
    .from(scheduleVersions)
    .innerJoin(schedules, eq(schedules.id, scheduleVersions.scheduleId))
    .where(eq(schedules.companyId, companyId))
    .orderBy(scheduleVersions.effectiveOn);
}

/** Each distinct history of assignments, in date order, with who has it. For one person or the whole company. */
export async function findHistories(
  db: Database,
  companyId: string,
  personId?: string,
): Promise<{ assignments: ScheduleAssignment[]; personIds: string[] }[]> {
  const { rows } = await db.execute<{ assignments: ScheduleAssignment[]; personIds: string[] }>(sql`
    select history::json as assignments, json_agg(person_id) as "personIds" from (
      select person_id,
        json_agg(json_build_object('effectiveOn', effective_on, 'scheduleId', assignment.schedule_id) order by effective_on)::text as history
      from ${scheduleAssignments} as assignment join ${people} on ${people.id} = person_id
      where ${and(eq(people.companyId, companyId), personId ? eq(people.id, personId) : undefined)}
      group by person_id
    ) as histories group by history`);
  return rows;
}
