import babel, {defineRolldownBabelPreset} from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import type {ConfigEnv, UserConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

import {SOURCE_DIRECTORY} from './paths.mts';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

// Babel dominates the build time, so it only receives files that can define a worklet.
const workletsPreset = defineRolldownBabelPreset({
  preset: () => ({
    plugins: [
      [
        'react-native-worklets/plugin',
        {disableSourceMaps: true, omitNativeOnlyData: true},
      ],
    ],
  }),
  rolldown: {
    filter: {
      code: /['"](worklet|react-native-(gesture-handler|reanimated|worklets))['"]/,
    },
  },
});

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    presets: [workletsPreset],
    // Other libraries need the plugin. These two do not, because in a browser only
    // the callbacks that are passed to Reanimated's hooks need worklet metadata.
    exclude: /node_modules\/(\.vite|react-native-(reanimated|worklets))\//,
  });
}

/** The options that run React Native source in a browser, for the preview and the viewer. */
export function createReactNativeWebConfig({mode}: ConfigEnv): UserConfig {
  return {
    define: {__DEV__: mode === 'development', global: 'globalThis'},
    resolve: {
      extensions: EXTENSIONS,
      alias: {
        '@sotto': SOURCE_DIRECTORY,
        'react-native': 'react-native-web',
      },
    },
    plugins: [
      react(),
      createWorkletsPlugin(),
      svgr({
        include: '**/*.svg',
        svgrOptions: {
          native: true,
          plugins: ['@svgr/plugin-svgo', '@svgr/plugin-jsx'],
          // Element ids are global in a document, so equal ids in two files would collide.
          svgoConfig: {plugins: ['removeXMLNS', 'prefixIds']},
        },
      }),
    ],
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        plugins: [createWorkletsPlugin()],
      },
    },
  };
}
