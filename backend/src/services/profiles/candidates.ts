import {
  ApiError,
  type AuditAction,
  type CandidatesQuery,
  type CandidateSummary,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { countCandidates, pageOfCandidates } from '../../repositories/candidate-list.ts';
import { lockChecklists } from '../../repositories/checklists.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { deleteCandidate, type StoredProfile } from '../../repositories/profiles.ts';
import { forgetUnusedAddress } from '../../repositories/sign-in-codes.ts';
import { audited } from '../audit.ts';
import { lockVisibleProfile, toProfile } from './profiles.ts';

export async function listCandidates(
  { db }: Context,
  { companyId }: Actor,
  query: CandidatesQuery,
): Promise<Page<CandidateSummary>> {
  const [page, total] = await Promise.all([
    pageOfCandidates(db, companyId, query),
    query.cursor ? undefined : countCandidates(db, companyId, query),
  ]);
  return { ...page, items: page.items.map(toProfile), total };
}

/** Locks the company and its checklists, so that no change to either is under way when the person is deleted. */
function removeCandidate(
  context: Context,
  actor: Actor,
  personId: string,
  action: AuditAction,
  check: (stored: StoredProfile) => void,
): Promise<void> {
  // The entry says that someone was erased, and nothing of who, even when they did it themselves.
  const author = { id: actor.id === personId ? null : actor.id, companyId: actor.companyId };
  return audited(context, author, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    await lockChecklists(context.db, actor.companyId);
    const stored = await lockVisibleProfile(context, actor, personId);
    check(stored);
    await deleteCandidate(context.db, personId);
    if (stored.person.email) await forgetUnusedAddress(context.db, stored.person.email);
    record({ action });
  });
}

export function revokeInvitation(context: Context, actor: Actor, personId: string): Promise<void> {
  return removeCandidate(context, actor, personId, 'invitation.revoked', ({ person, state }) => {
    if (person.reapplying) throw new ApiError('not_a_candidate');
    if (state !== 'invited') throw new ApiError('invitation_taken_up');
  });
}

export function eraseCandidate(context: Context, actor: Actor, personId: string): Promise<void> {
  return removeCandidate(context, actor, personId, 'candidate.erased', ({ person }) => {
    if (person.role !== 'candidate') throw new ApiError('not_a_candidate');
  });
}
