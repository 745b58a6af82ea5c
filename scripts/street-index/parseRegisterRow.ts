// Validates one row of the address register and converts it to an address point.

import type { Address, Coordinates } from '../../src/domain/types';
import { convertToWgs84 } from './projection';

export const REQUIRED_COLUMNS = [
  'Kód obce',
  'Název obce',
  'Název části obce',
  'Název ulice',
  'Typ SO',
  'Číslo domovní',
  'Číslo orientační',
  'Znak čísla orientačního',
  'Souřadnice Y',
  'Souřadnice X',
] as const;

type Column = (typeof REQUIRED_COLUMNS)[number];
export type RegisterRow = Record<Column, string>;

export interface AddressPoint extends Address, Coordinates {
  municipalityCode: string;
  municipalityName: string;
}

/** Half the country has no street names; there the municipality part takes their place. */
const STREET_COLUMNS = ['Název ulice', 'Název části obce'] as const;
const REGISTRATION_NUMBER_TYPE = 'č.ev.';

/** Extent of Czechia in S-JTSK metres, with a margin. */
const COORDINATE_RANGES = {
  'Souřadnice Y': { min: 420_000, max: 915_000 },
  'Souřadnice X': { min: 925_000, max: 1_240_000 },
};

function createFieldError(row: RegisterRow, column: Column, expected: string): Error {
  return new Error(`"${column}" is ${JSON.stringify(row[column])}, expected ${expected}`);
}

function readField(row: RegisterRow, column: Column, pattern: RegExp, expected: string): string {
  if (!pattern.test(row[column])) {
    throw createFieldError(row, column, expected);
  }
  return row[column];
}

function readName(row: RegisterRow, column: Column): string {
  const name = readField(row, column, /^\P{Cc}+$/u, 'a name without control characters');
  return name.replace(/\s+/g, ' ');
}

function readCoordinate(row: RegisterRow, column: keyof typeof COORDINATE_RANGES): number {
  const { min, max } = COORDINATE_RANGES[column];
  const metres = Number(row[column].replace(',', '.'));
  if (!(metres >= min && metres <= max)) {
    throw createFieldError(row, column, `S-JTSK metres from ${min} to ${max}`);
  }
  return metres;
}

/** Returns `13`, `1903/14a` or `č.ev. 69`. */
function readHouseNumber(row: RegisterRow): string {
  const type = readField(row, 'Typ SO', /^č\.(p|ev)\.$/, '"č.p." or "č.ev."');
  const building = readField(row, 'Číslo domovní', /^\d+$/, 'digits');
  const orientation = readField(row, 'Číslo orientační', /^\d*$/, 'digits or nothing');
  const letter = readField(row, 'Znak čísla orientačního', /^\p{L}*$/u, 'a letter or nothing');
  const houseNumber = orientation === '' ? building : `${building}/${orientation}${letter}`;
  return type === REGISTRATION_NUMBER_TYPE ? `${type} ${houseNumber}` : houseNumber;
}

/** Returns null for a row without coordinates. */
export function parseRegisterRow(row: RegisterRow): AddressPoint | null {
  if (row['Souřadnice Y'] === '' || row['Souřadnice X'] === '') {
    return null;
  }
  return {
    municipalityCode: readField(row, 'Kód obce', /^\d+$/, 'digits'),
    municipalityName: readName(row, 'Název obce'),
    street: readName(row, STREET_COLUMNS.find(column => row[column] !== '') ?? 'Název obce'),
    houseNumber: readHouseNumber(row),
    ...convertToWgs84(readCoordinate(row, 'Souřadnice Y'), readCoordinate(row, 'Souřadnice X')),
  };
}
