// The only components that re-render on a fare tick.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FareCard } from '../../components/FareCard';
import { TripStats } from '../../components/TripStats';
import { useAppStore, useDependencies } from '../../context/RuntimeContext';
import { getMeterName } from '../../locales/names';

const STAGES = { free: 1, occupied: 2, stopped: 2, payment: 3 };
const SECOND_MS = 1_000;

function StatusAge() {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const receivedAt = useAppStore('meter', meter => meter.statusReceivedAt);
  const [now, setNow] = useState(() => clock.getMonotonicTime());
  useEffect(() => clock.schedule(() => setNow(clock.getMonotonicTime()), SECOND_MS), [clock, now]);

  const seconds = Math.max(Math.round((now - receivedAt) / SECOND_MS), 0);
  return seconds < 60
    ? t('meter.lastReadSeconds', { seconds })
    : t('meter.lastReadMinutes', { minutes: Math.floor(seconds / 60) });
}

export function LiveFareCard() {
  const { t } = useTranslation();
  const meter = useAppStore('session', session => session.meter);
  const isLive = useAppStore('meter', ({ link }) => link === 'connected');
  const state = useAppStore('meter', ({ status }) => status?.state);
  const tripNo = useAppStore('meter', ({ status }) => status?.currentTrip?.tripNo);
  const fareMinor = useAppStore('meter', ({ status }) => status?.currentTrip?.fareMinor ?? 0);
  const meterName = meter && getMeterName(t, meter);

  if (!state)
    return (
      <FareCard
        label={t('meter.noStatus')}
        color="stale"
        detail={meterName}
        amountMinor={null}
        stage={0}
      />
    );
  const subject = tripNo === undefined ? meterName : t('common.tripNumber', { number: tripNo });
  return (
    <FareCard
      label={t(`meter.states.${state}`)}
      color={isLive ? state : 'stale'}
      detail={isLive ? subject : <StatusAge />}
      amountMinor={fareMinor}
      stage={STAGES[state]}
    />
  );
}

export function LiveTripStats() {
  const trip = useAppStore('meter', ({ status }) => status?.currentTrip);
  const isLive = useAppStore('meter', ({ link }) => link === 'connected');
  return trip && <TripStats trip={trip} isStale={!isLive} />;
}
