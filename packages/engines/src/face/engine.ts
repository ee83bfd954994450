import {
  advanceLiveness,
  type FaceVector,
  type Liveness,
  restartLiveness,
  showOnePerson,
  startLiveness,
} from '@batente/domain';
import type { FaceEngine, LivenessPrompt, Photo } from '../../../../frontend/src/services/engines.ts';
import type { Link } from '../host/link.ts';
import type { FaceAnalyser, Observation } from './analyser.ts';
import type { Region } from './geometry.ts';

/** Changing the recogniser or its alignment changes every vector, and so must change this name. */
const ENGINE_NAME = 'dlib-resnet-mesh-1';
const LOOK_AROUND_EVERY_MS = 500;

/** The app's side of the face engine: it feeds frames to the analyser, and their measures to the liveness rule. */
export function createFaceEngine(link: Link<FaceAnalyser>, now: () => number): FaceEngine {
  const vectors = new WeakMap<Photo, Promise<FaceVector | null>>();

  // A phone may kill the host at any moment. The second try runs on a new one.
  const ask: typeof link.call = (request) => link.call(request).catch(() => link.call(request));
  const warmUp = (): Promise<void> => ask((analyser) => analyser.load());
  const embed = (photo: Photo, region: Region | null = null): Promise<FaceVector | null> =>
    vectors.get(photo) ?? ask((analyser) => analyser.embed(photo.uri, region));

  /** Done while the person reads the next instruction, so that the prompt's end waits for the last frame only. */
  function embedAhead(photo: Photo, region: Region | null): void {
    const vector = embed(photo, region);
    vectors.set(photo, vector);
    vector.catch(() => vectors.delete(photo));
  }

  /** The camera takes each frame while the one before it is being studied. */
  function framesOf(
    prompt: LivenessPrompt,
  ): () => Promise<{ photo: Photo; at: number; phoneMoved: boolean }> {
    const take = async () => ({
      photo: await prompt.nextFrame(),
      at: now(),
      phoneMoved: prompt.phoneMoved(),
    });
    let coming: ReturnType<typeof take> | undefined;
    return async () => {
      const frame = await (coming ?? take());
      coming = take();
      // The frame after the last is never awaited, and fails when the camera closes.
      coming.catch(() => undefined);
      return frame;
    };
  }

  async function liveness(prompt: LivenessPrompt): Promise<boolean> {
    await warmUp();
    const nextFrame = framesOf(prompt);
    let state: Liveness | undefined;
    let region: Region | null = null;
    let lookedAroundAt = -Infinity;
    /** The frame that completed each step so far. */
    let proofs: Partial<Record<Liveness['step'], Photo>> = {};

    while (!prompt.signal.aborted && state?.outcome !== 'timedOut') {
      const { photo, at, phoneMoved } = await nextFrame();
      const before = state ?? startLiveness(at);
      const lookAround = before.hint === 'onePerson' || at - lookedAroundAt >= LOOK_AROUND_EVERY_MS;
      if (lookAround) lookedAroundAt = at;
      const seen: Observation = await ask((analyser) => analyser.observe(photo.uri, region, lookAround));
      region = seen.region;
      state = advanceLiveness(before, { ...seen, at, phoneMoved });

      if (state.step === 'lookAhead') proofs = {};
      // A turned face is too far from its owner's frontal one to tell who it is.
      else if (before.step !== 'turnHead' && (state.step !== before.step || state.outcome === 'passed')) {
        proofs[before.step] = photo;
        embedAhead(photo, region);
      }

      const { lookAhead, lookBack, openEyes } = proofs;
      if (lookAhead && lookBack && openEyes) {
        const onePerson = showOnePerson(
          await Promise.all(Object.values(proofs).map((proof) => embed(proof))),
        );
        if (onePerson && !prompt.signal.aborted) {
          prompt.onFrontalPhotos([lookAhead, lookBack, openEyes]);
          return true;
        }
        state = restartLiveness(state, 'onePerson');
      }
      // The face that was being followed may be a bystander's, so the nearest is looked for afresh.
      if (state.hint === 'onePerson' || state.hint === 'comeCloser') region = null;
      prompt.onProgress({ step: state.step, turn: state.turn, hint: state.hint });
    }
    return false;
  }

  return { name: ENGINE_NAME, warmUp, embed: (photo) => embed(photo), liveness };
}
