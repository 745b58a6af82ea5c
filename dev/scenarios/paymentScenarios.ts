// Payment, by card and in cash.

import type { FakeOutcome } from '../fakes/FakePaymentApp';
import type { Player, Scenario, Scenarios, Stage } from './Scenario';
import { CASH, createTripSeed, LONG_TRIP, PENDING, type SampleTrip } from './seed';

const FARE = { fareMinor: 25_000, distanceM: 3_400, durationS: 580, minutesAgo: 10 };

function createPaymentSeed(nextOutcome: FakeOutcome, fields: Partial<SampleTrip> = {}) {
  return async (stage: Stage) => {
    stage.dependencies.paymentApps.bank_mpos.nextOutcome = nextOutcome;
    await createTripSeed({ ...FARE, ...fields })(stage);
  };
}

function seePayment({ see, t }: Player): Promise<void> {
  return see(t('payment.toPay'));
}

/** Taps Card, lets `act` run while the payment app is in front, then expects a text. */
function defineCardPayment(
  outcome: FakeOutcome,
  getText: (t: Player['t']) => string,
  act?: (player: Player) => unknown,
): Scenario {
  return {
    seed: createPaymentSeed(outcome),
    async play(player) {
      await seePayment(player);
      await player.tap(player.t('payment.card'));
      await player.see(player.t('payment.waiting'));
      await act?.(player);
      await player.see(getText(player.t));
    },
  };
}

function defineWithoutCard(
  getText: (t: Player['t']) => string,
  prepare: (stage: Stage) => unknown,
): Scenario {
  return {
    async seed(stage) {
      await createPaymentSeed('approved')(stage);
      await prepare(stage);
    },
    async play(player) {
      await seePayment(player);
      await player.see(getText(player.t));
    },
  };
}

function createRouteSetter(route: string) {
  return ({ dependencies }: Stage) =>
    dependencies.keyValueStorage.setItem('settings.paymentRoute', JSON.stringify(route));
}

/** The payment app reports on the trip's first attempt while the app is starting. */
function defineLateResult(
  fields: Partial<SampleTrip>,
  status: 'approved' | 'declined',
  getText: (t: Player['t']) => string,
): Scenario {
  return {
    async seed(stage) {
      const { tripNo } = await createTripSeed({ ...FARE, ...fields })(stage);
      stage.dependencies.paymentApps.bank_mpos.deliverResult({ reference: `${tripNo}-0`, status });
    },
    async play({ see, t, wait }) {
      await see(getText(t));
      await wait(1_000);
    },
  };
}

export const PAYMENT_SCENARIOS: Scenarios = {
  'card-approved': { seed: createPaymentSeed('approved'), play: seePayment },
  'card-declined': { seed: createPaymentSeed('declined'), play: seePayment },
  'payment-long-values': {
    seed: createPaymentSeed('approved', { ...LONG_TRIP, destination: null }),
    play: seePayment,
  },
  'payment-zero-fare': { seed: createPaymentSeed('approved', { fareMinor: 0 }), play: seePayment },
  'payment-cash-only': defineWithoutCard(t => t('payment.cash'), createRouteSetter('none')),
  'payment-signed-out': defineWithoutCard(
    t => t('payment.unavailable.signedOut'),
    createRouteSetter('provider2'),
  ),
  'payment-app-missing': defineWithoutCard(
    t => t('payment.unavailable.bankNotInstalled'),
    ({ dependencies }) => (dependencies.paymentApps.bank_mpos.availability = 'notInstalled'),
  ),
  'payment-offline': {
    seed: createPaymentSeed('approved'),
    async play(player) {
      await seePayment(player);
      player.meter.drop();
      await player.see(player.t('payment.cardNeedsMeter'));
    },
  },
  'payment-cash-offline': {
    seed: createPaymentSeed('approved'),
    async play(player) {
      await seePayment(player);
      player.meter.drop();
      await player.tap(player.t('payment.cash'));
      await player.see(player.t('payment.awaitingMeter.cash'));
    },
  },
  'payment-storage-full': {
    seed: createPaymentSeed('approved'),
    async play(player) {
      await seePayment(player);
      player.sql.setDiskFull(true);
      await player.tap(player.t('payment.card'));
      await player.see(player.t('errors.storageFull.hint'));
    },
  },
  'payment-waiting': {
    ...defineCardPayment('approved', t => t('payment.waitingTitle')),
    isFrozen: true,
  },
  'payment-printing': {
    ...defineCardPayment(
      'approved',
      t => t('print.sending'),
      ({ wait }) => wait(1_600),
    ),
    isFrozen: true,
  },
  'payment-success': {
    ...defineCardPayment('approved', t => t('print.printed.receipt')),
    isFrozen: true,
  },
  'payment-success-offline': defineCardPayment(
    'approved',
    t => t('payment.awaitingMeter.card'),
    ({ meter }) => meter.drop(),
  ),
  'payment-success-no-paper': defineCardPayment(
    'approved',
    t => t('errors.outOfPaper.title'),
    ({ meter }) => (meter.printer.hasPaper = false),
  ),
  'payment-declined': defineCardPayment('declined', t => t('payment.failures.declined')),
  'payment-cancelled': defineCardPayment('cancelled', t => t('payment.failures.cancelled')),
  'payment-error': defineCardPayment('terminalBusy', t => t('payment.failures.error')),
  'payment-question': defineCardPayment('chargedNoResult', t => t('payment.question')),
  'payment-unresolved': {
    seed: createPaymentSeed('approved', { payments: [PENDING] }),
    async play({ see, t, tap, wait }) {
      await see(t('payment.question'));
      await wait(1_000);
      await tap(t('common.back'));
      await see(t('meter.pendingPayment'));
    },
  },
  'payment-late-approval': defineLateResult(
    { stage: 'meter', payments: [{ status: 'cancelled' }] },
    'approved',
    t => t('paymentNotice.approvedAfterFailure'),
  ),
  'payment-refund-due': defineLateResult(
    { stage: 'cash', payments: [{ status: 'cancelled' }, CASH] },
    'approved',
    t => t('paymentNotice.refundDue'),
  ),
  'payment-answer-overridden': defineLateResult(
    { stage: 'card', payments: [{ statusSource: 'driver' }] },
    'declined',
    t => t('paymentNotice.failedAfterApproval'),
  ),
};
