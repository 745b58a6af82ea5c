// Whether a payment route can take a card. Undefined while that is being checked.

import { useCallback } from 'react';
import { useAppStore, useServices } from '../context/RuntimeContext';
import type { Settings } from '../domain/settings';
import type { RouteAvailability } from '../services/payments/PaymentRoutes';
import { useQuery } from './useQuery';

export function useRouteAvailability(
  route: Settings['paymentRoute'],
): RouteAvailability | undefined {
  const { routes } = useServices();
  const isSignedIn = useAppStore('settings', settings => settings.provider2SignedIn);
  const query = useQuery(
    useCallback(
      async () => (route === 'none' ? 'notConfigured' : routes.getAvailability(route, isSignedIn)),
      [routes, route, isSignedIn],
    ),
  );
  return query.hasFailed ? 'notInstalled' : query.data;
}
