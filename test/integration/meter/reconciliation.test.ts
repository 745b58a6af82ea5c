// The app follows the meter: its own keys, its trip log, and a restart of the app.

import { JANA, PETR } from '../../../dev/testLogins';
import { getPaymentStatus } from '../../../src/domain/tripPayments';
import { createHarness, createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

const listFares = async () => (await app.listTrips()).map(trip => trip.fareMinor).reverse();

async function completeTripsOnMeter(fares: number[]) {
  for (const fareMinor of fares) await app.completeTripOnMeter(fareMinor);
}

beforeEach(async () => {
  app = await createHarnessOnShift();
});

describe('keys on the meter', () => {
  it('start a trip in the active shift', async () => {
    app.meter.core.startTrip(2);
    await app.settle();
    const shiftId = app.getShift()!.id;
    expect(await app.listTrips()).toMatchObject([{ state: 'occupied', tariff: 2, shiftId }]);
  });

  it('pause a trip started in the app', async () => {
    const tripId = await app.startTrip();
    app.meter.core.pauseTrip();
    await app.settle();
    expect(await app.getTrip(tripId)).toMatchObject({ state: 'stopped', endAt: null });
  });

  it('close a trip without a payment being invented', async () => {
    await app.completeTripOnMeter();
    const [trip] = await app.listTrips();
    expect([getPaymentStatus(trip), trip.payments]).toEqual(['closedOnMeter', []]);
  });

  it('hand the shift to another driver', async () => {
    await app.addDriver(PETR);
    app.meter.core.logOut();
    app.meter.core.logIn(PETR.meterDriverId, PETR.pin);
    await app.settle();
    expect(app.getShift()?.driverName).toBe(PETR.name);
  });

  it('are caught up with once a full disk has room again', async () => {
    app.sql.setDiskFull(true);
    await app.completeTripOnMeter(10_000);
    expect(app.stores.storage.getState().failure).toBe('storageFull');
    app.sql.setDiskFull(false);
    await app.clock.advance(10_000);
    expect(await listFares()).toEqual([10_000]);
  });
});

describe('trip log', () => {
  it('yields three trips driven while the phone was away, once each', async () => {
    await app.dropLink();
    await completeTripsOnMeter([10_000, 20_000, 30_000]);
    await app.restoreLink();
    await app.restartApp();
    expect(await listFares()).toEqual([10_000, 20_000, 30_000]);
  });

  it('is read to the end after a drop midway', async () => {
    await app.dropLink();
    await completeTripsOnMeter([10_000, 20_000, 30_000, 40_000]);
    app.meter.restore();
    await app.waitUntil(() => app.getReceivedCommands('readTripLog').length === 2);
    await app.dropLink();
    await app.restoreLink();
    expect(await listFares()).toEqual([10_000, 20_000, 30_000, 40_000]);
  });

  it('completes a trip that was running at the drop', async () => {
    await app.startTrip();
    await app.dropLink();
    app.meter.core.stopTrip(15_000);
    app.meter.core.closeTrip();
    await completeTripsOnMeter([20_000, 30_000]);
    await app.restoreLink();
    expect(await listFares()).toEqual([15_000, 20_000, 30_000]);
  });

  it('gives each trip to the driver who drove it', async () => {
    await app.addDriver(PETR);
    await app.dropLink();
    await app.completeTripOnMeter();
    app.meter.core.logOut();
    app.meter.core.logIn(PETR.meterDriverId, PETR.pin);
    await app.completeTripOnMeter();
    app.meter.core.logOut();
    await app.restoreLink();
    const trips = await app.listTrips();
    const details = await Promise.all(trips.map(({ id }) => app.services.trips.getTripDetail(id)));
    expect(details.map(({ shift }) => [shift.driverName, shift.state])).toEqual([
      [PETR.name, 'closed'],
      [JANA.name, 'closed'],
    ]);
  });

  it('keeps trips apart when servicing restarts the numbering', async () => {
    await app.completeTrip(10_000);
    await app.dropLink();
    app.meter.core.restartNumbering(1033);
    await completeTripsOnMeter([20_000, 30_000]);
    await app.restoreLink();
    expect(await listFares()).toEqual([10_000, 20_000, 30_000]);
  });

  it('is followed again after servicing erased it', async () => {
    await app.completeTrip(10_000);
    await app.dropLink();
    app.meter.core.memory.log = [];
    await completeTripsOnMeter([20_000, 30_000]);
    await app.restoreLink();
    expect(await listFares()).toEqual([10_000, 20_000, 30_000]);
  });

  it('closes a running trip that the meter has lost', async () => {
    const tripId = await app.startTrip();
    await app.dropLink();
    Object.assign(app.meter.core.memory, { state: 'free', currentTrip: null });
    await app.restoreLink();
    expect(getPaymentStatus(await app.getTrip(tripId))).toBe('closedOnMeter');
  });

  it('is not read back past the pairing', async () => {
    app = await createHarness();
    app.meter.core.logIn(JANA.meterDriverId, JANA.pin);
    await completeTripsOnMeter([10_000, 20_000]);
    await app.pair();
    await app.completeTripOnMeter(30_000);
    expect(await listFares()).toEqual([30_000]);
  });
});

describe('restart of the app', () => {
  it('resumes the shift and the running trip', async () => {
    const shift = app.getShift();
    const tripId = await app.startTrip();
    await app.restartApp();
    expect(app.getShift()).toEqual(shift);
    expect(await app.listTrips()).toMatchObject([{ id: tripId, state: 'occupied' }]);
  });

  it('lets the resumed trip be stopped and paid', async () => {
    const tripId = await app.startTrip();
    await app.restartApp();
    await app.stopTrip();
    await app.payCash(tripId);
    expect(app.meter.core.memory.log).toMatchObject([{ settlement: 'cash' }]);
  });

  it('knows the shift while the meter is out of reach', async () => {
    app.meter.drop();
    await app.restartApp();
    expect(app.getShift()?.driverName).toBe(JANA.name);
  });

  it('keeps a printed trip printed', async () => {
    const tripId = await app.completeTrip();
    await app.print(tripId);
    await app.restartApp();
    expect((await app.getTrip(tripId)).state).toBe('printed');
  });
});
