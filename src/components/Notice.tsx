// A tinted message: what happened, what to do next, and optionally a button that does it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ErrorCode } from '../domain/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CONTROL_MAX_FONT_SCALE, radii, spacing, TONES, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import { CircleCheckIcon, InfoIcon, TriangleAlertIcon, type IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  error: TriangleAlertIcon,
};

interface Props {
  tone: Tone;
  title: string;
  hint?: string;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, title, hint, icon = TONE_ICONS[tone], action }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} size={21} />
      <View style={styles.body}>
        <Text variant="strong" {...textProps} color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </Text>
        {hint && (
          <Text variant="detail" {...textProps}>
            {hint}
          </Text>
        )}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: colors[foreground] }]}
          >
            <Text variant="strong" isCentered {...textProps}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Renders nothing for a null `code`. */
export function ErrorNotice({ code }: { code: ErrorCode | null }) {
  const { t } = useTranslation();
  return (
    code && (
      <Notice tone="error" title={t(`errors.${code}.title`)} hint={t(`errors.${code}.hint`)} />
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    marginTop: spacing.s,
    paddingHorizontal: spacing.l,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
});
