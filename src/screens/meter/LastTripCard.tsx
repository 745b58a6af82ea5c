// The trip that has just been closed, with its receipt one tap away.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PrinterIcon } from '../../components/icons';
import { Row } from '../../components/Row';
import { getPaymentStatus } from '../../domain/tripPayments';
import type { TripWithPayments } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { usePrinting } from '../../hooks/usePrinting';
import { useScreenSize } from '../../hooks/useScreenSize';
import { spacing } from '../../theme/theme';

function PrintButton({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const { isDisabled, isGuarded, print } = usePrinting(tripId);
  const props = {
    icon: PrinterIcon,
    label: t('print.receipt'),
    isDisabled,
    onPress: () => print('receipt'),
  };
  return (
    <View style={styles.print}>
      {isNarrow ? (
        <IconButton {...props} />
      ) : (
        <Button variant="link" {...props} isGuarded={isGuarded} style={styles.link} />
      )}
    </View>
  );
}

export function LastTripCard({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const navigation = useAppNavigation();
  const isPrinted = trip.state === 'printed';
  const paymentStatus = t(`paymentStatus.${getPaymentStatus(trip)}`);
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.summary}>
          <Row
            isStrong
            title={t('meter.lastTrip', { amount: formatMoney(trip.fareMinor) })}
            subtitle={`${paymentStatus} · ${t(isPrinted ? 'meter.printed' : 'meter.notPrinted')}`}
            trailing={isPrinted ? undefined : null}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        </View>
        {!isPrinted && <PrintButton tripId={trip.id} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  print: { marginRight: spacing.s },
  link: { paddingLeft: 0, paddingRight: spacing.s },
});
