import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError, type KeyValueStorage, parseStored } from './storage';

const KEY = 'device-clock';
/** After a longer wait, the middle of it is too rough a guess at when the server read its clock. */
const MAX_QUICK_ANSWER_MS = 6000;
/** Networks nudge a clock back by a few seconds now and then. */
const HARMLESS_STEP_BACK_MS = 30_000;

export const wasSetBackSince = (deviceTime: number): boolean =>
  Date.now() < deviceTime - HARMLESS_STEP_BACK_MS;

const knowledge = z.object({
  /** The server's clock minus the device's; null until they have been compared. */
  offsetMs: z.int().nullable(),
  latestSeen: z.number(),
});

export interface DeviceClock {
  store: StoreApi<z.output<typeof knowledge>>;
  compareWithServer(serverTime: string, askedAt: number): void;
  /** Notes the time, and tells whether it is earlier than one that was seen before. */
  observe(): { setBack: boolean };
}

/** What the app knows about how far the device's clock can be trusted. */
export async function loadDeviceClock(storage: KeyValueStorage): Promise<DeviceClock> {
  const stored = parseStored(knowledge, await storage.getItem(KEY).catch(ignoreError));
  const store: DeviceClock['store'] = createStore(() => stored ?? { offsetMs: null, latestSeen: 0 });
  store.subscribe((state) => void storage.setItem(KEY, JSON.stringify(state)).catch(ignoreError));

  return {
    store,
    compareWithServer(serverTime, askedAt) {
      const now = Date.now();
      if (now < askedAt) return;
      const serverNow = Date.parse(serverTime);
      // A clock that once ran ahead and was put right must not look set back for ever.
      const latestSeen = Math.max(now, Math.min(store.getState().latestSeen, serverNow));
      // A slow answer only gives limits for the offset. What was known stands if it is within them.
      const [least, most] = [serverNow - now, serverNow - askedAt];
      const guess =
        now - askedAt > MAX_QUICK_ANSWER_MS ? (store.getState().offsetMs ?? 0) : (least + most) / 2;
      store.setState({ offsetMs: Math.round(Math.min(Math.max(guess, least), most)), latestSeen });
    },
    observe() {
      const { latestSeen } = store.getState();
      store.setState({ latestSeen: Math.max(latestSeen, Date.now()) });
      return { setBack: wasSetBackSince(latestSeen) };
    },
  };
}
