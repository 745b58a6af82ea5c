// The state of the operations that take long enough for the driver to watch.

import type { ErrorCode } from '../domain/errors';
import type { CompatibilityProblem } from '../domain/firmware';
import type { EndpointKind, ModuleType } from '../domain/types';

export type ControlAction = 'logIn' | 'logOut' | 'start' | 'pause' | 'resume' | 'stop' | 'close';

export interface ControlState {
  pending: { action: ControlAction; isRetrying: boolean } | null;
}

export interface NearbyModule {
  deviceId: string;
  moduleType: ModuleType;
  name: string | null;
  rssi: number;
}

export interface ScanState {
  /** In order of first appearance. */
  modules: NearbyModule[];
  /** `noneFound` keeps scanning; `failed` does not. */
  phase: 'scanning' | 'noneFound' | 'failed';
}

export type PairingStep = 'link' | 'firmware' | 'interface' | 'save' | 'done';
export type PairingFailure = CompatibilityProblem | { code: ErrorCode };

export interface PairingAttempt {
  module: NearbyModule;
  /** The step in progress, or the one that failed. */
  step: PairingStep;
  firmware: string | null;
  failure: PairingFailure | null;
}

export interface PairingState {
  attempt: PairingAttempt | null;
}

export interface LocationState {
  captures: { tripId: string; kind: EndpointKind }[];
}

export interface PaymentActivity {
  tripId: string;
  phase: 'savingCash' | 'readingFare' | 'awaitingResult' | 'checkingAnswer';
  isRetrying?: boolean;
}

export interface PaymentState {
  activity: PaymentActivity | null;
}

export type PrintDocument = 'receipt' | 'tripRecord';

export type PrintJob = { tripId: string; document: PrintDocument } & (
  | { phase: 'preparing' | 'retrying' | 'printed' }
  | { phase: 'sending'; percent: number }
  | { phase: 'failed'; errorCode: ErrorCode }
);

export interface PrintState {
  /** The job in progress, or the last one. */
  job: PrintJob | null;
}

export function isPrintJobActive(job: PrintJob | null): boolean {
  return job !== null && job.phase !== 'printed' && job.phase !== 'failed';
}
