import type { Endpoint } from 'comlink';

/** A page's first message. What is sent to it any earlier would be lost. */
export const PAGE_READY = 'ready';

type Send = (text: string) => void;

/** Either end of a WebView's bridge, which carries only text. */
export function textEndpoint(send: Send): { endpoint: Endpoint; deliver: Send } {
  const listeners = new Set<EventListener>();
  return {
    endpoint: {
      postMessage: (message) => send(JSON.stringify(message)),
      addEventListener: (_type, listener: EventListener) => listeners.add(listener),
      removeEventListener: (_type, listener: EventListener) => listeners.delete(listener),
    },
    deliver(text) {
      for (const listener of listeners) listener({ data: JSON.parse(text) } as MessageEvent);
    },
  };
}

export interface PageBridge {
  endpoint: Endpoint;
  /** Takes a message from the page, with the way to write to that page. */
  receive(text: string, sendToPage: Send): void;
}

/** The app's end. It holds calls back until the page is ready. */
export function createPageBridge(): PageBridge {
  const held: string[] = [];
  let send: Send = (text) => held.push(text);
  const { endpoint, deliver } = textEndpoint((text) => send(text));
  return {
    endpoint,
    receive(text, sendToPage) {
      if (text !== PAGE_READY) return deliver(text);
      send = sendToPage;
      for (const call of held.splice(0)) send(call);
    },
  };
}
