// Requests and callbacks of the SumUp URL scheme.

import { parseUrl, stringifyUrl } from 'query-string';
import { APPLICATION_ID, SUMUP } from '../../config/paymentApps';
import type { PaymentFailureCause, PaymentResult } from '../../domain/types';
import type { PaymentRequest } from '../../services/payments/PaymentApp';
import type { PhoneOs } from '../PhoneOs';

/** Values of `smp-failure-cause` that are not a refusal of the card. */
const ERROR_CAUSES = new Map<string | undefined, PaymentFailureCause>([
  ['geolocation-required', 'locationRequired'],
  ['invalid-param', 'invalidRequest'],
  ['invalid-token', 'signInRequired'],
]);

export function buildPaymentUrl(
  { reference, amountMinor }: PaymentRequest,
  affiliateKey: string,
  os: PhoneOs,
): string {
  const amount = (amountMinor / 100).toFixed(2);
  // The callback URL carries the reference because SumUp appends `foreign-tx-id` only "if
  // applicable". References are UUIDs and need no escaping.
  const callback = SUMUP.callbackUrlPrefix + reference;
  const osParameters =
    os === 'android'
      ? { total: amount, 'app-id': APPLICATION_ID, callback }
      : { amount, callbacksuccess: callback, callbackfail: callback };

  return stringifyUrl({
    url: SUMUP.paymentUrl,
    query: {
      ...osParameters,
      'affiliate-key': affiliateKey,
      currency: SUMUP.currency,
      'foreign-tx-id': reference,
      'skip-screen-success': true,
    },
  });
}

/** Returns null when `callbackUrl` names no payment. The caller checks that it issued the reference. */
export function parseCallbackUrl(callbackUrl: string): PaymentResult | null {
  const { url, query } = parseUrl(callbackUrl);
  const reference = url.slice(SUMUP.callbackUrlPrefix.length);
  if (!url.startsWith(SUMUP.callbackUrlPrefix) || reference === '') return null;

  function getParameter(name: string): string | undefined {
    const value = query[name];
    return typeof value === 'string' && value !== '' ? value : undefined;
  }

  switch (getParameter('smp-status')) {
    case 'success':
      return { reference, status: 'approved', terminalRef: getParameter('smp-tx-code') };
    case 'failed': {
      const failureCause = ERROR_CAUSES.get(getParameter('smp-failure-cause'));
      return {
        reference,
        status: failureCause === undefined ? 'declined' : 'error',
        failureCause,
        failureMessage: getParameter('smp-message'),
      };
    }
    case 'invalidstate':
      return { reference, status: 'error', failureCause: 'terminalNotReady' };
    default:
      return { reference, status: 'unknown' };
  }
}
