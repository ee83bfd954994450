import type { ComponentType } from 'react';
import { enginesOn } from './engines.ts';
import { FACE_PAGE } from './host/face-page';
import { createHost } from './host/platform';
import type { FaceEngine } from './interfaces.ts';

/** The real face engine, for an app that reads no documents and should not carry those engines. */
export function createFaceEngineAlone(): { faceEngine: FaceEngine; EngineHost?: ComponentType } {
  const host = createHost(FACE_PAGE);
  return { faceEngine: enginesOn(host).faceEngine, EngineHost: host.EngineHost };
}
