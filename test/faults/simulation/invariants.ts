// The invariants that hold once the faults have stopped. Each message starts with its number.

import assert from 'node:assert/strict';
import { TEST_DRIVERS, RELIEF_DRIVER } from '../../../dev/testLogins';
import { getShift } from '../../../src/database/shifts';
import { listTripsInRange } from '../../../src/database/trips';
import { formatDegrees } from '../../../src/domain/address';
import { getTripKey, isSameTrip } from '../../../src/domain/meterStatus';
import { getPaymentStatus, getSettlingPayment } from '../../../src/domain/tripPayments';
import type { TripWithPayments } from '../../../src/domain/types';
import { isPrintJobActive } from '../../../src/stores/activityStores';
import type { ShiftMonitor } from './ShiftMonitor';
import type { SimulatedDriver } from './SimulatedDriver';
import type { SimulatedTaxi } from './SimulatedTaxi';

/** A delayed status of 17 s and a search of 10 s, or a tap 20 s before, with the fix's own age. */
const MAX_POSITION_ERROR_MS = 35_000;
/** The heartbeat and the stale-status timer. */
const IDLE_TIMER_COUNT = 2;

export function listAllTrips({ sql }: SimulatedTaxi): Promise<TripWithPayments[]> {
  return listTripsInRange(sql, 0, Number.MAX_SAFE_INTEGER, null);
}

/** 1. Every trip on the meter is stored exactly once, with its fare, distance and driver. */
export async function checkTrips(taxi: SimulatedTaxi, trips: TripWithPayments[]): Promise<void> {
  const { log, currentTrip } = taxi.meter.core.memory;
  const meterTrips = currentTrip ? [...log, currentTrip] : log;
  assert.equal(trips.length, meterTrips.length, '1: the number of stored trips');
  for (const expected of meterTrips) {
    const label = `trip ${expected.tripNo}`;
    const trip = trips.find(entry => isSameTrip(getTripKey(entry), expected));
    assert.ok(trip, `1: ${label} is not stored`);
    const { meterDriverId, startedAt, driverName } = await getShift(taxi.sql, trip.shiftId);
    const driver = TEST_DRIVERS.find(entry => entry.meterDriverId === meterDriverId);
    assert.deepEqual({ meterDriverId, startedAt }, expected.session, `1: the login of ${label}`);
    assert.equal(driverName, driver === RELIEF_DRIVER ? null : driver?.name, `1: ${label} driver`);
    assert.deepEqual(
      [trip.tariff, trip.endAt, trip.settlement],
      [expected.tariff, expected.endedAt, expected.settlement],
      `1: the tariff, end and settlement of ${label}`,
    );
    // A fare tick is not stored, so a running trip has the figures of its last transition.
    if (expected === currentTrip && taxi.meter.core.memory.state === 'occupied') continue;
    assert.deepEqual(
      [trip.fareMinor, trip.distanceM, trip.durationS],
      [expected.fareMinor, expected.distanceM, expected.durationS],
      `1: the fare, distance and duration of ${label}`,
    );
  }
}

/** 1. The meter holds each stored location, and each position is that of its own transition. */
export function checkEndpoints(taxi: SimulatedTaxi, trips: TripWithPayments[]): void {
  for (const trip of trips) {
    for (const kind of ['pickup', 'destination'] as const) {
      const label = `the ${kind} of trip ${trip.meterTripNo}`;
      const { address, coordinates } = trip[kind];
      const sent = taxi.meter.printer.getAnnotations(getTripKey(trip))[kind];
      assert.deepEqual(
        [sent?.latitude ?? '', sent?.street ?? '', sent?.houseNumber ?? ''],
        [
          coordinates ? formatDegrees(coordinates.latitude) : '',
          address?.street ?? '',
          address?.houseNumber ?? '',
        ],
        `1: the meter's copy of ${label}`,
      );
      if (!coordinates) continue;
      const transitionTime = kind === 'pickup' ? trip.startAt : trip.endAt!;
      const errorMs = taxi.getTimeAtPosition(coordinates) - transitionTime;
      assert.ok(Math.abs(errorMs) <= MAX_POSITION_ERROR_MS, `1: ${label} is ${errorMs} ms off`);
    }
  }
}

/** 2. No trip is charged twice without the driver being shown it, and no approval is lost. */
export function checkPayments(
  { meter, paymentApp }: SimulatedTaxi,
  driver: SimulatedDriver,
  trips: TripWithPayments[],
): void {
  const payments = trips.flatMap(trip => trip.payments);
  for (const { reference, amountMinor } of paymentApp.requests) {
    const payment = payments.find(entry => entry.id === reference);
    assert.ok(payment, `2: the payment app was opened for ${reference}, which is not stored`);
    assert.equal(amountMinor, payment.amountMinor, `2: the amount of ${reference}`);
  }
  for (const trip of trips) {
    const label = `trip ${trip.meterTripNo}`;
    for (const { id, method, status, statusSource, amountMinor } of trip.payments) {
      assert.equal(amountMinor, trip.fareMinor, `2: the amount of ${id} against the fare`);
      // Nothing can contradict the driver about a request that never reached the payment app.
      const isRequested = paymentApp.requests.some(request => request.reference === id);
      if (method === 'cash' || (!isRequested && statusSource === 'driver')) continue;
      const chargeCount = paymentApp.charges.filter(charge => charge.reference === id).length;
      assert.equal(chargeCount, Number(status === 'approved'), `2: charges of ${status} ${id}`);
    }
    if (trip.payments.filter(payment => payment.status === 'approved').length > 1) {
      const isShown = driver.shownNotices.some(
        payment => payment.tripId === trip.id && payment.status === 'approved',
      );
      assert.ok(isShown, `2: ${label} was paid twice without a notice`);
      assert.equal(getPaymentStatus(trip), 'refundDue', `2: the status of ${label}`);
    }
    if (getSettlingPayment(trip.payments)) {
      const { confirmation } = meter.printer.getAnnotations(getTripKey(trip));
      assert.equal(confirmation?.amountMinor, trip.fareMinor, `2: the confirmation of ${label}`);
    }
  }
}

/** 3 and 4. No print request yields two papers, and a trip is printed only with a paper. */
export function checkPapers(
  { meter, setup }: SimulatedTaxi,
  monitor: ShiftMonitor,
  trips: TripWithPayments[],
): void {
  for (const trip of trips) {
    const key = getTripKey(trip);
    const label = `trip ${trip.meterTripNo}`;
    const hasReceipt = meter.printer.papers.some(
      ({ request }) => request.document === 'receipt' && isSameTrip(request.trip, key),
    );
    assert.ok(hasReceipt || trip.state !== 'printed', `4: ${label} is printed without a paper`);
    if (!setup.suppressesDuplicates) continue;
    const cardCount = trip.payments.filter(payment => payment.method !== 'cash').length;
    const paperCount = monitor.automaticPrints.filter(other => isSameTrip(other, key)).length;
    assert.ok(paperCount <= cardCount, `3: ${label} has a paper that nobody asked for`);
  }
}

/** 4 and 5. The app equals the meter, at most one shift is active and the outbox is empty. */
export async function checkAgreement({ app, meter, sql }: SimulatedTaxi): Promise<void> {
  const { link, status } = app.stores.meter.getState();
  const { revision, session, state } = meter.core.memory;
  assert.deepEqual([link, status?.revision], ['connected', revision], '4: the link and status');

  const activeShifts = await sql.execute(
    `SELECT meter_driver_id AS meterDriverId, started_at AS startedAt
     FROM shifts WHERE state = 'active'`,
  );
  assert.deepEqual(activeShifts, session ? [session] : [], '5: the active shifts');
  const { shift } = app.stores.session.getState();
  assert.deepEqual(
    shift && { meterDriverId: shift.meterDriverId, startedAt: shift.startedAt },
    session,
    '4: the shift on the screen',
  );
  const openTrips = await sql.execute('SELECT state FROM trips WHERE settlement IS NULL');
  const expectedTrips =
    state === 'free' ? [] : [{ state: state === 'payment' ? 'stopped' : state }];
  assert.deepEqual(openTrips, expectedTrips, '4: the state of the open trip');
  assert.deepEqual(await sql.execute('SELECT * FROM outbox'), [], '5: the outbox');
}

/** 6. An idle app holds only what it held after start-up. */
export function checkIdle({ app, phone }: SimulatedTaxi, idleListenerCount: number): void {
  const { control, location, payment, print } = app.stores;
  assert.equal(app.pendingCallCount, 0, '6: calls that never settled');
  assert.equal(app.clock.timerCount, IDLE_TIMER_COUNT, '6: timers of the idle app');
  assert.equal(app.listenerCount, idleListenerCount, '6: listeners of the idle app');
  assert.equal(phone.location.watcherCount, 0, '6: GPS watchers');
  assert.deepEqual(
    [control.getState().pending, payment.getState().activity, location.getState().captures],
    [null, null, []],
    '6: operations still shown in progress',
  );
  assert.ok(!isPrintJobActive(print.getState().job), '6: a print job still shown in progress');
}

/** 6. A stopped app holds nothing. */
export function checkStopped({ app, meter }: SimulatedTaxi): void {
  assert.equal(app.clock.timerCount, 0, '6: timers of the stopped app');
  assert.equal(app.fence.subscriptionCount, 0, '6: listeners of the stopped app');
  assert.ok(!meter.isConnected, '6: the stopped app is still connected');
}
