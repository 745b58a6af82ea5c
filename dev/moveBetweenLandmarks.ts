// Ends each simulated trip at the next landmark, so that its two addresses differ.

import type { Simulation } from './createSimulation';
import { LANDMARKS } from './fakes/fakeGeocoder';

export function moveBetweenLandmarks({
  meter,
  otherMeter,
  dependencies: { location },
}: Simulation): void {
  for (const { core } of [meter, otherMeter]) {
    core.onChange(() => {
      const index = LANDMARKS.findIndex(landmark => landmark.coordinates === location.position);
      if (core.memory.state !== 'payment' || index < 0) return;
      location.position = LANDMARKS[(index + 1) % LANDMARKS.length]!.coordinates;
    });
  }
}
