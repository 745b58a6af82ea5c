// The one problem that every screen's header reports.

import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/RuntimeContext';
import { useBluetoothProblem } from './useBluetoothProblem';

export interface Banner {
  message: string;
  source: 'link' | 'storage';
  /** False outside a shift, when a meter that is switched off is no emergency. */
  isUrgent: boolean;
}

export function useBanner(): Banner | null {
  const { t } = useTranslation();
  const link = useAppStore('meter', meter => meter.link);
  const isOnShift = useAppStore('session', session => session.shift !== null);
  const storageFailure = useAppStore('storage', storage => storage.failure);
  const bluetoothProblem = useBluetoothProblem();

  if (link === 'incompatible')
    return { message: t('banner.incompatible'), source: 'link', isUrgent: true };
  if (link === 'silent') return { message: t('banner.silent'), source: 'link', isUrgent: false };
  if (link === 'lost') {
    const lostMessage = isOnShift ? t('banner.lost') : t('banner.outOfReach');
    const message = bluetoothProblem ? t(`bluetooth.${bluetoothProblem}.title`) : lostMessage;
    return { message, source: 'link', isUrgent: isOnShift };
  }
  return (
    storageFailure && {
      message: t(`errors.${storageFailure}.title`),
      source: 'storage',
      isUrgent: true,
    }
  );
}
