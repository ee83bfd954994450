import {
  ApiError,
  type Page,
  type Schedule,
  type ScheduleFields,
  type ScheduleTerm,
  scheduleTerms,
  SINCE_ALWAYS,
  type WorkingHours,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import type { Database } from '../db/connection.ts';
import type { PersonRow } from '../repositories/people.ts';
import {
  findHistories,
  findSchedules,
  findVersions,
  insertSchedule,
  putAssignment,
  putVersion,
  updateSchedule,
} from '../repositories/schedules.ts';
import { orNotFound, todayAt } from './access.ts';

function hoursOf({ days, breakMin, toleranceMin, timezone = null }: ScheduleFields): WorkingHours {
  return { days: days.toSorted((a, b) => a.weekday - b.weekday), breakMin, toleranceMin, timezone };
}

export async function listSchedules(context: Context, actor: Actor): Promise<Page<Schedule>> {
  return { items: await findSchedules(context.db, actor.companyId), nextCursor: null };
}

export function addSchedule(context: Context, actor: Actor, fields: ScheduleFields): Promise<Schedule> {
  return inTransaction(context, async ({ db }) => {
    const { id, name } = await insertSchedule(db, actor.companyId, fields.name);
    await putVersion(db, id, { effectiveOn: SINCE_ALWAYS, hours: hoursOf(fields) });
    return { id, name, effectiveOn: SINCE_ALWAYS, ...hoursOf(fields) };
  });
}

export function changeSchedule(
  context: Context,
  actor: Actor,
  id: string,
  fields: ScheduleFields,
): Promise<Schedule> {
  const effectiveOn = fields.effectiveOn ?? todayAt(context, actor.company);
  return inTransaction(context, async ({ db }) => {
    const { name } = orNotFound(await updateSchedule(db, actor.companyId, id, { name: fields.name }));
    await putVersion(db, id, { effectiveOn, hours: hoursOf(fields) });
    return { id, name, effectiveOn, ...hoursOf(fields) };
  });
}

export async function archiveSchedule(context: Context, actor: Actor, id: string): Promise<void> {
  orNotFound(await updateSchedule(context.db, actor.companyId, id, { archived: true }));
}

/** Records from when a person follows their `scheduleId`. A first schedule also covers all earlier days. */
export async function assignSchedule(
  context: Context,
  actor: Actor,
  { id, scheduleId }: PersonRow,
  from?: string | null,
): Promise<void> {
  const schedules = await findSchedules(context.db, actor.companyId);
  if (scheduleId && !schedules.some((schedule) => schedule.id === scheduleId))
    throw new ApiError('unknown_schedule');
  const isFirst = (await findHistories(context.db, actor.companyId, id)).length === 0;
  const effectiveOn = isFirst ? SINCE_ALWAYS : (from ?? todayAt(context, actor.company));
  await putAssignment(context.db, id, { effectiveOn, scheduleId });
}

/**
 * Looks up the terms of one person, or of anyone in the company.
 * People with the same history get the same array, so that they can share a work calendar.
 */
export async function loadScheduleTerms(
  db: Database,
  companyId: string,
  personId?: string,
): Promise<(personId: string) => ScheduleTerm[]> {
  const versions = await findVersions(db, companyId);
  const termsByPerson = new Map<string, ScheduleTerm[]>();
  for (const { assignments, personIds } of await findHistories(db, companyId, personId)) {
    const terms = scheduleTerms(assignments, versions);
    for (const id of personIds) termsByPerson.set(id, terms);
  }
  const noTerms: ScheduleTerm[] = [];
  return (id) => termsByPerson.get(id) ?? noTerms;
}
