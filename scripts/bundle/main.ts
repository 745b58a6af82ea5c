// Builds both production bundles into build/, checks their sources and compiles them with hermesc.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runReactNative } from '../native/runReactNative';
import { findToolingSources } from './findToolingSources';

function getHermescPath(): string {
  // The compiler must be React Native's own dependency, or its bytecode version may differ.
  const packagePath = createRequire(require.resolve('react-native/package.json')).resolve(
    'hermes-compiler/package.json',
  );
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(path.dirname(packagePath), 'hermesc', binaryDirectory, 'hermesc');
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform: string, entryFile: string): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // Gradle and Xcode also leave minification to hermesc.
  runReactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', entryFile, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const toolingSources = findToolingSources(sources, process.cwd());
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling:\n${toolingSources.join('\n')}`);
  }

  execFileSync(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${formatFileSize(bytecodePath)} from ${sources.length} modules`);
}

try {
  const { values } = parseArgs({ options: { 'entry-file': { type: 'string' } } });
  for (const platform of ['android', 'ios']) {
    buildBundle(platform, values['entry-file'] ?? 'index.js');
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
