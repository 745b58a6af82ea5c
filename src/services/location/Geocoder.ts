// Reverse geocoding on the phone.

import type { Address, Coordinates } from '../../domain/types';

export interface GeocodeResult {
  /** The nearest address, or null when none lies within 150 m. */
  address: Address | null;
  /** Up to five nearby addresses, nearest first, covering the distinct streets around the point. */
  suggestions: Address[];
}

export interface GeocoderCoverage {
  municipalities: string[];
  addressCount: number;
  /** Date of the register data, as `YYYY-MM-DD`. */
  dataDate: string;
}

export interface Geocoder {
  findAddress(coordinates: Coordinates): Promise<GeocodeResult>;
  getCoverage(): Promise<GeocoderCoverage>;
}
