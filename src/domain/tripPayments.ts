// What a trip's payment attempts add up to.

import type { Payment, TripWithPayments } from './types';

export type TripPaymentStatus =
  | 'running'
  | 'toPay'
  | 'pending'
  | 'cash'
  | 'card'
  | 'refundDue'
  | 'noCharge'
  | 'notPaid'
  | 'closedOnMeter';

export interface TripTotals {
  tripCount: number;
  distanceM: number;
  cashMinor: number;
  cardMinor: number;
  closedOnMeterMinor: number;
  totalMinor: number;
}

function getApprovedPayments(payments: Payment[]): Payment[] {
  return payments.filter(payment => payment.status === 'approved');
}

/** The payment that counts: the last approved attempt. */
export function getSettlingPayment(payments: Payment[]): Payment | undefined {
  return getApprovedPayments(payments).at(-1);
}

/** Attempts that were approved late, after another one had paid the trip. */
export function getPaymentsToRefund(payments: Payment[]): Payment[] {
  return getApprovedPayments(payments).slice(0, -1);
}

export function getPendingPayment(payments: Payment[]): Payment | undefined {
  return payments.find(payment => payment.status === 'pending');
}

function getSettledStatus(trip: TripWithPayments): TripPaymentStatus {
  const payment = getSettlingPayment(trip.payments);
  if (payment) return payment.method === 'cash' ? 'cash' : 'card';
  if (getPendingPayment(trip.payments)) return 'pending';
  if (trip.settlement === null) return trip.endAt === null ? 'running' : 'toPay';
  if (trip.settlement === 'noCharge') return 'noCharge';
  // The meter was told "card" on the driver's word, and the payment app later disagreed.
  if (trip.settlement === 'card' && trip.payments.length > 0) return 'notPaid';
  return 'closedOnMeter';
}

export function getPaymentStatus(trip: TripWithPayments): TripPaymentStatus {
  return getPaymentsToRefund(trip.payments).length > 0 ? 'refundDue' : getSettledStatus(trip);
}

/** Sums the trips that have ended. Each fare counts once, even when a refund is due. */
export function sumTrips(trips: TripWithPayments[]): TripTotals {
  const endedTrips = trips.filter(trip => trip.endAt !== null);
  const sumFares = (status: TripPaymentStatus) =>
    endedTrips
      .filter(trip => getSettledStatus(trip) === status)
      .reduce((sum, trip) => sum + trip.fareMinor, 0);
  const cashMinor = sumFares('cash');
  const cardMinor = sumFares('card');
  const closedOnMeterMinor = sumFares('closedOnMeter');
  return {
    tripCount: endedTrips.length,
    distanceM: endedTrips.reduce((sum, trip) => sum + trip.distanceM, 0),
    cashMinor,
    cardMinor,
    closedOnMeterMinor,
    totalMinor: cashMinor + cardMinor + closedOnMeterMinor,
  };
}
