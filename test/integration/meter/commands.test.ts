// ACKs, retries and timeouts of a command.

import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

const getOutcomes = name => app.getReceivedCommands(name).map(received => received.outcome);

beforeEach(async () => {
  app = await createHarnessOnShift();
});

describe('an unanswered command', () => {
  beforeEach(() => app.meter.faults.add('command', { kind: 'lose' }, 3));

  it('is sent three times, 5 s apart, and fails 5 s after the last', async () => {
    const startTime = app.clock.getTime();
    const elapsedSeconds: number[] = [];
    const recordTime = () => elapsedSeconds.push((app.clock.getTime() - startTime) / 1000);
    app.meter.onCommand(({ command }) => command.name === 'startTrip' && recordTime());
    await app.waitFor(app.services.controls.startTrip(1).catch(recordTime));
    expect(elapsedSeconds).toEqual([0, 5, 10, 15].map(seconds => expect.closeTo(seconds, 1)));
  });

  it('keeps its sequence number', async () => {
    await app.startTrip().catch(() => undefined);
    const [first, ...retries] = app.getReceivedCommands('startTrip');
    expect(retries.map(retry => retry.sequence)).toEqual([first.sequence, first.sequence]);
  });

  it('fails with the last confirmed state kept', async () => {
    await expect(app.startTrip()).rejects.toMatchObject({ code: 'meterNotResponding' });
    expect(app.getStatus()?.state).toBe('free');
    expect(await app.listTrips()).toEqual([]);
  });

  it('is shown as retrying after 5 s', async () => {
    app.services.controls.startTrip(1).catch(() => undefined);
    await app.clock.advance(5_100);
    expect(app.stores.control.getState().pending).toEqual({ action: 'start', isRetrying: true });
  });

  it('does not block the next command', async () => {
    await app.startTrip().catch(() => undefined);
    await app.startTrip();
    expect(app.getStatus()?.state).toBe('occupied');
  });

  it('is the only command in flight', async () => {
    const previousCount = app.receivedCommands.length;
    app.services.controls.startTrip(1).catch(() => undefined);
    await app.clock.advance(14_000);
    const names = app.receivedCommands.slice(previousCount).map(({ command }) => command.name);
    expect(names).toEqual(['startTrip', 'startTrip', 'startTrip']);
  });
});

it('succeeds on the last retry', async () => {
  app.meter.faults.add('command', { kind: 'lose' }, 2);
  await app.startTrip();
  expect(getOutcomes('startTrip')).toEqual(['lost', 'lost', 'executed']);
});

it.each(['lose', 'corrupt', 'truncate', 'duplicate'] as const)(
  'executes once when the fault "%s" hits the ACK',
  async kind => {
    const tripId = await app.startTrip();
    app.meter.faults.add('answer', { kind }, 1);
    await app.stopTrip();
    expect(app.getExecutedCommands('stopTrip')).toHaveLength(1);
    expect((await app.getTrip(tripId)).endAt).not.toBeNull();
  },
);

it('accepts an ACK that arrives just within 5 s without a retry', async () => {
  app.meter.faults.add('answer', { kind: 'delay', delayMs: 4_800 }, 1);
  await app.logOut();
  expect(getOutcomes('logOut')).toEqual(['executed']);
});

it('does not take the late ACK of one command for the ACK of the next', async () => {
  await app.startTrip();
  app.meter.faults.add('answer', { kind: 'delay', delayMs: 8_000 }, 1);
  await app.perform(app.services.controls.pauseTrip());
  app.meter.faults.add('command', { kind: 'lose' });
  await expect(app.stopTrip()).rejects.toMatchObject({ code: 'meterNotResponding' });
});

it('succeeds after a lost ACK on a meter that does not recognise retries', async () => {
  await app.startTrip();
  app.meter.suppressesDuplicates = false;
  app.meter.faults.add('answer', { kind: 'lose' }, 1);
  await app.perform(app.services.controls.pauseTrip());
  expect(app.getStatus()?.state).toBe('stopped');
});

it('lets the next status decide after the last timeout', async () => {
  await app.startTrip();
  app.meter.faults.add('answer', { kind: 'lose' }, 3);
  await expect(app.stopTrip()).rejects.toMatchObject({ code: 'meterNotResponding' });
  await app.clock.advance(6_000);
  expect(app.getStatus()?.state).toBe('payment');
});

it('does not apply a delayed Stop to the next trip', async () => {
  await app.startTrip();
  app.meter.faults.add('command', { kind: 'delay', delayMs: 3_000 }, 1);
  app.services.controls.stopTrip().catch(() => undefined);
  await app.settle();
  app.meter.core.stopTrip();
  app.meter.core.closeTrip();
  app.meter.core.startTrip();
  await app.clock.advance(20_000);
  expect(app.meter.core.memory.state).toBe('occupied');
});

it('does not send a Start tapped before a drop after the reconnect', async () => {
  const start = app.services.controls.startTrip(1);
  app.meter.drop(2_000);
  await expect(app.waitFor(start)).rejects.toMatchObject({ code: 'linkLost' });
  await app.clock.advance(30_000);
  expect([app.getLink(), app.meter.core.memory.state]).toEqual(['connected', 'free']);
});

it('fails at once while disconnected', async () => {
  await app.dropLink();
  await expect(app.services.controls.startTrip(1)).rejects.toMatchObject({ code: 'notConnected' });
});

it('reconnects when a write stalls', async () => {
  const { ble } = app.phone;
  const connect = jest.spyOn(ble, 'connect');
  await app.restartApp();
  const connection = await connect.mock.results[0].value;
  jest.spyOn(connection, 'write').mockReturnValue(new Promise(() => undefined));
  await expect(app.startTrip()).rejects.toMatchObject({ code: 'linkLost' });
  await app.settle();
  expect([app.getLink(), connect.mock.calls.length]).toEqual(['connected', 2]);
});
