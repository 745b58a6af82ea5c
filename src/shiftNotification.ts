// Runs the background task for the length of a shift and keeps its notification current.

import type { i18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { getDriverName } from './locales/names';
import type { BackgroundTask, ShiftNotification } from './services/device/ports';
import type { Stores } from './stores/createStores';

function createNotification(stores: Stores, { t }: i18n): ShiftNotification | null {
  const { shift } = stores.session.getState();
  const { link, status } = stores.meter.getState();
  if (!shift) return null;
  return {
    channelName: t('shift.notificationChannel'),
    title: link === 'connected' && status ? t(`meter.states.${status.state}`) : t(`link.${link}`),
    text: getDriverName(t, shift),
  };
}

export function keepShiftInBackground(
  backgroundTask: BackgroundTask,
  stores: Stores,
  translations: i18n,
  stopSignal: AbortSignal,
): void {
  let shown: ShiftNotification | null = null;

  function apply(): void {
    shown = createNotification(stores, translations);
    if (shown) backgroundTask.run(shown);
    else backgroundTask.stop();
  }

  function applyIfChanged(): void {
    if (!shallow(shown, createNotification(stores, translations))) apply();
  }

  const subscriptions = [
    stores.session.subscribe(applyIfChanged),
    stores.meter.subscribe(applyIfChanged),
    stores.settings.subscribe(applyIfChanged),
    // The types of the Android service follow the permissions.
    stores.device.subscribe(apply),
  ];
  stopSignal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    backgroundTask.stop();
  });
  apply();
}
