import {
  advanceLiveness,
  faceCheckOf,
  type FaceVector,
  isRecognisableTurn,
  type Liveness,
  type LivenessStep,
  restartLiveness,
  showOnePerson,
  startLiveness,
} from '@batente/domain';
import type { Link } from '../host/link.ts';
import type { FaceEngine, LivenessPrompt, Photo } from '../interfaces.ts';
import type { FaceAnalyser, Observation } from './analyser.ts';
import type { Region } from './geometry.ts';

/** Changing the recogniser or its alignment changes every vector, and so must change this name. */
const ENGINE_NAME = 'dlib-resnet-mesh-1';
const LOOK_AROUND_EVERY_MS = 500;
/** The first frame also waits for the camera to open. */
const FIRST_FRAME_LIMIT_MS = 10_000;
const FRAME_LIMIT_MS = 4000;

interface Frame {
  photo: Photo;
  at: number;
  phoneMoved: boolean;
}

/** The frames of one round that must all show the same person. */
interface Evidence {
  /** In the order that they were taken. */
  all: Photo[];
  /** The frame that first ended each frontal step. The last look back may have closed eyes. */
  ofStep: Partial<Record<LivenessStep, Photo>>;
  /** The turns that have given a frame, by their place in the round. */
  turns: Set<number>;
}

const noEvidence = (): Evidence => ({ all: [], ofStep: {}, turns: new Set() });

const endsFrontalStep = (before: Liveness, after: Liveness): boolean =>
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

  function takeFrame(prompt: LivenessPrompt, limitMs: number): Promise<Frame> {
    const frame = new Promise<Frame>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('The camera gave no frame.')), limitMs);
      prompt
        .nextFrame()
        .then((photo) => resolve({ photo, at: now(), phoneMoved: prompt.phoneMoved() }), reject)
        .finally(() => clearTimeout(timer));
    });
    // The frame after the last is never awaited, and fails when the camera closes.
    frame.catch(() => undefined);
    return frame;
  }

  async function liveness(prompt: LivenessPrompt): Promise<boolean> {
    await warmUp();
    let coming = takeFrame(prompt, FIRST_FRAME_LIMIT_MS);
    let state = startLiveness((await coming).at, prompt.challenge);
    let region: Region | null = null;
    let lookedAroundAt = -Infinity;
    let evidence = noEvidence();

    while (!prompt.signal.aborted && state.outcome !== 'timedOut') {
      const { photo, at, phoneMoved } = await coming;
      const rivals = state.hint === 'onePerson' || at - lookedAroundAt >= LOOK_AROUND_EVERY_MS;
      if (rivals) lookedAroundAt = at;
      const wanted = { rivals, eyes: state.step !== 'turnHead' };
      const observing: Promise<Observation> = ask((analyser) => analyser.observe(photo.uri, region, wanted));
      // The camera takes the next frame while this one is being studied.
      coming = takeFrame(prompt, FRAME_LIMIT_MS);
      const seen = await observing;

      const before = state;
      state = advanceLiveness(before, { ...seen, at, phoneMoved });
      const isFrontal = endsFrontalStep(before, state);
      const isTurn = isRecognisableTurn(state, seen.face) && !evidence.turns.has(state.turnsDone);
      if (state.step === 'lookAhead') evidence = noEvidence();
      else if (isFrontal || isTurn) {
        if (isFrontal) evidence.ofStep[before.step] ??= photo;
        else evidence.turns.add(state.turnsDone);
        evidence.all.push(photo);
        embedAhead(photo, seen.region);
      }

      const { lookAhead, lookBack, openEyes } = evidence.ofStep;
      if (lookAhead && lookBack && openEyes) {
        if (showOnePerson(await Promise.all(evidence.all.map(embed))) && !prompt.signal.aborted) {
          const mirrored = state.mirrored === true;
          prompt.onPass({ photos: [lookAhead, lookBack, openEyes], check: faceCheckOf(state), mirrored });
          return true;
        }
        state = restartLiveness(state, at, 'onePerson');
        evidence = noEvidence();
      }
      // With either hint, the face that was being followed may be a bystander's.
      region = state.hint === 'onePerson' || state.hint === 'comeCloser' ? null : seen.region;
      const { step, side, turn, turnsDone, misses, hint } = state;
      if (!prompt.signal.aborted) prompt.onProgress({ step, side, turn, turnsDone, misses, hint });
    }
    return false;
  }

  return { name: ENGINE_NAME, warmUp, embed, liveness };
}
