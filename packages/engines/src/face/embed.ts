import type { FaceVector } from '@batente/domain';
import { crop, highlightOf } from './crop.ts';
import { regionFitting } from './geometry.ts';
import type { Face, Landmark } from './mesh.ts';
import type { Models } from './models.ts';

/** Where the recogniser's training pictures had these, in its pixels. */
const PLACES: [Landmark, number, number][] = [
  ['leftEyeOuter', 37.1, 46.4],
  ['leftEyeInner', 58.4, 47.9],
  ['rightEyeInner', 89.6, 47.9],
  ['rightEyeOuter', 111, 46.3],
  ['noseBase', 74, 87.8],
];

/** A dim or backlit face drifts from its owner's vector, so it is brightened until its highlights reach this. */
const MIN_HIGHLIGHT = 0.6;

/** The mean of the face's vector and its mirror image's. The match threshold assumes that it is not normalised. */
export function embedFace({ recogniser }: Models, photo: ImageBitmap, face: Face): FaceVector {
  const { side } = recogniser;
  const view = regionFitting(
    PLACES.map(([landmark, x, y]) => ({ point: face.at(landmark), place: { x: x / side, y: y / side } })),
  );
  const picture = crop(photo, view, side);
  const exposure = Math.max(1, MIN_HIGHLIGHT / highlightOf(picture));
  const [plain = []] = recogniser.run(picture, exposure);
  const [mirror = []] = recogniser.run(crop(photo, { ...view, mirrored: true }, side), exposure);
  return Array.from(plain, (value, index) => (value + (mirror[index] ?? NaN)) / 2);
}
