// All observable state. Services write it and screens subscribe to it.

import { createStore } from 'zustand/vanilla';
import type { BluetoothState, PermissionStatus } from '../domain/device';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Meter, Shift } from '../domain/types';
import type {
  ControlState,
  LocationState,
  PairingState,
  PaymentState,
  PrintState,
  ScanState,
} from './activityStores';
import { INITIAL_METER_STATE } from './meterStore';

export interface SessionState {
  meter: Meter | null;
  shift: Shift | null;
}

export interface StorageState {
  /** Screens repeat their queries when this changes. */
  commitCount: number;
  /** Set from a failed write until the next commit. */
  failure: 'storageFull' | 'storageFailed' | null;
}

export interface DeviceState {
  bluetooth: BluetoothState;
  /** Null until checked. */
  bluetoothPermission: PermissionStatus | null;
  locationPermission: PermissionStatus | null;
}

export function createStores() {
  return {
    meter: createStore(() => INITIAL_METER_STATE),
    settings: createStore<Settings>(() => DEFAULT_SETTINGS),
    session: createStore<SessionState>(() => ({ meter: null, shift: null })),
    storage: createStore<StorageState>(() => ({ commitCount: 0, failure: null })),
    device: createStore<DeviceState>(() => ({
      bluetooth: 'unknown',
      bluetoothPermission: null,
      locationPermission: null,
    })),
    control: createStore<ControlState>(() => ({ pending: null })),
    scan: createStore<ScanState>(() => ({ modules: [], phase: 'scanning' })),
    pairing: createStore<PairingState>(() => ({ attempt: null })),
    location: createStore<LocationState>(() => ({ captures: [] })),
    payment: createStore<PaymentState>(() => ({ activity: null })),
    print: createStore<PrintState>(() => ({ job: null })),
  };
}

export type Stores = ReturnType<typeof createStores>;
