// What the meter reports about itself. Times are Unix milliseconds on the meter's clock.

export type MeterState = 'free' | 'occupied' | 'stopped' | 'payment';

/** How a trip was closed. `meter` means without a payment confirmation from the app. */
export type Settlement = 'cash' | 'card' | 'noCharge' | 'meter';

/** Identifies a trip on one meter. The number alone does not: servicing can restart it. */
export interface TripKey {
  tripNo: number;
  startedAt: number;
}

export interface MeterSession {
  meterDriverId: number;
  startedAt: number;
}

export interface MeterTrip extends TripKey {
  session: MeterSession;
  tariff: number;
  endedAt: number | null;
  fareMinor: number;
  distanceM: number;
  durationS: number;
  settlement: Settlement | null;
}

export interface MeterStatus {
  /** Increases with every status sent on a connection, which exposes delayed frames. */
  sequence: number;
  /** Changes with every login, logout and trip transition, but not with a fare tick. */
  revision: number;
  time: number;
  state: MeterState;
  session: MeterSession | null;
  /** Null exactly when `state` is `free`. */
  currentTrip: MeterTrip | null;
  /** The newest entry of the meter's trip log. */
  lastTrip: MeterTrip | null;
}

export interface Tariff {
  number: number;
  name: string;
  boardingMinor: number;
  perKilometreMinor: number;
  perMinuteMinor: number;
}

export function isSameTrip(first: TripKey | null, second: TripKey | null): boolean {
  return first?.tripNo === second?.tripNo && first?.startedAt === second?.startedAt;
}

export function getTripKey(trip: { meterTripNo: number; startAt: number }): TripKey {
  return { tripNo: trip.meterTripNo, startedAt: trip.startAt };
}
