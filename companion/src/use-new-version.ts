import { useEffect } from 'react';
import type { Services } from './services';

/** Nobody attends the device, so it takes a new version by itself once it has been idle for `idleMs`. */
export function useNewVersion({ newVersion }: Services, isIdle: boolean, idleMs = 0): void {
  useEffect(() => {
    if (!isIdle) return;
    let stillIdle = true;
    const timer = setTimeout(() => void newVersion?.then((reload) => stillIdle && reload()), idleMs);
    return () => {
      stillIdle = false;
      clearTimeout(timer);
    };
  }, [newVersion, isIdle, idleMs]);
}
