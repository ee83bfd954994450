import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type WakeLock = 'held' | 'needsTap' | 'refused';

const takeLock = (otherwise: WakeLock): Promise<WakeLock> =>
  activateKeepAwakeAsync().then(
    () => 'held',
    () => otherwise,
  );

/**
 * Keeps the screen on. A browser drops its wake lock whenever the page is hidden, so a new one is taken on
 * each return. Safari grants a page's first one only during a tap, which is what `askInTap` is for.
 */
export function useStayAwake(): { wakeLock: WakeLock; askInTap(): void } {
  const [wakeLock, setWakeLock] = useState<WakeLock>('held');
  useEffect(() => {
    const ask = (): void => void takeLock('needsTap').then(setWakeLock);
    ask();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => {
      subscription.remove();
      deactivateKeepAwake().catch(() => undefined);
    };
  }, []);
  return { wakeLock, askInTap: () => void takeLock('refused').then(setWakeLock) };
}
