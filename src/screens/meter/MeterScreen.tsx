// The Meter tab: the control panel during a shift, and the way to one otherwise.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { LinkProblemNotice } from '../../components/ConnectionNotices';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import {
  BluetoothIcon,
  CarTaxiFrontIcon,
  IdCardIcon,
  LogInIcon,
  PlayIcon,
} from '../../components/icons';
import { LinkBadge } from '../../components/LinkBadge';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LiveFareCard } from './LiveFigures';
import { PendingPaymentNotice } from './PendingPaymentNotice';
import { ShiftPanel } from './ShiftPanel';
import { useOpenPayment } from './useOpenPayment';
import { usePendingPayment } from './usePendingPayment';

function UnpairedPanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <Button
      isLarge
      icon={BluetoothIcon}
      label={t('meter.pair')}
      onPress={() => navigation.navigate('Connect')}
    />
  );
  return (
    <Screen header={<Header isTab title={t('tabs.Meter')} />} footer={footer}>
      <PendingPaymentNotice />
      <EmptyState
        icon={CarTaxiFrontIcon}
        title={t('meter.unpairedTitle')}
        hint={t('meter.unpairedHint')}
      />
    </Screen>
  );
}

function LoggedOutPanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <Header
      isTab
      title={t('meter.noDriver')}
      subtitle={t('meter.noShift')}
      leading={<Avatar name={null} />}
      badge={<LinkBadge />}
    />
  );
  const footer = (
    <>
      <Button variant="secondary" icon={PlayIcon} label={t('meter.start')} isDisabled />
      <Button
        isLarge
        icon={LogInIcon}
        label={t('login.submit')}
        onPress={() => navigation.navigate('Login')}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <LiveFareCard />
      <PendingPaymentNotice />
      <LinkProblemNotice />
      <Notice
        tone="accent"
        icon={IdCardIcon}
        title={t('meter.logInTitle')}
        hint={t('meter.logInHint')}
      />
    </Screen>
  );
}

export function MeterScreen() {
  const isPaired = useAppStore('session', session => session.meter !== null);
  const shift = useAppStore('session', session => session.shift);
  const openPayment = useOpenPayment();
  const unresolvedTripId = usePendingPayment()?.tripId;
  useFocusEffect(
    useCallback(() => {
      if (unresolvedTripId) openPayment(unresolvedTripId);
    }, [openPayment, unresolvedTripId]),
  );

  if (shift) return <ShiftPanel key={shift.id} shift={shift} onPaymentDue={openPayment} />;
  return isPaired ? <LoggedOutPanel /> : <UnpairedPanel />;
}
