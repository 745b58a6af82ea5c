// A payment app that keeps its own record of what it charged.

import type { PaymentResult } from '../../src/domain/types';
import type { Clock } from '../../src/services/device/ports';
import type {
  PaymentAppAvailability,
  PaymentAppWithSignIn,
  PaymentRequest,
} from '../../src/services/payments/PaymentApp';
import { Emitter } from '../../src/utils/Emitter';
import type { FakeLifecycle } from './deviceFakes';

export const TEST_AUTH_CODE = 'A1B2C3';

const APPROVAL = { status: 'approved', authCode: TEST_AUTH_CODE, terminalRef: '000417' } as const;

/** For each outcome: whether the card is charged, and the result that comes back. */
const OUTCOMES = {
  approved: { isCharged: true, result: APPROVAL },
  declined: { isCharged: false, result: { status: 'declined' } },
  cancelled: { isCharged: false, result: { status: 'cancelled' } },
  terminalBusy: { isCharged: false, result: { status: 'error', failureCause: 'terminalBusy' } },
  signedOut: { isCharged: false, result: { status: 'error', failureCause: 'signInRequired' } },
  chargedWithoutData: { isCharged: true, result: { status: 'unknown' } },
  chargedButCancelled: { isCharged: true, result: { status: 'cancelled' } },
  chargedNoResult: { isCharged: true, result: null },
  notChargedNoResult: { isCharged: false, result: null },
} satisfies Record<string, { isCharged: boolean; result: Omit<PaymentResult, 'reference'> | null }>;

export type FakeOutcome = keyof typeof OUTCOMES;
export const FAKE_OUTCOMES = Object.keys(OUTCOMES) as FakeOutcome[];

export class FakePaymentApp implements PaymentAppWithSignIn {
  private readonly resultEvents = new Emitter();
  /** Survives the death of Fiakr's process, like the native store. */
  private results: PaymentResult[] = [];
  private readonly outcomes = new Map<PaymentRequest, FakeOutcome>();
  readonly onResult = this.resultEvents.subscribe;
  readonly requests: PaymentRequest[] = [];
  readonly charges: PaymentRequest[] = [];

  availability: PaymentAppAvailability = 'available';
  nextOutcome: FakeOutcome = 'approved';
  declineMessage = 'Insufficient funds';
  durationMs = 1_200;

  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: FakeLifecycle,
    public supportsQuery: boolean,
  ) {}

  async getAvailability(): Promise<PaymentAppAvailability> {
    return this.availability;
  }

  async startPayment(request: PaymentRequest): Promise<void> {
    if (this.availability !== 'available') throw new Error(`Payment app is ${this.availability}`);
    const outcome = this.nextOutcome;
    const { isCharged, result } = OUTCOMES[outcome];
    this.requests.push(request);
    this.visit(() => {
      this.outcomes.set(request, outcome);
      if (isCharged) this.charges.push(request);
      const failureMessage = result?.status === 'declined' ? this.declineMessage : undefined;
      if (result) this.deliverResult({ ...result, failureMessage, reference: request.reference });
    });
  }

  async openSignIn(): Promise<void> {
    this.visit(() => undefined);
  }

  /** Undefined while the payment app is still working on `request`. */
  getOutcome(request: PaymentRequest): FakeOutcome | undefined {
    return this.outcomes.get(request);
  }

  deliverResult(result: PaymentResult): void {
    this.results.push(result);
    this.resultEvents.emit();
  }

  /** Reports late, or again, what really happened to a request. */
  deliverTrueResult(request = this.requests.at(-1)): void {
    if (!request) return;
    const { reference } = request;
    this.deliverResult(this.findApproval(reference) ?? { reference, status: 'declined' });
  }

  async readResults(): Promise<PaymentResult[]> {
    return [...this.results];
  }

  async acknowledgeResult(result: PaymentResult): Promise<void> {
    this.results = this.results.filter(stored => stored !== result);
  }

  async queryApproval(reference: string): Promise<PaymentResult | null> {
    return this.supportsQuery ? this.findApproval(reference) : null;
  }

  private findApproval(reference: string): PaymentResult | null {
    const isCharged = this.charges.some(charge => charge.reference === reference);
    return isCharged ? { ...APPROVAL, reference } : null;
  }

  /** Covers Fiakr for `durationMs`. */
  private visit(onFinish: () => void): void {
    this.lifecycle.setState('background');
    this.clock.schedule(() => {
      onFinish();
      this.lifecycle.setState('foreground');
    }, this.durationMs);
  }
}
