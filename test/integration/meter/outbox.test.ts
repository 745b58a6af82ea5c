// Data that the meter must eventually receive.

import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;
let tripId: string;

const editStreet = (street: string) =>
  app.services.location.editAddress(tripId, 'pickup', { street, houseNumber: '1' });
const getSentStreets = () => app.getExecutedCommands('setEndpoint').map(({ street }) => street);

beforeEach(async () => {
  app = await createHarnessOnShift();
  tripId = await app.driveToPayment();
  app.receivedCommands.length = 0;
});

it('delivers an edit made during a drop', async () => {
  await app.dropLink();
  await editStreet('Dlouhá');
  await app.restoreLink();
  expect(getSentStreets()).toEqual(['Dlouhá']);
});

it('survives a restart', async () => {
  await app.dropLink();
  await editStreet('Dlouhá');
  await app.restartApp();
  await app.restoreLink();
  expect(getSentStreets()).toEqual(['Dlouhá']);
});

it('sends only the latest of several waiting edits', async () => {
  await app.dropLink();
  await editStreet('Dlouhá');
  await editStreet('Rybná');
  await app.restoreLink();
  expect(getSentStreets()).toEqual(['Rybná']);
});

it('sends an edit made while the previous one awaits its ACK', async () => {
  app.meter.faults.add('answer', { kind: 'delay', delayMs: 2_000 }, 1);
  await app.perform(editStreet('Dlouhá'));
  await editStreet('Rybná');
  await app.clock.advance(3_000);
  expect(getSentStreets()).toEqual(['Dlouhá', 'Rybná']);
});

it('does not repeat what the meter has acknowledged', async () => {
  await app.perform(editStreet('Dlouhá'));
  await app.restartApp();
  expect(getSentStreets()).toEqual(['Dlouhá']);
});

it('tries again after all three attempts were lost', async () => {
  app.meter.faults.add('command', { kind: 'lose' }, 3);
  await editStreet('Dlouhá');
  await app.clock.advance(25_000);
  expect(getSentStreets()).toEqual(['Dlouhá']);
});

it('confirms a payment once when a drop takes the ACK', async () => {
  const unsubscribe = app.meter.onCommand(() => app.meter.drop());
  await app.payCash(tripId);
  unsubscribe();
  await app.restoreLink();
  expect(app.getExecutedCommands('closeTrip')).toHaveLength(1);
  expect(await app.countRows('outbox')).toBe(0);
});

it('is not blocked by a trip that the meter no longer knows', async () => {
  await app.payCash(tripId);
  app.meter.core.memory.log = [];
  await app.perform(editStreet('Dlouhá'));
  await app.completeTrip();
  expect(app.getStatus()?.state).toBe('free');
});
