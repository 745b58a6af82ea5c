// The list of nearby modules, and the Bluetooth and permission states of Connect.

import { getBluetoothProblem } from '../../../src/domain/device';
import { createHarness, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

const getScan = () => app.stores.scan.getState();
const getModuleNames = () => getScan().modules.map(module => module.name);

function getProblem() {
  const { bluetooth, bluetoothPermission } = app.stores.device.getState();
  return getBluetoothProblem(bluetooth, bluetoothPermission);
}

beforeEach(async () => {
  app = await createHarness();
});

describe('scan', () => {
  let stopScan: () => void;

  beforeEach(() => {
    stopScan = app.services.pairing.scan();
  });

  it('starts with an empty list', () => {
    expect(getScan()).toEqual({ modules: [], phase: 'scanning' });
  });

  it('lists each module once, with its name and signal strength', async () => {
    await app.clock.advance(5_000);
    expect(getScan().modules).toEqual([app.meter.module, app.otherMeter.module]);
  });

  it('updates the signal strength without reordering', async () => {
    await app.settle();
    app.otherMeter.module.rssi = -20;
    await app.clock.advance(2_000);
    expect(getScan().modules.map(module => module.rssi)).toEqual([-48, -20]);
  });

  it('appends a module that appears later, however strong', async () => {
    app.meter.drop(3_000);
    await app.clock.advance(5_000);
    expect(getModuleNames()).toEqual(['Meter 9C07', 'Meter 4F21']);
  });

  it('keeps the name when an advertisement has none', async () => {
    await app.settle();
    Object.assign(app.meter.module, { name: null });
    await app.clock.advance(2_000);
    expect(getModuleNames()).toEqual(['Meter 4F21', 'Meter 9C07']);
  });

  it('removes a module that disappears', async () => {
    await app.settle();
    app.meter.drop();
    await app.clock.advance(10_000);
    expect(getModuleNames()).toEqual(['Meter 9C07']);
  });

  it('reports that none was found', async () => {
    app.meter.drop();
    app.otherMeter.drop();
    await app.clock.advance(10_000);
    expect(getScan()).toEqual({ modules: [], phase: 'noneFound' });
  });

  it('still finds a module after reporting none', async () => {
    app.meter.drop(15_000);
    app.otherMeter.drop();
    await app.clock.advance(16_000);
    expect(getScan()).toEqual({ modules: [app.meter.module], phase: 'scanning' });
  });

  it('reports a scan error', async () => {
    await app.settle();
    app.phone.ble.failsScans = true;
    await app.clock.advance(3_000);
    expect(getScan()).toEqual({ modules: [], phase: 'failed' });
  });

  it('leaves no scan and no timer once stopped', async () => {
    await app.settle();
    stopScan();
    expect([app.phone.ble.scanCount, app.clock.timerCount]).toEqual([0, 0]);
  });
});

describe('Bluetooth and permissions', () => {
  it.each(['off', 'unsupported'] as const)('reports Bluetooth that is %s', state => {
    app.phone.ble.setState(state);
    expect(getProblem()).toBe(state);
  });

  it('reports approximate location', async () => {
    app.phone.permissions.statuses.location = 'approximate';
    await app.restartApp();
    expect(app.stores.device.getState().locationPermission).toBe('approximate');
  });

  describe('without permissions', () => {
    beforeEach(async () => {
      Object.assign(app.phone.permissions.statuses, { bluetooth: 'denied', location: 'denied' });
      await app.restartApp();
    });

    it('reports the denied permission', () => {
      expect(getProblem()).toBe('permissionDenied');
    });

    it('asks for Bluetooth and location', async () => {
      await app.perform(app.services.device.requestMissingPermissions());
      expect(app.stores.device.getState()).toMatchObject({
        bluetoothPermission: 'granted',
        locationPermission: 'granted',
      });
    });

    it('reports a permission that the prompt blocked', async () => {
      app.phone.permissions.promptAnswer = 'blocked';
      await app.perform(app.services.device.requestPermission('bluetooth'));
      expect(getProblem()).toBe('permissionBlocked');
    });

    it('notices a grant on returning from system settings', async () => {
      app.services.device.openAppSettings();
      app.phone.permissions.statuses.bluetooth = 'granted';
      app.phone.lifecycle.setState('foreground');
      await app.settle();
      expect(app.phone.permissions.openedSettings).toEqual(['app']);
      expect(getProblem()).toBeNull();
    });
  });
});
