import {
  dayOfDate,
  excusesTime,
  type Justification,
  type JustificationQuery,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import {
  countJustifications,
  findJustifications,
  type JustificationRow,
  pageOfJustifications,
} from '../../repositories/justifications.ts';
import { findActiveHr } from '../../repositories/people.ts';
import { orNotFound, visiblePerson } from '../access.ts';
import { timeAt } from '../days/time-at.ts';
import { loadCalendars } from '../timesheet/calendars.ts';
import { describeUploads } from '../uploads.ts';

/** Whose justifications an HR manager may not decide: their own, while the company has another. */
async function barredPersonId({ db }: Context, actor: Actor): Promise<string | undefined> {
  return (await findActiveHr(db, actor.companyId)).length > 1 ? actor.id : undefined;
}

export async function describeJustifications(
  context: Context,
  actor: Actor,
  rows: JustificationRow[],
): Promise<Justification[]> {
  if (rows.length === 0) return [];
  const isHr = actor.role === 'hr';
  const [calendarOf, files, barred] = await Promise.all([
    loadCalendars(context.db, actor.company, [...new Set(rows.map((row) => row.personId))]),
    describeUploads(
      context,
      rows.flatMap((row) => row.attachments),
    ),
    isHr && barredPersonId(context, actor),
  ]);
  return rows.map((row) => {
    const { zone } = calendarOf(row.personId)(dayOfDate(row.date));
    const timeOf = (minute: number | null): string | null => (minute === null ? null : timeAt(zone, minute));
    return {
      ...row,
      files: files.filter(({ id }) => row.attachments.includes(id)),
      addedTime: timeOf(row.addedMinute),
      disregardedTime: timeOf(row.disregardedMinute),
      excusesTime: excusesTime(row),
      canDecide: isHr && row.state === 'pending' && row.personId !== barred,
      createdAt: row.createdAt.toISOString(),
      decidedAt: row.decidedAt?.toISOString() ?? null,
    };
  });
}

export async function readJustification(context: Context, actor: Actor, id: string): Promise<Justification> {
  const rows = await findJustifications(context.db, { companyId: actor.companyId, id });
  return orNotFound((await describeJustifications(context, actor, rows))[0]);
}

export async function listJustifications(
  context: Context,
  actor: Actor,
  query: JustificationQuery,
): Promise<Page<Justification>> {
  const personId = query.personId ?? (actor.role === 'hr' ? undefined : actor.id);
  const whose = personId
    ? { personIds: [(await visiblePerson(context, actor, personId)).id] }
    : { exceptPersonId: query.state === 'pending' ? await barredPersonId(context, actor) : undefined };
  const { items, nextCursor } = await pageOfJustifications(context.db, {
    ...query,
    ...whose,
    companyId: actor.companyId,
  });
  return { items: await describeJustifications(context, actor, items), nextCursor };
}

export async function countPending(context: Context, actor: Actor): Promise<{ count: number }> {
  const exceptPersonId = await barredPersonId(context, actor);
  return {
    count: await countJustifications(context.db, {
      companyId: actor.companyId,
      state: 'pending',
      exceptPersonId,
    }),
  };
}

/** All of a person's justifications, for their data download. */
export async function ownJustifications(context: Context, person: Actor): Promise<Justification[]> {
  const rows = await findJustifications(context.db, { companyId: person.companyId, personIds: [person.id] });
  return describeJustifications(context, person, rows);
}
