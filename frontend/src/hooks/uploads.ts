import type { DownloadedFile } from '@batente/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { lendAddress } from '../services/device/local-files';
import { createUploadTray, type UploadTray } from '../stores/upload-tray';
import { type Loadable, useApiQuery } from './api';
import { useMessages } from './messages';

/** The files of a form, for `<UploadPicker>`. The form's `save` awaits `uploadIds()`. */
export function useUploadTray(max: number): UploadTray {
  const { api } = usePersonRuntime();
  const { files } = useServices();
  const [tray] = useState(() => createUploadTray(api, files, max));
  return useStore(tray);
}

function useAddressOf(file: DownloadedFile | undefined): string | undefined {
  const [lent, setLent] = useState<{ file: DownloadedFile; uri: string }>();
  useEffect(() => {
    if (!file) return;
    const { uri, release } = lendAddress(file);
    setLent({ file, uri });
    return release;
  }, [file]);
  return lent?.file === file ? lent?.uri : undefined;
}

/** An address for a stored photo. The photo is fetched with the token, which an `<Image>` cannot send. */
export function useStoredPhoto(id: string): Loadable<string> {
  const { data, error, isFetching, refetch } = useApiQuery('getUpload', { params: { id } });
  return { data: useAddressOf(data), error, isFetching, refetch };
}

/** Hands a stored file to the share sheet on a phone, and to the browser's downloads on the web. */
export function useShareUpload(id: string): UseMutationResult<void, unknown, void> {
  const { api } = usePersonRuntime();
  const { files } = useServices();
  const { showError } = useMessages();
  return useMutation({
    mutationFn: async () => files.share(await api.getUpload({ params: { id } })),
    onError: showError,
  });
}
