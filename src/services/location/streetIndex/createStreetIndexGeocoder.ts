// The Geocoder that answers from the bundled street index.

import type { Geocoder } from '../Geocoder';
import { findNearbyAddresses } from './findNearbyAddresses';
import { selectSuggestions } from './selectSuggestions';
import { parseStreetIndex, type StreetIndex } from './StreetIndex';

const MAX_DISTANCE_M = 150;

/** `loadIndex` returns the parsed street-index.json. It is called on first use. */
export function createStreetIndexGeocoder(loadIndex: () => unknown): Geocoder {
  let index: StreetIndex | undefined;

  function getIndex(): StreetIndex {
    index ??= parseStreetIndex(loadIndex());
    return index;
  }

  return {
    async findAddress(coordinates) {
      const nearbyAddresses = findNearbyAddresses(getIndex(), coordinates, MAX_DISTANCE_M);
      return {
        address: nearbyAddresses[0] ?? null,
        suggestions: selectSuggestions(nearbyAddresses),
      };
    },

    async getCoverage() {
      return getIndex().coverage;
    },
  };
}
