// The content of street-index.json.

import { z } from 'zod';
import type { GeocoderCoverage } from '../Geocoder';

/** Increment on any change to this type, the grid or the tile encoding. */
export const FORMAT_VERSION = 1;

export interface StreetIndex {
  formatVersion: typeof FORMAT_VERSION;
  coverage: GeocoderCoverage;
  streets: string[];
  /** Encoded tiles by tile key. A tile without addresses is absent. */
  tiles: Record<string, string>;
}

// `streets` and `tiles` are not checked item by item: that would cost more than the first lookup.
const streetIndexSchema: z.ZodType<StreetIndex> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  coverage: z.object({
    municipalities: z.array(z.string()),
    addressCount: z.number(),
    dataDate: z.string(),
  }),
  streets: z.custom<string[]>(Array.isArray),
  tiles: z.custom<Record<string, string>>(value => typeof value === 'object' && value !== null),
});

export function parseStreetIndex(json: unknown): StreetIndex {
  const result = streetIndexSchema.safeParse(json);
  if (!result.success) {
    throw new Error(
      `Not a street index of format version ${FORMAT_VERSION}. Run: npm run build:street-index`,
    );
  }
  return result.data;
}
