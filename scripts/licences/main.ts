// Writes src/assets/licences.json, or with --check fails when that file is outdated.

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { collectLicences } from './collectLicences';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'src/assets/licences.json');

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const licences = collectLicences(PROJECT_DIRECTORY);
const content = `${JSON.stringify(licences, null, 2)}\n`;

if (!values.check) {
  writeFileSync(OUTPUT_FILE, content);
  console.log(`Wrote ${licences.length} licences to ${OUTPUT_FILE}.`);
} else if (!existsSync(OUTPUT_FILE) || readFileSync(OUTPUT_FILE, 'utf8') !== content) {
  console.error(`${OUTPUT_FILE} is outdated. Run: npm run build:licences`);
  process.exitCode = 1;
}
