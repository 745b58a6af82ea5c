// Settings in key-value storage.

import { DEFAULT_SETTINGS, resolveLanguage } from '../../../src/domain/settings';
import { createHarness, ServiceHarness } from '../../support/serviceHarness';

const CHANGED_SETTINGS = {
  paymentRoute: 'provider2',
  provider2SignedIn: true,
  printGps: false,
  printAddress: false,
  printSignature: false,
  language: 'cs',
  appearance: 'dark',
};

let app: ServiceHarness;

const getSettings = () => app.stores.settings.getState();

async function changeAllSettings() {
  for (const [name, value] of Object.entries(CHANGED_SETTINGS)) {
    await app.services.settings.update(name, value);
  }
}

beforeEach(async () => {
  app = await createHarness();
});

it('prints everything and follows the phone at first', () => {
  expect(getSettings()).toMatchObject({
    printGps: true,
    printAddress: true,
    printSignature: true,
    language: 'system',
    appearance: 'system',
  });
});

it('keeps every setting across a restart', async () => {
  await changeAllSettings();
  await app.restartApp();
  expect(getSettings()).toEqual(CHANGED_SETTINGS);
});

it.each(['{"broken', '"klingon"', '42', 'null', ''])(
  'resets only the setting that is stored as %j',
  async storedValue => {
    await changeAllSettings();
    app.phone.keyValueStorage.items.set('settings.language', storedValue);
    await app.restartApp();
    expect(getSettings()).toEqual({ ...CHANGED_SETTINGS, language: 'system' });
  },
);

it('starts with the defaults when storage cannot be read', async () => {
  await changeAllSettings();
  jest.spyOn(app.phone.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await app.restartApp();
  expect(getSettings()).toEqual(DEFAULT_SETTINGS);
});

it('applies a change before it is stored', () => {
  void app.services.settings.update('printGps', false);
  expect(getSettings().printGps).toBe(false);
});

it('takes back a change that cannot be stored', async () => {
  await app.services.settings.update('language', 'cs');
  app.phone.keyValueStorage.isFull = true;
  const update = app.services.settings.update('language', 'en');
  await expect(update).rejects.toMatchObject({ code: 'storageFailed' });
  expect(getSettings().language).toBe('cs');
});

it('returns to the stored value when two overlapping changes fail', async () => {
  const { settings } = app.services;
  app.phone.keyValueStorage.isFull = true;
  await Promise.allSettled([settings.update('language', 'cs'), settings.update('language', 'en')]);
  expect(getSettings().language).toBe('system');
});

it('keeps the second of two overlapping changes when only the first fails', async () => {
  const { settings } = app.services;
  jest.spyOn(app.phone.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('I/O error'));
  await Promise.allSettled([settings.update('language', 'cs'), settings.update('language', 'en')]);
  expect(getSettings().language).toBe('en');
});

it.each([
  ['system', ['cs', 'en'], 'cs'],
  ['system', ['en', 'cs'], 'en'],
  ['system', ['sk'], 'cs'],
  ['system', ['uk', 'cs'], 'cs'],
  ['system', ['de'], 'en'],
  ['system', [], 'en'],
  ['en', ['cs'], 'en'],
])('resolves language %s on a phone with %j to %s', (setting, systemCodes, expected) => {
  expect(resolveLanguage(setting, systemCodes)).toBe(expected);
});
