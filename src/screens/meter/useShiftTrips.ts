// The shift's stored trips, and which of them the meter is on or has just closed.

import { useAppStore } from '../../context/RuntimeContext';
import type { MeterState } from '../../domain/meterStatus';
import type { Trip } from '../../domain/types';
import { useShiftDetail } from '../../hooks/useShiftDetail';

function getStoredState(trip: Trip | undefined): MeterState {
  if (!trip) return 'free';
  if (trip.endAt !== null) return 'payment';
  return trip.state === 'occupied' ? 'occupied' : 'stopped';
}

/** Until the meter answers after a launch, `state` is the last one that was stored. */
export function useShiftTrips(shiftId: string) {
  const query = useShiftDetail(shiftId);
  const trips = query.data?.trips ?? [];
  const meterState = useAppStore('meter', ({ status }) => status?.state);
  const currentStart = useAppStore('meter', ({ status }) => status?.currentTrip?.startedAt);
  const lastStart = useAppStore('meter', ({ status }) => status?.lastTrip?.startedAt);

  // The meter's clock can be set back, so the newest start time need not be the current trip's.
  const openTrip = trips.find(
    trip => trip.settlement === null && (!meterState || trip.startAt === currentStart),
  );
  const lastTrip = trips.find(
    trip => trip.settlement !== null && (!meterState || trip.startAt === lastStart),
  );
  return { query, trips, openTrip, lastTrip, state: meterState ?? getStoredState(openTrip) };
}
