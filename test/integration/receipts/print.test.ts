// What reaches the meter's printer, and when a trip counts as printed.

import { createSampleStrokes } from '../../../dev/sampleSignature';
import { JANA, PETR } from '../../../dev/testLogins';
import { createSignature } from '../../../src/domain/signature/bitmap';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

const SIGNATURE = createSignature(createSampleStrokes());
const OTHER_SIGNATURE = createSignature(createSampleStrokes().slice(1));

let app: ServiceHarness;
let tripId: string;

const getRequests = () => app.meter.printer.papers.map(paper => paper.request);
const getTripState = async () => (await app.getTrip(tripId)).state;

function getPrintedBitmap() {
  const { signature } = getRequests().at(-1)!;
  return signature && Buffer.from(signature.pixels).toString('base64');
}

async function preparePaidTrip(mtu: number) {
  app = await createHarnessOnShift({ signature: SIGNATURE, mtu });
  tripId = await app.completeTrip();
}

describe.each([23, 185, 517])('transfer at MTU %d', mtu => {
  let writes: { packet: Uint8Array; mode: string }[];

  beforeEach(async () => {
    await preparePaidTrip(mtu);
    writes = [];
    app.phone.ble.onWrite(write => writes.push(write));
  });

  it('delivers the stored 384×128 bitmap byte for byte', async () => {
    await app.print(tripId);
    expect(getRequests()).toMatchObject([{ signature: { width: 384, height: 128 } }]);
    expect(getPrintedBitmap()).toBe(SIGNATURE.bitmap);
  });

  it('uses packets as large as the MTU and the attribute limit allow', async () => {
    await app.print(tripId);
    expect(Math.max(...writes.map(({ packet }) => packet.length))).toBe(Math.min(mtu - 3, 512));
  });

  it('waits for a response within every 24 packets and 1,024 bytes', async () => {
    await app.print(tripId);
    const windows: number[][] = [[]];
    for (const { packet, mode } of writes) {
      windows.at(-1)!.push(packet.length);
      if (mode === 'withResponse') windows.push([]);
    }
    for (const lengths of windows) {
      expect(lengths.length).toBeLessThanOrEqual(24);
      expect(lengths.reduce((sum, length) => sum + length, 0)).toBeLessThanOrEqual(1024);
    }
  });

  it('reports progress that rises to 100%', async () => {
    const percents: number[] = [];
    app.stores.print.subscribe(({ job }) => job?.phase === 'sending' && percents.push(job.percent));
    await app.print(tripId);
    expect(percents.length).toBeGreaterThan(5);
    expect(percents).toEqual([...percents].sort((first, second) => first - second));
    expect(percents.at(-1)).toBe(100);
  });
});

describe('documents', () => {
  beforeEach(() => preparePaidTrip(185));

  it('prints nothing after cash until asked', async () => {
    await app.clock.advance(30_000);
    expect([getRequests(), await getTripState()]).toEqual([[], 'paid']);
  });

  it('prints Czech text as stored', async () => {
    await app.print(tripId);
    expect(getRequests()[0].lines).toEqual(
      expect.arrayContaining(['Staroměstské náměstí 481/22', `Řidič: ${JANA.name}`]),
    );
  });

  it('marks only a reprint as a copy', async () => {
    await app.print(tripId);
    await app.print(tripId);
    expect(getRequests().map(request => request.isCopy)).toEqual([false, true]);
  });

  it('prints once after a double tap', async () => {
    const { receipts } = app.services;
    await app.perform(Promise.all([1, 2].map(() => receipts.print(tripId, 'receipt'))));
    expect(getRequests()).toHaveLength(1);
  });

  it('signs the trip record', async () => {
    await app.print(tripId, 'tripRecord');
    expect([getRequests()[0].document, getPrintedBitmap()]).toEqual([
      'tripRecord',
      SIGNATURE.bitmap,
    ]);
  });

  it('does not count the trip record as the receipt', async () => {
    await app.print(tripId, 'tripRecord');
    expect(await getTripState()).toBe('paid');
  });

  it('carries the signature of the driver of that trip, not of the present one', async () => {
    await app.logOut();
    await app.addDriver(PETR, OTHER_SIGNATURE);
    await app.logIn(PETR);
    await app.print(tripId);
    expect(getPrintedBitmap()).toBe(SIGNATURE.bitmap);
  });

  it('carries no signature of a new driver who took over the meter ID', async () => {
    const driverId = app.getShift()!.driverId!;
    await app.logOut();
    await app.services.drivers.deleteDriver(driverId);
    await app.addDriver({ ...PETR, meterDriverId: JANA.meterDriverId }, OTHER_SIGNATURE);
    await app.restartApp();
    await app.print(tripId);
    expect(getPrintedBitmap()).toBeNull();
    expect(getRequests()[0].lines).toContain(`Řidič: ${JANA.name}`);
  });

  it.each(['receipt', 'tripRecord'] as const)('applies the options to the %s', async document => {
    for (const name of ['printSignature', 'printGps', 'printAddress'] as const) {
      await app.services.settings.update(name, false);
    }
    await app.print(tripId, document);
    expect(getRequests()).toMatchObject([{ lines: [`Řidič: ${JANA.name}`], signature: null }]);
  });

  it('refuses a trip that is not paid', async () => {
    const job = await app.print(await app.driveToPayment());
    expect(job).toMatchObject({ phase: 'failed', errorCode: 'tripNotSettled' });
  });

  it('refuses a trip of another meter', async () => {
    await app.pair(app.otherMeter);
    expect(await app.print(tripId)).toMatchObject({ phase: 'failed', errorCode: 'unknownTrip' });
  });
});

describe('failures', () => {
  beforeEach(() => preparePaidTrip(23));

  async function dropMidway() {
    const printing = app.services.receipts.print(tripId, 'receipt');
    await app.settle();
    app.meter.drop();
    await app.waitFor(printing);
  }

  it('marks the trip printed only on the ACK', async () => {
    app.meter.faults.add('answer', { kind: 'delay', delayMs: 3_000 }, 1);
    const printing = app.services.receipts.print(tripId, 'receipt');
    await app.waitUntil(() => getRequests().length === 1);
    expect(await getTripState()).toBe('paid');
    await app.waitFor(printing);
    expect(await getTripState()).toBe('printed');
  });

  it('starts the ACK timeout at the last packet', async () => {
    app.meter.faults.add('answer', { kind: 'delay', delayMs: 4_500 }, 1);
    await app.print(tripId);
    await app.clock.advance(10_000);
    expect(app.getReceivedCommands('print')).toHaveLength(1);
  });

  it('prints one receipt when two ACKs are lost', async () => {
    app.meter.faults.add('answer', { kind: 'lose' }, 2);
    await app.print(tripId);
    expect([getRequests().length, await getTripState()]).toEqual([1, 'printed']);
  });

  it('reports an unconfirmed print when every ACK is lost', async () => {
    app.meter.faults.add('answer', { kind: 'lose' }, 3);
    expect(await app.print(tripId)).toMatchObject({ errorCode: 'printUnconfirmed' });
    expect([getRequests().length, await getTripState()]).toEqual([1, 'paid']);
  });

  it('leaves the trip paid when out of paper', async () => {
    app.meter.printer.hasPaper = false;
    expect(await app.print(tripId)).toMatchObject({ phase: 'failed', errorCode: 'outOfPaper' });
    expect(await getTripState()).toBe('paid');
  });

  it('prints an original once paper is loaded', async () => {
    app.meter.printer.hasPaper = false;
    await app.print(tripId);
    app.meter.printer.hasPaper = true;
    await app.print(tripId);
    expect(getRequests()).toMatchObject([{ isCopy: false }]);
  });

  it('leaves the trip paid after a drop midway', async () => {
    await dropMidway();
    expect(app.stores.print.getState().job).toMatchObject({ errorCode: 'printInterrupted' });
    expect(await getTripState()).toBe('paid');
  });

  it('prints nothing after a drop midway, even after the reconnect', async () => {
    await dropMidway();
    await app.restoreLink();
    await app.clock.advance(30_000);
    expect(getRequests()).toEqual([]);
  });

  it('prints intact on a retry after a drop midway', async () => {
    await dropMidway();
    await app.restoreLink();
    await app.print(tripId);
    expect(getPrintedBitmap()).toBe(SIGNATURE.bitmap);
  });

  it('reports a meter that is out of reach', async () => {
    await app.dropLink();
    expect(await app.print(tripId)).toMatchObject({ phase: 'failed', errorCode: 'notConnected' });
  });

  it('records a print once a full disk has room again', async () => {
    app.sql.setDiskFull(true);
    void app.services.receipts.print(tripId, 'receipt');
    await app.clock.advance(10_000);
    app.sql.setDiskFull(false);
    await app.clock.advance(5_000);
    expect([getRequests().length, await getTripState()]).toEqual([1, 'printed']);
  });
});
