// Settings and its pages.

import { defineRoute } from './defineRoute';
import type { Scenarios, Stage } from './Scenario';
import { seedShift } from './seed';

async function seedIphone(stage: Stage): Promise<void> {
  await seedShift(stage);
  stage.dependencies.paymentApps.bank_mpos.availability = 'unsupportedPlatform';
  stage.dependencies.paymentApps.provider2.availability = 'notInstalled';
}

async function seedFullStorage(stage: Stage): Promise<void> {
  await seedShift(stage);
  stage.dependencies.keyValueStorage.isFull = true;
}

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: defineRoute(seedShift, t => [t('tabs.Settings'), t('settings.cardPayments')]),
  'settings-unpaired': defineRoute(undefined, t => [
    t('connect.later'),
    t('tabs.Settings'),
    t('settings.cardPayments'),
  ]),
  'settings-save-failed': defineRoute(seedFullStorage, t => [
    t('tabs.Settings'),
    t('settings.printGps'),
    t('errors.storageFailed.title'),
  ]),
  'settings-language': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    t('settings.language'),
    t('settings.languages.system'),
  ]),
  'settings-meter': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    'Meter 4F21',
    t('pairedMeter.lastConnection'),
  ]),
  'settings-forget-meter': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    'Meter 4F21',
    t('pairedMeter.forget'),
    t('pairedMeter.forgetOnShiftHint'),
  ]),
  'settings-pair-again': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    'Meter 4F21',
    t('pairedMeter.repair'),
    'Meter 9C07',
  ]),
  'settings-switch-meter': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    'Meter 4F21',
    t('pairedMeter.repair'),
    'Meter 9C07',
    t('pairing.switchTitle'),
  ]),
  'settings-payment-route': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    t('settings.paymentRoute'),
    t('settings.availability.available'),
  ]),
  'settings-routes-unavailable': defineRoute(seedIphone, t => [
    t('tabs.Settings'),
    t('settings.paymentRoute'),
    t('settings.availability.unsupportedPlatform'),
  ]),
  'settings-sign-in': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    t('settings.paymentRoute'),
    t('settings.signIn'),
    t('settings.signInQuestion'),
  ]),
  'settings-receipt': defineRoute(seedShift, t => [
    t('tabs.Settings'),
    t('receipt.preview'),
    'Jana',
  ]),
  about: defineRoute(seedShift, t => [t('tabs.Settings'), t('about.title'), t('about.coverage')]),
  licences: defineRoute(seedShift, t => [
    t('tabs.Settings'),
    t('about.title'),
    t('about.licences'),
    'OFL-1.1',
  ]),
};
