import {
  type Page,
  type Schedule,
  type ScheduleCycle,
  type ScheduleFields,
  toScheduleCycle,
  toScheduleVersion,
  versionOn,
  withScheduleChange,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import { findSchedules, saveSchedule, type ScheduleHistory } from '../repositories/schedules.ts';
import { todayAt } from './access.ts';
import { revisionOf } from './revisions.ts';
import { announceNewShifts } from './rota/announcements.ts';
import { versionedRecords } from './versioned-records.ts';

const schedules = versionedRecords<ScheduleCycle>('schedule', findSchedules, saveSchedule);

function toSchedule(schedule: ScheduleHistory, date: string): Schedule {
  const versions = schedule.versions.map(toScheduleVersion);
  return { ...schedule, ...versionOn(versions, date), versions, revision: revisionOf(schedule) };
}

export async function listSchedules(context: Context, actor: Actor): Promise<Page<Schedule>> {
  const today = todayAt(context, actor.company);
  const items = (await schedules.list(context, actor)).map((schedule) => toSchedule(schedule, today));
  return { items, nextCursor: null };
}

export async function addSchedule(context: Context, actor: Actor, fields: ScheduleFields): Promise<Schedule> {
  const schedule = await schedules.add(context, actor, fields.name, toScheduleCycle(fields));
  return toSchedule(schedule, todayAt(context, actor.company));
}

export function changeSchedule(
  context: Context,
  actor: Actor,
  id: string,
  fields: ScheduleFields,
): Promise<Schedule> {
  const request = { ...fields, id, effectiveOn: fields.effectiveOn ?? todayAt(context, actor.company) };
  return inTransaction(context, async (context) => {
    const { before, after } = await schedules.change(context, actor, request, (versions) =>
      withScheduleChange(versions, request.effectiveOn, toScheduleCycle(fields)),
    );
    await announceNewShifts(context, actor, request, before.versions, after.versions);
    return toSchedule(after, request.effectiveOn);
  });
}

export function removeScheduleVersion(
  context: Context,
  actor: Actor,
  id: string,
  effectiveOn: string,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const { before, after } = await schedules.removeVersion(context, actor, id, effectiveOn);
    await announceNewShifts(context, actor, { id, effectiveOn }, before.versions, after.versions);
  });
}

export const archiveSchedule = schedules.archive;
