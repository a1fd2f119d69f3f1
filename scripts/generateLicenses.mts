import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {execa} from 'execa';

const OUTPUT_FILE = 'assets/data/licenses.json';
const FONT_LICENSE_DIRECTORY = 'assets/fonts/licenses';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

// Optional packages differ between operating systems, and none is bundled.
const PACKAGE_SELECTOR = '.prod:not(.optional, :root)';

interface License {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

interface InstalledPackage {
  name: string;
  license?: string;
  path: string;
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
}

function readPackageLicense({
  name,
  license = 'Unspecified',
  path: directory,
}: InstalledPackage): License {
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readText(path.join(directory, fileName)))
    .join('\n\n');
  return {
    name,
    license,
    text: text || `${name} is published under the ${license} license.`,
  };
}

function readFontLicense(fileName: string): License {
  const text = readText(path.join(FONT_LICENSE_DIRECTORY, fileName));
  const license = text.includes('Apache License') ? 'Apache-2.0' : 'OFL-1.1';
  return {name: path.parse(fileName).name, license, text};
}

const {stdout} = await execa('npm', ['query', PACKAGE_SELECTOR]);
const installedPackages: InstalledPackage[] = JSON.parse(stdout);
const packagesByName = new Map(
  installedPackages.map(installedPackage => [
    installedPackage.name,
    installedPackage,
  ]),
);

const licenses = [
  ...Array.from(packagesByName.values(), readPackageLicense),
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontLicense),
].sort((first, second) => first.name.localeCompare(second.name, 'en'));

const rows = licenses.map(license => `  ${JSON.stringify(license)}`);
writeFileSync(OUTPUT_FILE, `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_FILE}`);
