// Builds the street index file from register sources.

import { encodeStreetIndex } from './encodeStreetIndex';
import { mergeRegisters } from './mergeRegisters';
import { parseRegisters, type Register, type RegisterSource } from './readRegisters';
import { writeFileAtomically } from './writeFileAtomically';

function describeRegister({ points, skippedRowCount, dataDate, isDateFromName }: Register): string {
  const dateOrigin = isDateFromName ? '' : ' (modification date: the name has no YYYYMMDD_OB_)';
  return (
    `  addresses: ${points.length}, skipped without coordinates: ${skippedRowCount}, ` +
    `dated ${dataDate}${dateOrigin}`
  );
}

/** Leaves `outputFile` unchanged when it throws. */
export async function buildStreetIndex(
  sources: RegisterSource[],
  outputFile: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const registers = sources.flatMap((source, sourceIndex) => {
    reportProgress(`Converting ${source.name} (${sourceIndex + 1}/${sources.length})`);
    const sourceRegisters = parseRegisters(source);
    sourceRegisters.forEach(register => reportProgress(describeRegister(register)));
    return sourceRegisters;
  });

  const { points, duplicateCount, dataDate } = mergeRegisters(registers);
  const index = encodeStreetIndex(points, dataDate);
  const content = JSON.stringify(index);
  try {
    await writeFileAtomically(outputFile, content);
  } catch (cause) {
    throw new Error(`Cannot write ${outputFile}`, { cause });
  }

  const sizeKb = Math.ceil(Buffer.byteLength(content) / 1000);
  reportProgress(`Wrote ${outputFile} (${sizeKb} kB)`);
  reportProgress(
    `  addresses: ${points.length}, streets: ${index.streets.length}, ` +
      `duplicates removed: ${duplicateCount}`,
  );
}
