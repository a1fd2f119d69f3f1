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

const declaredFontFamilies = new Set<string>();

function getFontUrl(fontFamily: string): string {
  const url =
    fontFamily === ICON_FONT_FAMILY
      ? iconFontUrl
      : fontUrlsByPath[`../../assets/fonts/${fontFamily}.ttf`];
  if (url === undefined) {
    throw new Error(`assets/fonts has no file for fontFamily "${fontFamily}"`);
  }
  return url;
}

// A sticker export clones the document, which copies CSS rules but not FontFace objects.
function declareFontFace(fontFamily: string): void {
  const {sheet} = document.head.appendChild(document.createElement('style'));
  sheet?.insertRule(
    `@font-face {font-family: "${fontFamily}"; src: url("${getFontUrl(fontFamily)}")}`,
  );
  declaredFontFamilies.add(fontFamily);
}

async function loadFont(fontFamily: string): Promise<void> {
  if (!declaredFontFamilies.has(fontFamily)) {
    declareFontFace(fontFamily);
  }
  try {
    await document.fonts.load(`1em "${fontFamily}"`);
  } catch (error) {
    // A browser never retries a failed font face, so the next call must declare a new one.
    declaredFontFamilies.delete(fontFamily);
    throw error;
  }
}

export const browserFontLoader: FontLoader = {loadFont};

/** Resolves after a failed download too, since text then falls back to a system font. */
export async function loadInterfaceFonts(): Promise<void> {
  await Promise.allSettled(
    [...Object.values(fonts), ICON_FONT_FAMILY].map(loadFont),
  );
}
