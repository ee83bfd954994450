import { ApiError } from '@batente/domain';
import PQueue from 'p-queue';

interface Limits {
  total: number;
  perCaller: number;
  /** The apps give up after 20 seconds, so this leaves time for the work itself. */
  maxWaitMs: number;
}

/** Runs work when its turn comes, or throws `server_busy` without having started it. */
export type WorkLimit = <T>(callerId: string, work: () => PromiseLike<T>) => Promise<T>;

const MAX_WAITING_PER_CALLER = 30;

/** Work waits in its caller's own queue first, so one caller's backlog never stands in front of another's work. */
export function createWorkLimit({ total, perCaller, maxWaitMs }: Limits): WorkLimit {
  const sharedQueue = new PQueue({ concurrency: total });
  const ownQueues = new Map<string, PQueue>();

  function queueOf(callerId: string): PQueue {
    const queue =
      ownQueues.get(callerId) ??
      new PQueue({ concurrency: perCaller }).on('idle', () => ownQueues.delete(callerId));
    ownQueues.set(callerId, queue);
    return queue;
  }

  return (callerId, work) =>
    new Promise((resolve, reject) => {
      const ownQueue = queueOf(callerId);
      if (ownQueue.size >= MAX_WAITING_PER_CALLER) throw new ApiError('server_busy');

      let refused = false;
      const deadline = setTimeout(() => {
        refused = true;
        reject(new ApiError('server_busy'));
      }, maxWaitMs);
      async function start(): Promise<void> {
        clearTimeout(deadline);
        if (!refused) resolve(await work());
      }
      ownQueue.add(() => sharedQueue.add(start)).catch(reject);
    });
}
