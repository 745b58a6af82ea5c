// Binds the adapters to the device libraries and the app's native modules.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform, Settings } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { open } from 'react-native-nitro-sqlite';
import * as permissionsLibrary from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';
import type { AppDependencies } from '../AppDependencies';
import type { AppLifecycle } from '../services/device/ports';
import type { Geocoder } from '../services/location/Geocoder';
import { createAppLifecycle } from './appLifecycle';
import { createAndroidBackgroundTask, iosBackgroundTask } from './backgroundTask';
import { createBleClient } from './ble/bleClient';
import { createDatePicker } from './datePicker';
import { createHaptics } from './haptics';
import { createLocationProvider } from './locationProvider';
import { createAndroidPaymentApps } from './payments/androidPaymentApps';
import { createIosPaymentApps } from './payments/iosPaymentApps';
import { createAndroidPermissions } from './permissions/androidPermissions';
import { createIosPermissions } from './permissions/iosPermissions';
import NativePaymentHandoff from './specs/NativePaymentHandoff';
import NativeShiftService from './specs/NativeShiftService';
import { createDatabaseOpener } from './sqlConnection';
import { systemClock } from './systemClock';
import { createWakeLock } from './wakeLock';

type OsDependencies = Pick<AppDependencies, 'backgroundTask' | 'paymentApps' | 'permissions'>;

/** `createId` needs react-native-get-random-values, which the entry point imports first. */
export function createPhoneDependencies(geocoder: Geocoder): AppDependencies {
  const os = Platform.OS === 'android' ? 'android' : 'ios';
  const lifecycle = createAppLifecycle(AppState);

  return {
    ...(os === 'android' ? createAndroidDependencies(lifecycle) : createIosDependencies()),
    ble: createBleClient(options => new BleManager(options), systemClock, os),
    clock: systemClock,
    datePicker: createDatePicker(DateTimePicker, os),
    geocoder,
    haptics: createHaptics(trigger),
    keyValueStorage: createAsyncStorage('settings'),
    lifecycle,
    location: createLocationProvider(Geolocation, systemClock, os),
    wakeLock: createWakeLock(keepAwake, lifecycle),
    createId: () => createUuid(),
    getSystemLanguages: () => getLocales().map(locale => locale.languageCode),
    openDatabase: createDatabaseOpener(open),
  };
}

function createAndroidDependencies(lifecycle: AppLifecycle): OsDependencies {
  if (!NativePaymentHandoff || !NativeShiftService) {
    throw new Error('FiakrPackage did not register the PaymentHandoff and ShiftService modules');
  }
  return {
    backgroundTask: createAndroidBackgroundTask(NativeShiftService, lifecycle),
    paymentApps: createAndroidPaymentApps(NativePaymentHandoff, Linking),
    permissions: createAndroidPermissions(permissionsLibrary, Linking, Number(Platform.Version)),
  };
}

function createIosDependencies(): OsDependencies {
  return {
    backgroundTask: iosBackgroundTask,
    paymentApps: createIosPaymentApps(Settings, Linking),
    permissions: createIosPermissions(permissionsLibrary),
  };
}
