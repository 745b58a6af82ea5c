// The product's eleven acceptance checks, on the rendered app.

import { screen } from '@testing-library/react-native';
import {
  CASH,
  createTripSeed,
  seedDrivers,
  seedPairedMeter,
  seedShift,
} from '../../dev/scenarios/seed';
import { JANA } from '../../dev/testLogins';
import { getControl, queryControl, renderApp } from '../support/renderApp';

const seedPayment = createTripSeed({ fareMinor: 25_000 });
const NEWEST_TRIP = 'SELECT * FROM trips ORDER BY start_at DESC LIMIT 1';

test('1. a meter with firmware 004 is refused and not saved', async () => {
  const app = await renderApp(({ meter }) => (meter.firmware = '004'));

  await app.tap(/Meter 4F21/);

  expect(
    screen.getByText('Meter firmware too old (found 004, need 005 or later)'),
  ).toBeOnTheScreen();
  expect(await app.sql.execute('SELECT * FROM meters')).toEqual([]);
});

test('2. Driver login without drivers links to Drivers', async () => {
  const app = await renderApp(seedPairedMeter);

  await app.tap('Log in');
  expect(screen.getByText('Add a driver to log in')).toBeOnTheScreen();
  await app.tap('Go to Drivers');

  expect(screen.getByRole('heading', { name: 'Drivers' })).toBeOnTheScreen();
});

test('3. the correct PIN starts a shift and Meter shows the driver', async () => {
  const app = await renderApp(async stage => {
    await seedDrivers(stage);
    await seedPairedMeter(stage);
  });

  await app.tap('Log in');
  await app.tap(/Driver ID 12/);
  await app.enterPin(JANA.pin);
  await app.tap('Log in');

  expect(await app.sql.execute('SELECT state, meter_driver_id FROM shifts')).toEqual([
    { state: 'active', meter_driver_id: 12 },
  ]);
  expect(screen.getByRole('heading', { name: JANA.name })).toBeOnTheScreen();
  expect(getControl('Start trip')).toBeOnTheScreen();
});

test('4. Start trip sends the pickup to the meter and Trips lists its street', async () => {
  const app = await renderApp(seedShift);

  await app.tap('Start trip');
  await app.tap('Trips');

  expect(app.getExecutedCommands('setEndpoint')).toMatchObject([
    {
      kind: 'pickup',
      latitude: '50.087000',
      longitude: '14.421000',
      street: 'Staroměstské náměstí',
    },
  ]);
  expect(screen.getByText('Staroměstské náměstí')).toBeOnTheScreen();
});

test('5. without location permission the address is unknown and can be typed in Trip detail', async () => {
  const app = await renderApp(stage => {
    stage.dependencies.permissions.statuses.location = 'denied';
    return seedShift(stage);
  });

  await app.tap('Start trip');
  await app.tap('Stop');
  await app.tap('Cash');
  await app.tap('Trips');
  await app.tap(/Unknown/);
  expect(screen.getAllByText('Unknown')).toHaveLength(2);
  await app.tap(/Edit pickup address/);
  await app.type('Street', 'Dlouhá');
  await app.type('House number', '39');
  await app.tap('Save');

  expect(screen.getByText('Dlouhá 39')).toBeOnTheScreen();
  expect(await app.sql.execute(NEWEST_TRIP)).toMatchObject([
    { pickup_street: 'Dlouhá', pickup_house_no: '39', dest_street: null },
  ]);
});

test('6. an approved card payment is stored and printed', async () => {
  const app = await renderApp(seedPayment);

  await app.tap('Card', 4_000);

  expect(screen.getByText('Authorisation code A1B2C3')).toBeOnTheScreen();
  expect(await app.sql.execute("SELECT * FROM payments WHERE trip_id = '1042'")).toMatchObject([
    { status: 'approved', amount_minor: 25_000, auth_code: 'A1B2C3' },
  ]);
  expect(app.getExecutedCommands('print')).toHaveLength(1);
  expect(await app.sql.execute(NEWEST_TRIP)).toMatchObject([{ state: 'printed' }]);
});

test('7. a declined card shows the reason, stays in Payment and offers cash', async () => {
  const app = await renderApp(stage => {
    stage.dependencies.paymentApps.bank_mpos.nextOutcome = 'declined';
    return seedPayment(stage);
  });

  await app.tap('Card', 3_000);

  expect(screen.getByText('Insufficient funds. Try again or take cash.')).toBeOnTheScreen();
  expect(app.meter.core.memory.state).toBe('payment');
  expect(getControl('Cash')).toBeEnabled();
});

test('8. logging out during a trip is refused', async () => {
  const app = await renderApp(createTripSeed({ stage: 'occupied' }));

  await app.tap('Log out');

  expect(screen.getByText('End the trip first')).toBeOnTheScreen();
  expect(app.meter.core.memory.session).not.toBeNull();
});

test('9. the print frame carries the 384×128 signature', async () => {
  const app = await renderApp(createTripSeed({ stage: 'cash', payments: [CASH] }));

  await app.tap('Print receipt', 3_000);

  const [{ signature }] = app.getExecutedCommands('print');
  const [stored] = await app.sql.execute('SELECT * FROM drivers WHERE meter_driver_id = 12');
  expect(signature).toMatchObject({ width: 384, height: 128 });
  expect(Buffer.from(signature.pixels).toString('base64')).toBe(stored.signature_bitmap);
});

test('10. after a 10 s drop the banner is gone and the fare matches the meter', async () => {
  const app = await renderApp(createTripSeed({ stage: 'occupied' }));

  await app.simulate(() => app.meter.drop(10_000), 9_000);
  expect(screen.getByText('Connection lost. Reconnecting…')).toBeOnTheScreen();
  await app.simulate(() => app.meter.core.drive(1_000, 0), 4_000);

  const crowns = app.meter.core.memory.currentTrip.fareMinor / 100;
  expect(crowns).toBeGreaterThan(384);
  expect(screen.getByText(String(crowns))).toBeOnTheScreen();
  expect(screen.getByText('Occupied')).toBeOnTheScreen();
  expect(screen.queryByText('Connection lost. Reconnecting…')).toBeNull();
});

test('11. a deleted driver stays named on past trips', async () => {
  const app = await renderApp(createTripSeed({ stage: 'cash', payments: [CASH] }));
  await app.simulate(() => app.meter.core.logOut());

  await app.tap('Drivers');
  await app.tap(new RegExp(JANA.name));
  await app.tap('Delete driver');
  await app.tap('Delete');
  expect(queryControl(new RegExp(JANA.name))).toBeNull();
  await app.tap('Trips');
  await app.tap(/348/);

  expect(screen.getByText(JANA.name)).toBeOnTheScreen();
});
