// A button that shows only an icon.

import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, type ColorName } from '../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'accent', isDisabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon source={icon} color={color} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
