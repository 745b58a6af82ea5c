// Settings, and the screens that stand in for the app after a failure.

import { screen, within } from '@testing-library/react-native';
import { createTripSeed, seedShift } from '../../dev/scenarios/seed';
import { getControl, queryControl, renderApp } from '../support/renderApp';

async function openSettings(...names) {
  const app = await renderApp(seedShift);
  for (const name of ['Settings', ...names]) await app.tap(name);
  return app;
}

describe('Settings', () => {
  test('the language follows the phone at first', async () => {
    await renderApp(({ dependencies }) => (dependencies.getSystemLanguages = () => ['cs', 'en']));
    expect(screen.getByText('Připojte taxametr')).toBeOnTheScreen();
  });

  test('a chosen language survives a restart', async () => {
    const app = await openSettings(/Language/, 'Čeština');
    await app.restart();
    expect(getControl('Zahájit jízdu')).toBeOnTheScreen();
  });

  test('the receipt preview follows its switches', async () => {
    const app = await openSettings('Receipt preview');
    expect(screen.getByText(/GPS 50\.083102/)).toBeOnTheScreen();
    await app.tap('GPS coordinates');
    expect(screen.queryByText(/GPS 50\.083102/)).toBeNull();
  });

  test('the second provider is ready once the driver confirms the sign-in', async () => {
    await openSettings(/Payment route/, 'Sign in', 'Yes, I am signed in');
    expect(within(getControl('Second provider')).getByText('Ready')).toBeOnTheScreen();
  });

  test('route None leaves only cash', async () => {
    const app = await openSettings(/Payment route/, /^None/, 'Back', 'Meter', 'Start trip', 'Stop');
    expect(queryControl('Card')).toBeNull();
    await app.tap('Cash');
    expect(app.meter.core.memory.state).toBe('free');
  });

  test('forgetting a dead meter during a trip unlocks the app and keeps the trips', async () => {
    const app = await renderApp(createTripSeed({ stage: 'occupied' }));
    await app.simulate(() => app.meter.drop());
    for (const name of ['Settings', /Meter 4F21/, 'Forget meter', 'Forget', 'Meter'])
      await app.tap(name);
    expect(getControl('Connect a meter')).toBeOnTheScreen();
    expect(await app.sql.execute('SELECT id FROM trips')).toHaveLength(10);
  });

  test('About credits the address register', async () => {
    await openSettings('About Fiakr');
    expect(screen.getByText(/ČÚZK, 2026, CC BY 4\.0/)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test('to open the database can be retried', async () => {
    const app = await renderApp(({ dependencies }) => {
      dependencies.openDatabase = jest
        .fn(dependencies.openDatabase)
        .mockRejectedValueOnce(new Error('database or disk is full'));
    });
    expect(screen.getByText('Phone storage is full')).toBeOnTheScreen();
    await app.tap('Try again');
    expect(screen.getByText('Connect your meter')).toBeOnTheScreen();
  });

  test('from a newer database asks for an update', async () => {
    await renderApp(({ sql }) => sql.execute('PRAGMA user_version = 999'));
    expect(screen.getByText('Update Fiakr')).toBeOnTheScreen();
  });

  test('in a screen leaves the link up and offers a way back', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp(stage => {
      jest.spyOn(stage.dependencies.wakeLock, 'acquire').mockImplementationOnce(() => {
        throw new Error('acquire failed');
      });
      return createTripSeed({ stage: 'occupied' })(stage);
    });
    consoleError.mockRestore();
    await app.tap('Back to Fiakr');
    expect(screen.getByText('Occupied')).toBeOnTheScreen();
    expect(app.dependencies.ble.connectCount).toBe(1);
  });
});
