// Identifiers of the two payment apps. `npm run check:native` compares them with the manifests.

/** The bank's mPOS app, reached through the Switchio Pay intent. Android only. */
export const SWITCHIO = {
  intentAction: 'switchio.pay.ECR',
  paymentUrl: 'app://switchiopay/api/main/v8/payment',
  queryUrl: 'app://switchiopay/api/light/v8/get_transaction',
  /** ISO 4217 numeric code of CZK. */
  currencyCode: 203,
};

/** The second provider, reached through the SumUp URL scheme. */
export const SUMUP = {
  androidPackage: 'com.kaching.merchant',
  appUrl: 'sumupmerchant://',
  paymentUrl: 'sumupmerchant://pay/1.0',
  /** Followed by the payment's reference. */
  callbackUrlPrefix: 'fiakr://sumup/',
  currency: 'CZK',
};

/** The affiliate key is issued for this Android application ID and iOS bundle identifier. */
export const APPLICATION_ID = 'app.fiakr.driver';
