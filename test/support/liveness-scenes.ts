import {
  advanceLiveness,
  type Challenge,
  type FaceMeasures,
  type LivenessFrame,
  startLiveness,
} from '@batente/domain';
import fc from 'fast-check';
import { AT_REST } from './simulated-prompt.ts';

export type Pose = Partial<FaceMeasures & Omit<LivenessFrame, 'face'>> & { gone?: boolean };
export type Scene = [milliseconds: number, pose: Pose];

export const AHEAD: Scene = [1200, {}];
export const LEFT: Scene = [700, { yaw: 0.33 }];
export const RIGHT: Scene = [700, { yaw: -0.33 }];
export const CLOSED: Scene = [1000, { openness: 0.1 }];
export const PAUSE: Scene = [2000, {}];
export const turning = (...turns: Scene[]) => [
  AHEAD,
  ...turns.flatMap((turn) => [turn, AHEAD]),
  CLOSED,
  AHEAD,
];
/** In these tests every arrow points left. */
export const PROMPT = turning(LEFT, LEFT);
export const LONGER_PROMPT = turning(LEFT, LEFT, LEFT);

export function film(scenes: Scene[], { rate = 15, person = {} as Pose } = {}) {
  const frames: LivenessFrame[] = [];
  let [at, sceneEnd] = [0, 0];
  for (const [milliseconds, pose] of scenes) {
    const { gone, rival = 0, light = 0.8, phoneMoved = false, ...face } = { ...AT_REST, ...person, ...pose };
    for (sceneEnd += milliseconds; at < sceneEnd; at += 1000 / rate)
      frames.push({ at, face: gone ? null : face, rival, light, phoneMoved });
  }
  return frames;
}

export function statesOver(frames: LivenessFrame[], challenge: Partial<Challenge> = {}) {
  let state = startLiveness(0, { misses: 0, mirrored: false, drawSide: () => 'left', ...challenge });
  return [state, ...frames.map((frame) => (state = advanceLiveness(state, frame)))];
}

export const after = (scenes: Scene[], options?: Parameters<typeof film>[1] & Partial<Challenge>) =>
  statesOver(film(scenes, options), options).at(-1)!;

export const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1000 }).map((share) => min + ((max - min) * share) / 1000);
export const rates = between(2, 30);
export const scenesOf = (pose: Record<string, fc.Arbitrary<unknown>>) =>
  fc.array(fc.tuple(between(30, 1500), fc.record(pose, { requiredKeys: [] })), {
    minLength: 5,
    maxLength: 35,
    size: 'max',
  });
