import path from 'node:path';

import {build} from 'vite';

import {PLATFORMS, readModulePaths} from './releaseBundles.mts';

const DEVELOPMENT_PATH_PREFIX = path.resolve('dev') + path.sep;

async function listViewerModulePaths(): Promise<string[]> {
  const modulePaths: string[] = [];
  await build({
    configFile: 'config/vite.viewer.config.mts',
    logLevel: 'error',
    build: {write: false},
    plugins: [
      {
        name: 'list-modules',
        buildEnd() {
          modulePaths.push(...this.getModuleIds());
        },
      },
    ],
  });
  return modulePaths;
}

function checkModulePaths(bundleName: string, modulePaths: string[]): void {
  const developmentPaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(DEVELOPMENT_PATH_PREFIX),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }
  console.log(
    `The ${bundleName} bundle has ${modulePaths.length} modules, none from dev/.`,
  );
}

PLATFORMS.forEach(platform =>
  checkModulePaths(platform, readModulePaths(platform)),
);
checkModulePaths('viewer', await listViewerModulePaths());
