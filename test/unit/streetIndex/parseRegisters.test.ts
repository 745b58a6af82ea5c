// Parsing of register files, clean and damaged.

import { zipSync } from 'fflate';
import { describeError } from '../../../scripts/street-index/errors';
import { parseRegisters } from '../../../scripts/street-index/readRegisters';
import {
  createSource,
  encodeRegister,
  FIXTURE_BYTES,
  FIXTURE_NAME,
  FIXTURE_TEXT,
  FIXTURE_ZIP,
} from './registerFixture';

function parseText(text) {
  return parseRegisters(createSource(FIXTURE_NAME, encodeRegister(text)))[0];
}

function getErrorMessage(name, bytes) {
  try {
    parseRegisters(createSource(name, bytes));
    return 'no error';
  } catch (error) {
    return describeError(error);
  }
}

function reverseColumns(text) {
  return text.replace(/.+/g, line => line.split(';').reverse().join(';'));
}

describe('a clean file', () => {
  test('gives streets and house numbers as a receipt prints them', () => {
    const { points } = parseText(FIXTURE_TEXT);
    expect(points.map(({ street, houseNumber }) => [street, houseNumber])).toEqual([
      ['Staroměstské náměstí', '900/22'],
      ['Staroměstské náměstí', '901/24a'],
      ['Železná', '902/2'],
      ['Kožná', '903'],
      ['Sedlec', 'č.ev. 69'],
    ]);
  });

  test('gives WGS84 coordinates', () => {
    const { latitude, longitude } = parseText(FIXTURE_TEXT).points[4];
    expect(latitude).toBeCloseTo(50.13182, 5);
    expect(longitude).toBeCloseTo(14.387891, 5);
  });

  test('counts rows without coordinates', () => {
    expect(parseText(FIXTURE_TEXT).skippedRowCount).toBe(1);
  });

  test('uses the municipality when a row has neither street nor part', () => {
    expect(parseText(FIXTURE_TEXT.replace('Sedlec', '')).points[4].street).toBe('Praha');
  });

  test('may hold only the header', () => {
    expect(parseText(FIXTURE_TEXT.split('\n')[0]).points).toEqual([]);
  });
});

describe('the data date', () => {
  test.each([
    ['the file name', FIXTURE_NAME, FIXTURE_BYTES, '2026-09-30'],
    ['the name inside an archive', 'praha.ZIP', FIXTURE_ZIP, '2026-09-30'],
    ['the modification time of a renamed file', 'praha.csv', FIXTURE_BYTES, '2026-10-05'],
  ])('comes from %s', (_, name, bytes, expectedDate) => {
    expect(parseRegisters(createSource(name, bytes))[0].dataDate).toBe(expectedDate);
  });
});

describe('a re-saved file', () => {
  test.each([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', text => text.replace('\n', '\r\n')],
    ['empty lines', text => text.replaceAll('\n', '\n\n')],
    ['empty rows', text => `${text}${';'.repeat(18)}\n`],
    ['reordered columns', reverseColumns],
    ['quoted fields', text => text.replace(/[^;\n]+/g, '"$&"')],
    ['padded fields', text => text.replaceAll(';', ' ; ')],
    ['non-breaking spaces', text => text.replace('ské nám', 'ské\u00a0nám')],
    ['decimal commas', text => text.replaceAll('.00;', ',00;')],
  ])('with %s gives the same result', (_, transform) => {
    expect(parseText(transform(FIXTURE_TEXT))).toEqual(parseText(FIXTURE_TEXT));
  });

  test.each([
    ['UTF-8', ''],
    ['UTF-8 with a BOM', '\ufeff'],
  ])('in %s is rejected with the expected encoding', (_, prefix) => {
    expect(getErrorMessage('a.csv', Buffer.from(prefix + FIXTURE_TEXT))).toContain(
      'must be encoded as Windows-1250',
    );
  });
});

describe('a damaged file', () => {
  test.each([
    ['742835.00', '7428350', 'line 2: "Souřadnice Y" is "7428350", expected S-JTSK metres'],
    ['1043060.00', 'n/a', 'line 2: "Souřadnice X" is "n/a"'],
    [';902;', ';;', 'line 4: "Číslo domovní" is ""'],
    ['č.ev.', 'ev', 'line 7: "Typ SO" is "ev"'],
    ['Kožná', 'Ko\x1bžná', 'line 5: "Název ulice"'],
    ['Název ulice', 'Ulice', 'no column "Název ulice"'],
    ['Kód ulice', 'Název ulice', 'repeats the column "Název ulice"'],
    [/800.00;2026.*\n$/, '', 'on line 7'],
    [/.+/s, '', 'the file is empty'],
  ])('with %s changed to %j names the cause', (original, replacement, expectedMessage) => {
    const bytes = encodeRegister(FIXTURE_TEXT.replace(original, replacement));
    expect(getErrorMessage('a.csv', bytes)).toContain(expectedMessage);
  });
});

describe('an archive', () => {
  test('is rejected when truncated', () => {
    expect(getErrorMessage('a.zip', FIXTURE_ZIP.slice(0, -40))).toContain('a.zip is truncated');
  });

  test('is rejected when its content fails the checksum', () => {
    const archive = Buffer.from(zipSync({ 'a.csv': encodeRegister(FIXTURE_TEXT) }, { level: 0 }));
    archive.write('901', archive.indexOf('900;22'));
    expect(getErrorMessage('a.zip', archive)).toContain('CRC-32 mismatch');
  });

  test('is rejected without a CSV file', () => {
    const archive = zipSync({ 'readme.txt': new Uint8Array(1) });
    expect(getErrorMessage('a.zip', archive)).toBe('a.zip contains no CSV file');
  });

  test('is read without its macOS metadata', () => {
    const archive = zipSync({
      'a.csv': encodeRegister(FIXTURE_TEXT),
      '__MACOSX/._a.csv': new Uint8Array(1),
    });
    expect(parseRegisters(createSource('a.zip', archive))).toHaveLength(1);
  });
});
