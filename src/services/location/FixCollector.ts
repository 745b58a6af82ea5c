// Serves overlapping requests for a position from one GPS watch, which runs only while needed.

import { LOCATION_TIMEOUT_MS, MAX_FIX_AGE_MS } from '../../config/timeouts';
import type { Unsubscribe } from '../../domain/types';
import { addStopHandler, type ServiceContext } from '../ServiceContext';
import type { LocationFix } from './LocationProvider';

const SUFFICIENT_ACCURACY_M = 50;

interface FixRequest {
  /** On the monotonic clock. */
  requestedAt: number;
  bestFix: LocationFix | null;
  cancelTimeout: Unsubscribe;
  resolve(fix: LocationFix | null): void;
}

export class FixCollector {
  private readonly requests = new Set<FixRequest>();
  private stopWatch: Unsubscribe | null = null;

  constructor(private readonly context: ServiceContext) {
    addStopHandler(context, () => this.requests.forEach(request => this.finish(request)));
  }

  /** Resolves with the first fix of 50 m or better, otherwise the best within 10 s, or null. */
  requestFix(): Promise<LocationFix | null> {
    const { clock, location, stores } = this.context;
    // An approximate position is kilometres off, which a receipt would state to six decimals.
    if (stores.device.getState().locationPermission !== 'granted') return Promise.resolve(null);
    return new Promise(resolve => {
      const request: FixRequest = {
        requestedAt: clock.getMonotonicTime(),
        bestFix: null,
        cancelTimeout: clock.schedule(() => this.finish(request), LOCATION_TIMEOUT_MS),
        resolve,
      };
      this.requests.add(request);
      this.stopWatch ??= location.watch(fix => this.handleFix(fix));
    });
  }

  private handleFix(fix: LocationFix): void {
    const { clock } = this.context;
    const now = clock.getMonotonicTime();
    const takenAt = now - (clock.getTime() - fix.time);
    for (const request of this.requests) {
      // The timeout does not fire while the system has paused the app's timers.
      if (now > request.requestedAt + LOCATION_TIMEOUT_MS) {
        this.finish(request);
        continue;
      }
      if (takenAt < request.requestedAt - MAX_FIX_AGE_MS) continue;
      if (fix.accuracyM < (request.bestFix?.accuracyM ?? Infinity)) request.bestFix = fix;
      if (fix.accuracyM <= SUFFICIENT_ACCURACY_M) this.finish(request);
    }
  }

  private finish(request: FixRequest): void {
    request.cancelTimeout();
    this.requests.delete(request);
    if (this.requests.size === 0) {
      this.stopWatch?.();
      this.stopWatch = null;
    }
    request.resolve(request.bestFix);
  }
}
