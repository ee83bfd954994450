import type { DownloadedFile, RouteInput, RouteName, RouteOutput } from '@batente/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { callRoute } from './api';
import { useMessages } from './messages';

type FileRoute = { [Name in RouteName]: RouteOutput<Name> extends DownloadedFile ? Name : never }[RouteName];
export type Download<Name extends FileRoute> = UseMutationResult<void, unknown, RouteInput<Name>>;

type Purpose = 'share' | 'open';

/** Fetches a file, to share or open on a phone and to download on the web. A failure shows a toast. */
export function useFileDownload<Input>(
  fetchFile: (input: Input) => Promise<DownloadedFile>,
  purpose: Purpose = 'share',
): UseMutationResult<void, unknown, Input> {
  const { files } = useServices();
  const { showError } = useMessages();
  return useMutation({
    mutationFn: async (input) => files[purpose](await fetchFile(input)),
    onError: showError,
  });
}

/** `useFileDownload` of a route's file. */
export function useDownload<Name extends FileRoute>(name: Name, purpose?: Purpose): Download<Name> {
  const { api } = usePersonRuntime();
  return useFileDownload(
    (input: RouteInput<Name>) => callRoute(api, name, input) as Promise<DownloadedFile>,
    purpose,
  );
}
