// `BleClient` over react-native-ble-plx: adapter state and scanning.

import type { BleManager, BleManagerOptions, Device, State } from 'react-native-ble-plx';
import { MODULE_PROFILES } from '../../config/moduleProfiles';
import type { BluetoothState } from '../../domain/device';
import type { ModuleType } from '../../domain/types';
import type { Clock } from '../../services/device/ports';
import type { Advertisement, BleClient } from '../../services/meter/BleClient';
import type { PhoneOs } from '../PhoneOs';
import { BleConnector } from './BleConnector';

const MANAGER_OPTIONS: BleManagerOptions = {
  restoreStateIdentifier: 'meter-link',
  // A relaunched app connects to the paired meter as on any launch, and `connectToDevice` resolves
  // at once for a restored connection. The library needs the function only to enable restoration.
  restoreStateFunction: () => {},
};

const BLUETOOTH_STATES: Record<`${State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const MODULE_TYPES = Object.keys(MODULE_PROFILES) as ModuleType[];
const SERVICE_UUIDS = MODULE_TYPES.map(moduleType => MODULE_PROFILES[moduleType].serviceUuid);

/** `ScanMode.LowLatency`. Android's default mode listens for a tenth of the time. */
const LOW_LATENCY_SCAN_MODE = 2;

export function createBleClient(
  createManager: (options: BleManagerOptions) => BleManager,
  clock: Clock,
  os: PhoneOs,
): BleClient {
  // Created on first use, because creating it shows the iOS permission prompt.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= createManager(MANAGER_OPTIONS));
  let connector: BleConnector | undefined;

  return {
    watchState(listener) {
      const subscription = getManager().onStateChange(
        state => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    scan(onAdvertisement, onError) {
      let isScanning = true;

      function stopScan() {
        if (!isScanning) return;
        isScanning = false;
        // Also needed after an error: nothing else removes the library's scan listener.
        getManager()
          .stopDeviceScan()
          .catch(() => {});
      }

      function handleError() {
        if (!isScanning) return;
        stopScan();
        onError();
      }

      const options = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };
      getManager()
        .startDeviceScan(SERVICE_UUIDS, options, (error, device) => {
          if (error) return handleError();
          const advertisement = device && toAdvertisement(device);
          if (advertisement) onAdvertisement(advertisement);
        })
        .catch(handleError);
      return stopScan;
    },

    connect(device, options) {
      connector ??= new BleConnector(getManager(), clock, os);
      return connector.connect(device, options);
    },
  };
}

function toAdvertisement({
  id,
  localName,
  name,
  rssi,
  serviceUUIDs,
}: Device): Advertisement | null {
  const moduleType = MODULE_TYPES.find(type =>
    serviceUUIDs?.includes(MODULE_PROFILES[type].serviceUuid),
  );
  // iOS reports an RSSI of 127 when it has no reading.
  if (moduleType === undefined || rssi === null || rssi > 0) return null;
  // `name` comes from the system's cache and can predate a renaming of the module.
  return { deviceId: id, moduleType, name: localName ?? name, rssi };
}
