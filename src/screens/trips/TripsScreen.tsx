// The Trips tab: one day's trips and totals.

import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { HeaderAction } from '../../components/HeaderAction';
import { CalendarIcon, RouteIcon } from '../../components/icons';
import { QueryFallback } from '../../components/QueryFallback';
import { contentStyle, Screen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { TakingsBreakdown } from '../../components/TakingsBreakdown';
import { useDependencies, useServices } from '../../context/RuntimeContext';
import { sumTrips } from '../../domain/tripPayments';
import type { TripWithPayments } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/theme';
import { DayPicker } from './DayPicker';
import { TripRow } from './TripRow';

function DayTotals({ trips }: { trips: TripWithPayments[] }) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormats();
  const totals = sumTrips(trips);
  return (
    <View style={styles.totals}>
      <StatTiles
        stats={[
          { label: t('stats.trips'), value: String(totals.tripCount) },
          { label: t('stats.takings'), value: formatMoney(totals.totalMinor) },
          { label: t('stats.distance'), value: formatDistance(totals.distanceM) },
        ]}
      />
      <TakingsBreakdown totals={totals} />
    </View>
  );
}

export function TripsScreen() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const { clock } = useDependencies();
  const { trips } = useServices();
  /** Null follows today across midnight. */
  const [day, setDay] = useState<number | null>(null);
  /** The time at which the picker was opened, or null while it is closed. */
  const [pickerOpenedAt, setPickerOpenedAt] = useState<number | null>(null);
  const query = useQuery(
    useCallback(() => trips.listTripsOfDay(day ?? clock.getTime()), [clock, day, trips]),
  );

  function selectDay(time: number) {
    setPickerOpenedAt(null);
    setDay(isSameDay(time, clock.getTime()) ? null : time);
  }

  const dayLabel = day === null ? t('trips.today') : formatShortDate(day);
  const dayButton = (
    <HeaderAction
      icon={CalendarIcon}
      label={dayLabel}
      accessibilityLabel={`${dayLabel}, ${t('trips.chooseDay')}`}
      onPress={() => setPickerOpenedAt(clock.getTime())}
    />
  );
  const emptyState =
    day === null ? (
      <EmptyState icon={RouteIcon} title={t('trips.empty')} hint={t('trips.emptyHint')} />
    ) : (
      <EmptyState icon={CalendarIcon} title={t('trips.emptyDay')} hint={t('trips.emptyDayHint')} />
    );
  const footer = day !== null && (
    <Button variant="secondary" label={t('trips.showToday')} onPress={() => setDay(null)} />
  );

  return (
    <Screen
      isList
      header={<Header isTab title={t('tabs.Trips')} action={dayButton} />}
      footer={footer}
    >
      <FlatList
        tabIndex={0}
        data={query.data}
        renderItem={({ item }) => <TripRow trip={item} />}
        ListHeaderComponent={query.data?.length ? <DayTotals trips={query.data} /> : null}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        contentContainerStyle={contentStyle}
      />
      {pickerOpenedAt !== null && (
        <DayPicker
          day={day ?? pickerOpenedAt}
          today={pickerOpenedAt}
          onSelect={selectDay}
          onDismiss={() => setPickerOpenedAt(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.s, marginBottom: spacing.xs },
});
