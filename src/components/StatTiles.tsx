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

/** Below this font size, equal tiles give way to tiles as wide as their figures need. */
const MIN_EQUAL_FONT_SIZE = 15;
/** In em of the figure. Leaves room for a label under a short figure. */
const MIN_TEXT_WIDTH = 3.5;

/** Returns, for each value, the width in em that its tile reserves. */
function getTextWidths(values: string[], availableWidth: number): number[] {
  const widths = values.map(value => Math.max(estimateFigureWidth(value), MIN_TEXT_WIDTH));
  const widest = Math.max(...widths);
  const fitsEqualTiles = availableWidth / values.length / widest >= MIN_EQUAL_FONT_SIZE;
  return fitsEqualTiles ? widths.map(() => widest) : widths;
}

export function StatTiles({ stats, isStale }: Props) {
  const { colors } = useTheme();
  const { contentWidth, isCompact } = useScreenSize();
  const availableWidth = contentWidth - spacing.s * (stats.length - 1) - spacing.m * stats.length;
  const textWidths = getTextWidths(
    stats.map(stat => stat.value),
    availableWidth,
  );
  const maxFontSize = availableWidth / textWidths.reduce((sum, width) => sum + width);
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            { flexGrow: textWidths[index], backgroundColor: colors.fill },
          ]}
        >
          <Figure
            variant="figure"
            color={isStale ? 'secondaryText' : 'text'}
            maxWidth={maxFontSize * estimateFigureWidth(value)}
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
    flexBasis: spacing.m,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.m,
    borderRadius: radii.tile,
  },
  compactTile: { paddingVertical: spacing.s },
});
