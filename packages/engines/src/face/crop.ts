import type { Region } from './geometry.ts';

const canvases = new Map<number, OffscreenCanvasRenderingContext2D>();

function canvasOf(side: number): OffscreenCanvasRenderingContext2D {
  const canvas =
    canvases.get(side) ?? new OffscreenCanvas(side, side).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('There is no canvas to draw on.');
  canvases.set(side, canvas);
  return canvas;
}

/** The region, upright, as a picture of `side` pixels. What lies outside the photo is black. */
export function crop(photo: ImageBitmap, region: Region, side: number): ImageData {
  const canvas = canvasOf(side);
  const scale = side / region.side;
  canvas.resetTransform();
  canvas.clearRect(0, 0, side, side);
  canvas.translate(side / 2, side / 2);
  canvas.scale(region.mirrored ? -scale : scale, scale);
  canvas.rotate(-region.angle);
  canvas.drawImage(photo, -region.x, -region.y);
  return canvas.getImageData(0, 0, side, side);
}

export function wholePhoto({ width, height }: ImageBitmap, angle = 0): Region {
  return { x: width / 2, y: height / 2, side: Math.max(width, height), angle };
}

/** The level, from 0 to 1, that only the brightest fiftieth of a picture exceeds. */
export function highlightOf({ data }: ImageData): number {
  const levels = data.filter((_, index) => index % 4 !== 3).sort();
  return (levels[Math.floor(levels.length * 0.98)] ?? 0) / 255;
}
