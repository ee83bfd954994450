import {
  ApiError,
  isOpenStage,
  type Person,
  type PersonChanges,
  type StageChange,
  withRehiring,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { stageLetter } from '../../mail/letters/hiring.ts';
import { queueLetters } from '../../mail/outbox.ts';
import {
  type ApplicationRow,
  deleteApplication,
  findApplications,
  startApplications,
  updateStages,
} from '../../repositories/applications.ts';
import type { OpeningRow } from '../../repositories/openings.ts';
import { findProfile, findProfiles, type StoredProfile } from '../../repositories/profiles.ts';
import { orNotFound, requireInScope } from '../access.ts';
import { editPerson, withHistory } from '../people/edit.ts';
import { readPerson } from '../people/read.ts';
import { invitePeople, loadPeopleRules, lockPersonRecords, savePeople } from '../people/save.ts';
import { applyStageEffects } from './admission.ts';
import { mailInvitations } from './invitations.ts';
import { changingHiring, findOpening } from './openings.ts';

/** Candidates and ex-employees apply. */
function requireApplicant({ role, active }: Pick<StoredProfile['person'], 'role' | 'active'>): void {
  if (role === 'candidate' && !active) throw new ApiError('candidate_archived');
  if (role !== 'candidate' && active) throw new ApiError('already_employed');
}

async function findApplication({ db }: Context, actor: Actor, id: string): Promise<ApplicationRow> {
  const application = orNotFound((await findApplications(db, actor.companyId, { ids: [id] }))[0]);
  requireInScope(actor, application.personId);
  return application;
}

/** A person takes up an invitation, returns to an opening that they withdrew from, or applies for a listed one. */
async function apply(
  { db, clock }: Context,
  actor: Actor,
  { id: openingId, listed, closed }: OpeningRow,
): Promise<void> {
  const own = await findApplications(db, actor.companyId, { personIds: [actor.id], openingId });
  const earlier = own.find(({ stage }) => stage !== 'hired');
  if (earlier?.stage === 'invited')
    return updateStages(db, [earlier.id], { stage: 'in_review' }, clock.now());
  if (earlier?.stage === 'not_selected' && !earlier.withdrawn) throw new ApiError('application_ended');
  if (!listed && !earlier) throw new ApiError('not_found');
  if (closed) throw new ApiError('opening_closed');
  await startApplications(db, openingId, [actor.id], 'in_review', clock.now());
}

export function addApplication(
  context: Context,
  actor: Actor,
  personId: string,
  openingId: string,
): Promise<void> {
  return changingHiring(context, actor, async (context, record) => {
    const { db, clock } = context;
    const stored = orNotFound(await findProfile(db, actor.companyId, personId));
    requireInScope(actor, personId);
    requireApplicant(stored.person);
    const opening = await findOpening(context, actor, openingId);
    if (personId === actor.id) {
      await apply(context, actor, opening);
      return applyStageEffects(context, actor.companyId, [personId]);
    }
    if (opening.closed) throw new ApiError('opening_closed');

    const started = await startApplications(db, openingId, [personId], 'invited', clock.now());
    if (started.length === 0) return;
    await applyStageEffects(context, actor.companyId, started);
    await mailInvitations(context, actor, [stored], opening.title);
    record({ action: 'candidate.invited', personId, subject: opening.title });
  });
}

/** All or nothing. */
export function changeStage(
  context: Context,
  actor: Actor,
  { ids, stage, notify }: StageChange,
): Promise<{ changed: number }> {
  const { companyId, company } = actor;
  return changingHiring(context, actor, async (context, record) => {
    const { db, clock, settings } = context;
    const applications = await findApplications(db, companyId, { ids });
    if (applications.length < new Set(ids).size) throw new ApiError('not_found');
    if (applications.some((application) => application.stage === 'hired'))
      throw new ApiError('application_ended');

    const moving = applications.filter((application) => application.stage !== stage);
    const personIds = moving.map(({ personId }) => personId);
    const people = new Map(
      (await findProfiles(db, companyId, { personIds })).map(({ person }) => [person.id, person]),
    );
    if (isOpenStage(stage)) people.forEach(requireApplicant);

    const letters = moving.flatMap(({ personId, title }) => {
      const { email, language, notifyEmail } = orNotFound(people.get(personId));
      if (!notify || !email || !notifyEmail || (stage !== 'offer' && stage !== 'not_selected')) return [];
      return stageLetter(
        { email, language },
        { stage, title, company: company.legalName },
        settings.PUBLIC_URL,
      );
    });
    await queueLetters(context, letters);
    await updateStages(
      db,
      moving.map(({ id }) => id),
      { stage },
      clock.now(),
    );
    await applyStageEffects(context, companyId, personIds);
    for (const { personId, title, stage: former } of moving)
      record({
        action: 'application.changed',
        personId,
        subject: title,
        before: { stage: former },
        after: { stage },
      });
    return { changed: moving.length };
  });
}

export function withdrawApplication(context: Context, actor: Actor, id: string): Promise<void> {
  return changingHiring(context, actor, async (context, record) => {
    const { personId, title, stage } = await findApplication(context, actor, id);
    if (!isOpenStage(stage)) throw new ApiError('application_ended');
    await updateStages(context.db, [id], { stage: 'not_selected', withdrawn: true }, context.clock.now());
    await applyStageEffects(context, actor.companyId, [personId]);
    record({ action: 'application.withdrawn', personId, subject: title });
  });
}

export function removeApplication(context: Context, actor: Actor, id: string): Promise<void> {
  return changingHiring(context, actor, async (context, record) => {
    const { personId, title, stage } = await findApplication(context, actor, id);
    if (stage === 'hired') throw new ApiError('application_ended');
    await deleteApplication(context.db, id);
    await applyStageEffects(context, actor.companyId, [personId]);
    record({ action: 'application.deleted', personId, subject: title, before: { stage } });
  });
}

export function hireApplicant(
  context: Context,
  actor: Actor,
  id: string,
  changes: PersonChanges,
): Promise<Person> {
  const { companyId } = actor;
  return changingHiring(context, actor, async (context, record) => {
    const { personId, openingId, stage } = await findApplication(context, actor, id);
    const before = orNotFound((await lockPersonRecords(context, companyId, [personId]))[0]);
    requireApplicant(before);
    if (!isOpenStage(stage)) throw new ApiError('application_ended');
    if (changes.role === 'candidate') throw new ApiError('staff_to_candidate');

    const rules = await loadPeopleRules(context, actor);
    const { title, teamId, scheduleId, siteId } = await findOpening(context, actor, openingId);
    const typed = (await findProfile(context.db, companyId, personId))?.saved;
    const hiredOn = changes.hiredOn ?? rules.today;
    // An ex-employee gets another contract, and the terms start with it, so that the earlier one's days stay as they were.
    const contracted =
      before.role === 'candidate'
        ? before
        : withHistory(before, withRehiring(before.history, hiredOn), rules.today);
    const after = editPerson(rules, contracted, {
      role: 'employee',
      jobTitle: title,
      cpf: before.cpf ?? typed?.cpf,
      phone: typed?.phone ?? before.phone,
      teamId: teamId ?? undefined,
      scheduleId: scheduleId ?? undefined,
      siteIds: siteId ? [siteId] : undefined,
      ...changes,
      hiredOn,
      effectiveOn: hiredOn,
    });
    await savePeople(context, companyId, record, [{ before, after, applicationId: id }]);
    await invitePeople(context, actor, [after]);
    return readPerson(context, actor, personId);
  });
}
