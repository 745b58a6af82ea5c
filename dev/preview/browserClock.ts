// A virtual clock for the browser: a scenario skips ahead on it, and then it follows real time.

import { VirtualClock } from '../fakes/VirtualClock';

const STEP_MS = 15;

/** A message arrives in the next macrotask, without the 4 ms clamp of a nested timer. */
function waitForMacrotask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export function createBrowserClock(startTime: number): VirtualClock {
  return new VirtualClock(startTime, waitForMacrotask);
}

export async function followRealTime(clock: VirtualClock): Promise<never> {
  for (let previous = performance.now(); ;) {
    await new Promise(resolve => setTimeout(resolve, STEP_MS));
    const now = performance.now();
    await clock.advance(now - previous);
    previous = now;
  }
}
