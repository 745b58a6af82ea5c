// Names, driver IDs, PINs and addresses as people type and paste them.

import { JANA } from '../../../dev/testLogins';
import { addressSchema, formatAddress, formatCoordinates } from '../../../src/domain/address';
import { driverSchema, loginSchema } from '../../../src/domain/driver';

const parseDriver = fields =>
  driverSchema.safeParse({ name: JANA.name, meterDriverId: '12', ...fields });
const getMessages = result => result.error?.issues.map(issue => `${issue.path}: ${issue.message}`);

describe('driver name', () => {
  it.each([
    ['outer and repeated spaces', '  Jana   Nováková '],
    ['a no-break space', 'Jana\u00a0Nováková'],
    ['a pasted line break', 'Jana\r\nNováková\n'],
    ['invisible characters', '\u202aJana No\u00advá\u200bková\u202c'],
    ['decomposed accents', 'Jana Nováková'.normalize('NFD')],
  ])('is cleaned of %s', (_description, name) => {
    expect(parseDriver({ name }).data?.name).toBe('Jana Nováková');
  });

  it.each(['', '   ', '\u200b', '\n'])('is required, given %j', name => {
    expect(getMessages(parseDriver({ name }))).toEqual(['name: nameRequired']);
  });

  it.each([
    ['after trimming', ` ${'a'.repeat(60)} `],
    ['with decomposed accents', 'ř'.normalize('NFD').repeat(60)],
    ['outside the basic plane', '𠮷'.repeat(60)],
  ])('may have 60 characters %s', (_description, name) => {
    expect(parseDriver({ name }).success).toBe(true);
  });

  it('may not have 61 characters', () => {
    expect(getMessages(parseDriver({ name: 'a'.repeat(61) }))).toEqual(['name: nameTooLong']);
  });
});

describe('meter driver ID', () => {
  it.each([
    [' 012 ', 12],
    ['1', 1],
    ['9999', 9999],
    ['\u200e12', 12],
  ])('reads %j as %d', (meterDriverId, expected) => {
    expect(parseDriver({ meterDriverId }).data?.meterDriverId).toBe(expected);
  });

  it.each([
    ['', 'driverIdRequired'],
    ['  ', 'driverIdRequired'],
    ['1.5', 'driverIdNotInteger'],
    ['1,5', 'driverIdNotInteger'],
    ['1e3', 'driverIdNotInteger'],
    ['0x10', 'driverIdNotInteger'],
    ['-3', 'driverIdNotInteger'],
    ['1 2', 'driverIdNotInteger'],
    ['0', 'driverIdOutOfRange'],
    ['10000', 'driverIdOutOfRange'],
    ['9'.repeat(400), 'driverIdOutOfRange'],
  ])('refuses input %# with one message', (meterDriverId, message) => {
    expect(getMessages(parseDriver({ meterDriverId }))).toEqual([`meterDriverId: ${message}`]);
  });
});

describe('PIN', () => {
  it.each(['0000', '01234', '999999'])('keeps %s as typed', pin => {
    expect(loginSchema.parse({ pin })).toEqual({ pin });
  });

  it.each(['', '000', '0000000', '00a0', '00 00', '0000\n'])('refuses %j', pin => {
    expect(getMessages(loginSchema.safeParse({ pin }))).toEqual(['pin: pinLength']);
  });
});

describe('address', () => {
  it('is cleaned like a name', () => {
    const input = { street: ' Na  Příkopě\n'.normalize('NFD'), houseNumber: ' 854/14 ' };
    expect(addressSchema.parse(input)).toEqual({ street: 'Na Příkopě', houseNumber: '854/14' });
  });

  it('trims each field to 40 characters', () => {
    const input = { street: 'ř'.normalize('NFD').repeat(50), houseNumber: '1'.repeat(50) };
    const expected = { street: 'ř'.repeat(40), houseNumber: '1'.repeat(40) };
    expect(addressSchema.parse(input)).toEqual(expected);
  });

  it('does not split a surrogate pair at the limit', () => {
    const { street } = addressSchema.parse({ street: `${'a'.repeat(39)}🚕🚕`, houseNumber: '' });
    expect(street).toBe(`${'a'.repeat(39)}🚕`);
  });

  it('requires a street', () => {
    const result = addressSchema.safeParse({ street: ' ', houseNumber: '5' });
    expect(getMessages(result)).toEqual(['street: streetRequired']);
  });

  it('is the street alone without a house number', () => {
    expect(formatAddress({ street: 'Letiště', houseNumber: '' })).toBe('Letiště');
  });

  it.each([
    [50.087, 14.421, '50.087000, 14.421000'],
    [50.0870006, -14.4210004, '50.087001, -14.421000'],
  ])('formats %d, %d with 6 decimals', (latitude, longitude, expected) => {
    expect(formatCoordinates({ latitude, longitude })).toBe(expected);
  });
});
