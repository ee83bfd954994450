import { carryOn } from '../storage';

/** Browsers offer neither of these on plain HTTP, and may refuse them in a private window. */
export function keepAppForOfflineUse(): void {
  window.addEventListener('load', () => void navigator.serviceWorker?.register('/sw.js').catch(carryOn));
  // Without this, a browser that is short of space may clear the queue of punches.
  void navigator.storage?.persist?.().catch(carryOn);
}
