import type { Host } from './link.ts';

export const createHost = (): Host => ({
  start(name, onLost) {
    // A release's page names the folder of the engine that it was built with.
    const folder = document.querySelector<HTMLMetaElement>(`meta[name=${name}-engine]`)?.content ?? '';
    const worker = new Worker(`${process.env.EXPO_BASE_URL ?? ''}/vendor/${name}/${folder}engine.js`);
    worker.addEventListener('error', onLost);
    return { endpoint: worker, stop: () => worker.terminate() };
  },
  readableUri: async (uri) => uri,
});
