// `Permissions` over react-native-permissions on Android.

import type { Linking } from 'react-native';
import type * as PermissionsLibrary from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/device';
import type { PermissionName, Permissions } from '../../services/device/ports';
import { toPermissionStatus } from './toPermissionStatus';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN';
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const ANDROID_12_API_LEVEL = 31;

export function createAndroidPermissions(
  library: typeof PermissionsLibrary,
  linking: Pick<Linking, 'sendIntent'>,
  apiLevel: number,
): Permissions {
  // Android reveals that a permission is blocked only in the answer to a request.
  const blockedNames = new Set<PermissionName>();

  async function getStatus(name: PermissionName, shouldPrompt: boolean): Promise<PermissionStatus> {
    if (name === 'notifications') {
      const response = shouldPrompt ? library.requestNotifications() : library.checkNotifications();
      return toPermissionStatus((await response).status);
    }

    const getStatuses = shouldPrompt ? library.requestMultiple : library.checkMultiple;
    if (name === 'bluetooth' && apiLevel >= ANDROID_12_API_LEVEL) {
      const statuses = Object.values(await getStatuses([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]));
      return toPermissionStatus(statuses.find(status => status !== 'granted') ?? 'granted');
    }

    // Before Android 12, the permission that a Bluetooth scan needs is location.
    const statuses = await getStatuses([FINE_LOCATION, COARSE_LOCATION]);
    const isApproximate =
      statuses[FINE_LOCATION] !== 'granted' && statuses[COARSE_LOCATION] === 'granted';
    return name === 'location' && isApproximate
      ? 'approximate'
      : toPermissionStatus(statuses[FINE_LOCATION]);
  }

  return {
    async check(name) {
      const status = await getStatus(name, false);
      if (status !== 'denied') blockedNames.delete(name);
      return blockedNames.has(name) ? 'blocked' : status;
    },

    async request(name) {
      const status = await getStatus(name, true);
      if (status === 'blocked') blockedNames.add(name);
      else blockedNames.delete(name);
      return status;
    },

    openAppSettings: () => library.openSettings('application'),
    openBluetoothSettings: () => linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
  };
}
