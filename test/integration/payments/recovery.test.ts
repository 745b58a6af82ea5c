// Card results that are missing, late, repeated or contradicted by the driver.

import { TEST_AUTH_CODE, type FakePaymentApp } from '../../../dev/fakes/FakePaymentApp';
import { getPaymentStatus, getPaymentsToRefund } from '../../../src/domain/tripPayments';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;
let bank: FakePaymentApp;
let tripId: string;

const getPayments = async () => (await app.getTrip(tripId)).payments;
const getTripStatus = async () => getPaymentStatus(await app.getTrip(tripId));
const getNotice = async () => (await app.services.payments.findPaymentWithNotice())?.notice;

async function payWithOutcome(outcome: FakePaymentApp['nextOutcome']) {
  bank.nextOutcome = outcome;
  await app.payByCard(tripId);
}

async function answerQuestion(wasApproved: boolean) {
  const payment = await app.services.payments.findPendingPayment();
  await app.perform(app.services.payments.answerPendingPayment(payment!, wasApproved));
}

async function deliverTrueResult(request = bank.requests.at(-1)) {
  bank.deliverTrueResult(request);
  await app.settle();
}

beforeEach(async () => {
  app = await createHarnessOnShift();
  bank = app.phone.paymentApps.bank_mpos;
  tripId = await app.driveToPayment();
});

describe('a missing result', () => {
  it.each(['chargedWithoutData', 'chargedNoResult', 'notChargedNoResult'] as const)(
    'leaves the payment pending after %s',
    async outcome => {
      await payWithOutcome(outcome);
      expect(await app.services.payments.findPendingPayment()).toMatchObject({ tripId });
      expect(app.getStatus()?.state).toBe('payment');
    },
  );

  it.each(['payCash', 'payByCard'] as const)('rules out %s', async method => {
    await payWithOutcome('chargedNoResult');
    await expect(app[method](tripId)).rejects.toMatchObject({ code: 'paymentUnresolved' });
  });

  it('is still pending after a restart', async () => {
    await payWithOutcome('chargedNoResult');
    await app.restartApp();
    expect(await getTripStatus()).toBe('pending');
  });

  it('is awaited for as long as the payment app is in front', async () => {
    bank.durationMs = 120_000;
    await app.waitFor(app.services.payments.payByCard(tripId));
    await app.clock.advance(110_000);
    expect(app.stores.payment.getState().activity?.phase).toBe('awaitingResult');
  });
});

describe('the answer of the driver', () => {
  it('"yes" is recorded as confirmed by the driver when it cannot be verified', async () => {
    bank.supportsQuery = false;
    await payWithOutcome('chargedNoResult');
    await answerQuestion(true);
    expect(await getPayments()).toMatchObject([
      { status: 'approved', statusSource: 'driver', authCode: null },
    ]);
    expect(app.getStatus()?.state).toBe('free');
  });

  it('"yes" gains the authorisation code from the status query', async () => {
    await payWithOutcome('chargedNoResult');
    await answerQuestion(true);
    expect(await getPayments()).toMatchObject([
      { statusSource: 'paymentApp', authCode: TEST_AUTH_CODE, notice: null },
    ]);
  });

  it('"yes" prints one receipt', async () => {
    await payWithOutcome('chargedNoResult');
    await answerQuestion(true);
    expect(app.meter.printer.papers).toHaveLength(1);
  });

  it('"no" allows cash', async () => {
    await payWithOutcome('notChargedNoResult');
    await answerQuestion(false);
    await app.payCash(tripId);
    expect(await getTripStatus()).toBe('cash');
  });

  it('"no" is overridden by the status query, and the driver is told', async () => {
    await payWithOutcome('chargedNoResult');
    await answerQuestion(false);
    expect([await getTripStatus(), await getNotice()]).toEqual(['card', 'approvedAfterFailure']);
  });

  it('"yes" is overridden by a later decline, and the driver is told', async () => {
    await payWithOutcome('notChargedNoResult');
    await answerQuestion(true);
    await deliverTrueResult();
    expect([await getTripStatus(), await getNotice()]).toEqual(['notPaid', 'failedAfterApproval']);
  });

  it('"yes" does not override a decline that arrived while the question was open', async () => {
    await payWithOutcome('notChargedNoResult');
    const [pendingPayment] = await getPayments();
    await deliverTrueResult();
    await app.perform(app.services.payments.answerPendingPayment(pendingPayment, true));
    expect([await getTripStatus(), await getNotice()]).toEqual(['toPay', 'failedAfterApproval']);
  });

  it('stands when the status query never answers', async () => {
    jest.spyOn(bank, 'queryApproval').mockReturnValue(new Promise(() => undefined));
    await payWithOutcome('chargedNoResult');
    await answerQuestion(true);
    expect(await getTripStatus()).toBe('card');
  });
});

describe('a result after process death', () => {
  beforeEach(async () => {
    await app.waitFor(app.services.payments.payByCard(tripId));
    await app.stopApp();
    await app.clock.advance(5_000);
    await app.startApp();
  });

  it('is applied on the cold start and shown', async () => {
    expect([await getTripStatus(), await getNotice()]).toEqual(['card', 'approved']);
  });

  it('is applied once across further restarts', async () => {
    await app.services.payments.dismissNotice((await getPayments())[0]);
    await app.restartApp();
    expect(await getNotice()).toBeUndefined();
    expect(app.getReceivedCommands('closeTrip')).toHaveLength(1);
    expect(await bank.readResults()).toEqual([]);
  });
});

describe('a stray result', () => {
  it('changes nothing when it repeats an approval', async () => {
    await payWithOutcome('approved');
    const trip = await app.getTrip(tripId);
    await deliverTrueResult();
    expect(await app.getTrip(tripId)).toEqual(trip);
    expect(app.meter.printer.papers).toHaveLength(1);
  });

  it('does not undo an approval', async () => {
    await payWithOutcome('approved');
    bank.deliverResult({ reference: bank.requests[0].reference, status: 'cancelled' });
    await app.settle();
    expect(await getTripStatus()).toBe('card');
  });

  it('is ignored when its reference is unknown', async () => {
    await payWithOutcome('notChargedNoResult');
    bank.deliverResult({ reference: 'unknown-reference', status: 'approved' });
    await app.settle();
    expect([await getTripStatus(), await bank.readResults()]).toEqual(['pending', []]);
  });

  it('is ignored when it comes from the other payment app', async () => {
    await payWithOutcome('notChargedNoResult');
    const [{ reference }] = bank.requests;
    app.phone.paymentApps.provider2.deliverResult({ reference, status: 'approved' });
    await app.settle();
    expect(await getTripStatus()).toBe('pending');
  });
});

describe('"cancelled" for a completed charge', () => {
  beforeEach(() => payWithOutcome('chargedButCancelled'));

  it('is not retried automatically', async () => {
    await app.clock.advance(60_000);
    expect(bank.requests).toHaveLength(1);
  });

  it('gives way to the late approval, which is shown', async () => {
    await deliverTrueResult();
    expect([await getTripStatus(), await getNotice()]).toEqual(['card', 'approvedAfterFailure']);
    expect(app.getStatus()?.state).toBe('free');
  });

  it('needs a refund when the trip has since been paid in cash', async () => {
    await app.payCash(tripId);
    await deliverTrueResult();
    expect(await getTripStatus()).toBe('refundDue');
    expect(getPaymentsToRefund(await getPayments())).toMatchObject([{ method: 'bank_mpos' }]);
    expect(app.getReceivedCommands('closeTrip')).toHaveLength(1);
  });

  it('needs a refund when a retry has also been charged', async () => {
    await payWithOutcome('approved');
    await deliverTrueResult(bank.requests[0]);
    const refunds = getPaymentsToRefund(await getPayments());
    expect(refunds).toMatchObject([{ id: bank.requests[0].reference }]);
  });

  it('does not close the next trip when the approval arrives during it', async () => {
    app.meter.core.closeTrip();
    await app.settle();
    const nextTripId = await app.driveToPayment();
    await deliverTrueResult();
    expect(getPaymentStatus(await app.getTrip(nextTripId))).toBe('toPay');
    expect(await getTripStatus()).toBe('card');
  });
});
