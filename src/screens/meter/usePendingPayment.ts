// A card payment that has no result yet, on any trip.

import { useCallback } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { useQuery } from '../../hooks/useQuery';

export function usePendingPayment() {
  const { payments } = useServices();
  return useQuery(useCallback(() => payments.findPendingPayment(), [payments])).data;
}
