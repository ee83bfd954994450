import { createPunchQueue, createPunchStorage } from '@batente/client/offline';
import { createFakeServer } from '../fakes/api.ts';
import { createFakeStorage } from '../fakes/storage.ts';
import { facePunch } from '../support/punches.ts';

/** One employee's device and the server. Each `openApp` is a restart, or another tab. */
export function createDevice(pace = (): Promise<unknown> => Promise.resolve()) {
  const server = createFakeServer();
  const disk = createFakeStorage({}, pace);
  const api = server.connect(() => server.tokenOf(server.employee));
  let madeAt = Date.now() - 2000;

  function openApp() {
    let killed = false;
    // A killed app does nothing more, even halfway through a save or a sync.
    const untilKilled = <T extends object>(service: T) =>
      new Proxy(service, {
        get:
          (target, method) =>
          async (...args: unknown[]) => {
            if (killed) throw new Error('The app was killed.');
            return target[method](...args);
          },
      });
    const slowApi = {
      syncPunches: (input) =>
        pace()
          .then(() => api.syncPunches(input))
          .finally(pace),
    };
    const queue = createPunchQueue({
      storage: createPunchStorage(untilKilled(disk), server.employee.id),
      api: untilKilled(slowApi),
      makeRoom: async () => undefined,
      onReadyToSend: () => undefined,
      onAnswered: () => undefined,
    });
    return { ...queue, kill: () => void (killed = true), entries: () => queue.store.getState().entries };
  }

  return {
    server,
    disk,
    openApp,
    nextPunch: (changes = {}) => facePunch(new Date(++madeAt), changes),
    idsOnServer: () => server.punches.map(({ id }) => id),
  };
}
