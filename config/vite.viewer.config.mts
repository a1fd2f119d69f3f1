import {constants} from 'node:zlib';

import {defineConfig, mergeConfig, type UserConfig} from 'vite';
import {compression, defineAlgorithm} from 'vite-plugin-compression2';

import {provideColorVariables} from './colorVariables.mts';
import {ROOT_DIRECTORY} from './paths.mts';
import {createReactNativeWebConfig} from './reactNativeWeb.mts';
import {provideWebFonts} from './webFonts.mts';

const viewerConfig: UserConfig = {
  root: ROOT_DIRECTORY,
  base: '/static/viewer/',
  publicDir: false,
  plugins: [
    provideColorVariables(),
    provideWebFonts(),
    compression({
      algorithms: [
        'gzip',
        // The default quality, 11, would take longer than the rest of the build.
        defineAlgorithm('brotliCompress', {
          params: {[constants.BROTLI_PARAM_QUALITY]: 9},
        }),
      ],
      include: /\.(css|js|ttf)$/,
    }),
  ],
  build: {
    outDir: 'server/sotto/static/viewer',
    manifest: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1600,
    rolldownOptions: {
      input: 'web/viewer/main.tsx',
      checks: {bundlerTimings: false},
    },
  },
};

export default defineConfig(environment =>
  mergeConfig(createReactNativeWebConfig(environment), viewerConfig),
);
