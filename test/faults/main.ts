// `npm run test:faults -- [--seed N] [--runs N] [--duplicates suppressed|executed]`

import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { createShiftProperty, createTotals } from './simulation/runShift';
import { shrinkSteps } from './simulation/shrinkSteps';

const DUPLICATE_MODES = ['suppressed', 'executed'];

function parseInteger(name: string, text: string, minimum: number): number {
  if (/^\d+$/.test(text) && Number(text) >= minimum) return Number(text);
  throw new Error(`--${name} must be an integer of at least ${minimum}, not "${text}".`);
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(Date.now() % 1_000_000) },
      runs: { type: 'string', default: '200' },
      duplicates: { type: 'string' },
    },
  });
  if (values.duplicates !== undefined && !DUPLICATE_MODES.includes(values.duplicates)) {
    throw new Error(`--duplicates must be ${DUPLICATE_MODES.join(' or ')}.`);
  }
  return {
    seed: parseInteger('seed', values.seed, 0),
    runCount: parseInteger('runs', values.runs, 1),
    modes: values.duplicates === undefined ? DUPLICATE_MODES : [values.duplicates],
  };
}

/** Returns false after printing a violation with its seed and shrunk steps. */
async function runShifts(seed: number, runCount: number, mode: string): Promise<boolean> {
  console.log(`Running ${runCount} shifts with seed ${seed}, duplicates ${mode}`);
  const totals = createTotals();
  const property = createShiftProperty(mode === 'suppressed', totals);
  const result = await fc.check(property, { seed, numRuns: runCount, endOnFailure: true });
  if (!result.failed) {
    console.log(`No violation: ${JSON.stringify(totals)}`);
    return true;
  }
  console.error(`Violation in shift ${result.numRuns} of seed ${seed}, duplicates ${mode}`);
  const [shift] = result.counterexample!;
  const setup = { ...shift.setup, suppressesDuplicates: mode === 'suppressed' };
  const { steps, error } = await shrinkSteps(setup, shift.steps, result.errorInstance);
  console.error(error);
  console.error(`Setup: ${fc.stringify(setup)}\nShrunk steps:`);
  for (const step of steps) console.error(`  ${JSON.stringify(step)}`);
  return false;
}

async function main(): Promise<void> {
  const { seed, runCount, modes } = parseOptions();
  // A run that hangs empties the event loop, and must not pass.
  process.exitCode = 1;
  for (const mode of modes) {
    if (!(await runShifts(seed, runCount, mode))) return;
  }
  process.exitCode = 0;
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
