import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];
export const OUTPUT_DIRECTORY = 'build/bundle';

interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

export function getBundlePath(platform: string): string {
  return path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
}

export function getSourceMapPath(platform: string): string {
  return `${getBundlePath(platform)}.map`;
}

/** Returns the absolute path of each module in the release bundle of `platform`. */
export function readModulePaths(platform: string): string[] {
  const {sections}: IndexSourceMap = JSON.parse(
    readFileSync(getSourceMapPath(platform), 'utf8'),
  );
  return sections.flatMap(section => section.map.sources);
}
