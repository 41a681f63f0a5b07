// Imports point one way: each layer may import only those after it.
const LAYERS = [
  ['views', 'navigation'],
  ['redux'],
  ['services'],
  ['transport'],
  ['storage', 'api'],
  ['crypto'],
  ['text', 'async'],
];

const forbidImports = directories => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        'node:*',
        ...directories.flatMap(name => [
          `../**/${name}/**`,
          `./src/${name}/**`,
          `./${name}/**`,
        ]),
      ],
    },
  ],
});

const layerOverrides = LAYERS.map((directories, index) => ({
  files: directories.map(name => `src/${name}/**`),
  rules: forbidImports(['dev', 'native', ...LAYERS.slice(0, index).flat()]),
}));

// These work in Node and Chromium, so only this rule finds them before a phone does.
const message = 'Hermes or React Native lacks this.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Uint8Array', property: 'fromBase64'},
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['build/', 'server/', 'src/api/generated/'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['./App.js', './index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message})),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({...entry, message})),
        ],
        ...forbidImports(['dev', 'native']),
      },
    },
    ...layerOverrides,
    {files: ['./index.js'], rules: forbidImports(['dev'])},
    {
      files: [
        '*.config.js',
        '__tests__/**',
        'benchmarks/**',
        'dev/**',
        'e2e/**',
        'scripts/**',
      ],
      env: {node: true, browser: true},
    },
    {files: ['__tests__/**'], env: {jest: true}},
    // Playwright fixtures destructure their first parameter and call a function named `use`.
    {
      files: ['e2e/**'],
      rules: {'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off'},
    },
  ],
};
