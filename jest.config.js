// West of UTC and with daylight saving, so that date arithmetic on instants fails.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'color',
  'tinybench',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
