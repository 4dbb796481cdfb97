const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import only from the rows below its own.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'copy', 'styles'],
  ['storage', 'services'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => ({ target: `src/${directory}`, from: `src/${otherDirectory}` })),
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'screenshots']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.js'], from: ['dev', 'tests'] }] },
      ],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
