// Which payment app a card goes to, and whether it can take one.

import type { CardMethod } from '../../domain/types';
import type { ServiceContext } from '../ServiceContext';
import type { PaymentAppAvailability } from './PaymentApp';

export type RouteAvailability = PaymentAppAvailability | 'signedOut';

export class PaymentRoutes {
  constructor(private readonly context: ServiceContext) {}

  async getAvailability(
    method: CardMethod,
    isProviderSignedIn = this.context.stores.settings.getState().provider2SignedIn,
  ): Promise<RouteAvailability> {
    const availability = await this.context.paymentApps[method].getAvailability();
    const isSignedOut = method === 'provider2' && !isProviderSignedIn;
    return availability === 'available' && isSignedOut ? 'signedOut' : availability;
  }

  /** Signing in and out happens in the provider's app. Fiakr stores only the driver's answer. */
  openProviderApp(): Promise<void> {
    return this.context.paymentApps.provider2.openSignIn();
  }
}
