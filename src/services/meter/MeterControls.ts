// The driver's commands. None changes stored state: the meter's status does, through reconciliation.

import { TAP_GUARD_MS } from '../../config/timeouts';
import { AppError } from '../../domain/errors';
import { isSameTrip, type MeterStatus, type MeterTrip } from '../../domain/meterStatus';
import type { ControlAction } from '../../stores/activityStores';
import type { LocationService } from '../location/LocationService';
import type { ServiceContext } from '../ServiceContext';
import type { MeterConnection } from './MeterConnection';
import type { Command } from './protocol/messages';

export class MeterControls {
  /** When the previous trip left the screen, on the monotonic clock. */
  private previousTripHiddenAt = -Infinity;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: MeterConnection,
    private readonly location: LocationService,
  ) {
    context.stores.meter.subscribe(({ status }, previous) => {
      const previousTrip = previous.status?.currentTrip;
      if (previousTrip && !isSameTrip(previousTrip, status?.currentTrip ?? null)) {
        this.previousTripHiddenAt = context.clock.getMonotonicTime();
      }
    });
  }

  async logIn(meterDriverId: number, pin: string): Promise<void> {
    const { revision, session } = this.connection.getStatus();
    if (session && session.meterDriverId !== meterDriverId)
      throw new AppError('otherDriverLoggedIn');
    await this.send(
      'logIn',
      { name: 'logIn', revision, meterDriverId, pin },
      status => status.session?.meterDriverId === meterDriverId,
    );
  }

  async logOut(): Promise<void> {
    const lastState = this.context.stores.meter.getState().status?.state ?? 'free';
    if (lastState !== 'free') throw new AppError('tripInProgress');
    const { revision } = this.connection.getStatus();
    await this.send('logOut', { name: 'logOut', revision }, status => status.session === null);
  }

  async startTrip(tariff: number): Promise<void> {
    const { revision, session, state } = this.connection.getStatus();
    if (!session) throw new AppError('notLoggedIn');
    if (state !== 'free') throw new AppError('wrongState', `startTrip in state ${state}`);
    const command = { name: 'startTrip', revision, tariff } as const;
    const confirmation = this.send('start', command, status => status.currentTrip !== null);
    this.location.requestFixForTap('pickup', this.connection.getMeterTime(), confirmation);
    await confirmation;
  }

  async pauseTrip(): Promise<void> {
    const command = { name: 'pauseTrip', ...this.getTripTarget() } as const;
    await this.send('pause', command, status => status.state === 'stopped');
  }

  async resumeTrip(): Promise<void> {
    const command = { name: 'resumeTrip', ...this.getTripTarget() } as const;
    await this.send('resume', command, status => status.state === 'occupied');
  }

  async stopTrip(): Promise<void> {
    const { trip } = this.getTripTarget();
    const confirmation = this.send(
      'stop',
      { name: 'stopTrip', trip },
      status => status.state === 'payment' || !isSameTrip(status.currentTrip, trip),
    );
    this.location.requestFixForTap('destination', this.connection.getMeterTime(), confirmation);
    await confirmation;
  }

  /** For a fare of zero or less, which cannot be paid. */
  async closeWithoutCharge(): Promise<void> {
    const { trip } = this.getTripTarget();
    if (trip.fareMinor > 0) throw new AppError('wrongState', `fareMinor is ${trip.fareMinor}`);
    await this.send(
      'close',
      { name: 'closeTrip', trip, settlement: 'noCharge', amountMinor: 0, authCode: '' },
      status => !isSameTrip(status.currentTrip, trip),
    );
  }

  private getTripTarget(): { revision: number; trip: MeterTrip } {
    const { revision, currentTrip } = this.connection.getStatus();
    if (!currentTrip) throw new AppError('wrongState', 'no trip is in progress');
    if (this.context.clock.getMonotonicTime() - this.previousTripHiddenAt < TAP_GUARD_MS) {
      throw new AppError('wrongState', 'the tap was aimed at the previous trip');
    }
    return { revision, trip: currentTrip };
  }

  /** Ignores a command while another is pending, which absorbs double taps. */
  private async send(
    action: ControlAction,
    command: Command,
    isConfirmedBy: (status: MeterStatus) => boolean,
  ): Promise<void> {
    const { control } = this.context.stores;
    if (control.getState().pending) return;
    const onRetry = () => control.setState({ pending: { action, isRetrying: true } });
    const confirmation = this.connection.send(command, { isConfirmedBy, onRetry });
    control.setState({ pending: { action, isRetrying: false } });
    await confirmation.finally(() => control.setState({ pending: null }));
  }
}
