// Runs the project's React Native command line.

import { execFileSync } from 'node:child_process';

/** Returns the standard output, and throws when the command fails. */
export function runReactNative(...args: string[]): string {
  return execFileSync('npx', ['--no', 'react-native', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
