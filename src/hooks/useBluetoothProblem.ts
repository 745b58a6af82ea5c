// What keeps the phone from using Bluetooth.

import { useAppStore } from '../context/RuntimeContext';
import { getBluetoothProblem, type BluetoothProblem } from '../domain/device';

export function useBluetoothProblem(): BluetoothProblem | null {
  return useAppStore('device', device =>
    getBluetoothProblem(device.bluetooth, device.bluetoothPermission),
  );
}
