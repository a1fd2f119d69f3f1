import {mkdirSync} from 'node:fs';
import path from 'node:path';

import {execa} from 'execa';

import {
  getBundlePath,
  getSourceMapPath,
  OUTPUT_DIRECTORY,
  PLATFORMS,
} from './releaseBundles.mts';

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

// For Linux, hermesc is only published as an x86-64 executable.
const HERMESC_COMMAND =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['qemu-x86_64', HERMESC_PATH]
    : [HERMESC_PATH];

const runCommand = execa({
  preferLocal: true,
  stderr: 'inherit',
  verbose: 'short',
});

async function compileBundle(platform: string): Promise<void> {
  const bundlePath = getBundlePath(platform);
  await runCommand`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false --assets-dest ${OUTPUT_DIRECTORY}/${platform}
    --bundle-output ${bundlePath} --sourcemap-output ${getSourceMapPath(platform)}`;
  await runCommand`${HERMESC_COMMAND} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

// Autolinking and codegen are the steps of a native build that need no SDK.
await runCommand`react-native config`;
await runCommand`react-native codegen --outputPath ${OUTPUT_DIRECTORY}/codegen`;

for (const platform of PLATFORMS) {
  await compileBundle(platform);
}
