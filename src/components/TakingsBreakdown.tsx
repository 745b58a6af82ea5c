// Takings by how they were paid: a proportion bar over one line for each way.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { TripTotals } from '../domain/tripPayments';
import { useFormats } from '../hooks/useFormats';
import { radii, spacing } from '../theme/theme';
import { Card } from './Card';
import { Text } from './Text';

export function TakingsBreakdown({ totals }: { totals: TripTotals }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormats();
  const shares = [
    { label: t('stats.cash'), amountMinor: totals.cashMinor, color: colors.success },
    { label: t('stats.card'), amountMinor: totals.cardMinor, color: colors.accent },
  ];
  if (totals.closedOnMeterMinor !== 0) {
    shares.push({
      label: t('stats.closedOnMeter'),
      amountMinor: totals.closedOnMeterMinor,
      color: colors.outline,
    });
  }
  const visibleShares = shares.filter(share => share.amountMinor > 0);
  return (
    <Card>
      <View style={styles.content}>
        {visibleShares.length > 0 && (
          <View aria-hidden style={styles.bar}>
            {visibleShares.map(({ label, amountMinor, color }) => (
              <View
                key={label}
                style={[styles.segment, { flex: amountMinor, backgroundColor: color }]}
              />
            ))}
          </View>
        )}
        {shares.map(({ label, amountMinor, color }) => (
          <View key={label} accessible style={styles.line}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="detail" color="secondaryText" style={styles.label}>
              {label}
            </Text>
            <Text variant="strong" isTabular>
              {formatMoney(amountMinor)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.l, paddingVertical: spacing.m },
  bar: { flexDirection: 'row', gap: 3, marginVertical: spacing.xs },
  segment: { height: 6, borderRadius: radii.pill },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.s },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexGrow: 1 },
});
