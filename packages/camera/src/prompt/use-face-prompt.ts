import {
  type Challenge,
  type FrontalFaces,
  type LivenessProgress,
  missesIfLeft,
  type TurnSide,
} from '@batente/domain';
import type { FaceEngine, LivenessPass } from '@batente/engines';
import { getRandomValues } from 'expo-crypto';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import type { CameraHandle } from '../interfaces';

export interface LiveFace extends Omit<LivenessPass, 'photos'> {
  faces: FrontalFaces;
}

/** Neither 'unfinished' nor 'broken' counts as a failed attempt. */
export type PromptOutcome = LiveFace | 'unfinished' | 'broken';

export type PromptProgress = LivenessProgress | 'starting' | 'checking';

export interface PromptOptions {
  /** For a camera that stays open between prompts: each new value starts one, and null stops it. */
  attempt?: object | null;
  camera: RefObject<CameraHandle | null>;
  faceEngine: FaceEngine;
  /** Calls back whenever the device is swung round. A device on a wall needs none. */
  watchMotion?(onSwing: () => void): () => void;
  /** Read once, when the prompt starts. */
  start: Pick<Challenge, 'misses' | 'mirrored'>;
  /** The count to keep in case the prompt ends here. It rises before an arrow shows, so closing the app cannot dodge a miss. */
  onMisses?(misses: number): void;
  onOutcome(outcome: PromptOutcome): void;
}

const HINT_READING_MS = 900;
const TURN_STEPS = 20;
const BUZZ_MS = 40;

function drawSide(): TurnSide {
  const [byte = 0] = getRandomValues(new Uint8Array(1));
  return byte < 128 ? 'left' : 'right';
}

/** The engine reports every frame. This passes on only what a person would notice, and holds a hint until it is read. */
function onlyNoticeable(show: (progress: LivenessProgress) => void): (progress: LivenessProgress) => void {
  let shown: LivenessProgress | undefined;
  let hintedAt = -Infinity;
  return (progress) => {
    const { step, turn, hint } = progress;
    const now = performance.now();
    if (hint) hintedAt = now;
    const isBeingRead = step === 'lookAhead' && now - hintedAt < HINT_READING_MS;
    const next = {
      ...progress,
      turn: Math.floor(turn * TURN_STEPS) / TURN_STEPS,
      hint: hint ?? (shown && isBeingRead ? shown.hint : null),
    };
    if (JSON.stringify(next) === JSON.stringify(shown)) return;
    // These steps vibrate, because the person cannot see the screen when they begin.
    if (step !== shown?.step && (step === 'lookBack' || step === 'openEyes')) Vibration.vibrate(BUZZ_MS);
    shown = next;
    show(next);
  };
}

/** Runs the liveness prompt once, for as long as the component is mounted. */
export function useFacePrompt(options: PromptOptions): PromptProgress {
  const { attempt, camera, faceEngine, watchMotion } = options;
  const [progress, setProgress] = useState<PromptProgress>('starting');
  const readStart = useEffectEvent(() => options.start);
  const keepMisses = useEffectEvent((misses: number) => options.onMisses?.(misses));
  const finish = useEffectEvent(options.onOutcome);

  useEffect(() => {
    if (attempt === null) return;
    const prompt = new AbortController();
    let swung = false;
    const stopWatching = watchMotion?.(() => (swung = true));

    async function run(): Promise<PromptOutcome> {
      let pass: LivenessPass | undefined;
      await faceEngine.liveness({
        signal: prompt.signal,
        challenge: { ...readStart(), drawSide },
        nextFrame: () => camera.current?.takePhoto() ?? Promise.reject(new Error('The camera is closed.')),
        phoneMoved() {
          const moved = swung;
          swung = false;
          return moved;
        },
        onProgress: onlyNoticeable((latest) => {
          keepMisses(missesIfLeft(latest));
          setProgress(latest);
        }),
        onPass: (passed) => (pass = passed),
      });
      if (!pass || prompt.signal.aborted) return 'unfinished';
      const { photos, check, mirrored } = pass;
      keepMisses(check.misses);
      setProgress('checking');
      const [before, between, after] = await Promise.all(photos.map((photo) => faceEngine.embed(photo)));
      return before && between && after ? { faces: [before, between, after], check, mirrored } : 'unfinished';
    }

    void run()
      .catch((): PromptOutcome => 'broken')
      .then((outcome) => prompt.signal.aborted || finish(outcome));
    return () => {
      prompt.abort();
      stopWatching?.();
      setProgress('starting');
    };
  }, [attempt, camera, faceEngine, watchMotion]);

  return progress;
}
