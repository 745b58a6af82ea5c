// How a payment app's result and the driver's answer change a card payment.
// Each function returns the payment unchanged when there is nothing to store.

import type { Payment, PaymentNotice, PaymentResult } from './types';

function getApprovalNotice(payment: Payment, isExpected: boolean): PaymentNotice | null {
  if (payment.status === 'approved') return payment.notice;
  if (payment.status !== 'pending') return 'approvedAfterFailure';
  return isExpected ? null : 'approved';
}

/**
 * The payment app overrides the driver, and its approval overrides its own earlier failure.
 * `isExpected` is true when the driver is waiting for this result and the trip is still unpaid.
 */
export function applyPaymentResult(
  payment: Payment,
  result: PaymentResult,
  isExpected: boolean,
): Payment {
  if (result.status === 'unknown') return payment;
  const isNewApproval = result.status === 'approved' && payment.status !== 'approved';
  if (payment.statusSource === 'paymentApp' && !isNewApproval) return payment;

  const failureNotice = payment.status === 'approved' ? 'failedAfterApproval' : null;
  return {
    ...payment,
    status: result.status,
    statusSource: 'paymentApp',
    authCode: result.authCode ?? null,
    terminalRef: result.terminalRef ?? null,
    failureCause: result.failureCause ?? null,
    failureMessage: result.failureMessage ?? null,
    notice: result.status === 'approved' ? getApprovalNotice(payment, isExpected) : failureNotice,
  };
}

/** The answer decides a pending payment. One that contradicts a known result raises a notice. */
export function applyDriverAnswer(
  payment: Payment,
  wasApproved: boolean,
  isTripPaid: boolean,
): Payment {
  if (payment.status === 'pending') {
    const notice = wasApproved && isTripPaid ? 'approved' : null;
    const status = wasApproved ? 'approved' : 'cancelled';
    return { ...payment, status, statusSource: 'driver', notice };
  }
  if ((payment.status === 'approved') === wasApproved) return payment;
  return { ...payment, notice: wasApproved ? 'failedAfterApproval' : 'approvedAfterFailure' };
}
