import type { LivenessProgress } from '@batente/domain';
import type { Photo } from '../../frontend/src/services/engines.ts';
import { enginesOn } from '../../packages/engines/src/engines.ts';
import type { Host } from '../../packages/engines/src/host/link.ts';

/** A face engine whose clock goes by the frames that it is shown, however long each takes it. */
export function createFramePlayer(host: Host) {
  let time = 0;
  const { faceEngine } = enginesOn(host, () => time);

  async function play(
    frames: Photo[],
    framesPerSecond: number,
    onFrame?: (progress: LivenessProgress) => void,
  ) {
    const ended = new AbortController();
    const progress: LivenessProgress[] = [];
    let photos: Photo[] = [];
    let taken = 0;
    const passed = await faceEngine.liveness({
      signal: ended.signal,
      async nextFrame() {
        time += 1000 / framesPerSecond;
        if (taken > frames.length) ended.abort();
        return frames[taken++] ?? frames.at(-1)!;
      },
      phoneMoved: () => false,
      onProgress(latest) {
        progress.push(latest);
        onFrame?.(latest);
      },
      onFrontalPhotos: (frontal) => (photos = frontal),
    });
    return { passed, photos, progress, hints: [...new Set(progress.flatMap(({ hint }) => hint ?? []))] };
  }
  return { faceEngine, play };
}
