import { detectFaces, overlap } from './detect.ts';
import type { Region } from './geometry.ts';
import { type Face, fitFace } from './mesh.ts';
import type { Models } from './models.ts';

const QUARTER_TURN = Math.PI / 2;
/** Some cameras hand their frames over sideways or upside down. */
const OTHER_WAYS_UP = [QUARTER_TURN, -QUARTER_TURN, Math.PI];
/** The mesh is this sure of a clear face that is the right way up, and only fairly sure of one that is not. */
const CERTAIN = 0.999999;

/** The mesh decides which way is up, since the detector also answers to a face that is upside down. */
function searchFor(models: Models, photo: ImageBitmap): Face | null {
  function nearestFace(angle: number): Face | null {
    const [nearest] = detectFaces(models, photo, angle);
    return nearest ? fitFace(models, photo, nearest) : null;
  }
  const upright = nearestFace(0);
  if (upright && upright.confidence >= CERTAIN) return upright;
  for (const angle of OTHER_WAYS_UP) {
    const face = nearestFace(angle);
    if (face && face.confidence >= CERTAIN) return face;
  }
  return upright;
}

/** Follows the face from where it last was. Only if it is not there is the photo searched for the nearest one. */
export function findFace(models: Models, photo: ImageBitmap, lastRegion: Region | null): Face | null {
  return (lastRegion && fitFace(models, photo, lastRegion)) ?? searchFor(models, photo);
}

/** The size of the largest other face, as a share of this one's. */
export function rivalOf(models: Models, photo: ImageBitmap, { region }: Face): number {
  const upright = Math.round(region.angle / QUARTER_TURN) * QUARTER_TURN;
  const other = detectFaces(models, photo, upright).find((detection) => !overlap(detection, region));
  // The mesh confirms that it is a face, and measures it as it measured the first.
  const rival = other && fitFace(models, photo, other);
  return rival && !overlap(rival.region, region) ? rival.region.side / region.side : 0;
}
