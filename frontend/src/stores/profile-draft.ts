import {
  createSerialQueue,
  ignoreError,
  type KeyValueStorage,
  parseStored,
  removeByPrefix,
} from '@batente/client/offline';
import {
  type Api,
  ApiError,
  applyProfileEdits,
  foldForSearch,
  type Profile,
  type ProfileChanges,
  profileCompletion,
  profileEdit,
  type ProfileField,
  profileFieldError,
  profileFields,
  uncheckedJob,
} from '@batente/domain';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const TYPING_PAUSE_MS = 600;
const MY_PROFILE = ['getMyProfile', {}];

const draftChange = z.union([
  profileEdit,
  // What was typed in a field, which may not be valid yet.
  z.object({ field: profileFields.keyof(), value: z.union([z.string(), z.boolean()]) }),
  // An entry that its list does not hold in full yet. It never leaves the device.
  z.object({ adding: z.enum(['skills', 'languages']), value: z.string() }),
  z.object({ adding: z.literal('experience'), value: uncheckedJob }),
]);
export type DraftChange = z.output<typeof draftChange>;

type Adding = Extract<DraftChange, { adding: string }>;
export type TypedSlot = ProfileField | Adding['adding'];

interface DraftState {
  unsent: DraftChange[];
  sendFailed: boolean;
  storageFailed: boolean;
}

export interface ProfileDraft {
  store: StoreApi<DraftState>;
  change(change: DraftChange): void;
  /** Rejects when the changes must be sent again later. */
  send(): Promise<void>;
  submit(): Promise<void>;
  /** Drops what was typed for these fields and lists, or else every change. */
  discard(...slots: TypedSlot[]): Promise<void>;
}

interface Options {
  storage: KeyValueStorage;
  api: Pick<Api, 'saveMyProfile' | 'submitMyProfile'>;
  queries: QueryClient;
  personId: string;
  onReadyToSend(): void;
  onRefused(error: ApiError): void;
}

export function slotOf(change: DraftChange): string {
  if ('list' in change) return `${change.list}:${foldForSearch(String(change.key))}`;
  return 'field' in change ? change.field : change.adding;
}

const isSendable = (change: DraftChange): boolean =>
  'field' in change ? !profileFieldError(change.field, change.value) : 'list' in change;

export type SaveState = 'saved' | 'saving' | 'onDevice' | 'incomplete' | 'unsaved';

export function saveStateOf({ unsent, sendFailed, storageFailed }: DraftState): SaveState {
  if (!unsent.some(isSendable)) return unsent.length > 0 ? 'incomplete' : 'saved';
  if (!sendFailed) return 'saving';
  return storageFailed ? 'unsaved' : 'onDevice';
}

function bodyOf(changes: DraftChange[]): ProfileChanges {
  const fields = changes.flatMap((change) => ('field' in change ? [[change.field, change.value]] : []));
  return {
    ...profileFields.parse(Object.fromEntries(fields)),
    edits: changes.filter((change) => 'list' in change),
  };
}

/** The profile as it will be once the valid changes have reached the server. */
export function withUnsent(saved: Profile, unsent: DraftChange[]): Profile {
  const { edits = [], ...fields } = bodyOf(unsent.filter(isSendable));
  const profile = { ...saved, ...fields, ...applyProfileEdits(saved, edits) };
  return { ...profile, ...profileCompletion(profile) };
}

/** Refusals that sending again would not mend, as when another device has submitted or HR has hired the person. */
function isFinal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    ['answers_fixed', 'identity_fixed', 'profile_list_full', 'invalid_request'].includes(error.code)
  );
}

const prefixOf = (personId: string): string => `profile-draft:${personId}:`;

export const forgetProfileDraft = (storage: KeyValueStorage, personId: string): Promise<void> =>
  removeByPrefix(storage, prefixOf(personId));

/**
 * The changes to a person's profile that the server does not have yet. Each field and each entry of a list has a
 * storage key of its own and is sent only if it changed here, so that tabs and devices do not undo each other.
 */
export async function loadProfileDraft({
  storage,
  api,
  queries,
  personId,
  onReadyToSend,
  onRefused,
}: Options): Promise<ProfileDraft> {
  const prefix = prefixOf(personId);
  const keys = (await storage.getAllKeys().catch(ignoreError))?.filter((key) => key.startsWith(prefix)) ?? [];
  const stored = await Promise.all(keys.map((key) => storage.getItem(key).catch(ignoreError)));
  const store = createStore<DraftState>(() => ({
    unsent: stored.flatMap((text) => parseStored(draftChange, text) ?? []),
    sendFailed: false,
    storageFailed: false,
  }));
  const serially = createSerialQueue();
  let pause: ReturnType<typeof setTimeout> | undefined;

  /** A slot that was changed again in the meantime holds another object, and stays. */
  async function forget(changes: DraftChange[]): Promise<void> {
    const { unsent } = store.getState();
    store.setState({ unsent: unsent.filter((change) => !changes.includes(change)) });
    const settled = changes.filter((change) => unsent.includes(change));
    await Promise.all(
      settled.map((change) => storage.removeItem(prefix + slotOf(change)).catch(ignoreError)),
    );
  }

  async function adopt(profile: Profile): Promise<void> {
    // A read that began before this write would bring the old values back.
    await queries.cancelQueries({ queryKey: MY_PROFILE });
    queries.setQueryData(MY_PROFILE, profile);
  }

  async function deliver(changes: DraftChange[]): Promise<void> {
    const body = bodyOf(changes);
    try {
      await adopt(await api.saveMyProfile({ body }));
      if (body.name || body.socialName !== undefined)
        void queries.invalidateQueries({ queryKey: ['getAccount'] });
    } catch (error) {
      if (!isFinal(error)) throw error;
      // One refused change must not take the others with it.
      if (changes.length > 1) for (const change of changes) await deliver([change]);
      else onRefused(error);
      void queries.invalidateQueries({ queryKey: MY_PROFILE });
    }
    await forget(changes);
  }

  async function sendUnsent(): Promise<void> {
    const changes = store.getState().unsent.filter(isSendable);
    if (changes.length === 0) return;
    try {
      await deliver(changes);
      store.setState({ sendFailed: false, storageFailed: false });
    } catch (error) {
      store.setState({ sendFailed: true });
      throw error;
    }
  }

  return {
    store,
    change(change) {
      const slot = slotOf(change);
      store.setState(({ unsent }) => ({
        unsent: [...unsent.filter((each) => slotOf(each) !== slot), change],
      }));
      storage
        .setItem(prefix + slot, JSON.stringify(change))
        .catch(() => store.setState({ storageFailed: true }));
      clearTimeout(pause);
      pause = setTimeout(onReadyToSend, TYPING_PAUSE_MS);
    },
    send: () => serially(sendUnsent),
    submit: () =>
      serially(async () => {
        await sendUnsent();
        await adopt(await api.submitMyProfile({}));
      }),
    discard(...slots: string[]) {
      const { unsent } = store.getState();
      return forget(slots.length > 0 ? unsent.filter((change) => slots.includes(slotOf(change))) : unsent);
    },
  };
}
