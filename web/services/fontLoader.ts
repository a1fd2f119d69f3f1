import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url&glyphs=icons';

import type {FontLoader} from '@sotto/lib/services/display';
import {fonts} from '@sotto/lib/themes/typography';

const ICON_FONT_FAMILY = 'MaterialDesignIcons';

// Only the fonts of the first load become WOFF2, because each conversion slows the build.
const fontUrlsByPath = {
  ...import.meta.glob<string>(
    '../../assets/fonts/{BricolageGrotesque,Inter,JetBrainsMono}-*.ttf',
    {query: '?url&glyphs=all', import: 'default', eager: true},
  ),
  ...import.meta.glob<string>(
    [
      '../../assets/fonts/*.ttf',
      '!**/{BricolageGrotesque,Inter,JetBrainsMono}-*.ttf',
    ],
    {query: '?url', import: 'default', eager: true},
  ),
};

const sampleUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  query: '?url&glyphs=sample',
  import: 'default',
  eager: true,
});

const declaredFontFamilies = new Set<string>();

function getFontUrl(
  urlsByPath: Record<string, string>,
  fontFamily: string,
): string {
  const url = urlsByPath[`../../assets/fonts/${fontFamily}.ttf`];
  if (url === undefined) {
    throw new Error(`assets/fonts has no file for fontFamily "${fontFamily}"`);
  }
  return url;
}

// A sticker export clones the document, which copies CSS rules but not FontFace objects.
function declareFontFace(fontFamily: string, url: string): void {
  const {sheet} = document.head.appendChild(document.createElement('style'));
  sheet?.insertRule(
    `@font-face {font-family: "${fontFamily}"; src: url("${url}")}`,
  );
  declaredFontFamilies.add(fontFamily);
}

async function loadFontFace(fontFamily: string, url: string): Promise<void> {
  if (!declaredFontFamilies.has(fontFamily)) {
    declareFontFace(fontFamily, url);
  }
  try {
    await document.fonts.load(`1em "${fontFamily}"`);
  } catch (error) {
    // A browser never retries a failed font face, so the next call must declare a new one.
    declaredFontFamilies.delete(fontFamily);
    throw error;
  }
}

async function loadFont(fontFamily: string): Promise<void> {
  await loadFontFace(fontFamily, getFontUrl(fontUrlsByPath, fontFamily));
}

async function loadSampleFont(fontFamily: string): Promise<string> {
  const sampleFamily = `${fontFamily}-Sample`;
  await loadFontFace(sampleFamily, getFontUrl(sampleUrlsByPath, fontFamily));
  return sampleFamily;
}

export const browserFontLoader: FontLoader = {loadFont, loadSampleFont};

/** Resolves after a failed download too, since text then falls back to a system font. */
export async function loadInterfaceFonts(): Promise<void> {
  await Promise.allSettled([
    loadFontFace(ICON_FONT_FAMILY, iconFontUrl),
    ...Object.values(fonts).map(loadFont),
  ]);
}
