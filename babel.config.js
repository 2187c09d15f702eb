const path = require('path');

const SOURCE_DIRECTORIES =
  'assets|common|components|domain|hooks|localization|navigation|services|store|theme|utils';

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's modules use `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        cwd: path.resolve(__dirname),
        alias: {[`^(${SOURCE_DIRECTORIES})/(.+)`]: './src/\\1/\\2'},
      },
    ],
  ],
};
