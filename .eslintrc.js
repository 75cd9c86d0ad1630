// Besides style, this enforces the direction of imports described in docs/architecture.md.
const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-audio-record',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    '~native',
    '~native/*',
  ],
  message: 'Only src/native imports device libraries. Call useDevice().',
};
const SERVER_LIBRARIES = {
  group: [
    '@yolkasa/server',
    '@yolkasa/server/*',
    'fastify',
    '@fastify/*',
    'knex',
    'pg',
    'node:*',
  ],
  message: 'This module also runs on the phone.',
};
const APP_LIBRARIES = {
  group: ['react', 'react-*', '~*'],
  message: 'This module must not depend on the app.',
};
const DATA_LAYER = {
  group: [
    'axios',
    'react-redux',
    '@tanstack/*',
    '~services/*',
    '~redux/*',
    '@yolkasa/books/money',
  ],
  message:
    'Screens and components reach data through hooks and do no money arithmetic.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:react/recommended',
    'plugin:react/jsx-runtime',
  ],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['output/'],
  rules: {
    'no-unused-vars': ['error', {args: 'none', ignoreRestSiblings: true}],
    'react/prop-types': 'off',
    'react/display-name': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: './books',
            from: ['./src', './server', './dev', './test', './bench'],
          },
          {
            target: ['./src', './index.js'],
            from: ['./server', './dev', './test', './bench'],
          },
          {target: './server', from: ['./src', './dev', './test', './bench']},
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['books/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        ...restrictImports(APP_LIBRARIES, SERVER_LIBRARIES),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message:
              'books reads no clock. Take `today` or `now` as an argument.',
          },
        ],
      },
    },
    {files: ['server/**'], rules: restrictImports(APP_LIBRARIES)},
    {
      files: ['src/**'],
      rules: restrictImports(SERVER_LIBRARIES, DEVICE_LIBRARIES),
    },
    {files: ['src/native/**'], rules: restrictImports(SERVER_LIBRARIES)},
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: restrictImports(SERVER_LIBRARIES, DEVICE_LIBRARIES, DATA_LAYER),
    },
    {files: ['server/**', 'dev/**', 'test/**', 'bench/**'], env: {node: true}},
    {
      files: ['dev/preview/**', 'test/e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {files: ['test/**'], env: {jest: true}},
    // Playwright's fixture callback is named `use`, which is not React's.
    {files: ['test/e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
  ],
};
