// One choice of a radio group, as an outlined card.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import { Icon } from './Icon';
import { CircleCheckIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
  children?: ReactNode;
}

export function OptionCard({ title, subtitle, isSelected, isDisabled, onSelect, children }: Props) {
  const { colors } = useTheme();
  const appearance = isSelected
    ? [styles.selected, { backgroundColor: colors.accentTint, borderColor: colors.accent }]
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.card, appearance]}
    >
      <View style={styles.body}>
        <Text variant="strong" color={isDisabled ? 'secondaryText' : 'text'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.mark}>
        {isSelected && <Icon source={CircleCheckIcon} color="accent" size={24} />}
      </View>
    </Touchable>
  );
}

export function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // The thicker border takes its pixel from the padding, so that nothing moves.
  selected: { borderWidth: 2, paddingHorizontal: spacing.l - 1, paddingVertical: 13 },
  body: { flex: 1, gap: 1 },
  mark: { width: 24, height: 24 },
  group: { gap: spacing.s },
});
