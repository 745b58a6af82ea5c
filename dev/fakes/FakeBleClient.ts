// The phone's Bluetooth radio, with simulated meters in range.

import type { BluetoothState } from '../../src/domain/device';
import type { Unsubscribe } from '../../src/domain/types';
import type { Clock } from '../../src/services/device/ports';
import { Timer, waitForDelay } from '../../src/services/device/timers';
import type {
  Advertisement,
  BleClient,
  BleConnection,
  BleConnectOptions,
  BleDevice,
} from '../../src/services/meter/BleClient';
import { Emitter } from '../../src/utils/Emitter';
import type { MeterSimulator } from '../simulator/MeterSimulator';
import { FakeBleLink } from './FakeBleLink';

const ADVERTISING_INTERVAL_MS = 400;
const CONNECT_DURATION_MS = 120;

export class FakeBleClient implements BleClient {
  private readonly states = new Emitter<BluetoothState>();
  private readonly writes = new Emitter<{ packet: Uint8Array; mode: string }>();
  private readonly links = new Set<FakeBleLink>();
  readonly onWrite = this.writes.subscribe;

  state: BluetoothState = 'on';
  scanCount = 0;
  failsScans = false;
  connectCount = 0;
  /** True: as on iOS, an attempt waits for the meter. False: it fails while out of reach. */
  hasPendingConnects = false;
  /** `Infinity`: the disconnect event never fires. */
  lossReportDelayMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly meters: MeterSimulator[],
  ) {}

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'on') this.links.forEach(link => link.lose());
    this.states.emit(state);
  }

  watchState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.states.subscribe(listener);
  }

  scan(onAdvertisement: (advertisement: Advertisement) => void, onError: () => void): Unsubscribe {
    const timer = new Timer(this.clock);
    const advertise = () => {
      if (this.failsScans || this.state !== 'on') return onError();
      timer.restart(ADVERTISING_INTERVAL_MS, advertise);
      for (const meter of this.meters) {
        if (meter.isReachable && !meter.isConnected) onAdvertisement({ ...meter.module });
      }
    };
    this.scanCount++;
    timer.restart(ADVERTISING_INTERVAL_MS, advertise);
    return () => {
      this.scanCount--;
      timer.cancel();
    };
  }

  async connect({ deviceId }: BleDevice, options: BleConnectOptions): Promise<BleConnection> {
    const { signal } = options;
    const meter = this.meters.find(candidate => candidate.module.deviceId === deviceId);
    const isAvailable = () => this.state === 'on' && meter?.isReachable && !signal.aborted;
    this.connectCount++;
    if (meter && this.hasPendingConnects && !meter.isReachable) await waitForMeter(meter, signal);
    if (isAvailable()) await waitForDelay(this.clock, CONNECT_DURATION_MS, signal);
    if (!meter || !isAvailable() || meter.isConnected)
      throw new Error(`Cannot connect to ${deviceId}`);

    const link: FakeBleLink = new FakeBleLink(this.clock, meter, options, {
      onWrite: (packet, mode) => this.writes.emit({ packet, mode }),
      getLossReportDelayMs: () => this.lossReportDelayMs,
      onEnd: () => this.links.delete(link),
    });
    this.links.add(link);
    return link;
  }
}

function waitForMeter(meter: MeterSimulator, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = meter.onReachable(finish);
    signal.addEventListener('abort', finish);
    function finish() {
      unsubscribe();
      resolve();
    }
  });
}
