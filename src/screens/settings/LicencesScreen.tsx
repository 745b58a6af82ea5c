// The open-source licences. A row opens to show its text.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import licences from '../../assets/licences.json';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ChevronDownIcon } from '../../components/icons';
import { Row } from '../../components/Row';
import { contentStyle, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

function LicenceCard({ name, version, licence, text }: (typeof licences)[number]) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <Row
        aria-expanded={isOpen}
        title={name}
        subtitle={`${version} · ${licence}`}
        trailing={
          isOpen ? <Icon source={ChevronDownIcon} color="secondaryText" size={18} /> : undefined
        }
        onPress={text ? () => setIsOpen(!isOpen) : undefined}
      />
      {isOpen && (
        <Text variant="detail" color="secondaryText" style={styles.text}>
          {text}
        </Text>
      )}
    </Card>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen isList header={<Header title={t('about.licences')} />}>
      <FlatList
        data={licences}
        keyExtractor={entry => entry.name}
        renderItem={({ item }) => <LicenceCard {...item} />}
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  text: { padding: spacing.l },
});
