// Tracks the Bluetooth state and the permissions.

import type { PermissionStatus } from '../../domain/device';
import { addStopHandler, type ServiceContext } from '../ServiceContext';
import type { PermissionName } from './ports';

export class DeviceService {
  constructor(private readonly context: ServiceContext) {
    const { ble, stores } = context;
    addStopHandler(
      context,
      ble.watchState(bluetooth => {
        stores.device.setState({ bluetooth });
        // On iOS the answer to the Bluetooth prompt arrives only as a state change.
        void this.refreshPermissions();
      }),
    );
  }

  /** A permission that cannot be read counts as denied. */
  async refreshPermissions(): Promise<void> {
    const { permissions, stores } = this.context;
    const check = (name: PermissionName) => permissions.check(name).catch(() => 'denied' as const);
    const [bluetoothPermission, locationPermission] = await Promise.all([
      check('bluetooth'),
      check('location'),
    ]);
    // Android reveals a blocked permission only to a request; a check reports it as denied.
    const known = stores.device.getState();
    const merge = (checked: PermissionStatus, previous: PermissionStatus | null) =>
      checked === 'denied' && previous === 'blocked' ? previous : checked;
    stores.device.setState({
      bluetoothPermission: merge(bluetoothPermission, known.bluetoothPermission),
      locationPermission: merge(locationPermission, known.locationPermission),
    });
  }

  /** May never settle. */
  async requestPermission(name: PermissionName): Promise<void> {
    const { permissions, stores } = this.context;
    const status = await permissions.request(name).catch(() => 'denied' as const);
    if (name === 'bluetooth') stores.device.setState({ bluetoothPermission: status });
    if (name === 'location') stores.device.setState({ locationPermission: status });
    // Before Android 12, one system permission covers both.
    await this.refreshPermissions();
  }

  /** Shows the system prompts for the permissions that have not been decided. */
  async requestMissingPermissions(): Promise<void> {
    const { device } = this.context.stores;
    await this.refreshPermissions();
    if (device.getState().bluetoothPermission === 'denied')
      await this.requestPermission('bluetooth');
    if (device.getState().locationPermission === 'denied') await this.requestPermission('location');
  }

  openAppSettings(): void {
    this.context.permissions.openAppSettings().catch(() => undefined);
  }

  openBluetoothSettings(): void {
    this.context.permissions.openBluetoothSettings().catch(() => this.openAppSettings());
  }
}
