// The drivers on this phone, kept current.

import { useCallback } from 'react';
import { useServices } from '../context/RuntimeContext';
import { useQuery } from './useQuery';

export function useDrivers() {
  const { drivers } = useServices();
  return useQuery(useCallback(() => drivers.listDrivers(), [drivers]));
}

/** The data is null for a null `driverId` and for a deleted driver. */
export function useDriver(driverId: string | null) {
  const { drivers } = useServices();
  return useQuery(useCallback(() => drivers.findDriver(driverId), [drivers, driverId]));
}
