// Text on its way to the Windows-1250 printer.

import fc from 'fast-check';
import { encodeValue, text } from '../../../src/services/meter/protocol/fields';
import { toPrinterText } from '../../../src/services/meter/protocol/printerText';
import { checkProperty } from '../../support/checkProperty';

const CZECH_PANGRAM = 'Příliš žluťoučký kůň úpěl ďábelské ódy';
const anyTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.nat(0x2fff).map(code => String.fromCharCode(code)) }),
  fc.string({ unit: 'binary-ascii' }),
);

const encodeCharacters = (input: string) =>
  Buffer.from(encodeValue(text, toPrinterText(input)).subarray(2));

it.each([CZECH_PANGRAM, CZECH_PANGRAM.toUpperCase()])('keeps composed Czech: %s', input => {
  expect(toPrinterText(input)).toBe(input);
});

it('composes decomposed Czech', () => {
  expect(toPrinterText(CZECH_PANGRAM.normalize('NFD'))).toBe(CZECH_PANGRAM);
});

it('encodes each Czech letter as its Windows-1250 byte', () => {
  expect(encodeCharacters('áčďéěíňóřšťúůýž').toString('hex')).toBe(
    'e1e8efe9ecedf2f3f89a9dfaf9fd9e',
  );
});

it('disarms printer commands', () => {
  expect(toPrinterText('Jan\x1b@\x1dV\x00Novák\r\n')).toBe('Jan @ V Novák');
});

it.each([
  ['Олена Коваленко', 'Olena Kovalenko'],
  ['Марʼяна', 'Maryana'],
  ['Nguyễn Thị Phương', 'Nguyen Thi Phuong'],
  ['Søren Muñoz', 'Soren Munoz'],
  ['Ｊａｎ', 'Jan'],
  ['Gra\ufb01cká', 'Grafická'],
  ['№ 12', 'No 12'],
  ['12 ½', '12 1/2'],
  ['Jana 🚕', 'Jana ?'],
  ['Jana \u2764\ufe0f', 'Jana ?'],
  ['王伟', '??'],
])('degrades %s to %s', (input, expected) => {
  expect(toPrinterText(input)).toBe(expected);
});

it('encodes any text without a control byte', () => {
  checkProperty(
    fc.property(anyTextArbitrary, input => {
      expect([...encodeCharacters(input)].filter(byte => byte < 0x20 || byte === 0x7f)).toEqual([]);
    }),
    1_000,
  );
});
