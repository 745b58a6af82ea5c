// A pill-shaped button at the end of the header.

import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing } from '../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  onPress(): void;
}

export function HeaderAction({ label, accessibilityLabel, icon, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor: colors.fill }]}
    >
      {icon && <Icon source={icon} size={18} />}
      <Text variant="strong" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.l,
    borderRadius: radii.pill,
  },
});
