// `Permissions` over react-native-permissions on iOS.

import type * as PermissionsLibrary from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/device';
import type { PermissionName, Permissions } from '../../services/device/ports';
import { toPermissionStatus } from './toPermissionStatus';

/** Each needs its handler in the Podfile's `setup_permissions`. */
const IOS_PERMISSIONS = {
  bluetooth: 'ios.permission.BLUETOOTH',
  location: 'ios.permission.LOCATION_WHEN_IN_USE',
} as const;

export function createIosPermissions(library: typeof PermissionsLibrary): Permissions {
  async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
    // The only notification is that of the Android foreground service.
    if (name === 'notifications') return 'unavailable';

    const status = toPermissionStatus(await library.check(IOS_PERMISSIONS[name]));
    if (name !== 'location' || status !== 'granted') return status;
    return (await library.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }

  const openAppSettings = () => library.openSettings('application');

  return {
    check: checkPermission,

    async request(name) {
      // The answer is not used: for a granted Bluetooth permission it is `unavailable` while
      // Bluetooth is off, and for location it omits the accuracy.
      if (name !== 'notifications') await library.request(IOS_PERMISSIONS[name]);
      return checkPermission(name);
    },

    openAppSettings,
    // iOS has no public URL for its Bluetooth settings.
    openBluetoothSettings: openAppSettings,
  };
}
