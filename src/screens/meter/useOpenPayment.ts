// Opens Payment once for each trip that comes to need it.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useOpenPayment(tripId: string | undefined): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const openedTripIds = useRef(new Set<string>());
  useEffect(() => {
    if (!tripId || !isFocused || openedTripIds.current.has(tripId)) return;
    openedTripIds.current.add(tripId);
    navigation.navigate('Payment', { tripId });
  }, [isFocused, navigation, tripId]);
}
