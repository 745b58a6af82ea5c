// Collects the licences of the direct dependencies and the font.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export interface Licence {
  name: string;
  version: string;
  /** SPDX identifier. */
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
}

const LICENCE_FILE_PATTERN = /^licen[cs]e/i;
const FONT = { name: 'Inter', version: '4.001', licence: 'OFL-1.1' };
const FONT_LICENCE_FILE = 'src/assets/fonts/OFL.txt';

const projectManifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) });
const packageManifestSchema = z.object({ version: z.string(), license: z.string() });

function readManifest<Manifest>(directory: string, schema: z.ZodType<Manifest>): Manifest {
  const file = path.join(directory, 'package.json');
  const result = schema.safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!result.success) {
    throw new Error(`${file}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function readLicenceText(file: string): string {
  return readFileSync(file, 'utf8').replaceAll('\r\n', '\n').trim();
}

function readPackageLicence(projectDirectory: string, name: string): Licence {
  const directory = path.join(projectDirectory, 'node_modules', name);
  const { version, license } = readManifest(directory, packageManifestSchema);
  const fileName = readdirSync(directory).find(entry => LICENCE_FILE_PATTERN.test(entry));
  const text = fileName === undefined ? '' : readLicenceText(path.join(directory, fileName));
  return { name, version, licence: license, text };
}

export function collectLicences(projectDirectory: string): Licence[] {
  const { dependencies } = readManifest(projectDirectory, projectManifestSchema);
  return [
    { ...FONT, text: readLicenceText(path.join(projectDirectory, FONT_LICENCE_FILE)) },
    ...Object.keys(dependencies).map(name => readPackageLicence(projectDirectory, name)),
  ];
}
