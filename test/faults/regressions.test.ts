// One test for each defect that the fault simulation or its review has found.

import { applyPaymentResult } from '../../src/domain/paymentTransitions';
import { createHarness, createHarnessOnShift } from '../support/serviceHarness';
import { SimulatedDriver } from './simulation/SimulatedDriver';
import { SimulatedTaxi } from './simulation/SimulatedTaxi';
import { listAllTrips } from './simulation/invariants';

function failPairedMeterRead(statement: string): void {
  if (statement.includes('FROM meters WHERE is_paired')) throw new Error('disk I/O error');
}

test('a full disk does not turn the backlog into a retry loop without a pause', async () => {
  const harness = await createHarnessOnShift();
  await harness.driveToPayment();
  // An unsent address and an unread log entry: each one's ACK could restart the other.
  harness.meter.faults.add('command', { kind: 'lose' }, 1);
  harness.meter.core.closeTrip();
  harness.meter.core.startTrip();
  await harness.settle();
  harness.sql.setDiskFull(true);
  harness.receivedCommands.length = 0;

  await harness.clock.advance(60_000);

  expect(harness.getReceivedCommands('setEndpoint').length).toBeLessThanOrEqual(30);
});

test('a link that only carries fare ticks is replaced after a command times out', async () => {
  const harness = await createHarnessOnShift();
  await harness.startTrip();
  const { connectCount } = harness.phone.ble;
  harness.meter.faults.add('command', { kind: 'lose' });

  await expect(harness.stopTrip()).rejects.toThrow('meterNotResponding');
  await harness.clock.advance(16_000);

  expect(harness.phone.ble.connectCount).toBe(connectCount + 1);
});

test('a first fix that arrives minutes late, while timers are paused, is not the pickup', async () => {
  const taxi = await SimulatedTaxi.create();
  const driver = new SimulatedDriver(taxi);
  taxi.phone.location.firstFixDelayMs = 120_000;
  taxi.launch();
  await taxi.clock.advance(2_000);
  for (const name of ['logIn', 'startTrip']) {
    driver.tapFirst(name);
    await taxi.clock.advance(2_000);
  }

  taxi.app.clock.pause();
  await taxi.clock.advance(130_000);

  const [trip] = await listAllTrips(taxi);
  expect(trip.pickup.coordinates).toBeNull();
});

test('a repeated answer to "Was the card payment approved?" prints no second receipt', async () => {
  const harness = await createHarnessOnShift();
  const { payments } = harness.services;
  harness.phone.paymentApps.bank_mpos.nextOutcome = 'chargedNoResult';
  await harness.payByCard(await harness.driveToPayment());
  const payment = await payments.findPendingPayment();

  await harness.perform(payments.answerPendingPayment(payment, true));
  await harness.perform(payments.answerPendingPayment(payment, true));

  expect(harness.meter.printer.papers).toHaveLength(1);
});

test('the notice of a second charge survives the payment app confirming that charge', () => {
  const payment = { id: 'second', status: 'approved', statusSource: 'driver', notice: 'approved' };

  const confirmed = applyPaymentResult(payment, { reference: 'second', status: 'approved' }, false);

  expect(confirmed.notice).toBe('approved');
});

test('the active shift appears although the read after its commit failed', async () => {
  const harness = await createHarness();
  await harness.pair();
  harness.sql.onStatement = failPairedMeterRead;

  await harness.logIn();
  harness.sql.onStatement = null;
  await harness.clock.advance(3_000);

  expect(harness.getShift()?.state).toBe('active');
});

test('services that stop while a pairing is being saved do not reconnect', async () => {
  const harness = await createHarness();
  harness.stores.pairing.subscribe(({ attempt }) => {
    if (attempt?.step === 'save') void harness.stopApp();
  });

  await harness.pair();
  await harness.clock.advance(10_000);

  expect(harness.meter.isConnected).toBe(false);
});

test('a cancelled pairing returns to the paired meter although reading it back failed', async () => {
  const harness = await createHarness();
  const { pairing } = harness.services;
  harness.sql.onStatement = statement => {
    if (statement === 'COMMIT') harness.sql.onStatement = failPairedMeterRead;
  };
  await harness.pair();

  void pairing.pair(harness.otherMeter.module);
  pairing.dismiss();
  harness.sql.onStatement = null;
  await harness.clock.advance(5_000);

  expect(harness.getLink()).toBe('connected');
});

test('a tap on a long-silent link does not give its position to an earlier trip', async () => {
  const harness = await createHarnessOnShift();
  harness.phone.ble.lossReportDelayMs = Infinity;
  harness.meter.drop();
  harness.meter.core.startTrip();
  await harness.clock.advance(17_000);

  harness.services.controls.startTrip(1).catch(() => undefined);
  await harness.restoreLink();

  expect(await harness.listTrips()).toMatchObject([{ pickup: { coordinates: null } }]);
});

test('a tap just after one trip replaced another on the screen does not stop the new one', async () => {
  const harness = await createHarnessOnShift();
  const { core } = harness.meter;
  await harness.startTrip();
  await harness.dropLink();
  core.stopTrip();
  core.closeTrip();
  core.startTrip();
  harness.meter.restore();
  await harness.waitUntil(() => harness.getLink() === 'connected');

  await expect(harness.stopTrip()).rejects.toThrow('wrongState');

  expect(core.memory.state).toBe('occupied');
});

test('transitions during a blocked command do not queue one outbox attempt each', async () => {
  const harness = await createHarnessOnShift();
  const { core, faults } = harness.meter;
  faults.add('answer', { kind: 'lose' }, 1);
  core.startTrip();
  await harness.settle();
  for (let pauseCount = 0; pauseCount < 10; pauseCount++) {
    core.pauseTrip();
    core.resumeTrip();
  }
  await harness.settle();
  harness.sql.setDiskFull(true);

  await harness.clock.advance(5_000);

  expect(harness.getExecutedCommands('setEndpoint').length).toBeLessThanOrEqual(3);
});
