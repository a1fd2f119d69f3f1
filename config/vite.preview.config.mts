import path from 'node:path';

import {defineConfig, mergeConfig, type UserConfig} from 'vite';

import {ROOT_DIRECTORY} from './paths.mts';
import {createReactNativeWebConfig} from './reactNativeWeb.mts';

const SERVER_URL = process.env.PREVIEW_SERVER_URL ?? 'http://127.0.0.1:8000';

// Apart from "/", Vite's own paths start with "/@" or have a file extension.
const API_PATH_PATTERN = '^/(?!@)[^.?]+(\\?|$)';

const previewConfig: UserConfig = {
  root: path.join(ROOT_DIRECTORY, 'dev/preview'),
  publicDir: false,
  clearScreen: false,
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      '/socket.io': {target: SERVER_URL, ws: true},
      '/_dev': {target: SERVER_URL},
      [API_PATH_PATTERN]: {target: SERVER_URL},
    },
  },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    // Only tests load this build, and they need readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
};

export default defineConfig(environment =>
  mergeConfig(createReactNativeWebConfig(environment), previewConfig),
);
