// The Bluetooth Low Energy operations that the meter link needs.

import type { BluetoothState } from '../../domain/device';
import type { ModuleType, Unsubscribe } from '../../domain/types';

export interface BleDevice {
  deviceId: string;
  moduleType: ModuleType;
}

export interface Advertisement extends BleDevice {
  name: string | null;
  rssi: number;
}

export interface BleConnectOptions {
  /** Aborting cancels a pending attempt, which then rejects, or closes the open connection. */
  signal: AbortSignal;
  onData(bytes: Uint8Array): void;
  /** Called at most once, on a disconnect or a notification error. Not called after an abort. */
  onLost(): void;
}

export interface BleConnection {
  /** The negotiated ATT MTU. One write carries at most `mtu - 3` bytes. */
  readonly mtu: number;
  write(bytes: Uint8Array, mode: 'withResponse' | 'withoutResponse'): Promise<void>;
}

export interface BleClient {
  /** Reports the current state, then each change. On iOS the first call shows the permission prompt. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports every advertisement of a meter module, repeats included. An error ends the scan. */
  scan(onAdvertisement: (advertisement: Advertisement) => void, onError: () => void): Unsubscribe;
  /**
   * Resolves once notifications are subscribed. The attempt may stay pending until the device is
   * in range, and may be started immediately after the previous one was aborted or lost.
   */
  connect(device: BleDevice, options: BleConnectOptions): Promise<BleConnection>;
}
