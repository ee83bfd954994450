import { crop, wholePhoto } from './crop.ts';
import { direction, distance, inPhoto, type Point, type Region } from './geometry.ts';
import type { Models } from './models.ts';

interface Detection extends Region {
  /** Log-odds: 0 is an even chance of being a face. */
  score: number;
}

/** Centre, size and six key points, the first two of which are the eyes. */
const VALUES_PER_BOX = 16;

function anchorGrid(cells: number, anchorsPerCell: number): Point[] {
  return Array.from({ length: cells * cells * anchorsPerCell }, (_, index) => {
    const cell = Math.floor(index / anchorsPerCell);
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
  });
}

const ANCHOR_GRIDS = [anchorGrid(8, 6), anchorGrid(16, 2)];

export const overlap = (a: Region, b: Region): boolean => distance(a, b) < Math.max(a.side, b.side) / 2;

/** BlazeFace's faces, the largest first. It is reliable for those that are roughly upright at `angle`. */
export function detectFaces({ detector }: Models, photo: ImageBitmap, angle: number): Detection[] {
  const view = wholePhoto(photo, angle);
  const outputs = detector.run(crop(photo, view, detector.side));

  const candidates = ANCHOR_GRIDS.flatMap((anchors, grid) => {
    const [scores, boxes] = [outputs[grid], outputs[ANCHOR_GRIDS.length + grid]];
    return anchors.flatMap((anchor, index): Detection[] => {
      const score = scores?.[index] ?? -Infinity;
      if (score < 0) return [];
      const value = (offset: number): number =>
        (boxes?.[index * VALUES_PER_BOX + offset] ?? 0) / detector.side;
      const point = (offset: number): Point =>
        inPhoto(view, { x: anchor.x + value(offset), y: anchor.y + value(offset + 1) });
      return [{ ...point(0), side: value(2) * view.side, angle: direction(point(4), point(6)), score }];
    });
  });

  const faces: Detection[] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    if (!faces.some((face) => overlap(face, candidate))) faces.push(candidate);
  }
  return faces.sort((a, b) => b.side - a.side);
}
