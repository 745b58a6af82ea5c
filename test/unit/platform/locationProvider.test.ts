// The position source over @react-native-community/geolocation.

import { createLocationProvider } from '../../../src/platform/locationProvider';

const PHONE_TIME = 1_800_000_060_000;
const FIX_TIME = 1_800_000_000_000;

function startWatch(os = 'ios') {
  const geolocation = {
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn(() => 1000),
    clearWatch: jest.fn(),
  };
  const onFix = jest.fn();
  const provider = createLocationProvider(geolocation, { getTime: () => PHONE_TIME }, os);
  const stopWatch = provider.watch(onFix);
  const [onPosition, , options] = geolocation.watchPosition.mock.calls[0];
  const emitFix = accuracy =>
    onPosition({ coords: { latitude: 50.087, longitude: 14.421, accuracy }, timestamp: FIX_TIME });
  return { geolocation, onFix, stopWatch, options, emitFix };
}

test('asks for every high-accuracy fix', () => {
  expect(startWatch().options).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
});

test('never shows the permission prompt', () => {
  const [configuration] = startWatch().geolocation.setRNConfiguration.mock.calls[0];
  expect(configuration.skipPermissionRequests).toBe(true);
});

test.each([
  ['ios', FIX_TIME],
  ['android', PHONE_TIME],
])("reports a fix on %s in the phone's time", (os, time) => {
  const { emitFix, onFix } = startWatch(os);
  emitFix(12);
  expect(onFix.mock.calls).toEqual([
    [{ latitude: 50.087, longitude: 14.421, accuracyM: 12, time }],
  ]);
});

test.each([-1, 0])('skips a fix with the accuracy %d', accuracy => {
  const { emitFix, onFix } = startWatch();
  emitFix(accuracy);
  expect(onFix).not.toHaveBeenCalled();
});

test('clears the watch', () => {
  const { stopWatch, geolocation } = startWatch();
  stopWatch();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
