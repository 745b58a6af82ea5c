// Records stored on the phone. Times are Unix milliseconds and amounts are haléře.

import type { Settlement } from './meterStatus';

export type Unsubscribe = () => void;

export type ModuleType = 'A' | 'B';

export interface Meter {
  id: string;
  deviceId: string;
  name: string;
  moduleType: ModuleType;
  firmware: string;
  apiEnabled: boolean;
  lastConnectedAt: number;
}

export interface Signature {
  /** SVG path in the coordinates of the bitmap. */
  path: string;
  /** Base64 of 384×128 pixels, 1 bit each, most significant bit leftmost, 1 = black. */
  bitmap: string;
}

export interface Driver {
  id: string;
  name: string;
  meterDriverId: number;
  signature: Signature | null;
  createdAt: number;
}

export interface Shift {
  id: string;
  meterId: string;
  /** Null when the driver was deleted or is known only to the meter. */
  driverId: string | null;
  /** Null when the driver is known only to the meter. */
  driverName: string | null;
  meterDriverId: number;
  /** Login time on the meter's clock. With `meterId` and `meterDriverId` it identifies the shift. */
  startedAt: number;
  endedAt: number | null;
  state: 'active' | 'closed';
}

/** WGS84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Address {
  street: string;
  houseNumber: string;
}

export type EndpointKind = 'pickup' | 'destination';

/** Where a trip started or ended. A null field is unknown. */
export interface TripEndpoint {
  coordinates: Coordinates | null;
  address: Address | null;
  isEdited: boolean;
}

/** `stopped` without `endAt` is paused; with `endAt` it awaits payment. */
export type TripState = 'occupied' | 'stopped' | 'paid' | 'printed';

/** The part of a trip for which the meter is the source of truth. */
export interface MeteredTrip {
  id: string;
  meterId: string;
  shiftId: string;
  meterTripNo: number;
  tariff: number;
  state: TripState;
  startAt: number;
  endAt: number | null;
  fareMinor: number;
  distanceM: number;
  durationS: number;
  /** Null until the meter closes the trip. */
  settlement: Settlement | null;
}

export interface Trip extends MeteredTrip {
  pickup: TripEndpoint;
  destination: TripEndpoint;
}

export type CardMethod = 'bank_mpos' | 'provider2';
export type PaymentMethod = 'cash' | CardMethod;
export type PaymentStatus = 'pending' | 'approved' | 'declined' | 'cancelled' | 'error';

export interface Payment {
  /** Also the opaque reference that the payment app receives. */
  id: string;
  tripId: string;
  method: PaymentMethod;
  amountMinor: number;
  status: PaymentStatus;
  authCode: string | null;
  terminalRef: string | null;
  at: number;
  /** Who stated `status`. Null while pending. */
  statusSource: 'driver' | 'paymentApp' | null;
  failureCause: PaymentFailureCause | null;
  /** Explanation that the payment app wrote for its users. */
  failureMessage: string | null;
  /** Set until the driver has been shown a result that arrived outside a hand-off. */
  notice: PaymentNotice | null;
}

export type PaymentFailureCause =
  | 'notOpened'
  | 'terminalBusy'
  | 'terminalNotReady'
  | 'locationRequired'
  | 'signInRequired'
  | 'invalidRequest';

export type PaymentNotice = 'approved' | 'approvedAfterFailure' | 'failedAfterApproval';

export interface PaymentResult {
  reference: string;
  /** `unknown`: the payment app returned without stating whether the card was charged. */
  status: Exclude<PaymentStatus, 'pending'> | 'unknown';
  authCode?: string;
  terminalRef?: string;
  failureCause?: PaymentFailureCause;
  failureMessage?: string;
}

export interface TripWithPayments extends Trip {
  /** Attempts in creation order. */
  payments: Payment[];
}
