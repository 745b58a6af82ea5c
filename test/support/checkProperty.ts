// Runs a fast-check property with a fixed seed, so that every run checks the same cases.

import fc from 'fast-check';

export function checkProperty<Values>(property: fc.IProperty<Values>, runCount = 200): void {
  fc.assert(property, { seed: 20270111, numRuns: runCount });
}
