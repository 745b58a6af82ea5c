// A geocoder that knows a handful of spots in Prague.

import type { Address, Coordinates } from '../../src/domain/types';
import type { Geocoder } from '../../src/services/location/Geocoder';

export interface Landmark {
  coordinates: Coordinates;
  address: Address;
  neighbours: Address[];
}

function defineLandmark(
  latitude: number,
  longitude: number,
  ...entries: [string, string][]
): Landmark {
  const [address, ...neighbours] = entries.map(([street, houseNumber]) => ({
    street,
    houseNumber,
  }));
  return { coordinates: { latitude, longitude }, address: address!, neighbours };
}

export const OLD_TOWN_SQUARE = defineLandmark(
  50.087,
  14.421,
  ['Staroměstské náměstí', '481/22'],
  ['Železná', '548/1'],
  ['Melantrichova', '475/16'],
  ['Celetná', '553/2'],
);
export const EVROPSKA = defineLandmark(
  50.099512,
  14.381204,
  ['Evropská', '2591/33e'],
  ['Kanadská', '673/6'],
  ['Velvarská', '1652/7'],
);

export const LANDMARKS = [
  OLD_TOWN_SQUARE,
  EVROPSKA,
  defineLandmark(50.077914, 14.44152, ['Vinohradská', '1200/50'], ['Budečská', '1165/38']),
  defineLandmark(50.090331, 14.425108, ['Dlouhá', '727/39'], ['Rybná', '716/24']),
  defineLandmark(50.083102, 14.435317, ['Wilsonova', '300/8'], ['Opletalova', '920/39']),
  defineLandmark(50.107418, 14.267903, ['Aviatická', '1017/2']),
  defineLandmark(50.085726, 14.426284, ['Na Příkopě', '854/14'], ['Panská', '894/4']),
  defineLandmark(50.075203, 14.445861, ['Korunní', '1164/49'], ['Chodská', '1123/17']),
];

/** About 100 m. */
const MATCH_DISTANCE_DEGREES = 0.001;

export const fakeGeocoder: Geocoder = {
  async findAddress({ latitude, longitude }) {
    const landmark = LANDMARKS.find(
      ({ coordinates }) =>
        Math.hypot(coordinates.latitude - latitude, coordinates.longitude - longitude) <
        MATCH_DISTANCE_DEGREES,
    );
    if (!landmark) return { address: null, suggestions: [] };
    return { address: landmark.address, suggestions: [landmark.address, ...landmark.neighbours] };
  },
  async getCoverage() {
    const addressCount = LANDMARKS.reduce((sum, { neighbours }) => sum + 1 + neighbours.length, 0);
    return { municipalities: ['Praha'], addressCount, dataDate: '2026-09-30' };
  },
};
