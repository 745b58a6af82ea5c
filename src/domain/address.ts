// Rules for addresses and coordinates.

import { z } from 'zod';
import { normalizeText, truncateText } from './text';
import type { Address, Coordinates } from './types';

export const MAX_ADDRESS_FIELD_LENGTH = 40;
const COORDINATE_DECIMAL_COUNT = 6;

function normalizeField(text: string): string {
  return truncateText(normalizeText(text), MAX_ADDRESS_FIELD_LENGTH);
}

export function normalizeAddress({ street, houseNumber }: Address): Address {
  return { street: normalizeField(street), houseNumber: normalizeField(houseNumber) };
}

/** Error messages are keys of `form` in the locales. */
export const addressSchema = z.object({
  street: z.string().transform(normalizeField).pipe(z.string().min(1, 'streetRequired')),
  houseNumber: z.string().transform(normalizeField),
});

export function formatAddress({ street, houseNumber }: Address): string {
  return `${street} ${houseNumber}`.trim();
}

export function formatDegrees(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMAL_COUNT);
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${formatDegrees(latitude)}, ${formatDegrees(longitude)}`;
}
