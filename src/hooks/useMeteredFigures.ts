// A trip's fare, distance and time. Fare ticks are not stored, so a running trip's come from the meter.

import { useAppStore } from '../context/RuntimeContext';
import { getTripKey, isSameTrip } from '../domain/meterStatus';
import type { Trip } from '../domain/types';

/** `figures` is null for a running trip that the meter has not reported since launch. */
export function useMeteredFigures(trip: Trip) {
  const isRunning = trip.endAt === null;
  const liveTrip = useAppStore('meter', ({ status }) =>
    isRunning && status && isSameTrip(status.currentTrip, getTripKey(trip))
      ? status.currentTrip
      : null,
  );
  const isStale = useAppStore('meter', ({ link }) => isRunning && link !== 'connected');
  return { figures: isRunning ? liveTrip : trip, isStale };
}
