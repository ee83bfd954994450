/** The person's own left or right, which is also the screen's in a mirrored preview. */
export type TurnSide = 'left' | 'right';

/** What a prompt starts from. */
export interface Challenge {
  /** The person's misses since their last face punch. */
  misses: number;
  /** Whether the camera mirrors its frames. With null, the first turn tells. */
  mirrored: boolean | null;
  /** Each side must be equally likely, whatever came before. */
  drawSide(): TurnSide;
}

/** How a prompt was passed. It travels with the punch. */
export interface FaceCheck {
  /** Rounds since the last face punch in which an arrow was shown and that did not pass. */
  misses: number;
  /** The camera was quick enough to see a head on its way, and every turn still came as a jump. */
  abruptTurns: boolean;
}

/** A fixed recording passes with fewer misses than this in 1/4 + 3/4 × 1/8 = 34% of its tries. */
export const FLAGGED_MISSES = 2;

/** The count stops here, so that no number of misses makes a punch invalid. */
export const MAX_MISSES = 1000;

export const turnsAfter = (misses: number): number => (misses === 0 ? 2 : 3);
