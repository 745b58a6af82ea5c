// One trip in the list: time, streets, fare and payment status.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EndpointMarker } from '../../components/EndpointMarker';
import { PaymentBadge } from '../../components/PaymentBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { EndpointKind, TripWithPayments } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useIsLocating } from '../../hooks/useIsLocating';
import { useMeteredFigures } from '../../hooks/useMeteredFigures';
import { CONTROL_MAX_FONT_SCALE, spacing } from '../../theme/theme';

const TEXT_PROPS = { maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

function Street({ trip, kind }: { trip: TripWithPayments; kind: EndpointKind }) {
  const { t } = useTranslation();
  const isLocating = useIsLocating(trip.id, kind);
  const street = trip[kind].address?.street;
  const isAhead = kind === 'destination' && trip.endAt === null;
  const placeholder = isAhead ? '–' : t(isLocating ? 'route.locating' : 'common.unknown');
  const placeholderColor = isAhead || isLocating ? 'secondaryText' : 'warning';
  return (
    <View style={styles.street}>
      <EndpointMarker kind={kind} />
      <Text color={street ? 'text' : placeholderColor} numberOfLines={1} {...TEXT_PROPS}>
        {street ?? placeholder}
      </Text>
    </View>
  );
}

function Fare({ trip }: { trip: TripWithPayments }) {
  const { formatMoney } = useFormats();
  const { figures, isStale } = useMeteredFigures(trip);
  return (
    <Text
      variant="strong"
      color={isStale ? 'secondaryText' : 'text'}
      isTabular
      style={styles.fixed}
      {...TEXT_PROPS}
    >
      {figures ? formatMoney(figures.fareMinor) : '–'}
    </Text>
  );
}

function TripRowContent({ trip }: { trip: TripWithPayments }) {
  const { colors } = useTheme();
  const { formatTime } = useFormats();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Text variant="detail" color="secondaryText" isTabular style={styles.time} {...TEXT_PROPS}>
        {formatTime(trip.startAt)}
      </Text>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Street trip={trip} kind="pickup" />
          <Fare trip={trip} />
        </View>
        <View style={styles.line}>
          <Street trip={trip} kind="destination" />
          <PaymentBadge trip={trip} />
        </View>
      </View>
    </Touchable>
  );
}

/** Every commit reloads the day as new objects, while at most a few of its trips have changed. */
export const TripRow = memo(
  TripRowContent,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderBottomWidth: 1,
  },
  time: { flexShrink: 0, paddingTop: 4 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, minHeight: 26 },
  street: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  fixed: { flexShrink: 0 },
});
