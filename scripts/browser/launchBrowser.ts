// Starts the installed Chromium, headless.

import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executable =
    process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
  if (!executable)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executable;
}

export async function launchBrowser(): Promise<Browser> {
  // Imported on demand: loading Playwright crashes the benchmarks that run without WebAssembly.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath: findExecutable(),
    args: ['--disable-quic', '--font-render-hinting=none'],
  });
}
