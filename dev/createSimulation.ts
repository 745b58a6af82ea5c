// A simulated taxi: two meters in range, and a phone whose facilities are all fakes.

import { v4 as createUuid } from 'uuid';
import type { SqlConnection } from '../src/database/SqlConnection';
import type { ServiceDependencies } from '../src/services/dependencies';
import type { Clock } from '../src/services/device/ports';
import { FakeLifecycle, FakePermissions, MemoryStorage } from './fakes/deviceFakes';
import { FakeBleClient } from './fakes/FakeBleClient';
import { fakeGeocoder } from './fakes/fakeGeocoder';
import { FakeLocation } from './fakes/FakeLocation';
import { FakePaymentApp } from './fakes/FakePaymentApp';
import { MeterSimulator } from './simulator/MeterSimulator';

export function createSimulation<Sql extends SqlConnection>(clock: Clock, sql: Sql) {
  const meter = new MeterSimulator(clock, {
    deviceId: 'C4:7F:51:0B:4F:21',
    name: 'Meter 4F21',
    moduleType: 'A',
    rssi: -48,
  });
  const otherMeter = new MeterSimulator(clock, {
    deviceId: 'D8:80:39:F2:9C:07',
    name: 'Meter 9C07',
    moduleType: 'B',
    rssi: -81,
  });
  otherMeter.firmware = 'EU012';
  otherMeter.mtu = 23;

  const lifecycle = new FakeLifecycle();
  const dependencies = {
    ble: new FakeBleClient(clock, [meter, otherMeter]),
    clock,
    geocoder: fakeGeocoder,
    keyValueStorage: new MemoryStorage(),
    lifecycle,
    location: new FakeLocation(clock),
    paymentApps: {
      bank_mpos: new FakePaymentApp(clock, lifecycle, true),
      provider2: new FakePaymentApp(clock, lifecycle, false),
    },
    permissions: new FakePermissions(),
    createId: (): string => createUuid(),
    getSystemLanguages: () => ['en'],
    openDatabase: async (): Promise<SqlConnection> => sql,
  } satisfies ServiceDependencies;

  return { meter, otherMeter, sql, dependencies };
}

export type Simulation<Sql extends SqlConnection = SqlConnection> = ReturnType<
  typeof createSimulation<Sql>
>;
