// Line wrapping for the printer.

import fc from 'fast-check';
import { wrapText } from '../../../src/domain/text';
import { checkProperty } from '../../support/checkProperty';

const textArbitrary = fc
  .array(fc.stringMatching(/^[a-zř/.]{1,45}$/), { maxLength: 8 })
  .map(words => words.join(' '));

it('breaks at the last space that fits', () => {
  expect(wrapText('Na Příkopě 854/14', 10)).toEqual(['Na Příkopě', '854/14']);
});

it('breaks inside a word that exceeds the width', () => {
  expect(wrapText('Staroměstské 1', 5)).toEqual(['Staro', 'městs', 'ké 1']);
});

it('returns no line for empty text', () => {
  expect(wrapText('', 32)).toEqual([]);
});

it('never exceeds the width', () => {
  checkProperty(
    fc.property(textArbitrary, text => {
      expect(wrapText(text, 32).filter(line => line.length > 32)).toEqual([]);
    }),
  );
});

it('loses no character other than a space', () => {
  checkProperty(
    fc.property(textArbitrary, text => {
      expect(wrapText(text, 32).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});
