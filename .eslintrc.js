// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'components',
  'common',
  'hooks',
  'store',
  'domain',
];
const UI_SUPPORT = ['theme', 'localization', 'assets'];
const UI_PACKAGES = ['react', 'react-*', '@react-*/*', '@reduxjs/*', 'redux-*'];

const HEAVY_IMPORTS = [
  {name: 'zod', message: 'Import zod/v3, which is smaller.'},
  {name: 'lodash-es', message: 'Import one function: lodash-es/<name>.'},
  {name: 'date-fns', message: 'Import one function: date-fns/<name>.'},
  {
    name: '@react-native-vector-icons/material-design-icons',
    message: 'Import /static; the root import bundles the font twice.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const restrictImports = (files, directories, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: HEAVY_IMPORTS,
        patterns: [
          {
            group: [
              ...[...directories, 'dev', 'test'].flatMap(directory => [
                `/${directory}/*`,
                `**/../${directory}/*`,
              ]),
              ...packages,
              '!/navigation/routes',
            ],
            message: 'This import crosses a layer boundary.',
          },
        ],
      },
    ],
  },
});

const listLayersAbove = layer => [
  ...LAYERS.slice(0, LAYERS.indexOf(layer)),
  'services',
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '/screenshots/'],
  overrides: [
    {
      files: ['*.config.js', '.*.js', 'dev/**', 'scripts/**', 'test/**'],
      env: {node: true},
    },
    {files: ['dev/**', 'scripts/**', 'test/preview/**'], env: {browser: true}},
    {files: ['test/**'], excludedFiles: ['test/preview/**'], env: {jest: true}},
    {
      files: ['index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'Segmenter'},
          ].map(api => ({...api, message: HERMES_MESSAGE})),
        ],
      },
    },
    restrictImports(['src/**'], ['services']),
    ...['components', 'common', 'hooks'].map(layer =>
      restrictImports([`src/${layer}/**`], listLayersAbove(layer)),
    ),
    restrictImports(
      ['src/store/**'],
      [...listLayersAbove('store'), ...UI_SUPPORT],
    ),
    restrictImports(
      ['src/domain/**'],
      [...listLayersAbove('domain'), ...UI_SUPPORT],
      UI_PACKAGES,
    ),
    restrictImports(
      ['src/services/**'],
      [...LAYERS.filter(layer => layer !== 'domain'), ...UI_SUPPORT],
    ),
    restrictImports(
      ['src/{localization,theme,utils}/**'],
      listLayersAbove('domain'),
    ),
  ],
};
