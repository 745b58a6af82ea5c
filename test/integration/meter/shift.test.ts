// Logging in, running a trip and logging out from the phone.

import { JANA, PETR, RELIEF_DRIVER } from '../../../dev/testLogins';
import { getPaymentStatus } from '../../../src/domain/tripPayments';
import { createHarness, createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

describe('login', () => {
  beforeEach(async () => {
    app = await createHarness();
    await app.pair();
    await app.addDriver(JANA);
  });

  it('opens a shift under the name of the driver', async () => {
    await app.logIn(JANA);
    expect(app.getShift()).toMatchObject({ state: 'active', driverName: JANA.name, endedAt: null });
  });

  it('opens no shift after a wrong PIN', async () => {
    await expect(app.logIn({ ...JANA, pin: PETR.pin })).rejects.toMatchObject({ code: 'wrongPin' });
    expect(await app.countRows('shifts')).toBe(0);
  });

  it('does not retry a wrong PIN', async () => {
    await app.logIn({ ...JANA, pin: PETR.pin }).catch(() => undefined);
    await app.clock.advance(20_000);
    expect(app.getReceivedCommands('logIn')).toHaveLength(1);
  });

  it('reports an ID that the meter does not know', async () => {
    const login = app.logIn({ ...JANA, meterDriverId: 99 });
    await expect(login).rejects.toMatchObject({ code: 'unknownDriver' });
  });

  it('refuses a second driver', async () => {
    await app.logIn(JANA);
    await expect(app.logIn(PETR)).rejects.toMatchObject({ code: 'otherDriverLoggedIn' });
    expect(app.getShift()?.driverName).toBe(JANA.name);
  });

  it('opens no shift when the meter never answers', async () => {
    app.meter.faults.add('command', { kind: 'lose' });
    await expect(app.logIn()).rejects.toMatchObject({ code: 'meterNotResponding' });
    expect(app.getShift()).toBeNull();
  });

  it('stores the PIN nowhere', async () => {
    await app.logIn(PETR);
    const storedText = [
      Buffer.from(app.sql.database.export()).toString('latin1'),
      JSON.stringify([...app.phone.keyValueStorage.items]),
      JSON.stringify(Object.values(app.stores).map(store => store.getState())),
    ].join();
    expect(storedText).not.toContain(PETR.pin);
  });

  it('keeps the meter ID of a driver who is not on the phone', async () => {
    await app.logIn(RELIEF_DRIVER);
    expect(app.getShift()).toMatchObject({ driverId: null, driverName: null, meterDriverId: 17 });
  });

  it('is required before a trip', async () => {
    await expect(app.startTrip()).rejects.toMatchObject({ code: 'notLoggedIn' });
    expect(app.getReceivedCommands('startTrip')).toEqual([]);
  });
});

describe('trip', () => {
  beforeEach(async () => {
    app = await createHarnessOnShift();
  });

  it('offers the tariffs of the meter', () => {
    expect(app.stores.meter.getState().tariffs).toEqual(app.meter.core.tariffs);
  });

  it('starts with the chosen tariff', async () => {
    const tripId = await app.startTrip(3);
    expect(await app.getTrip(tripId)).toMatchObject({ state: 'occupied', tariff: 3, endAt: null });
  });

  it('starts once after a double tap', async () => {
    const { controls } = app.services;
    await app.perform(Promise.all([controls.startTrip(1), controls.startTrip(1)]));
    expect(app.getReceivedCommands('startTrip')).toHaveLength(1);
  });

  it('shows the running fare without writing to the database', async () => {
    await app.startTrip();
    const { commitCount } = app.stores.storage.getState();
    await app.clock.advance(30_000);
    expect(app.getStatus()?.currentTrip?.fareMinor).toBeGreaterThan(7_000);
    expect(app.stores.storage.getState().commitCount).toBe(commitCount);
  });

  it('is stopped without an end time while paused', async () => {
    const tripId = await app.startTrip();
    await app.perform(app.services.controls.pauseTrip());
    expect(await app.getTrip(tripId)).toMatchObject({ state: 'stopped', endAt: null });
  });

  it('is occupied again after Resume', async () => {
    const tripId = await app.startTrip();
    await app.perform(app.services.controls.pauseTrip());
    await app.perform(app.services.controls.resumeTrip());
    expect((await app.getTrip(tripId)).state).toBe('occupied');
  });

  it('awaits payment with the final figures of the meter after Stop', async () => {
    const tripId = await app.startTrip();
    app.meter.core.drive(4_000, 600);
    await app.stopTrip();
    const { fareMinor, distanceM, endedAt } = app.meter.core.getCurrentTrip()!;
    const trip = await app.getTrip(tripId);
    expect(trip).toMatchObject({ state: 'stopped', fareMinor, distanceM, endAt: endedAt });
    expect(getPaymentStatus(trip)).toBe('toPay');
  });

  it('can be stopped while paused', async () => {
    await app.startTrip();
    await app.perform(app.services.controls.pauseTrip());
    await app.stopTrip();
    expect(app.getStatus()?.state).toBe('payment');
  });

  it('cannot start while the previous one awaits payment', async () => {
    await app.driveToPayment();
    await expect(app.startTrip()).rejects.toMatchObject({ code: 'wrongState' });
  });
});

describe('logout', () => {
  beforeEach(async () => {
    app = await createHarnessOnShift();
  });

  it('closes the shift', async () => {
    const shiftId = app.getShift()!.id;
    await app.logOut();
    const { shift } = await app.services.trips.getShiftDetail(shiftId);
    expect(shift).toMatchObject({ state: 'closed', endedAt: expect.any(Number) });
    expect(app.getShift()).toBeNull();
  });

  it.each([
    ['occupied', () => undefined],
    ['paused', () => app.meter.core.pauseTrip()],
    ['awaiting payment', () => app.meter.core.stopTrip()],
  ])('is refused while the meter is %s', async (_state, pressKey) => {
    await app.startTrip();
    pressKey();
    await app.settle();
    await expect(app.logOut()).rejects.toMatchObject({ code: 'tripInProgress' });
    expect(app.getShift()?.state).toBe('active');
  });

  it('keeps the shift while the meter is out of reach', async () => {
    await app.dropLink();
    await expect(app.logOut()).rejects.toMatchObject({ code: 'notConnected' });
    expect(app.getShift()?.state).toBe('active');
  });

  it('is followed by a new shift when the same driver logs in again', async () => {
    await app.logOut();
    await app.logIn();
    expect(await app.countRows('shifts')).toBe(2);
  });
});
