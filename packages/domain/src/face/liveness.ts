/** The instructions of the prompt, in order. */
export const LIVENESS_STEPS = ['lookAhead', 'turnHead', 'lookBack', 'closeEyes', 'openEyes'] as const;
export type LivenessStep = (typeof LIVENESS_STEPS)[number];

/** Something that keeps the check from going on. It is never counted as a failed attempt. */
export type FaceHint = 'noFace' | 'moreLight' | 'comeCloser' | 'onePerson' | 'holdStill';

export interface LivenessProgress {
  step: LivenessStep;
  /** How much of the needed head turn has been made, from 0 to 1. */
  turn: number;
  hint: FaceHint | null;
}

export interface FaceMeasures {
  /** The face's centre and height, in lengths of the frame's shorter side. */
  x: number;
  y: number;
  size: number;
  /** How far the nose is off the face's midline, in eye spans. Turning a flat photo hardly changes it. */
  yaw: number;
  /** The height from eyes to mouth, in eye spans. Tipping a photo to narrow its eyes changes this too. */
  aspect: number;
  /** The gap between the eyelids over the eye's width. */
  openness: number;
}

export interface FrameMeasures {
  face: FaceMeasures | null;
  /** The size of the largest other face, as a share of this one's. */
  rival: number;
  /** The level of the whole frame's highlights, from 0 to 1. The face's own level would judge its skin. */
  light: number;
}

export interface LivenessFrame extends FrameMeasures {
  /** Milliseconds, on any steady clock. */
  at: number;
  phoneMoved: boolean;
}

interface Sighting extends FaceMeasures {
  at: number;
}

export interface Liveness extends LivenessProgress {
  outcome: 'passed' | 'timedOut' | null;
  startedAt: number;
  stepStartedAt: number;
  /** The unbroken run of frontal sightings that the baseline will be taken from. */
  settling: Sighting[];
  /** The person's own pose and eyes at rest, which every later step is judged against. */
  baseline: FaceMeasures | null;
  lastSeen: Sighting | null;
}

export const LIVENESS_TIME_LIMIT_MS = 30_000;

const FRONTAL_YAW = 0.1;
/** About 24 degrees. */
const FULL_TURN_YAW = 0.22;
const ASPECT_TOLERANCE = 0.15;
const CLOSED_SHARE = 0.55;
const OPEN_SHARE = 0.8;
const PLAINLY_OPEN = 0.2;

const LEAST_LIGHT = 0.2;
const LEAST_SIZE = 0.2;
const RIVAL_SHARE = 0.75;
const JUMP_IN_FACES = 0.75;
const JUMP_IN_SIZE = 1.5;

/** The baseline frame is matched, so the camera's exposure and focus get a moment first. */
const SETTLE_MS = 400;
/** Eyes that stay narrow for this long are not blinking: that is how they are when open. */
const NARROW_EYES_SETTLE_MS = 2000;
/** A person whose posture has changed cannot return to the old baseline, so a new one is taken. */
const STUCK_MS = 8000;
const BLUR_GRACE_MS = 250;
/** A head turned all the way shows no face for a moment. */
const PROFILE_GRACE_MS = 1500;
const LONGEST_UNWATCHED_MS = 3000;

export function startLiveness(at: number): Liveness {
  return {
    step: 'lookAhead',
    turn: 0,
    hint: null,
    outcome: null,
    startedAt: at,
    stepStartedAt: at,
    settling: [],
    baseline: null,
    lastSeen: null,
  };
}

/** Goes back to the first step. The time limit keeps running. */
export function restartLiveness(state: Liveness, hint: FaceHint | null): Liveness {
  return { ...startLiveness(state.startedAt), hint };
}

const turnOf = (face: FaceMeasures, baseline: FaceMeasures): number =>
  Math.min(1, Math.abs(face.yaw - baseline.yaw) / FULL_TURN_YAW);

function jumped(from: FaceMeasures, to: FaceMeasures): boolean {
  const growth = Math.max(from.size / to.size, to.size / from.size);
  return growth > JUMP_IN_SIZE || Math.hypot(to.x - from.x, to.y - from.y) > JUMP_IN_FACES * from.size;
}

function mayReappear({ baseline, lastSeen }: Liveness, at: number): boolean {
  if (!baseline || !lastSeen) return false;
  return at - lastSeen.at <= (turnOf(lastSeen, baseline) === 1 ? PROFILE_GRACE_MS : BLUR_GRACE_MS);
}

function settle(state: Liveness, face: Sighting, light: number): Liveness {
  if (light < LEAST_LIGHT) return restartLiveness(state, 'moreLight');
  if (face.size < LEAST_SIZE) return restartLiveness(state, 'comeCloser');
  if (Math.abs(face.yaw) > FRONTAL_YAW) return restartLiveness(state, null);

  const settling = [...state.settling, face];
  const opennesses = settling.map((sighting) => sighting.openness).sort((a, b) => a - b);
  const openness = opennesses[Math.floor(opennesses.length / 2)] ?? face.openness;
  const heldMs = face.at - (settling[0] ?? face).at;
  const settled =
    heldMs >= (openness >= PLAINLY_OPEN ? SETTLE_MS : NARROW_EYES_SETTLE_MS) &&
    Math.min(face.openness / openness, openness / face.openness) >= OPEN_SHARE;
  return settled
    ? { ...state, step: 'turnHead', settling: [], baseline: { ...face, openness } }
    : { ...state, settling };
}

function follow(state: Liveness, face: Sighting, baseline: FaceMeasures): Liveness {
  const moveTo = (step: LivenessStep): Liveness => ({ ...state, step, turn: 1, stepStartedAt: face.at });
  if (state.step === 'turnHead') {
    const turn = turnOf(face, baseline);
    return turn === 1 ? moveTo('lookBack') : { ...state, turn };
  }
  if (face.at - state.stepStartedAt > STUCK_MS) return restartLiveness(state, null);

  const inPose =
    Math.abs(face.yaw - baseline.yaw) <= FRONTAL_YAW &&
    Math.abs(face.aspect / baseline.aspect - 1) <= ASPECT_TOLERANCE;
  const open = inPose && face.openness >= OPEN_SHARE * baseline.openness;
  const closed = inPose && face.openness <= CLOSED_SHARE * baseline.openness;
  if (state.step === 'lookBack' && open) return moveTo('closeEyes');
  if (state.step === 'closeEyes' && closed) return moveTo('openEyes');
  if (state.step === 'openEyes' && open) return { ...state, outcome: 'passed' };
  return state;
}

/** Takes one camera frame. It goes by time and never counts frames, so any rate from 3 a second will do. */
export function advanceLiveness(state: Liveness, frame: LivenessFrame): Liveness {
  const { at, face, light } = frame;
  if (state.outcome) return state;
  if (at - state.startedAt > LIVENESS_TIME_LIMIT_MS) return { ...state, outcome: 'timedOut' };
  if (frame.phoneMoved) return restartLiveness(state, 'holdStill');
  if (!face)
    return mayReappear(state, at)
      ? state
      : restartLiveness(state, light < LEAST_LIGHT ? 'moreLight' : 'noFace');
  if (frame.rival >= RIVAL_SHARE) return restartLiveness(state, 'onePerson');

  const { lastSeen, baseline } = state;
  if (lastSeen && at - lastSeen.at > LONGEST_UNWATCHED_MS) return restartLiveness(state, null);
  if (lastSeen && jumped(lastSeen, face)) return restartLiveness(state, 'holdStill');

  const sighting = { ...face, at };
  const watched = { ...state, hint: null, lastSeen: sighting };
  return baseline ? follow(watched, sighting, baseline) : settle(watched, sighting, light);
}
