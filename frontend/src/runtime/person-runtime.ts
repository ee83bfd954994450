import {
  createPunchQueue,
  createPunchStorage,
  createSyncLoop,
  type FaceGateKeeper,
  ignoreError,
  loadFaceGate,
  type PunchQueue,
  type QueueEntry,
} from '@batente/client/offline';
import { type Api, DAY_MS, errorText, type Language } from '@batente/domain';
import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import { loadProfileDraft, type ProfileDraft } from '../stores/profile-draft';
import { keepReads, restoreReads } from '../stores/read-cache';
import { type AppRuntime, describeError } from './app-runtime';
import { eraseOnLostRights, eraseSession } from './erasure';
import { type Connection, createPersonApi } from './person-api';

/** What lives from one person's sign-in to their sign-out. Nothing in it is shared with the next person. */
export interface PersonRuntime {
  personId: string;
  api: Api;
  connection: StoreApi<Connection>;
  queries: QueryClient;
  queue: PunchQueue;
  faceGate: FaceGateKeeper;
  profileDraft: ProfileDraft;
  syncNow(): void;
  stop(): void;
}

async function renewAgedToken({ session, clock }: AppRuntime, api: Api): Promise<void> {
  const { claims, renew } = session.getState();
  const serverNow = Date.now() + (clock.store.getState().offsetMs ?? 0);
  if (!claims || serverNow < claims.iat * 1000 + DAY_MS || serverNow > claims.exp * 1000) return;
  await renew((await api.renewToken({})).token);
}

export async function startPerson(app: AppRuntime, personId: string): Promise<PersonRuntime> {
  const { services, session, messages, clock, i18n } = app;
  const { storage } = services;
  const { api, connection } = createPersonApi(app, personId);

  // Calls go out whatever the device says about its network, because what it says can stick.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const refreshReads = (): void => void queries.invalidateQueries();

  function announce(answered: QueueEntry[]): void {
    refreshReads();
    const refusal = answered.find((entry) => entry.error)?.error;
    if (!refusal) return;
    const reason = errorText(refusal, i18n.language as Language, 'refused');
    messages.getState().showToast(i18n.t('punchRefused', { ns: 'clock', reason }), 'error');
  }

  const onReadyToSend = (): void => loop.runNow();
  const onRefused = (error: unknown): void =>
    messages.getState().showToast(describeError(error, i18n.language as Language), 'error');
  const [faceGate, profileDraft] = await Promise.all([
    loadFaceGate({ storage, api, clock, personId }),
    loadProfileDraft({ storage, api, queries, personId, onReadyToSend, onRefused }),
    restoreReads(storage, queries, personId),
  ]);
  const reads = keepReads(storage, queries, personId);
  const queue = createPunchQueue({
    storage: createPunchStorage(storage, personId),
    api,
    makeRoom: reads.makeRoom,
    onReadyToSend,
    onAnswered: announce,
  });

  // Refreshed by the loop and not on each answer, or one route that keeps failing would start a storm.
  let missedReads = false;
  let hasHandInToken = false;
  const loop = createSyncLoop(async () => {
    void session.getState().restore();
    clock.observe();
    if (!hasHandInToken) void fetchHandInToken().catch(() => (hasHandInToken = false));
    await Promise.all([queue.sync(), faceGate.report(), profileDraft.send()]);
    if (!connection.getState().online) await api.checkHealth({});
    if (missedReads) refreshReads();
    missedReads = false;
    await renewAgedToken(app, api).catch(ignoreError);
    return { finished: queue.store.getState().entries.every((entry) => entry.state !== 'pending') };
  });

  /** Ahead of time, since the person may sign out with no network. */
  async function fetchHandInToken(): Promise<void> {
    hasHandInToken = true;
    await app.handIn.keepToken(personId, (await api.issueHandInToken({})).token);
  }

  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    loop.runNow();
    refreshReads();
  });
  const stops = [
    loop.stop,
    () => foreground.remove(),
    reads.stop,
    eraseOnLostRights(services, queries, connection),
    () => queries.clear(),
    connection.subscribe((now, before) => {
      if (now.online === before.online) return;
      if (!now.online) missedReads = true;
      loop.runSoon();
    }),
    services.watchNetwork((connected) => {
      if (!connected) connection.setState({ online: false });
      loop.runNow();
    }),
    session.subscribe(({ claims, wasDeactivated }) => {
      if (claims?.sub === personId) return;
      stop();
      void eraseSession(services, personId, wasDeactivated);
    }),
  ];
  const stop = (): void => stops.splice(0).forEach((stopOne) => stopOne());

  void queue.resume().catch(ignoreError);
  loop.runNow();
  return { personId, api, connection, queries, queue, faceGate, profileDraft, syncNow: loop.runNow, stop };
}
