import {
  advanceLiveness,
  type FaceVector,
  type Liveness,
  type LivenessStep,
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

/** The turn's own frame is left out: a turned face is too far from its owner's frontal one to tell who it is. */
const showsWhoItIs = (before: Liveness, after: Liveness): boolean =>
  before.step !== 'turnHead' && (after.step !== before.step || after.outcome === 'passed');

/** The app's side of the face engine: it feeds frames to the analyser, and their measures to the liveness rule. */
export function createFaceEngine(link: Link<FaceAnalyser>, now: () => number): FaceEngine {
  const vectors = new WeakMap<Photo, Promise<FaceVector | null>>();

  // A phone may kill the host at any moment. The second try runs on a new one.
  const ask: typeof link.call = (request) => link.call(request).catch(() => link.call(request));
  const warmUp = (): Promise<void> => ask((analyser) => analyser.load());
  const embed = (photo: Photo): Promise<FaceVector | null> =>
    vectors.get(photo) ?? ask((analyser) => analyser.embed(photo.uri, null));

  /** Done while the person reads the next instruction, so that the prompt's end waits for the last frame only. */
  function embedAhead(photo: Photo, region: Region | null): void {
    const vector = ask((analyser) => analyser.embed(photo.uri, region));
    vectors.set(photo, vector);
    vector.catch(() => vectors.delete(photo));
  }

  function takeFrame(prompt: LivenessPrompt): Promise<{ photo: Photo; at: number; phoneMoved: boolean }> {
    const frame = prompt.nextFrame().then((photo) => ({ photo, at: now(), phoneMoved: prompt.phoneMoved() }));
    // The frame after the last is never awaited, and fails when the camera closes.
    frame.catch(() => undefined);
    return frame;
  }

  async function liveness(prompt: LivenessPrompt): Promise<boolean> {
    await warmUp();
    let coming = takeFrame(prompt);
    let state = startLiveness((await coming).at);
    let region: Region | null = null;
    let lookedAroundAt = -Infinity;
    let photoOfStep: Partial<Record<LivenessStep, Photo>> = {};

    while (!prompt.signal.aborted && state.outcome !== 'timedOut') {
      const { photo, at, phoneMoved } = await coming;
      const lookAround = state.hint === 'onePerson' || at - lookedAroundAt >= LOOK_AROUND_EVERY_MS;
      if (lookAround) lookedAroundAt = at;
      const observing: Promise<Observation> = ask((analyser) =>
        analyser.observe(photo.uri, region, lookAround),
      );
      // The camera takes the next frame while this one is being studied.
      coming = takeFrame(prompt);
      const seen = await observing;

      const before = state;
      state = advanceLiveness(before, { ...seen, at, phoneMoved });
      if (state.step === 'lookAhead') photoOfStep = {};
      else if (showsWhoItIs(before, state)) {
        photoOfStep[before.step] = photo;
        embedAhead(photo, seen.region);
      }

      const { lookAhead, lookBack, openEyes } = photoOfStep;
      if (lookAhead && lookBack && openEyes) {
        if (
          showOnePerson(await Promise.all(Object.values(photoOfStep).map(embed))) &&
          !prompt.signal.aborted
        ) {
          prompt.onFrontalPhotos([lookAhead, lookBack, openEyes]);
          return true;
        }
        state = restartLiveness(state, 'onePerson');
        photoOfStep = {};
      }
      // With either hint, the face that was being followed may be a bystander's.
      region = state.hint === 'onePerson' || state.hint === 'comeCloser' ? null : seen.region;
      prompt.onProgress({ step: state.step, turn: state.turn, hint: state.hint });
    }
    return false;
  }

  return { name: ENGINE_NAME, warmUp, embed, liveness };
}
