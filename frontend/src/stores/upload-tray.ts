import { ignoreError } from '@batente/client/offline';
import {
  type Api,
  ApiError,
  isPhoto,
  type LocalFile,
  MAX_PHOTO_SIDE,
  MAX_UPLOAD_BYTES,
} from '@batente/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceFiles } from '../services/services';

// The server keeps no more detail than a photo of about this size holds, and many people have a poor signal.
const SHRINK_ABOVE_BYTES = 2 * 1024 * 1024;

export type FileSource = 'camera' | 'library' | 'document';

export interface TrayItem {
  file: LocalFile;
  status: 'sending' | 'sent' | 'failed';
  /** From 0 to 1. */
  progress: number;
  uploadId: Promise<string>;
}

/** The files of one form. Each starts to upload when it is picked, so a refusal comes at once. */
export interface UploadTray {
  max: number;
  items: TrayItem[];
  preparing: boolean;
  /** Why the last file was not added. */
  problem:
    | { kind: 'full' }
    | { kind: 'picking'; error: unknown }
    | { kind: 'refused'; file: LocalFile; error: ApiError }
    | null;
  /** A tray for one file replaces it. */
  add(source: FileSource): Promise<void>;
  addFile(file: LocalFile): Promise<void>;
  remove(file: LocalFile): void;
  retry(file: LocalFile): void;
  /** Waits for the files on their way, and sends again those that failed. Rejects if any does not arrive. */
  uploadIds(): Promise<string[]>;
}

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && [400, 413, 415].includes(error.status);

export function createUploadTray(
  api: Api,
  files: Pick<DeviceFiles, 'pick' | 'shrinkPhoto'>,
  max: number,
): StoreApi<UploadTray> {
  return createStore<UploadTray>((set, get) => {
    const transfers = new Map<LocalFile, AbortController>();
    let preparation = Promise.resolve();

    function update(file: LocalFile, changes: Partial<TrayItem>): void {
      set({ items: get().items.map((item) => (item.file === file ? { ...item, ...changes } : item)) });
    }

    function remove(file: LocalFile): void {
      transfers.get(file)?.abort();
      transfers.delete(file);
      set({ items: get().items.filter((item) => item.file !== file), problem: null });
    }

    async function transfer(file: LocalFile, signal: AbortSignal): Promise<string> {
      try {
        const onProgress = (progress: number): void => update(file, { progress });
        const { id } = await api.createUpload({ body: file }, { signal, onProgress });
        update(file, { status: 'sent' });
        return id;
      } catch (error) {
        if (isRefusal(error)) {
          remove(file);
          set({ problem: { kind: 'refused', file, error } });
        } else update(file, { status: 'failed' });
        throw error;
      }
    }

    function send(file: LocalFile): TrayItem {
      const controller = new AbortController();
      transfers.set(file, controller);
      const uploadId = transfer(file, controller.signal);
      uploadId.catch(ignoreError);
      return { file, status: 'sending', progress: 0, uploadId };
    }

    async function prepareAndSend(picked: LocalFile): Promise<void> {
      set({ preparing: true });
      const needsRedrawing =
        isPhoto(picked) && (picked.size > SHRINK_ABOVE_BYTES || !/jpeg|png/.test(picked.mimeType));
      // What the device cannot open as a photo goes as it is, and the server says what it really is.
      const file = needsRedrawing
        ? await files.shrinkPhoto(picked, MAX_PHOTO_SIDE).catch(() => picked)
        : picked;
      set({ preparing: false });
      if (file.size > MAX_UPLOAD_BYTES)
        return set({ problem: { kind: 'refused', file, error: new ApiError('too_large') } });
      if (max === 1) for (const item of get().items) remove(item.file);
      set({ items: [...get().items, send(file)] });
    }

    return {
      max,
      items: [],
      preparing: false,
      problem: null,
      async add(source) {
        if (max > 1 && get().items.length >= max) return set({ problem: { kind: 'full' } });
        set({ problem: null });
        const picked = await files
          .pick(source)
          .catch((error: unknown) => set({ problem: { kind: 'picking', error } }));
        if (picked) await get().addFile(picked);
      },
      addFile: (file) => (preparation = prepareAndSend(file)),
      remove,
      retry: (file) => update(file, send(file)),
      async uploadIds() {
        await preparation;
        for (const { file, status } of get().items) if (status === 'failed') get().retry(file);
        return Promise.all(get().items.map((item) => item.uploadId));
      },
    };
  });
}
