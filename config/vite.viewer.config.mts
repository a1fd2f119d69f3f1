import {defineConfig, mergeConfig, type UserConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';

import {ROOT_DIRECTORY} from './paths.mts';
import {createReactNativeWebConfig} from './reactNativeWeb.mts';

const viewerConfig: UserConfig = {
  root: ROOT_DIRECTORY,
  base: '/static/viewer/',
  publicDir: false,
  // Brotli would take longer on the fonts than the rest of the build.
  plugins: [compression({algorithms: ['gzip'], include: /\.(css|js|ttf)$/})],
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
