// An app on the same phone that charges a card.

import type { PaymentResult, Unsubscribe } from '../../domain/types';

export type PaymentAppAvailability =
  'available' | 'notInstalled' | 'unsupportedPlatform' | 'notConfigured';

export interface PaymentRequest {
  reference: string;
  amountMinor: number;
}

export interface PaymentApp {
  getAvailability(): Promise<PaymentAppAvailability>;
  /** Resolves once the payment app is opened. Rejects only when it was not opened. */
  startPayment(request: PaymentRequest): Promise<void>;
  /** Returns every result that has not been acknowledged, also from before a restart. */
  readResults(): Promise<PaymentResult[]>;
  /** Removes one result that `readResults` returned. Called after the result is committed. */
  acknowledgeResult(result: PaymentResult): Promise<void>;
  /** Signals that `readResults` has something new. */
  onResult(listener: () => void): Unsubscribe;
  /** Asks the payment app about a reference. Null when it cannot prove an approval. */
  queryApproval(reference: string): Promise<PaymentResult | null>;
}

export interface PaymentAppWithSignIn extends PaymentApp {
  /** Opens the provider's app, where signing in and out happens. */
  openSignIn(): Promise<void>;
}

export interface PaymentApps {
  bank_mpos: PaymentApp;
  provider2: PaymentAppWithSignIn;
}
