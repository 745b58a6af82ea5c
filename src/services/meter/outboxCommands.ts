// Builds the command for an outbox entry from the trip as it is stored now.

import type { OutboxKind } from '../../database/outbox';
import { formatDegrees, MAX_ADDRESS_FIELD_LENGTH } from '../../domain/address';
import { getTripKey } from '../../domain/meterStatus';
import { truncateText } from '../../domain/text';
import { getSettlingPayment } from '../../domain/tripPayments';
import type { EndpointKind, TripWithPayments } from '../../domain/types';
import type { Command } from './protocol/messages';
import { toPrinterText } from './protocol/printerText';

function toField(text: string | null | undefined): string {
  return truncateText(toPrinterText(text ?? ''), MAX_ADDRESS_FIELD_LENGTH);
}

function createEndpointCommand(trip: TripWithPayments, kind: EndpointKind): Command {
  const { coordinates, address } = trip[kind];
  return {
    name: 'setEndpoint',
    trip: getTripKey(trip),
    kind,
    latitude: coordinates ? formatDegrees(coordinates.latitude) : '',
    longitude: coordinates ? formatDegrees(coordinates.longitude) : '',
    street: toField(address?.street),
    houseNumber: toField(address?.houseNumber),
  };
}

function createConfirmationCommand(trip: TripWithPayments): Command | null {
  const payment = getSettlingPayment(trip.payments);
  const isAlreadyConfirmed = trip.settlement !== null && trip.settlement !== 'meter';
  if (!payment || isAlreadyConfirmed) return null;
  return {
    name: 'closeTrip',
    trip: getTripKey(trip),
    settlement: payment.method === 'cash' ? 'cash' : 'card',
    amountMinor: payment.amountMinor,
    authCode: toField(payment.authCode ?? payment.terminalRef),
  };
}

/** Returns null when nothing is left to send. */
export function createOutboxCommand(trip: TripWithPayments, kind: OutboxKind): Command | null {
  return kind === 'payment' ? createConfirmationCommand(trip) : createEndpointCommand(trip, kind);
}
