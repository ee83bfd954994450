import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAccount, useAppRuntime } from '../runtime/contexts';
import { HOME_SCREENS, useOpenScreens } from './open-screens';

/** Android's Back goes to a screen's parent and then home, and only from there leaves the app. */
export function useBackToHome<Params extends object>(container: NavigationContainerRef<Params>): void {
  const screens = useOpenScreens();
  const home = HOME_SCREENS[useAccount().person.role];
  const goUp = useEffectEvent((): boolean => {
    const current = screens.find(({ name }) => name === container.getCurrentRoute()?.name);
    if (container.canGoBack() || !current || current.name === home) return false;
    container.dispatch(
      StackActions.replace(screens.find(({ name }) => name === current.parent)?.name ?? home),
    );
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => goUp());
    return () => subscription.remove();
  }, []);
}

/** Returns how to reopen the form that was waiting for a photo when Android closed the app. */
export function useResumeInterruptedPick<Params extends object>(
  container: NavigationContainerRef<Params>,
): () => void {
  const { interruptedPick } = useAppRuntime();
  const personId = useAccount().person.id;
  return () => {
    const waiting = interruptedPick.waiting(personId);
    if (waiting) container.dispatch(StackActions.push(waiting.screen, waiting.params));
  };
}
