import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {PLATFORMS, readModulePaths} from './releaseBundles.mts';

const OUTPUT_PATH = 'assets/data/licenses.json';
const FONT_LICENSE_DIRECTORY = 'assets/fonts/licenses';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

interface License {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license: string;
  dependencies: Record<string, string>;
}

function readText(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, fileName), 'utf8')
    .replaceAll('\r\n', '\n')
    .trim();
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readText(directory, 'package.json'));
}

/** Lists the direct dependencies and the bundled indirect ones, which leaves out build tools. */
function listPackageDirectories(): string[] {
  const directDependencies = Object.keys(readManifest('.').dependencies).map(
    name => path.resolve('node_modules', name),
  );
  const bundledPackages = PLATFORMS.flatMap(readModulePaths).flatMap(
    modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  return [...new Set([...directDependencies, ...bundledPackages])].sort();
}

function readPackageLicense(directory: string): License {
  const {name, license} = readManifest(directory);
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readText(directory, fileName))
    .join('\n\n');
  return {
    name,
    license,
    text: text || `${name} is published under the ${license} license.`,
  };
}

function readFontLicense(fileName: string): License {
  const text = readText(FONT_LICENSE_DIRECTORY, fileName);
  const license = text.includes('Apache License') ? 'Apache-2.0' : 'OFL-1.1';
  return {name: path.parse(fileName).name, license, text};
}

const licenses = [
  ...listPackageDirectories().map(readPackageLicense),
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontLicense),
];

// A package that is installed in several versions is listed once.
const licensesByName = new Map(
  licenses.map(license => [license.name, license]),
);
const rows = [...licensesByName.values()]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(license => `  ${JSON.stringify(license)}`);

writeFileSync(OUTPUT_PATH, `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${rows.length} licenses to ${OUTPUT_PATH}.`);
