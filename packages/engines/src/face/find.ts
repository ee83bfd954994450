import { type Detection, detectFaces, overlap } from './detect.ts';
import type { Region } from './geometry.ts';
import { type Face, fitFace } from './mesh.ts';
import type { Models } from './models.ts';

const QUARTER_TURN = Math.PI / 2;
/** Some cameras hand their frames over sideways or upside down. */
const ORIENTATIONS = [0, QUARTER_TURN, -QUARTER_TURN, Math.PI];
/** A 90% chance. The detector also answers to a face that lies on its side, but less surely. */
const SURE_SCORE = 2.2;

function searchFor(models: Models, photo: ImageBitmap): Face | null {
  const doubtful: Detection[] = [];
  for (const angle of ORIENTATIONS) {
    const [nearest] = detectFaces(models, photo, angle);
    if (!nearest) continue;
    const face = nearest.score >= SURE_SCORE && fitFace(models, photo, nearest);
    if (face) return face;
    doubtful.push(nearest);
  }
  for (const detection of doubtful.sort((a, b) => b.score - a.score)) {
    const face = fitFace(models, photo, detection);
    if (face) return face;
  }
  return null;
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
