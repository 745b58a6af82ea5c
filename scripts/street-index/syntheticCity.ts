// A seeded city with Prague's address count, extent and density, for the benchmark.

import fc from 'fast-check';
import type { AddressPoint } from './parseRegisterRow';

const SEED = 554782;
const STREET_COUNT = 7_500;
const ADDRESSES_PER_STREET = 18;
const CENTRE = { latitude: 50.07, longitude: 14.45 };
const CITY_RADIUS = { latitude: 0.1, longitude: 0.19 };
/** About 15 m. */
const ADDRESS_SPACING = { latitude: 0.000135, longitude: 0.00021 };

const angleArbitrary = fc.integer({ min: 0, max: 3599 }).map(tenths => (tenths * Math.PI) / 1800);

const streetArbitrary = fc.record({
  bearing: angleArbitrary,
  radiusFraction: fc.integer({ min: 50, max: 1000 }).map(permille => permille / 1000),
  direction: angleArbitrary,
  firstBuildingNumber: fc.integer({ min: 1, max: 3000 }),
});

export function createSyntheticCity(): AddressPoint[] {
  const streets = fc.sample(streetArbitrary, { seed: SEED, numRuns: STREET_COUNT, unbiased: true });
  return streets.flatMap(({ bearing, radiusFraction, direction, firstBuildingNumber }, index) => {
    const latitude = CENTRE.latitude + radiusFraction * CITY_RADIUS.latitude * Math.cos(bearing);
    const longitude = CENTRE.longitude + radiusFraction * CITY_RADIUS.longitude * Math.sin(bearing);
    return Array.from({ length: ADDRESSES_PER_STREET }, (_, step) => ({
      municipalityCode: '0',
      municipalityName: 'Synthetic city',
      street: `Zkušební ${index}`,
      houseNumber: `${firstBuildingNumber + step}/${step + 1}`,
      latitude: latitude + step * ADDRESS_SPACING.latitude * Math.cos(direction),
      longitude: longitude + step * ADDRESS_SPACING.longitude * Math.sin(direction),
    }));
  });
}
