// The Bluetooth emblem, whose rings pulse while a scan runs.

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { BluetoothOffIcon, BluetoothSearchingIcon } from '../../components/icons';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/theme';

const PULSE_DURATION_MS = 1_200;

interface Props {
  diameter: number;
  isScanning: boolean;
}

export function ScanIndicator({ diameter, isScanning }: Props) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const backgroundColor = isScanning ? colors.primary : colors.outline;
  const getSize = (fraction: number) => ({
    width: diameter * fraction,
    height: diameter * fraction,
  });

  useEffect(() => {
    scale.set(1);
    if (isScanning)
      scale.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isScanning, scale]);

  return (
    <View style={[styles.centered, getSize(1)]}>
      <Animated.View style={[styles.disc, getSize(1), { backgroundColor, opacity: 0.08 }, pulse]} />
      <Animated.View
        style={[styles.disc, getSize(0.73), { backgroundColor, opacity: 0.14 }, pulse]}
      />
      <View style={[styles.disc, styles.centered, getSize(0.46), { backgroundColor }]}>
        <Icon
          source={isScanning ? BluetoothSearchingIcon : BluetoothOffIcon}
          color="onSolid"
          size={diameter * 0.22}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radii.pill },
});
