import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: require.resolve('./harness/serveApp'),
  outputDir: '../../test-results/screenshots',
});
