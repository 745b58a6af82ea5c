// The position and address of a trip's start and end.

import { EVROPSKA, OLD_TOWN_SQUARE } from '../../../dev/fakes/fakeGeocoder';
import type { FakeLocation } from '../../../dev/fakes/FakeLocation';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

const UNKNOWN = { coordinates: null, address: null };

let app: ServiceHarness;
let gps: FakeLocation;

const getPickup = async (tripId: string) => (await app.getTrip(tripId)).pickup;
const getCaptures = () => app.stores.location.getState().captures;
const toEndpoint = ({ coordinates, address }) => ({ coordinates, address, isEdited: false });

async function setLocationPermission(status) {
  app.phone.permissions.statuses.location = status;
  await app.services.device.refreshPermissions();
}

beforeEach(async () => {
  app = await createHarnessOnShift();
  gps = app.phone.location;
});

describe('with a good fix', () => {
  it('stores the pickup at Start and the destination at Stop', async () => {
    const tripId = await app.startTrip();
    gps.position = EVROPSKA.coordinates;
    await app.stopTrip();
    expect(await app.getTrip(tripId)).toMatchObject({
      pickup: toEndpoint(OLD_TOWN_SQUARE),
      destination: toEndpoint(EVROPSKA),
    });
  });

  it('sends the meter coordinates with 6 decimals and the address', async () => {
    await app.startTrip();
    expect(app.getExecutedCommands('setEndpoint')).toMatchObject([
      { kind: 'pickup', latitude: '50.087000', longitude: '14.421000', ...OLD_TOWN_SQUARE.address },
    ]);
  });

  it('takes the first fix of 50 m without waiting for a better one', async () => {
    gps.accuracyM = 50;
    expect(await getPickup(await app.startTrip())).toEqual(toEndpoint(OLD_TOWN_SQUARE));
  });

  it('runs GPS only while a fix is needed', async () => {
    expect(gps.watcherCount).toBe(0);
    await app.startTrip();
    expect(gps.watcherCount).toBe(0);
  });

  it('captures nothing at Pause and Resume', async () => {
    const tripId = await app.startTrip();
    await app.perform(app.services.controls.pauseTrip());
    await app.perform(app.services.controls.resumeTrip());
    expect((await app.getTrip(tripId)).destination).toMatchObject(UNKNOWN);
  });

  it('keeps the coordinates where no address is near', async () => {
    gps.position = { latitude: 49.5, longitude: 15.5 };
    const pickup = await getPickup(await app.startTrip());
    expect(pickup).toMatchObject({ coordinates: gps.position, address: null });
  });

  it('keeps the coordinates when the street index fails', async () => {
    const findAddress = () => Promise.reject(new Error('index is unreadable'));
    app.phone.geocoder = { ...app.phone.geocoder, findAddress };
    await app.restartApp();
    const pickup = await getPickup(await app.startTrip());
    expect(pickup).toMatchObject({ coordinates: gps.position, address: null });
  });
});

describe('with a poor fix', () => {
  it('takes the best fix of the 10 s', async () => {
    Object.assign(gps, { position: EVROPSKA.coordinates, accuracyM: 90 });
    const tripId = await app.startTrip();
    Object.assign(gps, { position: OLD_TOWN_SQUARE.coordinates, accuracyM: 51 });
    await app.clock.advance(2_000);
    Object.assign(gps, { position: EVROPSKA.coordinates, accuracyM: 70 });
    await app.clock.advance(8_000);
    expect(await getPickup(tripId)).toEqual(toEndpoint(OLD_TOWN_SQUARE));
  });

  it('names no street from a fix that is too coarse', async () => {
    gps.accuracyM = 500;
    const tripId = await app.startTrip();
    await app.clock.advance(10_000);
    expect(await getPickup(tripId)).toMatchObject({ coordinates: gps.position, address: null });
  });

  it('ignores an accurate fix from before the tap', async () => {
    gps.fixAgeMs = 60_000;
    const tripId = await app.startTrip();
    await app.clock.advance(10_000);
    expect(await getPickup(tripId)).toMatchObject(UNKNOWN);
  });
});

describe('without a fix', () => {
  beforeEach(() => {
    gps.position = null;
  });

  it('starts the trip at once and shows that it is locating', async () => {
    void app.services.controls.startTrip(1);
    await app.clock.advance(200);
    expect(app.getStatus()?.state).toBe('occupied');
    expect(getCaptures()).toMatchObject([{ kind: 'pickup' }]);
  });

  it('gives up 10 s after the tap', async () => {
    const tripId = await app.startTrip();
    await app.clock.advance(8_500);
    expect(getCaptures()).toHaveLength(1);
    await app.clock.advance(600);
    expect([getCaptures(), gps.watcherCount]).toEqual([[], 0]);
    expect(await getPickup(tripId)).toMatchObject(UNKNOWN);
  });

  it('prints after the timeout', async () => {
    await app.print(await app.completeTrip());
    expect(app.meter.printer.papers[0].lines).toContain('adresa neznámá');
  });
});

describe('with a late fix', () => {
  beforeEach(() => {
    gps.firstFixDelayMs = 8_000;
  });

  it('resolves both endpoints with one watcher when Stop follows Start by 2 s', async () => {
    const watch = jest.spyOn(gps, 'watch');
    const tripId = await app.startTrip();
    await app.settle();
    await app.stopTrip();
    await app.clock.advance(6_000);
    const endpoint = toEndpoint(OLD_TOWN_SQUARE);
    expect(await app.getTrip(tripId)).toMatchObject({ pickup: endpoint, destination: endpoint });
    expect(watch).toHaveBeenCalledTimes(1);
  });

  it('gives it to its own trip when the next one has started', async () => {
    const firstTripId = await app.completeTrip();
    const secondTripId = await app.startTrip();
    await app.clock.advance(10_000);
    expect((await app.getTrip(firstTripId)).destination).toEqual(toEndpoint(OLD_TOWN_SQUARE));
    expect((await app.getTrip(secondTripId)).destination).toMatchObject(UNKNOWN);
  });

  it('does not overwrite an edit', async () => {
    const tripId = await app.startTrip();
    await app.services.location.editAddress(tripId, 'pickup', EVROPSKA.address);
    await app.clock.advance(10_000);
    expect(await getPickup(tripId)).toMatchObject({
      coordinates: OLD_TOWN_SQUARE.coordinates,
      address: EVROPSKA.address,
    });
  });

  it('makes printing wait for it', async () => {
    await app.print(await app.completeTrip());
    expect(app.meter.printer.papers[0].lines).toContain('Staroměstské náměstí 481/22');
    expect(app.receivedCommands.at(-1)?.command.name).toBe('print');
  });

  it('delivers it after a drop', async () => {
    await app.startTrip();
    await app.dropLink();
    await app.clock.advance(20_000);
    await app.restoreLink();
    expect(app.getExecutedCommands('setEndpoint')).toMatchObject([OLD_TOWN_SQUARE.address]);
  });
});

describe('transitions on the meter', () => {
  it('get the position when seen live', async () => {
    await app.completeTripOnMeter();
    const endpoint = toEndpoint(OLD_TOWN_SQUARE);
    expect(await app.listTrips()).toMatchObject([{ pickup: endpoint, destination: endpoint }]);
  });

  it('never get the present position when they are past', async () => {
    await app.dropLink();
    await app.completeTripOnMeter();
    app.meter.core.startTrip();
    await app.clock.advance(60_000);
    await app.restoreLink();
    const unknownTrip = { pickup: UNKNOWN, destination: UNKNOWN };
    expect(await app.listTrips()).toMatchObject([unknownTrip, unknownTrip]);
  });

  it('get the position of the tap when a drop delays the confirmation', async () => {
    const unsubscribe = app.meter.onCommand(() => app.meter.drop());
    await app.startTrip().catch(() => undefined);
    unsubscribe();
    await app.clock.advance(60_000);
    gps.position = EVROPSKA.coordinates;
    await app.restoreLink();
    expect(await app.listTrips()).toMatchObject([{ pickup: toEndpoint(OLD_TOWN_SQUARE) }]);
  });

  it('get their own position when seen live after a tap that failed', async () => {
    app.services.controls.startTrip(1).catch(() => undefined);
    await app.dropLink();
    await app.restoreLink();
    await app.clock.advance(8_000);
    gps.position = EVROPSKA.coordinates;
    app.meter.core.startTrip();
    await app.settle();
    expect(await app.listTrips()).toMatchObject([{ pickup: toEndpoint(EVROPSKA) }]);
  });
});

describe('permission', () => {
  it.each(['denied', 'blocked', 'approximate'])('%s leaves the endpoints unknown', async status => {
    await setLocationPermission(status);
    const trip = await app.getTrip(await app.completeTrip());
    expect(trip).toMatchObject({ state: 'paid', pickup: UNKNOWN, destination: UNKNOWN });
  });

  it('does not block Start while a request never resolves', async () => {
    await setLocationPermission('denied');
    app.phone.permissions.promptAnswer = null;
    void app.services.device.requestMissingPermissions();
    await app.startTrip();
    expect(app.getStatus()?.state).toBe('occupied');
  });
});
