import { createSyncLoop } from '@batente/client/offline';
import type { Services } from '../services/services';
import { createHandIn, type HandIn } from '../stores/hand-in';
import type { SessionStore } from '../stores/session';

/** Runs the hand-in at the start and whenever a session ends, each time until nothing is left to send. */
export function startHandIn(services: Services, session: SessionStore): HandIn & { stop(): void } {
  const handIn = createHandIn({ ...services, signedInId: () => session.getState().claims?.sub });

  function run(): () => void {
    const loop = createSyncLoop(async () => {
      const outcome = await handIn.sync();
      if (outcome.finished) stop();
      return outcome;
    });
    const stops = [loop.stop, services.watchNetwork(loop.runNow)];
    const stop = (): void => stops.splice(0).forEach((stopOne) => stopOne());
    loop.runNow();
    return stop;
  }

  let stopRun = run();
  const unsubscribe = session.subscribe((now, before) => {
    if (now.claims?.sub === before.claims?.sub) return;
    stopRun();
    stopRun = run();
  });
  return {
    ...handIn,
    stop() {
      unsubscribe();
      stopRun();
    },
  };
}
