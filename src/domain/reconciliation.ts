// Computes the changes that bring stored shifts and trips in line with a meter status.

import {
  getTripKey,
  isSameTrip,
  type MeterSession,
  type MeterStatus,
  type MeterTrip,
  type TripKey,
} from './meterStatus';
import type { Driver, EndpointKind, MeteredTrip, Shift, TripState } from './types';

export interface StoredRecords {
  meterId: string;
  /** The newest log entry up to which every trip since pairing is stored. */
  logCursor: TripKey | null;
  drivers: Pick<Driver, 'id' | 'name' | 'meterDriverId'>[];
  /** The active shift, and the shifts of the sessions that the meter reports. */
  shifts: Shift[];
  /** The unsettled trips, and the trips that the meter reports. */
  trips: MeteredTrip[];
}

/** A trip start or end that was not stored before. */
export interface TripTransition {
  tripId: string;
  kind: EndpointKind;
  /** On the meter's clock. */
  time: number;
}

export interface ReconciliationPlan {
  logCursor: TripKey | null;
  /** Closed shifts precede the active one, so that two are never active at once. */
  shifts: Shift[];
  trips: MeteredTrip[];
  transitions: TripTransition[];
}

export function closeShift(shift: Shift, time: number): Shift {
  return { ...shift, state: 'closed', endedAt: Math.max(time, shift.startedAt) };
}

/** Closes a trip that the meter will not report again, keeping its last stored figures. */
export function closeAbandonedTrip(trip: MeteredTrip): MeteredTrip {
  const endAt = trip.endAt ?? trip.startAt + trip.durationS * 1000;
  return { ...trip, state: 'paid', settlement: 'meter', endAt };
}

function isShiftOf(shift: Shift, session: MeterSession | null): boolean {
  return shift.meterDriverId === session?.meterDriverId && shift.startedAt === session.startedAt;
}

function getTripState(status: MeterStatus, reported: MeterTrip, stored?: MeteredTrip): TripState {
  if (reported.settlement !== null) return stored?.state === 'printed' ? 'printed' : 'paid';
  return status.state === 'occupied' ? 'occupied' : 'stopped';
}

function planShifts(
  stored: StoredRecords,
  status: MeterStatus,
  reportedTrips: MeterTrip[],
  createId: () => string,
): Shift[] {
  const shifts = [...stored.shifts];
  for (const session of [...reportedTrips.map(trip => trip.session), status.session]) {
    if (!session || shifts.some(shift => isShiftOf(shift, session))) continue;
    const driver = stored.drivers.find(entry => entry.meterDriverId === session.meterDriverId);
    shifts.push({
      id: createId(),
      meterId: stored.meterId,
      driverId: driver?.id ?? null,
      driverName: driver?.name ?? null,
      meterDriverId: session.meterDriverId,
      startedAt: session.startedAt,
      endedAt: session.startedAt,
      state: 'closed',
    });
  }

  const closedShifts = shifts
    .filter(shift => !isShiftOf(shift, status.session))
    .map(shift => {
      const logoutTime = shift.endedAt ?? status.session?.startedAt ?? status.time;
      const tripEndTimes = reportedTrips
        .filter(trip => isShiftOf(shift, trip.session))
        .map(trip => trip.endedAt ?? trip.startedAt);
      return closeShift(shift, Math.max(logoutTime, ...tripEndTimes));
    });
  const activeShift = shifts.find(shift => isShiftOf(shift, status.session));
  return activeShift
    ? [...closedShifts, { ...activeShift, state: 'active', endedAt: null }]
    : closedShifts;
}

/** The trips to store. The log entry at `logCursor` is already stored or predates the pairing. */
export function getReportedTrips(
  status: MeterStatus,
  logCursor: TripKey | null,
  logEntry: MeterTrip | null,
): MeterTrip[] {
  const isLastTripNew = ![logCursor, logEntry].some(key => isSameTrip(key, status.lastTrip));
  const trips = [logEntry, isLastTripNew ? status.lastTrip : null, status.currentTrip];
  return trips.filter(trip => trip !== null);
}

/** `logEntry` is the entry that follows `stored.logCursor` in the meter's log, when one was read. */
export function planReconciliation(
  stored: StoredRecords,
  status: MeterStatus,
  logEntry: MeterTrip | null,
  createId: () => string,
): ReconciliationPlan {
  const reportedTrips = getReportedTrips(status, stored.logCursor, logEntry);
  const shifts = planShifts(stored, status, reportedTrips, createId);
  const trips: MeteredTrip[] = [];
  const transitions: TripTransition[] = [];

  for (const reported of reportedTrips) {
    const storedTrip = stored.trips.find(trip => isSameTrip(getTripKey(trip), reported));
    const tripId = storedTrip?.id ?? createId();
    trips.push({
      id: tripId,
      meterId: stored.meterId,
      shiftId: shifts.find(shift => isShiftOf(shift, reported.session))!.id,
      meterTripNo: reported.tripNo,
      tariff: reported.tariff,
      state: getTripState(status, reported, storedTrip),
      startAt: reported.startedAt,
      endAt: reported.endedAt,
      fareMinor: reported.fareMinor,
      distanceM: reported.distanceM,
      durationS: reported.durationS,
      settlement: reported.settlement,
    });
    if (!storedTrip) transitions.push({ tripId, kind: 'pickup', time: reported.startedAt });
    if (reported.endedAt !== null && (storedTrip?.endAt ?? null) === null) {
      transitions.push({ tripId, kind: 'destination', time: reported.endedAt });
    }
  }

  // An empty log was erased in servicing, so the cursor no longer points into it.
  const logCursor = status.lastTrip && (logEntry ?? stored.logCursor);
  if (isSameTrip(logCursor, status.lastTrip)) {
    const abandonedTrips = stored.trips.filter(
      trip => trip.settlement === null && !trips.some(planned => planned.id === trip.id),
    );
    trips.push(...abandonedTrips.map(closeAbandonedTrip));
  }
  return { logCursor, shifts, trips, transitions };
}
