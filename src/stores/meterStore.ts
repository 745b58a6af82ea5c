// The link to the paired meter and its last confirmed status.

import type { StoreApi } from 'zustand/vanilla';
import type { CompatibilityProblem } from '../domain/firmware';
import type { MeterStatus, Tariff } from '../domain/meterStatus';

/** `silent`: connected, but no status has arrived for too long. */
export type LinkState = 'idle' | 'connecting' | 'connected' | 'silent' | 'lost' | 'incompatible';

export interface LiveMeterState {
  link: LinkState;
  problem: CompatibilityProblem | null;
  status: MeterStatus | null;
  /** On the monotonic clock. */
  statusReceivedAt: number;
  tariffs: Tariff[];
}

export type MeterStore = StoreApi<LiveMeterState>;

export const INITIAL_METER_STATE: LiveMeterState = {
  link: 'idle',
  problem: null,
  status: null,
  statusReceivedAt: 0,
  tariffs: [],
};
