// Runs in the web app's service worker. A page of 1.0.0 cannot clock in on this server, and notices no new version.
export {};

declare const self: {
  addEventListener(
    type: string,
    listener: (event: { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
  clients: { matchAll(): Promise<{ url: string; navigate(url: string): Promise<unknown> }[]> };
};

let replacesFirstRelease = false;

self.addEventListener('install', (event) => {
  // Only 1.0.0 stored its engine under this name.
  const stored = caches.match('/vendor/face/engine.js', { ignoreSearch: true });
  event.waitUntil(stored.then((engine) => (replacesFirstRelease = Boolean(engine))));
});

self.addEventListener('activate', async () => {
  if (!replacesFirstRelease) return;
  for (const page of await self.clients.matchAll()) void page.navigate(page.url);
});
