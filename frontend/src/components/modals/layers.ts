import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is true only in the latest mounted of the components that call it. */
export function createTopmostHook(): () => boolean {
  const useLayers = create<string[]>(() => []);
  return function useIsTopmost() {
    const layer = useId();
    useEffect(() => {
      useLayers.setState((layers) => [...layers, layer], true);
      return () => useLayers.setState((layers) => layers.filter((each) => each !== layer), true);
    }, [layer]);
    return useLayers((layers) => layers.at(-1) === layer);
  };
}
