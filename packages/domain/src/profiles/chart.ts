import { type Trait, TRAITS } from './questionnaire.ts';
import type { Traits } from './scoring.ts';

interface Point {
  x: number;
  y: number;
}

const WIDTH = 340;
const HEIGHT = 256;
const CENTRE = { x: WIDTH / 2, y: 136 };
const RADIUS = 94;

/** From the end of each axis to the middle of its name's baseline. The side names sit high, where there is room. */
const LABEL_OFFSETS: Record<Trait, Point> = {
  openness: { x: 0, y: -26 },
  conscientiousness: { x: 25, y: -26 },
  extraversion: { x: 14, y: 19 },
  agreeableness: { x: -14, y: 19 },
  stability: { x: -25, y: -26 },
};

function pointAt(trait: Trait, score: number): Point {
  const angle = (2 * Math.PI * TRAITS.indexOf(trait)) / TRAITS.length;
  const reach = (RADIUS * score) / 100;
  return { x: CENTRE.x + reach * Math.sin(angle), y: CENTRE.y - reach * Math.cos(angle) };
}

const pathThrough = (points: Point[]): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;

/** The five-axis chart as SVG paths, which the screen and the PDF both draw. */
export const TRAIT_CHART = {
  width: WIDTH,
  height: HEIGHT,
  nameSize: 12.5,
  scoreSize: 15,
  /** From a name's baseline to its score's. */
  scoreDrop: 17,
  grid: [
    ...[25, 50, 75, 100].map((score) => pathThrough(TRAITS.map((trait) => pointAt(trait, score)))),
    ...TRAITS.map((trait) => pathThrough([CENTRE, pointAt(trait, 100)])),
  ].join(''),
  labels: TRAITS.map((trait) => {
    const { x, y } = pointAt(trait, 100);
    return { trait, x: x + LABEL_OFFSETS[trait].x, y: y + LABEL_OFFSETS[trait].y };
  }),
};

export function traitShape(traits: Traits): { path: string; corners: Point[] } {
  const corners = TRAITS.map((trait) => pointAt(trait, traits[trait]));
  return { path: pathThrough(corners), corners };
}
