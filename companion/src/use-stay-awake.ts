import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A browser drops its wake lock whenever the page is hidden, so a new one is taken on each return. */
export function useStayAwake(): void {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  useKeepAwake(`companion-${appState}`, { suppressDeactivateWarnings: true });
}
