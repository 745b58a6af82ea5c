// The Drivers tab.

import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IdCardIcon, LogInIcon, PlusIcon } from '../../components/icons';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../context/RuntimeContext';
import type { Driver } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDrivers } from '../../hooks/useDrivers';
import { useScreenSize } from '../../hooks/useScreenSize';

function DriverCard({ driver }: { driver: Driver }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useScreenSize();
  const isOnShift = useAppStore('session', session => session.shift?.driverId === driver.id);
  const details = [
    t('common.driverId', { id: driver.meterDriverId }),
    isOnShift && isNarrow && t('drivers.onShift'),
    !driver.signature && t('drivers.noSignature'),
  ];
  return (
    <Card>
      <Row
        isStrong
        leading={!isNarrow && <Avatar name={driver.name} />}
        title={driver.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          isOnShift && !isNarrow ? <Badge tone="success" label={t('drivers.onShift')} /> : undefined
        }
        onPress={() => navigation.navigate('DriverForm', { driverId: driver.id })}
      />
    </Card>
  );
}

export function DriversScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useDrivers();
  const drivers = query.data;
  const canLogIn = useAppStore(
    'session',
    session => session.meter !== null && session.shift === null,
  );

  const footer = (
    <>
      {canLogIn && Boolean(drivers?.length) && (
        <Button
          variant="secondary"
          icon={LogInIcon}
          label={t('login.submit')}
          onPress={() => navigation.navigate('Login')}
        />
      )}
      <Button
        icon={PlusIcon}
        label={t('drivers.add')}
        onPress={() => navigation.navigate('DriverForm', { driverId: null })}
      />
    </>
  );
  return (
    <Screen header={<Header isTab title={t('tabs.Drivers')} />} footer={footer}>
      {!drivers && <QueryFallback query={query} />}
      {drivers?.length === 0 && (
        <EmptyState icon={IdCardIcon} title={t('drivers.empty')} hint={t('drivers.emptyHint')} />
      )}
      {drivers?.map(driver => (
        <DriverCard key={driver.id} driver={driver} />
      ))}
    </Screen>
  );
}
