const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

export interface SyncLoop {
  runNow(): void;
  stop(): void;
}

/**
 * Runs `sync` on request and on a timer. While work is left the waits double, and they are
 * randomised so that a whole site's phones do not return to a restarted server at once.
 */
export function createSyncLoop(sync: () => Promise<{ finished: boolean }>): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function run(wait: number): Promise<void> {
    clearTimeout(timer);
    if (stopped) return;
    const { finished } = await sync().catch(() => ({ finished: false }));
    clearTimeout(timer);
    if (stopped) return;
    const nextWait = finished ? FIRST_WAIT_MS : Math.min(wait * 2, LONGEST_WAIT_MS);
    timer = setTimeout(
      () => void run(nextWait),
      (finished ? LONGEST_WAIT_MS : wait) * (0.5 + Math.random() / 2),
    );
  }

  return {
    runNow: () => void run(FIRST_WAIT_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
