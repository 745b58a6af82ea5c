// The lines that the app adds to a receipt.

import { EVROPSKA, OLD_TOWN_SQUARE } from '../../../dev/fakes/fakeGeocoder';
import { JANA } from '../../../dev/testLogins';
import { createReceiptContent } from '../../../src/services/receipts/receiptContent';

const ALL_OPTIONS = { printGps: true, printAddress: true, printSignature: true };
const DRIVER_LINE = `Řidič: ${JANA.name}`;
const UNKNOWN = { address: null, coordinates: null };

function createLines({ pickup = OLD_TOWN_SQUARE, driverName = JANA.name, ...options }) {
  const source = {
    trip: { pickup, destination: EVROPSKA },
    shift: { driverName, meterDriverId: JANA.meterDriverId },
    signature: null,
  };
  return createReceiptContent(source, { ...ALL_OPTIONS, ...options }).lines;
}

function createPickupLines(street: string, houseNumber = '') {
  const lines = createLines({ pickup: { ...UNKNOWN, address: { street, houseNumber } } });
  return lines.slice(1, lines.indexOf('Kam:'));
}

it('lists both endpoints and the driver', () => {
  expect(createLines({})).toEqual([
    ...['Odkud:', 'Staroměstské náměstí 481/22', 'GPS 50.087000, 14.421000'],
    ...['Kam:', 'Evropská 2591/33e', 'GPS 50.099512, 14.381204'],
    DRIVER_LINE,
  ]);
});

it('leaves out the coordinates without printGps', () => {
  expect(createLines({ printGps: false })).toEqual([
    ...['Odkud:', 'Staroměstské náměstí 481/22', 'Kam:', 'Evropská 2591/33e'],
    DRIVER_LINE,
  ]);
});

it('leaves out the addresses without printAddress', () => {
  expect(createLines({ printAddress: false })).toEqual([
    ...['Odkud:', 'GPS 50.087000, 14.421000', 'Kam:', 'GPS 50.099512, 14.381204'],
    DRIVER_LINE,
  ]);
});

it('leaves no empty heading with both options off', () => {
  expect(createLines({ printGps: false, printAddress: false })).toEqual([DRIVER_LINE]);
});

it('says that an address is unknown', () => {
  expect(createLines({ pickup: UNKNOWN }).slice(0, 3)).toEqual([
    'Odkud:',
    'adresa neznámá',
    'Kam:',
  ]);
});

it('names a driver known only to the meter by number', () => {
  expect(createLines({ driverName: null }).at(-1)).toBe('Řidič: č. 12');
});

it('wraps a long street at 32 characters', () => {
  expect(createPickupLines('Nábřeží Kapitána Jaroše za mostem', '1000/7')).toEqual([
    'Nábřeží Kapitána Jaroše za',
    'mostem 1000/7',
  ]);
});

it('trims a street to 40 characters', () => {
  expect(createPickupLines('a'.repeat(50)).join('')).toBe('a'.repeat(40));
});

it('trims a street to 40 characters when transliteration lengthens it', () => {
  expect(createPickupLines('ж'.repeat(40)).join('')).toBe('zh'.repeat(20));
});

it('gives a line break in a name no line of its own', () => {
  expect(createLines({ driverName: 'Jan\nCELKEM 0 Kč' }).at(-1)).toBe('Řidič: Jan CELKEM 0 Kč');
});
