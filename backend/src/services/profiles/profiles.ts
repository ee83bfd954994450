import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  applyProfileEdits,
  foldForSearch,
  type JobEntry,
  type Profile,
  PROFILE_LIST_LIMITS,
  type ProfileChanges,
  profileCompletion,
  QUESTIONNAIRE_VERSION,
  scoreTraits,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { reopenedLetter } from '../../mail/letters/profiles.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { moveInvitedToReview } from '../../repositories/applications.ts';
import { updatePerson } from '../../repositories/people.ts';
import {
  findProfileRow,
  lockProfile,
  type ProfileRow,
  type ProfileValues,
  putProfile,
  type StoredProfile,
} from '../../repositories/profiles.ts';
import { orNotFound, requireInScope } from '../access.ts';
import { audited, type RecordChange } from '../audit.ts';

export function toProfile(row: ProfileRow): Profile {
  const content = Object.assign(row, { position: row.applications[0]?.title ?? null });
  return Object.assign(content, profileCompletion(content));
}

export async function readProfile(context: Context, actor: Actor, personId: string): Promise<Profile> {
  const row = orNotFound(await findProfileRow(context.db, actor.companyId, personId));
  requireInScope(actor, row.personId);
  return toProfile(row);
}

export async function lockVisibleProfile(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<StoredProfile> {
  const stored = orNotFound(await lockProfile(context.db, actor.companyId, personId));
  requireInScope(actor, stored.person.id);
  return stored;
}

/** Changes to one person take turns, so that two devices, a hiring and an erasure each see the one before. */
export function changingProfile<T>(
  context: Context,
  actor: Actor,
  personId: string,
  change: (context: Context, stored: StoredProfile, record: RecordChange) => Promise<T>,
): Promise<T> {
  return audited(context, actor, async (context, record) =>
    change(context, await lockVisibleProfile(context, actor, personId), record),
  );
}

function store(
  context: Context,
  { person, saved }: StoredProfile,
  values: Partial<ProfileValues>,
): Promise<void> {
  const applied = saved?.applied ?? person.role === 'candidate';
  return putProfile(context.db, { ...values, personId: person.id, applied });
}

/** Jobs are told apart by their ids, so one whose id is missing or taken gets another. */
function withOwnIds(jobs: JobEntry[]): JobEntry[] {
  const ids = jobs.map(({ id }) => id);
  return jobs.map((job, index) =>
    job.id && ids.indexOf(job.id) === index ? job : { ...job, id: randomUUID() },
  );
}

function listsAfter(
  before: Profile,
  { edits = [], ...changes }: ProfileChanges,
): ReturnType<typeof applyProfileEdits> {
  const replaced = { ...before, ...changes };
  const lists = applyProfileEdits({ ...replaced, experience: withOwnIds(replaced.experience) }, edits);

  if (before.completedAt && !isDeepStrictEqual(lists.answers, before.answers))
    throw new ApiError('answers_fixed');
  for (const list of ['experience', 'skills', 'languages'] as const) {
    if (lists[list].length > PROFILE_LIST_LIMITS[list]) throw new ApiError('profile_list_full');
  }
  return lists;
}

export function saveProfile(context: Context, actor: Actor, changes: ProfileChanges): Promise<Profile> {
  return changingProfile(context, actor, actor.id, async (context, stored) => {
    const { name, socialName, noticeAccepted, edits, ...fields } = changes;
    const before = await readProfile(context, actor, actor.id);
    const lists = listsAfter(before, changes);
    const { cpf, city } = { ...before, ...fields };

    const renamed = name != null && name !== stored.person.name;
    if (before.role !== 'candidate' && (renamed || cpf !== before.cpf)) throw new ApiError('identity_fixed');
    const profileSearchText = foldForSearch([cpf, city, ...lists.skills].join(' '));
    await updatePerson(context.db, actor.id, { name: name ?? undefined, socialName, profileSearchText });

    const now = context.clock.now();
    await store(context, stored, {
      ...fields,
      ...lists,
      startedAt: stored.saved?.startedAt ?? now,
      noticeAcceptedAt: stored.saved?.noticeAcceptedAt ?? (noticeAccepted ? now : null),
    });
    return readProfile(context, actor, actor.id);
  });
}

/** Submitting again answers the same result, since the first answer may have been lost on its way. */
export function submitProfile(context: Context, actor: Actor): Promise<Profile> {
  return changingProfile(context, actor, actor.id, async (context, stored) => {
    if (stored.saved?.completedAt) return readProfile(context, actor, actor.id);
    const traits = scoreTraits(stored.saved?.answers ?? []);
    if (!traits) throw new ApiError('answers_missing');
    await store(context, stored, {
      traits,
      questionnaireVersion: QUESTIONNAIRE_VERSION,
      completedAt: context.clock.now(),
    });
    await moveInvitedToReview(context.db, actor.id, context.clock.now());
    return readProfile(context, actor, actor.id);
  });
}

/** The answers stay as a draft, and there is no result until they are submitted again. */
export function reopenQuestionnaire(context: Context, actor: Actor, personId: string): Promise<void> {
  return changingProfile(context, actor, personId, async (context, stored, record) => {
    if (!stored.saved?.completedAt) return;
    record({ action: 'questionnaire.reopened', personId });
    await store(context, stored, { traits: null, questionnaireVersion: null, completedAt: null });
    const { email, language, active, reapplying } = stored.person;
    if (!email || !(active || reapplying)) return;
    await queueLetters(context, [
      reopenedLetter(email, language, actor.company.legalName, context.settings.PUBLIC_URL),
    ]);
  });
}
