import type { DownloadedFile } from '@batente/domain';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import { createFileUrl } from '../services/device/local-files';
import type { DeviceFiles } from '../services/services';
import { createUploadTray, type UploadTray } from '../stores/upload-tray';
import { type Loadable, useApiQuery } from './api';

/** The files of a form, for `<UploadPicker>`. The form's `save` awaits `uploadIds()`. */
export function useUploadTray(max: number): UploadTray {
  const { api, personId } = usePersonRuntime();
  const { services, interruptedPick } = useAppRuntime();
  const { name: screen, params } = useRoute();
  const [tray] = useState(() => {
    const pick: DeviceFiles['pick'] = (source) =>
      interruptedPick.during({ personId, screen, params: { ...params } }, () => services.files.pick(source));
    return createUploadTray(api, { ...services.files, pick }, max);
  });
  useEffect(() => {
    const photo = interruptedPick.takePhoto(personId, screen);
    if (photo) void tray.getState().addFile(photo);
  }, [interruptedPick, personId, screen, tray]);
  return useStore(tray);
}

/** For a form that starts folded, and must open to take the photo that it was waiting for. */
export function useHasRecoveredPhoto(): boolean {
  const waiting = useAppRuntime().interruptedPick.waiting(usePersonRuntime().personId);
  return useRoute().name === waiting?.screen;
}

function useAddressOf(file: DownloadedFile | undefined): string | undefined {
  const [lent, setLent] = useState<{ file: DownloadedFile; uri: string }>();
  useEffect(() => {
    if (!file) return;
    const { uri, release } = createFileUrl(file);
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
