// Sample data, written to both the phone's database and the meter's memory.

import type { Database } from '../../src/database/Database';
import { listDrivers, saveDriver } from '../../src/database/drivers';
import { savePairedMeter, setLogCursor } from '../../src/database/meters';
import { savePayment } from '../../src/database/payments';
import { saveShift } from '../../src/database/shifts';
import { saveEndpoint, saveMeteredTrip } from '../../src/database/trips';
import type { MeterTrip, Settlement } from '../../src/domain/meterStatus';
import { createSignature } from '../../src/domain/signature/bitmap';
import type { Payment, TripState } from '../../src/domain/types';
import type { Simulation } from '../createSimulation';
import { EVROPSKA, LANDMARKS, OLD_TOWN_SQUARE, type Landmark } from '../fakes/fakeGeocoder';
import { TEST_AUTH_CODE } from '../fakes/FakePaymentApp';
import { createSampleStrokes } from '../sampleSignature';
import { JANA, PETR } from '../testLogins';

type SeedTarget = Pick<Simulation, 'meter'> & { database: Database };

const MINUTE_MS = 60_000;
const METER_ID = 'sample-meter';
const SHIFT_ID = 'sample-shift';

export const LONG_NAME = 'Maxmiliána Kristýna Štěpánková-Dvořáčková z Horních Počernic';

export async function seedDrivers({ database, meter }: SeedTarget, janaName = JANA.name) {
  const createdAt = meter.core.getTime();
  const signature = createSignature(createSampleStrokes());
  await database.write(async sql => {
    await saveDriver(sql, { ...JANA, id: 'sample-jana', name: janaName, signature, createdAt });
    await saveDriver(sql, { ...PETR, id: 'sample-petr', signature: null, createdAt });
  });
}

export async function seedPairedMeter({ database, meter }: SeedTarget) {
  const fields = {
    id: METER_ID,
    firmware: 'EU 005',
    apiEnabled: true,
    lastConnectedAt: meter.core.getTime(),
  };
  await database.write(sql => savePairedMeter(sql, { ...meter.module, ...fields }, null));
}

/** Jana is logged in, since `minutesAgo`, on the paired meter. */
export async function seedShift(
  target: SeedTarget,
  { driverName = JANA.name, minutesAgo = 510 } = {},
) {
  const { core } = target.meter;
  await seedDrivers(target, driverName);
  await seedPairedMeter(target);
  const session = {
    meterDriverId: JANA.meterDriverId,
    startedAt: core.getTime() - minutesAgo * MINUTE_MS,
  };
  core.memory.session = session;
  await target.database.write(async sql => {
    const driver = (await listDrivers(sql)).find(
      entry => entry.meterDriverId === JANA.meterDriverId,
    )!;
    const owner = { meterId: METER_ID, driverId: driver.id, driverName };
    await saveShift(sql, { id: SHIFT_ID, ...owner, ...session, endedAt: null, state: 'active' });
  });
}

export interface SampleTrip {
  minutesAgo: number;
  durationS: number;
  distanceM: number;
  fareMinor: number;
  pickup: Landmark | null;
  destination: Landmark | null;
  /** `payment` awaits payment; a settlement is a closed trip. */
  stage: 'occupied' | 'stopped' | 'payment' | Settlement;
  isPrinted: boolean;
  payments: Partial<Payment>[];
}

export const CASH: Partial<Payment> = { method: 'cash', statusSource: 'driver' };
export const CARD: Partial<Payment> = { authCode: TEST_AUTH_CODE };
export const PENDING: Partial<Payment> = { status: 'pending', statusSource: null };

const DEFAULT_TRIP: SampleTrip = {
  minutesAgo: 14,
  durationS: 848,
  distanceM: 5250,
  fareMinor: 34_800,
  pickup: OLD_TOWN_SQUARE,
  destination: EVROPSKA,
  stage: 'payment',
  isPrinted: false,
  payments: [],
};

function addToMeter({ meter: { core } }: SeedTarget, sample: SampleTrip): MeterTrip {
  const { minutesAgo, durationS, distanceM, fareMinor, stage } = sample;
  const isRunning = stage === 'occupied' || stage === 'stopped';
  const isOpen = isRunning || stage === 'payment';
  const startedAt = core.getTime() - minutesAgo * MINUTE_MS;
  const trip: MeterTrip = {
    tripNo: core.memory.nextTripNo++,
    session: core.memory.session!,
    tariff: 1,
    startedAt,
    endedAt: isRunning ? null : startedAt + durationS * 1000,
    fareMinor,
    distanceM,
    durationS,
    settlement: isOpen ? null : stage,
  };
  if (isOpen)
    core.memory = { ...core.memory, state: stage, currentTrip: trip, countedUntil: core.getTime() };
  else core.memory.log.push(trip);
  return trip;
}

/** Adds a trip to the seeded shift. Its payments have the IDs `<trip number>-<index>`. */
export async function seedTrip(
  target: SeedTarget,
  fields: Partial<SampleTrip> = {},
): Promise<MeterTrip> {
  const sample = { ...DEFAULT_TRIP, ...fields };
  const trip = addToMeter(target, sample);
  const id = String(trip.tripNo);
  const openState: TripState = sample.stage === 'occupied' ? 'occupied' : 'stopped';
  const closedState: TripState = sample.isPrinted ? 'printed' : 'paid';

  await target.database.write(async sql => {
    const identity = { id, meterId: METER_ID, shiftId: SHIFT_ID, meterTripNo: trip.tripNo };
    const state = trip.settlement ? closedState : openState;
    await saveMeteredTrip(sql, {
      ...trip,
      ...identity,
      state,
      startAt: trip.startedAt,
      endAt: trip.endedAt,
    });
    if (sample.pickup) await saveEndpoint(sql, id, 'pickup', { ...sample.pickup, isEdited: false });
    if (sample.destination && trip.endedAt)
      await saveEndpoint(sql, id, 'destination', { ...sample.destination, isEdited: false });
    if (trip.settlement) await setLogCursor(sql, METER_ID, trip);
    for (const [index, payment] of sample.payments.entries()) {
      await savePayment(sql, {
        id: `${id}-${index}`,
        tripId: id,
        method: 'bank_mpos',
        amountMinor: trip.fareMinor,
        status: 'approved',
        statusSource: 'paymentApp',
        authCode: null,
        terminalRef: null,
        failureCause: null,
        failureMessage: null,
        notice: null,
        at: trip.endedAt ?? trip.startedAt,
        ...payment,
      });
    }
  });
  return trip;
}

/** Minutes ago, crowns and how each was closed. */
const MORNING_TRIPS: [number, number, Settlement][] = [
  [480, 412, 'card'],
  [425, 198, 'cash'],
  [370, 709, 'card'],
  [318, 231, 'card'],
  [270, 286, 'meter'],
  [192, 764, 'card'],
  [140, 380, 'cash'],
  [97, 412, 'cash'],
  [51, 250, 'cash'],
];

/** A shift with nine closed trips. The last was paid in cash and is not printed. */
export async function seedBusyShift(target: SeedTarget, driverName?: string) {
  await seedShift(target, { driverName });
  for (const [index, [minutesAgo, crowns, stage]] of MORNING_TRIPS.entries()) {
    await seedTrip(target, {
      minutesAgo,
      stage,
      fareMinor: crowns * 100,
      distanceM: (crowns - 60) * 19,
      durationS: Math.round((crowns - 60) * 2.7),
      pickup: LANDMARKS[(index + 2) % LANDMARKS.length],
      destination: index === 7 ? null : LANDMARKS[(index + 5) % LANDMARKS.length],
      isPrinted: stage === 'card',
      payments: { card: [CARD], cash: [CASH], meter: [], noCharge: [] }[stage],
    });
  }
}

/** A busy shift followed by one more trip. */
export function createTripSeed(fields: Partial<SampleTrip> = {}, driverName?: string) {
  return async (target: SeedTarget) => {
    await seedBusyShift(target, driverName);
    return seedTrip(target, fields);
  };
}

export const LONG_TRIP: Partial<SampleTrip> = {
  minutesAgo: 235,
  durationS: 14_048,
  distanceM: 412_300,
  fareMinor: 1_234_550,
  pickup: {
    ...OLD_TOWN_SQUARE,
    address: { street: 'nábřeží Kapitána Jaroše u Štefánikova mo', houseNumber: '1000/7a' },
  },
};
