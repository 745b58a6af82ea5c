// The state of the link to the meter.

import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/RuntimeContext';
import type { LinkState } from '../stores/meterStore';
import type { Tone } from '../theme/theme';
import { Badge } from './Badge';
import { BluetoothIcon, BluetoothOffIcon } from './icons';

const LINK_TONES: Record<LinkState, Tone> = {
  idle: 'neutral',
  connecting: 'neutral',
  connected: 'success',
  silent: 'warning',
  lost: 'error',
  incompatible: 'error',
};

export function LinkBadge() {
  const { t } = useTranslation();
  const link = useAppStore('meter', meter => meter.link);
  const tone = LINK_TONES[link];
  return (
    <Badge
      label={t(`link.${link}`)}
      tone={tone}
      icon={tone === 'error' ? BluetoothOffIcon : BluetoothIcon}
    />
  );
}
