// An approved card payment, with the progress of its receipt. Leaves by itself once printed.

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { Header } from '../../components/Header';
import { CheckIcon, PrinterIcon } from '../../components/icons';
import { PrintStatus } from '../../components/PrintStatus';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Payment, Trip } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDelayedAction } from '../../hooks/useDelayedAction';
import { useFormats } from '../../hooks/useFormats';
import { usePrinting } from '../../hooks/usePrinting';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTapGuard } from '../../hooks/useTapGuard';
import { AwaitingMeterNotice } from './AwaitingMeterNotice';

const SUCCESS_DISPLAY_MS = 5_000;

interface Props {
  trip: Trip;
  payment: Payment;
  onDone(): void;
}

export function PaymentSuccess({ trip, payment, onDone }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { contentWidth } = useScreenSize();
  const printing = usePrinting(trip.id);
  const isGuarded = useTapGuard();
  const isPrinted = trip.state === 'printed';
  const code = payment.authCode ?? payment.terminalRef;
  useAnnouncement(t('payment.approved'));
  useDelayedAction(isPrinted, SUCCESS_DISPLAY_MS, onDone);

  const footer = (
    <>
      {trip.settlement === null && <AwaitingMeterNotice payment={payment} />}
      <PrintStatus job={printing.job} />
      {trip.state === 'paid' && !printing.isPrinting && (
        <Button
          variant="secondary"
          icon={PrinterIcon}
          label={t('print.receipt')}
          isDisabled={printing.isDisabled}
          isGuarded={printing.isGuarded}
          onPress={() => printing.print('receipt')}
        />
      )}
      <Button isLarge label={t('common.done')} isGuarded={isGuarded} onPress={onDone} />
    </>
  );
  const badge = trip.settlement && <Badge tone="success" label={t('payment.meterFree')} />;
  return (
    <Screen header={<Header title={t('payment.title')} badge={badge} />} footer={footer}>
      <EmptyState icon={CheckIcon} tone="success" title={t('payment.approved')}>
        <Figure variant="amount" maxWidth={contentWidth}>
          {formatMoney(payment.amountMinor)}
        </Figure>
        <Text variant="paragraph" color="secondaryText" isCentered>
          {code && t('payment.authCode', { code })}
          {payment.statusSource === 'driver' && t('payment.confirmedByDriver')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
