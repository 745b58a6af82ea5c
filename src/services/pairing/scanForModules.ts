// Keeps the list of nearby meter modules while Connect is open.

import { ADVERTISEMENT_EXPIRY_MS, SCAN_REFRESH_INTERVAL_MS } from '../../config/timeouts';
import type { Unsubscribe } from '../../domain/types';
import type { NearbyModule } from '../../stores/activityStores';
import { Timer } from '../device/timers';
import type { ServiceContext } from '../ServiceContext';

/** Scans until the returned function is called. Modules keep their order of first appearance. */
export function scanForModules({ ble, clock, stores }: ServiceContext): Unsubscribe {
  const sightings = new Map<string, { module: NearbyModule; seenAt: number }>();
  const refreshTimer = new Timer(clock);
  const startedAt = clock.getMonotonicTime();

  function publish(): void {
    const now = clock.getMonotonicTime();
    for (const [deviceId, { seenAt }] of sightings) {
      if (now - seenAt >= ADVERTISEMENT_EXPIRY_MS) sightings.delete(deviceId);
    }
    const modules = [...sightings.values()].map(sighting => sighting.module);
    const isNoneFound = modules.length === 0 && now - startedAt >= ADVERTISEMENT_EXPIRY_MS;
    stores.scan.setState({ modules, phase: isNoneFound ? 'noneFound' : 'scanning' });
    refreshTimer.restart(SCAN_REFRESH_INTERVAL_MS, publish);
  }

  publish();
  const stopScan = ble.scan(
    advertisement => {
      const previous = sightings.get(advertisement.deviceId);
      // The name travels in the scan response, so not every advertisement has it.
      const module = {
        ...advertisement,
        name: advertisement.name ?? previous?.module.name ?? null,
      };
      sightings.set(module.deviceId, { module, seenAt: clock.getMonotonicTime() });
      if (!previous) publish();
    },
    () => {
      refreshTimer.cancel();
      stores.scan.setState({ modules: [], phase: 'failed' });
    },
  );
  return () => {
    refreshTimer.cancel();
    stopScan();
  };
}
