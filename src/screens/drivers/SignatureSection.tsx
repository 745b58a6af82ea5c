// A driver's saved signature, with the ways to add, replace and remove it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SignatureIcon, TrashIcon } from '../../components/icons';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SignatureDrawing } from '../../components/SignatureImage';
import type { Driver } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/theme';

export function SignatureSection({ driver, onRemove }: { driver: Driver; onRemove(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { signature } = driver;
  return (
    <Section title={t('signature.title')}>
      <Card>
        {signature && (
          <View style={styles.drawing}>
            <SignatureDrawing path={signature.path} width={210} />
          </View>
        )}
        <Row
          icon={SignatureIcon}
          title={t(signature ? 'signature.replace' : 'signature.add')}
          onPress={() => navigation.navigate('Signature', { driverId: driver.id })}
        />
        {signature && (
          <Row
            icon={TrashIcon}
            title={t('signature.remove')}
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={t('signature.removeTitle')}
          hint={t('signature.removeHint')}
          confirmLabel={t('signature.confirmRemove')}
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', padding: spacing.l },
});
