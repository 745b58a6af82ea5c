// One trip with its payments, driver and signature, kept current.

import { useCallback } from 'react';
import { useServices } from '../context/RuntimeContext';
import { useQuery } from './useQuery';

export function useTripDetail(tripId: string) {
  const { trips } = useServices();
  return useQuery(useCallback(() => trips.getTripDetail(tripId), [trips, tripId]));
}
