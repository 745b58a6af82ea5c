// A GPS receiver that reports `position` once a second.

import type { Coordinates, Unsubscribe } from '../../src/domain/types';
import type { Clock } from '../../src/services/device/ports';
import { Timer } from '../../src/services/device/timers';
import type { LocationFix, LocationProvider } from '../../src/services/location/LocationProvider';
import { OLD_TOWN_SQUARE } from './fakeGeocoder';

const FIX_INTERVAL_MS = 1_000;

export class FakeLocation implements LocationProvider {
  /** Null: no signal, and no callback at all. */
  position: Coordinates | null = OLD_TOWN_SQUARE.coordinates;
  accuracyM = 8;
  firstFixDelayMs = 400;
  /** Above zero: the receiver repeats a cached fix of this age. */
  fixAgeMs = 0;
  watcherCount = 0;

  constructor(private readonly clock: Clock) {}

  watch(onFix: (fix: LocationFix) => void): Unsubscribe {
    if (this.watcherCount > 0) throw new Error('A second location watcher was started');
    const timer = new Timer(this.clock);
    const report = () => {
      timer.restart(FIX_INTERVAL_MS, report);
      const time = this.clock.getTime() - this.fixAgeMs;
      if (this.position) onFix({ ...this.position, accuracyM: this.accuracyM, time });
    };
    this.watcherCount++;
    timer.restart(this.firstFixDelayMs, report);
    return () => {
      this.watcherCount--;
      timer.cancel();
    };
  }
}
