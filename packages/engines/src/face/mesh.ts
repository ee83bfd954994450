import { crop } from './crop.ts';
import { direction, distance, inPhoto, type Point, type Region, regionAround } from './geometry.ts';
import type { Model, Models } from './models.ts';

/** Indices among Face Mesh's points. Left and right are the photo's. */
const LANDMARKS = {
  noseTip: 1,
  noseBase: 2,
  leftEyeOuter: 33,
  leftEyeInner: 133,
  rightEyeInner: 362,
  rightEyeOuter: 263,
  mouthLeft: 61,
  mouthRight: 291,
};
export type Landmark = keyof typeof LANDMARKS;

export interface Face {
  /** Just holds the face, with the eyes level. */
  region: Region;
  confidence: number;
  at(landmark: Landmark): Point;
}

const MESH_POINTS = 468;
const MARGIN = 1.5;
const MIN_CONFIDENCE = 0.5;
const MAX_PASSES = 3;
/** In face sizes, or radians. */
const CLOSE_ENOUGH = 0.06;

/** Reads a model's list of x, y and depth as points of the photo. */
export function pointReader(
  values: Float32Array | undefined,
  { side }: Model,
  view: Region,
): (index: number) => Point {
  return (index) =>
    inPhoto(view, { x: (values?.[index * 3] ?? NaN) / side, y: (values?.[index * 3 + 1] ?? NaN) / side });
}

function meshOnce({ mesh }: Models, photo: ImageBitmap, guess: Region): Face | null {
  const view = { ...guess, side: guess.side * MARGIN };
  const [flag, , values] = mesh.run(crop(photo, view, mesh.side));
  const confidence = flag?.[0] ?? 0;
  if (confidence < MIN_CONFIDENCE) return null;

  const point = pointReader(values, mesh, view);
  const at = (landmark: Landmark): Point => point(LANDMARKS[landmark]);
  const points = Array.from({ length: MESH_POINTS }, (_, index) => point(index));
  return { region: regionAround(points, direction(at('leftEyeOuter'), at('rightEyeOuter'))), confidence, at };
}

const difference = (a: Region, b: Region): number =>
  Math.max(distance(a, b) / a.side, Math.abs(b.side / a.side - 1), Math.acos(Math.cos(a.angle - b.angle)));

/** The face near a guess. Its points are only true once it is centred, which one pass does unless it moved. */
export function fitFace(models: Models, photo: ImageBitmap, guess: Region, passes = MAX_PASSES): Face | null {
  const face = meshOnce(models, photo, guess);
  if (!face || passes === 1 || difference(face.region, guess) < CLOSE_ENOUGH) return face;
  return fitFace(models, photo, face.region, passes - 1);
}
