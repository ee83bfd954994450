import { ApiError, MAX_PEOPLE_FILE_BYTES, type PeopleColumn, type PeopleImport } from '@batente/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { type Mutation, type Query, useApiMutation } from './api';

const keyOf = (id: string): string[] => ['getPeopleImport', id];

function useKeepAnswer(): (answer: PeopleImport | null) => void {
  const { queries } = usePersonRuntime();
  return (answer) => void (answer && queries.setQueryData(keyOf(answer.id), answer));
}

interface Sending {
  name: string;
  fraction: number;
}

/** Lets HR pick a spreadsheet, and sends it. Resolves to null if they pick none. */
export function useSendPeopleFile(): UseMutationResult<PeopleImport | null, Error, void> & {
  sending?: Sending;
} {
  const { api } = usePersonRuntime();
  const { files } = useServices();
  const [sending, setSending] = useState<Sending>();
  const mutation = useMutation({
    async mutationFn() {
      const file = await files.pick('anyFile');
      if (!file) return null;
      if (file.size > MAX_PEOPLE_FILE_BYTES) throw new ApiError('spreadsheet_too_large');
      const onProgress = (fraction: number): void => setSending({ name: file.name, fraction });
      onProgress(0);
      return api.previewPeopleImport({ body: file }, { onProgress });
    },
    onMutate: () => setSending(undefined),
    onSuccess: useKeepAnswer(),
  });
  return { ...mutation, sending: mutation.isPending ? sending : undefined };
}

/** A preview is large and soon outdated, so it is not kept on the device. */
export function usePeopleImport(id: string): Query<'getPeopleImport'> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: keyOf(id),
    queryFn: ({ signal }) => api.getPeopleImport({ params: { id } }, { signal }),
    staleTime: 3000,
  });
}

export function useMapColumns(id: string): UseMutationResult<PeopleImport, Error, (PeopleColumn | null)[]> {
  const { api } = usePersonRuntime();
  return useMutation({
    // One after another, so that the last choice is the one that stays.
    scope: { id },
    mutationFn: (fields) => api.mapPeopleImport({ params: { id }, body: { fields } }),
    onSuccess: useKeepAnswer(),
  });
}

export const useCommitPeopleImport = (): Mutation<'commitPeopleImport'> =>
  useApiMutation('commitPeopleImport');
