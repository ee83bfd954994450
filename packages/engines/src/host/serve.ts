import { expose } from 'comlink';
import type { LocateFile } from './engine-files.ts';
import { PAGE_READY, textEndpoint } from './page-bridge.ts';

declare const ReactNativeWebView: { postMessage(text: string): void };

type CreateEngine = (locate: LocateFile) => object;

function serveFromWorker(createEngine: CreateEngine): void {
  expose(createEngine((name) => new URL(name, location.href).href));
}

function serveFromPage(createEngine: CreateEngine): void {
  const { endpoint, deliver } = textEndpoint((text) => ReactNativeWebView.postMessage(text));
  // Android sends to the document and iOS to the window. Capturing hears both.
  window.addEventListener('message', (event) => deliver(event.data), { capture: true });
  expose(
    createEngine((name) => document.getElementById(name)?.textContent ?? ''),
    endpoint,
  );
  ReactNativeWebView.postMessage(PAGE_READY);
}

/** Answers the app's calls. One script runs as a Web Worker in browsers and inside a page on phones. */
export const serveEngine = 'document' in globalThis ? serveFromPage : serveFromWorker;
