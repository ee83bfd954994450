import { setTimeout as sleep } from 'node:timers/promises';
import {
  addDays,
  ApiError,
  type Closing,
  type ClosingPeriod,
  type NewClosing,
  type Page,
  activeClosings,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import {
  deleteTimesheets,
  findUnsettledBanks,
  storeSettledBanks,
} from '../../repositories/closed-timesheets.ts';
import {
  type ClosingRecord,
  findClosings,
  hasClosedDate,
  insertClosing,
  isFollowedByClosing,
  lockClosingsOf,
  updateClosing,
} from '../../repositories/closings.ts';
import { findEstablishments } from '../../repositories/establishments.ts';
import { orNotFound, todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import { loadBankLedgers } from '../bank/ledger.ts';
import { readAttendance } from '../timesheet/read.ts';
import { countOpenItems, findPeopleOfPeriod } from './open-items.ts';
import { finishClosing } from './store.ts';

/** A small company's closing is done within this, and so is answered as `closed`. */
const ANSWER_WITHIN_MS = 1500;
/** No shift is still running this long after its date. */
const SETTLED_AFTER_DAYS = 3;

function toClosing(closing: ClosingRecord & { authorName: string }): Closing {
  return {
    ...closing,
    createdAt: closing.createdAt.toISOString(),
    reopenedAt: closing.reopenedAt?.toISOString() ?? null,
  };
}

export async function listClosings({ db }: Context, actor: Actor): Promise<Page<Closing>> {
  return { items: (await findClosings(db, actor.companyId)).map(toClosing), nextCursor: null };
}

export async function readClosing(context: Context, actor: Actor, id: string): Promise<Closing> {
  const closing = orNotFound((await findClosings(context.db, actor.companyId, id))[0]);
  // Its process may have died, and whoever is watching should not wait for the job that looks for such closings.
  if (closing.state === 'closing') void finishClosing(context, id);
  return toClosing(closing);
}

async function requireFreePeriod(
  db: Database,
  companyId: string,
  { from, to, establishmentId }: ClosingPeriod,
): Promise<void> {
  const others = activeClosings(await findClosings(db, companyId), establishmentId);
  if (others.some((other) => other.from <= to && other.to >= from)) throw new ApiError('closings_overlap');
  if (others.some(({ state }) => state === 'closing')) throw new ApiError('closing_under_way');
}

async function requireClosablePeople(context: Context, actor: Actor, period: ClosingPeriod): Promise<void> {
  const { company } = actor;
  const { from, to } = period;
  const people = await findPeopleOfPeriod(context, actor, period);
  // Someone who came from another establishment may have closed some of these dates there.
  if (
    await hasClosedDate(
      context.db,
      company.id,
      people.map(({ id }) => ({ personId: id, from, to })),
    )
  )
    throw new ApiError('closings_overlap');
  if (addDays(to, SETTLED_AFTER_DAYS) <= todayAt(context, company)) return;
  for await (const { days } of readAttendance(context, { company, people }, { from: to, to }))
    if (days.some(({ employed, ended }) => employed && !ended)) throw new ApiError('period_not_ended');
}

export async function closePeriod(
  context: Context,
  actor: Actor,
  { acceptOpenItems, ...period }: NewClosing,
): Promise<Closing> {
  const { companyId } = actor;
  const { from, to, establishmentId } = period;
  if (
    establishmentId &&
    !(await findEstablishments(context.db, companyId)).some(({ id }) => id === establishmentId)
  )
    throw new ApiError('unknown_establishment');
  if (to >= todayAt(context, actor.company)) throw new ApiError('period_not_ended');
  await requireFreePeriod(context.db, companyId, period);
  await requireClosablePeople(context, actor, period);
  const { absences, ...openItems } = await countOpenItems(context, actor, period);
  const openItemCount = Object.values(openItems).reduce((sum, count) => sum + count);
  if (openItemCount > 0 && !acceptOpenItems) throw new ApiError('closing_has_open_items');

  const { id } = await audited(context, actor, async ({ db, clock }, record) => {
    await lockClosingsOf(db, companyId);
    await requireFreePeriod(db, companyId, period);
    record({ action: 'period.closed', after: { from, to, establishmentId, openItemCount } });
    return insertClosing(db, {
      ...period,
      companyId,
      openItemCount,
      authorId: actor.id,
      createdAt: clock.now(),
    });
  });
  await Promise.race([finishClosing(context, id), sleep(ANSWER_WITHIN_MS, undefined, { ref: false })]);
  return readClosing(context, actor, id);
}

/** If April was closed before March, April settled the banks of both. When April is reopened, March must settle its own. */
async function settleBanksAgain(context: Context, { company }: Actor): Promise<void> {
  for (const { closingId, to, personIds } of await findUnsettledBanks(context.db, company.id)) {
    const ledgerOf = await loadBankLedgers(context, company, personIds, { from: to, to }, addDays(to, 1));
    const banks = personIds.map((personId) => ({
      personId,
      bank: ledgerOf(personId, [])?.unsettled ?? null,
    }));
    await storeSettledBanks(context.db, closingId, banks);
  }
}

export async function reopenClosing(
  context: Context,
  actor: Actor,
  id: string,
  comment: string,
): Promise<Closing> {
  await audited(context, actor, async (context, record) => {
    const { db, clock } = context;
    await lockClosingsOf(db, actor.companyId);
    const closing = orNotFound((await findClosings(db, actor.companyId, id))[0]);
    const { from, to, establishmentId, state } = closing;
    if (state === 'reopened') throw new ApiError('closing_reopened');
    const others = activeClosings(await findClosings(db, actor.companyId), establishmentId);
    if (others.some((other) => other.to > to) || (await isFollowedByClosing(db, closing)))
      throw new ApiError('closing_not_latest');
    await updateClosing(db, id, { state: 'reopened', reopenedAt: clock.now(), comment });
    await deleteTimesheets(db, id);
    await settleBanksAgain(context, actor);
    record({ action: 'period.reopened', after: { from, to, establishmentId, comment } });
  });
  return readClosing(context, actor, id);
}
