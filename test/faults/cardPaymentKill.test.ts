// Kills the app before each call and callback of a card payment, from the tap to the receipt.

import { JANA } from '../../dev/testLogins';
import { listAllTrips } from './simulation/invariants';
import { SimulatedDriver } from './simulation/SimulatedDriver';
import { SimulatedTaxi } from './simulation/SimulatedTaxi';

const FARE_MINOR = 25_000;
const STEP_DURATION_MS = 3_000;

async function createTaxiAwaitingPayment(paymentRoute, outcome) {
  const taxi = await SimulatedTaxi.create({ paymentRoute });
  const { core } = taxi.meter;
  taxi.paymentApp.nextOutcome = outcome;
  core.logIn(JANA.meterDriverId, JANA.pin);
  core.startTrip();
  core.stopTrip(FARE_MINOR);
  taxi.launch();
  await taxi.clock.advance(STEP_DURATION_MS);
  return taxi;
}

/** The driver answers the app's question, and taps Card whenever the app offers it. */
async function payUntilDone(taxi) {
  const driver = new SimulatedDriver(taxi);
  for (let tapCount = 0; tapCount < 4; tapCount++) {
    driver.tapFirst('answerCorrectly', 'payByCard');
    await taxi.clock.advance(STEP_DURATION_MS);
    taxi.launch();
    await taxi.clock.advance(STEP_DURATION_MS);
  }
}

async function runPayment(paymentRoute, outcome, crossingCount) {
  const taxi = await createTaxiAwaitingPayment(paymentRoute, outcome);
  const firstApp = taxi.app;
  const confirmations = [];
  taxi.meter.onCommand(({ command, outcome }) => {
    if (command.name === 'closeTrip' && outcome === 'executed') confirmations.push(command);
  });
  firstApp.fence.killAfter(crossingCount);
  await payUntilDone(taxi);

  const [{ payments }] = await listAllTrips(taxi);
  const records = {
    crossingCount,
    chargedAmounts: taxi.paymentApp.charges.map(charge => charge.amountMinor),
    confirmations: confirmations.map(({ settlement, amountMinor }) => [settlement, amountMinor]),
    approvedCount: payments.filter(payment => payment.status === 'approved').length,
    pendingCount: payments.filter(payment => payment.status === 'pending').length,
    meterState: taxi.meter.core.memory.state,
    violations: taxi.violations,
  };
  const isKilledAfterPrint = firstApp.stores.print.getState().job?.phase === 'printed';
  taxi.dispose();
  return { records, isKilledAfterPrint };
}

test.each([
  ['bank_mpos', 'approved'],
  ['bank_mpos', 'chargedNoResult'],
  ['provider2', 'approved'],
  ['provider2', 'chargedWithoutData'],
])(
  'a kill at any step of a %s payment (%s) ends with one charge and one confirmation',
  async (paymentRoute, outcome) => {
    let crossingCount = 0;
    for (let isComplete = false; !isComplete; crossingCount++) {
      const { records, isKilledAfterPrint } = await runPayment(
        paymentRoute,
        outcome,
        crossingCount,
      );
      expect(records).toEqual({
        crossingCount,
        chargedAmounts: [FARE_MINOR],
        confirmations: [['card', FARE_MINOR]],
        approvedCount: 1,
        pendingCount: 0,
        meterState: 'free',
        violations: [],
      });
      isComplete = isKilledAfterPrint;
    }
    expect(crossingCount).toBeGreaterThan(50);
  },
);
