import {
  type CandidateSummary,
  errorText,
  type Profile,
  PROFILE_WORDS,
  profileFieldError,
  type ProfileStep,
  type ProfileWords,
  type RouteInput,
} from '@batente/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/formats';
import { usePersonRuntime } from '../runtime/contexts';
import { type ProfileDraft, withUnsent } from '../stores/profile-draft';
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
  const unsent = useStore(useProfileDraft().store, (draft) => draft.unsent);
  const data = useMemo(() => saved && withUnsent(saved, unsent), [saved, unsent]);
  return { data, error, isFetching, refetch };
}

/** What was typed but is not valid, and so is only on this device. */
export function useUnfinishedFields(): { label: string; error: string; step: ProfileStep }[] {
  const language = useLanguage();
  const words = useProfileWords();
  const labels: Record<string, string> = { ...words.sections, ...words.fields };
  const unsent = useStore(useProfileDraft().store, (draft) => draft.unsent);
  return unsent
    .filter((change) => 'field' in change)
    .flatMap(({ field, value }) => {
      const code = profileFieldError(field, value);
      const step = field === 'education' ? field : 'personal';
      return code ? [{ label: labels[field] ?? '', error: errorText(code, language), step }] : [];
    });
}

export const useSubmitProfile = (): UseMutationResult<void, Error, void> =>
  useMutation({ mutationFn: useProfileDraft().submit });

export const useProfile = (personId: string): Query<'getProfile'> =>
  useApiQuery('getProfile', { params: { personId } });

export function useProfiles(ids: string[]): Loadable<Profile[]> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['getProfile', ids],
    queryFn: () => Promise.all(ids.map((personId) => api.getProfile({ params: { personId } }))),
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

export const useProfilePdf = (): Mutation<'getProfilePdf'> =>
  useApiMutation('getProfilePdf', { refreshes: [] });
export const useMyData = (): Mutation<'downloadMyData'> =>
  useApiMutation('downloadMyData', { refreshes: [] });
