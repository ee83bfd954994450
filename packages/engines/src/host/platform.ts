import { File } from 'expo-file-system';
import { createElement, type ReactNode, useSyncExternalStore } from 'react';
import { EnginePage, type EnginePageProps } from './EnginePage.tsx';
import type { Host, PackedPages } from './link.ts';
import { createPageBridge } from './page-bridge.ts';

/** Each running engine is a page of its own, which `EngineHost` keeps mounted. */
export function createHost(packed: PackedPages): Host {
  let pages: (EnginePageProps & { key: number })[] = [];
  let pagesStarted = 0;
  const listeners = new Set<() => void>();

  function show(next: typeof pages): void {
    pages = next;
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function EngineHost(): ReactNode {
    return useSyncExternalStore(subscribe, () => pages).map((page) => createElement(EnginePage, page));
  }

  return {
    EngineHost,
    start(name, onLost) {
      // A WebView whose process was killed cannot be used again, hence the new key.
      const page = { key: ++pagesStarted, name, packed, onLost, bridge: createPageBridge() };
      show([...pages, page]);
      return { endpoint: page.bridge.endpoint, stop: () => show(pages.filter((other) => other !== page)) };
    },
    // The page may read no file but itself. Engines tell a file's format from its bytes.
    readableUri: async (uri) =>
      uri.startsWith('data:') ? uri : `data:image/jpeg;base64,${await new File(uri).base64()}`,
  };
}
