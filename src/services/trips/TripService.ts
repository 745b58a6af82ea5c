// Queries over stored trips and shifts.

import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { findDriver } from '../../database/drivers';
import { findActiveShift, getShift } from '../../database/shifts';
import { getTrip, listShiftTrips, listTripsInRange } from '../../database/trips';
import type { Shift, Signature, TripWithPayments } from '../../domain/types';
import type { ServiceContext } from '../ServiceContext';

export interface TripDetail {
  trip: TripWithPayments;
  shift: Shift;
  /** The present signature of the trip's driver. */
  signature: Signature | null;
}

export class TripService {
  constructor(private readonly context: ServiceContext) {}

  /** Lists the local day that contains `time`, newest first. Today includes the active shift. */
  listTripsOfDay(time: number): Promise<TripWithPayments[]> {
    const { clock, database } = this.context;
    const dayStart = startOfDay(time);
    return database.read(async sql => {
      const shift = isSameDay(time, clock.getTime()) ? await findActiveShift(sql) : null;
      const dayEnd = addDays(dayStart, 1);
      return listTripsInRange(sql, dayStart.getTime(), dayEnd.getTime(), shift?.id ?? null);
    });
  }

  getShiftDetail(shiftId: string): Promise<{ shift: Shift; trips: TripWithPayments[] }> {
    return this.context.database.read(async sql => ({
      shift: await getShift(sql, shiftId),
      trips: await listShiftTrips(sql, shiftId),
    }));
  }

  getTripDetail(tripId: string): Promise<TripDetail> {
    return this.context.database.read(async sql => {
      const trip = await getTrip(sql, tripId);
      const shift = await getShift(sql, trip.shiftId);
      const driver = await findDriver(sql, shift.driverId);
      return { trip, shift, signature: driver?.signature ?? null };
    });
  }
}
