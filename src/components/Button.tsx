// A labelled button.

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import {
  CONTROL_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onSolid', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'onSolid', background: 'danger' },
  link: { foreground: 'accent', background: null },
  quiet: { foreground: 'secondaryText', background: null },
  dangerLink: { foreground: 'error', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress?(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores taps without looking disabled. */
  isGuarded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isLarge,
    isBusy,
    isDisabled,
    isGuarded,
  } = props;
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const height = isLarge ? sizes.largeButton : sizes.button;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={Boolean(isBusy || isDisabled || isGuarded)}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background], minHeight: height },
        isDisabled && !isBusy && styles.disabled,
        props.style,
      ]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon source={icon} color={foreground} size={20} />
      )}
      <Text
        variant={isLarge ? 'action' : 'strong'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
