// Radius search over the tiles around a point.

import { distance } from 'geokdbush';
import type { Address, Coordinates } from '../../../domain/types';
import { getSearchBox, getTileKey, listTileOrigins, toDegrees } from './grid';
import type { StreetIndex } from './StreetIndex';
import { getItem, searchTile } from './tile';

const METRES_PER_KILOMETRE = 1000;

/** Returns every address within `radiusM` of `centre`, nearest first. */
export function findNearbyAddresses(
  index: StreetIndex,
  centre: Coordinates,
  radiusM: number,
): Address[] {
  const box = getSearchBox(centre, radiusM);
  const matches: { address: Address; distanceM: number }[] = [];

  for (const origin of listTileOrigins(box)) {
    const tile = index.tiles[getTileKey(origin)];
    if (tile === undefined) {
      continue;
    }
    for (const { x, y, streetIndex, houseNumber } of searchTile(tile, origin, box)) {
      const distanceKm = distance(centre.longitude, centre.latitude, toDegrees(x), toDegrees(y));
      const distanceM = distanceKm * METRES_PER_KILOMETRE;
      if (distanceM <= radiusM) {
        const street = getItem(index.streets, streetIndex);
        matches.push({ address: { street, houseNumber }, distanceM });
      }
    }
  }
  return matches
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(match => match.address);
}
