// What a shift added up to, shown after logging out.

import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FareCard } from '../../components/FareCard';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { TakingsBreakdown } from '../../components/TakingsBreakdown';
import { sumTrips } from '../../domain/tripPayments';
import type { Shift, TripWithPayments } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useShiftDetail } from '../../hooks/useShiftDetail';
import { getDriverName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/routes';

function Summary({ shift, trips }: { shift: Shift; trips: TripWithPayments[] }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatTime } = useFormats();
  const totals = sumTrips(trips);
  const endedAt = shift.endedAt ?? shift.startedAt;
  const minuteCount = Math.floor((endedAt - shift.startedAt) / 60_000);
  const duration = t('shift.duration', {
    hours: Math.floor(minuteCount / 60),
    minutes: minuteCount % 60,
  });
  return (
    <>
      <FareCard
        label={t('stats.takings')}
        color="free"
        detail={t('shift.tripCount', { count: totals.tripCount })}
        amountMinor={totals.totalMinor}
      />
      <StatTiles
        stats={[
          { label: t('shift.onShift'), value: duration },
          { label: t('stats.distance'), value: formatDistance(totals.distanceM) },
        ]}
      />
      <TakingsBreakdown totals={totals} />
      <Card>
        <Row
          isStrong
          leading={<Avatar name={shift.driverName} />}
          title={getDriverName(t, shift)}
          subtitle={`${formatDate(shift.startedAt)} · ${formatTime(shift.startedAt)}–${formatTime(endedAt)}`}
        />
      </Card>
    </>
  );
}

export function ShiftSummaryScreen({ navigation, route }: ScreenProps<'ShiftSummary'>) {
  const { t } = useTranslation();
  const query = useShiftDetail(route.params.shiftId);
  return (
    <Screen
      header={<Header title={t('shift.title')} />}
      footer={<Button isLarge label={t('common.done')} onPress={navigation.goBack} />}
    >
      {query.data ? <Summary {...query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
