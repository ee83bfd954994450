import { createFaceEngine } from './face/engine.ts';
import { type Host, linkTo } from './host/link.ts';
import type { FaceEngine, OcrEngine } from './interfaces.ts';

export interface Engines {
  faceEngine: FaceEngine;
  ocrEngine: OcrEngine;
}

/** The app's side of both engines. `now` is a steady clock in milliseconds. */
export function enginesOn(host: Host, now: () => number = () => performance.now()): Engines {
  return {
    faceEngine: createFaceEngine(linkTo(host, 'face'), now),
    ocrEngine: {
      async read({ uri }) {
        const image = await host.readableUri(uri);
        // It holds hundreds of megabytes and is seldom needed, so it lives for one read.
        const link = linkTo<{ read(uri: string): Promise<string> }>(host, 'ocr');
        return link.call((reader) => reader.read(image)).finally(link.stop);
      },
    },
  };
}
