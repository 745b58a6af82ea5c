// Payment.

import { screen } from '@testing-library/react-native';
import { createTripSeed, PENDING, seedShift } from '../../dev/scenarios/seed';
import { getControl, queryControl, renderApp } from '../support/renderApp';

const RESULT_DELAY_MS = 4_000;

function openPayment(bankAppFields = {}, tripFields = {}) {
  return renderApp(stage => {
    Object.assign(stage.dependencies.paymentApps.bank_mpos, bankAppFields);
    return createTripSeed({ fareMinor: 25_000, ...tripFields })(stage);
  });
}

test('three taps lead from Free to a printed receipt and back to Free', async () => {
  const app = await renderApp(seedShift);
  await app.tap('Start trip');
  await app.tap('Stop');
  await app.tap('Card', 9_000);
  expect(app.meter.printer.papers).toHaveLength(1);
  expect(screen.getByText('Card · printed')).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('cash is rounded for collection and stored exactly', async () => {
  const app = await openPayment({}, { fareMinor: 34_850 });
  expect(screen.getByText('In cash, collect 349 Kč')).toBeOnTheScreen();
  await app.tap('Cash');
  expect(app.getExecutedCommands('closeTrip')).toMatchObject([{ amountMinor: 34_850 }]);
});

test('a zero fare can only be closed without a charge', async () => {
  const app = await openPayment({}, { fareMinor: 0 });
  expect(queryControl(/^(Card|Cash)$/)).toBeNull();
  await app.tap('Close without charge');
  expect(screen.getByText('No charge · not printed')).toBeOnTheScreen();
});

test('a missing bank app leaves cash', async () => {
  await openPayment({ availability: 'notInstalled' });
  expect(screen.getByText("Install the bank's mPOS app")).toBeOnTheScreen();
  expect(queryControl('Card')).toBeNull();
  expect(getControl('Cash')).toBeEnabled();
});

test('Back stays on Meter, which offers Take payment', async () => {
  const app = await openPayment();
  await app.tap('Back');
  expect(getControl('Take payment')).toBeEnabled();
});

test('closing the trip with the meter’s key leaves Payment', async () => {
  const app = await openPayment();
  await app.simulate(() => app.meter.core.closeTrip());
  expect(screen.getByText('Closed on meter · not printed')).toBeOnTheScreen();
});

test('an approval out of the meter’s reach says so and offers no second payment', async () => {
  const app = await openPayment();
  await app.tap('Card', 400);
  await app.simulate(() => app.meter.drop(), RESULT_DELAY_MS);
  expect(screen.getByText('The card is already charged')).toBeOnTheScreen();
  await app.tap('Done');
  expect(queryControl(/Take payment|Card|Cash/)).toBeNull();
});

test('a failed commit keeps the payment app closed and says why', async () => {
  const app = await openPayment();
  app.sql.setDiskFull(true);
  await app.tap('Card');
  expect(screen.getByText('Nothing was saved. Free up some space.')).toBeOnTheScreen();
  expect(app.dependencies.paymentApps.bank_mpos.requests).toEqual([]);
});

describe('without a result', () => {
  test('the driver is asked, and cash is not offered', async () => {
    const app = await openPayment({ nextOutcome: 'chargedNoResult' });
    await app.tap('Card', RESULT_DELAY_MS);
    expect(screen.getByText('Was the card payment approved?')).toBeOnTheScreen();
    expect(queryControl('Cash')).toBeNull();
  });

  test('a launch opens the question, also out of the meter’s reach', async () => {
    await renderApp(async stage => {
      await createTripSeed({ payments: [PENDING] })(stage);
      stage.meter.drop();
    });
    expect(screen.getByText('Was the card payment approved?')).toBeOnTheScreen();
  });

  test('Back leaves a reminder on Meter', async () => {
    const app = await openPayment({}, { payments: [PENDING] });
    await app.tap('Back');
    expect(getControl('Resolve payment')).toBeOnTheScreen();
  });

  test('an unverified yes is shown as confirmed by the driver', async () => {
    const app = await openPayment({}, { payments: [PENDING] });
    await app.tap('Yes, approved');
    expect(screen.getByText('Confirmed by the driver')).toBeOnTheScreen();
  });

  test('a no that the payment app contradicts is corrected', async () => {
    const app = await openPayment({ nextOutcome: 'chargedNoResult' });
    await app.tap('Card', RESULT_DELAY_MS);
    await app.tap('No, not charged');
    expect(screen.getByText('The card was charged after all')).toBeOnTheScreen();
  });
});

describe('a late approval after cash', () => {
  async function chargeTwice() {
    const app = await openPayment({ nextOutcome: 'chargedButCancelled' });
    await app.tap('Card', RESULT_DELAY_MS);
    await app.tap('Cash');
    await app.simulate(() => app.dependencies.paymentApps.bank_mpos.deliverTrueResult());
    return app;
  }

  test('tells the driver what to refund', async () => {
    await chargeTwice();
    expect(
      screen.getByText('Trip 1042 was paid twice. Refund 250 Kč in the payment app.'),
    ).toBeOnTheScreen();
  });

  test('stays marked on the trip after the message is dismissed', async () => {
    const app = await chargeTwice();
    await app.tap('Got it');
    await app.restart();
    expect(screen.getByText('Refund due · not printed')).toBeOnTheScreen();
  });
});

describe('the second tap of a double tap', () => {
  test('on an address’s Save does not take cash', async () => {
    const app = await openPayment();
    await app.tap(/Edit destination address/);
    await app.tap('Save', 150);
    await app.tap('Cash');
    expect(app.meter.core.memory.state).toBe('payment');
  });

  test('on a payment message does not stop the next trip', async () => {
    const app = await openPayment({ nextOutcome: 'chargedButCancelled' });
    await app.tap('Card', RESULT_DELAY_MS);
    await app.tap('Cash');
    await app.tap('Start trip');
    await app.simulate(() => app.dependencies.paymentApps.bank_mpos.deliverTrueResult());
    await app.tap('Got it', 150);
    await app.tap('Stop');
    expect(app.meter.core.memory.state).toBe('occupied');
  });
});

test('an approval over a slow database never shows the question', async () => {
  const app = await openPayment();
  const execute = app.sql.execute.bind(app.sql);
  app.sql.execute = async (...parameters) => {
    await new Promise(resolve => app.dependencies.clock.schedule(resolve, 5));
    return execute(...parameters);
  };
  await app.tap('Card', 1);
  for (let elapsedMs = 0; elapsedMs < 2_000; elapsedMs += 10) {
    expect(screen.queryByText('Was the card payment approved?')).toBeNull();
    await app.wait(10);
  }
  expect(screen.getByText('Card payment approved')).toBeOnTheScreen();
});

test('Card shows its retry while the fare cannot be read', async () => {
  const app = await openPayment();
  app.meter.faults.add('command', { kind: 'lose' }, 2);
  await app.tap('Card', 6_000);
  expect(getControl('Retrying…')).toBeBusy();
});
