// Keeps the paired meter connected: connect, compatibility check, heartbeat, reconnect.

import {
  HEARTBEAT_INTERVAL_MS,
  RECONNECT_INTERVAL_MS,
  STALE_STATUS_AGE_MS,
} from '../../config/timeouts';
import { AppError, getErrorCode } from '../../domain/errors';
import type { MeterStatus } from '../../domain/meterStatus';
import type { Meter } from '../../domain/types';
import { INITIAL_METER_STATE, type MeterStore } from '../../stores/meterStore';
import { Emitter } from '../../utils/Emitter';
import type { Clock } from '../device/ports';
import { Timer } from '../device/timers';
import { checkCompatibility } from './checkCompatibility';
import type { MeterTransport, SendOptions } from './MeterTransport';
import type { Command, ResultOf } from './protocol/messages';

export class MeterConnection {
  private readonly statuses = new Emitter<{ meterId: string; status: MeterStatus }>();
  private readonly acceptances = new Emitter<{ meterId: string; firmware: string }>();
  private readonly reconnectTimer: Timer;
  private readonly heartbeatTimer: Timer;
  private readonly staleTimer: Timer;
  private meter: Meter | null = null;
  private transport: MeterTransport | null = null;
  private isEstablished = false;

  readonly onStatus = this.statuses.subscribe;
  /** Fires when a connection passes the compatibility check, before its first status. */
  readonly onAccepted = this.acceptances.subscribe;

  constructor(
    private readonly createTransport: () => MeterTransport,
    private readonly clock: Clock,
    private readonly store: MeterStore,
  ) {
    this.reconnectTimer = new Timer(clock);
    this.heartbeatTimer = new Timer(clock);
    this.staleTimer = new Timer(clock);
  }

  /** `connectedTransport` hands over the connection that pairing opened. */
  start(meter: Meter, connectedTransport?: MeterTransport): void {
    this.stop();
    this.meter = meter;
    this.store.setState({ link: 'connecting' });
    this.staleTimer.restart(RECONNECT_INTERVAL_MS, () => {
      if (this.store.getState().link === 'connecting') this.store.setState({ link: 'lost' });
    });
    void this.connect(meter, connectedTransport);
  }

  stop(): void {
    this.meter = null;
    this.transport?.close();
    this.reconnectTimer.cancel();
    this.staleTimer.cancel();
    this.store.setState(INITIAL_METER_STATE);
  }

  /** Requests a status, or reconnects, without waiting for a timer. */
  refresh(): void {
    if (this.isEstablished) void this.sendHeartbeat();
    else if (this.meter && this.reconnectTimer.isRunning) void this.connect(this.meter);
  }

  /** Returns the last status of the present connection. */
  getStatus(): MeterStatus {
    const { status } = this.store.getState();
    if (!this.isEstablished || !status) throw new AppError('notConnected');
    return status;
  }

  /** Estimates the meter's clock from the last status, which is old on a silent link. */
  getMeterTime(): number {
    const statusAgeMs = this.clock.getMonotonicTime() - this.store.getState().statusReceivedAt;
    // The meter counts whole seconds, and the estimate must not be ahead of it.
    return this.getStatus().time + Math.floor(statusAgeMs / 1000) * 1000;
  }

  async readStatus(options?: SendOptions): Promise<MeterStatus> {
    await this.send({ name: 'readStatus' }, options);
    return this.getStatus();
  }

  async send<Sent extends Command>(command: Sent, options?: SendOptions): Promise<ResultOf<Sent>> {
    if (!this.isEstablished || !this.transport) throw new AppError('notConnected', command.name);
    try {
      return await this.transport.send(command, options);
    } catch (error) {
      // Fare ticks postpone the heartbeat, even on a link that no longer carries commands.
      if (getErrorCode(error) === 'meterNotResponding') void this.sendHeartbeat();
      throw error;
    }
  }

  private async connect(meter: Meter, connectedTransport?: MeterTransport): Promise<void> {
    this.reconnectTimer.cancel();
    const transport = connectedTransport ?? this.createTransport();
    this.transport = transport;
    transport.onClose(() => this.handleClose());
    try {
      if (!connectedTransport) await transport.connect(meter);
      const { firmware, problem } = await checkCompatibility(transport);
      if (this.transport !== transport) return;
      if (problem) {
        this.store.setState({ link: 'incompatible', problem });
        return transport.close();
      }
      this.acceptances.emit({ meterId: meter.id, firmware });
      const tariffs = await transport.send({ name: 'readTariffs' });
      this.store.setState({ tariffs });
      transport.onNotify(status => this.handleStatus(meter.id, status));
      await transport.send({ name: 'readStatus' });
    } catch {
      transport.close();
      // A transport from pairing may have closed before the listener above was added.
      if (this.transport === transport) this.handleClose();
    }
  }

  private handleStatus(meterId: string, status: MeterStatus): void {
    this.isEstablished = true;
    this.heartbeatTimer.restart(HEARTBEAT_INTERVAL_MS, () => void this.sendHeartbeat());
    this.staleTimer.restart(STALE_STATUS_AGE_MS, () => this.store.setState({ link: 'silent' }));
    const statusReceivedAt = this.clock.getMonotonicTime();
    this.store.setState({ link: 'connected', problem: null, status, statusReceivedAt });
    this.statuses.emit({ meterId, status });
  }

  private async sendHeartbeat(): Promise<void> {
    const { transport } = this;
    try {
      await transport?.send({ name: 'readStatus' });
    } catch {
      transport?.close();
    }
  }

  private handleClose(): void {
    const { meter, isEstablished: wasEstablished } = this;
    this.transport = null;
    this.isEstablished = false;
    this.heartbeatTimer.cancel();
    this.staleTimer.cancel();
    if (!meter) return;
    if (this.store.getState().link !== 'incompatible') this.store.setState({ link: 'lost' });
    // The first attempt needs no timer, so it also starts while iOS suspends the app.
    if (wasEstablished) void this.connect(meter);
    else this.reconnectTimer.restart(RECONNECT_INTERVAL_MS, () => void this.connect(meter));
  }
}
