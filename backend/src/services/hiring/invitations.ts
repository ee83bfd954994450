import {
  ApiError,
  type CandidateInvitations,
  type InvitationOutcome,
  MAX_INVITATIONS,
  readAddressList,
  type SkippedAddress,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { candidateInvitationLetter } from '../../mail/letters/hiring.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findApplications, startApplications } from '../../repositories/applications.ts';
import {
  findProfile,
  findProfiles,
  insertCandidates,
  type StoredProfile,
} from '../../repositories/profiles.ts';
import { orNotFound } from '../access.ts';
import { applyStageEffects } from './admission.ts';
import { changingHiring, openingTitled } from './openings.ts';

export function mailInvitations(
  context: Context,
  { company }: Actor,
  invited: StoredProfile[],
  position: string | null,
): Promise<void> {
  const invitation = { company: company.legalName, position, publicUrl: context.settings.PUBLIC_URL };
  const letters = invited.flatMap(({ person: { email, displayName, language }, saved }) => {
    if (!email) return [];
    const name = displayName === email ? null : displayName;
    return candidateInvitationLetter(
      { email, name, language, hasProfile: Boolean(saved?.completedAt) },
      invitation,
    );
  });
  return queueLetters(context, letters);
}

function skipReasonOf({ person: { role, active } }: StoredProfile): SkippedAddress['reason'] | null {
  if (role === 'candidate') return active ? null : 'archived';
  return active ? 'staff' : null;
}

/** An address that the company knows, a candidate's or an ex-employee's, gets one more application. */
export function inviteCandidates(
  context: Context,
  actor: Actor,
  request: CandidateInvitations,
): Promise<InvitationOutcome> {
  const { invitees, skipped } = readAddressList(request.addresses);
  if (invitees.length === 0) throw new ApiError('no_addresses');
  if (invitees.length > MAX_INVITATIONS) throw new ApiError('too_many_addresses');

  const { companyId, language } = actor;
  const now = context.clock.now();
  return changingHiring(context, actor, async (context, record) => {
    const { db } = context;
    const opening = await openingTitled(context, actor, record, request.position);
    await insertCandidates(
      db,
      invitees.map(({ email, name }) => ({
        companyId,
        language,
        role: 'candidate',
        createdAt: now,
        email,
        name: name ?? email,
      })),
    );
    const known = await findProfiles(db, companyId, { addresses: invitees.map(({ email }) => email) });
    const eligibleIds = known.filter((stored) => !skipReasonOf(stored)).map(({ person }) => person.id);
    const started = new Set(await startApplications(db, opening.id, eligibleIds, 'invited', now));
    await applyStageEffects(context, companyId, [...started]);
    await mailInvitations(
      context,
      actor,
      known.filter(({ person }) => started.has(person.id)),
      opening.title,
    );

    const byAddress = new Map(known.map((stored) => [stored.person.email, stored]));
    const outcome: InvitationOutcome = { invited: [], skipped: [] };
    for (const invitee of invitees) {
      const stored = orNotFound(byAddress.get(invitee.email));
      const personId = stored.person.id;
      if (started.has(personId)) {
        outcome.invited.push({ ...invitee, personId });
        record({ action: 'candidate.invited', personId, subject: opening.title });
      } else outcome.skipped.push({ text: invitee.email, reason: skipReasonOf(stored) ?? 'candidate' });
    }
    return { ...outcome, skipped: [...outcome.skipped, ...skipped] };
  });
}

export function resendCandidateInvitation(context: Context, actor: Actor, personId: string): Promise<void> {
  return changingHiring(context, actor, async (context, record) => {
    const stored = orNotFound(await findProfile(context.db, actor.companyId, personId));
    const { role, email, active, reapplying } = stored.person;
    if (role !== 'candidate' && !reapplying) throw new ApiError('not_a_candidate');
    if (!email || !(active || reapplying)) throw new ApiError('cannot_invite');
    const [latest] = await findApplications(context.db, actor.companyId, { personIds: [personId] });
    await mailInvitations(context, actor, [stored], latest?.title ?? null);
    record({ action: 'invitation.sent', personId });
  });
}
