// Everything the services need from the phone. An entry point creates it and passes it in.

import type { SqlConnection } from '../database/SqlConnection';
import type { AppLifecycle, Clock, KeyValueStorage, Permissions } from './device/ports';
import type { Geocoder } from './location/Geocoder';
import type { LocationProvider } from './location/LocationProvider';
import type { BleClient } from './meter/BleClient';
import type { PaymentApps } from './payments/PaymentApp';

export interface ServiceDependencies {
  ble: BleClient;
  clock: Clock;
  geocoder: Geocoder;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  paymentApps: PaymentApps;
  permissions: Permissions;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the phone's language codes in order of preference, such as `['cs', 'en']`. */
  getSystemLanguages(): string[];
  openDatabase(): Promise<SqlConnection>;
}
