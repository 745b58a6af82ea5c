// Chooses the addresses that the driver can pick from to correct a wrong corner.

import type { Address } from '../../../domain/types';

const MAX_SUGGESTION_COUNT = 5;

function isSameStreet(first: Address, second: Address): boolean {
  return first.street === second.street;
}

function isSameAddress(first: Address, second: Address): boolean {
  return isSameStreet(first, second) && first.houseNumber === second.houseNumber;
}

/**
 * Takes the nearest address of each street, then fills up with the nearest remaining addresses.
 * `nearbyAddresses` and the result are ordered nearest first.
 */
export function selectSuggestions(nearbyAddresses: Address[]): Address[] {
  const suggestions: Address[] = [];

  function addDistinctAddresses(isDuplicate: (first: Address, second: Address) => boolean): void {
    for (const address of nearbyAddresses) {
      if (suggestions.length === MAX_SUGGESTION_COUNT) {
        return;
      }
      if (!suggestions.some(suggestion => isDuplicate(suggestion, address))) {
        suggestions.push(address);
      }
    }
  }

  addDistinctAddresses(isSameStreet);
  addDistinctAddresses(isSameAddress);
  return suggestions.sort(
    (first, second) => nearbyAddresses.indexOf(first) - nearbyAddresses.indexOf(second),
  );
}
