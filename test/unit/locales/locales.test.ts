// The translations and the formats.

import { createI18n } from '../../../src/locales/createI18n';
import { cs } from '../../../src/locales/cs';
import { en } from '../../../src/locales/en';
import { formatDuration, FORMATS } from '../../../src/locales/formats';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the variables that its text uses. */
function getVariablesByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );
}

test('Czech and English have the same keys and variables', () => {
  expect(getVariablesByKey(cs)).toEqual(getVariablesByKey(en));
});

test.each([
  ['en', en],
  ['cs', cs],
])('%s has every plural form', (language, texts) => {
  const keys = flattenTexts(texts).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)));
  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

test.each([
  [0, '0 jízd'],
  [1, '1 jízda'],
  [3, '3 jízdy'],
  [5, '5 jízd'],
])('Czech counts %i trips', (count, expected) => {
  expect(createI18n('cs').t('shift.tripCount', { count })).toBe(expected);
});

test('a Czech one-letter preposition stays on the line of the next word', () => {
  expect(createI18n('cs').t('connect.nearby')).toBe('Taxametry v\u00a0okolí');
});

test('a name that looks like markup or a variable stays text', () => {
  const name = '<b>$t(tabs.Meter) {{id}}';
  expect(createI18n('en').t('drivers.deleteTitle', { name })).toBe(`Delete ${name}?`);
});

test.each([
  ['cs', 123_450, '1 234,50 Kč'],
  ['cs', 34_800, '348 Kč'],
  ['cs', 0, '0 Kč'],
  ['en', 1_234_505, '12 345.05 Kč'],
])('%s writes %i haléře as %s', (language, amountMinor, expected) => {
  expect(FORMATS[language].formatMoney(amountMinor)).toBe(expected.replaceAll(' ', '\u00a0'));
});

test('a Czech date has its month in the genitive', () => {
  expect(FORMATS.cs.formatDate(new Date(2027, 0, 11))).toBe('11. ledna 2027');
});

test.each([
  [0, '00:00'],
  [848, '14:08'],
  [4_448, '1:14:08'],
])('a duration of %i s is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
