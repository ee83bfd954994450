import type { DownloadedFile, RouteInput, RouteName, RouteOutput } from '@batente/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { callRoute } from './api';
import { useMessages } from './messages';

type FileRoute = { [Name in RouteName]: RouteOutput<Name> extends DownloadedFile ? Name : never }[RouteName];
export type Download<Name extends FileRoute> = UseMutationResult<void, unknown, RouteInput<Name>>;

/** Fetches a route's file, to share or open on a phone and to download on the web. A failure shows a toast. */
export function useDownload<Name extends FileRoute>(
  name: Name,
  purpose: 'share' | 'open' = 'share',
): Download<Name> {
  const { api } = usePersonRuntime();
  const { files } = useServices();
  const { showError } = useMessages();
  return useMutation({
    mutationFn: async (input) => files[purpose]((await callRoute(api, name, input)) as DownloadedFile),
    onError: showError,
  });
}
