// Pairing: link, firmware, programming interface, and only then the saved meter.

import { createHarness, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

const getAttempt = () => app.stores.pairing.getState().attempt;
const getPairedMeter = () => app.stores.session.getState().meter;

async function expectNothingPaired() {
  await app.clock.advance(30_000);
  expect(await app.countRows('meters')).toBe(0);
  expect(app.meter.isConnected).toBe(false);
}

/** Returns once the attempt has reached `step`. */
async function startPairing(step: string) {
  void app.services.pairing.pair(app.meter.module);
  await app.waitUntil(() => getAttempt()?.step === step);
}

beforeEach(async () => {
  app = await createHarness();
});

describe('a compatible meter', () => {
  it('passes the steps in order', async () => {
    const steps = new Set();
    app.stores.pairing.subscribe(({ attempt }) => steps.add(attempt?.step));
    await app.pair();
    expect([...steps]).toEqual(['link', 'firmware', 'interface', 'save', 'done']);
  });

  it.each([
    ['meter', 'A', 'EU 005'],
    ['otherMeter', 'B', 'EU 012'],
  ] as const)('%s is saved with module %s and firmware %s', async (name, moduleType, firmware) => {
    await app.pair(app[name]);
    const { deviceId } = app[name].module;
    expect(getPairedMeter()).toMatchObject({ deviceId, moduleType, firmware, apiEnabled: true });
  });

  it('stays connected over the link that pairing opened', async () => {
    await app.pair();
    expect([app.getLink(), app.phone.ble.connectCount]).toEqual(['connected', 1]);
  });

  it('is paired once after a double tap', async () => {
    void app.services.pairing.pair(app.meter.module);
    await app.pair();
    expect([getAttempt()?.step, app.phone.ble.connectCount]).toEqual(['done', 1]);
  });

  it('reconnects on launch', async () => {
    await app.pair();
    await app.restartApp();
    expect(app.getLink()).toBe('connected');
  });
});

describe('a refused meter', () => {
  it.each([
    ['004', { code: 'firmwareTooOld', found: '004' }],
    ['CZ009', { code: 'firmwareOtherLine', found: 'CZ 009' }],
    ['#?', { code: 'firmwareUnreadable' }],
  ])('with firmware %s is disconnected and not saved', async (firmware, failure) => {
    app.meter.firmware = firmware;
    await app.pair();
    expect(getAttempt()).toMatchObject({ step: 'firmware', failure });
    await expectNothingPaired();
  });

  it('with its interface disabled is disconnected and not saved', async () => {
    app.meter.isInterfaceEnabled = false;
    await app.pair();
    expect(getAttempt()).toMatchObject({
      step: 'interface',
      failure: { code: 'interfaceDisabled' },
    });
    await expectNothingPaired();
  });

  it('pairs once its interface is enabled', async () => {
    app.meter.isInterfaceEnabled = false;
    await app.pair();
    app.meter.isInterfaceEnabled = true;
    await app.pair();
    expect(getAttempt()).toMatchObject({ step: 'done', failure: null });
  });

  it('does not replace the paired meter', async () => {
    await app.pair();
    app.otherMeter.firmware = 'EU004';
    await app.pair(app.otherMeter);
    expect(getPairedMeter()?.deviceId).toBe(app.meter.module.deviceId);
    expect(app.getLink()).toBe('connected');
  });
});

describe('an interrupted attempt', () => {
  it.each([true, false])('times out on the link (pending connects: %s)', async isPending => {
    app.phone.ble.hasPendingConnects = isPending;
    app.meter.drop();
    await app.pair();
    expect(getAttempt()).toMatchObject({ step: 'link', failure: { code: 'connectTimeout' } });
    app.meter.restore();
    await expectNothingPaired();
  });

  it.each(['firmware', 'interface'])('reports a link lost during the %s step', async step => {
    await startPairing(step);
    app.meter.drop(2_000);
    await expectNothingPaired();
    expect(getAttempt()).toMatchObject({ step, failure: { code: 'linkLost' } });
  });

  it('reports a module whose meter does not answer', async () => {
    app.meter.isSilent = true;
    await app.pair();
    expect(getAttempt()?.failure).toEqual({ code: 'meterNotResponding' });
    await expectNothingPaired();
  });

  it('reports a full disk', async () => {
    app.sql.setDiskFull(true);
    await app.pair();
    expect(getAttempt()?.failure).toEqual({ code: 'storageFull' });
    await expectNothingPaired();
  });

  it.each(['link', 'firmware', 'interface'])('can be cancelled during the %s step', async step => {
    await startPairing(step);
    app.services.pairing.dismiss();
    await expectNothingPaired();
    expect(getAttempt()).toBeNull();
  });

  it('does not disturb the attempt that follows a cancellation', async () => {
    await startPairing('firmware');
    app.services.pairing.dismiss();
    await app.pair(app.otherMeter);
    expect(getAttempt()).toMatchObject({ module: app.otherMeter.module, step: 'done' });
    expect(app.getLink()).toBe('connected');
  });
});

describe('every later connection', () => {
  beforeEach(() => app.pair());

  it('refuses firmware that has been downgraded', async () => {
    app.meter.firmware = 'EU004';
    app.meter.reboot();
    await app.waitUntil(() => app.getLink() === 'incompatible');
    expect(app.stores.meter.getState().problem).toEqual({ code: 'firmwareTooOld', found: '004' });
    await expect(app.logIn()).rejects.toMatchObject({ code: 'notConnected' });
  });

  it('records upgraded firmware and the time of the connection', async () => {
    const { lastConnectedAt } = getPairedMeter()!;
    app.meter.firmware = 'EU006';
    await app.restartApp();
    expect(getPairedMeter()?.firmware).toBe('EU 006');
    expect(getPairedMeter()?.lastConnectedAt).toBeGreaterThan(lastConnectedAt);
  });

  it('notices an interface that is disabled while connected', async () => {
    app.meter.isInterfaceEnabled = false;
    await app.clock.advance(10_000);
    expect(app.stores.meter.getState()).toMatchObject({
      link: 'incompatible',
      problem: { code: 'interfaceDisabled' },
    });
  });

  it('recovers when the interface is enabled again', async () => {
    app.meter.isInterfaceEnabled = false;
    await app.restartApp();
    app.meter.isInterfaceEnabled = true;
    await app.clock.advance(5_000);
    expect(app.stores.meter.getState()).toMatchObject({ link: 'connected', problem: null });
  });
});
