const preset = require('@react-native/jest-preset/jest-preset');

// Name prefixes of the packages that are published as ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@dr.pogodin',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'nanoid',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
    transform: {'\\.svg$': '<rootDir>/config/jest/svgTransformer.js'},
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    clearMocks: true,
    restoreMocks: true,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/config/jest/setup.js'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // The first render of the whole app loads most of React Native.
  testTimeout: 60_000,
  // A worker otherwise grows to 1.5 GB, and freeing that outlasts the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '700MB',
};
