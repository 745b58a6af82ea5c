// The grid that divides the index into tiles. Positions are whole microdegrees, x east and y north.

import type { Coordinates } from '../../../domain/types';

const MICRODEGREES_PER_DEGREE = 1_000_000;
/** Slightly below the true 0.1112, so that a search box is never too small. */
const METRES_PER_MICRODEGREE = 0.111;

/** About 180 m by 170 m in Czechia: a search with a radius of 150 m overlaps at most nine tiles. */
const TILE_WIDTH = 2500;
const TILE_HEIGHT = 1500;

export interface GridPosition {
  x: number;
  y: number;
}

export interface GridBox {
  min: GridPosition;
  max: GridPosition;
}

export function toGridPosition({ latitude, longitude }: Coordinates): GridPosition {
  return {
    x: Math.round(longitude * MICRODEGREES_PER_DEGREE),
    y: Math.round(latitude * MICRODEGREES_PER_DEGREE),
  };
}

export function toDegrees(microdegrees: number): number {
  return microdegrees / MICRODEGREES_PER_DEGREE;
}

/** Returns the south-west corner of the tile that contains the position. */
export function getTileOrigin({ x, y }: GridPosition): GridPosition {
  return {
    x: Math.floor(x / TILE_WIDTH) * TILE_WIDTH,
    y: Math.floor(y / TILE_HEIGHT) * TILE_HEIGHT,
  };
}

export function getTileKey(origin: GridPosition): string {
  return `${origin.x / TILE_WIDTH},${origin.y / TILE_HEIGHT}`;
}

/** Returns a box that contains the circle. Its width is capped, as it diverges at the poles. */
export function getSearchBox(centre: Coordinates, radiusM: number): GridBox {
  const { x, y } = toGridPosition(centre);
  const halfHeight = radiusM / METRES_PER_MICRODEGREE;
  const parallelScale = Math.cos((centre.latitude * Math.PI) / 180);
  const halfWidth = Math.min(halfHeight / parallelScale, MICRODEGREES_PER_DEGREE);
  return {
    min: { x: x - halfWidth, y: y - halfHeight },
    max: { x: x + halfWidth, y: y + halfHeight },
  };
}

export function listTileOrigins({ min, max }: GridBox): GridPosition[] {
  const firstOrigin = getTileOrigin(min);
  const origins: GridPosition[] = [];
  for (let x = firstOrigin.x; x <= max.x; x += TILE_WIDTH) {
    for (let y = firstOrigin.y; y <= max.y; y += TILE_HEIGHT) {
      origins.push({ x, y });
    }
  }
  return origins;
}
