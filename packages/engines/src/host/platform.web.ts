import type { Host } from './link.ts';

export const createHost = (): Host => ({
  start(name, onLost) {
    const worker = new Worker(`/vendor/${name}/engine.js`);
    worker.addEventListener('error', onLost);
    return { endpoint: worker, stop: () => worker.terminate() };
  },
  readableUri: async (uri) => uri,
});
