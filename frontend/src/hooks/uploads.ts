import type { DownloadedFile } from '@batente/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { lendAddress } from '../services/device/local-files';
import { createUploadTray, type UploadTray } from '../stores/upload-tray';
import { type Loadable, useApiQuery } from './api';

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
