// The routes and their parameters.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EndpointKind } from '../domain/types';

export type TabParams = {
  Meter: undefined;
  Trips: undefined;
  Drivers: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Connect: undefined;
  Login: undefined;
  Payment: { tripId: string };
  ShiftSummary: { shiftId: string };
  TripDetail: { tripId: string };
  Address: { tripId: string; kind: EndpointKind };
  Receipt: { tripId: string };
  /** A null `driverId` adds a driver. */
  DriverForm: { driverId: string | null };
  Signature: { driverId: string; isSkippable?: boolean };
  PairedMeter: undefined;
  PaymentRoute: undefined;
  ReceiptOptions: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
