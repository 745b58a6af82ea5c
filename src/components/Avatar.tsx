// A driver's initials, or a person icon for a driver without a name.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/theme';
import { Icon } from './Icon';
import { UserIcon } from './icons';
import { Text } from './Text';

function getInitials(name: string): string {
  const letters = name.split(' ').map(word => [...word][0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

export function Avatar({ name }: { name: string | null }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: name ? colors.accentTint : colors.fill }]}
    >
      {name ? (
        <Text variant="strong" color="accent" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon source={UserIcon} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
