// Requests and callbacks of the second provider.

import { buildPaymentUrl, parseCallbackUrl } from '../../../src/platform/payments/sumUpProtocol';

const reference = 'ref-1';
const CALLBACK_URL = 'fiakr://sumup/ref-1';
const SHARED_PARAMETERS = {
  'affiliate-key': 'key&1',
  currency: 'CZK',
  'foreign-tx-id': reference,
  'skip-screen-success': 'true',
};

function getRequestParameters(os, amountMinor = 25_000) {
  const url = new URL(buildPaymentUrl({ reference, amountMinor }, 'key&1', os));
  return Object.fromEntries(url.searchParams);
}

test('builds the Android request', () => {
  expect(getRequestParameters('android')).toEqual({
    ...SHARED_PARAMETERS,
    total: '250.00',
    'app-id': 'app.fiakr.driver',
    callback: CALLBACK_URL,
  });
});

test('builds the iOS request', () => {
  expect(getRequestParameters('ios')).toEqual({
    ...SHARED_PARAMETERS,
    amount: '250.00',
    callbacksuccess: CALLBACK_URL,
    callbackfail: CALLBACK_URL,
  });
});

test.each([
  [5, '0.05'],
  [1_005, '10.05'],
  [9_999_999, '99999.99'],
])('sends %d haléře as %s', (amountMinor, expectedAmount) => {
  expect(getRequestParameters('ios', amountMinor).amount).toBe(expectedAmount);
});

test.each([
  ['smp-status=success&smp-tx-code=TX9', { status: 'approved', terminalRef: 'TX9' }],
  ['smp-status=failed', { status: 'declined' }],
  ['smp-status=failed&smp-failure-cause=transaction-failed', { status: 'declined' }],
  ['smp-status=invalidstate', { status: 'error', failureCause: 'terminalNotReady' }],
  ['smp-status=processing', { status: 'unknown' }],
  ['smp-status=failed&smp-status=success', { status: 'unknown' }],
  ['', { status: 'unknown' }],
])('parses the callback ?%s', (query, expected) => {
  expect(parseCallbackUrl(`${CALLBACK_URL}?${query}`)).toEqual({ reference, ...expected });
});

test.each([
  ['geolocation-required', 'locationRequired'],
  ['invalid-param', 'invalidRequest'],
  ['invalid-token', 'signInRequired'],
])('reports the cause %s as an error', (cause, failureCause) => {
  const url = `${CALLBACK_URL}?smp-status=failed&smp-failure-cause=${cause}`;
  expect(parseCallbackUrl(url)).toEqual({ reference, status: 'error', failureCause });
});

test.each([
  ['Platba+zam%C3%ADtnuta', 'Platba zamítnuta'],
  ['007', '007'],
  ['100%', '100%'],
])('keeps the message %s as text', (encodedMessage, expectedMessage) => {
  const url = `${CALLBACK_URL}?smp-status=failed&smp-message=${encodedMessage}`;
  expect(parseCallbackUrl(url).failureMessage).toBe(expectedMessage);
});

test.each(['fiakr://sumup/?smp-status=success', 'fiakr://other/ref-1?smp-status=success', ''])(
  'ignores the URL "%s"',
  url => {
    expect(parseCallbackUrl(url)).toBeNull();
  },
);
