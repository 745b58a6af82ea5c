// Driver login: who is driving, and their PIN.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IdCardIcon, PlusIcon, UsersIcon } from '../../components/icons';
import { OptionCard, OptionGroup } from '../../components/OptionCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../context/RuntimeContext';
import { useDrivers } from '../../hooks/useDrivers';
import { getDriverName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/routes';
import { PinForm } from './PinForm';

export function LoginScreen({ navigation }: ScreenProps<'Login'>) {
  const { t } = useTranslation();
  const query = useDrivers();
  const shift = useAppStore('session', session => session.shift);
  const lastMeterDriverId = useAppStore(
    'meter',
    meter => meter.status?.lastTrip?.session.meterDriverId,
  );
  const [chosenId, setChosenId] = useState<string>();

  const drivers = query.data;
  const selected =
    drivers?.find(driver => driver.id === chosenId) ??
    drivers?.find(driver => drivers.length === 1 || driver.meterDriverId === lastMeterDriverId);
  const isLoggedIn = shift !== null && shift.meterDriverId === selected?.meterDriverId;

  useEffect(() => {
    if (isLoggedIn) navigation.popTo('Tabs', { screen: 'Meter' });
  }, [isLoggedIn, navigation]);

  const header = <Header title={t('login.title')} />;
  const addDriver = () => navigation.navigate('DriverForm', { driverId: null });
  if (!drivers) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (shift && !isLoggedIn) {
    const footer = (
      <Button
        label={t('login.goToMeter')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Meter' })}
      />
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon={UsersIcon}
          tone="warning"
          title={t('login.otherDriver', { name: getDriverName(t, shift) })}
          hint={t('login.otherDriverHint')}
        />
      </Screen>
    );
  }
  if (drivers.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button icon={PlusIcon} label={t('drivers.add')} onPress={addDriver} />}
      >
        <EmptyState icon={IdCardIcon} title={t('drivers.empty')} hint={t('drivers.emptyHint')}>
          <Button
            variant="link"
            label={t('login.goToDrivers')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Drivers' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<PinForm driver={selected} />}>
      <OptionGroup label={t('login.title')}>
        {drivers.map(driver => (
          <OptionCard
            key={driver.id}
            title={driver.name}
            subtitle={t('common.driverId', { id: driver.meterDriverId })}
            isSelected={driver === selected}
            onSelect={() => setChosenId(driver.id)}
          />
        ))}
      </OptionGroup>
      <Button variant="link" icon={PlusIcon} label={t('drivers.add')} onPress={addDriver} />
    </Screen>
  );
}
