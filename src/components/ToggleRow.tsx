// A row that is a switch across its whole width.

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { MOTION_DURATION_MS, radii } from '../theme/theme';
import type { IconComponent } from './icons';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface Props {
  title: string;
  icon: IconComponent;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ title, icon, isOn, onChange }: Props) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const toggle = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onSolid }, thumbPosition]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      icon={icon}
      trailing={toggle}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radii.pill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
});
