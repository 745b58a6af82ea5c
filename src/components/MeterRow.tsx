// The paired meter with the state of its link.

import { useTranslation } from 'react-i18next';
import { LinkBadge } from './LinkBadge';
import { MeterTile } from './MeterTile';
import { Row } from './Row';
import type { Meter } from '../domain/types';
import { useScreenSize } from '../hooks/useScreenSize';
import { getMeterName } from '../locales/names';

export function MeterRow({ meter, onPress }: { meter: Meter; onPress?(): void }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  return (
    <Row
      isStrong
      leading={!isNarrow && <MeterTile />}
      title={getMeterName(t, meter)}
      subtitle={`${t('common.module', { type: meter.moduleType })} · ${meter.firmware}`}
      trailing={<LinkBadge />}
      onPress={onPress}
    />
  );
}
