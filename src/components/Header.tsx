// The bar at the top of a screen. It becomes the connection banner in place, so nothing moves.

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useBanner, type Banner } from '../hooks/useBanner';
import { FIXED_BAR_MAX_FONT_SCALE, radii, sizes, spacing, type ColorName } from '../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BluetoothOffIcon, ChevronLeftIcon, HardDriveIcon } from './icons';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  leading?: ReactNode;
  /** Gives way to the banner. */
  badge?: ReactNode;
  /** Stays beside the banner, so it needs a background of its own. */
  action?: ReactNode;
}

function getBannerColors(banner: Banner): { foreground: ColorName; background: ColorName } {
  return banner.isUrgent
    ? { foreground: 'onSolid', background: 'danger' }
    : { foreground: 'warning', background: 'warningTint' };
}

export function Header({ title, subtitle, isTab, leading, badge, action }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const banner = useBanner();
  const { foreground, background } = banner
    ? getBannerColors(banner)
    : ({ foreground: 'text', background: 'background' } as const);
  const hasSecondLine = Boolean(banner ?? subtitle);
  const singleLineVariant = isTab ? 'title' : 'heading';
  const textProps = { maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE };
  const bannerIcon = banner?.source === 'storage' ? HardDriveIcon : BluetoothOffIcon;

  return (
    <View
      testID="header"
      style={[styles.bar, !isTab && styles.withBack, { backgroundColor: colors[background] }]}
    >
      {!isTab && (
        <IconButton
          icon={ChevronLeftIcon}
          label={t('common.back')}
          color={banner ? foreground : 'accent'}
          onPress={navigation.goBack}
        />
      )}
      {isTab && (banner ? <Icon source={bannerIcon} color={foreground} size={24} /> : leading)}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={hasSecondLine ? 'strong' : singleLineVariant}
          color={foreground}
          numberOfLines={1}
          {...textProps}
        >
          {title}
        </Text>
        {hasSecondLine && (
          <Text
            variant={banner ? 'label' : 'detail'}
            color={banner ? foreground : 'secondaryText'}
            numberOfLines={banner ? 2 : 1}
            {...textProps}
          >
            {banner?.message ?? subtitle}
          </Text>
        )}
      </View>
      {!banner && badge}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    height: sizes.header,
    marginHorizontal: spacing.s,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.screen - spacing.s,
    borderRadius: radii.card,
  },
  withBack: { gap: 0, paddingLeft: 0 },
  titles: { flex: 1, gap: 1 },
});
