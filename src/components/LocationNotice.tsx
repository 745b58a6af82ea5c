// Explains what a missing location permission means. Renders nothing when it is granted.

import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../context/RuntimeContext';
import { LocateOffIcon } from './icons';
import { Notice } from './Notice';

export function LocationNotice() {
  const { t } = useTranslation();
  const { device } = useServices();
  const permission = useAppStore('device', state => state.locationPermission);
  if (permission === null || permission === 'granted') return null;

  const problem = permission === 'unavailable' ? 'blocked' : permission;
  const applyRemedy = () =>
    problem === 'denied' ? void device.requestPermission('location') : device.openAppSettings();
  return (
    <Notice
      tone="warning"
      icon={LocateOffIcon}
      title={t(`locationPermission.${problem}.title`)}
      hint={t(`locationPermission.${problem}.hint`)}
      action={{ label: t(`locationPermission.${problem}.action`), onPress: applyRemedy }}
    />
  );
}
