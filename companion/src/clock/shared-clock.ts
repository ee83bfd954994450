import {
  createPunchQueue,
  createPunchStorage,
  createSyncLoop,
  createSerialQueue,
  type DeviceClock,
  ignoreError,
  loadDeviceClock,
  parseStored,
  type PunchQueue,
  type QueuedPunch,
} from '@batente/client/offline';
import { ApiError, type ErrorCode, roster, type SharedClockSync } from '@batente/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import { createFaceGates, type FaceGates } from './face-gates';

const SITE_KEY = 'site';
const QUEUE_OWNER = 'shared';

/** Stored on devices, so every later version of the companion must still read it. */
const storedSite = z.object({ format: z.literal(1), siteName: z.string(), timezone: z.string(), roster });
export type ClockSite = z.output<typeof storedSite>;

interface ClockState {
  /** Null unless the device is a shared clock. */
  site: ClockSite | null;
  /** Whether the server answered last time. */
  online: boolean;
  /** Why the pairing ended. */
  revokedFor: ErrorCode | null;
  /** The pairing has ended, and its token has nothing more to hand in. */
  released: boolean;
}

export type Proof = Pick<QueuedPunch, 'method'> &
  Partial<Pick<QueuedPunch, 'qrCode' | 'matchScore' | 'faceCheck'>>;

export interface SharedClock {
  store: StoreApi<ClockState>;
  time: DeviceClock;
  queue: PunchQueue;
  gates: FaceGates;
  /** Resolves once the punch is on the device or, failing that, on the server. */
  record(personId: string, proof: Proof): Promise<QueuedPunch>;
  /** Asks the server now, even if the device was not a shared clock when it last asked. */
  refresh(): void;
  stop(): void;
}

type QueueState = ReturnType<PunchQueue['store']['getState']>;

/** Punches from an earlier pairing with another company, which stay until the device is paired with it again. */
export const strandedCount = ({ entries }: QueueState): number =>
  entries.filter(({ error }) => error === 'person_not_in_company').length;

/** The punches that this pairing has still to hand in. */
export const pendingCount = (queue: QueueState): number =>
  queue.entries.filter(({ state }) => state === 'pending').length - strandedCount(queue);

/** For a device that is not paired, and so has no queue running. */
export async function countUnsentPunches(storage: Services['encryptedStorage']): Promise<number> {
  const entries = await createPunchStorage(storage, QUEUE_OWNER).readAll();
  return entries.filter(({ state }) => state === 'pending').length;
}

/** What a paired device keeps and sends as a shared clock. It stays silent on one that only shows codes. */
export async function startSharedClock(
  services: Pick<Services, 'createApi' | 'encryptedStorage' | 'newId' | 'watchNetwork'>,
  token: string,
): Promise<SharedClock> {
  const storage = services.encryptedStorage;
  const api = services.createApi(token);
  const time = await loadDeviceClock(storage);
  let savedSite = parseStored(storedSite, await storage.getItem(SITE_KEY).catch(ignoreError));
  const store = createStore<ClockState>(() => ({
    site: savedSite,
    online: true,
    revokedFor: null,
    released: false,
  }));
  const gates = createFaceGates(storage, api, time);
  const queue = createPunchQueue({
    storage: createPunchStorage(storage, QUEUE_OWNER),
    api: { syncPunches: ({ body }) => api.syncSharedClock({ body: body as SharedClockSync }) },
    onReadyToSend: () => loop.runNow(),
  });
  const waitingPunches = (): number => pendingCount(queue.store.getState());

  async function keepSite(site: ClockSite | null): Promise<void> {
    store.setState({ site });
    if (!site) await storage.removeItem(SITE_KEY);
    else if (site !== savedSite) await storage.setItem(SITE_KEY, JSON.stringify(site));
    savedSite = site;
  }

  async function forgetPeople(): Promise<void> {
    await keepSite(null);
    await gates.adopt([], new Set());
  }

  async function checkIn(): Promise<void> {
    const { site } = store.getState();
    const askedAt = Date.now();
    const answer = await api.checkInSharedClock({
      body: { waitingPunches: waitingPunches(), rosterVersion: site?.roster.version },
    });
    time.compareWithServer(answer.serverTime, askedAt);
    store.setState({ online: true });

    const { siteName, timezone, roster = site?.roster } = answer;
    if (!answer.sharedClock || !roster) return forgetPeople();
    await gates.adopt(answer.gates, new Set(roster.people.map(({ id }) => id)));
    const isSame = roster === site?.roster && siteName === site.siteName && timezone === site.timezone;
    await keepSite(isSame ? site : { format: 1, siteName, timezone, roster });
  }

  async function noteRevocation(revokedFor: ErrorCode, sendError: unknown): Promise<void> {
    store.setState({ revokedFor });
    await forgetPeople().catch(ignoreError);
    await queue.forgetAnswered();
    // Punches that this token may not hand in wait for the next pairing.
    const isTokenRefused = sendError instanceof ApiError && [401, 403].includes(sendError.status);
    const isHandedIn = !sendError && waitingPunches() === 0;
    store.setState({ released: savedSite === null && (isHandedIn || isTokenRefused) });
  }

  async function sync(): Promise<{ finished: boolean }> {
    time.observe();
    // Mismatches go first, so that the server knows of a block when it judges the badge punch that followed.
    await gates.report().catch(ignoreError);
    const sendError = await queue.sync().catch((error: unknown) => error);
    await checkIn().catch(async (error: unknown) => {
      if (error instanceof ApiError && error.status === 401) await noteRevocation(error.code, sendError);
      else if (error instanceof ApiError) store.setState({ online: false });
      throw error;
    });
    if (!store.getState().site) await queue.forgetAnswered();
    return { finished: !sendError && waitingPunches() === 0 };
  }

  const serially = createSerialQueue();
  let nextSync: Promise<{ finished: boolean }> | undefined;
  /** Requests that come while one sync runs share the next, or a rush on a dead line would pile them up. */
  const syncSoon = (): Promise<{ finished: boolean }> =>
    (nextSync ??= serially(() => {
      nextSync = undefined;
      return sync();
    }));

  let hasWork = (await storage.getAllKeys().catch(() => [])).length > 0;
  const loop = createSyncLoop(async () => {
    if (!hasWork) return { finished: true };
    const { finished } = await syncSoon();
    hasWork = !finished || store.getState().site !== null;
    return { finished };
  });
  const stopWatching = services.watchNetwork(loop.runNow);
  loop.runNow();

  return {
    store,
    time,
    queue,
    gates,
    async record(personId, proof) {
      const punch: QueuedPunch = {
        id: services.newId(),
        personId,
        at: new Date().toISOString(),
        lat: null,
        lng: null,
        accuracyM: null,
        livenessPassed: proof.method === 'face',
        matchScore: null,
        ...proof,
        // The queue sets this when its first try finds no server.
        offline: false,
        // The server names the device by its token.
        deviceId: 'shared-clock',
        clockOffsetMs: time.store.getState().offsetMs ?? undefined,
        clockSetBack: time.observe().setBack,
      };
      await queue.add(punch);
      return punch;
    },
    refresh() {
      hasWork = true;
      loop.runNow();
    },
    stop() {
      loop.stop();
      stopWatching();
    },
  };
}
