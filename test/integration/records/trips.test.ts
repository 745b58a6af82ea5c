// Trips by local day in Europe/Prague, and their totals.

import { sumTrips } from '../../../src/domain/tripPayments';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

async function listFares(isoTime: string) {
  const trips = await app.services.trips.listTripsOfDay(Date.parse(isoTime));
  return trips.map(trip => trip.fareMinor);
}

/** Starts one trip at each time, in one shift. The fares are 1, 2, 3 and so on. */
async function driveTripsAt(...isoTimes: string[]) {
  app = await createHarnessOnShift({ startTime: Date.parse(isoTimes[0]) - 60_000 });
  await app.stopApp();
  for (const [index, isoTime] of isoTimes.entries()) {
    await app.clock.advance(Date.parse(isoTime) - app.clock.getTime());
    await app.completeTripOnMeter(index + 1);
  }
  await app.startApp();
}

describe('a day', () => {
  it.each([
    ['24 hours', '2027-01-12T00:00+01:00', '2027-01-13T00:00+01:00'],
    ['23 hours', '2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00'],
    ['25 hours', '2027-10-31T00:00+02:00', '2027-11-01T00:00+01:00'],
  ])('of %s runs from midnight to midnight, newest first', async (_length, start, end) => {
    const addSeconds = (isoTime: string, seconds: number) =>
      new Date(Date.parse(isoTime) + seconds * 1000).toISOString();
    await driveTripsAt(addSeconds(start, -10), start, addSeconds(end, -10), end);
    expect(await listFares(addSeconds(start, 12 * 3600))).toEqual([3, 2]);
  });

  it('orders the repeated hour of the autumn change by real time', async () => {
    await driveTripsAt('2027-10-31T02:50+02:00', '2027-10-31T02:10+01:00');
    expect(await listFares('2027-10-31T12:00+01:00')).toEqual([2, 1]);
  });

  it('is empty without trips', async () => {
    await driveTripsAt('2027-01-12T10:00+01:00');
    expect(await listFares('2027-01-05T10:00+01:00')).toEqual([]);
  });
});

describe('a shift across midnight', () => {
  beforeEach(() => driveTripsAt('2027-01-11T23:30+01:00', '2027-01-12T00:30+01:00'));

  it('is listed whole under today while it is active', async () => {
    expect(await listFares('2027-01-12T00:40+01:00')).toEqual([2, 1]);
  });

  it('adds nothing from after midnight to yesterday', async () => {
    expect(await listFares('2027-01-11T12:00+01:00')).toEqual([1]);
  });

  it('is split at midnight after the logout', async () => {
    await app.logOut();
    expect(await listFares('2027-01-12T00:40+01:00')).toEqual([2]);
  });

  it('has all its trips in its summary', async () => {
    const { trips } = await app.services.trips.getShiftDetail(app.getShift()!.id);
    expect(trips).toHaveLength(2);
  });
});

describe('totals', () => {
  const getTotals = async () => sumTrips(await app.listTrips());

  beforeEach(async () => {
    app = await createHarnessOnShift();
  });

  it('keep cash, card and trips closed on the meter apart', async () => {
    await app.completeTrip(10_000);
    await app.payByCard(await app.driveToPayment(20_000));
    await app.completeTripOnMeter(40_000);
    expect(await getTotals()).toMatchObject({
      tripCount: 3,
      cashMinor: 10_000,
      cardMinor: 20_000,
      closedOnMeterMinor: 40_000,
      totalMinor: 70_000,
    });
  });

  it('leave out a running trip', async () => {
    await app.startTrip();
    expect(await getTotals()).toMatchObject({ tripCount: 0, totalMinor: 0 });
  });

  it('leave out a fare that is not paid yet', async () => {
    await app.driveToPayment();
    expect((await getTotals()).totalMinor).toBe(0);
  });

  it('count a fare once when a refund is due', async () => {
    const bank = app.phone.paymentApps.bank_mpos;
    const tripId = await app.driveToPayment(20_000);
    bank.nextOutcome = 'chargedButCancelled';
    await app.payByCard(tripId);
    await app.payCash(tripId);
    bank.deliverTrueResult();
    await app.settle();
    expect(await getTotals()).toMatchObject({ cashMinor: 20_000, totalMinor: 20_000 });
  });
});
