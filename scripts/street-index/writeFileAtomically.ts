// Replaces a file in one step, so that a failed write leaves the previous content.

import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function writeFileAtomically(file: string, content: string): Promise<void> {
  const directory = path.dirname(file);
  await mkdir(directory, { recursive: true });
  // A rename is atomic only within one file system.
  const temporaryDirectory = await mkdtemp(path.join(directory, '.tmp-'));
  try {
    const temporaryFile = path.join(temporaryDirectory, 'content');
    await writeFile(temporaryFile, content);
    await rename(temporaryFile, file);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
