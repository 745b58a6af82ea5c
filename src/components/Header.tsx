// The bar at the top of a screen. It becomes the connection banner in place, so nothing moves.

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useBanner, type Banner } from '../hooks/useBanner';
import { useScreenSize } from '../hooks/useScreenSize';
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
  /** The banner's second line, in place of the title. */
  bannerHint?: string;
}

const TEXT_PROPS = { maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE };

function getColors(banner: Banner | null): { foreground: ColorName; background: ColorName } {
  if (!banner) return { foreground: 'accent', background: 'background' };
  return banner.isUrgent
    ? { foreground: 'onSolid', background: 'danger' }
    : { foreground: 'warning', background: 'warningTint' };
}

function Titles({ title, subtitle, isTab }: Pick<Props, 'title' | 'subtitle' | 'isTab'>) {
  const singleLineVariant = isTab ? 'title' : 'heading';
  return (
    <View style={styles.titles}>
      <Text
        role="heading"
        variant={subtitle ? 'strong' : singleLineVariant}
        numberOfLines={1}
        {...TEXT_PROPS}
      >
        {title}
      </Text>
      {subtitle && (
        <Text variant="detail" color="secondaryText" numberOfLines={1} {...TEXT_PROPS}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

function BannerText({ banner, context }: { banner: Banner; context: string }) {
  const textProps = { ...TEXT_PROPS, color: getColors(banner).foreground };
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="banner" numberOfLines={2} {...textProps}>
        {banner.message}
      </Text>
      <Text variant="caption" numberOfLines={1} {...textProps}>
        {context}
      </Text>
    </View>
  );
}

export function Header({ leading, badge, action, bannerHint, ...titles }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isNarrow } = useScreenSize();
  const banner = useBanner();
  const { foreground, background } = getColors(banner);
  const { isTab, title } = titles;
  const bannerIcon = !isNarrow && (
    <Icon
      source={banner?.source === 'storage' ? HardDriveIcon : BluetoothOffIcon}
      color={foreground}
      size={24}
    />
  );

  return (
    <View
      testID="header"
      style={[styles.bar, !isTab && styles.withBack, { backgroundColor: colors[background] }]}
    >
      {!isTab && (
        <IconButton
          icon={ChevronLeftIcon}
          label={t('common.back')}
          color={foreground}
          onPress={navigation.goBack}
        />
      )}
      {isTab && (banner ? bannerIcon : leading)}
      {banner ? (
        <BannerText banner={banner} context={bannerHint ?? title} />
      ) : (
        <Titles {...titles} />
      )}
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
