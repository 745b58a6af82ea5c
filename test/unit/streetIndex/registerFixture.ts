// The register fixture, and helpers that derive other inputs from it.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { decode, encode } from 'windows-1250';

export const FIXTURE_NAME = '20260930_OB_554782_ADR.csv';
export const FIXTURE_FILE = path.join(__dirname, '../../fixtures/register', FIXTURE_NAME);
export const FIXTURE_BYTES = readFileSync(FIXTURE_FILE);
export const FIXTURE_TEXT = decode(FIXTURE_BYTES);
export const FIXTURE_ZIP = zipSync({ [FIXTURE_NAME]: Uint8Array.from(FIXTURE_BYTES) });

export function encodeRegister(text) {
  return Uint8Array.from(encode(text));
}

export function createSource(name, bytes) {
  return { name, bytes, modifiedAt: new Date(2026, 9, 5) };
}
