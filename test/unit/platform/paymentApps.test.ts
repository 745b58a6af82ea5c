// The two payment apps over each operating system's native side.

import { createAndroidPaymentApps } from '../../../src/platform/payments/androidPaymentApps';
import { createIosPaymentApps } from '../../../src/platform/payments/iosPaymentApps';

const REQUEST = { reference: 'ref-1', amountMinor: 25_000 };
const SUCCESS_URL = 'fiakr://sumup/ref-1?smp-status=success';
const FAILURE_URL = 'fiakr://sumup/ref-1?smp-status=failed';
const APPROVAL_ENTRY = JSON.stringify({
  reference: 'ref-1',
  resultCode: -1,
  transaction: { responseCode: 'OK', authCode: 'A1B2C3', transactionId: 'ref-1' },
});

function createLinking() {
  return { canOpenURL: jest.fn(async () => true), openURL: jest.fn(async () => {}) };
}

function createAndroid({ affiliateKey = 'key', callbackUrls = [] } = {}) {
  const inboxes = { switchio: [], sumup: callbackUrls };
  const listeners = new Set();
  const handoff = {
    getSumUpAffiliateKey: () => affiliateKey,
    canStartActivity: jest.fn(async () => true),
    startPayment: jest.fn(async () => {}),
    startQuery: jest.fn(async () => APPROVAL_ENTRY),
    openApp: jest.fn(async () => {}),
    readInbox: async name => inboxes[name],
    async removeFromInbox(name, entry) {
      inboxes[name] = inboxes[name].filter(candidate => candidate !== entry);
    },
    onInboxEntry(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  function addEntry(name, entry) {
    inboxes[name] = [...inboxes[name], entry];
    listeners.forEach(listener => listener(name));
  }
  const linking = createLinking();
  return {
    ...createAndroidPaymentApps(handoff, linking),
    handoff,
    linking,
    addEntry,
    addCallback: url => addEntry('sumup', url),
    getStoredCallbacks: () => inboxes.sumup,
  };
}

function createIos({ affiliateKey = 'key', callbackUrls } = {}) {
  const values = { SumUpAffiliateKey: affiliateKey, SumUpCallbackURLs: callbackUrls };
  const watchers = [];
  const userDefaults = {
    get: key => values[key],
    set: changes => Object.assign(values, changes),
    watchKeys: (_key, callback) => watchers.push(callback) - 1,
    clearWatch: watchId => (watchers[watchId] = null),
  };
  const linking = createLinking();
  return {
    ...createIosPaymentApps(userDefaults, linking),
    linking,
    addCallback(url) {
      values.SumUpCallbackURLs = [...(values.SumUpCallbackURLs ?? []), url];
      watchers.forEach(callback => callback?.());
    },
    getStoredCallbacks: () => values.SumUpCallbackURLs,
  };
}

describe.each([
  ['Android', createAndroid],
  ['iOS', createIos],
])('the second provider on %s', (_os, createApps) => {
  test('is not configured without an affiliate key', async () => {
    const { provider2 } = createApps({ affiliateKey: '' });
    expect(await provider2.getAvailability()).toBe('notConfigured');
  });

  test.each([
    [true, 'available'],
    [false, 'notInstalled'],
  ])('when canOpenURL is %s, is %s', async (canOpen, expected) => {
    const { provider2, linking } = createApps();
    linking.canOpenURL.mockResolvedValue(canOpen);
    expect(await provider2.getAvailability()).toBe(expected);
  });

  test("opens the payment URL with the build's key", async () => {
    const { provider2, linking } = createApps();
    await provider2.startPayment(REQUEST);
    expect(linking.openURL.mock.calls[0][0]).toMatch('sumupmerchant://pay/1.0?affiliate-key=key&');
  });

  test('rejects when the app was not opened', async () => {
    const { provider2, linking } = createApps();
    linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await expect(provider2.startPayment(REQUEST)).rejects.toThrow('Unable to open URL');
  });

  test('has no results on a new installation', async () => {
    expect(await createApps().provider2.readResults()).toEqual([]);
  });

  test('keeps a callback from before the start until it is acknowledged', async () => {
    const { provider2 } = createApps({ callbackUrls: [SUCCESS_URL] });
    await provider2.readResults();
    const results = await provider2.readResults();
    expect(results).toEqual([{ reference: 'ref-1', status: 'approved' }]);

    await provider2.acknowledgeResult(results[0]);
    expect(await provider2.readResults()).toEqual([]);
  });

  test('acknowledging a failure keeps a later approval of the same payment', async () => {
    const { provider2, addCallback, getStoredCallbacks } = createApps();
    addCallback(FAILURE_URL);
    const [failure] = await provider2.readResults();
    addCallback(SUCCESS_URL);
    await provider2.acknowledgeResult(failure);
    expect(getStoredCallbacks()).toEqual([SUCCESS_URL]);
  });

  test('deletes a callback without a reference', async () => {
    const { provider2, getStoredCallbacks } = createApps({ callbackUrls: ['fiakr://sumup'] });
    await provider2.readResults();
    expect(getStoredCallbacks()).toEqual([]);
  });

  test('signals a callback until unsubscribed', () => {
    const { provider2, addCallback } = createApps();
    const listener = jest.fn();
    const unsubscribe = provider2.onResult(listener);
    addCallback(FAILURE_URL);
    unsubscribe();
    addCallback(SUCCESS_URL);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('sign-in', () => {
  test("launches the provider's package on Android", async () => {
    const { provider2, handoff } = createAndroid();
    await provider2.openSignIn();
    expect(handoff.openApp).toHaveBeenCalledWith('com.kaching.merchant');
  });

  test("opens the provider's scheme on iOS", async () => {
    const { provider2, linking } = createIos();
    await provider2.openSignIn();
    expect(linking.openURL).toHaveBeenCalledWith('sumupmerchant://');
  });
});

describe("the bank's app", () => {
  test('is unsupported on iOS', async () => {
    expect(await createIos().bank_mpos.getAvailability()).toBe('unsupportedPlatform');
  });

  test('is not installed when no activity handles the intent', async () => {
    const { bank_mpos, handoff } = createAndroid();
    handoff.canStartActivity.mockResolvedValue(false);
    expect(await bank_mpos.getAvailability()).toBe('notInstalled');
  });

  test('is started with the reference that its result will be stored under', async () => {
    const { bank_mpos, handoff } = createAndroid();
    await bank_mpos.startPayment(REQUEST);
    expect(handoff.startPayment.mock.calls).toEqual([
      ['switchio.pay.ECR', expect.stringContaining('/v8/payment?data='), 'ref-1'],
    ]);
  });

  test('receives only the entries of its own inbox', async () => {
    const { bank_mpos, addEntry } = createAndroid();
    const listener = jest.fn();
    bank_mpos.onResult(listener);
    addEntry('sumup', FAILURE_URL);
    addEntry('switchio', APPROVAL_ENTRY);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(await bank_mpos.readResults()).toMatchObject([{ authCode: 'A1B2C3' }]);
  });

  test('confirms an approval through the status query', async () => {
    const { bank_mpos, handoff } = createAndroid();
    expect(await bank_mpos.queryApproval('ref-1')).toMatchObject({ status: 'approved' });
    expect(handoff.startQuery.mock.calls[0][1]).toMatch('/v8/get_transaction?data=');
  });

  test('a query that cannot start proves nothing', async () => {
    const { bank_mpos, handoff } = createAndroid();
    handoff.startQuery.mockRejectedValue(new Error('No activity'));
    expect(await bank_mpos.queryApproval('ref-1')).toBeNull();
  });
});
