// Tracks the Bluetooth state and the permissions.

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
    stores.device.setState({ bluetoothPermission, locationPermission });
  }

  /** May never settle. */
  async requestPermission(name: PermissionName): Promise<void> {
    await this.context.permissions.request(name).catch(() => undefined);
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
