// Damages single Bluetooth packets on their way between the app and the fake radio.

import { applyFault } from '../../../dev/simulator/FrameFaults';
import type { MeterSimulator } from '../../../dev/simulator/MeterSimulator';
import type { BleClient } from '../../../src/services/meter/BleClient';
import type { ProcessFence } from './ProcessFence';

export interface PacketFault {
  direction: 'toMeter' | 'toPhone';
  /** `drop` breaks the connection at this packet. `reject` fails its write and `stall` hangs it. */
  kind: 'lose' | 'duplicate' | 'corrupt' | 'drop' | 'reject' | 'stall';
  /** Packets in `direction` that pass before the fault applies. */
  skipCount: number;
}

const DROP_DURATION_MS = 1_000;

export class FaultyRadio {
  faults: PacketFault[] = [];
  /** Notifications are split into fragments of at most this many bytes. */
  fragmentLength = Infinity;

  constructor(
    private readonly ble: BleClient,
    private readonly meter: MeterSimulator,
  ) {}

  createClient(fence: ProcessFence): BleClient {
    return {
      watchState: fence.wrapSubscription(listener => this.ble.watchState(listener)),
      scan: (onAdvertisement, onError) => this.ble.scan(onAdvertisement, onError),
      connect: fence.wrapCall(async (device, { signal, onData, onLost }) => {
        // The system closes the connections of a dead process without the app's signal aborting.
        const lifetime = new AbortController();
        const unsubscribe = fence.onKill(() => lifetime.abort());
        signal.addEventListener('abort', () => {
          unsubscribe();
          lifetime.abort();
        });
        if (signal.aborted) lifetime.abort();
        const connection = await this.ble.connect(device, {
          signal: lifetime.signal,
          onData: fence.wrapCallback(packet => this.deliverPacket(packet, onData)),
          onLost: fence.wrapCallback(onLost),
        });
        const write = fence.wrapCall(async (packet, mode) => {
          const kind = this.takeFault('toMeter');
          if (kind === 'reject') throw new Error('The GATT write failed');
          if (kind === 'stall') await new Promise(() => undefined);
          for (const bytes of this.damagePacket(packet, kind)) await connection.write(bytes, mode);
        });
        return { mtu: connection.mtu, write };
      }),
    };
  }

  private deliverPacket(packet: Uint8Array, onData: (bytes: Uint8Array) => void): void {
    for (const bytes of this.damagePacket(packet, this.takeFault('toPhone'))) {
      for (let start = 0; start < bytes.length; start += this.fragmentLength) {
        onData(bytes.subarray(start, start + this.fragmentLength));
      }
    }
  }

  private takeFault(direction: PacketFault['direction']): PacketFault['kind'] | null {
    const fault = this.faults.find(candidate => candidate.direction === direction);
    if (!fault || fault.skipCount-- > 0) return null;
    this.faults = this.faults.filter(candidate => candidate !== fault);
    return fault.kind;
  }

  private damagePacket(packet: Uint8Array, kind: PacketFault['kind'] | null): Uint8Array[] {
    if (kind === null) return [packet];
    if (kind === 'drop') this.meter.drop(DROP_DURATION_MS);
    return kind === 'duplicate' || kind === 'corrupt' ? applyFault(packet, { kind }) : [];
  }
}
