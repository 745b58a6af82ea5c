// The version, the privacy statement, the street index and the way to the licences.

import { getYear } from 'date-fns/getYear';
import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ScaleIcon } from '../../components/icons';
import { MeterTile } from '../../components/MeterTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useDependencies } from '../../context/RuntimeContext';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';

function StreetIndexCoverage() {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormats();
  const { geocoder } = useDependencies();
  const { data: coverage, hasFailed } = useQuery(
    useCallback(() => geocoder.getCoverage(), [geocoder]),
  );
  if (!coverage)
    return hasFailed ? <Notice tone="warning" title={t('about.indexUnreadable')} /> : <Spinner />;

  const { addressCount: count, municipalities } = coverage;
  const dataDate = parseISO(coverage.dataDate);
  return (
    <>
      <Card>
        <Row
          title={t('about.coverage')}
          value={t('about.addressCount', { count, formattedCount: formatCount(count) })}
          subtitle={municipalities.join(', ')}
        />
        <Row title={t('about.dataDate')} value={formatDate(dataDate)} />
      </Card>
      <Text variant="detail" color="secondaryText">
        {t('about.credit', { year: getYear(dataDate) })}
      </Text>
    </>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <Card>
        <Row
          isStrong
          leading={<MeterTile />}
          title="Fiakr"
          subtitle={t('about.version', { version })}
        />
        <Row
          icon={ScaleIcon}
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Section title={t('about.privacy')}>
        <Text variant="paragraph">{t('about.privacyText')}</Text>
      </Section>
      <Section title={t('about.streetIndex')}>
        <StreetIndexCoverage />
      </Section>
    </Screen>
  );
}
