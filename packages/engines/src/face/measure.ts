import type { FaceMeasures } from '@batente/domain';
import { crop, highlightOf, wholePhoto } from './crop.ts';
import { centreOf, cross, direction, distance, mean, minus, type Point } from './geometry.ts';
import { type Face, pointReader } from './mesh.ts';
import type { Models } from './models.ts';

const EYE_MARGIN = 2.3;
/** Indices among the Iris model's points. */
const EYE_CORNERS = [0, 8] as const;
const EYELID_PAIRS = [
  [3, 11],
  [4, 12],
  [5, 13],
] as const;

const LIGHT_SAMPLE_SIDE = 32;

/** The mesh's own eyelids hardly move in a blink, so each eye goes through the Iris model. */
function opennessOf(
  { eye }: Models,
  photo: ImageBitmap,
  [left, right]: [Point, Point],
  mirrored: boolean,
): number {
  const side = distance(left, right) * EYE_MARGIN;
  const view = { ...centreOf([left, right]), side, angle: direction(left, right), mirrored };
  const [values] = eye.run(crop(photo, view, eye.side));
  const point = pointReader(values, eye, view);
  const span = ([from, to]: readonly [number, number]): number => distance(point(from), point(to));
  return mean(EYELID_PAIRS.map(span)) / span(EYE_CORNERS);
}

/** The model knows one eye, and sees the other in a mirror. */
export const measureEyes = (models: Models, photo: ImageBitmap, { at }: Face): number =>
  mean([
    opennessOf(models, photo, [at('leftEyeOuter'), at('leftEyeInner')], false),
    opennessOf(models, photo, [at('rightEyeInner'), at('rightEyeOuter')], true),
  ]);

export function measurePose(photo: ImageBitmap, { at, region }: Face): Omit<FaceMeasures, 'openness'> {
  const eyes = centreOf([at('leftEyeOuter'), at('rightEyeOuter')]);
  const across = minus(at('rightEyeOuter'), at('leftEyeOuter'));
  const down = minus(centreOf([at('mouthLeft'), at('mouthRight')]), eyes);
  const area = cross(across, down);
  const shortSide = Math.min(photo.width, photo.height);
  return {
    x: region.x / shortSide,
    y: region.y / shortSide,
    size: region.side / shortSide,
    // Along the face's own axes, which slant with a flat photo however it is held.
    yaw: cross(minus(at('noseTip'), eyes), down) / area,
    aspect: area / (across.x ** 2 + across.y ** 2),
  };
}

export const measureLight = (photo: ImageBitmap): number =>
  highlightOf(crop(photo, wholePhoto(photo), LIGHT_SAMPLE_SIDE));
