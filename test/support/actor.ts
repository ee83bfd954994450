import { isLastLookBack, type LivenessProgress } from '../../packages/domain/src/face/liveness.ts';

/** What the prompt asks for. Left and right are the person's own. */
export type Cue = 'rest' | 'left' | 'right' | 'closed';

/** Each movement's frames, from rest to its end. It is undone by playing them backwards. */
export type Footage<Frame> = Record<Exclude<Cue, 'rest'>, Frame[]> & { framesPerSecond: number };

export interface Manner {
  /** From seeing a cue to starting on it. */
  reactionMs(): number;
  /** How long the eyes stay closed. They then open by themselves, since closed eyes see no prompt. */
  closedMs(): number;
}

const BRISK: Manner = { reactionMs: () => 400, closedMs: () => 700 };

export function cueOf(progress: LivenessProgress): Cue {
  if (progress.step === 'turnHead') return progress.side!;
  return progress.step === 'closeEyes' || isLastLookBack(progress) ? 'closed' : 'rest';
}

/**
 * A simulated person who obeys the prompt. Call it with the time and the cue on the screen, and it answers
 * with what the camera sees. `between` makes a frame that lies a share of the way from one to the next.
 */
export function createActor<Frame>(
  footage: Footage<Frame>,
  manner: Manner = BRISK,
  between: (from: Frame, to: Frame, share: number) => Frame = (from, to, share) => (share < 0.5 ? from : to),
) {
  const STEP_MS = 10;
  let time: number | undefined;
  let seen: Cue = 'rest';
  let next: { cue: Cue; at: number } | null = null;
  let goal: Cue = 'rest';
  let movement: Exclude<Cue, 'rest'> = 'left';
  let position = 0;
  let opensAt: number | null = null;

  function move(now: number): void {
    if (next && now >= next.at) [goal, next] = [next.cue, null];
    if (position === 0 && goal !== 'rest') movement = goal;
    const end = footage[movement].length - 1;
    const stride = (footage.framesPerSecond * STEP_MS) / 1000;
    position = goal === movement ? Math.min(end, position + stride) : Math.max(0, position - stride);
    if (goal !== 'closed' || movement !== 'closed' || position < end) return;
    opensAt ??= now + manner.closedMs();
    if (now >= opensAt) [goal, seen, opensAt] = ['rest', 'rest', null];
  }

  return (at: number, cue: Cue): Frame => {
    time ??= at;
    // The cue has been on the screen since the last call.
    if (cue !== seen && goal !== 'closed') [seen, next] = [cue, { cue, at: time + manner.reactionMs() }];
    for (; time < at; time += STEP_MS) move(time);
    const frames = footage[movement];
    return between(frames[Math.floor(position)], frames[Math.ceil(position)], position % 1);
  };
}
