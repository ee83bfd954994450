const FIRST_WAIT_MS = 2000;
const MAX_WAIT_MS = 30_000;

export interface SyncLoop {
  runNow(): void;
  /** Cuts a long wait short, without trying at once what has only just failed. */
  runSoon(): void;
  stop(): void;
}

/**
 * Runs `sync` on request and on a timer. While work is left the waits double, and they are
 * randomised so that a whole site's phones do not return to a restarted server at once.
 */
export function createSyncLoop(sync: () => Promise<{ finished: boolean }>): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function runAfter(wait: number, waitAfterFailure: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(waitAfterFailure), wait * (0.5 + Math.random() / 2));
  }

  async function run(wait: number): Promise<void> {
    clearTimeout(timer);
    if (stopped) return;
    const { finished } = await sync().catch(() => ({ finished: false }));
    if (finished) runAfter(MAX_WAIT_MS, FIRST_WAIT_MS);
    else runAfter(wait, Math.min(wait * 2, MAX_WAIT_MS));
  }

  return {
    runNow: () => void run(FIRST_WAIT_MS),
    runSoon: () => runAfter(FIRST_WAIT_MS, FIRST_WAIT_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
