export interface FaceMeasures {
  /** The face's centre and height, in lengths of the frame's shorter side. */
  x: number;
  y: number;
  size: number;
  /**
   * How far the nose is off the face's midline, in eye spans. Turning a flat photo hardly changes it.
   * In an unmirrored frame it is positive towards the person's own left.
   */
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
