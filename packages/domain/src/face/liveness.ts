import {
  type Challenge,
  type FaceCheck,
  FLAGGED_MISSES,
  MAX_MISSES,
  turnsAfter,
  type TurnSide,
} from './challenge.ts';
import type { FaceMeasures, LivenessFrame } from './measures.ts';

export type LivenessStep = 'lookAhead' | 'turnHead' | 'lookBack' | 'closeEyes' | 'openEyes';

/** Why the prompt waits or began again. It never counts as a failed attempt. */
export type FaceHint =
  'noFace' | 'moreLight' | 'comeCloser' | 'onePerson' | 'holdStill' | 'wrongSide' | 'closeLonger';

export interface LivenessProgress {
  step: LivenessStep;
  /** Where the latest arrow pointed. Null until a round's first arrow. */
  side: TurnSide | null;
  /** How much of the turn that is asked for has been made, from 0 to 1. */
  turn: number;
  /** Turns made out and back in this round. */
  turnsDone: number;
  misses: number;
  hint: FaceHint | null;
}

interface Sighting extends FaceMeasures {
  at: number;
}

/** A prompt is made of rounds. A round ends in a pass, or in a restart that begins the next. */
export interface Liveness extends LivenessProgress {
  outcome: 'passed' | 'timedOut' | null;
  challenge: Challenge;
  deadline: number;
  /** The round waits until then, after a miss. */
  pausedUntil: number;
  mirrored: boolean | null;
  /** The unbroken run of frontal sightings that the baseline will be taken from. */
  settling: Sighting[];
  /** The person's own pose and eyes at rest, which every later step is judged against. */
  baseline: Sighting | null;
  lastSeen: Sighting | null;
  /** Frames with no face since `lastSeen`. */
  facelessFrames: number;
  /** When the head was last where the step wants it. */
  inPlaceAt: number;
  turnsEndedAt: number;
  framesSinceBaseline: number;
  sawHalfTurn: boolean;
}

export const LIVENESS_TIME_LIMIT_MS = 30_000;

const FRONTAL_YAW = 0.1;
/** Past the tracker's own jitter. */
const HALF_TURN_YAW = 0.06;
/** About 24 degrees. */
const FULL_TURN_YAW = 0.22;
/** A face turned further than this is too unlike its owner's frontal one to tell who it is. */
const MAX_RECOGNISABLE_YAW = 0.4;
const ASPECT_TOLERANCE = 0.15;
const CLOSED_SHARE = 0.65;
const OPEN_SHARE = 0.8;
const PLAINLY_OPEN = 0.2;

const MIN_LIGHT = 0.2;
const MIN_SIZE = 0.2;
const RIVAL_SHARE = 0.75;
const JUMP_IN_FACES = 0.75;
const JUMP_IN_SIZE = 1.5;
/** Under about 10 frames a second, real turns often fall between two frames. */
const MIN_RATE_TO_SEE_TURNS = 9;

/** The baseline frame is matched, so the camera's exposure and focus get a moment first. */
const SETTLE_MS = 400;
/** Eyes that stay narrow for this long are not blinking: that is how they are when open. */
const NARROW_EYES_SETTLE_MS = 2000;
/** Someone who is still answering the last arrow would otherwise miss the next one too. */
const PAUSE_AFTER_MISS_MS = 2000;
/** A person whose posture has changed cannot return to the old baseline, so a new one is taken. */
const STUCK_MS = 8000;
/** By then the person has probably blinked between two frames. */
const UNSEEN_BLINK_MS = 3000;
const BLUR_GRACE_MS = 250;
/** On a slow camera a single blurred frame lasts longer than that. */
const ONE_FRAME_GRACE_MS = 1200;
/** A head turned all the way shows no face for a moment. */
const PROFILE_GRACE_MS = 1500;
const MAX_UNWATCHED_MS = 3000;

/** A round's instructions, in order. */
export const livenessSteps = (misses: number): LivenessStep[] => [
  'lookAhead',
  ...Array.from({ length: turnsAfter(misses) }, (): LivenessStep[] => ['turnHead', 'lookBack']).flat(),
  'closeEyes',
  'openEyes',
];

/** The last turn is made, and the eyes may close as soon as the head is back. That spares one wait for an instruction. */
export const isLastLookBack = ({ step, turnsDone, misses }: LivenessProgress): boolean =>
  step === 'lookBack' && turnsDone + 1 === turnsAfter(misses);

/** A round that is left after its first arrow is a miss. Were it free, a recording could wait for the arrows that suit it. */
export const missesIfLeft = ({ misses, side }: LivenessProgress): number =>
  Math.min(misses + (side ? 1 : 0), MAX_MISSES);

function startRound(challenge: Challenge, misses: number, deadline: number): Liveness {
  return {
    step: 'lookAhead',
    side: null,
    turn: 0,
    turnsDone: 0,
    misses,
    hint: null,
    outcome: null,
    challenge,
    deadline,
    pausedUntil: -Infinity,
    // On a camera that mirrors unexpectedly, every turn looks wrong. Once the punch is flagged anyway, the first turn tells.
    mirrored: misses >= FLAGGED_MISSES ? null : challenge.mirrored,
    settling: [],
    baseline: null,
    lastSeen: null,
    facelessFrames: 0,
    inPlaceAt: -Infinity,
    turnsEndedAt: Infinity,
    framesSinceBaseline: 0,
    sawHalfTurn: false,
  };
}

export function startLiveness(at: number, challenge: Challenge): Liveness {
  return startRound(challenge, challenge.misses, at + LIVENESS_TIME_LIMIT_MS);
}

/** Goes back to the first step. Only the first miss renews the time limit, so that the longer round fits in it. */
export function restartLiveness(state: Liveness, at: number, hint: FaceHint | null): Liveness {
  const misses = missesIfLeft(state);
  if (!state.side) return { ...startRound(state.challenge, misses, state.deadline), hint };
  const deadline = misses === 1 ? at + LIVENESS_TIME_LIMIT_MS : state.deadline;
  return { ...startRound(state.challenge, misses, deadline), hint, pausedUntil: at + PAUSE_AFTER_MISS_MS };
}

/** What a passed prompt reports. */
export function faceCheckOf(state: Liveness): FaceCheck {
  const { misses, baseline, lastSeen, framesSinceBaseline, sawHalfTurn } = state;
  const rate = baseline && lastSeen ? (framesSinceBaseline * 1000) / (lastSeen.at - baseline.at) : 0;
  return { misses, abruptTurns: !sawHalfTurn && rate >= MIN_RATE_TO_SEE_TURNS };
}

/** Whether this face is part of a turn, and still frontal enough to tell whose it is. */
export function isRecognisableTurn({ step, baseline }: Liveness, face: FaceMeasures | null): boolean {
  if (!face || !baseline || (step !== 'turnHead' && step !== 'lookBack')) return false;
  const turned = Math.abs(face.yaw - baseline.yaw);
  return turned > FRONTAL_YAW && turned <= MAX_RECOGNISABLE_YAW;
}

function jumped(from: FaceMeasures, to: FaceMeasures): boolean {
  const growth = Math.max(from.size / to.size, to.size / from.size);
  return growth > JUMP_IN_SIZE || Math.hypot(to.x - from.x, to.y - from.y) > JUMP_IN_FACES * from.size;
}

function mayReappear({ baseline, lastSeen, facelessFrames }: Liveness, at: number): boolean {
  if (!lastSeen) return false;
  const goneMs = at - lastSeen.at;
  if (baseline && Math.abs(lastSeen.yaw - baseline.yaw) >= FULL_TURN_YAW) return goneMs <= PROFILE_GRACE_MS;
  return goneMs <= (facelessFrames === 0 ? ONE_FRAME_GRACE_MS : BLUR_GRACE_MS);
}

const askForTurn = (state: Liveness): Liveness => ({
  ...state,
  step: 'turnHead',
  side: state.challenge.drawSide(),
  turn: 0,
});

function settle(state: Liveness, face: Sighting, light: number): Liveness {
  if (light < MIN_LIGHT) return restartLiveness(state, face.at, 'moreLight');
  if (face.size < MIN_SIZE) return restartLiveness(state, face.at, 'comeCloser');
  if (Math.abs(face.yaw) > FRONTAL_YAW) return restartLiveness(state, face.at, null);

  const settling = [...state.settling, face];
  const opennesses = settling.map((sighting) => sighting.openness).sort((a, b) => a - b);
  const openness = opennesses[Math.floor(opennesses.length / 2)] ?? face.openness;
  const heldMs = face.at - (settling[0] ?? face).at;
  const settled =
    heldMs >= (openness >= PLAINLY_OPEN ? SETTLE_MS : NARROW_EYES_SETTLE_MS) &&
    Math.min(face.openness / openness, openness / face.openness) >= OPEN_SHARE;
  return settled
    ? askForTurn({ ...state, settling: [], baseline: { ...face, openness } })
    : { ...state, settling };
}

/** `yaw` is from the baseline. The first full turn decides, whichever way it goes. */
function followTurn(state: Liveness, at: number, yaw: number): Liveness {
  const seenSide: TurnSide = yaw > 0 ? 'left' : 'right';
  const looksWrong = seenSide !== state.side;
  const mirrored = state.mirrored ?? looksWrong;
  const isAskedSide = looksWrong === mirrored;
  const turn = Math.min(1, Math.abs(yaw) / FULL_TURN_YAW);

  if (turn < 1) return { ...state, turn: isAskedSide ? turn : 0 };
  if (!isAskedSide) return restartLiveness(state, at, 'wrongSide');
  return { ...state, step: 'lookBack', turn, mirrored, inPlaceAt: at };
}

/** The steps that are made facing the camera. */
function followEyes(state: Liveness, at: number, opennessShare: number): Liveness {
  const open = opennessShare >= OPEN_SHARE;
  const closed = opennessShare <= CLOSED_SHARE;
  const turnsDone = state.turnsDone + 1;
  if (isLastLookBack(state) && (open || closed))
    return { ...state, turnsDone, step: closed ? 'openEyes' : 'closeEyes', turnsEndedAt: at };
  if (state.step === 'lookBack' && open) return askForTurn({ ...state, turnsDone });
  if (state.step === 'closeEyes' && closed) return { ...state, step: 'openEyes' };
  if (state.step === 'closeEyes' && at - state.turnsEndedAt > UNSEEN_BLINK_MS)
    return { ...state, hint: 'closeLonger' };
  if (state.step === 'openEyes' && open) return { ...state, outcome: 'passed' };
  return state;
}

function follow(before: Liveness, face: Sighting, baseline: FaceMeasures): Liveness {
  const yaw = face.yaw - baseline.yaw;
  const isTurning = before.step === 'turnHead' || before.step === 'lookBack';
  const isHalfTurned = Math.abs(yaw) >= HALF_TURN_YAW && Math.abs(yaw) < FULL_TURN_YAW;
  const state = { ...before, sawHalfTurn: before.sawHalfTurn || (isTurning && isHalfTurned) };
  if (state.step === 'turnHead') return followTurn(state, face.at, yaw);

  if (Math.abs(yaw) <= FRONTAL_YAW && Math.abs(face.aspect / baseline.aspect - 1) <= ASPECT_TOLERANCE)
    return followEyes({ ...state, inPlaceAt: face.at }, face.at, face.openness / baseline.openness);
  return face.at - state.inPlaceAt > STUCK_MS ? restartLiveness(state, face.at, null) : state;
}

/** Takes one camera frame. It goes by time, so any rate from 2 frames a second will do. */
export function advanceLiveness(before: Liveness, frame: LivenessFrame): Liveness {
  const { at, face, light } = frame;
  if (before.outcome) return before;
  if (at > before.deadline) return { ...before, outcome: 'timedOut' };
  if (at < before.pausedUntil) return before;

  const { lastSeen, baseline } = before;
  const state = { ...before, framesSinceBaseline: baseline ? before.framesSinceBaseline + 1 : 0 };
  const restart = (hint: FaceHint | null): Liveness => restartLiveness(state, at, hint);
  if (frame.phoneMoved) return restart('holdStill');
  if (!face) {
    if (mayReappear(state, at)) return { ...state, facelessFrames: state.facelessFrames + 1 };
    return restart(light < MIN_LIGHT ? 'moreLight' : 'noFace');
  }
  if (frame.rival >= RIVAL_SHARE) return restart('onePerson');
  if (lastSeen && at - lastSeen.at > MAX_UNWATCHED_MS) return restart(null);
  if (lastSeen && jumped(lastSeen, face)) return restart('holdStill');

  const sighting = { ...face, at };
  const watched = { ...state, hint: null, lastSeen: sighting, facelessFrames: 0 };
  return baseline ? follow(watched, sighting, baseline) : settle(watched, sighting, light);
}
