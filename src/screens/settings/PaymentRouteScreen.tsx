// Chooses the payment app and shows whether each one can be used.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Header } from '../../components/Header';
import { ErrorNotice } from '../../components/Notice';
import { OptionCard, OptionGroup } from '../../components/OptionCard';
import { Screen } from '../../components/Screen';
import { PAYMENT_ROUTES, type Settings } from '../../domain/settings';
import { useRouteAvailability } from '../../hooks/useRouteAvailability';
import { spacing } from '../../theme/theme';
import { ProviderSignIn } from './ProviderSignIn';
import { useSettings } from './useSettings';

interface RouteOptionProps {
  route: Settings['paymentRoute'];
  isSelected: boolean;
  onSelect(): void;
}

function RouteOption({ route, isSelected, onSelect }: RouteOptionProps) {
  const { t } = useTranslation();
  const availability = useRouteAvailability(route);
  const isCardRoute = route !== 'none';
  const isImpossible = availability === 'unsupportedPlatform' || availability === 'notConfigured';
  return (
    <OptionCard
      title={t(`settings.routes.${route}`)}
      subtitle={t(`settings.routeHints.${route}`)}
      isSelected={isSelected}
      isDisabled={isCardRoute && isImpossible}
      onSelect={onSelect}
    >
      {isCardRoute && (
        <View style={styles.availability}>
          {availability && (
            <Badge
              tone={availability === 'available' ? 'success' : 'warning'}
              label={t(`settings.availability.${availability}`)}
            />
          )}
        </View>
      )}
    </OptionCard>
  );
}

export function PaymentRouteScreen() {
  const { t } = useTranslation();
  const { settings, updateSetting, errorCode } = useSettings();
  return (
    <Screen
      header={<Header title={t('settings.paymentRoute')} />}
      footer={errorCode && <ErrorNotice code={errorCode} />}
    >
      <OptionGroup label={t('settings.paymentRoute')}>
        {PAYMENT_ROUTES.map(route => (
          <RouteOption
            key={route}
            route={route}
            isSelected={route === settings.paymentRoute}
            onSelect={() => updateSetting('paymentRoute', route)}
          />
        ))}
      </OptionGroup>
      <ProviderSignIn
        isSignedIn={settings.provider2SignedIn}
        onChange={isSignedIn => updateSetting('provider2SignedIn', isSignedIn)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  availability: { alignItems: 'flex-start', minHeight: 26, marginTop: spacing.s },
});
