// Command line of `npm run geocode`: prints one JSON line per point.

import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createStreetIndexGeocoder } from '../../src/services/location/streetIndex/createStreetIndexGeocoder';
import { DEFAULT_INDEX_FILE } from './config';
import { runCommand } from './errors';
import { parsePoints } from './parsePoints';

const USAGE = 'Usage: npm run -s geocode -- [--index <file>] <lat,lon>...';

function readIndexFile(file: string): unknown {
  if (!existsSync(file)) {
    throw new Error(`No street index at ${file}. Run: npm run build:street-index`);
  }
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read the street index ${file}`, { cause });
  }
}

/** A leading space stops parseArgs from reading a negative coordinate as an option. */
function escapeNegativeNumber(argument: string): string {
  return /^-\d/.test(argument) ? ` ${argument}` : argument;
}

runCommand(async args => {
  const { values, positionals } = parseArgs({
    args: args.map(escapeNegativeNumber),
    allowPositionals: true,
    options: {
      index: { type: 'string', default: DEFAULT_INDEX_FILE },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length === 0) {
    throw new Error(`No point given.\n${USAGE}`);
  }

  const geocoder = createStreetIndexGeocoder(() => readIndexFile(values.index));
  for (const point of parsePoints(positionals)) {
    const { address, suggestions } = await geocoder.findAddress(point);
    const street = address?.street ?? null;
    const houseNumber = address?.houseNumber ?? null;
    console.log(JSON.stringify({ street, houseNumber, suggestions }));
  }
});
