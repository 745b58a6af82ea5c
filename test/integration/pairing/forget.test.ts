// Forgetting the meter and pairing again.

import { getPaymentStatus } from '../../../src/domain/tripPayments';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

const forgetMeter = () => app.perform(app.services.pairing.forgetMeter());

beforeEach(async () => {
  app = await createHarnessOnShift();
});

it('disconnects and does not reconnect, even after a restart', async () => {
  await forgetMeter();
  await app.restartApp();
  await app.clock.advance(30_000);
  expect([app.getLink(), app.meter.isConnected]).toEqual(['idle', false]);
  expect(app.stores.session.getState().meter).toBeNull();
});

it('keeps the history', async () => {
  await app.completeTrip();
  const trips = await app.listTrips();
  await forgetMeter();
  expect(await app.listTrips()).toEqual(trips);
});

it('closes the shift and the trip of a dead meter', async () => {
  const tripId = await app.startTrip();
  await app.dropLink();
  await forgetMeter();
  expect(app.getShift()).toBeNull();
  expect(getPaymentStatus(await app.getTrip(tripId))).toBe('closedOnMeter');
});

it('closes a running trip at its last known fare', async () => {
  const tripId = await app.startTrip();
  app.meter.core.drive(9_000, 600);
  await app.settle();
  await app.dropLink();
  const { fareMinor } = app.getStatus()!.currentTrip!;
  await forgetMeter();
  expect(fareMinor).toBeGreaterThan(40_000);
  expect(await app.getTrip(tripId)).toMatchObject({ fareMinor });
});

it('stays paired when the change cannot be stored', async () => {
  app.sql.setDiskFull(true);
  await expect(forgetMeter()).rejects.toMatchObject({ code: 'storageFull' });
  expect(app.getLink()).toBe('connected');
});

it('resumes the same shift and trip when the meter is paired again', async () => {
  const shiftId = app.getShift()!.id;
  const tripId = await app.startTrip();
  await forgetMeter();
  await app.pair();
  expect(app.getShift()?.id).toBe(shiftId);
  expect(await app.listTrips()).toMatchObject([{ id: tripId, state: 'occupied', endAt: null }]);
});

it('closes the shift when another meter is paired', async () => {
  await app.pair(app.otherMeter);
  expect(app.getShift()).toBeNull();
  expect([app.meter.isConnected, app.otherMeter.isConnected]).toEqual([false, true]);
});

it('keeps the trips of two meters apart when their numbers are equal', async () => {
  await app.completeTrip();
  await app.pair(app.otherMeter);
  await app.logIn();
  await app.startTrip();
  expect((await app.listTrips()).map(trip => trip.meterTripNo)).toEqual([1033, 1033]);
});

it('sends the outbox of one meter to no other meter', async () => {
  const tripId = await app.driveToPayment();
  await app.dropLink();
  await app.payCash(tripId);
  const commandNames: string[] = [];
  app.otherMeter.onCommand(({ command }) => commandNames.push(command.name));
  await app.pair(app.otherMeter);
  expect(commandNames).not.toContain('closeTrip');
});
