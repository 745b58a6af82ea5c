// Reads address registers from a CSV file or a ZIP archive of CSV files.

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { format, isValid, parse } from 'date-fns';
import { unzipSync } from 'fflate';
import { parseRegisterCsv, type RegisterContent } from './parseRegisterCsv';

export interface RegisterSource {
  /** Path or URL. It ends in `.zip` for an archive. */
  name: string;
  bytes: Uint8Array;
  modifiedAt: Date;
}

export interface Register extends RegisterContent {
  name: string;
  /** `YYYY-MM-DD`, from the official file name, or else the modification date of the source. */
  dataDate: string;
  isDateFromName: boolean;
}

function parseNameDate(name: string): Date | null {
  const digits = /(\d{8})_OB_/.exec(path.basename(name))?.[1];
  const date = parse(digits ?? '', 'yyyyMMdd', new Date());
  return isValid(date) ? date : null;
}

function parseRegister(source: RegisterSource, name: string, bytes: Uint8Array): Register {
  const nameDate = parseNameDate(name) ?? parseNameDate(source.name);
  try {
    return {
      ...parseRegisterCsv(bytes),
      name,
      dataDate: format(nameDate ?? source.modifiedAt, 'yyyy-MM-dd'),
      isDateFromName: nameDate !== null,
    };
  } catch (cause) {
    throw new Error(`Cannot parse ${name}`, { cause });
  }
}

/** Excludes the `._name.csv` metadata entries that macOS adds to an archive. */
function isCsvEntry(entryName: string): boolean {
  return /\.csv$/i.test(entryName) && !path.posix.basename(entryName).startsWith('._');
}

/** fflate neither verifies nor exposes an entry's CRC-32, so this searches the archive for it. */
function hasMatchingChecksum(archive: Uint8Array, entry: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(entry));
  return Buffer.from(archive).includes(checksum);
}

function extractCsvEntries({ name, bytes }: RegisterSource): [string, Uint8Array][] {
  try {
    const entries = Object.entries(unzipSync(bytes, { filter: entry => isCsvEntry(entry.name) }));
    if (!entries.every(([, entry]) => hasMatchingChecksum(bytes, entry))) {
      throw new Error('CRC-32 mismatch');
    }
    return entries;
  } catch (cause) {
    throw new Error(`${name} is truncated, corrupt or not a ZIP archive`, { cause });
  }
}

export function parseRegisters(source: RegisterSource): Register[] {
  if (!/\.zip$/i.test(source.name)) {
    return [parseRegister(source, source.name, source.bytes)];
  }
  const entries = extractCsvEntries(source);
  if (entries.length === 0) {
    throw new Error(`${source.name} contains no CSV file`);
  }
  return entries.map(([entryName, bytes]) =>
    parseRegister(source, `${source.name}/${entryName}`, bytes),
  );
}

export async function readRegisterSource(file: string): Promise<RegisterSource> {
  try {
    return { name: file, bytes: await readFile(file), modifiedAt: (await stat(file)).mtime };
  } catch (cause) {
    throw new Error(`Cannot read ${file}`, { cause });
  }
}
