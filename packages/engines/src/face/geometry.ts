export interface Point {
  x: number;
  y: number;
}

/** A square part of a photo: its centre and side in pixels, and its clockwise turn in radians. */
export interface Region extends Point {
  side: number;
  angle: number;
  mirrored?: boolean;
}

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
export const direction = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);
export const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const centreOf = (points: Point[]): Point => ({
  x: mean(points.map(({ x }) => x)),
  y: mean(points.map(({ y }) => y)),
});

function turned({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where in the photo a point of the region lies. The region's own corners are (0, 0) and (1, 1). */
export function inPhoto(region: Region, { x, y }: Point): Point {
  const offset = turned({ x: region.mirrored ? 0.5 - x : x - 0.5, y: y - 0.5 }, region.angle);
  return { x: region.x + offset.x * region.side, y: region.y + offset.y * region.side };
}

/** The smallest square at this angle that holds the points. */
export function regionAround(points: Point[], angle: number): Region {
  const level = points.map((point) => turned(point, -angle));
  const [xs, ys] = [level.map(({ x }) => x), level.map(({ y }) => y)];
  const least = { x: Math.min(...xs), y: Math.min(...ys) };
  const most = { x: Math.max(...xs), y: Math.max(...ys) };
  return {
    ...turned(centreOf([least, most]), angle),
    side: Math.max(most.x - least.x, most.y - least.y),
    angle,
  };
}

/** The region that brings points of the photo closest to their places in it, by least squares. */
export function regionFitting(pairs: { point: Point; place: Point }[]): Region {
  const pointsCentre = centreOf(pairs.map(({ point }) => point));
  const placesCentre = centreOf(pairs.map(({ place }) => place));
  const meanOf = (product: (place: Point, point: Point) => number): number =>
    mean(pairs.map(({ place, point }) => product(minus(place, placesCentre), minus(point, pointsCentre))));

  const [along, across] = [meanOf(dot), meanOf(cross)];
  const side = Math.hypot(along, across) / meanOf((place) => dot(place, place));
  const angle = Math.atan2(across, along);
  return { ...minus(pointsCentre, inPhoto({ x: 0, y: 0, side, angle }, placesCentre)), side, angle };
}
