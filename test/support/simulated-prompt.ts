import {
  advanceLiveness,
  type Challenge,
  faceCheckOf,
  type FaceMeasures,
  FLAGGED_MISSES,
  type Liveness,
  missesIfLeft,
  startLiveness,
  type TurnSide,
} from '@batente/domain';
import { createActor, type Cue, cueOf, type Footage, type Manner } from './actor.ts';

/** What the camera measures at a moment, given what the screen shows. */
export type Scene = (at: number, cue: Cue) => FaceMeasures | null;

export const AT_REST: FaceMeasures = { x: 0.5, y: 0.6, size: 0.45, yaw: 0, aspect: 0.75, openness: 0.35 };

/** Arrows that spell the seed in binary, so that seeds 0 to 1,023 give every sequence of ten once. */
export function arrowsOf(seed: number): () => TurnSide {
  let drawn = 0;
  return () => ((seed >> (drawn++ % 10)) & 1 ? 'left' : 'right');
}

/** Numbers from 0 to 1, by Park and Miller's generator. */
export function randomFrom(seed: number): () => number {
  let state = 1 + ((seed * 2654435761) % 2147483646);
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const blend = (from: FaceMeasures, to: FaceMeasures, share: number): FaceMeasures => ({
  ...from,
  yaw: from.yaw + (to.yaw - from.yaw) * share,
  aspect: from.aspect + (to.aspect - from.aspect) * share,
  openness: from.openness + (to.openness - from.openness) * share,
});

export const obeying = (footage: Footage<FaceMeasures>, manner?: Manner): Scene =>
  createActor(footage, manner, blend);

/** A recording of someone making these movements, with a pause after each, played in a loop. */
export function looping(footage: Footage<FaceMeasures>, movements: Cue[], pauseMs = 1000): Scene {
  const MOVEMENT_MS = 700;
  const actor = obeying(footage, { reactionMs: () => 0, closedMs: () => MOVEMENT_MS });
  const period = MOVEMENT_MS + pauseMs;
  return (at) =>
    actor(at, at % period < pauseMs ? 'rest' : movements[Math.floor(at / period) % movements.length]);
}

/** Every order of up to five turns, with the eyes closed after each turn or only after the last. */
export function everyLoop(): Cue[][] {
  return [1, 2, 3, 4, 5].flatMap((length) =>
    // The rule treats both sides alike, so a loop's mirror image is left out.
    Array.from({ length: 2 ** (length - 1) }, (_, seed) => {
      const turns = Array.from({ length }, arrowsOf(seed));
      return [turns.flatMap((side): Cue[] => [side, 'closed']), [...turns, 'closed' as const]];
    }).flat(),
  );
}

/** Runs the rule until the prompt ends, or until `stop` says so. */
export function runPrompt(
  scene: Scene,
  framesPerSecond: number,
  challenge: Partial<Challenge> = {},
  stop: (state: Liveness) => boolean = () => false,
) {
  let state = startLiveness(0, { misses: 0, mirrored: false, drawSide: arrowsOf(1), ...challenge });
  const states = [state];
  let at = 0;
  for (; !state.outcome && !stop(state); at += 1000 / framesPerSecond) {
    const frame = { at, face: scene(at, cueOf(state)), rival: 0, light: 0.8, phoneMoved: false };
    states.push((state = advanceLiveness(state, frame)));
  }
  const passed = state.outcome === 'passed';
  const check = faceCheckOf(state);
  return {
    state,
    states,
    passed,
    check,
    unflagged: passed && check.misses < FLAGGED_MISSES && !check.abruptTurns,
    ms: at - 1000 / framesPerSecond,
  };
}

/** Whether someone who tries again after each time-out gets a punch with no flag. */
export function getsUnflaggedPunch(newScene: () => Scene, framesPerSecond: number, seed: number): boolean {
  const drawSide = arrowsOf(seed);
  const isFlagged = ({ misses }: Pick<Liveness, 'misses'>) => misses >= FLAGGED_MISSES;
  for (let tries = 0, misses = 0; tries < 3 && !isFlagged({ misses }); tries++) {
    const run = runPrompt(newScene(), framesPerSecond, { misses, drawSide }, isFlagged);
    if (run.passed) return run.unflagged;
    misses = missesIfLeft(run.state);
  }
  return false;
}

/** With the way there and back, the eyes are closed for 0.13 s, as in a typical real blink. */
export const BLINK_MS = 100;

/** Reacts in 0.2 to 2 s and closes their eyes for up to `closedMs`, at a camera that loses the face in one frame of fifty. */
export function unhurried(footage: Footage<FaceMeasures>, random: () => number, closedMs = 1200): Scene {
  const actor = obeying(footage, {
    reactionMs: () => 200 + 1800 * random(),
    closedMs: () => BLINK_MS + (closedMs - BLINK_MS) * random(),
  });
  return (at, cue) => {
    const face = actor(at, cue);
    return random() < 0.02 ? null : face;
  };
}

export const shareOf = (runs: number, succeeds: (seed: number) => boolean): number =>
  Array.from({ length: runs }, (_, seed) => seed).filter(succeeds).length / runs;
