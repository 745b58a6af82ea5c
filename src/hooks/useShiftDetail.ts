// A shift and its trips, newest first, kept current.

import { useCallback } from 'react';
import { useServices } from '../context/RuntimeContext';
import { useQuery } from './useQuery';

export function useShiftDetail(shiftId: string) {
  const { trips } = useServices();
  return useQuery(useCallback(() => trips.getShiftDetail(shiftId), [trips, shiftId]));
}
