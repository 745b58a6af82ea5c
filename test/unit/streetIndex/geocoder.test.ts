// The geocoder over indexes that the builder encodes.

import fc from 'fast-check';
import { distance } from 'geokdbush';
import { encodeStreetIndex } from '../../../scripts/street-index/encodeStreetIndex';
import { createStreetIndexGeocoder } from '../../../src/services/location/streetIndex/createStreetIndexGeocoder';
import { findNearbyAddresses } from '../../../src/services/location/streetIndex/findNearbyAddresses';
import { MAX_STREET_COUNT } from '../../../src/services/location/streetIndex/tile';

const CENTRE = { latitude: 50.087, longitude: 14.421 };
const METRES_PER_DEGREE = 111_195;

function createPoint(street, houseNumber, metresNorth) {
  return {
    municipalityCode: '554782',
    municipalityName: 'Praha',
    street,
    houseNumber,
    latitude: CENTRE.latitude + metresNorth / METRES_PER_DEGREE,
    longitude: CENTRE.longitude,
  };
}

function createIndex(points) {
  return JSON.parse(JSON.stringify(encodeStreetIndex(points, '2026-09-30')));
}

function findAddress(points, coordinates = CENTRE) {
  return createStreetIndexGeocoder(() => createIndex(points)).findAddress(coordinates);
}

async function listSuggestions(points) {
  const { suggestions } = await findAddress(points);
  return suggestions.map(({ street, houseNumber }) => `${street} ${houseNumber}`);
}

describe('address', () => {
  test('is the nearest one', async () => {
    const points = [createPoint('Kožná', '1', 30), createPoint('Železná', 'č.ev. 69', -20)];
    expect((await findAddress(points)).address).toEqual({
      street: 'Železná',
      houseNumber: 'č.ev. 69',
    });
  });

  test('is found at 149 m', async () => {
    expect((await findAddress([createPoint('Kožná', '1', 149)])).address?.street).toBe('Kožná');
  });

  test('is unknown at 151 m', async () => {
    expect(await findAddress([createPoint('Kožná', '1', 151)])).toEqual({
      address: null,
      suggestions: [],
    });
  });

  test.each([
    [90, 0],
    [-90, 180],
    [0, 0],
    [NaN, NaN],
  ])('is unknown at %d, %d', async (latitude, longitude) => {
    const result = await findAddress([createPoint('Kožná', '1', 0)], { latitude, longitude });
    expect(result.address).toBeNull();
  });
});

describe('suggestions', () => {
  test('prefer another street to a nearer house on the same one, and stay nearest first', async () => {
    const row = [1, 2, 3, 4, 5].map(number => createPoint('Kožná', `${number}`, number));
    expect(await listSuggestions([createPoint('Železná', '9', 140), ...row])).toEqual([
      'Kožná 1',
      'Kožná 2',
      'Kožná 3',
      'Kožná 4',
      'Železná 9',
    ]);
  });

  test('name the five nearest streets', async () => {
    const points = [...'FEDCBA'].map((street, index) => createPoint(street, '1', 60 - index * 10));
    expect(await listSuggestions(points)).toEqual(['A 1', 'B 1', 'C 1', 'D 1', 'E 1']);
  });

  test('list an address with two points once', async () => {
    const points = [createPoint('Kožná', '1', 5), createPoint('Kožná', '1', 9)];
    expect(await listSuggestions(points)).toEqual(['Kožná 1']);
  });
});

describe('index', () => {
  test('is not loaded before the first use', () => {
    const loadIndex = jest.fn();
    createStreetIndexGeocoder(loadIndex);
    expect(loadIndex).not.toHaveBeenCalled();
  });

  test('is loaded once', async () => {
    const loadIndex = jest.fn(() => createIndex([createPoint('Kožná', '1', 0)]));
    const geocoder = createStreetIndexGeocoder(loadIndex);
    await geocoder.findAddress(CENTRE);
    await geocoder.getCoverage();
    expect(loadIndex).toHaveBeenCalledTimes(1);
  });

  test('is decoded only around the point', async () => {
    const index = createIndex([createPoint('Kožná', '1', 0), createPoint('Vzdálená', '1', 1000)]);
    const [, distantKey] = Object.keys(index.tiles);
    index.tiles[distantKey] = 'undecodable';
    const { address } = await createStreetIndexGeocoder(() => index).findAddress(CENTRE);
    expect(address?.street).toBe('Kožná');
  });

  test('of another format version is rejected with the command to run', async () => {
    const geocoder = createStreetIndexGeocoder(() => ({ ...createIndex([]), formatVersion: 0 }));
    await expect(geocoder.findAddress(CENTRE)).rejects.toThrow('npm run build:street-index');
  });

  test('refuses more street names than it can number', () => {
    const points = Array.from({ length: MAX_STREET_COUNT + 1 }, (_, index) =>
      createPoint(`${index}`, '1', 0),
    );
    expect(() => createIndex(points)).toThrow('65537 street names exceed the limit of 65536');
  });
});

test('the radius search agrees with a linear scan, across tile borders', () => {
  const coordinatesArbitrary = fc.record({
    latitude: fc.integer({ min: 50_085_000, max: 50_089_000 }).map(value => value / 1e6),
    longitude: fc.integer({ min: 14_418_000, max: 14_424_000 }).map(value => value / 1e6),
  });
  const cityArbitrary = fc.array(coordinatesArbitrary, { minLength: 200, maxLength: 400 });

  fc.assert(
    fc.property(cityArbitrary, coordinatesArbitrary, (city, centre) => {
      const points = city.map((coordinates, index) => ({
        ...createPoint(`Street ${index % 7}`, `${index}`, 0),
        ...coordinates,
      }));
      const getDistanceKm = ({ longitude, latitude }) =>
        distance(centre.longitude, centre.latitude, longitude, latitude);

      const addresses = findNearbyAddresses(createIndex(points), centre, 150);

      expect(addresses.map(({ houseNumber }) => getDistanceKm(points[houseNumber]))).toEqual(
        points
          .map(getDistanceKm)
          .filter(distanceKm => distanceKm <= 0.15)
          .sort((first, second) => first - second),
      );
    }),
    { seed: 1, numRuns: 50, unbiased: true },
  );
});
