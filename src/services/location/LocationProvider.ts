// The phone's position source.

import type { Coordinates, Unsubscribe } from '../../domain/types';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Unix milliseconds at which the fix was taken. */
  time: number;
}

export interface LocationProvider {
  /**
   * Runs high-accuracy GPS until unsubscribed. The caller keeps at most one watch, only with the
   * permission granted, and applies its own timeout. Errors are not reported.
   */
  watch(onFix: (fix: LocationFix) => void): Unsubscribe;
}
