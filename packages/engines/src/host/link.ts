import { type Endpoint, type Remote, wrap } from 'comlink';
import type { ComponentType } from 'react';

export type EngineName = 'face' | 'ocr' | 'pdf';

/** The engines' pages that a phone app carries as assets. `npm run build:engines` writes them. */
export type PackedPages = Partial<Record<EngineName, number>>;

/** Somewhere to run an engine's script, away from the thread that draws the screen. */
export interface Host {
  /** `onLost` is called, later, if the script cannot be loaded or its process ends. */
  start(name: EngineName, onLost: () => void): { endpoint: Endpoint; stop(): void };
  /** An address at which an engine can fetch one of the device's files. */
  readableUri(uri: string): Promise<string>;
  EngineHost?: ComponentType;
}

export interface Link<Engine> {
  call<Result>(request: (engine: Remote<Engine>) => Promise<Result>): Promise<Result>;
  stop(): void;
}

/** Long enough for a first download of the models on a poor connection. */
const CALL_LIMIT_MS = 120_000;

/** Starts the engine at the first call. Any failure ends it, so that the next call starts a fresh one. */
export function linkTo<Engine>(host: Host, name: EngineName): Link<Engine> {
  let running: Link<Engine> | undefined;

  function start(): Link<Engine> {
    const waiting = new Set<(reason: unknown) => void>();
    const { endpoint, stop } = host.start(name, () => end(new Error(`The ${name} engine was lost.`)));
    const engine = wrap<Engine>(endpoint);

    function end(reason: unknown): void {
      if (running !== started) return;
      running = undefined;
      stop();
      for (const reject of waiting) reject(reason);
    }

    const started: Link<Engine> = {
      call: (request) =>
        new Promise((resolve, reject) => {
          const timer = setTimeout(() => end(new Error(`The ${name} engine did not answer.`)), CALL_LIMIT_MS);
          const fail = (reason: unknown): void => {
            clearTimeout(timer);
            reject(reason);
          };
          waiting.add(fail);
          request(engine).then((result) => {
            clearTimeout(timer);
            waiting.delete(fail);
            resolve(result);
          }, end);
        }),
      stop: () => end(new Error(`The ${name} engine was stopped.`)),
    };
    return started;
  }

  return { call: async (request) => (running ??= start()).call(request), stop: () => running?.stop() };
}
