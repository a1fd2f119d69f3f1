import {readFileSync} from 'node:fs';
import path from 'node:path';

import {defineConfig, type Plugin} from 'vite';
import {compression} from 'vite-plugin-compression2';

import {provideColorVariables} from './colorVariables.mts';
import {ROOT_DIRECTORY, SOURCE_DIRECTORY} from './paths.mts';

const TEMPLATE_IMAGE_PATHS = [
  'assets/images/logo.svg',
  'web/public/images/apple-touch-icon.png',
  'web/public/images/favicon.ico',
  'web/public/images/link-preview.jpg',
];

/** No module imports these images, so they are emitted here to get a hashed name in the manifest. */
function emitTemplateImages(): Plugin {
  return {
    name: 'template-images',
    buildStart() {
      for (const imagePath of TEMPLATE_IMAGE_PATHS) {
        this.emitFile({
          type: 'asset',
          name: path.basename(imagePath),
          originalFileName: imagePath,
          source: readFileSync(path.join(ROOT_DIRECTORY, imagePath)),
        });
      }
    },
  };
}

export default defineConfig({
  root: ROOT_DIRECTORY,
  base: '/static/site/',
  publicDir: false,
  resolve: {alias: {'@sotto': SOURCE_DIRECTORY}},
  plugins: [provideColorVariables(), emitTemplateImages(), compression()],
  build: {
    outDir: 'server/sotto/static/site',
    manifest: true,
    // The in-app browsers of social apps are as old as the phone's operating system.
    target: ['chrome105', 'firefox121', 'safari15.4'],
    rolldownOptions: {input: 'web/public/main.ts'},
  },
});
