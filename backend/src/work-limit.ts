import { ApiError } from '@batente/domain';
import PQueue from 'p-queue';

interface Limits {
  total: number;
  perCaller: number;
  /** The apps give up after 20 seconds, so this leaves time for the work itself. */
  maxWaitMs: number;
}

export interface Turn {
  /** Whether every place is taken and other work has asked for one. */
  isWanted(): boolean;
}

/** Runs work when its turn comes, or throws `server_busy` without having started it. */
export type WorkLimit = <T>(callerId: string, work: (turn: Turn) => PromiseLike<T>) => Promise<T>;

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
        if (!refused) resolve(await work({ isWanted: () => sharedQueue.size > 0 }));
      }
      ownQueue.add(() => sharedQueue.add(start)).catch(reject);
    });
}
