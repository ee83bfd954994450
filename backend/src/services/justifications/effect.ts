import {
  addDays,
  changesOfType,
  type ComparedDay,
  datesChangedBy,
  type JustificationEffect,
  kindForSupervisor,
  MAX_PREVIEWED_DAYS,
  type Overlap,
  timesOffOverlap,
} from '@batente/domain';
import { type Actor, type Context, withoutSaving } from '../../context.ts';
import {
  changeJustificationState,
  findJustifications,
  type StoredJustification,
} from '../../repositories/justifications.ts';
import { findLeaves } from '../../repositories/leaves.ts';
import { orNotFound, seesAsSupervisor, visiblePerson } from '../access.ts';
import { describeDay, SHOWN_PUNCH_FIELDS } from '../days/describe.ts';
import { readOneTimesheet } from '../timesheet/read.ts';
import { findJustification } from './read.ts';

type Request = Pick<StoredJustification, 'personId' | 'date' | 'endDate' | 'changes'>;

/** A justification's first days as they are, and as they would be after a write, which is then rolled back. */
export async function compareDays(
  context: Context,
  actor: Actor,
  request: Request,
  write: (context: Context) => Promise<unknown>,
): Promise<JustificationEffect['days']> {
  const person = await visiblePerson(context, actor, request.personId);
  const { from, to } = datesChangedBy(request);
  const last = addDays(from, MAX_PREVIEWED_DAYS - 1);

  async function read(context: Context): Promise<ComparedDay[]> {
    const period = { from, to: to < last ? to : last };
    const { days } = await readOneTimesheet(context, actor.company, person, period, SHOWN_PUNCH_FIELDS);
    return days.map((day) => describeDay(actor, person, day));
  }

  const daysBefore = await read(context);
  const daysAfter = await withoutSaving(context, (context) => write(context).then(() => read(context)));
  return daysBefore.map((before, index) => ({ before, after: orNotFound(daysAfter[index]) }));
}

/** The leave and the approved excuses that already cover some of what a justification asks to excuse. */
export async function findOverlaps(
  { db }: Context,
  actor: Actor,
  { personId, changes }: Request,
): Promise<Overlap[]> {
  const [wanted] = changesOfType(changes, 'excuse');
  if (!wanted) return [];
  const scope = { ...actor.scope, personIds: [personId] };
  const { from, to } = wanted;

  const leaves = (await findLeaves(db, scope, { state: 'active', from, to })).map((leave): Overlap => ({
    ...leave,
    source: 'leave',
    kind: seesAsSupervisor(actor, personId) ? kindForSupervisor(leave.kind) : leave.kind,
  }));
  const excuses = (await findJustifications(db, scope, { state: 'approved', from, to }))
    .flatMap((approved) => changesOfType(approved.changes, 'excuse'))
    .map((excuse): Overlap => ({ ...excuse, source: 'justification', kind: null }));
  return [...leaves, ...excuses].filter((other) => timesOffOverlap(other, wanted));
}

export async function readEffect(context: Context, actor: Actor, id: string): Promise<JustificationEffect> {
  const row = await findJustification(context, actor, id);
  const state = row.state === 'pending' ? 'approved' : 'annulled';
  return {
    days: await compareDays(context, actor, row, ({ db }) =>
      changeJustificationState(db, { id }, [row.state], { state }),
    ),
    overlaps: row.state === 'pending' ? await findOverlaps(context, actor, row) : [],
  };
}
