// The check that keeps development code out of the production bundles.

import { findToolingSources } from '../../../scripts/bundle/findToolingSources';

test('finds sources from dev/ and test/', () => {
  const sources = ['/app/index.js', '/app/dev/phone/index.js', '/app/test/support/setup.ts'];
  expect(findToolingSources(sources, '/app')).toEqual([
    'dev/phone/index.js',
    'test/support/setup.ts',
  ]);
});

test('accepts directories of the same name elsewhere', () => {
  const sources = ['/dev/app/src/App.tsx', '/dev/app/node_modules/a/dev/b.js', '__prelude__'];
  expect(findToolingSources(sources, '/dev/app')).toEqual([]);
});
