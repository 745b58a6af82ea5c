// Opens Payment by itself, but only once for each trip, so that Back stays on Meter.

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The returned function changes with the focus, so an effect that calls it runs again on focus. */
export function useOpenPayment(): (tripId: string) => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const openedTripIds = useRef(new Set<string>());
  return useCallback(
    tripId => {
      if (!isFocused || openedTripIds.current.has(tripId)) return;
      openedTripIds.current.add(tripId);
      navigation.navigate('Payment', { tripId });
    },
    [isFocused, navigation],
  );
}
