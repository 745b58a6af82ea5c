// Connections over react-native-ble-plx.

import { MODULE_PROFILES } from '../../../src/config/moduleProfiles';
import { CONNECT_TIMEOUT_MS } from '../../../src/config/timeouts';
import { createBleClient } from '../../../src/platform/ble/bleClient';
import { systemClock } from '../../../src/platform/systemClock';
import { createBleManagerMock } from './createBleManagerMock';

const DEVICE = { deviceId: 'AA:BB', moduleType: 'A' };
const { serviceUuid, writeUuid } = MODULE_PROFILES.A;

const stayPending = () => new Promise(() => {});
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createClient(os = 'android') {
  const manager = createBleManagerMock();
  const client = createBleClient(() => manager, systemClock, os);

  function startConnect(controller = new AbortController()) {
    const attempt = { onData: jest.fn(), onLost: jest.fn(), abort: () => controller.abort() };
    const { onData, onLost } = attempt;
    client.connect(DEVICE, { signal: controller.signal, onData, onLost }).then(
      connection => (attempt.connection = connection),
      error => (attempt.error = error),
    );
    return attempt;
  }

  async function connect(controller) {
    const attempt = startConnect(controller);
    await advanceTime();
    return attempt;
  }
  return { manager, connect, startConnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connecting', () => {
  test('passes a native timeout on Android', async () => {
    const { manager, connect } = createClient('android');
    await connect();
    expect(manager.connectToDevice).toHaveBeenCalledWith('AA:BB', { timeout: CONNECT_TIMEOUT_MS });
  });

  test('stays pending on iOS without any timer', async () => {
    const { manager, connect } = createClient('ios');
    manager.connectToDevice.mockImplementation(stayPending);
    const attempt = await connect();
    expect(manager.connectToDevice).toHaveBeenCalledWith('AA:BB', {});
    expect(jest.getTimerCount()).toBe(0);
    expect(attempt.error).toBeUndefined();
  });

  test('waits for Bluetooth to power on after an iOS relaunch', async () => {
    const { manager, connect } = createClient('ios');
    manager.currentState = 'Unknown';
    const attempt = await connect();
    expect(manager.connectToDevice).not.toHaveBeenCalled();

    manager.emit('state', 'PoweredOn');
    await advanceTime();
    expect(attempt.connection).toBeDefined();
  });

  test('rejects with the error of a failed connect', async () => {
    const { manager, connect } = createClient();
    manager.connectToDevice.mockRejectedValue(new Error('GATT 133'));
    expect((await connect()).error.message).toBe('GATT 133');
  });

  test('times out and disconnects when discovery hangs', async () => {
    const { manager, connect } = createClient();
    manager.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(stayPending);
    const attempt = await connect();
    await advanceTime(10_000);
    expect(attempt.error.message).toMatch('timed out');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('a disconnect during discovery rejects and does not call onLost', async () => {
    const { manager, connect } = createClient();
    manager.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(stayPending);
    const attempt = await connect();
    manager.emit('disconnection');
    await advanceTime();
    expect(attempt.error.message).toMatch('lost');
    expect(attempt.onLost).not.toHaveBeenCalled();
  });
});

describe('MTU', () => {
  test.each([
    [23, 23],
    [185, 185],
    [517, 247],
  ])('uses a negotiated MTU of %d as %d', async (mtu, expectedMtu) => {
    const { manager, connect } = createClient();
    manager.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue({ mtu });
    expect((await connect()).connection.mtu).toBe(expectedMtu);
  });

  test('connects when the request is refused', async () => {
    const { manager, connect } = createClient();
    manager.requestMTUForDevice.mockRejectedValue(new Error('Not supported'));
    expect((await connect()).connection).toBeDefined();
  });

  test('connects without the request after it hung', async () => {
    const { manager, connect } = createClient();
    manager.requestMTUForDevice.mockImplementation(stayPending);
    const first = await connect();
    await advanceTime(3_000);
    expect(first.error.message).toMatch('timed out');

    expect((await connect()).connection).toBeDefined();
    expect(manager.requestMTUForDevice).toHaveBeenCalledTimes(1);
  });
});

describe('data', () => {
  test('decodes a notification', async () => {
    const { manager, connect } = createClient();
    const { onData } = await connect();
    manager.emit('notification', null, { value: 'AAH/' });
    expect(onData.mock.calls).toEqual([[Uint8Array.of(0, 1, 255)]]);
  });

  test.each([
    ['withResponse', 'writeCharacteristicWithResponseForDevice'],
    ['withoutResponse', 'writeCharacteristicWithoutResponseForDevice'],
  ])('writes a slice of a frame %s', async (mode, method) => {
    const { manager, connect } = createClient();
    const { connection } = await connect();
    await connection.write(Uint8Array.of(9, 0, 1, 255, 9).subarray(1, 4), mode);
    expect(manager[method]).toHaveBeenCalledWith('AA:BB', serviceUuid, writeUuid, 'AAH/');
  });

  test('rejects a stalled write when the link is lost', async () => {
    const { manager, connect } = createClient();
    manager.writeCharacteristicWithResponseForDevice.mockImplementation(stayPending);
    const write = (await connect()).connection.write(Uint8Array.of(1), 'withResponse');
    manager.emit('disconnection');
    await expect(write).rejects.toThrow('lost');
  });

  test('a closed connection cannot write to its successor', async () => {
    const { manager, connect } = createClient();
    const first = await connect();
    first.abort();
    await connect();
    await expect(first.connection.write(Uint8Array.of(1), 'withResponse')).rejects.toThrow();
    expect(manager.writeCharacteristicWithResponseForDevice).not.toHaveBeenCalled();
  });
});

describe('closing', () => {
  test.each([
    ['disconnection', null],
    ['notification', new Error('Notification failed')],
  ])('reports a loss once, from a %s event alone', async (kind, error) => {
    const { manager, connect } = createClient();
    const { onLost } = await connect();
    manager.emit(kind, error, null);
    await advanceTime();
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('an abort disconnects and does not call onLost', async () => {
    const { manager, connect } = createClient();
    const attempt = await connect();
    attempt.abort();
    await advanceTime();
    expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA:BB']]);
    expect(attempt.onLost).not.toHaveBeenCalled();
  });

  test('an abort cancels and rejects a pending attempt', async () => {
    const { manager, connect } = createClient('ios');
    manager.connectToDevice.mockImplementation(stayPending);
    const attempt = await connect();
    attempt.abort();
    await advanceTime();
    expect(attempt.error.message).toMatch('aborted');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('does not connect with a signal that is already aborted', async () => {
    const { manager, connect } = createClient();
    const controller = new AbortController();
    controller.abort();
    expect((await connect(controller)).error.message).toMatch('aborted');
    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });

  test('cancels an Android connect that succeeds after its abort', async () => {
    const { manager, connect } = createClient('android');
    manager.connectToDevice.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 500)),
    );
    (await connect()).abort();
    await advanceTime(500);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  });

  test.each(['android', 'ios'])('leaves no listener or timer after five losses on %s', async os => {
    const { manager, connect } = createClient(os);
    for (let count = 0; count < 5; count++) {
      await connect();
      manager.emit('disconnection');
    }
    await advanceTime();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(5);
    expect([manager.countListeners(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('reconnecting', () => {
  test('a connect started inside onLost waits for the cancellation', async () => {
    const { manager, connect, startConnect } = createClient();
    manager.cancelDeviceConnection.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 200)),
    );
    (await connect()).onLost.mockImplementation(() => startConnect());
    manager.emit('notification', new Error('Notification failed'), null);

    await advanceTime(199);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
    await advanceTime(1);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['hangs', stayPending],
    ['fails', () => Promise.reject(new Error('Device is not connected'))],
  ])('connects when the previous cancellation %s', async (_outcome, cancel) => {
    const { manager, connect } = createClient();
    manager.cancelDeviceConnection.mockImplementation(cancel);
    (await connect()).abort();
    const second = await connect();
    await advanceTime(3_000);
    expect(second.connection).toBeDefined();
  });
});
