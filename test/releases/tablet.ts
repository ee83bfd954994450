import { hash } from 'node:crypto';
import { startSharedClock } from '../../companion/src/clock/shared-clock.ts';
import { createVisitSteps } from '../../companion/src/clock/visit.ts';
import { STAND_IN_ENGINE } from '../../dev/standins/world.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { apiAt } from '../support/client.ts';
import { createEncryptedStorage } from '../support/encrypted-storage.ts';
import type { createLine } from '../support/line.ts';

type Stored = Record<'storage' | 'secrets', Record<string, string>>;

/** Starts the companion's shared clock on what a tablet has stored. */
export async function startTablet(serverUrl: string, line: ReturnType<typeof createLine>, stored: Stored) {
  const [disk, secrets] = [createFakeStorage(stored.storage), createFakeSecrets(stored.secrets)];
  const services = {
    createApi: (token: string) => line.to(apiAt(serverUrl, () => token)),
    encryptedStorage: createEncryptedStorage(disk, secrets),
    newId: () => crypto.randomUUID(),
    sha256: async (text: string) => hash('sha256', text),
    watchNetwork: () => () => undefined,
    faceEngine: { name: STAND_IN_ENGINE },
  };
  const clock = await startSharedClock(services, stored.secrets['companion-token']);
  const steps = createVisitSteps(clock, services);
  return {
    ...clock,
    ...steps,
    entries: () => clock.queue.store.getState().entries,
    async showFace(given: string, face: number[]) {
      const { visitor, template } = await steps.identify(given);
      const check = { misses: 0, abruptTurns: false };
      return steps.byFace(visitor, template, { faces: [face, face, face], check, mirrored: false });
    },
    async switchOff(): Promise<Stored> {
      clock.stop();
      // This waits for the writes that are under way.
      await services.encryptedStorage.getAllKeys();
      return { storage: Object.fromEntries(disk.items), secrets: Object.fromEntries(secrets.items) };
    },
  };
}
