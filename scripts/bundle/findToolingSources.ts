// Finds development and test code among a bundle's sources.

import path from 'node:path';

const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Takes the `sources` of a source map and returns the offending ones relative to `projectRoot`. */
export function findToolingSources(sources: string[], projectRoot: string): string[] {
  return sources
    .map(source => path.relative(projectRoot, path.resolve(projectRoot, source)))
    .filter(source => TOOLING_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
}
