import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';
import type {ContractOptions} from './fixtures';

export default defineConfig<ContractOptions>(baseConfig, {
  testDir: '.',
  testMatch: '*.contract.ts',
  // These tests open no browser, so they don't need the preview's build.
  globalSetup: [],
  outputDir: '../../test-results/contract',
  projects: [
    {name: 'flask', use: {targetName: 'flask'}},
    {name: 'in-memory', use: {targetName: 'in-memory'}},
  ],
});
