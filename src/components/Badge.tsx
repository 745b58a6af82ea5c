// A short status on a tinted pill.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing, TONES, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text variant="label" color={foreground} maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
