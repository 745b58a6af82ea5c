// Local days and daylight saving are tested in the drivers' time zone.
process.env.TZ = 'Europe/Prague';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@sindresorhus',
  'escape-string-regexp',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'windows-1250',
  'kdbush',
  'geokdbush',
  'tinyqueue',
];

const shared = {
  roots: ['<rootDir>/test'],
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/unit/platform/'],
    },
    {
      ...shared,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['**/*.test.tsx', '**/unit/platform/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
  ],
};
