// Why the last card payment failed, or why a card cannot be taken.

import { useTranslation } from 'react-i18next';
import { CreditCardIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import type { CardMethod, Payment } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RouteAvailability } from '../../services/payments/PaymentRoutes';

export function CardFailureNotice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { status, failureCause, failureMessage } = payment;
  if (status === 'approved' || status === 'pending') return null;
  const ownWords = failureMessage?.replace(/[.!\s]*$/, '.');
  const reason = failureCause ? t(`payment.causes.${failureCause}`) : ownWords;
  const hint = [reason, t('payment.retryOrCash')].filter(Boolean).join(' ');
  return (
    <Notice
      tone="error"
      icon={CreditCardIcon}
      title={t(`payment.failures.${status}`)}
      hint={hint}
    />
  );
}

function getUnavailableKey(route: CardMethod, availability: RouteAvailability) {
  if (availability === 'signedOut') return 'signedOut';
  if (availability !== 'notInstalled') return 'other';
  return route === 'bank_mpos' ? 'bankNotInstalled' : 'providerNotInstalled';
}

export function CardUnavailableNotice({
  route,
  availability,
}: {
  route: CardMethod;
  availability: RouteAvailability;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      icon={CreditCardIcon}
      title={t(`payment.unavailable.${getUnavailableKey(route, availability)}`)}
      hint={t('payment.unavailable.hint')}
      action={{
        label: t('payment.unavailable.action'),
        onPress: () => navigation.navigate('PaymentRoute'),
      }}
    />
  );
}
