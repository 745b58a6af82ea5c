// The `payments` table.

import type { Payment } from '../domain/types';
import { JSON_LIST, type SqlConnection } from './SqlConnection';

const SELECT_PAYMENTS = `
  SELECT id, trip_id AS tripId, method, amount_minor AS amountMinor, status,
    status_source AS statusSource, auth_code AS authCode, terminal_ref AS terminalRef,
    failure_cause AS failureCause, failure_message AS failureMessage, notice, at
  FROM payments`;

export async function findPayment(sql: SqlConnection, id: string): Promise<Payment | null> {
  const [payment] = await sql.execute<Payment>(`${SELECT_PAYMENTS} WHERE id = ?`, [id]);
  return payment ?? null;
}

/** Maps each trip ID to its attempts in creation order. */
export async function listPaymentsOfTrips(
  sql: SqlConnection,
  tripIds: string[],
): Promise<Map<string, Payment[]>> {
  const payments = await sql.execute<Payment>(
    `${SELECT_PAYMENTS} WHERE trip_id IN ${JSON_LIST} ORDER BY trip_id, attempt_no`,
    [JSON.stringify(tripIds)],
  );
  const paymentsByTripId = new Map(tripIds.map(id => [id, [] as Payment[]]));
  for (const payment of payments) paymentsByTripId.get(payment.tripId)?.push(payment);
  return paymentsByTripId;
}

export async function findPendingPayment(sql: SqlConnection): Promise<Payment | null> {
  const [payment] = await sql.execute<Payment>(
    `${SELECT_PAYMENTS} WHERE status = 'pending' LIMIT 1`,
  );
  return payment ?? null;
}

export async function findPaymentWithNotice(sql: SqlConnection): Promise<Payment | null> {
  const [payment] = await sql.execute<Payment>(
    `${SELECT_PAYMENTS} WHERE notice IS NOT NULL LIMIT 1`,
  );
  return payment ?? null;
}

export async function savePayment(sql: SqlConnection, payment: Payment): Promise<void> {
  await sql.execute(
    `INSERT INTO payments (id, trip_id, attempt_no, method, amount_minor, status, status_source,
       auth_code, terminal_ref, failure_cause, failure_message, notice, at)
     VALUES (?, ?, (SELECT count(*) + 1 FROM payments WHERE trip_id = ?), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET status = excluded.status,
       status_source = excluded.status_source, auth_code = excluded.auth_code,
       terminal_ref = excluded.terminal_ref, failure_cause = excluded.failure_cause,
       failure_message = excluded.failure_message, notice = excluded.notice`,
    [
      payment.id,
      payment.tripId,
      payment.tripId,
      payment.method,
      payment.amountMinor,
      payment.status,
      payment.statusSource,
      payment.authCode,
      payment.terminalRef,
      payment.failureCause,
      payment.failureMessage,
      payment.notice,
      payment.at,
    ],
  );
}

/** Leaves a newer notice on the same payment in place. */
export async function clearPaymentNotice(sql: SqlConnection, payment: Payment): Promise<void> {
  const statement = 'UPDATE payments SET notice = NULL WHERE id = ? AND notice = ?';
  await sql.execute(statement, [payment.id, payment.notice]);
}
