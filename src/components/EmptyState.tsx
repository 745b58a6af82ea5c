// A centred message with an icon, for a screen that has nothing else to show.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useScreenSize } from '../hooks/useScreenSize';
import { CONTROL_MAX_FONT_SCALE, radii, spacing, TONES, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  title: string;
  hint?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone = 'accent', children }: Props) {
  const { colors } = useTheme();
  const diameter = useScreenSize().isCompact ? 72 : 112;
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.disc,
          { width: diameter, height: diameter, backgroundColor: colors[background] },
        ]}
      >
        <Icon source={icon} color={foreground} size={diameter * 0.44} />
      </View>
      <Text
        role="heading"
        variant="heading"
        isCentered
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {hint && (
        <Text variant="paragraph" color="secondaryText" isCentered>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    padding: spacing.s,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.s,
    borderRadius: radii.pill,
  },
});
