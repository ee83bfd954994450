import type { Loadable } from '../hooks/api';
import { MainNavigator } from './MainNavigator';

/** A phone has every screen in its bundle. */
export function useMainNavigator(): Loadable<typeof MainNavigator> {
  return { data: MainNavigator, error: null, isFetching: false, refetch: () => undefined };
}
