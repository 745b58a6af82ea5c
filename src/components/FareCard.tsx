// The dark card with the main amount.

import { memo, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { useFormats } from '../hooks/useFormats';
import { useScreenSize } from '../hooks/useScreenSize';
import { CURRENCY_SYMBOL } from '../locales/formats';
import { CONTROL_MAX_FONT_SCALE, fonts, radii, spacing, type ColorName } from '../theme/theme';
import { Figure } from './Figure';
import { Text } from './Text';

const STAGES = [1, 2, 3];
const CURRENCY_WIDTH = 40;

const Gradient = memo(function Gradient() {
  const { colors } = useTheme();
  const gradientId = useId();
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      {/* Android keeps the shape of a percentage rectangle when the view is resized. */}
      <Svg key={height} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.fareCardStart} />
            <Stop offset="1" stopColor={colors.fareCardEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

interface Props {
  label: string;
  color: ColorName;
  detail: ReactNode;
  /** Null: not read yet. */
  amountMinor: number | null;
  /** Free is 1, a running trip 2 and payment 3. Omitted outside a trip's course. */
  stage?: number;
}

export function FareCard({ label, color, detail, amountMinor, stage }: Props) {
  const { colors } = useTheme();
  const { formatAmount } = useFormats();
  const { contentWidth, isCompact } = useScreenSize();
  const padding = isCompact ? spacing.l : spacing.xl;
  const surface = { backgroundColor: colors.fareCardStart, borderColor: colors.fareCardBorder };
  return (
    <View accessible style={[styles.card, surface, { padding, gap: isCompact ? 0 : spacing.m }]}>
      <Gradient />
      <View style={styles.header}>
        <View style={styles.state}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text
            variant="label"
            color={color}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        <Text
          variant="detail"
          color="fareCardDetail"
          isTabular
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
      <View style={styles.amount}>
        <Figure
          variant="fare"
          color={color === 'stale' ? 'stale' : 'onSolid'}
          maxWidth={contentWidth - 2 * padding - CURRENCY_WIDTH}
          scale={isCompact ? 0.8 : 1}
        >
          {amountMinor === null ? '–' : formatAmount(amountMinor)}
        </Figure>
        <Text color="fareCardDetail" allowFontScaling={false} style={styles.currency}>
          {CURRENCY_SYMBOL}
        </Text>
      </View>
      {stage !== undefined && (
        <View style={[styles.stages, !isCompact && styles.spacedStages]}>
          {STAGES.map(number => (
            <View
              key={number}
              style={[
                styles.stage,
                { backgroundColor: colors[number <= stage ? color : 'fareCardTrack'] },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.fareCard, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { fontSize: 15, lineHeight: 20, textTransform: 'uppercase', letterSpacing: 0.5 },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.s },
  currency: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 30, flexShrink: 0 },
  stages: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  spacedStages: { marginTop: spacing.m },
  stage: { flex: 1, height: 4, borderRadius: radii.pill },
});
