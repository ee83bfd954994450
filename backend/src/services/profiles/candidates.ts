import {
  ApiError,
  type CandidateInvitations,
  type CandidatesQuery,
  type CandidateSummary,
  foldForSearch,
  type InvitationOutcome,
  type Invitee,
  type Language,
  MAX_INVITATIONS,
  type Page,
  readAddressList,
  type SkippedAddress,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { candidateInvitationLetter } from '../../mail/letters/profiles.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { lockChecklists } from '../../repositories/checklists.ts';
import { lockCompany } from '../../repositories/companies.ts';
import {
  deleteCandidate,
  findPositions,
  findProfilesByAddress,
  insertCandidates,
  pageOfCandidates,
  type StoredProfile,
} from '../../repositories/profiles.ts';
import { changingProfile, lockVisibleProfile, toProfile } from './profiles.ts';

export async function listCandidates(
  context: Context,
  actor: Actor,
  query: CandidatesQuery,
): Promise<Page<CandidateSummary>> {
  const page = await pageOfCandidates(context.db, actor.companyId, query);
  return { ...page, items: page.items.map(toProfile) };
}

export async function listPositions(context: Context, actor: Actor): Promise<Page<string>> {
  return { items: await findPositions(context.db, actor.companyId), nextCursor: null };
}

function mailInvitations(
  context: Context,
  actor: Actor,
  invitees: Invitee[],
  position: string | null,
  language: Language,
): Promise<void> {
  const invitation = {
    company: actor.company.legalName,
    position,
    language,
    publicUrl: context.settings.PUBLIC_URL,
  };
  return queueLetters(
    context,
    invitees.map((invitee) => candidateInvitationLetter(invitee, invitation)),
  );
}

/** "padeiro" joins "Padeiro", so that the filter lists one position and not two. */
async function knownSpelling(context: Context, actor: Actor, position: string): Promise<string> {
  const known = await findPositions(context.db, actor.companyId);
  return known.find((each) => foldForSearch(each) === foldForSearch(position)) ?? position;
}

function asSkipped({ person: { email, role, active } }: StoredProfile): SkippedAddress {
  const text = email ?? '';
  if (role !== 'candidate') return { text, reason: 'staff' };
  return { text, reason: active ? 'candidate' : 'archived' };
}

export async function inviteCandidates(
  context: Context,
  actor: Actor,
  request: CandidateInvitations,
): Promise<InvitationOutcome> {
  const { invitees, skipped } = readAddressList(request.addresses);
  if (invitees.length === 0) throw new ApiError('no_addresses');
  if (invitees.length > MAX_INVITATIONS) throw new ApiError('too_many_addresses');

  const { companyId, language } = actor;
  const position = await knownSpelling(context, actor, request.position);
  const shared = { companyId, language, role: 'candidate', createdAt: context.clock.now() } as const;
  const people = invitees.map(({ email, name }) => ({ ...shared, email, name: name ?? email }));

  return inTransaction(context, async (context) => {
    const ids = await insertCandidates(context.db, people, position);
    const invited = invitees.flatMap((invitee) => {
      const personId = ids.get(invitee.email);
      return personId ? [{ ...invitee, personId }] : [];
    });
    await mailInvitations(context, actor, invited, position, language);

    const taken = invitees.map(({ email }) => email).filter((email) => !ids.has(email));
    const known = await findProfilesByAddress(context.db, companyId, taken);
    return { invited, skipped: [...known.map(asSkipped), ...skipped] };
  });
}

export function resendInvitation(context: Context, actor: Actor, personId: string): Promise<void> {
  return changingProfile(context, actor, personId, async (context, stored) => {
    const { role, email, name, socialName, position } = toProfile(stored);
    if (role !== 'candidate') throw new ApiError('not_a_candidate');
    if (!email || !stored.person.active) throw new ApiError('cannot_invite');
    await mailInvitations(
      context,
      actor,
      [{ email, name: socialName ?? name }],
      position,
      stored.person.language,
    );
  });
}

/** Takes its turn with changes to checklists and to people, which must not lose a person halfway through. */
function removeCandidate(
  context: Context,
  actor: Actor,
  personId: string,
  check: (stored: StoredProfile) => void,
): Promise<void> {
  return inTransaction(context, async (context) => {
    await lockChecklists(context.db, actor.companyId);
    await lockCompany(context.db, actor.companyId);
    check(await lockVisibleProfile(context, actor, personId));
    await deleteCandidate(context.db, personId);
  });
}

export function revokeInvitation(context: Context, actor: Actor, personId: string): Promise<void> {
  return removeCandidate(context, actor, personId, ({ state }) => {
    if (state !== 'invited') throw new ApiError('invitation_taken_up');
  });
}

export function eraseCandidate(context: Context, actor: Actor, personId: string): Promise<void> {
  return removeCandidate(context, actor, personId, ({ person }) => {
    if (person.role !== 'candidate') throw new ApiError('not_a_candidate');
  });
}
