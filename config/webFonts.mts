import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json' with {type: 'json'};
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

import {ROOT_DIRECTORY} from './paths.mts';

const ICON_SOURCE_DIRECTORIES = ['src', 'web'];
// The text of DesignThumbnail.
const SAMPLE_TEXT = 'Aa';
const ALL_GLYPHS_OPTIONS = {
  targetFormat: 'woff2',
  keepAllGlyphs: true,
} as const;

function listSourceFiles(directoryName: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, directoryName);
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(relativePath => /\.tsx?$/.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

/** Finds icons by their string literals, so an icon name must not be built at run time. */
function findIconCharacters(): string {
  const sourceCode = ICON_SOURCE_DIRECTORIES.flatMap(listSourceFiles)
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
  const literals = new Set(sourceCode.match(/(?<=['"])[\w-]+(?=['"])/g));
  return Object.entries(glyphMap)
    .filter(([iconName]) => literals.has(iconName))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

function convertFont(font: Buffer, glyphs: string): Promise<Buffer> {
  switch (glyphs) {
    case 'all':
      return subsetFont(font, '', ALL_GLYPHS_OPTIONS);
    case 'icons':
      return subsetFont(font, findIconCharacters(), {targetFormat: 'woff2'});
    case 'sample':
      return subsetFont(font, SAMPLE_TEXT, {targetFormat: 'woff2'});
    default:
      throw new Error(
        `glyphs must be "all", "icons" or "sample", got "${glyphs}"`,
      );
  }
}

/**
 * Resolves `Font.ttf?url&glyphs=<set>` to the URL of a WOFF2 file with that set of glyphs.
 * A build without this plugin, such as the preview, gets the URL of the TTF file.
 */
export function provideWebFonts(): Plugin {
  return {
    name: 'web-fonts',
    enforce: 'pre',
    load: {
      filter: {id: /\.ttf\?url&glyphs=/},
      async handler(id) {
        const [filePath = '', glyphs = ''] = id.split('?url&glyphs=');
        const referenceId = this.emitFile({
          type: 'asset',
          name: `${path.basename(filePath, '.ttf')}.woff2`,
          source: await convertFont(readFileSync(filePath), glyphs),
        });
        return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
      },
    },
  };
}
