// A row of tiles, each with one figure and its label.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useScreenSize } from '../hooks/useScreenSize';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing } from '../theme/theme';
import { estimateFigureWidth, Figure } from './Figure';
import { Text } from './Text';

interface Props {
  stats: { label: string; value: string }[];
  isStale?: boolean;
}

export function StatTiles({ stats, isStale }: Props) {
  const { colors } = useTheme();
  const { contentWidth, isCompact } = useScreenSize();
  const tileWidth = (contentWidth - spacing.s * (stats.length - 1)) / stats.length;
  const widestValue = stats
    .map(stat => stat.value)
    .reduce((widest, value) =>
      estimateFigureWidth(value) > estimateFigureWidth(widest) ? value : widest,
    );
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, isCompact && styles.compactTile, { backgroundColor: colors.fill }]}
        >
          <Figure
            variant="figure"
            color={isStale ? 'secondaryText' : 'text'}
            maxWidth={tileWidth - spacing.m}
            sizedLike={widestValue}
          >
            {value}
          </Figure>
          <Text
            variant="label"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.m,
    borderRadius: radii.tile,
  },
  compactTile: { paddingVertical: spacing.s },
});
