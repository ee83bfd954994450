import {
  type DeviceClock,
  FACE_GATE_PREFIX,
  type FaceGateKeeper,
  type KeyValueStorage,
  loadFaceGate,
} from '@batente/client/offline';
import { type Api, ApiError, type CheckInAnswer, OPEN_GATE } from '@batente/domain';

export interface FaceGates {
  of(personId: string): Promise<FaceGateKeeper>;
  report(): Promise<void>;
  /** Takes the server's counts, and forgets everyone who is not among `personIds`. */
  adopt(counts: CheckInAnswer['gates'], personIds: Set<string>): Promise<void>;
}

/** Each person's counts of mismatches and misses, kept just as their own phone would keep them. */
export function createFaceGates(
  storage: KeyValueStorage,
  api: Pick<Api, 'reportSharedClockAttempts'>,
  clock: DeviceClock,
): FaceGates {
  const keepers = new Map<string, Promise<FaceGateKeeper>>();

  function of(personId: string): Promise<FaceGateKeeper> {
    const reportFaceAttempts: Api['reportFaceAttempts'] = ({ body }) =>
      api.reportSharedClockAttempts({ params: { id: personId }, body });
    const keeper =
      keepers.get(personId) ?? loadFaceGate({ storage, api: { reportFaceAttempts }, clock, personId });
    keepers.set(personId, keeper);
    return keeper;
  }

  async function knownIds(): Promise<Set<string>> {
    const stored = (await storage.getAllKeys()).filter((key) => key.startsWith(FACE_GATE_PREFIX));
    return new Set([...keepers.keys(), ...stored.map((key) => key.slice(FACE_GATE_PREFIX.length))]);
  }

  return {
    of,
    async report() {
      for (const keeper of await Promise.all([...(await knownIds())].map(of))) {
        await keeper.report().catch((error: unknown) => {
          // The person has left the site, or the device is no longer a clock. Its punches must still go.
          if (!(error instanceof ApiError && [401, 403, 404].includes(error.status))) throw error;
        });
      }
    },
    async adopt(counts, personIds) {
      const countsOf = new Map(counts.map((each) => [each.personId, each]));
      for (const personId of new Set([...(await knownIds()), ...countsOf.keys()])) {
        if (personIds.has(personId)) {
          const { gate = OPEN_GATE, misses = 0 } = countsOf.get(personId) ?? {};
          (await of(personId)).adopt(gate, misses);
        } else {
          keepers.delete(personId);
          await storage.removeItem(FACE_GATE_PREFIX + personId);
        }
      }
    },
  };
}
