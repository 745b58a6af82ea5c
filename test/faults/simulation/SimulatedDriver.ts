// A driver who taps what the screens offer, and a record of what the driver asked for and saw.

import { JANA, PETR } from '../../../dev/testLogins';
import { getTripKey, isSameTrip, type TripKey } from '../../../src/domain/meterStatus';
import { getPendingPayment, getSettlingPayment } from '../../../src/domain/tripPayments';
import type { Payment, TripWithPayments } from '../../../src/domain/types';
import type { Services } from '../../../src/services/startServices';
import { isPrintJobActive } from '../../../src/stores/activityStores';
import type { AppProcess } from './AppProcess';
import type { SimulatedTaxi } from './SimulatedTaxi';

export interface Action {
  name: string;
  /** Relative frequency among the actions on offer. */
  weight: number;
  /** `isRepeat` marks the second tap of a double tap. */
  run(isRepeat: boolean): Promise<unknown>;
}

/** A command that the driver asked for. `trip` is the trip on the screen at the tap. */
export interface DriverRequest {
  name: string;
  trip: TripKey | null;
}

export class SimulatedDriver {
  private editCount = 0;
  private lastAction: Action | null = null;
  /** Requests that the meter has not executed yet. */
  readonly openRequests: DriverRequest[] = [];
  readonly answers: { reference: string; wasApproved: boolean }[] = [];
  readonly shownNotices: Payment[] = [];

  constructor(private readonly taxi: SimulatedTaxi) {}

  /** Chooses among the actions on offer, and taps it after each of `delaysMs`. */
  tap(choose: (actions: Action[]) => Action | undefined, delaysMs = [0]): void {
    const { app, clock, isForeground } = this.taxi;
    const { services } = app;
    if (!services || !app.fence.isAlive || !isForeground) return;
    app.track(async () => {
      const action = choose(await this.listActions(app, services));
      if (!action) return;
      const run = () => {
        if (!app.fence.isAlive || !this.taxi.isForeground) return;
        app.track(() => action.run(action === this.lastAction));
        this.lastAction = action;
      };
      for (const delayMs of delaysMs) clock.schedule(run, delayMs);
    });
  }

  /** Taps the first of `names` that is on offer. */
  tapFirst(...names: string[]): void {
    this.tap(actions => names.flatMap(name => actions.filter(action => action.name === name))[0]);
  }

  private async listActions(app: AppProcess, services: Services): Promise<Action[]> {
    const { shift } = app.stores.session.getState();
    const trips = shift ? (await services.trips.getShiftDetail(shift.id)).trips : [];
    return [
      ...(await this.listPromptActions(app, services)),
      ...this.listControlActions(app, services),
      ...this.listPaymentActions(app, services, trips),
      ...trips.slice(0, 2).flatMap(trip => this.listTripActions(app, services, trip)),
      ...this.listPairingActions(app, services),
    ];
  }

  private async listPromptActions({ stores }: AppProcess, { payments }: Services) {
    const actions: Action[] = [];
    const noticed = await payments.findPaymentWithNotice();
    if (noticed) {
      this.shownNotices.push(noticed);
      actions.push({ name: 'dismiss', weight: 10, run: () => payments.dismissNotice(noticed) });
    }
    const pending = await payments.findPendingPayment();
    const { activity } = stores.payment.getState();
    if (activity?.phase === 'awaitingResult') {
      actions.push({ name: 'stopWaiting', weight: 10, run: async () => payments.stopWaiting() });
    }
    if (!pending || activity) return actions;
    const isCharged = this.taxi.paymentApp.charges.some(charge => charge.reference === pending.id);
    const answer = (wasApproved: boolean) => () => {
      this.answers.push({ reference: pending.id, wasApproved });
      return payments.answerPendingPayment(pending, wasApproved);
    };
    return [
      ...actions,
      { name: 'answerCorrectly', weight: 20, run: answer(isCharged) },
      { name: 'answerWrongly', weight: 10, run: answer(!isCharged) },
    ];
  }

  private listControlActions({ stores }: AppProcess, { controls }: Services): Action[] {
    const { link, status } = stores.meter.getState();
    const isInReach = link === 'connected' || link === 'silent';
    if (!status || !isInReach || stores.control.getState().pending) return [];
    const define = (name: string, weight: number, call: () => Promise<void>): Action => {
      const run = (isRepeat: boolean) => {
        const trip = stores.meter.getState().status?.currentTrip ?? null;
        if (!isRepeat) this.openRequests.push({ name, trip });
        return call();
      };
      return { name, weight, run };
    };
    if (!stores.session.getState().shift) {
      return [
        define('logIn', 20, () => controls.logIn(JANA.meterDriverId, JANA.pin)),
        define('logIn', 10, () => controls.logIn(PETR.meterDriverId, PETR.pin)),
        { name: 'enterWrongPin', weight: 2, run: () => controls.logIn(PETR.meterDriverId, '0000') },
      ];
    }
    const stopTrip = define('stopTrip', 30, () => controls.stopTrip());
    const isFareZero = (status.currentTrip?.fareMinor ?? 0) <= 0;
    return {
      free: [
        define('startTrip', 30, () => controls.startTrip(2)),
        define('logOut', 3, () => controls.logOut()),
      ],
      occupied: [define('pauseTrip', 10, () => controls.pauseTrip()), stopTrip],
      stopped: [define('resumeTrip', 20, () => controls.resumeTrip()), stopTrip],
      payment: isFareZero ? [define('closeTrip', 30, () => controls.closeWithoutCharge())] : [],
    }[status.state];
  }

  private listPaymentActions(
    { stores }: AppProcess,
    { payments }: Services,
    trips: TripWithPayments[],
  ): Action[] {
    const { status } = stores.meter.getState();
    if (status?.state !== 'payment' || stores.payment.getState().activity) return [];
    const trip = trips.find(entry => isSameTrip(getTripKey(entry), status.currentTrip));
    if (!trip || getPendingPayment(trip.payments) || getSettlingPayment(trip.payments)) return [];
    return [
      { name: 'payByCard', weight: 30, run: () => payments.payByCard(trip.id) },
      { name: 'payCash', weight: 12, run: () => payments.payCash(trip.id) },
    ];
  }

  private listTripActions({ stores }: AppProcess, services: Services, trip: TripWithPayments) {
    const actions: Action[] = [];
    const isPrinting = () => isPrintJobActive(stores.print.getState().job);
    for (const document of ['receipt', 'tripRecord'] as const) {
      if (trip.settlement === null || isPrinting()) break;
      const run = () => {
        if (!isPrinting()) this.openRequests.push({ name: document, trip: getTripKey(trip) });
        return services.receipts.print(trip.id, document);
      };
      actions.push({ name: document, weight: document === 'receipt' ? 3 : 1, run });
    }
    for (const kind of ['pickup', 'destination'] as const) {
      if (trip.state === 'printed') break;
      const address = { street: 'Dlouhá', houseNumber: String(++this.editCount) };
      const run = () => services.location.editAddress(trip.id, kind, address);
      actions.push({ name: 'editAddress', weight: 1, run });
    }
    return actions;
  }

  /** Forgetting the meter is left to a step of its own, or it would dominate every outage. */
  private listPairingActions({ stores }: AppProcess, { pairing }: Services): Action[] {
    return stores.session.getState().meter
      ? [{ name: 'forgetMeter', weight: 0, run: () => pairing.forgetMeter() }]
      : [{ name: 'pair', weight: 30, run: () => pairing.pair(this.taxi.meter.module) }];
  }
}
