// Cash, and fares that cannot be paid.

import { getPaymentStatus } from '../../../src/domain/tripPayments';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

beforeEach(async () => {
  app = await createHarnessOnShift();
});

it('stores the exact fare, not the rounded amount', async () => {
  const trip = await app.getTrip(await app.completeTrip(25_049));
  expect(trip.payments).toMatchObject([
    { method: 'cash', status: 'approved', amountMinor: 25_049 },
  ]);
});

it('returns the meter to Free and leaves the trip paid', async () => {
  const trip = await app.getTrip(await app.completeTrip());
  expect([app.getStatus()?.state, trip.state, trip.settlement]).toEqual(['free', 'paid', 'cash']);
});

it('is taken once after a double tap', async () => {
  const tripId = await app.driveToPayment();
  const { payments } = app.services;
  await app.perform(Promise.all([payments.payCash(tripId), payments.payCash(tripId)]));
  expect(await app.countRows('payments')).toBe(1);
});

it('is refused while the trip is running', async () => {
  await expect(app.payCash(await app.startTrip())).rejects.toMatchObject({ code: 'wrongState' });
});

it('is refused for a trip that was closed on the meter', async () => {
  const tripId = await app.driveToPayment();
  app.meter.core.closeTrip();
  await app.settle();
  await expect(app.payCash(tripId)).rejects.toMatchObject({ code: 'wrongState' });
});

it('is taken out of reach of the meter and confirmed after the reconnect', async () => {
  const tripId = await app.driveToPayment();
  await app.dropLink();
  await app.payCash(tripId);
  await app.restoreLink();
  expect(app.meter.core.memory.log).toMatchObject([{ settlement: 'cash' }]);
});

it('does not close the next trip when its confirmation arrives late', async () => {
  const tripId = await app.driveToPayment();
  await app.dropLink();
  await app.payCash(tripId);
  app.meter.core.closeTrip();
  app.meter.core.startTrip();
  app.meter.core.stopTrip();
  await app.restoreLink();
  expect(app.getStatus()?.state).toBe('payment');
  expect(getPaymentStatus(await app.getTrip(tripId))).toBe('cash');
});

it('is not confirmed to the meter when it cannot be stored', async () => {
  const tripId = await app.driveToPayment();
  app.sql.setDiskFull(true);
  await expect(app.payCash(tripId)).rejects.toMatchObject({ code: 'storageFull' });
  await app.settle();
  expect(app.getReceivedCommands('closeTrip')).toEqual([]);
});

describe.each([0, -500])('a fare of %d', fareMinor => {
  it.each(['payCash', 'payByCard'] as const)('blocks %s', async method => {
    const tripId = await app.driveToPayment(fareMinor);
    await expect(app[method](tripId)).rejects.toMatchObject({ code: 'nothingToPay' });
    expect(app.phone.paymentApps.bank_mpos.requests).toEqual([]);
  });

  it('can be closed without a charge', async () => {
    const tripId = await app.driveToPayment(fareMinor);
    await app.perform(app.services.controls.closeWithoutCharge());
    expect(getPaymentStatus(await app.getTrip(tripId))).toBe('noCharge');
  });
});

it('does not close a positive fare without a charge', async () => {
  await app.driveToPayment(100);
  const closing = app.perform(app.services.controls.closeWithoutCharge());
  await expect(closing).rejects.toMatchObject({ code: 'wrongState' });
});
