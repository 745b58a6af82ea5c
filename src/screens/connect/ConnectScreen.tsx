// Finds nearby meters and pairs one.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { BluetoothNotice } from '../../components/ConnectionNotices';
import { Header } from '../../components/Header';
import { BluetoothOffIcon, CheckIcon, LocateOffIcon } from '../../components/icons';
import { LocationNotice } from '../../components/LocationNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { useBluetoothProblem } from '../../hooks/useBluetoothProblem';
import { useDelayedAction } from '../../hooks/useDelayedAction';
import { useScreenSize } from '../../hooks/useScreenSize';
import type { ScreenProps } from '../../navigation/routes';
import { CONTROL_MAX_FONT_SCALE, spacing } from '../../theme/theme';
import { NearbyMeters } from './NearbyMeters';
import { PairingSheet } from './PairingSheet';
import { ScanIndicator } from './ScanIndicator';

const SUCCESS_DISPLAY_MS = 1_200;

function StatusBadges() {
  const { t } = useTranslation();
  const bluetoothProblem = useBluetoothProblem();
  const isBluetoothOn = useAppStore('device', device => device.bluetooth === 'on');
  const location = useAppStore('device', device => device.locationPermission);
  const locationProblem =
    location === 'approximate' ? 'locationApproximate' : 'locationUnavailable';
  return (
    <View style={styles.badges}>
      {bluetoothProblem && (
        <Badge tone="error" icon={BluetoothOffIcon} label={t('connect.bluetoothUnavailable')} />
      )}
      {!bluetoothProblem && isBluetoothOn && (
        <Badge tone="success" icon={CheckIcon} label={t('connect.bluetoothOn')} />
      )}
      {location === 'granted' && (
        <Badge tone="success" icon={CheckIcon} label={t('connect.locationAllowed')} />
      )}
      {location && location !== 'granted' && (
        <Badge tone="warning" icon={LocateOffIcon} label={t(`connect.${locationProblem}`)} />
      )}
    </View>
  );
}

export function ConnectScreen({ navigation }: ScreenProps<'Connect'>) {
  const { t } = useTranslation();
  const { device, pairing } = useServices();
  const { isCompact } = useScreenSize();
  const isFocused = useIsFocused();
  const bluetoothProblem = useBluetoothProblem();
  const canScan = useAppStore(
    'device',
    state => state.bluetooth === 'on' && state.bluetoothPermission === 'granted',
  );
  const attempt = useAppStore('pairing', state => state.attempt);
  const isOnShift = useAppStore('session', session => session.shift !== null);
  const isFirstScreen = navigation.getState().routes[0]?.name === 'Connect';

  useEffect(() => {
    void device.requestMissingPermissions();
    return () => pairing.dismiss();
  }, [device, pairing]);

  useDelayedAction(attempt?.step === 'done', SUCCESS_DISPLAY_MS, () => {
    pairing.dismiss();
    navigation.reset({
      routes: isOnShift ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'Login' }],
    });
  });

  const header = !isFirstScreen && <Header title={t('tabs.Meter')} />;
  const footer = isFirstScreen && (
    <Button variant="link" label={t('connect.later')} onPress={() => navigation.replace('Tabs')} />
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={[styles.hero, !isCompact && isFirstScreen && styles.tallHero]}>
        <ScanIndicator diameter={isCompact ? 96 : 168} isScanning={canScan} />
        <Text
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {t('connect.title')}
        </Text>
        <Text variant="paragraph" color="secondaryText" isCentered>
          {t('connect.subtitle')}
        </Text>
        <StatusBadges />
      </View>
      {bluetoothProblem ? (
        <BluetoothNotice problem={bluetoothProblem} />
      ) : (
        <NearbyMeters isActive={canScan && isFocused && !attempt} />
      )}
      <LocationNotice />
      {attempt && <PairingSheet attempt={attempt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.s, paddingVertical: spacing.s },
  tallHero: { gap: spacing.m, paddingTop: 2 * spacing.xl },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.s,
    minHeight: 26,
  },
});
