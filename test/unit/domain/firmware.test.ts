// The firmware rule: the EU line at version 005 or later.

import { checkFirmware } from '../../../src/domain/firmware';

it.each([
  ['EU005', 'EU 005'],
  ['eu 005', 'EU 005'],
  ['EU-012', 'EU 012'],
  ['Eu_5', 'EU 005'],
  ['EU.10', 'EU 010'],
  ['EU1000', 'EU 1000'],
  [' EU005\r\n\0\0', 'EU 005'],
  ['005', '005'],
  ['12', '012'],
])('accepts %j as %s', (reported, label) => {
  expect(checkFirmware(reported)).toEqual({ label, problem: null });
});

it.each([
  ['EU004', '004'],
  ['eu-4', '004'],
  ['004', '004'],
  ['EU000', '000'],
])('refuses %j as too old', (reported, found) => {
  expect(checkFirmware(reported).problem).toEqual({ code: 'firmwareTooOld', found });
});

it.each([
  ['CZ009', 'CZ 009'],
  ['us-001', 'US 001'],
  ['EUR005', 'EUR 005'],
])('refuses %j as another line', (reported, found) => {
  expect(checkFirmware(reported).problem).toEqual({ code: 'firmwareOtherLine', found });
});

it.each(['', '  ', 'EU', '???', 'EU0x5', '5EU', 'EU 4.9', 'ÿÿÿÿ', `EU${'9'.repeat(30)}`])(
  'refuses %j as unreadable',
  reported => {
    expect(checkFirmware(reported).problem).toEqual({ code: 'firmwareUnreadable' });
  },
);
