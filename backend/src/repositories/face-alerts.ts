import { type FaceAlerts, MAX_FACE_ALERTS, MIN_DOUBTFUL_CHECKS } from '@batente/domain';
import { and, count, desc, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, onlyRow } from '../db/connection.ts';
import { faceTemplates } from '../db/schema/faces.ts';
import { people } from '../db/schema/people.ts';

const TEMPLATES_PER_READ = 250;

/** The templates of a person's colleagues, a few at a time so that comparing them holds up no other request. */
export async function* templatesOfColleagues(
  db: Database,
  companyId: string,
  personId: string,
): AsyncGenerator<{ personId: string; encryptedVector: string; engine: string | null }> {
  let after: string | undefined;
  do {
    const rows = await db
      .select({
        personId: people.id,
        encryptedVector: faceTemplates.encryptedVector,
        engine: faceTemplates.engine,
      })
      .from(faceTemplates)
      .innerJoin(people, eq(people.id, faceTemplates.personId))
      .where(
        and(
          eq(people.companyId, companyId),
          ne(people.id, personId),
          after ? gt(faceTemplates.personId, after) : undefined,
        ),
      )
      .orderBy(faceTemplates.personId)
      .limit(TEMPLATES_PER_READ);
    yield* rows;
    after = rows[TEMPLATES_PER_READ - 1]?.personId;
  } while (after);
}

export async function clearLookalike(db: Database, personId: string): Promise<void> {
  await db.update(faceTemplates).set({ lookalikeId: null }).where(eq(faceTemplates.personId, personId));
}

export async function countLookalikes(db: Database, companyId: string): Promise<number> {
  const rows = await db
    .select({ pairs: count() })
    .from(faceTemplates)
    .innerJoin(people, eq(people.id, faceTemplates.personId))
    .where(and(eq(people.companyId, companyId), isNotNull(faceTemplates.lookalikeId)));
  return onlyRow(rows).pairs;
}

export async function findLookalikes(db: Database, companyId: string): Promise<FaceAlerts['lookalikes']> {
  const colleagues = alias(people, 'colleagues');
  const rows = await db
    .select({
      person: { id: people.id, name: people.displayName },
      colleague: { id: colleagues.id, name: colleagues.displayName },
      score: faceTemplates.lookalikeScore,
      enrolledAt: faceTemplates.consentedAt,
    })
    .from(faceTemplates)
    .innerJoin(people, eq(people.id, faceTemplates.personId))
    .innerJoin(colleagues, eq(colleagues.id, faceTemplates.lookalikeId))
    .where(eq(people.companyId, companyId))
    .orderBy(desc(faceTemplates.lookalikeScore), people.id)
    .limit(MAX_FACE_ALERTS);
  return rows.map((row) => ({ ...row, score: row.score ?? 0, enrolledAt: row.enrolledAt.toISOString() }));
}

export async function findDoubtfulPeople(
  db: Database,
  companyId: string,
  since: Date,
): Promise<FaceAlerts['doubtful']> {
  // Each flag has a partial index, which is used only if the condition is written as the index has it.
  const { rows } = await db.execute<FaceAlerts['doubtful'][number]>(sql`
    with doubtful as (
      select person_id, count(*)::int as punches from punches
      where company_id = ${companyId} and at >= ${since}
        and (flags @> '{face_misses}' or flags @> '{face_abrupt}' or flags @> '{badge_only}')
      group by person_id having count(*) >= ${MIN_DOUBTFUL_CHECKS}
    )
    select id, display_name as name, doubtful.punches as "doubtfulPunches",
      (select count(*)::int from punches
       where person_id = people.id and at >= ${since} and method in ('face', 'badge')) as punches
    from doubtful join people on people.id = doubtful.person_id and active
    order by doubtful.punches desc, sort_name, id limit ${MAX_FACE_ALERTS}`);
  return rows;
}

export async function findSharedDevices(
  db: Database,
  companyId: string,
  since: Date,
): Promise<FaceAlerts['sharedDevices']> {
  const { rows } = await db.execute<FaceAlerts['sharedDevices'][number]>(sql`
    select device_id as "deviceId",
      json_agg(json_build_object('id', id, 'name', display_name, 'punches', punches) order by punches desc, sort_name) as people
    from people, lateral (
      select device_id, count(*) as punches from punches
      where person_id = people.id and at >= ${since} and method <> 'import' group by device_id
    ) as used
    where company_id = ${companyId}
      and device_id not in (select id::text from companions where company_id = ${companyId})
    group by device_id having count(*) > 1
    order by count(*) desc, device_id limit ${MAX_FACE_ALERTS}`);
  return rows;
}
