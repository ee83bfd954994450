import {
  changesOfType,
  type DayChange,
  dayOfDate,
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
import { personScope } from '../../repositories/scope.ts';
import { narrowScope, orNotFound, seesAsSupervisor } from '../access.ts';
import { timeAt } from '../days/time-at.ts';
import { type CalendarOf, loadCalendars } from '../timesheet/calendars.ts';
import { describeUploads } from '../uploads.ts';

/** Nobody decides their own justifications, except a company's only HR manager, who has nobody to ask. */
export async function ownIdToExclude({ db }: Context, actor: Actor): Promise<string | undefined> {
  const isOnlyHr = actor.scope.reach === 'company' && (await findActiveHr(db, actor.companyId)).length === 1;
  return isOnlyHr ? undefined : actor.id;
}

type ChangeField =
  'addedTimes' | 'disregardedTime' | 'movedTime' | 'movedTo' | 'excusesTime' | 'fromTime' | 'toTime';

export function describeChanges(changes: DayChange[], zone: string): Pick<Justification, ChangeField> {
  const timeOf = (change?: { minute: number }): string | null =>
    change ? timeAt(zone, change.minute) : null;
  const [move] = changesOfType(changes, 'move');
  const [excuse] = changesOfType(changes, 'excuse');
  return {
    addedTimes: changesOfType(changes, 'add').map(({ minute }) => timeAt(zone, minute)),
    disregardedTime: timeOf(changesOfType(changes, 'disregard')[0]),
    movedTime: timeOf(move),
    movedTo: move?.date ?? null,
    excusesTime: excuse !== undefined,
    fromTime: excuse?.fromTime ?? null,
    toTime: excuse?.toTime ?? null,
  };
}

export async function describeJustifications(
  context: Context,
  actor: Actor,
  rows: JustificationRow[],
  loadedCalendarOf?: CalendarOf,
): Promise<Justification[]> {
  if (rows.length === 0) return [];
  const calendarOf =
    loadedCalendarOf ??
    (await loadCalendars(context.db, actor.company, [...new Set(rows.map((row) => row.personId))]));
  const files = await describeUploads(
    context,
    rows.flatMap((row) => row.attachments),
  );
  const excludedId =
    rows.some(({ personId }) => personId === actor.id) && (await ownIdToExclude(context, actor));

  return rows.map((row) => {
    const { personId, state, changes, annulledAt } = row;
    const asSupervisor = seesAsSupervisor(actor, personId);
    const mayJudge = actor.scope.reach !== 'self' && personId !== excludedId;
    // What HR wrote on it may speak of health.
    const commentBy = (writerId: string | null, comment: string): string =>
      asSupervisor && writerId !== actor.id ? '' : comment;
    const asked = describeChanges(changes, calendarOf(personId)(dayOfDate(row.date)).zone);
    return {
      ...row,
      ...asked,
      addedTime: asked.addedTimes[0] ?? null,
      disregardedPunchId: changesOfType(changes, 'disregard')[0]?.punchId ?? null,
      // Any file may be a doctor's note, whichever reason was chosen.
      files: asSupervisor ? [] : files.filter(({ id }) => row.attachments.includes(id)),
      comment: commentBy(row.reviewerId, row.comment),
      canDecide: mayJudge && state === 'pending',
      canWithdraw: state === 'pending' && [personId, row.authorId].includes(actor.id),
      canAnnul:
        mayJudge &&
        (state === 'approved' || state === 'rejected') &&
        (!asSupervisor || row.reviewerId === actor.id),
      annulment: annulledAt && {
        byName: row.annulledByName ?? '',
        comment: commentBy(row.annulledById, row.annulmentComment),
        at: annulledAt.toISOString(),
      },
      createdAt: row.createdAt.toISOString(),
      decidedAt: row.decidedAt?.toISOString() ?? null,
    };
  });
}

export async function findJustification(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<JustificationRow> {
  return orNotFound((await findJustifications(db, actor.scope, { id }))[0]);
}

export async function readJustification(context: Context, actor: Actor, id: string): Promise<Justification> {
  return orNotFound(
    (await describeJustifications(context, actor, [await findJustification(context, actor, id)]))[0],
  );
}

export async function listJustifications(
  context: Context,
  actor: Actor,
  query: JustificationQuery,
): Promise<Page<Justification>> {
  const isQueue = query.state === 'pending' && !query.personId && actor.scope.reach !== 'self';
  const page = await pageOfJustifications(context.db, await narrowScope(context, actor, query.personId), {
    ...query,
    exceptPersonId: isQueue ? await ownIdToExclude(context, actor) : undefined,
  });
  return { ...page, items: await describeJustifications(context, actor, page.items) };
}

export async function countPending(context: Context, actor: Actor): Promise<{ count: number }> {
  const exceptPersonId = await ownIdToExclude(context, actor);
  return { count: await countJustifications(context.db, actor.scope, { state: 'pending', exceptPersonId }) };
}

/** All of a person's justifications, for their data download. */
export async function ownJustifications(context: Context, person: Actor): Promise<Justification[]> {
  const rows = await findJustifications(context.db, personScope(person.companyId, person.id));
  return describeJustifications(context, person, rows);
}
