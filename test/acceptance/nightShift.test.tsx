// A whole night on the rendered app: two drivers, midnight, and everything that goes wrong.

import { screen } from '@testing-library/react-native';
import { seedShift } from '../../dev/scenarios/seed';
import { PETR } from '../../dev/testLogins';
import { renderApp } from '../support/renderApp';

const TWO_MINUTES_TO_MIDNIGHT = new Date(2027, 0, 11, 23, 58).getTime();
const PAYMENT_DURATION_MS = 9_000;

test('a night with a tunnel, a declined card and a restart leaves each trip paid once', async () => {
  const app = await renderApp(seedShift, TWO_MINUTES_TO_MIDNIGHT);
  const { location, paymentApps } = app.dependencies;

  // Jana drives through a tunnel across midnight, and ends where there is no GPS.
  await app.tap('Start trip');
  location.position = null;
  await app.simulate(() => app.meter.drop(130_000), 135_000);
  await app.tap('Stop', 11_000);
  await app.tap(/Unknown.*Edit destination address/);
  await app.type('Street', 'Garáže Letná');
  await app.tap('Save');
  paymentApps.bank_mpos.nextOutcome = 'declined';
  await app.tap('Card', PAYMENT_DURATION_MS);
  await app.tap('Cash');
  await app.tap('Print receipt', 3_000);
  await app.tap('Log out');
  expect(screen.getByText('1 trip')).toBeOnTheScreen();
  await app.tap('Done');

  // Petr takes over, and his phone kills the app while the card is being charged.
  await app.tap('Log in');
  await app.tap(new RegExp(PETR.name));
  await app.enterPin(PETR.pin);
  await app.tap('Log in');
  await app.tap('Start trip');
  await app.tap('Stop');
  paymentApps.bank_mpos.nextOutcome = 'chargedNoResult';
  await app.tap('Card', 400);
  await app.restart();
  await app.tap('Yes, approved', PAYMENT_DURATION_MS);

  expect(screen.getByText('Card · printed')).toBeOnTheScreen();
  expect(paymentApps.bank_mpos.charges).toHaveLength(1);
  expect(app.meter.printer.papers.map(paper => paper.lines.join('\n'))).toEqual([
    expect.stringMatching(/hotově.*Garáže Letná.*Jana Nováková/s),
    expect.stringMatching(/A1B2C3.*Petr Dvořák/s),
  ]);
});
