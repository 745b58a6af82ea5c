// Heartbeat and reconnection.

import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

async function countStatusRequests(durationMs: number) {
  const previousCount = app.getReceivedCommands('readStatus').length;
  await app.clock.advance(durationMs);
  return app.getReceivedCommands('readStatus').length - previousCount;
}

beforeEach(async () => {
  app = await createHarnessOnShift();
});

describe('heartbeat', () => {
  it('requests a status after each 5 s of silence', async () => {
    expect(await countStatusRequests(31_000)).toBe(6);
  });

  it('is not sent while fare ticks arrive', async () => {
    await app.startTrip();
    expect(await countStatusRequests(30_000)).toBe(0);
  });

  it('keeps an idle link connected', async () => {
    const linkStates = new Set();
    app.stores.meter.subscribe(({ link }) => linkStates.add(link));
    await app.clock.advance(60_000);
    expect([...linkStates]).toEqual(['connected']);
  });

  it('marks the link as silent when it goes unanswered', async () => {
    app.meter.isSilent = true;
    await app.clock.advance(7_000);
    expect(app.getLink()).toBe('silent');
  });

  it('picks up a key press whose notification was lost', async () => {
    app.meter.faults.add('notification', { kind: 'lose' });
    app.meter.core.logOut();
    await app.clock.advance(5_500);
    expect(app.getShift()).toBeNull();
  });

  it('is sent at once on returning to the foreground', async () => {
    app.meter.faults.add('notification', { kind: 'lose' });
    app.meter.core.startTrip();
    app.phone.lifecycle.setState('foreground');
    await app.clock.advance(200);
    expect(await app.listTrips()).toHaveLength(1);
  });
});

describe('reconnection', () => {
  it('keeps the last confirmed status during a drop', async () => {
    await app.startTrip();
    await app.dropLink();
    const status = app.getStatus();
    await app.clock.advance(9_000);
    expect(app.stores.meter.getState()).toMatchObject({ link: 'lost', status });
  });

  it('is attempted every 3 s', async () => {
    await app.dropLink();
    const previousCount = app.phone.ble.connectCount;
    await app.clock.advance(30_100);
    expect(app.phone.ble.connectCount - previousCount).toBe(10);
  });

  it.each([false, true])('catches up after a 10 s drop (pending connects: %s)', async isPending => {
    app.phone.ble.hasPendingConnects = isPending;
    const tripId = await app.startTrip();
    app.meter.drop(10_000);
    app.meter.core.drive(2_000, 0);
    await app.clock.advance(10_000);
    expect(await app.waitUntil(() => app.getLink() === 'connected')).toBeLessThan(3_500);
    expect(app.getStatus()?.currentTrip).toEqual(app.meter.core.getCurrentTrip());
    expect(await app.listTrips()).toMatchObject([{ id: tripId, state: 'occupied' }]);
  });

  it('applies each frame once after five reconnects', async () => {
    for (let count = 0; count < 5; count++) {
      await app.dropLink();
      await app.restoreLink();
    }
    const onChange = jest.fn();
    app.stores.meter.subscribe(onChange);
    app.meter.core.logOut();
    await app.settle();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('starts from silence alone when the disconnect event never fires', async () => {
    app.phone.ble.lossReportDelayMs = Infinity;
    app.meter.drop(1_000);
    await app.clock.advance(22_000);
    expect([app.getLink(), app.meter.isConnected]).toEqual(['connected', true]);
  });

  it('reaches Payment with one trip when a drop reported 5 s late takes the ACK of Stop', async () => {
    const tripId = await app.startTrip();
    app.phone.ble.lossReportDelayMs = 5_000;
    app.meter.onCommand(({ command }) => command.name === 'stopTrip' && app.meter.drop(8_000));
    app.services.controls.stopTrip().catch(() => undefined);
    await app.clock.advance(15_000);
    expect(app.getStatus()?.state).toBe('payment');
    expect(await app.listTrips()).toMatchObject([{ id: tripId, endAt: expect.any(Number) }]);
  });

  it('keeps the trip through a reboot of the meter', async () => {
    const tripId = await app.startTrip();
    app.meter.reboot();
    await app.clock.advance(10_000);
    expect([app.getLink(), app.getStatus()?.state]).toEqual(['connected', 'occupied']);
    expect(await app.listTrips()).toMatchObject([{ id: tripId, state: 'occupied' }]);
  });

  it('does not wait for the timer on returning to the foreground', async () => {
    await app.dropLink();
    app.meter.restore();
    app.phone.lifecycle.setState('foreground');
    await app.settle();
    expect(app.getLink()).toBe('connected');
  });

  it('does not wait for the timer when Bluetooth is turned on', async () => {
    app.phone.ble.setState('off');
    await app.clock.advance(100);
    app.phone.ble.setState('on');
    await app.settle();
    expect(app.getLink()).toBe('connected');
  });

  it('reports a meter that is out of reach at launch', async () => {
    app.phone.ble.hasPendingConnects = true;
    app.meter.drop();
    await app.restartApp();
    await app.clock.advance(3_000);
    expect(app.getLink()).toBe('lost');
  });
});

it('ignores a status that a newer one has overtaken', async () => {
  app.meter.faults.add('notification', { kind: 'delay', delayMs: 2_000 }, 1);
  app.meter.core.startTrip();
  app.meter.core.stopTrip();
  await app.clock.advance(3_000);
  expect(app.getStatus()?.state).toBe('payment');
});

it('releases the link, the GPS and every timer when the services stop', async () => {
  app.phone.location.position = null;
  await app.startTrip();
  await app.stopApp();
  expect([app.meter.isConnected, app.phone.location.watcherCount]).toEqual([false, 0]);
  expect(app.clock.timerCount).toBe(0);
});
