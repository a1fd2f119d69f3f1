import path from 'node:path';

import {defineConfig, mergeConfig, type UserConfig} from 'vite';

import {ROOT_DIRECTORY} from './paths.mts';
import createPreviewConfig from './vite.preview.config.mts';

const screenshotsConfig: UserConfig = {
  root: path.join(ROOT_DIRECTORY, 'dev/screenshots'),
  publicDir: path.join(ROOT_DIRECTORY, 'dev/ads'),
  logLevel: 'error',
  build: {outDir: path.join(ROOT_DIRECTORY, 'build/screenshots')},
};

export default defineConfig(environment =>
  mergeConfig(createPreviewConfig(environment), screenshotsConfig),
);
