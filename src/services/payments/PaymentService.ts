// Takes cash, hands card payments to the payment app and applies what comes back.

import {
  PAYMENT_QUERY_TIMEOUT_MS,
  PAYMENT_RESULT_GRACE_MS,
  STORAGE_RETRY_INTERVAL_MS,
} from '../../config/timeouts';
import {
  clearPaymentNotice,
  findPayment,
  findPaymentWithNotice,
  findPendingPayment,
} from '../../database/payments';
import { getTrip } from '../../database/trips';
import { AppError } from '../../domain/errors';
import { getTripKey, isSameTrip } from '../../domain/meterStatus';
import type { CardMethod, Payment, PaymentResult } from '../../domain/types';
import type { PaymentActivity } from '../../stores/activityStores';
import { SerialQueue } from '../../utils/SerialQueue';
import { raceTimeout, TIMED_OUT, Timer } from '../device/timers';
import type { MeterConnection } from '../meter/MeterConnection';
import type { MeterSynchronizer } from '../meter/MeterSynchronizer';
import type { ReceiptService } from '../receipts/ReceiptService';
import { addStopHandler, type ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../settings/SettingsService';
import { insertPayment, recordAnswer, recordResult } from './paymentRecords';
import type { PaymentRoutes } from './PaymentRoutes';

const CARD_METHODS: CardMethod[] = ['bank_mpos', 'provider2'];

interface Collaborators {
  connection: MeterConnection;
  synchronizer: MeterSynchronizer;
  receipts: ReceiptService;
  routes: PaymentRoutes;
  settings: SettingsService;
}

export class PaymentService {
  private readonly resultQueue = new SerialQueue();
  private readonly graceTimer: Timer;
  private readonly retryTimer: Timer;
  /** The payment whose result the driver is waiting for. */
  private awaitedPaymentId: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly collaborators: Collaborators,
  ) {
    this.graceTimer = new Timer(context.clock);
    this.retryTimer = new Timer(context.clock);
    const subscriptions = [
      ...CARD_METHODS.map(method =>
        context.paymentApps[method].onResult(() => this.checkResults()),
      ),
      context.lifecycle.onChange(state => this.handleLifecycle(state)),
    ];
    addStopHandler(context, () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.graceTimer.cancel();
      this.retryTimer.cancel();
    });
  }

  /** Works out of the meter's reach too: the confirmation waits in the outbox. */
  async payCash(tripId: string): Promise<void> {
    if (!this.beginActivity({ tripId, phase: 'savingCash' })) return;
    const { clock, createId, database } = this.context;
    try {
      await database.write(async sql => {
        const { fareMinor: amountMinor } = await getTrip(sql, tripId);
        const payment = { id: createId(), tripId, amountMinor, at: clock.getTime() };
        await insertPayment(sql, { ...payment, method: 'cash' });
      });
      this.collaborators.synchronizer.requestFlush();
    } finally {
      this.endActivity();
    }
  }

  /** Resolves once the payment app is open. The result arrives through `checkResults`. */
  async payByCard(tripId: string): Promise<void> {
    if (!this.beginActivity({ tripId, phase: 'readingFare' })) return;
    const { clock, createId, database, paymentApps, stores } = this.context;
    try {
      const method = await this.getAvailableMethod();
      const amountMinor = await this.readFare(tripId);
      const reference = createId();
      const payment = { id: reference, tripId, method, amountMinor, at: clock.getTime() };
      await database.write(sql => insertPayment(sql, payment));

      this.awaitedPaymentId = reference;
      stores.payment.setState({ activity: { tripId, phase: 'awaitingResult' } });
      await paymentApps[method]
        .startPayment({ reference, amountMinor })
        .catch(() =>
          this.applyResult(method, { reference, status: 'error', failureCause: 'notOpened' }),
        );
    } catch (error) {
      this.endActivity();
      throw error;
    }
  }

  /** Leaves the payment pending, so that the driver is asked about it. */
  stopWaiting(): void {
    if (this.context.stores.payment.getState().activity?.phase === 'awaitingResult')
      this.endActivity();
  }

  /** Stores the answer only after the payment app has had its say, which overrides it. */
  async answerPendingPayment({ id, tripId, method }: Payment, wasApproved: boolean): Promise<void> {
    if (method === 'cash' || !this.beginActivity({ tripId, phase: 'checkingAnswer' })) return;
    const { clock, database, paymentApps, stopSignal } = this.context;
    this.awaitedPaymentId = id;
    try {
      const wasPending = (await database.read(sql => findPayment(sql, id)))?.status === 'pending';
      const query = paymentApps[method].queryApproval(id).catch(() => null);
      const approval = await raceTimeout(clock, query, PAYMENT_QUERY_TIMEOUT_MS, stopSignal);
      if (approval && approval !== TIMED_OUT) await this.applyResult(method, approval);
      await this.collectResults();
      const payment = await database.write(sql => recordAnswer(sql, id, wasApproved));
      // A repeated answer finds the payment decided, and its receipt already requested.
      if (wasPending && payment.status === 'approved') this.completeApproval(payment);
      else this.collaborators.synchronizer.requestFlush();
    } finally {
      this.endActivity();
    }
  }

  /** Applies the results that the payment apps hold, and repeats until they are committed. */
  checkResults(): void {
    this.collectResults().catch(() => {
      if (this.context.stopSignal.aborted) return;
      this.retryTimer.restart(STORAGE_RETRY_INTERVAL_MS, () => this.checkResults());
    });
  }

  findPendingPayment(): Promise<Payment | null> {
    return this.context.database.read(findPendingPayment);
  }

  findPaymentWithNotice(): Promise<Payment | null> {
    return this.context.database.read(findPaymentWithNotice);
  }

  dismissNotice(payment: Payment): Promise<void> {
    return this.context.database.write(sql => clearPaymentNotice(sql, payment));
  }

  private beginActivity(activity: PaymentActivity): boolean {
    const { payment } = this.context.stores;
    if (payment.getState().activity) return false;
    payment.setState({ activity });
    return true;
  }

  private endActivity(): void {
    this.awaitedPaymentId = null;
    this.graceTimer.cancel();
    this.context.stores.payment.setState({ activity: null });
  }

  private handleLifecycle(state: 'foreground' | 'background'): void {
    if (state === 'background') return this.graceTimer.cancel();
    this.checkResults();
    if (this.awaitedPaymentId)
      this.graceTimer.restart(PAYMENT_RESULT_GRACE_MS, () => this.stopWaiting());
  }

  private async getAvailableMethod(): Promise<CardMethod> {
    const route = this.context.stores.settings.getState().paymentRoute;
    if (
      route !== 'none' &&
      (await this.collaborators.routes.getAvailability(route)) === 'available'
    ) {
      return route;
    }
    throw new AppError('cardUnavailable', `paymentRoute ${route}`);
  }

  private async readFare(tripId: string): Promise<number> {
    const trip = await this.context.database.read(sql => getTrip(sql, tripId));
    const activity = { tripId, phase: 'readingFare', isRetrying: true } as const;
    const onRetry = () => this.context.stores.payment.setState({ activity });
    const { state, currentTrip } = await this.collaborators.connection.readStatus({ onRetry });
    if (state !== 'payment' || !currentTrip || !isSameTrip(currentTrip, getTripKey(trip))) {
      throw new AppError('wrongState', `the meter does not await payment for trip ${tripId}`);
    }
    return currentTrip.fareMinor;
  }

  private collectResults(): Promise<void> {
    return this.resultQueue.run(async () => {
      for (const method of CARD_METHODS) {
        const paymentApp = this.context.paymentApps[method];
        for (const result of await paymentApp.readResults()) {
          await this.applyResult(method, result);
          await paymentApp.acknowledgeResult(result);
        }
      }
    });
  }

  private async applyResult(method: CardMethod, result: PaymentResult): Promise<void> {
    const { database, stores } = this.context;
    const isAwaited = result.reference === this.awaitedPaymentId;
    const payment = await database.write(sql => recordResult(sql, method, result, isAwaited));
    const isHandOffResult =
      isAwaited && stores.payment.getState().activity?.phase === 'awaitingResult';

    if (payment?.status === 'approved') {
      if (isHandOffResult) this.completeApproval(payment);
      else this.collaborators.synchronizer.requestFlush();
    }
    if (isHandOffResult) this.endActivity();
    if (payment?.failureCause === 'signInRequired') {
      await this.collaborators.settings.update('provider2SignedIn', false);
    }
  }

  /** Prints only while the meter is in reach: a receipt must not appear after the passenger left. */
  private completeApproval({ tripId }: Payment): void {
    const { receipts, synchronizer } = this.collaborators;
    synchronizer.requestFlush();
    // After iOS has suspended the app, a healthy link is `silent` until the next status.
    const { link } = this.context.stores.meter.getState();
    if (link === 'connected' || link === 'silent') void receipts.print(tripId, 'receipt');
  }
}
