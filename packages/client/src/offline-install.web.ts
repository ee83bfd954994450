const UPDATE_CHECK_MS = 3600_000;

function register(workerUrl: string): void {
  // This fails with no network or in a private window, and is tried again at the next check.
  void navigator.serviceWorker
    .register(workerUrl)
    .then((registration) => registration.update())
    .catch(() => undefined);
}

/**
 * Keeps the page's files on the device, so that it opens without the server.
 * Resolves once a newer version has replaced them, with the way to switch to it.
 */
export function installForOfflineUse(workerUrl: string): Promise<() => void> {
  return new Promise((resolve) => {
    // Browsers offer no service worker on plain HTTP.
    if (!navigator.serviceWorker) return;
    window.addEventListener('load', () => register(workerUrl));
    document.addEventListener('visibilitychange', () => document.hidden || register(workerUrl));
    setInterval(() => register(workerUrl), UPDATE_CHECK_MS);

    // The app's worker also covers the companion's address, until the companion's own takes over.
    const isOurs = (worker: ServiceWorker | null): boolean =>
      worker?.scriptURL === location.origin + workerUrl;
    let isInstalled = isOurs(navigator.serviceWorker.controller);
    // After a forced reload the worker is installed, but does not control the page.
    void navigator.serviceWorker.getRegistration().then(
      (registration) => {
        isInstalled ||= registration?.active?.state === 'activated' && isOurs(registration.active);
      },
      () => undefined,
    );
    navigator.serviceWorker.addEventListener('controllerchange', () => {
      if (isInstalled) resolve(() => location.reload());
      isInstalled = true;
    });
  });
}
