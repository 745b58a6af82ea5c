// Combining several register files.

import { mergeRegisters } from '../../../scripts/street-index/mergeRegisters';
import { parseRegisters } from '../../../scripts/street-index/readRegisters';
import { createSource, encodeRegister, FIXTURE_NAME, FIXTURE_TEXT } from './registerFixture';

const HEADER = FIXTURE_TEXT.split('\n')[0];
const OKOR_TEXT = `${HEADER}\n1;571334;Okoř;;;;;;Okoř;;;č.p.;7;;;;753100;1033300;`;

function mergeFiles(textsByName) {
  return mergeRegisters(
    Object.entries(textsByName).flatMap(([name, text]) =>
      parseRegisters(createSource(name, encodeRegister(text))),
    ),
  );
}

test('an address in two inputs is kept once', () => {
  const merged = mergeFiles({ [FIXTURE_NAME]: FIXTURE_TEXT, 'copy.csv': FIXTURE_TEXT });
  expect([merged.points.length, merged.duplicateCount]).toEqual([5, 5]);
});

test('the data date is that of the oldest input with addresses', () => {
  const { dataDate } = mergeFiles({
    [FIXTURE_NAME]: FIXTURE_TEXT,
    '20220430_OB_571334_ADR.csv': OKOR_TEXT,
    '20200131_OB_500000_ADR.csv': HEADER,
  });
  expect(dataDate).toBe('2022-04-30');
});

test('two editions of one municipality are rejected', () => {
  expect(() =>
    mergeFiles({ [FIXTURE_NAME]: FIXTURE_TEXT, '20250930_OB_554782_ADR.csv': FIXTURE_TEXT }),
  ).toThrow('two editions of Praha');
});

test('inputs without any address are rejected', () => {
  expect(() => mergeFiles({ 'a.csv': HEADER })).toThrow('No address with coordinates in a.csv');
});
