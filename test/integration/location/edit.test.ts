// Addresses typed or corrected by the driver.

import { OLD_TOWN_SQUARE } from '../../../dev/fakes/fakeGeocoder';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

const ADDRESS = { street: 'Železná', houseNumber: '548/1' };

let app: ServiceHarness;
let tripId: string;

const editDestination = (address = ADDRESS) =>
  app.perform(app.services.location.editAddress(tripId, 'destination', address));
const getLastSentEndpoint = () => app.getExecutedCommands('setEndpoint').at(-1);

beforeEach(async () => {
  app = await createHarnessOnShift();
  tripId = await app.completeTrip();
});

it('changes one address and keeps its coordinates', async () => {
  await editDestination();
  expect(await app.getTrip(tripId)).toMatchObject({
    pickup: { address: OLD_TOWN_SQUARE.address },
    destination: { address: ADDRESS, coordinates: OLD_TOWN_SQUARE.coordinates },
  });
});

it('is sent to the meter without coordinates when there was no fix', async () => {
  app.phone.location.position = null;
  tripId = await app.completeTrip();
  await editDestination();
  expect(getLastSentEndpoint()).toMatchObject({ ...ADDRESS, kind: 'destination', latitude: '' });
});

it('reaches the meter without control characters and within its character set', async () => {
  await editDestination({ street: 'Садова\x1b@', houseNumber: '1🚕' });
  expect(getLastSentEndpoint()).toMatchObject({ street: 'Sadova @', houseNumber: '1?' });
});

it('is stored with 40 characters at most', async () => {
  await editDestination({ street: 'ř'.repeat(60), houseNumber: '' });
  expect((await app.getTrip(tripId)).destination.address?.street).toBe('ř'.repeat(40));
});

it('appears on the receipt', async () => {
  await editDestination();
  await app.print(tripId);
  expect(app.meter.printer.papers[0].lines).toContain('Železná 548/1');
});

it('is refused once the trip is printed', async () => {
  await app.print(tripId);
  await expect(editDestination()).rejects.toMatchObject({ code: 'tripAlreadyPrinted' });
});

it('does not leave a printed trip with an address that its receipt lacks', async () => {
  app.meter.faults.add('answer', { kind: 'delay', delayMs: 3_000 }, 1);
  const printing = app.services.receipts.print(tripId, 'receipt');
  await app.waitUntil(() => app.meter.printer.papers.length === 1);
  await editDestination().catch(() => undefined);
  await app.waitFor(printing);
  expect(await app.getTrip(tripId)).toMatchObject({
    state: 'printed',
    destination: { address: OLD_TOWN_SQUARE.address },
  });
});

it('is offered the nearby addresses', async () => {
  const suggestions = await app.services.location.findSuggestions(OLD_TOWN_SQUARE.coordinates);
  expect(suggestions).toEqual([OLD_TOWN_SQUARE.address, ...OLD_TOWN_SQUARE.neighbours]);
});
