// GATT profiles of the two Bluetooth modules. Provisional: see docs/meter-protocol.md.

import type { ModuleType } from '../domain/types';

export interface ModuleProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
}

export const MODULE_PROFILES: Record<ModuleType, ModuleProfile> = {
  // Nordic UART
  A: {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // Microchip Transparent UART
  B: {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
};

/** Upper bounds on the data written to a module between two writes with response. */
export const FLOW_CONTROL_WINDOW = { packetCount: 24, byteCount: 1024 };
