// Both payment apps on iOS, over the user defaults that AppDelegate.swift writes.

import type { Settings } from 'react-native';
import { z } from 'zod';
import { SUMUP } from '../../config/paymentApps';
import type { PaymentApp, PaymentApps } from '../../services/payments/PaymentApp';
import type { ResultInbox } from './resultInbox';
import { createSumUpApp, type UrlOpener } from './sumUpApp';

const AFFILIATE_KEY_DEFAULT = 'SumUpAffiliateKey';
const CALLBACK_URLS_DEFAULT = 'SumUpCallbackURLs';

const affiliateKeySchema = z.string().catch('');
const callbackUrlsSchema = z.array(z.string()).catch([]);

/** No iOS contract is known for the bank's mPOS app. */
const unsupportedBankApp: PaymentApp = {
  getAvailability: async () => 'unsupportedPlatform',
  startPayment: () => Promise.reject(new Error('The bank_mpos route is unsupported on iOS')),
  readResults: async () => [],
  acknowledgeResult: async () => {},
  onResult: () => () => {},
  queryApproval: async () => null,
};

export function createIosPaymentApps(userDefaults: Settings, linking: UrlOpener): PaymentApps {
  return {
    bank_mpos: unsupportedBankApp,
    provider2: createSumUpApp({
      os: 'ios',
      affiliateKey: affiliateKeySchema.parse(userDefaults.get(AFFILIATE_KEY_DEFAULT)),
      linking,
      inbox: createCallbackInbox(userDefaults),
      openSignIn: () => linking.openURL(SUMUP.appUrl),
    }),
  };
}

function createCallbackInbox(userDefaults: Settings): ResultInbox {
  const readUrls = () => callbackUrlsSchema.parse(userDefaults.get(CALLBACK_URLS_DEFAULT));
  return {
    read: async () => readUrls(),
    async remove(entry) {
      userDefaults.set({ [CALLBACK_URLS_DEFAULT]: readUrls().filter(url => url !== entry) });
    },
    onEntry(listener) {
      // `watchKeys` compares by identity, so it reports an array after a change to any key.
      const watchId = userDefaults.watchKeys(CALLBACK_URLS_DEFAULT, () => {
        if (readUrls().length > 0) listener();
      });
      return () => userDefaults.clearWatch(watchId);
    },
  };
}
