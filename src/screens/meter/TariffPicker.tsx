// The meter's tariffs as a row of tiles.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Tariff } from '../../domain/meterStatus';
import { FIXED_BAR_MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/theme';

interface Props {
  tariffs: Tariff[];
  selectedNumber: number | undefined;
  onSelect(tariffNumber: number): void;
}

export function TariffPicker({ tariffs, selectedNumber, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  const restingStyle = { backgroundColor: colors.fill, borderColor: colors.fill };
  return (
    <View role="radiogroup" aria-label={t('stats.tariff')} style={styles.row}>
      {tariffs.map(({ number, name }) => (
        <Touchable
          key={number}
          role="radio"
          aria-label={t('meter.tariffOption', { number, name })}
          aria-checked={number === selectedNumber}
          onPress={() => onSelect(number)}
          style={[styles.tile, number === selectedNumber ? selectedStyle : restingStyle]}
        >
          <Text variant="figure" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
            {number}
          </Text>
          <Text
            variant="label"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  tile: {
    flexGrow: 1,
    flexBasis: 64,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
});
