// The buttons that start, pause, resume and stop a trip.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { BanknoteIcon, PauseIcon, PlayIcon, SquareIcon } from '../../components/icons';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import type { MeterState } from '../../domain/meterStatus';
import { getPendingPayment, getSettlingPayment } from '../../domain/tripPayments';
import type { TripWithPayments } from '../../domain/types';
import type { Action } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTapGuard } from '../../hooks/useTapGuard';
import { spacing } from '../../theme/theme';
import { TariffPicker } from './TariffPicker';
import { TariffCaption } from './TariffRates';

interface Props {
  action: Action;
  state: MeterState;
  /** The stored record of the meter's current trip. */
  trip: TripWithPayments | undefined;
}

export function TripControls({ action, state, trip }: Props) {
  const { t } = useTranslation();
  const { controls } = useServices();
  const navigation = useAppNavigation();
  const { isCompact, isNarrow } = useScreenSize();
  const isConnected = useAppStore('meter', ({ link }) => link === 'connected');
  const tariffs = useAppStore('meter', meter => meter.tariffs);
  const lastTariff = useAppStore('meter', ({ status }) => status?.lastTrip?.tariff);
  const pending = useAppStore('control', control => control.pending);
  const [chosenTariff, setChosenTariff] = useState<number>();
  const tripStart = useAppStore('meter', ({ status }) => status?.currentTrip?.startedAt);
  const isGuarded = useTapGuard(`${state} ${tripStart}`);

  function getCommandProps(
    name: 'start' | 'pause' | 'resume' | 'stop',
    send: () => Promise<void>,
  ): ButtonProps {
    const isBusy = pending?.action === name;
    return {
      label: isBusy && pending.isRetrying ? t('common.retrying') : t(`meter.${name}`),
      isLarge: true,
      isBusy,
      isDisabled: !isConnected || pending !== null,
      isGuarded,
      onPress: () => action.run(send),
    };
  }

  if (state === 'payment') {
    if (trip && getSettlingPayment(trip.payments))
      return <Button isLarge isBusy variant="secondary" label={t('meter.closingTrip')} />;
    return (
      <Button
        isLarge
        icon={BanknoteIcon}
        label={t(trip && getPendingPayment(trip.payments) ? 'meter.resolve' : 'meter.takePayment')}
        isDisabled={!trip}
        isGuarded={isGuarded}
        onPress={() => trip && navigation.navigate('Payment', { tripId: trip.id })}
      />
    );
  }

  if (state === 'occupied' || state === 'stopped') {
    const toggle =
      state === 'occupied'
        ? { icon: PauseIcon, ...getCommandProps('pause', () => controls.pauseTrip()) }
        : { icon: PlayIcon, ...getCommandProps('resume', () => controls.resumeTrip()) };
    return (
      <View style={styles.row}>
        <Button {...toggle} variant="secondary" style={isNarrow ? styles.wide : styles.narrow} />
        <Button
          {...getCommandProps('stop', () => controls.stopTrip())}
          icon={SquareIcon}
          style={styles.wide}
        />
      </View>
    );
  }

  const tariff =
    tariffs.find(({ number }) => number === (chosenTariff ?? lastTariff)) ?? tariffs[0];
  const startTrip = async () => {
    if (tariff) await controls.startTrip(tariff.number);
    setChosenTariff(undefined);
  };
  return (
    <>
      {!isCompact && <TariffCaption tariff={tariff} />}
      {tariffs.length > 0 && (
        <TariffPicker
          tariffs={tariffs}
          selectedNumber={tariff?.number}
          onSelect={setChosenTariff}
        />
      )}
      <Button {...getCommandProps('start', startTrip)} icon={PlayIcon} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  narrow: { flex: 2, paddingHorizontal: spacing.xs },
  wide: { flex: 3, paddingHorizontal: spacing.xs },
});
