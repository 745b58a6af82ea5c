// What the app adds to a printed document. It is always Czech, like the meter's own part.

import { formatAddress, formatCoordinates, normalizeAddress } from '../../domain/address';
import type { ReceiptOptions } from '../../domain/settings';
import { wrapText } from '../../domain/text';
import type { Address, Shift, Signature, TripEndpoint } from '../../domain/types';
import { PRINTER_LINE_WIDTH, toPrinterText } from '../meter/protocol/printerText';

export interface ReceiptSource {
  trip: Record<'pickup' | 'destination', Pick<TripEndpoint, 'address' | 'coordinates'>>;
  shift: Pick<Shift, 'driverName' | 'meterDriverId'>;
  signature: Signature | null;
}

export interface ReceiptContent {
  /** Exactly as printed: in the printer's character set and within its width. */
  lines: string[];
  signatureBitmap: string | null;
}

/** Transliteration can lengthen a field, so the fields are trimmed after it. */
function formatPrintableAddress({ street, houseNumber }: Address): string {
  const address = { street: toPrinterText(street), houseNumber: toPrinterText(houseNumber) };
  return formatAddress(normalizeAddress(address));
}

function formatEndpoint(
  label: string,
  { address, coordinates }: ReceiptSource['trip']['pickup'],
  options: ReceiptOptions,
): string[] {
  const position = options.printGps && coordinates ? [`GPS ${formatCoordinates(coordinates)}`] : [];
  if (!options.printAddress) return position.length > 0 ? [label, ...position] : [];
  return [label, address ? formatPrintableAddress(address) : 'adresa neznámá', ...position];
}

export function formatDriverLines({ driverName, meterDriverId }: ReceiptSource['shift']): string[] {
  return toPrinterLines([`Řidič: ${driverName ?? `č. ${meterDriverId}`}`]);
}

function toPrinterLines(paragraphs: string[]): string[] {
  return paragraphs.flatMap(paragraph => wrapText(toPrinterText(paragraph), PRINTER_LINE_WIDTH));
}

export function createReceiptContent(
  { trip, shift, signature }: ReceiptSource,
  options: ReceiptOptions,
): ReceiptContent {
  const routeLines = toPrinterLines([
    ...formatEndpoint('Odkud:', trip.pickup, options),
    ...formatEndpoint('Kam:', trip.destination, options),
  ]);
  return {
    lines: [...routeLines, ...formatDriverLines(shift)],
    signatureBitmap: options.printSignature && signature ? signature.bitmap : null,
  };
}
