// One launch of the app: the production services over a fenced view of the simulated phone.

import { getEventListeners, setMaxListeners } from 'node:events';
import type { FakePaymentApp } from '../../../dev/fakes/FakePaymentApp';
import { getErrorCode } from '../../../src/domain/errors';
import type { ServiceDependencies } from '../../../src/services/dependencies';
import type { PaymentAppWithSignIn } from '../../../src/services/payments/PaymentApp';
import { startServices, type Services } from '../../../src/services/startServices';
import { createStores } from '../../../src/stores/createStores';
import { ProcessClock } from './ProcessClock';
import { ProcessFence } from './ProcessFence';
import type { SimulatedTaxi } from './SimulatedTaxi';

function wrapPaymentApp(fence: ProcessFence, app: FakePaymentApp): PaymentAppWithSignIn {
  return {
    getAvailability: fence.wrapCall(() => app.getAvailability()),
    startPayment: fence.wrapCall(request => app.startPayment(request)),
    readResults: fence.wrapCall(() => app.readResults()),
    acknowledgeResult: fence.wrapCall(result => app.acknowledgeResult(result)),
    onResult: fence.wrapSubscription(app.onResult),
    queryApproval: fence.wrapCall(reference => app.queryApproval(reference)),
    openSignIn: fence.wrapCall(() => app.openSignIn()),
  };
}

export class AppProcess {
  private readonly lifetime = new AbortController();
  readonly fence = new ProcessFence();
  readonly stores = createStores();
  readonly clock: ProcessClock;
  /** Null until start-up has finished. */
  services: Services | null = null;
  /** Calls by the driver that have not settled. */
  pendingCallCount = 0;

  constructor(private readonly taxi: SimulatedTaxi) {
    this.clock = new ProcessClock(taxi.clock, this.fence, () => taxi.clockOffsetMs);
    // Node.js warns above 10 listeners; `listenerCount` is the leak check here.
    setMaxListeners(Infinity, this.lifetime.signal);
  }

  get listenerCount(): number {
    return this.fence.subscriptionCount + getEventListeners(this.lifetime.signal, 'abort').length;
  }

  /** A failed start-up shows an error screen, from which the driver launches the app again. */
  start(): void {
    this.track(async () => {
      try {
        const { signal } = this.lifetime;
        this.services = await startServices(this.createDependencies(), this.stores, signal);
      } catch (error) {
        this.fence.kill();
        throw error;
      }
    });
  }

  /** The graceful stop, which runs the stop handlers. `fence.kill` does not. */
  stop(): void {
    this.lifetime.abort();
  }

  /** Runs `call` in the background. A failure without a message for the driver is a violation. */
  track(call: () => Promise<unknown>): void {
    this.pendingCallCount++;
    call()
      .catch(error => {
        if (getErrorCode(error) === 'unexpected')
          this.taxi.report(`5: a call threw ${error.stack}`);
      })
      .finally(() => this.pendingCallCount--);
  }

  private createDependencies(): ServiceDependencies {
    const { fence, taxi } = this;
    const { geocoder, keyValueStorage, lifecycle, location, paymentApps, permissions } = taxi.phone;
    const sql = taxi.storage.createConnection(fence);
    return {
      ble: taxi.radio.createClient(fence),
      clock: this.clock,
      geocoder: { ...geocoder, findAddress: fence.wrapCall(geocoder.findAddress) },
      keyValueStorage: {
        getItem: fence.wrapCall(key => keyValueStorage.getItem(key)),
        setItem: fence.wrapCall((key, value) => keyValueStorage.setItem(key, value)),
      },
      lifecycle: { onChange: fence.wrapSubscription(lifecycle.onChange) },
      location: {
        watch: fence.wrapSubscription(onFix => location.watch(fix => onFix(taxi.locateFix(fix)))),
      },
      paymentApps: {
        bank_mpos: wrapPaymentApp(fence, paymentApps.bank_mpos),
        provider2: wrapPaymentApp(fence, paymentApps.provider2),
      },
      permissions,
      createId: () => taxi.createId(),
      getSystemLanguages: taxi.phone.getSystemLanguages,
      openDatabase: fence.wrapCall(async () => sql),
    };
  }
}
