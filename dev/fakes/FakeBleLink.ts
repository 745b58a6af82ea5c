// One simulated BLE connection: a 30 ms interval, 4 packets an interval in each direction,
// and 2 intervals for a write with response.

import type { Clock } from '../../src/services/device/ports';
import type { BleConnection, BleConnectOptions } from '../../src/services/meter/BleClient';
import type { MeterSimulator } from '../simulator/MeterSimulator';
import { OrderedScheduler } from '../simulator/OrderedScheduler';

const INTERVAL_MS = 30;
const PACKETS_PER_INTERVAL = 4;
const ATT_HEADER_LENGTH = 3;

/** Assigns the packets of one direction to connection intervals. */
class Channel extends OrderedScheduler {
  private intervalEnd = 0;
  private packetCount = 0;

  /** Returns the time until the end of the first interval with room. */
  reservePacket(now: number): number {
    if (now >= this.intervalEnd) {
      this.intervalEnd = (Math.floor(now / INTERVAL_MS) + 1) * INTERVAL_MS;
      this.packetCount = 0;
    } else if (this.packetCount === PACKETS_PER_INTERVAL) {
      this.intervalEnd += INTERVAL_MS;
      this.packetCount = 0;
    }
    this.packetCount++;
    return this.intervalEnd - now;
  }

  /** Returns the time until a request and its response have each had an interval of their own. */
  reserveRoundTrip(now: number): number {
    this.intervalEnd = Math.max(now, this.intervalEnd) + 2 * INTERVAL_MS;
    this.packetCount = PACKETS_PER_INTERVAL;
    return this.intervalEnd - now;
  }
}

export interface LinkHooks {
  onWrite(packet: Uint8Array, mode: 'withResponse' | 'withoutResponse'): void;
  /** Time until a broken link is reported. `Infinity` never reports it. */
  getLossReportDelayMs(): number;
  onEnd(): void;
}

export class FakeBleLink implements BleConnection {
  private readonly uplink: Channel;
  private readonly downlink: Channel;
  private isUp = true;
  readonly mtu: number;

  constructor(
    private readonly clock: Clock,
    private readonly meter: MeterSimulator,
    private readonly options: BleConnectOptions,
    private readonly hooks: LinkHooks,
  ) {
    this.mtu = meter.mtu;
    this.uplink = new Channel(clock);
    this.downlink = new Channel(clock);
    meter.attach({ send: bytes => this.notify(bytes), disconnect: () => this.lose() });
    options.signal.addEventListener('abort', () => this.end());
  }

  /** As on a phone, bytes beyond the MTU are cut off, and a write to a broken link vanishes. */
  async write(bytes: Uint8Array, mode: 'withResponse' | 'withoutResponse'): Promise<void> {
    const packet = bytes.slice(0, this.mtu - ATT_HEADER_LENGTH);
    const now = this.clock.getMonotonicTime();
    const hasResponse = mode === 'withResponse';
    const delayMs = hasResponse
      ? this.uplink.reserveRoundTrip(now)
      : this.uplink.reservePacket(now);
    if (this.isUp) {
      this.uplink.schedule(
        () => this.meter.receive(packet),
        hasResponse ? delayMs - INTERVAL_MS : delayMs,
      );
    }
    this.hooks.onWrite(packet, mode);
    const waitMs = hasResponse ? delayMs : delayMs - INTERVAL_MS;
    if (waitMs > 0) await new Promise<void>(resolve => this.clock.schedule(resolve, waitMs));
  }

  /** Breaks the link without the app asking for it. */
  lose(): void {
    if (!this.isUp) return;
    this.end();
    const delayMs = this.hooks.getLossReportDelayMs();
    if (delayMs === Infinity) return;
    this.clock.schedule(() => {
      if (!this.options.signal.aborted) this.options.onLost();
    }, delayMs);
  }

  private notify(bytes: Uint8Array): void {
    const packetLength = this.mtu - ATT_HEADER_LENGTH;
    for (let start = 0; this.isUp && start < bytes.length; start += packetLength) {
      const packet = bytes.slice(start, start + packetLength);
      const delayMs = this.downlink.reservePacket(this.clock.getMonotonicTime());
      this.downlink.schedule(() => this.options.onData(packet), delayMs);
    }
  }

  private end(): void {
    if (!this.isUp) return;
    this.isUp = false;
    this.uplink.clear();
    this.downlink.clear();
    this.meter.detach();
    this.hooks.onEnd();
  }
}
