const ALIASED_DIRECTORIES = [
  'components',
  'hooks',
  'native',
  'providers',
  'redux',
  'routes',
  'screens',
  'services',
  'theme',
  'translations',
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: Object.fromEntries(
          ALIASED_DIRECTORIES.map(name => [`~${name}`, `./src/${name}`]),
        ),
      },
    ],
    'react-native-worklets/plugin',
  ],
};
