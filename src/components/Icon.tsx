// A decorative icon in a theme colour.

import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';
import type { IconComponent } from './icons';

interface Props {
  source: IconComponent;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ source: Source, color = 'text', size = 22 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
});
