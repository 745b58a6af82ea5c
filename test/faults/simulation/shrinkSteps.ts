// Removes steps from a failing shift while it still fails. fast-check's shrinker needs minutes.

import { runShift } from './runShift';
import type { TaxiSetup } from './SimulatedTaxi';
import type { Step } from './steps';

const CHUNK_LENGTHS = [32, 16, 8, 4, 2, 1, 1];

export async function shrinkSteps(setup: Partial<TaxiSetup>, steps: Step[], error: unknown) {
  let failure = { steps, error };
  for (const chunkLength of CHUNK_LENGTHS) {
    for (let start = failure.steps.length - chunkLength; start >= 0; start -= chunkLength) {
      const remainingSteps = failure.steps.toSpliced(start, chunkLength);
      await runShift(setup, remainingSteps).catch(remainingError => {
        failure = { steps: remainingSteps, error: remainingError };
      });
    }
  }
  return failure;
}
