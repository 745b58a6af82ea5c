// The hand-off to a payment app and the result that comes straight back.

import { TEST_AUTH_CODE, type FakePaymentApp } from '../../../dev/fakes/FakePaymentApp';
import { getPaymentStatus } from '../../../src/domain/tripPayments';
import { createHarnessOnShift, FARE_MINOR, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;
let bank: FakePaymentApp;
let tripId: string;

const getPayments = async () => (await app.getTrip(tripId)).payments;

beforeEach(async () => {
  app = await createHarnessOnShift();
  bank = app.phone.paymentApps.bank_mpos;
  tripId = await app.driveToPayment();
});

describe('hand-off', () => {
  it('passes only the fare and an opaque reference', async () => {
    await app.payByCard(tripId);
    const reference = expect.stringMatching(/^[0-9a-f-]{36}$/);
    expect(bank.requests).toEqual([{ amountMinor: FARE_MINOR, reference }]);
  });

  it('prints an approval that arrives while the link is briefly silent', async () => {
    bank.durationMs = 7_000;
    await app.waitFor(app.services.payments.payByCard(tripId));
    app.meter.isSilent = true;
    await app.clock.advance(8_000);
    app.meter.isSilent = false;
    await app.clock.advance(10_000);
    expect(app.meter.printer.papers).toHaveLength(1);
  });

  it('reads the fare from the meter just before', async () => {
    app.meter.core.memory.currentTrip!.fareMinor = 31_050;
    await app.payByCard(tripId);
    expect(bank.requests).toMatchObject([{ amountMinor: 31_050 }]);
  });

  it('commits the pending payment before opening the payment app', async () => {
    let rowsAtHandOff;
    const startPayment = jest.spyOn(bank, 'startPayment').mockImplementation(async () => {
      rowsAtHandOff = await app.sql.execute('SELECT id, status FROM payments');
    });
    await app.waitFor(app.services.payments.payByCard(tripId));
    const [{ reference }] = startPayment.mock.calls[0];
    expect(rowsAtHandOff).toEqual([{ id: reference, status: 'pending' }]);
  });

  it('opens the payment app once after a double tap', async () => {
    void app.services.payments.payByCard(tripId);
    await app.payByCard(tripId);
    expect(bank.requests).toHaveLength(1);
  });

  it('does not happen when COMMIT fails', async () => {
    app.sql.setDiskFull(true);
    await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'storageFull' });
    expect([bank.requests, await getPayments()]).toEqual([[], []]);
  });

  it('does not happen while the meter is out of reach', async () => {
    await app.dropLink();
    await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'notConnected' });
    expect(bank.requests).toEqual([]);
  });

  it('does not happen when the meter has moved on to another trip unnoticed', async () => {
    app.meter.faults.add('notification', { kind: 'lose' });
    app.meter.core.closeTrip();
    app.meter.core.startTrip();
    app.meter.core.stopTrip();
    await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'wrongState' });
    expect(bank.requests).toEqual([]);
  });

  it('records an error when the payment app fails to open', async () => {
    jest.spyOn(bank, 'startPayment').mockRejectedValue(new Error('activity not found'));
    await app.payByCard(tripId);
    expect(await getPayments()).toMatchObject([{ status: 'error', failureCause: 'notOpened' }]);
  });
});

describe('approval', () => {
  it('is stored with its authorisation code', async () => {
    await app.payByCard(tripId);
    expect(await getPayments()).toMatchObject([
      { method: 'bank_mpos', status: 'approved', authCode: TEST_AUTH_CODE, notice: null },
    ]);
  });

  it('is confirmed to the meter, which returns to Free', async () => {
    await app.payByCard(tripId);
    expect(app.getExecutedCommands('closeTrip')).toMatchObject([
      { settlement: 'card', amountMinor: FARE_MINOR, authCode: TEST_AUTH_CODE },
    ]);
    expect(app.getStatus()?.state).toBe('free');
  });

  it('prints one receipt with the authorisation code', async () => {
    await app.payByCard(tripId);
    const papers = app.meter.printer.papers.map(paper => paper.lines.join('\n'));
    expect(papers).toEqual([expect.stringContaining(TEST_AUTH_CODE)]);
    expect((await app.getTrip(tripId)).state).toBe('printed');
  });

  it('stands when the printer is out of paper', async () => {
    app.meter.printer.hasPaper = false;
    await app.payByCard(tripId);
    expect(await app.getTrip(tripId)).toMatchObject({ state: 'paid', settlement: 'card' });
    expect(app.stores.print.getState().job).toMatchObject({ errorCode: 'outOfPaper' });
  });

  it('is stored once a full disk has room again', async () => {
    await app.waitFor(app.services.payments.payByCard(tripId));
    app.sql.setDiskFull(true);
    await app.clock.advance(10_000);
    app.sql.setDiskFull(false);
    await app.clock.advance(5_000);
    expect(await getPayments()).toMatchObject([{ status: 'approved' }]);
  });

  describe('while the meter is out of reach', () => {
    beforeEach(async () => {
      await app.waitFor(app.services.payments.payByCard(tripId));
      await app.dropLink();
      await app.clock.advance(5_000);
    });

    it('counts as paid by card before the meter knows', async () => {
      const trip = await app.getTrip(tripId);
      expect([getPaymentStatus(trip), trip.settlement]).toEqual(['card', null]);
    });

    it.each(['payCash', 'payByCard'] as const)('rules out %s', async method => {
      await expect(app[method](tripId)).rejects.toThrow();
      expect([bank.requests.length, (await getPayments()).length]).toEqual([1, 1]);
    });

    it('is confirmed after the reconnect, without printing unasked', async () => {
      await app.restoreLink();
      expect(app.getExecutedCommands('closeTrip')).toMatchObject([{ authCode: TEST_AUTH_CODE }]);
      expect(app.meter.printer.papers).toEqual([]);
    });
  });
});

describe.each([
  ['declined', { status: 'declined', failureMessage: 'Insufficient funds' }],
  ['cancelled', { status: 'cancelled' }],
  ['terminalBusy', { status: 'error', failureCause: 'terminalBusy' }],
] as const)('outcome %s', (outcome, expected) => {
  beforeEach(async () => {
    bank.nextOutcome = outcome;
    await app.payByCard(tripId);
  });

  it('is stored with its reason, and the trip stays in Payment', async () => {
    expect(await getPayments()).toMatchObject([expected]);
    expect(app.getStatus()?.state).toBe('payment');
  });

  it('allows a retry under a new reference', async () => {
    bank.nextOutcome = 'approved';
    await app.payByCard(tripId);
    expect(new Set(bank.requests.map(request => request.reference)).size).toBe(2);
    expect(await getPayments()).toMatchObject([expected, { status: 'approved' }]);
  });

  it('allows cash', async () => {
    await app.payCash(tripId);
    expect(getPaymentStatus(await app.getTrip(tripId))).toBe('cash');
  });
});

describe('routes', () => {
  it.each(['notInstalled', 'unsupportedPlatform', 'notConfigured'] as const)(
    'leaves only cash when the payment app is %s',
    async availability => {
      bank.availability = availability;
      expect(await app.services.routes.getAvailability('bank_mpos')).toBe(availability);
      await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'cardUnavailable' });
      await app.payCash(tripId);
      expect(await getPayments()).toMatchObject([{ method: 'cash' }]);
    },
  );

  it('takes no card on route None', async () => {
    await app.services.settings.update('paymentRoute', 'none');
    await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'cardUnavailable' });
  });

  describe('second provider', () => {
    beforeEach(async () => {
      await app.services.settings.update('paymentRoute', 'provider2');
      await app.services.settings.update('provider2SignedIn', true);
    });

    it('takes the card in place of the bank', async () => {
      await app.payByCard(tripId);
      expect(await getPayments()).toMatchObject([{ method: 'provider2', status: 'approved' }]);
      expect(bank.requests).toEqual([]);
    });

    it('takes no card while signed out', async () => {
      await app.services.settings.update('provider2SignedIn', false);
      expect(await app.services.routes.getAvailability('provider2')).toBe('signedOut');
      await expect(app.payByCard(tripId)).rejects.toMatchObject({ code: 'cardUnavailable' });
    });

    it('is marked signed out when it refuses the token', async () => {
      app.phone.paymentApps.provider2.nextOutcome = 'signedOut';
      await app.payByCard(tripId);
      expect(app.stores.settings.getState().provider2SignedIn).toBe(false);
    });

    it('confirms with its transaction code, as it has no authorisation code', async () => {
      const { provider2 } = app.phone.paymentApps;
      await app.waitFor(app.services.payments.payByCard(tripId));
      const [{ reference }] = provider2.requests;
      provider2.deliverResult({ reference, status: 'approved', terminalRef: 'TX42' });
      await app.settle();
      expect(app.getExecutedCommands('closeTrip')).toMatchObject([{ authCode: 'TX42' }]);
    });
  });
});
