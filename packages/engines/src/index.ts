import type { ComponentType } from 'react';
import { type Engines, enginesOn } from './engines.ts';
import { DOCUMENT_PAGES } from './host/document-pages';
import { FACE_PAGE } from './host/face-page';
import { createHost } from './host/platform';

export type { FaceEngine, LivenessPass, OcrEngine, Photo } from './interfaces.ts';

/** The real engines: in Web Workers in a browser, and in hidden WebViews on a phone. */
export function createEngines(): Engines & { EngineHost?: ComponentType } {
  const host = createHost({ ...FACE_PAGE, ...DOCUMENT_PAGES });
  return { ...enginesOn(host), EngineHost: host.EngineHost };
}
