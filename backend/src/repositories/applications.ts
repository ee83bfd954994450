import { OPEN_STAGES, type Stage } from '@batente/domain';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray, isAmong } from '../db/expressions.ts';
import { applications, openings } from '../db/schema/hiring.ts';
import { people } from '../db/schema/people.ts';

export type ApplicationRow = typeof applications.$inferSelect & { title: string };

const isOpen = inArray(applications.stage, OPEN_STAGES);

export interface ApplicationFilter {
  ids?: string[];
  personIds?: string[];
  openingId?: string;
  stage?: Stage;
}

/** Those still open come first, then those that ended in a hiring, and within each the newest. */
export const APPLICATION_ORDER =
  "stage = 'not_selected', stage = 'hired', applications.created_at desc, title";

export function findApplications(
  db: Database,
  companyId: string,
  { ids, personIds, openingId, stage }: ApplicationFilter,
): Promise<ApplicationRow[]> {
  return db
    .select({ ...getTableColumns(applications), title: openings.title })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .where(
      and(
        eq(openings.companyId, companyId),
        ids && isAmong(applications.id, ids),
        personIds && isAmong(applications.personId, personIds),
        openingId ? eq(openings.id, openingId) : undefined,
        stage && eq(applications.stage, stage),
      ),
    )
    .orderBy(sql.raw(APPLICATION_ORDER));
}

/** One that ended without a hiring starts over. Returns the people who were not already applying for the opening. */
export async function startApplications(
  db: Database,
  openingId: string,
  personIds: string[],
  stage: Stage,
  now: Date,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    with started as (
      insert into applications (person_id, opening_id, stage, created_at, stage_changed_at)
      select unnest(${idArray(personIds)}), ${openingId}, ${stage}, ${now}, ${now}
      on conflict (person_id, opening_id) where stage <> 'hired' do update
        set stage = excluded.stage, withdrawn = false, created_at = ${now}, stage_changed_at = ${now}
        where applications.stage = 'not_selected'
      returning person_id
    )
    update people set last_applied_at = ${now} where id in (select person_id from started) returning id`);
  return rows.map(({ id }) => id);
}

export async function updateStages(
  db: Database,
  ids: string[],
  { stage, withdrawn = false }: { stage: Stage; withdrawn?: boolean },
  stageChangedAt: Date,
): Promise<void> {
  await db
    .update(applications)
    .set({ stage, withdrawn, stageChangedAt })
    .where(isAmong(applications.id, ids));
}

/** Skips an application that HR has locked: HR's change may be waiting for this person's lock, which would deadlock. */
export async function moveInvitedToReview(
  db: Database,
  personId: string,
  stageChangedAt: Date,
): Promise<void> {
  const invited = db
    .select({ id: applications.id })
    .from(applications)
    .where(and(eq(applications.personId, personId), eq(applications.stage, 'invited')))
    .for('update', { skipLocked: true });
  await db
    .update(applications)
    .set({ stage: 'in_review', stageChangedAt })
    .where(inArray(applications.id, invited));
}

export async function deleteApplication(db: Database, id: string): Promise<void> {
  await db.delete(applications).where(eq(applications.id, id));
}

/**
 * Brings `people.reapplying` in line with these people's applications, and returns those for whom it became true.
 * They sign in afresh, since a phone from their time as an employee may be in other hands by now.
 */
export async function updateReapplying(db: Database, personIds: string[]): Promise<string[]> {
  const isReapplying = sql`(role <> 'candidate' and not active
    and exists (select from ${applications} where person_id = people.id and ${isOpen}))`;
  const changed = await db
    .update(people)
    .set({ reapplying: sql`not reapplying`, sessionEpoch: sql`session_epoch + (not reapplying)::int` })
    .where(and(isAmong(people.id, personIds), sql`reapplying <> ${isReapplying}`))
    .returning({ id: people.id, reapplying: people.reapplying });
  return changed.filter((person) => person.reapplying).map(({ id }) => id);
}

/** Brings `people.turnedDown` in line with these people's applications. */
export async function updateTurnedDown(db: Database, personIds: string[]): Promise<void> {
  const isTurnedDown = sql`((select every(stage = 'not_selected') from applications where person_id = people.id) is true)`;
  await db
    .update(people)
    .set({ turnedDown: sql`not turned_down` })
    .where(and(isAmong(people.id, personIds), sql`turned_down <> ${isTurnedDown}`));
}
