// Amounts in haléře.

export const MINOR_PER_CROWN = 100;

/** Czech coins start at 1 Kč, so cash is rounded to the nearest crown. */
export function roundCashAmount(amountMinor: number): number {
  return Math.round(amountMinor / MINOR_PER_CROWN) * MINOR_PER_CROWN;
}
