// One connection to a meter. A closed transport is never reused, so no command outlives it.

import type { MeterStatus } from '../../domain/meterStatus';
import type { Unsubscribe } from '../../domain/types';
import type { BleDevice } from './BleClient';
import type { Command, ResultOf } from './protocol/messages';

export interface SendOptions {
  /** For a command without a result: a status that passes this test stands in for a lost ACK. */
  isConfirmedBy?(status: MeterStatus): boolean;
  onRetry?(): void;
  /** Reports the fraction of the frame handed to Bluetooth, before each write. */
  onProgress?(fraction: number): void;
}

export interface MeterTransport {
  connect(device: BleDevice): Promise<void>;
  readFirmware(): Promise<string>;
  readApiState(): Promise<boolean>;
  /**
   * Rejects with the meter's reason, or with `meterNotResponding` or `linkLost`, after which the
   * outcome is unknown. The status in the reply reaches `onNotify` before this settles.
   */
  send<Sent extends Command>(command: Sent, options?: SendOptions): Promise<ResultOf<Sent>>;
  /** Reports the status of every reply and notification, except one older than the last. */
  onNotify(listener: (status: MeterStatus) => void): Unsubscribe;
  onClose(listener: () => void): Unsubscribe;
  close(): void;
}
