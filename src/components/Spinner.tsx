// A progress indicator beside text that says what is happening.

import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
