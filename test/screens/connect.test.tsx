// Connect and Driver login.

import { fireEvent, screen } from '@testing-library/react-native';
import { seedDrivers, seedPairedMeter, seedShift } from '../../dev/scenarios/seed';
import { JANA, PETR } from '../../dev/testLogins';
import { getControl, queryControl, renderApp } from '../support/renderApp';

async function openLogin() {
  const app = await renderApp(async stage => {
    await seedDrivers(stage);
    await seedPairedMeter(stage);
  });
  await app.tap('Log in');
  await app.tap(new RegExp(JANA.name));
  return app;
}

describe('Connect', () => {
  test('leads to Driver login after pairing', async () => {
    const app = await renderApp(seedDrivers);
    await app.tap(/Meter 9C07/, 3_000);
    expect(screen.getByRole('heading', { name: 'Who is driving?' })).toBeOnTheScreen();
  });

  test('leads to Meter when a driver is already logged in on the meter', async () => {
    const app = await renderApp(async stage => {
      await seedDrivers(stage);
      stage.meter.core.logIn(PETR.meterDriverId, PETR.pin);
    });
    await app.tap(/Meter 4F21/, 3_000);
    expect(screen.getByRole('heading', { name: PETR.name })).toBeOnTheScreen();
  });

  test('stops scanning when it is left', async () => {
    const app = await renderApp();
    expect(app.dependencies.ble.scanCount).toBe(1);
    await app.tap('Set up later');
    expect(app.dependencies.ble.scanCount).toBe(0);
  });

  test('starts scanning when Bluetooth is turned on', async () => {
    const app = await renderApp(({ dependencies }) => dependencies.ble.setState('off'));
    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
    await app.simulate(() => app.dependencies.ble.setState('on'));
    expect(getControl(/Meter 4F21/)).toBeOnTheScreen();
  });

  test('keeps a vanished module in its row until the finger lifts', async () => {
    const app = await renderApp();
    await app.simulate(() => fireEvent(getControl(/Meter 9C07/), 'touchStart'));
    await app.simulate(() => app.meter.drop(), 10_000);
    expect(getControl(/Meter 4F21/)).toBeOnTheScreen();
    await app.simulate(() => fireEvent(getControl(/Meter 9C07/), 'touchEnd'));
    expect(queryControl(/Meter 4F21/)).toBeNull();
  });

  test('opens system settings for a blocked permission', async () => {
    const app = await renderApp(
      ({ dependencies }) => (dependencies.permissions.statuses.bluetooth = 'blocked'),
    );
    await app.tap('Open settings');
    expect(app.dependencies.permissions.openedSettings).toEqual(['app']);
  });

  test('explains an approximate location', async () => {
    await renderApp(
      ({ dependencies }) => (dependencies.permissions.statuses.location = 'approximate'),
    );
    expect(screen.getByText('Location is only approximate')).toBeOnTheScreen();
  });

  test('disconnects when pairing is cancelled', async () => {
    const app = await renderApp(({ meter }) => (meter.isSilent = true));
    await app.tap(/Meter 4F21/);
    expect(app.meter.isConnected).toBe(true);
    await app.tap('Cancel');
    expect(app.meter.isConnected).toBe(false);
  });

  test('asks before another meter ends the shift', async () => {
    const app = await renderApp(seedShift);
    for (const name of ['Settings', /Meter 4F21/, 'Pair again', /Meter 9C07/]) await app.tap(name);
    expect(screen.getByText('Switch to another meter?')).toBeOnTheScreen();
    expect(app.otherMeter.isConnected).toBe(false);
  });
});

describe('Driver login', () => {
  test('does not send a PIN of three digits', async () => {
    const app = await openLogin();
    await app.enterPin('123');
    await app.tap('Log in');
    expect(screen.getByText('The PIN has 4 to 6 digits.')).toBeOnTheScreen();
  });

  test('clears a wrong PIN', async () => {
    const app = await openLogin();
    await app.enterPin('9999');
    await app.tap('Log in');
    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
    expect(screen.getByLabelText('PIN, digits entered: 0')).toBeOnTheScreen();
  });

  test('names the driver who logged in on the meter meanwhile', async () => {
    const app = await openLogin();
    await app.simulate(() => app.meter.core.logIn(PETR.meterDriverId, PETR.pin));
    expect(screen.getByText(`${PETR.name} is logged in on the meter`)).toBeOnTheScreen();
  });

  test('lets a trip start while the notification prompt is never answered', async () => {
    const app = await openLogin();
    app.dependencies.permissions.promptAnswer = null;
    await app.enterPin(JANA.pin);
    await app.tap('Log in');
    await app.tap('Start trip');
    expect(app.meter.core.memory.state).toBe('occupied');
  });
});
