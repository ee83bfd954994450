import { createFaceEngine } from './face/engine.ts';
import { type EngineName, type Host, linkTo } from './host/link.ts';
import type { FaceEngine, OcrEngine } from './interfaces.ts';

export interface Engines {
  faceEngine: FaceEngine;
  ocrEngine: OcrEngine;
}

/** The app's side of both engines. `now` is a steady clock in milliseconds. */
export function enginesOn(host: Host, now: () => number = () => performance.now()): Engines {
  async function readWith(engine: EngineName, uri: string): Promise<string> {
    const file = await host.readableUri(uri);
    // A reader may hold hundreds of megabytes and is seldom needed, so it lives for one read.
    const link = linkTo<{ read(uri: string): Promise<string> }>(host, engine);
    return link.call((reader) => reader.read(file)).finally(link.stop);
  }
  return {
    faceEngine: createFaceEngine(linkTo(host, 'face'), now),
    ocrEngine: { read: ({ uri }) => readWith('ocr', uri), readPdf: ({ uri }) => readWith('pdf', uri) },
  };
}
