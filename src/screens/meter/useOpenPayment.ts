// Opens Payment by itself, but only once for each trip, so that Back stays on Meter.

import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useOpenPayment(): (tripId: string) => void {
  const navigation = useAppNavigation();
  const openedTripIds = useRef(new Set<string>());
  return useCallback(
    tripId => {
      if (openedTripIds.current.has(tripId)) return;
      openedTripIds.current.add(tripId);
      navigation.navigate('Payment', { tripId });
    },
    [navigation],
  );
}
