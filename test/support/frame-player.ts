import type { Challenge, LivenessProgress } from '@batente/domain';
import type { LivenessPass, Photo } from '@batente/engines';
import { enginesOn } from '../../packages/engines/src/engines.ts';
import type { Host } from '../../packages/engines/src/host/link.ts';
import { type Cue, cueOf } from './actor.ts';

/** A face engine whose clock goes by the frames that it is shown, however long each takes it. */
export function createFramePlayer(host: Host) {
  let time = 0;
  const { faceEngine } = enginesOn(host, () => time);

  /** Shows a clip once, or an actor until the prompt ends. Every arrow points right unless `challenge` says otherwise. */
  async function play(
    source: Photo[] | ((at: number, cue: Cue) => Photo),
    framesPerSecond: number,
    challenge: Partial<Challenge> = {},
  ) {
    const ended = new AbortController();
    const progress: LivenessProgress[] = [];
    let pass: LivenessPass | undefined;
    let taken = 0;
    const passed = await faceEngine.liveness({
      signal: ended.signal,
      challenge: { misses: 0, mirrored: false, drawSide: () => 'right', ...challenge },
      async nextFrame() {
        time += 1000 / framesPerSecond;
        if (!Array.isArray(source))
          return source(
            (taken++ * 1000) / framesPerSecond,
            progress.length > 0 ? cueOf(progress.at(-1)!) : 'rest',
          );
        if (taken > source.length + 1) ended.abort();
        return source[taken++] ?? source.at(-1)!;
      },
      phoneMoved: () => false,
      onProgress: (latest) => progress.push(latest),
      onPass: (latest) => (pass = latest),
    });
    return { passed, ...pass, progress, hints: [...new Set(progress.flatMap(({ hint }) => hint ?? []))] };
  }
  return { faceEngine, play };
}
