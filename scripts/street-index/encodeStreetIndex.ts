// Groups address points into tiles and encodes them as a street index.

import {
  getTileKey,
  getTileOrigin,
  toGridPosition,
  type GridPosition,
} from '../../src/services/location/streetIndex/grid';
import {
  FORMAT_VERSION,
  type StreetIndex,
} from '../../src/services/location/streetIndex/StreetIndex';
import {
  encodeTile,
  MAX_STREET_COUNT,
  type TileEntry,
} from '../../src/services/location/streetIndex/tile';
import type { AddressPoint } from './parseRegisterRow';

export function encodeStreetIndex(points: AddressPoint[], dataDate: string): StreetIndex {
  const streetIndexes = new Map<string, number>();
  const tiles = new Map<string, { origin: GridPosition; entries: TileEntry[] }>();

  for (const point of points) {
    const streetIndex = streetIndexes.get(point.street) ?? streetIndexes.size;
    streetIndexes.set(point.street, streetIndex);

    const position = toGridPosition(point);
    const origin = getTileOrigin(position);
    const key = getTileKey(origin);
    const tile = tiles.get(key) ?? { origin, entries: [] };
    tile.entries.push({ ...position, streetIndex, houseNumber: point.houseNumber });
    tiles.set(key, tile);
  }
  if (streetIndexes.size > MAX_STREET_COUNT) {
    throw new Error(`${streetIndexes.size} street names exceed the limit of ${MAX_STREET_COUNT}`);
  }

  const municipalityNames = new Map(
    points.map(point => [point.municipalityCode, point.municipalityName]),
  );
  return {
    formatVersion: FORMAT_VERSION,
    coverage: {
      municipalities: [...municipalityNames.values()],
      addressCount: points.length,
      dataDate,
    },
    streets: [...streetIndexes.keys()],
    tiles: Object.fromEntries(
      Array.from(tiles, ([key, { origin, entries }]) => [key, encodeTile(origin, entries)]),
    ),
  };
}
