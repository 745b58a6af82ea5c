// Runs one shift: its steps, then recovery without faults, then the invariants.

import assert from 'node:assert/strict';
import fc from 'fast-check';
import * as invariants from './invariants';
import { ShiftMonitor } from './ShiftMonitor';
import { SimulatedDriver } from './SimulatedDriver';
import { SimulatedTaxi, type TaxiSetup } from './SimulatedTaxi';
import { StepRunner } from './StepRunner';
import { shiftArbitrary, type Step } from './steps';

/** Covers four delayed commands in a row, a heartbeat with its retries, and a reconnect. */
const RECOVERY_DURATION_MS = 120_000;
const TAP_INTERVAL_MS = 15_000;
const MAX_PROMPT_COUNT = 20;

export interface ShiftTotals {
  shiftCount: number;
  stepCount: number;
  tripCount: number;
  chargeCount: number;
  paperCount: number;
  launchCount: number;
  connectCount: number;
}

export function createTotals(): ShiftTotals {
  const counts = { shiftCount: 0, stepCount: 0, tripCount: 0, chargeCount: 0, paperCount: 0 };
  return { ...counts, launchCount: 0, connectCount: 0 };
}

async function tapAndWait(taxi: SimulatedTaxi, driver: SimulatedDriver, ...names: string[]) {
  driver.tapFirst(...names);
  await taxi.clock.advance(TAP_INTERVAL_MS);
}

/** Only the payment app can correct a wrong result or answer. A missing result stays missing. */
function correctMisreports({ paymentApp }: SimulatedTaxi, driver: SimulatedDriver): void {
  for (const request of paymentApp.requests) {
    const isCharged = paymentApp.charges.includes(request);
    const isAnswerWrong = driver.answers.some(
      answer => answer.reference === request.reference && answer.wasApproved !== isCharged,
    );
    const isResultWrong = paymentApp.getOutcome(request) === 'chargedButCancelled';
    if (isAnswerWrong || isResultWrong) paymentApp.deliverTrueResult(request);
  }
}

async function answerPrompts(taxi: SimulatedTaxi, driver: SimulatedDriver): Promise<void> {
  for (let promptCount = 0; promptCount < MAX_PROMPT_COUNT; promptCount++) {
    const prompts = await taxi.sql.execute(
      "SELECT 1 FROM payments WHERE status = 'pending' OR notice IS NOT NULL",
    );
    if (prompts.length === 0) return;
    await tapAndWait(taxi, driver, 'dismiss', 'stopWaiting', 'answerCorrectly');
  }
  assert.fail('5: the payment prompts never end');
}

/** The way forward: from any state, the screens lead to a printed receipt and a logout. */
async function finishShift(taxi: SimulatedTaxi, driver: SimulatedDriver): Promise<void> {
  const { core, printer } = taxi.meter;
  const paperCount = printer.papers.length;
  const tripCount = core.memory.log.length;
  for (const names of [['logIn'], ['startTrip'], ['stopTrip'], ['closeTrip', 'payCash']]) {
    driver.tapFirst(...names);
    await taxi.clock.advance(2_000);
  }
  await tapAndWait(taxi, driver, 'receipt');
  await tapAndWait(taxi, driver, 'logOut');
  assert.deepEqual(
    [core.memory.log.length - tripCount, printer.papers.length - paperCount, core.memory.session],
    [1, 1, null],
    '5: the driver cannot finish a trip, print it and log out',
  );
}

function checkMonitor({ violations }: SimulatedTaxi): void {
  assert.ok(violations.length === 0, violations[0]);
}

async function checkRecords(taxi: SimulatedTaxi, driver: SimulatedDriver, monitor: ShiftMonitor) {
  checkMonitor(taxi);
  const trips = await invariants.listAllTrips(taxi);
  await invariants.checkTrips(taxi, trips);
  invariants.checkEndpoints(taxi, trips);
  invariants.checkPayments(taxi, driver, trips);
  invariants.checkPapers(taxi, monitor, trips);
  await invariants.checkAgreement(taxi);
}

/** Throws on the first violated invariant. */
export async function runShift(setup: Partial<TaxiSetup>, steps: Step[], totals = createTotals()) {
  const taxi = await SimulatedTaxi.create(setup);
  try {
    const driver = new SimulatedDriver(taxi);
    const monitor = new ShiftMonitor(taxi, driver);
    const runner = new StepRunner(taxi, driver);
    taxi.onLaunch(() => totals.launchCount++);
    taxi.launch();
    await taxi.clock.advance(2_000);
    const idleListenerCount = taxi.app.listenerCount;

    for (const step of steps) {
      await runner.run(step);
      checkMonitor(taxi);
    }
    runner.endFaults();
    await taxi.clock.advance(TAP_INTERVAL_MS);
    driver.tapFirst('pair');
    correctMisreports(taxi, driver);
    await taxi.clock.advance(RECOVERY_DURATION_MS);
    await answerPrompts(taxi, driver);
    await checkRecords(taxi, driver, monitor);

    await finishShift(taxi, driver);
    await checkRecords(taxi, driver, monitor);
    invariants.checkIdle(taxi, idleListenerCount);
    taxi.app.stop();
    await taxi.clock.advance(0);
    invariants.checkStopped(taxi);

    totals.shiftCount++;
    totals.stepCount += steps.length;
    totals.tripCount += taxi.meter.core.memory.log.length;
    totals.chargeCount += taxi.paymentApp.charges.length;
    totals.paperCount += taxi.meter.printer.papers.length;
    totals.connectCount += taxi.phone.ble.connectCount;
  } finally {
    taxi.dispose();
  }
}

export function createShiftProperty(suppressesDuplicates: boolean, totals = createTotals()) {
  return fc.asyncProperty(shiftArbitrary, ({ setup, steps }) =>
    runShift({ ...setup, suppressesDuplicates }, steps, totals),
  );
}
