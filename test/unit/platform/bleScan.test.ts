// Adapter state and scanning over react-native-ble-plx.

import { MODULE_PROFILES } from '../../../src/config/moduleProfiles';
import { createBleClient } from '../../../src/platform/ble/bleClient';
import { systemClock } from '../../../src/platform/systemClock';
import { createBleManagerMock } from './createBleManagerMock';

const SCANNED_DEVICE = {
  id: 'AA:BB',
  name: 'Cached name',
  localName: 'Meter 4F21',
  rssi: -58,
  serviceUUIDs: [MODULE_PROFILES.B.serviceUuid],
};

function createClient() {
  const manager = createBleManagerMock();
  const createManager = jest.fn(() => manager);
  return { manager, createManager, client: createBleClient(createManager, systemClock, 'ios') };
}

function startScan({ manager, client } = createClient()) {
  const onAdvertisement = jest.fn();
  const onError = jest.fn();
  const stopScan = client.scan(onAdvertisement, onError);
  const emitResult = manager.startDeviceScan.mock.calls[0][2];
  return { manager, onAdvertisement, onError, stopScan, emitResult };
}

test('does not create the manager before its first use', () => {
  expect(createClient().createManager).not.toHaveBeenCalled();
});

test('creates one manager, with state restoration', () => {
  const { client, createManager } = createClient();
  client.watchState(() => {});
  client.watchState(() => {});
  expect(createManager.mock.calls).toEqual([
    [{ restoreStateIdentifier: 'meter-link', restoreStateFunction: expect.any(Function) }],
  ]);
});

test('reports the current state and then each change', async () => {
  const { client, manager } = createClient();
  const states = [];
  client.watchState(state => states.push(state));
  await Promise.resolve();
  for (const state of ['PoweredOff', 'Resetting', 'Unauthorized', 'Unsupported']) {
    manager.emit('state', state);
  }
  expect(states).toEqual(['on', 'off', 'unknown', 'unauthorized', 'unsupported']);
});

test('scans for both module types, repeats included', () => {
  const [serviceUuids, options] = startScan().manager.startDeviceScan.mock.calls[0];
  expect(serviceUuids).toEqual([MODULE_PROFILES.A.serviceUuid, MODULE_PROFILES.B.serviceUuid]);
  expect(options.allowDuplicates).toBe(true);
});

test('reports the advertised name and the module type of the service', () => {
  const { emitResult, onAdvertisement } = startScan();
  emitResult(null, SCANNED_DEVICE);
  expect(onAdvertisement.mock.calls).toEqual([
    [{ deviceId: 'AA:BB', moduleType: 'B', name: 'Meter 4F21', rssi: -58 }],
  ]);
});

test.each([{ serviceUUIDs: null }, { rssi: null }, { rssi: 127 }])(
  'skips an advertisement with %j',
  fields => {
    const { emitResult, onAdvertisement } = startScan();
    emitResult(null, { ...SCANNED_DEVICE, ...fields });
    expect(onAdvertisement).not.toHaveBeenCalled();
  },
);

test('an error ends the scan, and a later stop cannot end a newer scan', () => {
  const { emitResult, onError, manager, stopScan } = startScan();
  emitResult(new Error('Scan failed'), null);
  stopScan();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('reports a scan that cannot start', async () => {
  const context = createClient();
  context.manager.startDeviceScan.mockRejectedValue(new Error('Not authorized'));
  const { onError } = startScan(context);
  await new Promise(setImmediate);
  expect(onError).toHaveBeenCalledTimes(1);
});
