module.exports = {
  testTimeout: 60_000,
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
  ],
};
