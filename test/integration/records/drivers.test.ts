// Adding, editing and deleting drivers.

import { createSampleStrokes } from '../../../dev/sampleSignature';
import { JANA, PETR, RELIEF_DRIVER } from '../../../dev/testLogins';
import { createSignature } from '../../../src/domain/signature/bitmap';
import type { Driver } from '../../../src/domain/types';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

const SIGNATURE = createSignature(createSampleStrokes());

let app: ServiceHarness;
let jana: Driver;

const listDrivers = () => app.services.drivers.listDrivers();
const deleteJana = () => app.perform(app.services.drivers.deleteDriver(jana.id));

function editJana(change: Partial<Driver>) {
  const { name, meterDriverId, signature } = { ...jana, ...change };
  return app.perform(app.services.drivers.saveDriver(jana.id, { name, meterDriverId }, signature));
}

beforeEach(async () => {
  app = await createHarnessOnShift({ signature: SIGNATURE });
  [jana] = await listDrivers();
});

it('keeps a driver and the signature across a restart', async () => {
  await app.restartApp();
  expect(await listDrivers()).toMatchObject([{ name: JANA.name, signature: SIGNATURE }]);
});

it('lists drivers in Czech alphabetical order', async () => {
  const names = ['Zdeněk', 'Chalupa', 'čeněk', 'Hana', 'Cyril'];
  for (const [index, name] of names.entries()) {
    await app.addDriver({ ...PETR, name, meterDriverId: 100 + index });
  }
  const listedNames = (await listDrivers()).map(driver => driver.name);
  expect(listedNames).toEqual(['Cyril', 'čeněk', 'Hana', 'Chalupa', JANA.name, 'Zdeněk']);
});

it('refuses a new driver with a meter ID in use', async () => {
  const adding = app.addDriver({ ...PETR, meterDriverId: JANA.meterDriverId });
  await expect(adding).rejects.toMatchObject({ code: 'duplicateDriverId' });
});

it('refuses an edit to a meter ID in use', async () => {
  await app.logOut();
  await app.addDriver(PETR);
  const editing = editJana({ meterDriverId: PETR.meterDriverId });
  await expect(editing).rejects.toMatchObject({ code: 'duplicateDriverId' });
});

it('removes a signature', async () => {
  await editJana({ signature: null });
  expect(await listDrivers()).toEqual([{ ...jana, signature: null }]);
});

describe('during the shift of a driver', () => {
  it('shows a new name at once', async () => {
    await editJana({ name: 'Jana Svobodová' });
    expect(app.getShift()?.driverName).toBe('Jana Svobodová');
  });

  it('refuses a new meter ID and stores nothing of that edit', async () => {
    const editing = editJana({ name: 'Jana Svobodová', meterDriverId: 99 });
    await expect(editing).rejects.toMatchObject({ code: 'driverOnShift' });
    expect(await listDrivers()).toEqual([jana]);
  });

  it('refuses to delete that driver', async () => {
    await expect(deleteJana()).rejects.toMatchObject({ code: 'driverOnShift' });
  });

  it('deletes another driver', async () => {
    await app.services.drivers.deleteDriver((await app.addDriver(PETR)).id);
    expect(await listDrivers()).toEqual([jana]);
  });

  it('names a driver who was known only to the meter once added', async () => {
    await app.logOut();
    await app.logIn(RELIEF_DRIVER);
    const { id } = await app.addDriver(RELIEF_DRIVER);
    expect(app.getShift()).toMatchObject({ driverId: id, driverName: RELIEF_DRIVER.name });
  });
});

describe('after the shift', () => {
  let tripId: string;

  beforeEach(async () => {
    tripId = await app.completeTrip();
    await app.logOut();
  });

  it('allows a new meter ID', async () => {
    await editJana({ meterDriverId: 99 });
    expect(await listDrivers()).toEqual([{ ...jana, meterDriverId: 99 }]);
  });

  it('keeps the name on the past trips of a deleted driver', async () => {
    await deleteJana();
    expect(await listDrivers()).toEqual([]);
    const detail = await app.services.trips.getTripDetail(tripId);
    expect(detail).toMatchObject({ shift: { driverName: JANA.name }, signature: null });
  });

  it('leaves no trace of a deleted signature in the database file', async () => {
    await deleteJana();
    expect(Buffer.from(app.sql.database.export()).includes(SIGNATURE.path.slice(0, 40))).toBe(
      false,
    );
  });
});
