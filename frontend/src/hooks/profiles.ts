import {
  ApiError,
  type CandidateSummary,
  errorText,
  type Profile,
  PROFILE_WORDS,
  profileFieldError,
  type ProfileStep,
  type ProfileWords,
  type RouteInput,
  stepOfPart,
} from '@batente/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/formats';
import { usePersonRuntime } from '../runtime/contexts';
import { type ProfileDraft, slotOf, type TypedSlot, withUnsent } from '../stores/profile-draft';
import {
  type List,
  type Loadable,
  type Mutation,
  type Query,
  useApiList,
  useApiMutation,
  useApiQuery,
} from './api';

export const useProfileWords = (): ProfileWords => PROFILE_WORDS[useLanguage()];

export const useProfileDraft = (): ProfileDraft => usePersonRuntime().profileDraft;

/** The person's own profile, with the changes that are still on this device. */
export function useMyProfile(): Loadable<Profile> {
  const { data: saved, error, isFetching, refetch } = useApiQuery('getMyProfile', {});
  const draft = useProfileDraft();
  const unsent = useStore(draft.store, (state) => state.unsent);

  // Once hired, a person could no longer correct a name or CPF that they left half typed.
  const isStaff = saved && saved.role !== 'candidate';
  useEffect(() => {
    if (isStaff) void draft.discard('name', 'cpf');
  }, [isStaff, draft]);

  const data = useMemo(() => saved && withUnsent(saved, unsent), [saved, unsent]);
  return { data, error, isFetching, refetch };
}

/** What was typed for a field or a list, if the server does not have it. */
export function useTyped<Value>(slot: TypedSlot): Value | undefined {
  const change = useStore(useProfileDraft().store, ({ unsent }) =>
    unsent.find((each) => slotOf(each) === slot),
  );
  return change?.value as Value | undefined;
}

/** What was typed but cannot be sent as it is, and so is only on this device. */
export function useUnfinishedFields(): { label: string; error: string; step: ProfileStep }[] {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const words = useProfileWords();
  const labels: Record<string, string> = { ...words.sections, ...words.fields };
  const unsent = useStore(useProfileDraft().store, (draft) => draft.unsent);
  return unsent.flatMap((change) => {
    const label = labels[slotOf(change)] ?? '';
    if ('list' in change) return [];
    if ('adding' in change) return [{ label, error: t('review.halfTyped'), step: stepOfPart(change.adding) }];
    const code = profileFieldError(change.field, change.value);
    const step = change.field === 'education' ? 'education' : 'personal';
    return code ? [{ label, error: errorText(code, language), step }] : [];
  });
}

export const useSubmitProfile = (): UseMutationResult<void, Error, void> =>
  useMutation({ mutationFn: useProfileDraft().submit });

export const useProfile = (personId: string): Query<'getProfile'> =>
  useApiQuery('getProfile', { params: { personId } });

function skipIfErased(error: unknown): [] {
  if (error instanceof ApiError && error.code === 'not_found') return [];
  throw error;
}

/** Those of the profiles that still exist. */
export function useProfiles(ids: string[]): Loadable<Profile[]> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['getProfile', ids],
    async queryFn() {
      const reads = ids.map((personId) => api.getProfile({ params: { personId } }).catch(skipIfErased));
      return (await Promise.all(reads)).flat();
    },
    meta: { keepOffline: true },
  });
}

export const useCandidates = (query: RouteInput<'listCandidates'>['query']): List<CandidateSummary> =>
  useApiList('listCandidates', { query });

export const usePositions = (): string[] => useApiQuery('listPositions', {}).data?.items ?? [];

export const useProfileNotes = (personId: string): Query<'listProfileNotes'> =>
  useApiQuery('listProfileNotes', { params: { personId } });

export const useAddProfileNote = (): Mutation<'addProfileNote'> =>
  useApiMutation('addProfileNote', { refreshes: ['listProfileNotes'] });
export const useDeleteProfileNote = (): Mutation<'deleteProfileNote'> =>
  useApiMutation('deleteProfileNote', { refreshes: ['listProfileNotes'] });

export const useInviteCandidates = (): Mutation<'inviteCandidates'> => useApiMutation('inviteCandidates');
export const useResendCandidateInvitation = (): Mutation<'resendCandidateInvitation'> =>
  useApiMutation('resendCandidateInvitation');
export const useRevokeCandidateInvitation = (): Mutation<'revokeCandidateInvitation'> =>
  useApiMutation('revokeCandidateInvitation');
export const useReopenQuestionnaire = (): Mutation<'reopenQuestionnaire'> =>
  useApiMutation('reopenQuestionnaire');
export const useEraseCandidate = (): Mutation<'eraseCandidate'> => useApiMutation('eraseCandidate');
