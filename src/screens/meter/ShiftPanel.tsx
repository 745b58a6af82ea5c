// The control panel during a shift.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LogOutIcon } from '../../components/icons';
import { LinkBadge } from '../../components/LinkBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { RouteCard } from '../../components/RouteCard';
import { Screen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { useAppStore, useDependencies, useServices } from '../../context/RuntimeContext';
import { getSettlingPayment, sumTrips } from '../../domain/tripPayments';
import type { Shift, TripWithPayments } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useMeterAction } from '../../hooks/useMeterAction';
import { useScreenSize } from '../../hooks/useScreenSize';
import { getDriverName } from '../../locales/names';
import { LastTripCard } from './LastTripCard';
import { LiveFareCard, LiveTripStats } from './LiveFigures';
import { PendingPaymentNotice } from './PendingPaymentNotice';
import { ShiftNotices } from './ShiftNotices';
import { CurrentTariffCard } from './TariffRates';
import { TripControls } from './TripControls';
import { useShiftTrips } from './useShiftTrips';

function ShiftTotals({ trips }: { trips: TripWithPayments[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const totals = sumTrips(trips);
  return (
    <StatTiles
      stats={[
        { label: t('stats.trips'), value: String(totals.tripCount) },
        { label: t('stats.cash'), value: formatMoney(totals.cashMinor) },
        { label: t('stats.card'), value: formatMoney(totals.cardMinor) },
      ]}
    />
  );
}

interface Props {
  shift: Shift;
  onPaymentDue(tripId: string): void;
}

export function ShiftPanel({ shift, onPaymentDue }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { controls } = useServices();
  const { wakeLock } = useDependencies();
  const navigation = useAppNavigation();
  const { isNarrow } = useScreenSize();
  const action = useMeterAction();
  const isLost = useAppStore('meter', ({ link }) => link === 'lost');
  const pending = useAppStore('control', control => control.pending);
  const hasStatus = useAppStore('meter', ({ status }) => status !== null);
  const { query, trips, openTrip, lastTrip, state } = useShiftTrips(shift.id);

  const shownLastTrip = state === 'free' ? lastTrip : undefined;
  const payment = openTrip && getSettlingPayment(openTrip.payments);
  const isToPay = hasStatus && state === 'payment' && openTrip?.endAt && !payment;
  const unpaidTripId = isToPay ? openTrip.id : null;
  useFocusEffect(
    useCallback(() => {
      if (unpaidTripId) onPaymentDue(unpaidTripId);
    }, [onPaymentDue, unpaidTripId]),
  );
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));

  const logOut = () =>
    action.run(async () => {
      await controls.logOut();
      navigation.navigate('ShiftSummary', { shiftId: shift.id });
    });

  const header = (
    <Header
      isTab
      title={getDriverName(t, shift)}
      subtitle={t('meter.onShiftSince', { time: formatTime(shift.startedAt) })}
      leading={!isNarrow && <Avatar name={shift.driverName} />}
      badge={<LinkBadge />}
      bannerHint={isLost && state === 'occupied' ? t('banner.keepsCounting') : undefined}
    />
  );
  const footer = (
    <>
      <ShiftNotices errorCode={action.errorCode} payment={payment} lastTripId={shownLastTrip?.id} />
      <TripControls action={action} state={state} trip={openTrip} />
    </>
  );
  const isLoggingOut = pending?.action === 'logOut';
  return (
    <Screen header={header} footer={footer}>
      <LiveFareCard />
      {hasStatus && state !== 'free' ? (
        <LiveTripStats />
      ) : (
        !query.hasFailed && <ShiftTotals trips={trips} />
      )}
      {query.hasFailed && <QueryFallback query={query} />}
      <PendingPaymentNotice currentTripId={openTrip?.id} />
      {openTrip && <RouteCard trip={openTrip} detail="time" />}
      {shownLastTrip && <LastTripCard trip={shownLastTrip} />}
      {state !== 'payment' && <CurrentTariffCard />}
      <Button
        variant="quiet"
        icon={LogOutIcon}
        label={isLoggingOut && pending.isRetrying ? t('common.retrying') : t('meter.logOut')}
        isBusy={isLoggingOut}
        onPress={logOut}
      />
    </Screen>
  );
}
