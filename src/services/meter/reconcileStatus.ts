// The one path by which a meter's shifts and trips reach the database.

import type { Database } from '../../database/Database';
import { listDriverIdentities } from '../../database/drivers';
import { getLogCursor, isMeterPaired, setLogCursor } from '../../database/meters';
import { findShiftsToReconcile, saveShift } from '../../database/shifts';
import { findTripsToReconcile, saveMeteredTrip } from '../../database/trips';
import type { MeterStatus, MeterTrip } from '../../domain/meterStatus';
import {
  getReportedTrips,
  planReconciliation,
  type TripTransition,
} from '../../domain/reconciliation';

export interface MeterReport {
  meterId: string;
  status: MeterStatus;
  logEntry: MeterTrip | null;
}

/** Applies `report` in one transaction and returns the trip starts and ends that were new. */
export function reconcileStatus(
  database: Database,
  { meterId, status, logEntry }: MeterReport,
  createId: () => string,
): Promise<TripTransition[]> {
  return database.write(async sql => {
    if (!(await isMeterPaired(sql, meterId))) return [];
    const logCursor = await getLogCursor(sql, meterId);
    const reportedTrips = getReportedTrips(status, logCursor, logEntry);
    const sessions = [status.session, ...reportedTrips.map(trip => trip.session)];
    const loginTimes = sessions.flatMap(session => (session ? [session.startedAt] : []));
    const stored = {
      meterId,
      logCursor,
      drivers: await listDriverIdentities(sql),
      shifts: await findShiftsToReconcile(sql, meterId, loginTimes),
      trips: await findTripsToReconcile(sql, meterId, reportedTrips),
    };

    const plan = planReconciliation(stored, status, logEntry, createId);
    for (const shift of plan.shifts) await saveShift(sql, shift);
    for (const trip of plan.trips) await saveMeteredTrip(sql, trip);
    await setLogCursor(sql, meterId, plan.logCursor);
    return plan.transitions;
  });
}
