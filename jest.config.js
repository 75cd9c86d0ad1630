// For React Native, these packages publish ES modules, JSX or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{books,server,src,dev}/**/*.test.js',
        '<rootDir>/test/books/**/*.test.js',
      ],
    },
    {
      displayName: 'integration',
      testMatch: ['<rootDir>/test/{api,contract,sync}/**/*.test.js'],
      // Fastify's test injector depends on an ES-only package.
      transformIgnorePatterns: ['node_modules/(?!cookie/)'],
      globalSetup: './test/support/createTestDatabase.js',
      globalTeardown: './test/support/dropTestDatabase.js',
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/native/**/*.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['./test/native/setUpLibraries.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
