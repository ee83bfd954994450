import type { Coordinates, MapTiles } from '@batente/domain';

export interface Circle extends Coordinates {
  radiusM: number;
}

export interface MapCanvasProps {
  /** The site's pin and radius, once it has a centre. */
  fence: Circle | null;
  /** What to bring into view. Null leaves the map where the person put it. */
  view: Circle | null;
  tiles: MapTiles | undefined;
  onPick(point: Coordinates): void;
}
