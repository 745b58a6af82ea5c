// Which Bluetooth problem the user is asked to fix first.

import { getBluetoothProblem } from '../../../src/domain/device';

it.each([
  ['on', 'granted', null],
  ['unknown', null, null],
  ['off', 'granted', 'off'],
  ['on', 'denied', 'permissionDenied'],
  ['off', 'denied', 'permissionDenied'],
  ['on', 'blocked', 'permissionBlocked'],
  ['unauthorized', 'granted', 'permissionBlocked'],
  ['unsupported', 'denied', 'unsupported'],
] as const)('Bluetooth %s with permission %s has problem %s', (state, permission, expected) => {
  expect(getBluetoothProblem(state, permission)).toBe(expected);
});
