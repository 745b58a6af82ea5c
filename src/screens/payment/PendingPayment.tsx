// A card payment without a result: first the wait, then the question. It offers no way to pay.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CircleQuestionMarkIcon, CreditCardIcon } from '../../components/icons';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import type { Payment, Trip } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useRecentChange } from '../../hooks/useRecentChange';
import { useTapGuard } from '../../hooks/useTapGuard';
import { PaymentLayout } from './PaymentLayout';

export function PendingPayment({ trip, payment }: { trip: Trip; payment: Payment }) {
  const { t } = useTranslation();
  const { payments } = useServices();
  const action = useAction();
  const [answer, setAnswer] = useState<boolean>();
  const isHandOffActive = useAppStore(
    'payment',
    ({ activity }) => activity?.phase === 'readingFare' || activity?.phase === 'awaitingResult',
  );
  // The hand-off ends before its result has been reloaded, and the question must not flash meanwhile.
  const hasJustEnded = useRecentChange(isHandOffActive);
  const isWaiting = isHandOffActive || hasJustEnded;
  const isGuarded = useTapGuard(String(isWaiting));

  if (isWaiting) {
    const footer = (
      <>
        <Button isLarge isBusy label={t('payment.waiting')} />
        <Button
          isLarge
          variant="secondary"
          label={t('payment.noResult')}
          isGuarded={isGuarded}
          onPress={() => payments.stopWaiting()}
        />
      </>
    );
    return (
      <PaymentLayout trip={trip} footer={footer}>
        <Notice
          tone="accent"
          icon={CreditCardIcon}
          title={t('payment.waitingTitle')}
          hint={t('payment.waitingHint')}
        />
      </PaymentLayout>
    );
  }

  // Both answers look alike, so that neither is tapped out of habit.
  const renderAnswer = (wasApproved: boolean) => (
    <Button
      isLarge
      variant="secondary"
      label={t(wasApproved ? 'payment.answerYes' : 'payment.answerNo')}
      isBusy={action.isRunning && answer === wasApproved}
      isDisabled={action.isRunning}
      isGuarded={isGuarded}
      onPress={() => {
        setAnswer(wasApproved);
        action.run(() => payments.answerPendingPayment(payment, wasApproved));
      }}
    />
  );
  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <Notice
        tone="warning"
        icon={CircleQuestionMarkIcon}
        title={t('payment.question')}
        hint={t('payment.questionHint')}
      />
      {renderAnswer(true)}
      {renderAnswer(false)}
    </>
  );
  return <PaymentLayout trip={trip} footer={footer} />;
}
