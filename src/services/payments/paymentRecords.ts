// The transactions that change payments. Each also queues the meter's confirmation when it is due.

import { addOutboxEntry } from '../../database/outbox';
import { findPayment, savePayment } from '../../database/payments';
import type { SqlConnection } from '../../database/SqlConnection';
import { getTrip } from '../../database/trips';
import { AppError } from '../../domain/errors';
import { applyDriverAnswer, applyPaymentResult } from '../../domain/paymentTransitions';
import { getPendingPayment, getSettlingPayment } from '../../domain/tripPayments';
import type { CardMethod, Payment, PaymentResult } from '../../domain/types';

type NewPayment = Pick<Payment, 'id' | 'tripId' | 'method' | 'amountMinor' | 'at'>;

async function saveAndQueue(sql: SqlConnection, payment: Payment): Promise<void> {
  await savePayment(sql, payment);
  if (payment.status === 'approved') await addOutboxEntry(sql, payment.tripId, 'payment');
}

/** Cash is approved at once and a card starts pending. This is the guard against a second charge. */
export async function insertPayment(sql: SqlConnection, fields: NewPayment): Promise<void> {
  const trip = await getTrip(sql, fields.tripId);
  if (getSettlingPayment(trip.payments)) throw new AppError('alreadyPaid', `trip ${trip.id}`);
  if (getPendingPayment(trip.payments)) throw new AppError('paymentUnresolved', `trip ${trip.id}`);
  if (trip.endAt === null || trip.settlement !== null) {
    throw new AppError('wrongState', `trip ${trip.id} does not await payment`);
  }
  if (fields.amountMinor <= 0)
    throw new AppError('nothingToPay', `amountMinor ${fields.amountMinor}`);

  const isCash = fields.method === 'cash';
  await saveAndQueue(sql, {
    ...fields,
    status: isCash ? 'approved' : 'pending',
    statusSource: isCash ? 'driver' : null,
    authCode: null,
    terminalRef: null,
    failureCause: null,
    failureMessage: null,
    notice: null,
  });
}

/** Returns the changed payment, or null for a repeated result or a reference we did not issue. */
export async function recordResult(
  sql: SqlConnection,
  method: CardMethod,
  result: PaymentResult,
  isAwaited: boolean,
): Promise<Payment | null> {
  const payment = await findPayment(sql, result.reference);
  if (payment?.method !== method) return null;
  const { payments } = await getTrip(sql, payment.tripId);
  const changed = applyPaymentResult(payment, result, isAwaited && !getSettlingPayment(payments));
  if (changed === payment) return null;
  await saveAndQueue(sql, changed);
  return changed;
}

export async function recordAnswer(
  sql: SqlConnection,
  paymentId: string,
  wasApproved: boolean,
): Promise<Payment> {
  const payment = await findPayment(sql, paymentId);
  if (!payment) throw new Error(`No payment has id ${paymentId}`);
  const { payments } = await getTrip(sql, payment.tripId);
  const changed = applyDriverAnswer(
    payment,
    wasApproved,
    getSettlingPayment(payments) !== undefined,
  );
  await saveAndQueue(sql, changed);
  return changed;
}
