// The picture of a meter in lists.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import { Icon } from './Icon';
import { CarTaxiFrontIcon } from './icons';

export function MeterTile() {
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'dark' ? colors.border : colors.fill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon source={CarTaxiFrontIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.m,
  },
});
