const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer may import only the layers that follow it.
const LAYERS = [
  ['./index.*', './web/**', './src/native/**'],
  ['./App.*'],
  // Every layer may import the route parameter types.
  ['./src/navigation/**/!(routes.ts)'],
  ['./src/pages/**'],
  ['./src/components/**'],
  ['./src/lib/**', './i18n/**'],
];

const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-iap',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-share',
  'react-native-video',
];

const typescriptConfig = reactNativeConfig.find(
  config => config.plugins?.['@typescript-eslint'],
);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message:
    'Imports must follow the order: entry points, navigation, pages, components, lib.',
}));

const developmentZone = {
  target: LAYERS.flat(),
  from: ['./dev/**', './test/**', './e2e/**'],
  message: 'Production code must not import development or test code.',
};

module.exports = [
  {ignores: ['android', 'build', 'coverage', 'ios', 'server', 'test-results']},
  ...reactNativeConfig,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.mts', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/internal-regex': '^@sotto/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          pathGroups: [{pattern: '{react,react-native}', group: 'builtin'}],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    ...typescriptConfig,
    files: ['**/*.{mts,ts,tsx}'],
    rules: {
      ...typescriptConfig.rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: [...layerZones, developmentZone]},
      ],
    },
  },
  {
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: PHONE_ONLY_PACKAGES,
              message: 'Import phone-only packages in src/native/ only.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['config/jest/setup.js'],
    languageOptions: {globals: {jest: 'readonly'}},
  },
];
