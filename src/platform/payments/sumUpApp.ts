// The second provider's `PaymentApp`, on both operating systems.

import type { Linking } from 'react-native';
import { SUMUP } from '../../config/paymentApps';
import type { PaymentAppWithSignIn } from '../../services/payments/PaymentApp';
import type { PhoneOs } from '../PhoneOs';
import { createResultMethods, type ResultInbox } from './resultInbox';
import { buildPaymentUrl, parseCallbackUrl } from './sumUpProtocol';

export type UrlOpener = Pick<Linking, 'canOpenURL' | 'openURL'>;

interface SumUpOptions {
  os: PhoneOs;
  /** Empty when the build has no key. */
  affiliateKey: string;
  linking: UrlOpener;
  inbox: ResultInbox;
  openSignIn(): Promise<void>;
}

export function createSumUpApp(options: SumUpOptions): PaymentAppWithSignIn {
  const { os, affiliateKey, linking, inbox, openSignIn } = options;
  return {
    ...createResultMethods(inbox, parseCallbackUrl),
    openSignIn,

    async getAvailability() {
      if (affiliateKey === '') return 'notConfigured';
      return (await linking.canOpenURL(SUMUP.paymentUrl)) ? 'available' : 'notInstalled';
    },

    async startPayment(request) {
      await linking.openURL(buildPaymentUrl(request, affiliateKey, os));
    },

    // The URL scheme has no status query.
    queryApproval: async () => null,
  };
}
