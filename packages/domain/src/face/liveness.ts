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
