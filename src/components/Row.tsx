// One row of a card. With `onPress` it is a button.

import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { DISABLED_OPACITY, spacing, type ColorName } from '../theme/theme';
import { Icon } from './Icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  isStrong?: boolean;
  subtitle?: string;
  /** Stands at the end of the title's line, or under it when there is no room. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. Null hides it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function Row(props: Props) {
  const {
    title,
    titleColor,
    isStrong,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    onPress,
    isDisabled,
    ...accessibility
  } = props;
  const chevron = onPress && <Icon source={ChevronRightIcon} color="secondaryText" size={18} />;
  const content = (
    <>
      {icon ? <Icon source={icon} color={titleColor ?? 'secondaryText'} /> : leading}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant={isStrong ? 'strong' : 'body'} color={titleColor}>
            {title}
          </Text>
          {value && (
            <Text variant="detail" color="secondaryText">
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibility}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 52,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  body: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
