// The Settings tab.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import {
  CreditCardIcon,
  InfoIcon,
  LanguagesIcon,
  LogInIcon,
  MoonIcon,
  ReceiptTextIcon,
} from '../../components/icons';
import { LocationNotice } from '../../components/LocationNotice';
import { MeterTile } from '../../components/MeterTile';
import { MeterRow } from '../../components/MeterRow';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppStore } from '../../context/RuntimeContext';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ChoiceSheet } from './ChoiceSheet';
import { ReceiptToggles } from './ReceiptToggles';
import { useSettings } from './useSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meter = useAppStore('session', session => session.meter);
  const { settings, updateSetting, errorCode } = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={<Header isTab title={t('tabs.Settings')} />}
      footer={errorCode && <ErrorNotice code={errorCode} />}
    >
      <Card>
        {meter ? (
          <MeterRow meter={meter} onPress={() => navigation.navigate('PairedMeter')} />
        ) : (
          <Row
            isStrong
            leading={<MeterTile />}
            title={t('meter.pair')}
            subtitle={t('meter.unpairedTitle')}
            onPress={() => navigation.navigate('Connect')}
          />
        )}
      </Card>
      {meter && <LocationNotice />}

      <Section title={t('settings.cardPayments')}>
        <Card>
          <Row
            icon={CreditCardIcon}
            title={t('settings.paymentRoute')}
            value={t(`settings.routes.${settings.paymentRoute}`)}
            onPress={() => navigation.navigate('PaymentRoute')}
          />
          <Row
            icon={LogInIcon}
            title={t('settings.routes.provider2')}
            value={t(settings.provider2SignedIn ? 'settings.signedIn' : 'settings.signedOut')}
            onPress={() => navigation.navigate('PaymentRoute')}
          />
        </Card>
      </Section>

      <Section title={t('settings.onReceipt')}>
        <ReceiptToggles options={settings} onChange={updateSetting}>
          <Row
            icon={ReceiptTextIcon}
            title={t('receipt.preview')}
            onPress={() => navigation.navigate('ReceiptOptions')}
          />
        </ReceiptToggles>
      </Section>

      <Section title={t('settings.app')}>
        <Card>
          <Row
            icon={LanguagesIcon}
            title={t('settings.language')}
            value={t(`settings.languages.${settings.language}`)}
            onPress={() => setOpenSheet('language')}
          />
          <Row
            icon={MoonIcon}
            title={t('settings.appearance')}
            value={t(`settings.appearances.${settings.appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
          <Row
            icon={InfoIcon}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Section>

      {openSheet === 'language' && (
        <ChoiceSheet
          title={t('settings.language')}
          values={LANGUAGE_SETTINGS}
          selected={settings.language}
          getLabel={value => t(`settings.languages.${value}`)}
          onSelect={value => updateSetting('language', value)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <ChoiceSheet
          title={t('settings.appearance')}
          values={APPEARANCE_SETTINGS}
          selected={settings.appearance}
          getLabel={value => t(`settings.appearances.${value}`)}
          onSelect={value => updateSetting('appearance', value)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
