// Combines registers into one list of distinct address points.

import type { AddressPoint } from './parseRegisterRow';
import type { Register } from './readRegisters';

export interface MergedRegisters {
  points: AddressPoint[];
  duplicateCount: number;
  /** The oldest date among the registers that have addresses. */
  dataDate: string;
}

/** Two editions of a municipality would put a renamed street in the index under both names. */
function rejectMixedEditions(registers: Register[]): void {
  const registersByMunicipality = new Map<string, Register>();
  for (const register of registers.filter(({ isDateFromName }) => isDateFromName)) {
    for (const { municipalityCode, municipalityName } of register.points) {
      const other = registersByMunicipality.get(municipalityCode) ?? register;
      if (other.dataDate !== register.dataDate) {
        throw new Error(
          `${other.name} and ${register.name} are two editions of ${municipalityName}. ` +
            'Pass only the newer one',
        );
      }
      registersByMunicipality.set(municipalityCode, register);
    }
  }
}

function getPointKey({ street, houseNumber, latitude, longitude }: AddressPoint): string {
  return [street, houseNumber, latitude, longitude].join(';');
}

export function mergeRegisters(registers: Register[]): MergedRegisters {
  const [dataDate] = registers
    .filter(register => register.points.length > 0)
    .map(register => register.dataDate)
    .sort();
  if (dataDate === undefined) {
    throw new Error(
      `No address with coordinates in ${registers.map(({ name }) => name).join(', ')}`,
    );
  }
  rejectMixedEditions(registers);

  const allPoints = registers.flatMap(register => register.points);
  const points = [...new Map(allPoints.map(point => [getPointKey(point), point])).values()];
  return { points, duplicateCount: allPoints.length - points.length, dataDate };
}
