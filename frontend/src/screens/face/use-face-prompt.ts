import type { FaceVector, LivenessProgress } from '@batente/domain';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import { useServices } from '../../runtime/contexts';
import type { Photo } from '../../services/engines';
import type { CameraHandle } from '../../services/services';

/** The vectors are of the frontal frames that `photosToEmbed` chose. Neither other outcome is a failed attempt. */
export type PromptOutcome = { vectors: FaceVector[] } | 'unfinished' | 'broken';

export interface PromptOptions {
  photosToEmbed: 'all' | 'firstAndLast';
  onOutcome(outcome: PromptOutcome): void;
}

const HINT_READING_MS = 900;
const TURN_STEPS = 20;
const BUZZ_MS = 40;

/** The engine reports every frame. This passes on only what a person would notice, and holds a hint until it is read. */
function steadied(show: (progress: LivenessProgress) => void): (progress: LivenessProgress) => void {
  let shown: LivenessProgress | undefined;
  let hintedAt = -Infinity;
  return ({ step, turn, hint }) => {
    const now = performance.now();
    if (hint) hintedAt = now;
    const next = {
      step,
      turn: Math.floor(turn * TURN_STEPS) / TURN_STEPS,
      hint: hint ?? (shown && now - hintedAt < HINT_READING_MS ? shown.hint : null),
    };
    if (next.step === shown?.step && next.turn === shown.turn && next.hint === shown.hint) return;
    // These two come while the person's head is turned or their eyes are closed.
    if (step !== shown?.step && (step === 'lookBack' || step === 'openEyes')) Vibration.vibrate(BUZZ_MS);
    shown = next;
    show(next);
  };
}

/** Runs the liveness prompt once, for as long as the component is mounted. */
export function useFacePrompt(
  camera: RefObject<CameraHandle | null>,
  { photosToEmbed, onOutcome }: PromptOptions,
): LivenessProgress | 'starting' | 'checking' {
  const { faceEngine, watchMotion } = useServices();
  const [progress, setProgress] = useState<LivenessProgress | 'starting' | 'checking'>('starting');
  const finish = useEffectEvent(onOutcome);

  useEffect(() => {
    const prompt = new AbortController();
    let swung = false;
    const stopWatching = watchMotion(() => (swung = true));

    async function run(): Promise<PromptOutcome> {
      let photos: Photo[] = [];
      const passed = await faceEngine.liveness({
        signal: prompt.signal,
        nextFrame: () => camera.current?.takePhoto() ?? Promise.reject(new Error('The camera was closed.')),
        phoneMoved() {
          const moved = swung;
          swung = false;
          return moved;
        },
        onProgress: steadied(setProgress),
        onFrontalPhotos: ([first, middle, last]) =>
          (photos = photosToEmbed === 'all' ? [first, middle, last] : [first, last]),
      });
      if (!passed || photos.length === 0) return 'unfinished';
      setProgress('checking');
      const vectors = await Promise.all(photos.map((photo) => faceEngine.embed(photo)));
      return vectors.every((vector) => vector !== null) ? { vectors } : 'unfinished';
    }

    void run()
      .catch((): PromptOutcome => 'broken')
      .then((outcome) => prompt.signal.aborted || finish(outcome));
    return () => {
      prompt.abort();
      stopWatching();
    };
  }, [camera, faceEngine, watchMotion, photosToEmbed]);

  return progress;
}
