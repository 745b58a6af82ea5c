// A quick seeded run of the fault simulation. `npm run test:faults` runs more shifts.

import fc from 'fast-check';
import { createShiftProperty } from './simulation/runShift';

const PARAMETERS = { numRuns: 20, endOnFailure: true };

test('shifts under faults keep every invariant', () =>
  fc.assert(createShiftProperty(true), { ...PARAMETERS, seed: 1 }));

test('shifts under faults keep every invariant with a meter that executes duplicates', () =>
  fc.assert(createShiftProperty(false), { ...PARAMETERS, seed: 2 }));
