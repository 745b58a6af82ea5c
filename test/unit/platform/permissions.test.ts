// Permissions over react-native-permissions.

import { createAndroidPermissions } from '../../../src/platform/permissions/androidPermissions';
import { createIosPermissions } from '../../../src/platform/permissions/iosPermissions';

describe('Android', () => {
  function createPermissions({ granted = [], refusal = 'denied', apiLevel = 36 }) {
    const getStatuses = (names, otherStatus) =>
      Object.fromEntries(
        names.map(name => [
          name,
          granted.includes(name.split('.').pop()) ? 'granted' : otherStatus,
        ]),
      );
    const library = {
      checkMultiple: async names => getStatuses(names, 'denied'),
      requestMultiple: async names => getStatuses(names, refusal),
      checkNotifications: async () => ({ status: 'denied' }),
      requestNotifications: async () => ({ status: 'granted' }),
    };
    const linking = { sendIntent: jest.fn() };
    return { linking, permissions: createAndroidPermissions(library, linking, apiLevel) };
  }

  test.each([
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'granted'],
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'ACCESS_FINE_LOCATION'], 'denied'],
    ['bluetooth', 30, ['ACCESS_FINE_LOCATION'], 'granted'],
    ['bluetooth', 30, ['ACCESS_COARSE_LOCATION'], 'denied'],
    ['location', 31, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'], 'granted'],
    ['location', 31, ['ACCESS_COARSE_LOCATION'], 'approximate'],
    ['location', 31, [], 'denied'],
  ])('%s on API %d with %j is %s', async (name, apiLevel, granted, expected) => {
    expect(await createPermissions({ granted, apiLevel }).permissions.check(name)).toBe(expected);
  });

  test('a check reports what a request found blocked', async () => {
    const { permissions } = createPermissions({ refusal: 'blocked' });
    await permissions.request('bluetooth');
    expect(await permissions.check('bluetooth')).toBe('blocked');
  });

  test('a blocked permission can be granted in system settings', async () => {
    const granted = [];
    const { permissions } = createPermissions({ granted, refusal: 'blocked' });
    await permissions.request('location');
    granted.push('ACCESS_FINE_LOCATION');
    expect(await permissions.check('location')).toBe('granted');
  });

  test('only a request prompts for notifications', async () => {
    const { permissions } = createPermissions({});
    expect(await permissions.check('notifications')).toBe('denied');
    expect(await permissions.request('notifications')).toBe('granted');
  });

  test('opens the Bluetooth settings', async () => {
    const { permissions, linking } = createPermissions({});
    await permissions.openBluetoothSettings();
    expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describe('iOS', () => {
  function createLibrary({ status, accuracy, requestStatus = status }) {
    return {
      check: async () => status,
      request: jest.fn(async () => requestStatus),
      async checkLocationAccuracy() {
        if (status !== 'granted') throw new Error("Location permission hasn't been requested");
        return accuracy;
      },
    };
  }

  test.each([
    [{ status: 'granted', accuracy: 'full' }, 'granted'],
    [{ status: 'granted', accuracy: 'reduced' }, 'approximate'],
    [{ status: 'blocked' }, 'blocked'],
  ])('location with %j is %s', async (state, expected) => {
    expect(await createIosPermissions(createLibrary(state)).request('location')).toBe(expected);
  });

  test('the Bluetooth permission is granted even while Bluetooth is off', async () => {
    const library = createLibrary({ status: 'granted', requestStatus: 'unavailable' });
    expect(await createIosPermissions(library).request('bluetooth')).toBe('granted');
  });

  test('never prompts for notifications', async () => {
    const library = createLibrary({ status: 'denied' });
    expect(await createIosPermissions(library).request('notifications')).toBe('unavailable');
    expect(library.request).not.toHaveBeenCalled();
  });
});
