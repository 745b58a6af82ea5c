// Rounding of cash to whole crowns.

import { roundCashAmount } from '../../../src/domain/money';

it.each([
  [25_000, 25_000],
  [25_049, 25_000],
  [25_050, 25_100],
  [25_099, 25_100],
])('collects %d haléřů as %d', (amountMinor, expected) => {
  expect(roundCashAmount(amountMinor)).toBe(expected);
});
