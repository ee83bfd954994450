import {
  ApiError,
  type NewPerson,
  type Person,
  type PersonChanges,
  type SelectionChanges,
  withDeactivated,
  withReactivation,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { mapYielding } from '../../event-loop.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { updatePerson } from '../../repositories/people.ts';
import { orNotFound, todayAt, visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';
import { requireRevision } from '../revisions.ts';
import { announceNewSchedules } from '../rota/announcements.ts';
import { draftPerson, editPerson, type PersonRecord, withActive, withHistory } from './edit.ts';
import { provenEmailIn } from './own-email.ts';
import { personRevision, readPerson } from './read.ts';
import { invitePeople, loadPeopleRules, lockPersonRecords, type PersonEdit, savePeople } from './save.ts';

async function lockPersonRecord(context: Context, actor: Actor, id: string): Promise<PersonRecord> {
  return orNotFound((await lockPersonRecords(context, actor.companyId, [id]))[0]);
}

/** Saves what `change` makes of one person. */
export function updatePersonRecord(
  context: Context,
  actor: Actor,
  id: string,
  change: (person: PersonRecord, today: string) => PersonRecord,
): Promise<PersonEdit[]> {
  return audited(context, actor, async (context, record) => {
    const before = await lockPersonRecord(context, actor, id);
    const after = change(before, todayAt(context, actor.company));
    return savePeople(context, actor.companyId, record, [{ before, after }]);
  });
}

export function addPerson(context: Context, actor: Actor, fields: NewPerson): Promise<Person> {
  return audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    const after = draftPerson(await loadPeopleRules(context, actor), fields);
    await savePeople(context, actor.companyId, record, [{ before: null, after }]);
    await invitePeople(context, actor, [after]);
    return readPerson(context, actor, after.id);
  });
}

export function changePerson(
  context: Context,
  actor: Actor,
  id: string,
  changes: PersonChanges,
): Promise<Person> {
  return audited(context, actor, async (context, record) => {
    const before = await lockPersonRecord(context, actor, id);
    const rules = await loadPeopleRules(context, actor);
    requireRevision(personRevision(before, rules.today), changes.revision);
    const after = editPerson(
      { ...rules, provenEmail: provenEmailIn(context, actor, changes) },
      before,
      changes,
    );
    await savePeople(context, actor.companyId, record, [{ before, after }]);

    const justHired = before.role === 'candidate' && after.role !== 'candidate';
    if (justHired || (after.email !== before.email && id !== actor.id))
      await invitePeople(context, actor, [after]);
    await announceNewSchedules(
      context,
      actor,
      [{ before, after }],
      changes.effectiveOn ?? changes.scheduleEffectiveOn,
    );
    return readPerson(context, actor, id);
  });
}

/** All or nothing. */
export function changeTerms(
  context: Context,
  actor: Actor,
  { personIds, ...changes }: SelectionChanges,
): Promise<{ changed: number }> {
  return audited(context, actor, async (context, record) => {
    const people = await lockPersonRecords(context, actor.companyId, personIds);
    if (people.length < new Set(personIds).size) throw new ApiError('not_found');
    if (people.some(({ role }) => role === 'candidate')) throw new ApiError('not_hired');
    const rules = await loadPeopleRules(context, actor);
    const edits = await mapYielding(people, (before) => ({
      before,
      after: editPerson(rules, before, changes),
    }));
    const saved = await savePeople(context, actor.companyId, record, edits);
    await announceNewSchedules(context, actor, saved, changes.effectiveOn);
    return { changed: saved.length };
  });
}

export async function deactivatePerson(context: Context, actor: Actor, id: string): Promise<void> {
  await updatePersonRecord(context, actor, id, (person, today) =>
    person.role === 'candidate' || !person.active
      ? withActive(person, false)
      : withHistory(person, withDeactivated(person.history, today, true), today),
  );
}

export async function reactivatePerson(context: Context, actor: Actor, id: string): Promise<void> {
  await updatePersonRecord(context, actor, id, (person, today) =>
    withActive(
      person.role === 'candidate' ? person : { ...person, history: withReactivation(person.history, today) },
      true,
    ),
  );
}

export function resendInvitation(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async (context, record) => {
    const person = await visiblePerson(context, actor, id);
    if (!person.email || !person.active) throw new ApiError('cannot_invite');
    await invitePeople(context, actor, [person]);
    record({ action: 'invitation.sent', personId: id });
  });
}

export function signOutEverywhere(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async (context, record) => {
    const { sessionEpoch } = await lockPersonRecord(context, actor, id);
    await updatePerson(context.db, id, { sessionEpoch: sessionEpoch + 1 });
    record({ action: 'sessions.ended', personId: id });
  });
}
