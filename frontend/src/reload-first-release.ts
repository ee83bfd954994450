// Runs in the web app's service worker. A page of 1.0.0 cannot clock in on this server, and notices no new version.
export {};

declare const self: {
  addEventListener(
    type: string,
    listener: (event: { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
  clients: { matchAll(): Promise<{ url: string; navigate(url: string): Promise<unknown> }[]> };
};

// An empty cache, since the browser may stop the worker between the two events.
const RELOAD_MARK = 'replaces-first-release';

self.addEventListener('install', (event) => {
  // Only 1.0.0 stored its engine under this name.
  const stored = caches.match('/vendor/face/engine.js', { ignoreSearch: true });
  event.waitUntil(stored.then((engine) => engine && caches.open(RELOAD_MARK)));
});

async function reloadIfMarked(): Promise<void> {
  if (!(await caches.delete(RELOAD_MARK))) return;
  // Not awaited, because a page's request waits for the activation to end.
  for (const page of await self.clients.matchAll()) void page.navigate(page.url);
}

self.addEventListener('activate', (event) => event.waitUntil(reloadIfMarked()));
