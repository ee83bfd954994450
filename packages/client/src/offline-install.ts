/** A phone app is installed whole, and its store replaces it while it is closed. */
export const installForOfflineUse: (workerUrl: string) => Promise<() => void> = () =>
  new Promise(() => undefined);
