// Opens the database, wires the services together and connects to the paired meter.

import { Database } from '../database/Database';
import type { Stores } from '../stores/createStores';
import type { ServiceDependencies } from './dependencies';
import { DeviceService } from './device/DeviceService';
import { DriverService } from './drivers/DriverService';
import { LocationService } from './location/LocationService';
import { BleMeterTransport } from './meter/BleMeterTransport';
import { MeterConnection } from './meter/MeterConnection';
import { MeterControls } from './meter/MeterControls';
import { MeterSynchronizer } from './meter/MeterSynchronizer';
import { PairingService } from './pairing/PairingService';
import { PaymentRoutes } from './payments/PaymentRoutes';
import { PaymentService } from './payments/PaymentService';
import { ReceiptService } from './receipts/ReceiptService';
import { addStopHandler, type ServiceContext } from './ServiceContext';
import { SettingsService } from './settings/SettingsService';
import { trackSession } from './shifts/trackSession';
import { TripService } from './trips/TripService';

/** A change of Bluetooth, permission or foreground state makes waiting for a timer pointless. */
function refreshOnDeviceChange(
  context: ServiceContext,
  device: DeviceService,
  connection: MeterConnection,
): void {
  const subscriptions = [
    context.lifecycle.onChange(state => {
      if (state === 'background') return;
      connection.refresh();
      void device.refreshPermissions();
    }),
    context.stores.device.subscribe((current, previous) => {
      const hasChanged =
        current.bluetooth !== previous.bluetooth ||
        current.bluetoothPermission !== previous.bluetoothPermission;
      if (hasChanged) connection.refresh();
    }),
  ];
  addStopHandler(context, () => subscriptions.forEach(unsubscribe => unsubscribe()));
}

/** Aborting `stopSignal` releases every timer, listener and connection. */
export async function startServices(
  dependencies: ServiceDependencies,
  stores: Stores,
  stopSignal: AbortSignal,
) {
  const settings = new SettingsService(dependencies.keyValueStorage, stores.settings);
  await settings.load();
  const database = await Database.open(dependencies.openDatabase);
  const context: ServiceContext = { ...dependencies, database, stores, stopSignal };
  await trackSession(context);
  if (stopSignal.aborted) throw new Error('stopSignal aborted during start-up');

  const createTransport = () => new BleMeterTransport(context.ble, context.clock);
  const connection = new MeterConnection(createTransport, context.clock, stores.meter);
  const synchronizer = new MeterSynchronizer(context, database, connection);
  const device = new DeviceService(context);
  const location = new LocationService(context, synchronizer);
  const trips = new TripService(context);
  const receipts = new ReceiptService(context, { connection, synchronizer, location, trips });
  const routes = new PaymentRoutes(context);
  const payments = new PaymentService(context, {
    connection,
    synchronizer,
    receipts,
    routes,
    settings,
  });

  addStopHandler(context, () => connection.stop());
  refreshOnDeviceChange(context, device, connection);
  void device.refreshPermissions();
  payments.checkResults();
  const { meter } = stores.session.getState();
  if (meter) connection.start(meter);

  return {
    controls: new MeterControls(context, connection, location),
    drivers: new DriverService(context),
    pairing: new PairingService(context, connection, createTransport),
    device,
    location,
    payments,
    receipts,
    routes,
    settings,
    trips,
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
