import { ApiError } from '@batente/domain';

const WAITS_MS = [1000, 2000, 4000, 8000];

/** `server_busy` means that nothing was done, so any call may be sent again. The waits vary, so that a crowd spreads out. */
export async function retryWhileBusy<T>(send: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  for (const waitMs of WAITS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'server_busy')) throw error;
      await new Promise((resolve) => setTimeout(resolve, waitMs * (0.5 + Math.random())));
      if (signal?.aborted) throw error;
    }
  }
  return send();
}
