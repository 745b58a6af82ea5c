// A trip's distance, time and tariff.

import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { formatDuration } from '../locales/formats';
import { StatTiles } from './StatTiles';

interface Props {
  trip: { distanceM: number; durationS: number; tariff: number };
  isStale?: boolean;
}

export function TripStats({ trip, isStale }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  return (
    <StatTiles
      isStale={isStale}
      stats={[
        { label: t('stats.distance'), value: formatDistance(trip.distanceM) },
        { label: t('stats.time'), value: formatDuration(trip.durationS) },
        { label: t('stats.tariff'), value: String(trip.tariff) },
      ]}
    />
  );
}
