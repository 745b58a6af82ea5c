// The Meter tab.

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createTripSeed,
  seedBusyShift,
  seedPairedMeter,
  seedShift,
} from '../../dev/scenarios/seed';
import { JANA } from '../../dev/testLogins';
import { getControl, renderApp } from '../support/renderApp';

const seedOccupied = createTripSeed({ stage: 'occupied' });

test('Start trip is disabled without a shift', async () => {
  await renderApp(seedPairedMeter);
  expect(getControl('Start trip')).toBeDisabled();
});

test('a trip starts with the chosen tariff', async () => {
  const app = await renderApp(seedShift);
  await app.tap('Tariff 3, Night');
  await app.tap('Start trip');
  expect(app.meter.core.memory.currentTrip.tariff).toBe(3);
});

test('the last tariff used is preselected', async () => {
  const app = await renderApp(seedShift);
  for (const name of ['Tariff 2, Out of city', 'Start trip', 'Stop', 'Cash']) await app.tap(name);
  expect(getControl('Tariff 2, Out of city')).toBeChecked();
});

test('Pause and Resume follow the meter', async () => {
  const app = await renderApp(seedOccupied);
  await app.tap('Pause');
  expect(screen.getByText('Stopped')).toBeOnTheScreen();
  await app.tap('Resume');
  expect(screen.getByText('Occupied')).toBeOnTheScreen();
});

test('a double tap on Start trip does not stop the trip', async () => {
  const app = await renderApp(seedShift);
  await app.tap('Start trip', 300);
  await app.tap('Stop');
  expect(app.meter.core.memory.state).toBe('occupied');
});

test('a double tap on Stop does not take cash', async () => {
  const app = await renderApp(seedOccupied);
  await app.tap('Stop', 300);
  await app.tap('Cash');
  expect(app.meter.core.memory.state).toBe('payment');
});

test('a double tap on Cash does not start a trip', async () => {
  const app = await renderApp(createTripSeed());
  await app.tap('Cash', 400);
  await app.tap('Start trip');
  expect(app.meter.core.memory.state).toBe('free');
});

test('an unanswered command shows its retry and then keeps the last confirmed state', async () => {
  const app = await renderApp(seedShift);
  app.meter.faults.add('command', { kind: 'lose' }, 3);
  await app.tap('Start trip', 6_000);
  expect(getControl('Retrying…')).toBeBusy();
  await app.wait(10_000);
  expect(screen.getByText('Meter not responding')).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('a stale fare shows its age and is not extrapolated', async () => {
  const app = await renderApp(createTripSeed({ stage: 'stopped' }));
  await app.simulate(() => app.meter.drop());
  await app.simulate(() => app.meter.core.resumeTrip(), 70_000);
  expect(screen.getByText('348')).toBeOnTheScreen();
  expect(screen.getByText('Last read 1 min ago')).toBeOnTheScreen();
});

test('a trip started with the meter’s keys appears', async () => {
  const app = await renderApp(seedShift);
  await app.simulate(() => app.meter.core.startTrip());
  expect(screen.getByText('Trip 1033')).toBeOnTheScreen();
});

test('a restart resumes the trip', async () => {
  const app = await renderApp(seedShift);
  await app.tap('Start trip');
  await app.restart();
  expect(screen.getByText('Occupied')).toBeOnTheScreen();
  expect(screen.getByText('Staroměstské náměstí 481/22')).toBeOnTheScreen();
});

test('a trip that started before the previous one, by a clock set back, can be paid', async () => {
  const app = await renderApp(createTripSeed({ minutesAgo: 200 }));
  await app.tap('Cash');
  expect(screen.getByText('Last trip · 348 Kč')).toBeOnTheScreen();
});

test('a state change is confirmed with a haptic and announced, and a fare tick is not', async () => {
  const app = await renderApp(seedShift);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await app.tap('Start trip', 10_000);
  expect(app.dependencies.haptics.playedEffects).toEqual(['success']);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Occupied'],
  ]);
});

test('a fare tick re-renders only the live figures', async () => {
  const app = await renderApp(seedOccupied);
  const getTextElements = () => screen.root.findAll(node => node.type === 'Text');
  const propsBefore = new Set(getTextElements().map(element => element.props));

  await app.wait(3_000);

  // React creates a new props object for every element that it renders again.
  const renderedTexts = getTextElements()
    .filter(element => !propsBefore.has(element.props))
    .map(element => element.props.children);
  expect(renderedTexts).toEqual([
    ...['Occupied', 'Trip 1042', '350', 'Kč'],
    ...['5.3\u00a0km', 'Distance', '14:13', 'Time', '1', 'Tariff'],
    // The running trip's row in Trips.
    '350\u00a0Kč',
  ]);
});

test('logging out shows the shift’s summary', async () => {
  const app = await renderApp(seedBusyShift);
  await app.tap('Log out');
  expect(screen.getByText('9 trips')).toBeOnTheScreen();
  expect(screen.getByText('3 642')).toBeOnTheScreen();
});

test('the screen stays awake only while Meter is shown', async () => {
  const app = await renderApp(seedShift);
  expect(app.dependencies.wakeLock.holderCount).toBe(1);
  await app.tap('Trips');
  expect(app.dependencies.wakeLock.holderCount).toBe(0);
});

describe('the background task', () => {
  test('shows the meter state', async () => {
    const app = await renderApp(seedShift);
    await app.tap('Start trip');
    expect(app.dependencies.backgroundTask.notification).toMatchObject({
      title: 'Occupied',
      text: JANA.name,
    });
  });

  test('shows a lost link', async () => {
    const app = await renderApp(seedShift);
    await app.simulate(() => app.meter.drop());
    expect(app.dependencies.backgroundTask.notification.title).toBe('Offline');
  });

  test('ends with the shift', async () => {
    const app = await renderApp(seedShift);
    await app.tap('Log out');
    expect(app.dependencies.backgroundTask.notification).toBeNull();
  });
});

test('a failed read of the shift says so and can be retried', async () => {
  const app = await renderApp(seedBusyShift);
  const execute = jest.spyOn(app.sql, 'execute').mockRejectedValue(new Error('disk I/O error'));
  await app.simulate(() => app.dependencies.lifecycle.setState('foreground'));
  expect(screen.getByText('Phone storage is not working')).toBeOnTheScreen();
  execute.mockRestore();
  await app.tap('Try again');
  expect(screen.getByText('2 116 Kč')).toBeOnTheScreen();
});
