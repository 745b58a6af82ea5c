// Text contrast, including the text on the fare card's gradient, which axe cannot measure.

import { darkTheme, lightTheme, TONES } from '../../../src/theme/theme';

const FARE_CARD_TEXTS = [
  'onSolid',
  'fareCardDetail',
  'free',
  'occupied',
  'stopped',
  'payment',
  'stale',
];
const SURFACE_TEXTS = ['text', 'secondaryText', 'accent', 'warning', 'error'];

const PAIRS = [
  ...FARE_CARD_TEXTS.flatMap(text =>
    ['fareCardStart', 'fareCardEnd'].map(surface => [text, surface]),
  ),
  ...SURFACE_TEXTS.flatMap(text =>
    ['background', 'card', 'fill', 'sheet'].map(surface => [text, surface]),
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['onSolid', 'primary'],
  ['onSolid', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([lightTheme, darkTheme])('$scheme text has a contrast of at least 4.5', ({ colors }) => {
  const weakPairs = PAIRS.filter(pair => {
    const luminances = pair.map(name => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(weakPairs).toEqual([]);
});
