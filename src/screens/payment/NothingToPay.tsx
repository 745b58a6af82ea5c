// A trip whose fare is zero or less can only be closed.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import type { Trip } from '../../domain/types';
import { useMeterAction } from '../../hooks/useMeterAction';
import { useTapGuard } from '../../hooks/useTapGuard';
import { PaymentLayout } from './PaymentLayout';

export function NothingToPay({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { controls } = useServices();
  const action = useMeterAction();
  const isRetrying = useAppStore('control', control => control.pending?.isRetrying);
  const isGuarded = useTapGuard();
  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <Button
        isLarge
        label={isRetrying ? t('common.retrying') : t('payment.closeWithoutCharge')}
        isBusy={action.isRunning}
        isGuarded={isGuarded}
        onPress={() => action.run(() => controls.closeWithoutCharge())}
      />
    </>
  );
  return (
    <PaymentLayout trip={trip} footer={footer}>
      <Notice
        tone="warning"
        title={t('errors.nothingToPay.title')}
        hint={t('errors.nothingToPay.hint')}
      />
    </PaymentLayout>
  );
}
