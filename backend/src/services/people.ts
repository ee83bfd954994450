import {
  ApiError,
  canClockIn,
  formerSitesAfterMove,
  type NewPerson,
  type Page,
  type PeopleQuery,
  type Person,
  type PersonChanges,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import { invitationLetter } from '../mail/letters/accounts.ts';
import { queueLetters } from '../mail/outbox.ts';
import { lockCompany } from '../repositories/companies.ts';
import { deleteTemplate } from '../repositories/faces.ts';
import {
  findActiveHr,
  findPerson,
  insertPerson,
  pageOfPeople,
  type PersonRow,
  updatePerson,
} from '../repositories/people.ts';
import { findSites } from '../repositories/sites.ts';
import { orNotFound, todayAt, visiblePerson } from './access.ts';
import { assignSchedule } from './schedules.ts';

export function toPerson(row: PersonRow): Person {
  return {
    ...row,
    faceEnrolledAt: row.faceEnrolledAt?.toISOString() ?? null,
    faceBlockedUntil: row.faceBlockedUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listPeople(context: Context, actor: Actor, query: PeopleQuery): Promise<Page<Person>> {
  const { items, nextCursor } = await pageOfPeople(context.db, actor.companyId, query);
  return { items: items.map(toPerson), nextCursor };
}

export async function readPerson(context: Context, actor: Actor, id: string): Promise<Person> {
  return toPerson(await visiblePerson(context, actor, id));
}

/** A company's people change one at a time, so that two HR cannot each remove the other. */
function changing<T>(
  context: Context,
  actor: Actor,
  id: string,
  change: (context: Context, person: PersonRow) => Promise<T>,
): Promise<T> {
  return inTransaction(context, async (context) => {
    await lockCompany(context.db, actor.companyId);
    return change(context, orNotFound(await findPerson(context.db, actor.companyId, id)));
  });
}

async function requireOwnSites(context: Context, actor: Actor, siteIds: string[] = []): Promise<void> {
  if (siteIds.length === 0) return;
  const known = new Set((await findSites(context.db, actor.companyId)).map((site) => site.id));
  if (!siteIds.every((id) => known.has(id))) throw new ApiError('unknown_site');
}

async function requireAnotherHr(context: Context, actor: Actor, leaving: PersonRow): Promise<void> {
  const managers = await findActiveHr(context.db, actor.companyId);
  if (managers.every((manager) => manager.id === leaving.id)) throw new ApiError('last_hr');
}

async function invite(context: Context, actor: Actor, { email, language, active }: PersonRow): Promise<void> {
  if (!email || !active) throw new ApiError('cannot_invite');
  await queueLetters(context, [
    invitationLetter(email, language, actor.company.legalName, context.settings.PUBLIC_URL),
  ]);
}

export function addPerson(
  context: Context,
  actor: Actor,
  { scheduleEffectiveOn, ...fields }: NewPerson,
): Promise<Person> {
  return inTransaction(context, async (context) => {
    await requireOwnSites(context, actor, fields.siteIds);
    const person = await insertPerson(context.db, {
      ...fields,
      companyId: actor.companyId,
      language: actor.language,
      hiredOn: fields.role === 'candidate' ? null : (fields.hiredOn ?? todayAt(context, actor.company)),
      createdAt: context.clock.now(),
    });
    if (person.scheduleId) await assignSchedule(context, actor, person, scheduleEffectiveOn);
    await invite(context, actor, person);
    return toPerson(person);
  });
}

/** Giving a candidate another role hires them. */
export function changePerson(
  context: Context,
  actor: Actor,
  id: string,
  { scheduleEffectiveOn, ...changes }: PersonChanges,
): Promise<Person> {
  return changing(context, actor, id, async (context, before) => {
    const role = changes.role ?? before.role;
    if (role === 'candidate' && before.role !== 'candidate') throw new ApiError('staff_to_candidate');
    if (role !== 'hr' && before.role === 'hr') await requireAnotherHr(context, actor, before);
    await requireOwnSites(context, actor, changes.siteIds);

    const today = todayAt(context, actor.company);
    const hiredOn = role === 'candidate' ? null : (changes.hiredOn ?? before.hiredOn ?? today);
    const formerSites = formerSitesAfterMove(before, changes.siteIds ?? before.siteIds, today);
    // Whoever held the old address must not stay signed in.
    const newAddress = changes.email !== undefined && changes.email !== before.email;
    const sessionEpoch = before.sessionEpoch + Number(newAddress && id !== actor.id);
    const after = await updatePerson(context.db, id, { ...changes, hiredOn, formerSites, sessionEpoch });

    // Earlier punches go into the legal files under this number, so it can be corrected but not removed.
    if (!canClockIn(after) && (role === 'employee' || canClockIn(before)))
      throw new ApiError('pis_or_cpf_required');
    if (after.scheduleId !== before.scheduleId)
      await assignSchedule(context, actor, after, scheduleEffectiveOn);
    const justHired = before.role === 'candidate' && role !== 'candidate';
    if ((newAddress || justHired) && after.active) await invite(context, actor, after);
    return toPerson(after);
  });
}

export function deactivatePerson(context: Context, actor: Actor, id: string): Promise<void> {
  return changing(context, actor, id, async (context, person) => {
    if (!person.active) return;
    if (person.role === 'hr') await requireAnotherHr(context, actor, person);
    const inactivePeriods = [
      ...person.inactivePeriods,
      { from: todayAt(context, actor.company), until: null },
    ];
    await updatePerson(context.db, id, { active: false, inactivePeriods });
    await deleteTemplate(context.db, id, context.clock.now());
  });
}

export function reactivatePerson(context: Context, actor: Actor, id: string): Promise<void> {
  return changing(context, actor, id, async (context, person) => {
    const today = todayAt(context, actor.company);
    const inactivePeriods = person.inactivePeriods.map(({ from, until }) => ({
      from,
      until: until ?? today,
    }));
    await updatePerson(context.db, id, {
      active: true,
      inactivePeriods,
      sessionEpoch: person.sessionEpoch + Number(!person.active),
    });
  });
}

export async function resendInvitation(context: Context, actor: Actor, id: string): Promise<void> {
  await invite(context, actor, await visiblePerson(context, actor, id));
}

export function signOutEverywhere(context: Context, actor: Actor, id: string): Promise<void> {
  return changing(context, actor, id, async (context, person) => {
    await updatePerson(context.db, id, { sessionEpoch: person.sessionEpoch + 1 });
  });
}
