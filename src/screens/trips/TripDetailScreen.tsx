// The full record of one trip.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Header } from '../../components/Header';
import { FileTextIcon, PrinterIcon, ReceiptTextIcon, UserIcon } from '../../components/icons';
import { PaymentBadge } from '../../components/PaymentBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { RouteCard } from '../../components/RouteCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SignatureDrawing } from '../../components/SignatureImage';
import { Text } from '../../components/Text';
import { TripStats } from '../../components/TripStats';
import { getPaymentStatus } from '../../domain/tripPayments';
import type { TripWithPayments } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useMeteredFigures } from '../../hooks/useMeteredFigures';
import { usePrinting } from '../../hooks/usePrinting';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTripDetail } from '../../hooks/useTripDetail';
import { getDriverName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/routes';
import type { TripDetail } from '../../services/trips/TripService';
import { spacing } from '../../theme/theme';
import { PaymentAttempts, RefundNotice } from './PaymentAttempts';
import { PrintFooter } from './PrintFooter';

function Figures({ trip }: { trip: TripWithPayments }) {
  const { formatDate, formatMoney, formatTime } = useFormats();
  const { contentWidth } = useScreenSize();
  const { figures, isStale } = useMeteredFigures(trip);
  const times = [trip.startAt, trip.endAt].filter(time => time !== null).map(formatTime);
  return (
    <>
      <View style={styles.headline}>
        <View style={styles.amountLine}>
          <Figure
            variant="amount"
            color={isStale ? 'secondaryText' : 'text'}
            maxWidth={contentWidth}
          >
            {figures ? formatMoney(figures.fareMinor) : '–'}
          </Figure>
          <PaymentBadge trip={trip} />
        </View>
        <Text variant="detail" color="secondaryText">
          {`${formatDate(trip.startAt)} · ${times.join('–')}`}
        </Text>
      </View>
      <RefundNotice trip={trip} />
      <RouteCard trip={trip} detail="coordinates" />
      {figures && <TripStats trip={figures} isStale={isStale} />}
    </>
  );
}

function Documents({ trip, shift, signature }: TripDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useScreenSize();
  const { isDisabled, print } = usePrinting(trip.id);
  return (
    <Card>
      <Row
        icon={UserIcon}
        title={getDriverName(t, shift)}
        trailing={
          signature && <SignatureDrawing path={signature.path} width={isNarrow ? 66 : 96} />
        }
      />
      {trip.endAt !== null && (
        <Row
          icon={ReceiptTextIcon}
          title={t('receipt.preview')}
          onPress={() => navigation.navigate('Receipt', { tripId: trip.id })}
        />
      )}
      {trip.settlement && (
        <Row
          icon={FileTextIcon}
          title={t('print.tripRecord')}
          titleColor="accent"
          trailing={null}
          isDisabled={isDisabled}
          onPress={() => print('tripRecord')}
        />
      )}
    </Card>
  );
}

function Footer({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = getPaymentStatus(trip);
  if (status !== 'toPay' && status !== 'pending')
    return trip.settlement && <PrintFooter trip={trip} />;
  const label = t(status === 'toPay' ? 'meter.takePayment' : 'meter.resolve');
  return (
    <Button
      isLarge
      label={label}
      onPress={() => navigation.navigate('Payment', { tripId: trip.id })}
    />
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const query = useTripDetail(route.params.tripId);
  if (!query.data) {
    return (
      <Screen header={<Header title={t('tabs.Trips')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { trip } = query.data;
  const badge = trip.state === 'printed' && (
    <Badge tone="success" icon={PrinterIcon} label={t('trips.printed')} />
  );
  return (
    <Screen
      header={<Header title={t('common.tripNumber', { number: trip.meterTripNo })} badge={badge} />}
      footer={<Footer trip={trip} />}
    >
      <Figures trip={trip} />
      <PaymentAttempts trip={trip} />
      <Documents {...query.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: spacing.xs },
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
    marginBottom: spacing.xs,
  },
});
